import {
  getAdjacentCueActions,
  getCueActionKey,
  type CueAction,
} from '../notation/cueAction';
import {
  createInstruction,
  getAdjacentAim,
  getInstructedShot,
  type Aim,
} from '../notation/instruction';
import {createTracePlan, getBestDirection, type Candidate} from './candidates';
import {scoresAsPrinted} from './cleanPoint';
import {findNearestStep, getWindowDirection} from './aimSteps';
import type {Choice} from './printableInstruction';
import type {SearchContext} from './searchContext';
import {NO_PASS, traceCueBall} from './traceCueBall';

const INITIAL_CANDIDATE_COUNT = 12;
const MAX_MISS_DISTANCE_MM = 600;
/** A route gets trials in proportion to its best candidate's priority. */
const TRIALS_PER_PRIORITY = 4000;
const MAX_TRIAL_COUNT = 160;
/** Traces that reach the target but fail with all balls, as when a kiss blocks the whole route. */
const MAX_REJECTION_COUNT = 25;

interface Trial extends Choice {
  missDistance: number;
}

/**
 * For a route whose windows lie between aim steps. It keeps a step beside a window, and changes the
 * cue action of the trace that misses least until one scores as printed.
 */
export function descendToStep(
  context: SearchContext,
  candidates: readonly Candidate[],
): Choice | undefined {
  const {layout, profile} = context;
  const diameter = 2 * profile.ballRadius;
  const visitedKeys = new Set<number>();
  const trials: Trial[] = [];
  const maxTrialCount = Math.min(
    MAX_TRIAL_COUNT,
    TRIALS_PER_PRIORITY * (candidates[0]?.priority ?? 0),
  );
  let rejectionCount = 0;
  let choice: Choice | undefined;

  function addTrial(candidate: Candidate, aim: Aim, cueAction: CueAction) {
    const key =
      getCueActionKey(cueAction) +
      (aim.kind === 'ball' ? aim.offset : aim.points) / 1000;
    if (choice || visitedKeys.has(key)) {
      return;
    }
    visitedKeys.add(key);
    const instruction = createInstruction(aim, cueAction);
    const shot = getInstructedShot(layout, instruction);
    const plan = createTracePlan(
      context,
      candidate,
      candidate.cushionCount + 1,
    );
    let missDistance = NO_PASS;
    for (
      let leg = context.isPlayable(shot)
        ? traceCueBall(context, plan, shot)
        : null;
      leg;
      leg = leg.next
    ) {
      if (leg.route === candidate.route) {
        missDistance = Math.min(missDistance, Math.abs(leg.missDistance));
      }
    }
    const trial = {candidate, instruction, missDistance};
    if (
      missDistance < diameter &&
      scoresAsPrinted(context, instruction, candidate.route)
    ) {
      choice = trial;
    } else if (missDistance < MAX_MISS_DISTANCE_MM) {
      rejectionCount += Number(missDistance < diameter);
      trials.push(trial);
    }
  }

  for (const candidate of candidates.slice(0, INITIAL_CANDIDATE_COUNT)) {
    const direction = getBestDirection(candidate);
    const aim = findNearestStep(layout, candidate, direction);
    const turn =
      getWindowDirection(layout, candidate, aim) < direction ? 1 : -1;
    addTrial(candidate, aim, candidate);
    addTrial(candidate, getAdjacentAim(layout, aim, turn) ?? aim, candidate);
  }
  while (
    !choice &&
    trials.length > 0 &&
    visitedKeys.size < maxTrialCount &&
    rejectionCount < MAX_REJECTION_COUNT
  ) {
    const {candidate, instruction} = trials
      .sort((first, second) => second.missDistance - first.missDistance)
      .pop()!;
    getAdjacentCueActions(layout.game, instruction).forEach(cueAction =>
      addTrial(candidate, instruction.aim, cueAction),
    );
    for (const turn of [-1, 1] as const) {
      addTrial(
        candidate,
        getAdjacentAim(layout, instruction.aim, turn) ?? instruction.aim,
        instruction,
      );
    }
  }
  return choice;
}
