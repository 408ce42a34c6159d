import {
  createInstruction,
  type Aim,
  type Instruction,
} from '../notation/instruction';
import {COARSE_STEP_POINTS, findNearestRailAim} from '../notation/railAim';
import {findNearestStep, getWindowDirection} from './aimSteps';
import {getBestDirection, type Candidate} from './candidates';
import {scoresAsPrinted} from './cleanPoint';
import {predictSuccess} from './predictSuccess';
import type {SearchContext} from './searchContext';

/** An instruction that scores as printed, with the candidate that it came from. */
export interface Choice {
  candidate: Candidate;
  instruction: Instruction;
}

/** Further positions in a window to try, since a kiss or a third ball may block only part of it. */
const WINDOW_FRACTIONS = [0.3, 0.7, 0.06, 0.94];

const OFF_CENTER_FRACTIONS = [0.15, 0.33, 0.67, 0.85];
const MIN_OFF_CENTER_SUCCESS_FRACTION = 0.85;

/** A window is interpolated, so an aim up to this fraction of its width outside it may score. */
const WINDOW_MARGIN_FRACTION = 0.15;

/** The most central aim step of the candidate's window that scores as printed. */
export function findPrintableInstruction(
  context: SearchContext,
  candidate: Candidate,
): Instruction | undefined {
  const {layout} = context;
  const {start, end} = candidate;
  const width = end - start;
  const triedDirections: number[] = [];

  function tryAim(aim: Aim, center: number, radius: number) {
    const direction = getWindowDirection(layout, candidate, aim);
    if (
      Math.abs(direction - center) > radius ||
      triedDirections.includes(direction)
    ) {
      return undefined;
    }
    triedDirections.push(direction);
    const instruction = createInstruction(aim, candidate);
    return scoresAsPrinted(context, instruction, candidate.route)
      ? instruction
      : undefined;
  }

  const tryDirection = (direction: number) =>
    tryAim(
      findNearestStep(layout, candidate, direction),
      start + width / 2,
      width * (0.5 + WINDOW_MARGIN_FRACTION),
    );

  const bestDirection = getBestDirection(candidate);
  let instruction =
    candidate.leadingCushionCount > 0
      ? tryAim(
          findNearestRailAim(layout, bestDirection, COARSE_STEP_POINTS),
          bestDirection,
          width / 4,
        )
      : undefined;
  instruction ??= tryDirection(bestDirection);
  // A window that holds no step near its best direction holds none.
  for (
    let index = 0;
    triedDirections.length > 0 && index < WINDOW_FRACTIONS.length;
    index++
  ) {
    instruction ??= tryDirection(start + WINDOW_FRACTIONS[index] * width);
  }
  return instruction;
}

/** Other aims in a wide window, which may avoid a foul or leave a better position. */
export function findOffCenterChoices(
  context: SearchContext,
  {candidate, instruction}: Choice,
  errorScale: number,
): Choice[] {
  const {layout} = context;
  const {start, end, errorModel, route} = candidate;
  const directions = [getWindowDirection(layout, candidate, instruction.aim)];
  const minSuccess =
    MIN_OFF_CENTER_SUCCESS_FRACTION *
    predictSuccess(errorModel, errorScale, directions[0]);
  return OFF_CENTER_FRACTIONS.flatMap(fraction => {
    const aim = findNearestStep(
      layout,
      candidate,
      start + fraction * (end - start),
    );
    const direction = getWindowDirection(layout, candidate, aim);
    if (
      directions.includes(direction) ||
      predictSuccess(errorModel, errorScale, direction) < minSuccess
    ) {
      return [];
    }
    directions.push(direction);
    const choice = {candidate, instruction: createInstruction(aim, candidate)};
    return scoresAsPrinted(context, choice.instruction, route) ? choice : [];
  });
}
