import {NEVER} from '../physics/contactTime';
import {runEventLoop, type EventLoopOptions} from '../physics/eventLoop';
import {createRestingBall, startSegment, strikeBall} from '../physics/motion';
import type {PhysicsParameters} from '../physics/parameters';
import type {Shot} from '../physics/types';
import {
  addBallContact,
  addCushionContact,
  BALL_HIT,
  FAILED,
  getCushionCount,
  KISSED,
  NO_PROGRESS,
  SCORED,
} from '../rules/scoring';
import type {Game, Point} from '../table/types';
import {
  addRouteBall,
  addRouteCushion,
  NO_ROUTE,
  type RouteCode,
} from './routeCode';

interface ShotOutcome {
  /** The route by which the shot scored, or NO_ROUTE. */
  route: RouteCode;
  cushionCount: number;
  /** Both in seconds; NEVER for what does not occur. */
  scoringTime: number;
  kissTime: number;
}

/** A shot that needs more than `maxCushionCount` cushions counts as a miss. */
export type ShotEvaluator = (
  shot: Shot,
  parameters: PhysicsParameters,
  maxCushionCount: number,
) => ShotOutcome;

/** Only a ball pressed into a cluster has more events before the shot is decided. */
const MAX_EVENT_COUNT = 100;

/**
 * Simulates all balls, but only until the shot is decided. `positions` are in the order of
 * BALL_IDS.
 */
export function createShotEvaluator(
  game: Game,
  positions: readonly Point[],
): ShotEvaluator {
  // In 4-Ball the cue ball can still foul after the point.
  const decidedMask = game === '4ball' ? FAILED : FAILED | SCORED;
  let progress = NO_PROGRESS;
  let route = NO_ROUTE;
  let scoringTime = NEVER;
  let kissTime = NEVER;
  let cushionLimit = 0;

  const options: EventLoopOptions = {
    onSegmentStart: undefined,
    onCushionContact(ball, cushionIndex) {
      if (ball.index > 0 || progress & SCORED) {
        return false;
      }
      progress = addCushionContact(progress);
      const cushionCount = getCushionCount(progress);
      route = addRouteCushion(route, cushionIndex, cushionCount);
      return cushionCount > cushionLimit;
    },
    onBallContact(first, second) {
      const previous = progress;
      if (!(previous & BALL_HIT)) {
        route = addRouteBall(
          route,
          getCushionCount(previous),
          positions[0],
          first,
          second,
        );
      }
      progress = addBallContact(game, previous, first.index, second.index);
      if (progress & ~previous & KISSED) {
        kissTime = first.startTime;
      }
      if (progress & ~previous & SCORED) {
        scoringTime = first.startTime;
      }
      return (progress & decidedMask) !== 0;
    },
    onRest: ball => ball.index === 0 && !(progress & SCORED),
    maxEventCount: MAX_EVENT_COUNT,
  };

  return (shot, parameters, maxCushionCount) => {
    progress = NO_PROGRESS;
    route = NO_ROUTE;
    scoringTime = kissTime = NEVER;
    cushionLimit = maxCushionCount;
    const balls = positions.map(createRestingBall);
    strikeBall(balls[0], shot, parameters.ballRadius);
    startSegment(balls[0], parameters);
    runEventLoop(balls, parameters, options);
    return {
      route: progress & SCORED ? route : NO_ROUTE,
      cushionCount: getCushionCount(progress),
      scoringTime,
      kissTime,
    };
  };
}
