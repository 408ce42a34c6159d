import {findNearestCueAction} from '../notation/cueAction';
import {describeShot, type ShotDescription} from '../notation/describeShot';
import {
  createInstruction,
  findNearestAim,
  getInstructedShot,
  mirrorInstruction,
  mirrorShot,
  type Instruction,
} from '../notation/instruction';
import type {OutcomeKind} from '../notation/outcome';
import type {TableProfile} from '../physics/tableProfile';
import type {Shot} from '../physics/types';
import {
  createPlayerContext,
  type PlayerRequest,
} from '../ranking/playerContext';
import {createRating, getShotErrors, type ShotRating} from '../ranking/rating';
import type {Risk} from '../ranking/reasons';
import {FAILED, hasOpponentBallFoul, SCORED} from '../rules/scoring';
import {getCleanRoute} from '../search/cleanPoint';
import {findNearestScoring} from '../search/nearestScoring';
import {NO_ROUTE} from '../search/routeCode';
import {createSearchContext} from '../search/searchContext';
import {
  describeInstruction,
  isScoring,
  type CuedShot,
  type ScoringShot,
} from '../skill/describeInstruction';
import {
  getErrorSampleSets,
  perturbShot,
  type ErrorSample,
} from '../skill/errorSamples';
import {getCanonicalImage} from '../table/mirror';
import type {TableLayout} from '../table/types';

/** A shot that can be practised. Every path is one. */
export type RatedShot = ScoringShot & {
  rating: ShotRating;
  /** Absent for the player's own shot. */
  routeKey?: string;
};

const UNPLAYABLE_OUTCOMES: OutcomeKind[] = [
  'unreachable',
  'doubleHit',
  'touchingFoul',
];
const RISK_OUTCOMES: Record<Risk, OutcomeKind> = {
  kiss: 'kiss',
  foul: 'opponentBallFoul',
};

/** Rates any shot as an analysis rates a refined path. */
export function rateShot(
  request: PlayerRequest,
  cuedShot: CuedShot,
  samples = getErrorSampleSets(request.profile).estimation,
): ShotRating {
  const context = createPlayerContext(request);
  return UNPLAYABLE_OUTCOMES.includes(cuedShot.outcome.kind)
    ? createRating(context, cuedShot, [], {rate: 0, sampleCount: 1})
    : createRating(context, cuedShot, samples);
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
    findNearestAim(image.layout, imageShot.directionDegrees),
    findNearestCueAction(layout.game, imageShot),
  );
  const route = getCleanRoute(context, imageShot);
  const nearest =
    (route !== NO_ROUTE && findNearestScoring(context, origin, route)) ||
    findNearestScoring(context, origin);
  const correctedShot =
    nearest &&
    describeInstruction(
      layout,
      profile,
      mirrorInstruction(nearest.instruction, image.mirror),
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

function getErrorSize({aim, speed, tipX, tipY}: ErrorSample): number {
  return Math.hypot(aim, speed, tipX, tipY);
}

/** The attempt at `cuedShot` with the smallest errors that ends in a kiss or a foul. */
export function findRiskExample(
  request: PlayerRequest,
  cuedShot: CuedShot,
  risk: Risk,
): ShotDescription | undefined {
  const {layout, profile} = request;
  const errors = getShotErrors(createPlayerContext(request), cuedShot);
  const samples = [...getErrorSampleSets(profile).estimation].sort(
    (first, second) => getErrorSize(first) - getErrorSize(second),
  );
  for (const sample of samples) {
    const attempt = describeShot(
      layout,
      profile,
      perturbShot(cuedShot.shot, errors, sample),
    );
    if (attempt.outcome.kind === RISK_OUTCOMES[risk]) {
      return attempt;
    }
  }
  return undefined;
}
