import {getCushionKind} from '../table/dimensions';
import {
  CUSHION_NORMALS,
  getCrossProduct,
  OPPOSITE_CUSHIONS,
} from '../table/geometry';
import type {CushionName} from '../table/types';
import type {Route} from './route';
import type {HitSide, PathType, ShotNotation, ShotPattern} from './types';

export type RouteName = Pick<
  ShotNotation,
  'type' | 'shotPattern' | 'isTwiceAround'
>;

type FirstHit = Pick<ShotNotation, 'side' | 'thickness' | 'stroke'>;

export const TWICE_AROUND_CUSHION_COUNT = 5;
const THIN_HIT_MAXIMUM_THICKNESS = 1 / 4;

function createRouteName(shotPattern: ShotPattern, type: PathType): RouteName {
  return {type, shotPattern, isTwiceAround: false};
}

function getStrokeType({stroke}: FirstHit): PathType | undefined {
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
  if (cushionsBefore.length >= 3) {
    return 'threeRailBank';
  }
  if (cushionsBefore.length === 2) {
    return 'twoRailBank';
  }
  return cushionsAfter[0] === cushionsBefore[0] ? 'ticky' : 'oneRailBank';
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
  hit: FirstHit,
): RouteName {
  const [first, second, third] = cushions;
  if (first === second || second === third) {
    return createRouteName('curveBack', getStrokeType(hit) ?? 'other');
  }
  if (second === OPPOSITE_CUSHIONS[first]) {
    const shotPattern = third === first ? 'crossTable' : 'doubleCushion';
    return createRouteName(shotPattern, 'crossTable');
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
function getShortCaromName(cushionCount: number, hit: FirstHit): RouteName {
  if (hit.stroke === 'draw') {
    return createRouteName('drawShot', 'draw');
  }
  if (hit.stroke === 'follow') {
    return createRouteName('followShot', 'follow');
  }
  if (cushionCount > 0) {
    const shotPattern = cushionCount === 1 ? 'oneCushion' : 'twoCushions';
    return createRouteName(shotPattern, 'other');
  }
  const isThin = hit.thickness <= THIN_HIT_MAXIMUM_THICKNESS;
  return createRouteName(isThin ? 'thinHit' : 'direct', 'other');
}

/** Names a scoring route of either game. */
export function getRouteName(route: Route, hit: FirstHit): RouteName {
  const {cushionsBefore, cushionsAfter} = route;
  if (cushionsBefore.length > 0) {
    return createRouteName(getBankPattern(route), 'bank');
  }
  return cushionsAfter.length >= 3
    ? getThreeCushionName(cushionsAfter, hit)
    : getShortCaromName(cushionsAfter.length, hit);
}
