import {
  getPhysicsParameters,
  type PhysicsParameters,
} from '../physics/parameters';
import type {Shot} from '../physics/types';
import {getTouchingDirections, isTouchingFoul} from '../rules/fouls';
import {GAME_BALL_IDS} from '../table/dimensions';
import {getBall} from '../table/geometry';
import {isOpeningLayout} from '../table/startingSpots';
import type {Point, TableLayout} from '../table/types';
import {createShotEvaluator, type ShotEvaluator} from './shotOutcome';

/** What every search step needs to know about one layout. */
export interface SearchContext {
  readonly layout: TableLayout;
  readonly parameters: PhysicsParameters;
  /** In the order of BALL_IDS. */
  readonly positions: readonly Point[];
  readonly isOpening: boolean;
  readonly evaluateShot: ShotEvaluator;
  isLegalAim(directionDegrees: number): boolean;
  /** Shots simulated so far, partial ones included. */
  simulationCount: number;
}

export function createSearchContext(layout: TableLayout): SearchContext {
  const positions = GAME_BALL_IDS[layout.game].map(id =>
    getBall(layout.balls, id),
  );
  const evaluateShot = createShotEvaluator(layout.game, positions);
  const isCueBallFree = getTouchingDirections(layout).length === 0;
  const context: SearchContext = {
    layout,
    parameters: getPhysicsParameters(layout.game, layout.tableSize),
    positions,
    isOpening: isOpeningLayout(layout),
    evaluateShot(shot, parameters, maxCushionCount) {
      context.simulationCount++;
      return evaluateShot(shot, parameters, maxCushionCount);
    },
    isLegalAim: aim => isCueBallFree || !isTouchingFoul(layout, aim),
    simulationCount: 0,
  };
  return context;
}

export function redirectShot(shot: Shot, directionDegrees: number): Shot {
  // Object spread is several times slower on Hermes.
  return {
    directionDegrees,
    speedMetersPerSecond: shot.speedMetersPerSecond,
    tipOffsetX: shot.tipOffsetX,
    tipOffsetY: shot.tipOffsetY,
  };
}
