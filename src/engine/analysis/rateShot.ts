import {describeShot, type ShotDescription} from '../notation/describeShot';
import type {OutcomeKind} from '../notation/outcome';
import {
  createPlayerContext,
  type PlayerRequest,
} from '../ranking/playerContext';
import {createRating, getShotErrors, type ShotRating} from '../ranking/rating';
import type {Risk} from '../ranking/reasons';
import {type CuedShot, type ScoringShot} from '../skill/describeInstruction';
import {
  getErrorSampleSets,
  perturbShot,
  type ErrorSample,
} from '../skill/errorSamples';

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
  'openingFoul',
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
