import type {TableProfile} from '../physics/tableProfile';
import type {Shot} from '../physics/types';
import {
  getRequiredFirstBallId,
  getTouchingDirections,
  isTouchingFoul,
} from '../rules/fouls';
import {
  areObjectBallsAdjacent,
  getInitialProgress,
  OBJECT_BALL_IDS,
} from '../rules/scoring';
import {findObstacles, type Obstacle} from '../skill/cueClearance';
import {findCueFault} from '../skill/cueFaults';
import {GAME_BALL_IDS} from '../table/dimensions';
import {getBall} from '../table/geometry';
import {BALL_IDS, type Point, type TableLayout} from '../table/types';
import {createShotEvaluator, type ShotEvaluator} from './shotEvaluator';

/** The data of one layout that every search step uses. Indices are those of BALL_IDS. */
export interface SearchContext {
  readonly layout: TableLayout;
  readonly profile: TableProfile;
  readonly positions: readonly Point[];
  readonly obstacles: readonly Obstacle[];
  readonly objectBallIndices: readonly number[];
  /** The balls that the rules allow to be hit first. */
  readonly firstBallIndices: readonly number[];
  readonly isCushionFirstLegal: boolean;
  readonly hasAdjacentObjectBalls: boolean;
  readonly evaluateShot: ShotEvaluator;
  isLegalAim(directionDegrees: number): boolean;
  /** Whether the aim is legal and a cue can play the shot. */
  isPlayable(shot: Shot): boolean;
  /** Shots simulated so far, partial ones included. */
  simulationCount: number;
}

export function createSearchContext(
  layout: TableLayout,
  profile: TableProfile,
): SearchContext {
  const {game} = layout;
  const positions = GAME_BALL_IDS[game].map(id => getBall(layout.balls, id));
  const obstacles = findObstacles(layout);
  const objectBallIndices = OBJECT_BALL_IDS[game].map(id =>
    BALL_IDS.indexOf(id),
  );
  const requiredBallId = getRequiredFirstBallId(layout);
  const hasAdjacentObjectBalls = areObjectBallsAdjacent(layout);
  const evaluateShot = createShotEvaluator(
    positions,
    objectBallIndices,
    getInitialProgress(game, hasAdjacentObjectBalls),
  );
  const touchingDirections = getTouchingDirections(layout);
  const isLegalAim = (directionDegrees: number) =>
    touchingDirections.length === 0 ||
    !isTouchingFoul(touchingDirections, directionDegrees);
  const context: SearchContext = {
    layout,
    profile,
    positions,
    obstacles,
    objectBallIndices,
    firstBallIndices: requiredBallId
      ? [BALL_IDS.indexOf(requiredBallId)]
      : objectBallIndices,
    isCushionFirstLegal: !requiredBallId,
    hasAdjacentObjectBalls,
    evaluateShot(shot, shotProfile, stopMask, maxCushionCount) {
      context.simulationCount++;
      return evaluateShot(shot, shotProfile, stopMask, maxCushionCount);
    },
    isLegalAim,
    isPlayable: shot =>
      obstacles.length === 0 ||
      (isLegalAim(shot.directionDegrees) &&
        !findCueFault(layout, obstacles, shot)),
    simulationCount: 0,
  };
  return context;
}
