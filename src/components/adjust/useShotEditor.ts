import {startTransition, useEffect, useMemo, useState} from 'react';
import {adjustShot, areInstructionsEqual} from '@/domain/adjust/adjustShot';
import {correctShot, rateShot, type PlayerRequest} from '@/engine';
import {
  createInstruction,
  type Instruction,
} from '@/engine/notation/instruction';
import {
  isScoring,
  type DescribedShot,
} from '@/engine/skill/describeInstruction';
import {createDraftStore, type EditedShot} from './draftStore';

interface Correction {
  missedShot: DescribedShot;
  /** Absent when nothing nearby scores. */
  correctedShot?: DescribedShot;
}

export type ShotEditor = ReturnType<typeof useShotEditor>;

/** Edits `baseShot`. A change is a draft, which is cheap to draw, until its commit has rendered. */
export function useShotEditor(request: PlayerRequest, baseShot: EditedShot) {
  const [draftStore] = useState(createDraftStore);
  const [edit, setEdit] = useState<{
    shot: EditedShot;
    correction?: Correction;
  }>();

  useEffect(() => {
    if (draftStore.getDraft() === edit?.shot) {
      draftStore.setDraft(undefined);
    }
  }, [draftStore, edit]);

  return useMemo(() => {
    const {getDraft, setDraft} = draftStore;
    const shot = edit?.shot ?? baseShot;
    const getLatestShot = () => getDraft() ?? shot;

    function previewChange(change: Partial<Instruction>) {
      const draft = adjustShot(request.layout, getLatestShot(), change);
      if (draft !== getLatestShot()) {
        setDraft(areInstructionsEqual(draft, baseShot) ? baseShot : draft);
      }
    }

    function commitDraft(correction?: Correction) {
      if (!getDraft() && !correction) {
        return;
      }
      const draft = getLatestShot();
      const ratedDraft =
        !draft.rating && isScoring(draft)
          ? {...draft, rating: rateShot(request, draft)}
          : draft;
      setDraft(ratedDraft);
      startTransition(() => setEdit({shot: ratedDraft, correction}));
    }

    return {
      draftStore,
      /** The last committed shot. */
      shot,
      isEdited: shot !== baseShot,
      correction: edit?.correction,
      getLatestShot,
      previewChange,
      commitDraft: () => commitDraft(),
      applyChange(change: Partial<Instruction>) {
        previewChange(change);
        commitDraft();
      },
      applyCorrection() {
        const missedShot = getLatestShot();
        if (isScoring(missedShot)) {
          return;
        }
        const nearest = correctShot(
          request.layout,
          request.profile,
          missedShot.shot,
        );
        if (nearest) {
          previewChange(createInstruction(nearest.aim, nearest));
        }
        commitDraft({missedShot, correctedShot: nearest && getLatestShot()});
      },
      resetShot() {
        setDraft(undefined);
        setEdit(undefined);
      },
    };
  }, [draftStore, edit, request, baseShot]);
}
