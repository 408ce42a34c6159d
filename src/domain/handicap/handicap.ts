import {
  FOUR_BALL_HANDICAPS,
  THREE_CUSHION_HANDICAP_RANGE,
} from '@/engine/skill/handicapScale';
import type {Game} from '@/engine/table/types';

export const DEFAULT_HANDICAPS: Record<Game, number> = {
  '3cushion': 15,
  '4ball': 100,
};

const {min, max} = THREE_CUSHION_HANDICAP_RANGE;

/** Every handicap of each game, in rising order. */
export const HANDICAP_STEPS: Record<Game, readonly number[]> = {
  '3cushion': Array.from({length: max - min + 1}, (_, index) => min + index),
  '4ball': FOUR_BALL_HANDICAPS,
};

export function isValidHandicap(game: Game, handicap: number): boolean {
  return HANDICAP_STEPS[game].includes(handicap);
}

/** The 3-Cushion handicap that Korean halls give for `average`. */
export function getKoreanHallHandicap(average: number): number {
  return Math.round(Math.sqrt(1000 * average));
}
