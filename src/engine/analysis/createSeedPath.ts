import {getInstructedShot, type Instruction} from '../notation/instruction';
import {mirrorInstruction} from '../notation/mirrorShot';
import type {PlayerContext} from '../ranking/playerContext';
import type {RatedPath} from '../ranking/rankPaths';
import {createCandidates} from '../search/candidates';
import {getCleanRoute} from '../search/cleanPoint';
import {findNearestScoring} from '../search/nearestScoring';
import {createSearchContext} from '../search/searchContext';
import {describeInstruction} from '../skill/describeInstruction';
import {getRouteClass} from '../skill/executionErrors';
import {estimateRoute, optimizeRoute} from './routeAdvice';
import {SEED_ROUTE_KEY, type Seed} from './types';

/** The seed itself where it scores on this table, and otherwise the best instruction for its route. */
export function createSeedPath(
  context: PlayerContext,
  seed: Seed,
): RatedPath | undefined {
  const {layout, mirror, handicap} = context;
  const estimateSeed = (instruction?: Instruction) =>
    instruction &&
    estimateRoute(context, {...instruction, routeKey: SEED_ROUTE_KEY});
  if (JSON.stringify(seed.profile) === JSON.stringify(context.profile)) {
    return estimateSeed(seed);
  }
  const instruction = mirrorInstruction(seed, mirror);
  const shot = getInstructedShot(layout, instruction);
  const route = getCleanRoute(createSearchContext(layout, seed.profile), shot);
  const nearestResult =
    route && findNearestScoring(context, instruction, route);
  if (!nearestResult) {
    return undefined;
  }
  const candidates = createCandidates(
    context,
    handicap,
    nearestResult.hit,
    nearestResult.instruction,
    [nearestResult.window],
    () => true,
  );
  const nearestInstruction = mirrorInstruction(
    nearestResult.instruction,
    mirror,
  );
  const routeClass = getRouteClass(
    describeInstruction(
      context.requestedLayout,
      context.profile,
      nearestInstruction,
    ),
  );
  return estimateSeed(
    optimizeRoute(context, candidates, 'thorough', routeClass) ??
      nearestInstruction,
  );
}
