import type {PlayerLayout} from '../layout';
import {getLargestOverlap, separateBalls} from '../placement/separateBalls';
import {appendChecksum, decodeInteger, removeChecksum} from './base36';
import {
  COORDINATE_FORMAT,
  decodeLayout,
  encodeLayout,
  getLayoutHash,
  getLayoutPattern,
  type CoordinateFormat,
} from './layoutCode';
import {decodeProfile, encodeProfile, PROFILE_DIGIT_COUNT} from './profileCode';
import {
  decodeShot,
  encodeShot,
  type SharedShot,
  type ShotDecoder,
} from './shotCode';
import {decodeVersion1Shot} from './version1Shot';

/** Hexadecimal digits of the hash that names an uploaded picture. */
export const CONTENT_HASH_LENGTH = 24;

/** Rounding two centres to whole millimetres brings them at most √2 mm closer. */
const MAX_ROUNDING_OVERLAP_MM = 1.5;
const MAX_CODE_LENGTH = 512;

/** `fieldPattern` captures the language, the shot and the table profile. */
function createFormat(
  coordinateFormat: CoordinateFormat,
  fieldPattern: string,
  shotDecoder: ShotDecoder,
) {
  const pattern = new RegExp(
    `^.(${getLayoutPattern(coordinateFormat)})${fieldPattern}(?:p([0-9a-f]{${CONTENT_HASH_LENGTH}}))?$`,
  );
  return {coordinateFormat, pattern, shotDecoder};
}

/** By version, from 1. */
const FORMATS = [
  createFormat(
    {width: 3, stepsPerMm: 1},
    '()(?:s(.{9}))?()',
    decodeVersion1Shot,
  ),
  createFormat(
    COORDINATE_FORMAT,
    `([a-z]{2})(?:s(.{8})(?:t(.{${PROFILE_DIGIT_COUNT}}))?)?`,
    decodeShot,
  ),
];
const VERSION = FORMATS.length;

export interface SharedContent {
  layout: PlayerLayout;
  /** The sender's two-letter language code. Empty in a link of version 1. */
  language: string;
  shot?: SharedShot;
  /** Names the uploaded picture. */
  contentHash?: string;
}

export type LinkError = 'damaged' | 'newerVersion';

export type DecodedShare =
  (SharedContent & {layoutHash: string}) | {error: LinkError};

/** The format is described in docs/share-links.md. */
export function encodeShareCode({
  layout,
  language,
  shot,
  contentHash,
}: SharedContent): string {
  return appendChecksum(
    [
      VERSION,
      encodeLayout(layout),
      language,
      shot ? `s${encodeShot(shot)}` : '',
      shot?.profile.isCalibrated
        ? `t${encodeProfile(layout, shot.profile)}`
        : '',
      contentHash ? `p${contentHash}` : '',
    ].join(''),
  );
}

/** Accepts any text. A decoded layout is always valid for the engine. */
export function decodeShareCode(code: string): DecodedShare {
  const payload = code.length <= MAX_CODE_LENGTH ? removeChecksum(code) : null;
  const version = payload ? decodeInteger(payload[0]) : 0;
  if (version > VERSION) {
    return {error: 'newerVersion'};
  }
  const format = FORMATS[version - 1];
  const match = format && payload?.match(format.pattern);
  if (!match) {
    return {error: 'damaged'};
  }
  const [, layoutDigits, language, shotDigits, profileDigits, contentHash] =
    match;
  const roundedLayout = decodeLayout(layoutDigits, format.coordinateFormat);
  if (getLargestOverlap(roundedLayout) > MAX_ROUNDING_OVERLAP_MM) {
    return {error: 'damaged'};
  }
  const layout = separateBalls(roundedLayout);
  const profile = decodeProfile(layout, profileDigits);
  const content = shotDigits
    ? profile && format.shotDecoder(shotDigits, layout, profile)
    : {layout};
  return content
    ? {
        ...content,
        language,
        contentHash,
        layoutHash: getLayoutHash(roundedLayout),
      }
    : {error: 'damaged'};
}
