import {clampValue} from '../table/clampValue';
import {
  BALL_RADIUS_MM,
  DIAMOND_OFFSET_MM,
  getCushionKind,
  TABLE_DIMENSIONS_MM,
} from '../table/dimensions';
import {
  CUSHION_NORMALS,
  getBall,
  getCushionDistance,
  getDotProduct,
  getUnitVector,
} from '../table/geometry';
import {
  CUSHION_NAMES,
  type CushionName,
  type Point,
  type TableLayout,
  type TableSize,
} from '../table/types';

export const POINTS_PER_DIAMOND = 10;
/** Half points are advised, and quarter points where the scoring window needs them. */
export const COARSE_STEP_POINTS = 0.5;
export const FINE_STEP_POINTS = 0.25;

/** Where the line of aim crosses the rectangle of diamonds. */
export interface RailAim {
  kind: 'rail';
  cushion: CushionName;
  /** Along the rail from x = 0 or y = 0. The rectangle extends about 2 points beyond each end. */
  points: number;
}

/** In the order in which an aim that turns left passes them. */
const COUNTER_CLOCKWISE_CUSHIONS: CushionName[] = [
  'bottom',
  'right',
  'top',
  'left',
];

export function getRailLengthPoints(cushion: CushionName): number {
  return (getCushionKind(cushion) === 'long' ? 8 : 4) * POINTS_PER_DIAMOND;
}

function getPointWidth(tableSize: TableSize): number {
  return TABLE_DIMENSIONS_MM[tableSize].length / getRailLengthPoints('top');
}

function getOverhangPoints(tableSize: TableSize, stepPoints: number): number {
  return (
    stepPoints *
    Math.floor(DIAMOND_OFFSET_MM / getPointWidth(tableSize) / stepPoints)
  );
}

export function isOnRectangle(
  tableSize: TableSize,
  {cushion, points}: RailAim,
): boolean {
  const overhang = getOverhangPoints(tableSize, FINE_STEP_POINTS);
  return (
    points >= -overhang && points <= getRailLengthPoints(cushion) + overhang
  );
}

/** 1 when `points` rises as the aim turns left, otherwise -1. */
export function getLeftwardSign(cushion: CushionName): number {
  return COUNTER_CLOCKWISE_CUSHIONS.indexOf(cushion) < 2 ? 1 : -1;
}

export function getRailAimPoint(
  tableSize: TableSize,
  {cushion, points}: RailAim,
): Point {
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
  const position = points * getPointWidth(tableSize);
  return getCushionKind(cushion) === 'long'
    ? {
        x: position,
        y: cushion === 'top' ? width + DIAMOND_OFFSET_MM : -DIAMOND_OFFSET_MM,
      }
    : {
        x:
          cushion === 'right' ? length + DIAMOND_OFFSET_MM : -DIAMOND_OFFSET_MM,
        y: position,
      };
}

/** Where the cue ball's line leaves the rectangle that lies `margin` mm outside the cushion noses. */
export function findRectangleExit(
  {tableSize, balls}: TableLayout,
  directionDegrees: number,
  margin: number,
): Point & {cushion: CushionName; distance: number} {
  const cueBall = getBall(balls, 'cue');
  const aim = getUnitVector(directionDegrees);
  const distances = CUSHION_NAMES.map(name => {
    const approachRate = getDotProduct(aim, CUSHION_NORMALS[name]);
    const gap = getCushionDistance(
      cueBall,
      name,
      TABLE_DIMENSIONS_MM[tableSize],
    );
    return approachRate > 1e-9 ? (gap + margin) / approachRate : Infinity;
  });
  const distance = Math.min(...distances);
  return {
    x: cueBall.x + aim.x * distance,
    y: cueBall.y + aim.y * distance,
    cushion: CUSHION_NAMES[distances.indexOf(distance)],
    distance,
  };
}

/** The cushion that the cue ball reaches first when no ball is in its line. */
export function findFirstCushion(
  layout: TableLayout,
  directionDegrees: number,
): CushionName {
  return findRectangleExit(
    layout,
    directionDegrees,
    -BALL_RADIUS_MM[layout.game],
  ).cushion;
}

export function findNearestRailAim(
  layout: TableLayout,
  directionDegrees: number,
  stepPoints = FINE_STEP_POINTS,
): RailAim {
  const {x, y, cushion} = findRectangleExit(
    layout,
    directionDegrees,
    DIAMOND_OFFSET_MM,
  );
  const position = getCushionKind(cushion) === 'long' ? x : y;
  const stepCount = Math.round(
    position / getPointWidth(layout.tableSize) / stepPoints,
  );
  const overhang = getOverhangPoints(layout.tableSize, stepPoints);
  return {
    kind: 'rail',
    cushion,
    points: clampValue(
      stepCount * stepPoints || 0,
      -overhang,
      getRailLengthPoints(cushion) + overhang,
    ),
  };
}

/** The aim a quarter point to the left (1) or right (-1), continuing round a corner. */
export function getAdjacentRailAim(
  tableSize: TableSize,
  {cushion, points}: RailAim,
  turn: -1 | 1,
): RailAim {
  const nextAim: RailAim = {
    kind: 'rail',
    cushion,
    points: points + turn * getLeftwardSign(cushion) * FINE_STEP_POINTS,
  };
  if (isOnRectangle(tableSize, nextAim)) {
    return nextAim;
  }
  const overhang = getOverhangPoints(tableSize, FINE_STEP_POINTS);
  const nextCushion =
    COUNTER_CLOCKWISE_CUSHIONS[
      (COUNTER_CLOCKWISE_CUSHIONS.indexOf(cushion) + turn + 4) % 4
    ];
  return {
    kind: 'rail',
    cushion: nextCushion,
    points:
      turn === getLeftwardSign(nextCushion)
        ? -overhang
        : getRailLengthPoints(nextCushion) + overhang,
  };
}
