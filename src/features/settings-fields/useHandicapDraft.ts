import {useState} from 'react';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {handicapChanged, selectSettings} from '@/data/settings/settingsSlice';
import {parseHandicap} from '@/domain/handicap/handicap';
import type {Game} from '@/engine/table/types';

export type HandicapDraft = ReturnType<typeof useHandicapDraft>;

/** The text of a handicap field. The settings change only through `saveHandicap` and `saveDraft`. */
export function useHandicapDraft(game: Game) {
  const dispatch = useAppDispatch();
  const savedHandicap = useAppSelector(selectSettings).handicaps[game];
  const [textByGame, setTextByGame] = useState<Partial<Record<Game, string>>>(
    {},
  );
  const text = textByGame[game] ?? String(savedHandicap);
  const handicap = parseHandicap(game, text);

  const setText = (newText?: string) =>
    setTextByGame({...textByGame, [game]: newText});

  function saveHandicap(newHandicap: number) {
    dispatch(handicapChanged({game, handicap: newHandicap}));
    setText(undefined);
  }

  return {
    game,
    text,
    /** Null while `text` is invalid. */
    handicap,
    savedHandicap,
    hasUnsavedHandicap: handicap !== null && handicap !== savedHandicap,
    setText,
    discardDraft: () => setText(undefined),
    saveHandicap,
    /** Returns the saved handicap, or null if `text` is invalid and nothing is saved. */
    saveDraft(): number | null {
      if (handicap !== null) {
        saveHandicap(handicap);
      }
      return handicap;
    },
  };
}
