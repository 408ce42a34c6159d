import {GAME_BALL_IDS} from '@/engine/table/dimensions';
import {getBall} from '@/engine/table/geometry';
import type {PlayerLayout} from '../layout';
import {decodeInteger, decodeIntegers, encodeInteger} from './base36';

export interface CoordinateFormat {
  width: number;
  stepsPerMm: number;
}

/** Rounding to this precision changes an instruction's contacts only at a grazing kiss. */
export const COORDINATE_FORMAT: CoordinateFormat = {width: 4, stepsPerMm: 500};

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

function getSetupIndex({game, tableSize, cueColor}: PlayerLayout): number {
  return SETUPS.findIndex(
    setup =>
      setup.game === game &&
      setup.tableSize === tableSize &&
      setup.cueColor === cueColor,
  );
}

function getCoordinateSteps({game, balls}: PlayerLayout): number[] {
  return GAME_BALL_IDS[game]
    .map(id => getBall(balls, id))
    .flatMap(({x, y}) => [x, y])
    .map(coordinate => Math.round(coordinate * COORDINATE_FORMAT.stepsPerMm));
}

/** A perfect hash of the layout in whole millimetres: 19 or 25 hexadecimal digits. */
export function getLayoutHash(layout: PlayerLayout): string {
  return [
    getSetupIndex(layout).toString(16),
    ...getCoordinateSteps(layout).map(stepCount =>
      Math.round(stepCount / COORDINATE_FORMAT.stepsPerMm)
        .toString(16)
        .padStart(3, '0'),
    ),
  ].join('');
}

/** The source of a regular expression that matches a layout's digits. */
export function getLayoutPattern({width}: CoordinateFormat): string {
  return `[0-5].{${6 * width}}|[6-9ab].{${8 * width}}`;
}

export function encodeLayout(layout: PlayerLayout): string {
  return [
    encodeInteger(getSetupIndex(layout), 1),
    ...getCoordinateSteps(layout).map(stepCount =>
      encodeInteger(stepCount, COORDINATE_FORMAT.width),
    ),
  ].join('');
}

/** The balls may overlap or be off the table. */
export function decodeLayout(
  digits: string,
  {width, stepsPerMm}: CoordinateFormat,
): PlayerLayout {
  const setup = SETUPS[decodeInteger(digits[0])];
  const steps = decodeIntegers(digits.slice(1), width);
  const balls = GAME_BALL_IDS[setup.game].map((id, index) => ({
    id,
    x: steps[2 * index] / stepsPerMm,
    y: steps[2 * index + 1] / stepsPerMm,
  }));
  return {balls, ...setup};
}
