import type {DrillLevel, DrillPattern} from '@/domain/drills/drillProblem';
import {
  getSquaredDistance,
  GRID_LENGTH,
  GRID_WIDTH,
  type GridPoint,
} from '@/domain/grid';
import type {Path} from '@/engine';
import {isLongShortLong} from '@/engine/notation/routeName';
import {isCushionName} from '@/engine/table/dimensions';
import {CUSHION_NORMALS, getCrossProduct} from '@/engine/table/geometry';
import {BALL_IDS, type CushionName} from '@/engine/table/types';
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
    maxKissProbability: 0.14,
    maxSpeed: 4,
  },
  intermediate: {
    minCushionDistance: 2,
    maxAimDistance: 20,
    maxKissProbability: 0.2,
    maxSpeed: 4.5,
  },
  advanced: {
    minCushionDistance: 2,
    maxAimDistance: 26,
    maxKissProbability: 0.25,
    maxSpeed: 4.5,
  },
};

const ANGLE_PATTERNS: DrillPattern[] = [
  'outsideAngle',
  'sideAngle',
  'insideAngle',
  'biasAngle',
];

const LONG_SHORT_LONG_PATTERNS: DrillPattern[] = [
  'outsideAngle',
  'sideAngle',
  'threeRailBank',
];

/** Millimetres. The classic outside angle comes back down the table, and the short one is taught later. */
const MIN_RETURN_DISTANCE = 1400;

/** How far along the table the second ball lies from the second cushion of a ball-first path. */
function getReturnDistance({contacts}: Path): number {
  return Math.abs(contacts[contacts.length - 1].x - contacts[2].x);
}

/** More cushions than this would blur the pattern that the title names. */
function getMaxCushionCount({game, shotPattern, isTwiceAround}: Slot): number {
  if (isTwiceAround) {
    return 6;
  }
  if (shotPattern === 'followShot' || shotPattern === 'drawShot') {
    return shotPattern === 'followShot' ? 1 : 0;
  }
  return game === '4ball' && !ANGLE_PATTERNS.includes(shotPattern) ? 2 : 4;
}

/** Running spin is left spin for a path that turns left round the table. */
function isReverseSpin(tipX: number, [first, second]: CushionName[]): boolean {
  return (
    tipX * getCrossProduct(CUSHION_NORMALS[first], CUSHION_NORMALS[second]) > 0
  );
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
  const cushions = path.contacts
    .map(({target}) => target)
    .filter(isCushionName);
  // These routes cross or follow the first ball's path.
  const isKissProne = slot.isTwiceAround || slot.shotPattern === 'followShot';
  const conditions = [
    Math.min(long, GRID_LENGTH - long, short, GRID_WIDTH - short) >=
      limits.minCushionDistance,
    path.kissProbability <= limits.maxKissProbability + (isKissProne ? 0.1 : 0),
    path.speed <= limits.maxSpeed + (slot.isTwiceAround ? 0.5 : 0),
    path.cushions.length <= getMaxCushionCount(slot),
  ];
  if (path.type !== 'bank') {
    conditions.push(
      getSquaredDistance(points[0], firstBall) <= limits.maxAimDistance ** 2,
      path.thickness >= (slot.shotPattern === 'thinHit' ? 1 / 16 : 1 / 8),
      path.thickness <= 15 / 16,
    );
  }
  if (LONG_SHORT_LONG_PATTERNS.includes(slot.shotPattern)) {
    conditions.push(isLongShortLong(cushions));
  }
  if (ANGLE_PATTERNS.includes(slot.shotPattern)) {
    conditions.push(!isReverseSpin(path.tipX, cushions));
  }
  if (slot.level === 'beginner' && slot.shotPattern !== 'drawShot') {
    conditions.push(path.tipY >= 0);
  }
  if (slot.shotPattern === 'outsideAngle') {
    conditions.push(
      slot.level === 'advanced' || path.tipX !== 0,
      slot.level !== 'beginner' ||
        getReturnDistance(path) >= MIN_RETURN_DISTANCE,
    );
  }
  if (slot.shotPattern === 'twoRailBank') {
    conditions.push(new Set(cushions).size === cushions.length);
  }
  return conditions.filter(isMet => !isMet).length;
}
