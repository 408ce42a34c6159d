import {z} from 'zod';
import {parseWholeNumber} from '../parseWholeNumber';

export const MAX_SCORE_COUNT = 10;

export const SCORE_FIELDS = ['points', 'innings'] as const;
export type ScoreField = (typeof SCORE_FIELDS)[number];

export const SCORE_RANGES = {
  points: {min: 0, max: 9999},
  innings: {min: 1, max: 9999},
};

/** The result of one played game. In 4-Ball, `points` counts caroms. */
export const gameScoreSchema = z.object({
  points: z.int().min(SCORE_RANGES.points.min).max(SCORE_RANGES.points.max),
  innings: z.int().min(SCORE_RANGES.innings.min).max(SCORE_RANGES.innings.max),
});
export type GameScore = z.infer<typeof gameScoreSchema>;

/** The unparsed text of a score's fields. */
export type ScoreText = Record<ScoreField, string>;

/** A blank row has neither a score nor invalid fields. */
export function parseScoreText(text: ScoreText): {
  score?: GameScore;
  invalidFields: ScoreField[];
} {
  if (SCORE_FIELDS.every(field => !text[field].trim())) {
    return {invalidFields: []};
  }
  const {data, error} = gameScoreSchema.safeParse({
    points: parseWholeNumber(text.points),
    innings: parseWholeNumber(text.innings),
  });
  return {
    score: data,
    invalidFields: SCORE_FIELDS.filter(field =>
      error?.issues.some(({path}) => path[0] === field),
    ),
  };
}
