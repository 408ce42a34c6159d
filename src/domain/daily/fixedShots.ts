import {createShot} from '@/engine/notation/cueAction';
import {createTableProfile} from '@/engine/physics/tableProfile';
import type {Shot} from '@/engine/physics/types';
import {NO_ROUTE, getCleanRoute, createSearchContext} from '@/engine';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import {getBall, getOffset} from '@/engine/table/geometry';
import type {BallId, Game, TableLayout} from '@/engine/table/types';
import type {RandomIndex} from '../grid';
import {createSeededRandom} from '../seededRandom';

export const FIXED_SHOT_COUNT = 3000;

/** The ball that a shot is aimed at. Null is any direction, which also reaches a hidden ball. */
const TARGET_IDS: Record<Game, (BallId | null)[]> = {
  '3cushion': ['obj1', 'obj2', null],
  '4ball': ['obj1', 'red2', null],
};

/** Thin, fast hits travel furthest, so they score by chance most often. */
const MAX_THICKNESS = 0.5;
const SPEEDS = [4, 4.5, 5];

const AIM_STEP_COUNT = 1000;

function drawShot({game, balls}: TableLayout, randomIndex: RandomIndex): Shot {
  const drawValue = <Value>(values: Value[]) =>
    values[randomIndex(values.length)];
  const cueAction = {
    tipX: drawValue([-1.5, 0, 1.5]),
    tipY: drawValue([0, 1]),
    speed: drawValue(SPEEDS),
  };
  const aimFraction = randomIndex(AIM_STEP_COUNT) / AIM_STEP_COUNT;
  const targetId = drawValue(TARGET_IDS[game]);
  if (!targetId) {
    return createShot(360 * aimFraction, cueAction);
  }
  const {x, y} = getOffset(getBall(balls, 'cue'), getBall(balls, targetId));
  const sideOffset =
    drawValue([-2, 2]) *
    BALL_RADIUS_MM[game] *
    (1 - MAX_THICKNESS * aimFraction);
  const radians = Math.atan2(y, x) + Math.asin(sideOffset / Math.hypot(x, y));
  return createShot((radians * 180) / Math.PI, cueAction);
}

/**
 * Plays the same sequence of hits, tips and speeds on every layout. Returns the index of the first
 * that scores, legally and without a kiss, or -1 when none does.
 */
export function findScoringShotIndex(layout: TableLayout): number {
  const context = createSearchContext(layout, createTableProfile(layout));
  const randomIndex = createSeededRandom('fixed shots');
  for (let index = 0; index < FIXED_SHOT_COUNT; index++) {
    const shot = drawShot(layout, randomIndex);
    if (getCleanRoute(context, shot) !== NO_ROUTE) {
      return index;
    }
  }
  return -1;
}
