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

/** 4-Ball players of 200, 300 and 500 are as accurate as 3-Cushion players of about 6, 10 and 15. */
const THREE_CUSHION_PER_FOUR_BALL_HANDICAP = 0.031;

/** Points per inning. */
export function getAverageForHandicap(game: Game, handicap: number): number {
  return handicap / HANDICAP_PER_AVERAGE[game];
}

/** The fraction of shots that a player of this handicap makes. */
export function getTypicalSuccess(game: Game, handicap: number): number {
  const average = getAverageForHandicap(game, handicap);
  return average / (1 + average);
}

/** The 3-Cushion handicap of an equally accurate player. */
export function getEquivalentThreeCushionHandicap(
  game: Game,
  handicap: number,
): number {
  return game === '4ball'
    ? handicap * THREE_CUSHION_PER_FOUR_BALL_HANDICAP
    : handicap;
}
