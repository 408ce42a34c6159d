import {getCushionKind} from '../table/dimensions';
import {
  CUSHION_NORMALS,
  getCrossProduct,
  OPPOSITE_CUSHIONS,
} from '../table/geometry';
import type {CushionName, Game} from '../table/types';
import type {Route} from './route';
import type {HitSide, PathType, RouteName, ShotPattern, Stroke} from './types';

/** How the cue ball meets its first ball and its first cushion. */
export interface HitDetails {
  side: HitSide;
  thickness: number;
  stroke: Stroke;
  /** See `isFollowThrough`. */
  isFollowThrough: boolean;
  hasReverseSpin: boolean;
}

export const TWICE_AROUND_CUSHION_COUNT = 5;
const THIN_HIT_MAXIMUM_THICKNESS = 1 / 4;

/** By the number of cushions before the first ball, from two. */
const BANK_PATTERNS: ShotPattern[] = [
  'twoRailBank',
  'threeRailBank',
  'fourRailBank',
  'fiveRailBank',
  'sixRailBank',
];

function createRouteName(shotPattern: ShotPattern, type: PathType): RouteName {
  return {type, shotPattern, isTwiceAround: false};
}

function getStrokeType({stroke}: HitDetails): PathType | undefined {
  return stroke === 'draw' || stroke === 'follow' ? stroke : undefined;
}

/** Whether the cushions run round one end or side of the table: the third faces the first. */
function isAroundSequence([first, second, third]: CushionName[]): boolean {
  return (
    third === OPPOSITE_CUSHIONS[first] &&
    getCushionKind(second) !== getCushionKind(first)
  );
}

/** Whether `cushions` start long, short, opposite long. */
export function isLongShortLong(cushions: CushionName[]): boolean {
  return getCushionKind(cushions[0]) === 'long' && isAroundSequence(cushions);
}

function getBankPattern({cushionsBefore, cushionsAfter}: Route): ShotPattern {
  const [first, second, third] = cushionsBefore;
  if (!second) {
    return cushionsAfter[0] === first ? 'ticky' : 'oneRailBank';
  }
  if (
    third === first &&
    getCushionKind(first) === 'long' &&
    getCushionKind(second) === 'short'
  ) {
    return 'doubleRailBank';
  }
  return BANK_PATTERNS[cushionsBefore.length - 2] ?? 'multiRailBank';
}

function getAnglePattern(
  [first, second]: CushionName[],
  side: HitSide,
): ShotPattern {
  const turnDirection =
    getCrossProduct(CUSHION_NORMALS[first], CUSHION_NORMALS[second]) > 0
      ? 'left'
      : 'right';
  if (getCushionKind(first) === 'long') {
    return side === turnDirection ? 'sideAngle' : 'outsideAngle';
  }
  return side === turnDirection ? 'insideAngle' : 'biasAngle';
}

function getThreeCushionName(
  cushions: CushionName[],
  hit: HitDetails,
): RouteName {
  const [first, second, third] = cushions;
  if (first === second || second === third) {
    return createRouteName('curveBack', getStrokeType(hit) ?? 'other');
  }
  if (second === OPPOSITE_CUSHIONS[first]) {
    const onwardPattern = hit.hasReverseSpin ? 'reverse' : 'doubleCushion';
    return createRouteName(
      third === first ? 'crossTable' : onwardPattern,
      'crossTable',
    );
  }
  if (third === first) {
    return createRouteName('doubleRail', 'doubleRail');
  }
  const shotPattern = getAnglePattern(cushions, hit.side);
  if (cushions.length >= TWICE_AROUND_CUSHION_COUNT) {
    return {type: 'around', shotPattern, isTwiceAround: true};
  }
  if (isLongShortLong(cushions)) {
    return createRouteName(shotPattern, 'longShortLong');
  }
  if (isAroundSequence(cushions)) {
    return createRouteName(shotPattern, 'around');
  }
  return createRouteName(shotPattern, getStrokeType(hit) ?? 'around');
}

/** Names a carom with at most two cushions, which scores only in 4-Ball. */
function getShortCaromName(cushionCount: number, hit: HitDetails): RouteName {
  if (hit.stroke === 'draw') {
    return createRouteName('drawShot', 'draw');
  }
  if (cushionCount > 0) {
    const shotPattern = cushionCount === 1 ? 'oneCushion' : 'twoCushions';
    return createRouteName(shotPattern, 'other');
  }
  const isThin = hit.thickness <= THIN_HIT_MAXIMUM_THICKNESS;
  return createRouteName(isThin ? 'thinHit' : 'direct', 'other');
}

/** Names a scoring route of either game. */
export function getRouteName(
  game: Game,
  route: Route,
  hit: HitDetails,
): RouteName {
  const {cushionsBefore, cushionsAfter} = route;
  if (cushionsBefore.length > 0) {
    return createRouteName(getBankPattern(route), 'bank');
  }
  if (game === '4ball' && hit.isFollowThrough) {
    return createRouteName('followShot', 'follow');
  }
  return cushionsAfter.length >= 3
    ? getThreeCushionName(cushionsAfter, hit)
    : getShortCaromName(cushionsAfter.length, hit);
}
