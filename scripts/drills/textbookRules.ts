import type {
  DrillLevel,
  DrillPattern,
  DrillProblem,
} from '@/domain/drills/drillProblem';
import {getSquaredDistance} from '@/domain/grid';
import type {ShotRating} from '@/engine';
import {isLongShortLong} from '@/engine/notation/routeName';
import type {ScoringShot} from '@/engine/skill/describeInstruction';
import {isCushionName} from '@/engine/table/dimensions';
import {CUSHION_NORMALS, getCrossProduct} from '@/engine/table/geometry';
import {BALL_IDS, type CushionName} from '@/engine/table/types';

interface LevelLimits {
  maxAimQuarterDiamonds: number;
  maxKissProbability: number;
  maxSpeed: number;
}

const LEVEL_LIMITS: Record<DrillLevel, LevelLimits> = {
  beginner: {
    maxAimQuarterDiamonds: 14,
    maxKissProbability: 0.14,
    maxSpeed: 4,
  },
  intermediate: {
    maxAimQuarterDiamonds: 20,
    maxKissProbability: 0.2,
    maxSpeed: 4.5,
  },
  advanced: {
    maxAimQuarterDiamonds: 26,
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

/** The classic outside angle comes back down the table, and the short one is taught later. */
const MIN_RETURN_DISTANCE_MM = 1400;

/** How far along the table the second ball lies from the second cushion of a ball-first path. */
function getReturnDistance({contacts}: ScoringShot): number {
  return Math.abs(contacts[contacts.length - 1].x - contacts[2].x);
}

/** More cushions than this would change the pattern that the title names. */
function getMaxCushionCount({
  game,
  shotPattern,
  isTwiceAround,
}: DrillProblem): number {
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

/** The number of ways in which `path` differs from the textbook form of the problem's pattern. */
export function countRuleViolations(
  problem: DrillProblem,
  path: ScoringShot,
  {kissProbability}: ShotRating,
): number {
  const limits = LEVEL_LIMITS[problem.level];
  const {points} = problem;
  const firstBall = points[BALL_IDS.indexOf(path.firstBallId)];
  const cushions = path.contacts
    .map(({target}) => target)
    .filter(isCushionName);
  // These routes cross or follow the first ball's path.
  const isKissProne =
    problem.isTwiceAround || problem.shotPattern === 'followShot';
  const conditions = [
    !path.isCueRaised,
    kissProbability <= limits.maxKissProbability + (isKissProne ? 0.1 : 0),
    path.speed <= limits.maxSpeed + (problem.isTwiceAround ? 0.5 : 0),
    path.cushions.length <= getMaxCushionCount(problem),
  ];
  if (path.type !== 'bank') {
    conditions.push(
      getSquaredDistance(points[0], firstBall) <=
        limits.maxAimQuarterDiamonds ** 2,
      path.thickness >= (problem.shotPattern === 'thinHit' ? 1 / 16 : 1 / 8),
      path.thickness <= 15 / 16,
    );
  }
  if (LONG_SHORT_LONG_PATTERNS.includes(problem.shotPattern)) {
    conditions.push(isLongShortLong(cushions));
  }
  if (ANGLE_PATTERNS.includes(problem.shotPattern)) {
    conditions.push(!isReverseSpin(path.tipX, cushions));
  }
  if (problem.level === 'beginner' && problem.shotPattern !== 'drawShot') {
    conditions.push(path.tipY >= 0);
  }
  if (problem.shotPattern === 'outsideAngle') {
    conditions.push(
      problem.level === 'advanced' || path.tipX !== 0,
      problem.level !== 'beginner' ||
        getReturnDistance(path) >= MIN_RETURN_DISTANCE_MM,
    );
  }
  if (problem.shotPattern === 'twoRailBank') {
    conditions.push(new Set(cushions).size === cushions.length);
  }
  return conditions.filter(isMet => !isMet).length;
}
