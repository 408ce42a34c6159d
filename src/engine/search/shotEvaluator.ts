import {NEVER} from '../physics/contactTime';
import {runEventLoop, type EventLoopOptions} from '../physics/eventLoop';
import {createRestingBall, startSegment, strikeBall} from '../physics/motion';
import type {TableProfile} from '../physics/tableProfile';
import type {Shot} from '../physics/types';
import {
  addBallContact,
  addCushionContact,
  BALL_HIT,
  getCushionCount,
  KISSED,
  SCORED,
  type ShotProgress,
} from '../rules/scoring';
import type {Point} from '../table/types';
import {
  addRouteBall,
  addRouteCushion,
  NO_ROUTE,
  type RouteCode,
} from './routeCode';

interface ShotEvaluation {
  progress: ShotProgress;
  /** The route taken, whether or not it scores. */
  route: RouteCode;
  /** Both in seconds; NEVER for what does not occur. */
  scoringTime: number;
  /** Of the first kiss that moves the cue ball or its second ball. */
  kissTime: number;
  /** In the order of BALL_IDS. They are at rest after a point, unless `stopMask` has SCORED. */
  balls: readonly Point[];
}

/** Stops once the progress has a flag of `stopMask`, or more than `maxCushionCount` cushions. */
export type ShotEvaluator = (
  shot: Shot,
  profile: TableProfile,
  stopMask: number,
  maxCushionCount: number,
) => ShotEvaluation;

/** Only a ball pressed into a cluster has more events. */
const MAX_EVENT_COUNT = 200;

/** Simulates all balls without recording them. `positions` are in the order of BALL_IDS. */
export function createShotEvaluator(
  positions: readonly Point[],
  objectBallIndices: readonly number[],
  initialProgress: ShotProgress,
): ShotEvaluator {
  let progress = initialProgress;
  let route = NO_ROUTE;
  let scoringTime = NEVER;
  let kissTime = NEVER;
  let targetIndex = 0;
  let stopFlags = 0;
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
      const previousProgress = progress;
      if (!(previousProgress & BALL_HIT)) {
        targetIndex =
          objectBallIndices[second.index === objectBallIndices[0] ? 1 : 0];
        route = addRouteBall(
          route,
          getCushionCount(previousProgress),
          positions[0],
          first,
          second,
        );
      }
      progress = addBallContact(
        previousProgress & ~KISSED,
        first.index,
        second.index,
      );
      if (
        progress & KISSED &&
        kissTime === NEVER &&
        (first.index === 0 ||
          first.index === targetIndex ||
          second.index === targetIndex)
      ) {
        kissTime = first.startTime;
      }
      progress |= previousProgress & KISSED;
      if (progress & ~previousProgress & SCORED) {
        scoringTime = first.startTime;
      }
      return (progress & stopFlags) !== 0;
    },
    onRest: ball => ball.index === 0 && !(progress & SCORED),
    maxEventCount: MAX_EVENT_COUNT,
  };

  return (shot, profile, stopMask, maxCushionCount) => {
    progress = initialProgress;
    route = NO_ROUTE;
    scoringTime = kissTime = NEVER;
    stopFlags = stopMask;
    cushionLimit = maxCushionCount;
    const balls = positions.map(createRestingBall);
    strikeBall(balls[0], shot, profile.ballRadius);
    startSegment(balls[0], profile);
    runEventLoop(balls, profile, options);
    return {progress, route, scoringTime, kissTime, balls};
  };
}
