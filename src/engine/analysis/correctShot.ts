import {findNearestCueAction} from '../notation/cueAction';
import {
  createInstruction,
  findNearestAim,
  getAimDirection,
  getInstructedShot,
  type Aim,
  type Instruction,
} from '../notation/instruction';
import {mirrorInstruction, mirrorShot} from '../notation/mirrorShot';
import {findFirstCushion, getAdjacentRailAim} from '../notation/railAim';
import type {TableProfile} from '../physics/tableProfile';
import type {Shot} from '../physics/types';
import {FAILED, hasOpponentBallFoul, SCORED} from '../rules/scoring';
import {getCleanRoute} from '../search/cleanPoint';
import {findNearestScoring} from '../search/nearestScoring';
import {NO_ROUTE} from '../search/routeCode';
import {createSearchContext} from '../search/searchContext';
import {
  describeInstruction,
  isScoring,
  type ScoringShot,
} from '../skill/describeInstruction';
import {getTurnDegrees} from '../table/geometry';
import {getCanonicalImage} from '../table/mirror';
import type {TableLayout} from '../table/types';

/** The nearest aim step with the same first contact. Near a corner, rounding alone can change the cushion. */
function findOriginAim(layout: TableLayout, directionDegrees: number): Aim {
  const aim = findNearestAim(layout, directionDegrees);
  const aimDegrees = getAimDirection(layout, aim);
  if (
    aim.kind === 'ball' ||
    findFirstCushion(layout, aimDegrees) ===
      findFirstCushion(layout, directionDegrees)
  ) {
    return aim;
  }
  const turn = getTurnDegrees(aimDegrees, directionDegrees) > 0 ? 1 : -1;
  return getAdjacentRailAim(layout.tableSize, aim, turn);
}

/**
 * The instruction nearest to `shot` that scores as printed with the same first contact and side.
 * A shot that scores between the steps keeps its route where it can.
 */
export function correctShot(
  layout: TableLayout,
  profile: TableProfile,
  shot: Shot,
): ScoringShot | undefined {
  const image = getCanonicalImage(layout);
  const context = createSearchContext(image.layout, profile);
  const imageShot = mirrorShot(shot, image.mirror);
  const origin = createInstruction(
    findOriginAim(image.layout, imageShot.directionDegrees),
    findNearestCueAction(layout.game, imageShot),
  );
  const route = getCleanRoute(context, imageShot);
  const nearestResult =
    (route !== NO_ROUTE && findNearestScoring(context, origin, route)) ||
    findNearestScoring(context, origin);
  const correctedShot =
    nearestResult &&
    describeInstruction(
      layout,
      profile,
      mirrorInstruction(nearestResult.instruction, image.mirror),
    );
  return correctedShot && isScoring(correctedShot) ? correctedShot : undefined;
}

/** Those of `instructions` whose outcome is `scored`. */
export function filterScoringInstructions(
  layout: TableLayout,
  profile: TableProfile,
  instructions: readonly Instruction[],
): Instruction[] {
  const context = createSearchContext(layout, profile);
  const stopMask = hasOpponentBallFoul(layout.game) ? FAILED : FAILED | SCORED;
  return instructions.filter(instruction => {
    const shot = getInstructedShot(layout, instruction);
    return (
      context.isPlayable(shot) &&
      context.evaluateShot(shot, profile, stopMask, Infinity).progress &
        SCORED &&
      // The evaluator does not apply the opening's rule on the first contact.
      (context.isCushionFirstLegal ||
        isScoring(describeInstruction(layout, profile, instruction)))
    );
  });
}
