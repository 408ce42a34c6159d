import {useDeferredValue, useMemo} from 'react';
import {filterScoringInstructions} from '@/engine';
import type {Instruction} from '@/engine/notation/instruction';
import type {ControlProps} from './controlProps';

const NO_INSTRUCTIONS: Instruction[] = [];

/** Those of `candidates` that score. They are simulated in a deferred render, and are empty until then. */
export function useScoringInstructions(
  {layout, editor, hasScoringMarks}: ControlProps,
  candidates: Instruction[],
): Instruction[] {
  const {profile} = editor.shot;
  const deferredCandidates = useDeferredValue(
    hasScoringMarks ? candidates : NO_INSTRUCTIONS,
    NO_INSTRUCTIONS,
  );
  const scoringInstructions = useMemo(
    () => filterScoringInstructions(layout, profile, deferredCandidates),
    [layout, profile, deferredCandidates],
  );
  return deferredCandidates === candidates
    ? scoringInstructions
    : NO_INSTRUCTIONS;
}
