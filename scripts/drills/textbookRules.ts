import type {DrillLevel, DrillPattern} from '@/domain/drills/drillProblem';
import {
  getSquaredDistance,
  GRID_LENGTH,
  GRID_WIDTH,
  type GridPoint,
} from '@/domain/grid';
import type {Path} from '@/engine/analysis/types';
import {isCushionName} from '@/engine/table/dimensions';
import {CUSHION_NORMALS, getCrossProduct} from '@/engine/table/geometry';
import {BALL_IDS} from '@/engine/table/types';
import type {Slot} from './syllabus';

/** Distances are in quarter diamonds. */
interface LevelLimits {
  minCushionDistance: number;
  maxAimDistance: number;
  maxKissProbability: number;
  maxSpeed: number;
}

const LEVEL_LIMITS: Record<DrillLevel, LevelLimits> = {
  beginner: {
    minCushionDistance: 3,
    maxAimDistance: 14,
    maxKissProbability: 0.06,
    maxSpeed: 3.5,
  },
  intermediate: {
    minCushionDistance: 2,
    maxAimDistance: 20,
    maxKissProbability: 0.1,
    maxSpeed: 4.5,
  },
  advanced: {
    minCushionDistance: 2,
    maxAimDistance: 26,
    maxKissProbability: 0.15,
    maxSpeed: 4.5,
  },
};

const ANGLE_PATTERNS: DrillPattern[] = [
  'outsideAngle',
  'sideAngle',
  'insideAngle',
  'biasAngle',
];

/** More cushions than this would blur the pattern that the title names. */
function getMaxCushionCount({
  game,
  level,
  shotPattern,
  isTwiceAround,
}: Slot): number {
  if (isTwiceAround) {
    return 6;
  }
  if (shotPattern === 'followShot' || shotPattern === 'drawShot') {
    return level === 'advanced' ? 1 : 0;
  }
  return game === '4ball' && !ANGLE_PATTERNS.includes(shotPattern) ? 2 : 4;
}

/** Running spin is left spin for a path that turns left round the table. */
function hasReverseSpin({contacts, tipX}: Path): boolean {
  const [first, second] = contacts
    .map(({target}) => target)
    .filter(isCushionName)
    .map(cushion => CUSHION_NORMALS[cushion]);
  return tipX * getCrossProduct(first, second) > 0;
}

/** The number of ways in which `path` differs from the textbook form of the slot's pattern. */
export function countRuleViolations(
  slot: Slot,
  points: GridPoint[],
  path: Path,
): number {
  const limits = LEVEL_LIMITS[slot.level];
  const [long, short] = points[0];
  const firstBall = points[BALL_IDS.indexOf(path.firstBallId)];
  const conditions = [
    Math.min(long, GRID_LENGTH - long, short, GRID_WIDTH - short) >=
      limits.minCushionDistance,
    path.kissProbability <= limits.maxKissProbability,
    path.speed <= limits.maxSpeed,
    path.cushions.length <= getMaxCushionCount(slot),
  ];
  if (path.type !== 'bank') {
    conditions.push(
      getSquaredDistance(points[0], firstBall) <= limits.maxAimDistance ** 2,
      path.thickness >= 1 / 8 && path.thickness <= 7 / 8,
    );
  }
  if (
    ANGLE_PATTERNS.includes(slot.shotPattern) ||
    slot.shotPattern === 'threeRailBank'
  ) {
    const [first, second, third] = path.cushions;
    conditions.push(first !== second && first === third, !hasReverseSpin(path));
  }
  if (slot.level === 'beginner' && slot.shotPattern !== 'drawShot') {
    conditions.push(path.tipY >= 0);
  }
  return conditions.filter(isMet => !isMet).length;
}
