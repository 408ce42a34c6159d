import type {Game} from '../table/types';

export const THREE_CUSHION_HANDICAP_RANGE = {min: 5, max: 50} as const;

export const FOUR_BALL_HANDICAPS = [
  50, 80, 100, 120, 150, 200, 250, 300, 400, 500,
] as const;

/** The handicap of a player who averages one point an inning. */
export const HANDICAP_PER_AVERAGE: Record<Game, number> = {
  '3cushion': 25,
  '4ball': 250,
};

/** Points per inning. */
export function getAverageForHandicap(game: Game, handicap: number): number {
  return handicap / HANDICAP_PER_AVERAGE[game];
}

/** The fraction of shots that a player of this handicap makes. */
export function getTypicalSuccess(game: Game, handicap: number): number {
  const average = getAverageForHandicap(game, handicap);
  return average / (1 + average);
}
