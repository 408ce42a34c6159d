import {DIFFICULTY_BANDS} from '../skill/difficulty';
import {getTypicalSuccess} from '../skill/handicapScale';
import type {Game} from '../table/types';
import type {ShotRating} from './rating';

/** Under this success, the least that is shown as 15%, a path is a long shot. */
export const LONG_SHOT_SUCCESS = 0.145;

/** From these probabilities a risk is shown. */
const MIN_SHOWN_RISK_PROBABILITY = {foul: 0.05, kiss: 0.2};

export type Risk = keyof typeof MIN_SHOWN_RISK_PROBABILITY;

/** A path may rank above one whose success is higher by up to this, with no reason shown. */
const UNEXPLAINED_SUCCESS_MARGIN = 0.03;

/** By how much a next shot must be likelier than the player's usual shot to be called good. */
const GOOD_NEXT_SHOT_MARGIN: Record<Game, number> = {
  '3cushion': 0.05,
  '4ball': 0.1,
};
const BETTER_NEXT_SHOT_MARGIN = 0.05;

/** Weakest first. Only rank 1 can be `better`, which compares it with the rows below. */
const NEXT_SHOT_NOTES = [undefined, 'good', 'gathers', 'better'] as const;
export type NextShotNote = NonNullable<(typeof NEXT_SHOT_NOTES)[number]>;

/** What a row shows of its score. */
export interface RowRating {
  rating: ShotRating;
  nextShotNote?: NextShotNote;
}

export function getShownRisks(rating: ShotRating): Risk[] {
  return (['foul', 'kiss'] as const).filter(
    risk => rating[`${risk}Probability`] >= MIN_SHOWN_RISK_PROBABILITY[risk],
  );
}

export function getNextShotNote(
  game: Game,
  handicap: number,
  rating: ShotRating,
): NextShotNote | undefined {
  if (
    rating.nextShotSuccess <
    getTypicalSuccess(game, handicap) + GOOD_NEXT_SHOT_MARGIN[game]
  ) {
    return undefined;
  }
  return rating.gathersReds ? 'gathers' : 'good';
}

/** Whether the two rows show why `upper` ranks above `lower`. */
export function isOrderExplained(upper: RowRating, lower: RowRating): boolean {
  const {rating: upperRating} = upper;
  const {rating: lowerRating} = lower;
  const nextShotGain =
    upperRating.nextShotSuccess - lowerRating.nextShotSuccess;
  return (
    lowerRating.successEst - upperRating.successEst <=
      UNEXPLAINED_SUCCESS_MARGIN ||
    DIFFICULTY_BANDS.indexOf(lowerRating.difficultyBand) >
      DIFFICULTY_BANDS.indexOf(upperRating.difficultyBand) ||
    lowerRating.foulProbability - upperRating.foulProbability >=
      MIN_SHOWN_RISK_PROBABILITY.foul ||
    (nextShotGain >= BETTER_NEXT_SHOT_MARGIN &&
      NEXT_SHOT_NOTES.indexOf(upper.nextShotNote) >
        NEXT_SHOT_NOTES.indexOf(lower.nextShotNote))
  );
}
