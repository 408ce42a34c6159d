import {type Instruction} from '../notation/instruction';
import {mirrorInstruction} from '../notation/mirrorShot';
import type {SuccessPrior} from '../ranking/attemptTally';
import {
  findBestChoice,
  findFirstChoice,
  getPredictedPrior,
  type SearchDepth,
} from '../ranking/chooseInstruction';
import type {PlayerContext} from '../ranking/playerContext';
import type {RatedPath} from '../ranking/rankPaths';
import {createRating} from '../ranking/rating';
import {getNextShotNote} from '../ranking/reasons';
import {type Candidate} from '../search/candidates';
import type {Choice} from '../search/printableInstruction';
import {
  describeInstruction,
  isScoring,
  type ScoringShot,
} from '../skill/describeInstruction';
import {getErrorSampleSets, type ErrorSample} from '../skill/errorSamples';
import {
  getErrorScale,
  getRouteClass,
  type RouteClass,
} from '../skill/executionErrors';

const SCREENING_SAMPLE_COUNT = 16;

/** One route's instruction on the requested layout. */
export interface RouteInstruction extends Instruction {
  routeKey: string;
}

function getRouteErrorScale(
  {layout, handicap}: PlayerContext,
  routeClass?: RouteClass,
): number {
  return getErrorScale(layout.game, handicap, routeClass);
}

/** Replays the instruction on the requested layout. Undefined unless it scores there. */
function createRatedPath(
  context: PlayerContext,
  route: RouteInstruction,
  samples: readonly ErrorSample[],
  getPrior?: (scoringShot: ScoringShot) => SuccessPrior,
): RatedPath | undefined {
  const {requestedLayout, profile} = context;
  context.simulationCount++;
  const describedShot = describeInstruction(requestedLayout, profile, route);
  if (!isScoring(describedShot)) {
    return undefined;
  }
  const rating = createRating(
    context,
    describedShot,
    samples,
    getPrior?.(describedShot),
  );
  return Object.assign(describedShot, {
    routeKey: route.routeKey,
    rating,
    isRefined: false,
  });
}

function getChosenRoute(
  {mirror}: PlayerContext,
  {instruction, candidate}: Choice,
): RouteInstruction {
  return {
    ...mirrorInstruction(instruction, mirror),
    routeKey: candidate.routeKey,
  };
}

/** The route's first printable instruction, with a predicted success. */
export function createInitialPath(
  context: PlayerContext,
  candidates: Candidate[],
): RatedPath | undefined {
  const choice = findFirstChoice(context, candidates);
  return (
    choice &&
    createRatedPath(context, getChosenRoute(context, choice), [], scoringShot =>
      getPredictedPrior(
        context,
        choice,
        getRouteErrorScale(context, getRouteClass(scoringShot)),
      ),
    )
  );
}

/** Corrects a predicted success with a few attempts, which show kisses and fouls. */
export function screenRoute(
  context: PlayerContext,
  route: RouteInstruction,
  prior: SuccessPrior,
): RatedPath | undefined {
  const {selection} = getErrorSampleSets(context.profile);
  return createRatedPath(
    context,
    route,
    selection.slice(0, SCREENING_SAMPLE_COUNT),
    () => prior,
  );
}

/** The route's best instruction for this player, with its rates on the selection samples, which are biased upwards. */
export function optimizeRoute(
  context: PlayerContext,
  candidates: Candidate[],
  depth: SearchDepth,
  routeClass?: RouteClass,
): RatedPath | undefined {
  const choice = findBestChoice(
    context,
    candidates,
    getRouteErrorScale(context, routeClass),
    depth,
  );
  const path =
    choice && createRatedPath(context, getChosenRoute(context, choice), []);
  if (path) {
    Object.assign(path.rating, choice.tally.getRates());
  }
  return path;
}

export function estimateRoute(
  context: PlayerContext,
  route: RouteInstruction,
): RatedPath | undefined {
  const {layout, profile, handicap} = context;
  const path = createRatedPath(
    context,
    route,
    getErrorSampleSets(profile).estimation,
  );
  const nextShotNote =
    path && getNextShotNote(layout.game, handicap, path.rating);
  return (
    path &&
    Object.assign(path, {isRefined: true}, nextShotNote && {nextShotNote})
  );
}
