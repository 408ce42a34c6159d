import {useDeferredValue, useMemo, useState} from 'react';
import {
  explainMisses,
  findRiskMisses,
  type Miss,
} from '@/domain/playback/missExplanation';
import type {PlayerRequest, RatedShot} from '@/engine';

const NO_MISSES: Miss[] = [];

/** The ways in which `ratedShot` fails: its risks, and while Misses is open its near misses too. */
export function useMisses(request: PlayerRequest, ratedShot: RatedShot | null) {
  const [isOpen, setIsOpen] = useState(false);
  // A new object for each press, so that the same miss can be played again.
  const [selection, setSelection] = useState<{miss: Miss}>();

  const deferredShot = useDeferredValue(ratedShot, null);
  const deferredRisks = useMemo(
    () => (deferredShot ? findRiskMisses(request, deferredShot) : NO_MISSES),
    [request, deferredShot],
  );
  const risks =
    deferredShot === ratedShot && deferredRisks.length > 0
      ? deferredRisks
      : NO_MISSES;
  const explanation = useMemo(
    () =>
      isOpen && ratedShot
        ? explainMisses(request.layout, ratedShot)
        : undefined,
    [isOpen, request, ratedShot],
  );
  const misses = useMemo(
    () => (explanation ? [...explanation.misses, ...risks] : risks),
    [explanation, risks],
  );

  return {
    misses,
    /** Present while Misses is open. */
    scoringWindow: explanation?.scoringWindow,
    missSelection:
      selection && explanation && misses.includes(selection.miss)
        ? selection
        : undefined,
    selectMiss: (miss?: Miss) => setSelection(miss && {miss}),
    setAreMissesOpen(newValue: boolean) {
      setIsOpen(newValue);
      setSelection(undefined);
    },
  };
}
