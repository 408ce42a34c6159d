import {
  findRiskExample,
  findScoringWindow,
  getShownRisks,
  type PlayerRequest,
  type RatedShot,
  type Risk,
  type ScoringWindow,
} from '@/engine';
import {createInstruction} from '@/engine/notation/instruction';
import type {
  DescribedShot,
  ScoringShot,
} from '@/engine/skill/describeInstruction';
import type {TableLayout} from '@/engine/table/types';

/** A way in which an attempt at a scoring shot fails. */
export interface Miss {
  shot: DescribedShot;
  /** The index of the scoring window's end beyond which it lies, or the risk that it shows. */
  cause: number | Risk;
}

/** The range of aims that scores, and the miss just outside it on each side. */
export function explainMisses(
  layout: TableLayout,
  scoringShot: ScoringShot,
): {scoringWindow: ScoringWindow; misses: Miss[]} {
  const scoringWindow = findScoringWindow(layout, scoringShot);
  return {
    scoringWindow,
    misses: scoringWindow.flatMap(({miss}, cause) =>
      miss ? {shot: {...miss, diamonds: undefined}, cause} : [],
    ),
  };
}

/** For each risk that is shown, an attempt at the same instruction that ends in it. */
export function findRiskMisses(
  request: PlayerRequest,
  ratedShot: RatedShot,
): Miss[] {
  const {aim, railScale, isCueRaised, rating} = ratedShot;
  return getShownRisks(rating).flatMap(cause => {
    const attempt = findRiskExample(request, ratedShot, cause);
    return attempt
      ? {
          cause,
          shot: {
            ...attempt,
            ...createInstruction(aim, ratedShot),
            railScale,
            isCueRaised,
            diamonds: undefined,
          },
        }
      : [];
  });
}
