import {
  FOUR_BALL_HANDICAPS,
  THREE_CUSHION_HANDICAP_RANGE,
} from '@/engine/skill/handicapScale';
import type {Game} from '@/engine/table/types';
import {parseWholeNumber} from '../parseWholeNumber';

export const DEFAULT_HANDICAPS: Record<Game, number> = {
  '3cushion': 15,
  '4ball': 100,
};

const {min, max} = THREE_CUSHION_HANDICAP_RANGE;

/** Every handicap of each game, in ascending order. */
export const HANDICAP_STEPS: Record<Game, readonly number[]> = {
  '3cushion': Array.from({length: max - min + 1}, (_, index) => min + index),
  '4ball': FOUR_BALL_HANDICAPS,
};

/** Null unless `text` is one of the handicaps of `game`. */
export function parseHandicap(game: Game, text: string): number | null {
  const value = parseWholeNumber(text);
  return HANDICAP_STEPS[game].find(handicap => handicap === value) ?? null;
}

/** The nearest handicap above (`direction` 1) or below (-1) `value`, which can be any number. */
export function findAdjacentHandicap(
  game: Game,
  value: number,
  direction: -1 | 1,
): number | undefined {
  const handicaps = HANDICAP_STEPS[game];
  return direction > 0
    ? handicaps.find(handicap => handicap > value)
    : handicaps.filter(handicap => handicap < value).pop();
}

/** The 3-Cushion handicap on the Korean hall scale for `average`. */
export function getKoreanHallHandicap(average: number): number {
  return Math.round(Math.sqrt(1000 * average));
}
