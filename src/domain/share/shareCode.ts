import {
  createShot,
  getTipAndSpeed,
  MAXIMUM_TIPS,
  SPEED_LEVELS,
} from '@/engine/notation/grids';
import type {Shot} from '@/engine/physics/types';
import {normalizeAim} from '@/engine';
import {GAME_BALL_IDS} from '@/engine/table/dimensions';
import {getBall} from '@/engine/table/geometry';
import type {PlayerLayout} from '../layout';
import {getLargestOverlap, separateBalls} from '../placement/separateBalls';
import {
  appendChecksum,
  decodeInteger,
  encodeInteger,
  removeChecksum,
} from './base36';

const VERSION = 1;

/** Hexadecimal digits of the hash that names an uploaded picture. */
export const CONTENT_HASH_LENGTH = 24;

/** Millimetres. Rounding two centres to whole millimetres brings them at most √2 closer. */
const MAX_ROUNDING_OVERLAP = 1.5;
const MAX_CODE_LENGTH = 512;
const COORDINATE_WIDTH = 3;
export const DIRECTION_STEPS_PER_DEGREE = 1000;
const DIRECTION_STEP_COUNT = 360 * DIRECTION_STEPS_PER_DEGREE;

/** Sent links hold an index into this list, so its order is fixed. */
const SETUPS = (['3cushion', '4ball'] as const).flatMap(game =>
  (['small', 'medium', 'large'] as const).flatMap(tableSize =>
    (['white', 'yellow'] as const).map(cueColor => ({
      game,
      tableSize,
      cueColor,
    })),
  ),
);

/** Version, layout, then the optional path and picture, each behind a tag letter. */
const PAYLOAD_PATTERN = new RegExp(
  `^${VERSION}([0-5].{18}|[6-9ab].{24})(?:s(.{9}))?(?:p([0-9a-f]{${CONTENT_HASH_LENGTH}}))?$`,
);

interface SharedPath {
  shot: Shot;
  /** The path's rank for the sender's handicap. */
  rank: number;
}

export interface SharedContent {
  layout: PlayerLayout;
  path?: SharedPath;
  /** Names the uploaded picture. */
  contentHash?: string;
}

export type LinkError = 'damaged' | 'newerVersion';

export type DecodedShare =
  (SharedContent & {layoutHash: string}) | {error: LinkError};

function getSetupIndex({game, tableSize, cueColor}: PlayerLayout): number {
  return SETUPS.findIndex(
    setup =>
      setup.game === game &&
      setup.tableSize === tableSize &&
      setup.cueColor === cueColor,
  );
}

function getRoundedCoordinates({game, balls}: PlayerLayout): number[] {
  return GAME_BALL_IDS[game]
    .map(id => getBall(balls, id))
    .flatMap(({x, y}) => [Math.round(x), Math.round(y)]);
}

/** A perfect hash of the layout in whole millimetres: 19 or 25 hexadecimal digits. */
export function getLayoutHash(layout: PlayerLayout): string {
  return [
    getSetupIndex(layout).toString(16),
    ...getRoundedCoordinates(layout).map(coordinate =>
      coordinate.toString(16).padStart(COORDINATE_WIDTH, '0'),
    ),
  ].join('');
}

function encodeLayout(layout: PlayerLayout): string {
  return [
    encodeInteger(getSetupIndex(layout), 1),
    ...getRoundedCoordinates(layout).map(coordinate =>
      encodeInteger(coordinate, COORDINATE_WIDTH),
    ),
  ].join('');
}

function decodeLayout(digits: string): PlayerLayout {
  const setup = SETUPS[decodeInteger(digits[0])];
  const readCoordinate = (index: number) => {
    const start = 1 + index * COORDINATE_WIDTH;
    return decodeInteger(digits.slice(start, start + COORDINATE_WIDTH));
  };
  const balls = GAME_BALL_IDS[setup.game].map((id, index) => ({
    id,
    x: readCoordinate(2 * index),
    y: readCoordinate(2 * index + 1),
  }));
  return {...setup, balls};
}

function encodePath({shot, rank}: SharedPath): string {
  const {tipX, tipY, speed} = getTipAndSpeed(shot);
  const directionSteps = Math.round(
    normalizeAim(shot.directionDegrees) * DIRECTION_STEPS_PER_DEGREE,
  );
  return [
    encodeInteger(directionSteps % DIRECTION_STEP_COUNT, 4),
    encodeInteger(2 * speed, 1),
    encodeInteger(2 * (tipX + MAXIMUM_TIPS), 1),
    encodeInteger(2 * (tipY + MAXIMUM_TIPS), 1),
    encodeInteger(rank, 2),
  ].join('');
}

/** Null when a field is out of range. */
function decodePath(digits: string): SharedPath | null {
  const directionSteps = decodeInteger(digits.slice(0, 4));
  const speed = decodeInteger(digits[4]) / 2;
  const tipX = decodeInteger(digits[5]) / 2 - MAXIMUM_TIPS;
  const tipY = decodeInteger(digits[6]) / 2 - MAXIMUM_TIPS;
  if (
    directionSteps >= DIRECTION_STEP_COUNT ||
    !SPEED_LEVELS.includes(speed) ||
    Math.hypot(tipX, tipY) > MAXIMUM_TIPS
  ) {
    return null;
  }
  const directionDegrees = directionSteps / DIRECTION_STEPS_PER_DEGREE;
  return {
    shot: createShot(directionDegrees, {tipX, tipY, speed}),
    rank: decodeInteger(digits.slice(7)),
  };
}

/** The format is described in docs/share-links.md. */
export function encodeShareCode({
  layout,
  path,
  contentHash,
}: SharedContent): string {
  return appendChecksum(
    [
      VERSION,
      encodeLayout(layout),
      path ? `s${encodePath(path)}` : '',
      contentHash ? `p${contentHash}` : '',
    ].join(''),
  );
}

/** Accepts any text. A decoded layout is always valid for the engine. */
export function decodeShareCode(code: string): DecodedShare {
  const payload = code.length <= MAX_CODE_LENGTH ? removeChecksum(code) : null;
  if (payload && decodeInteger(payload[0]) > VERSION) {
    return {error: 'newerVersion'};
  }
  const match = payload?.match(PAYLOAD_PATTERN);
  if (!match) {
    return {error: 'damaged'};
  }
  const [, layoutDigits, pathDigits, contentHash] = match;
  const path = pathDigits ? decodePath(pathDigits) : undefined;
  const roundedLayout = decodeLayout(layoutDigits);
  return path === null ||
    getLargestOverlap(roundedLayout) > MAX_ROUNDING_OVERLAP
    ? {error: 'damaged'}
    : {
        layout: separateBalls(roundedLayout),
        path,
        contentHash,
        layoutHash: getLayoutHash(roundedLayout),
      };
}
