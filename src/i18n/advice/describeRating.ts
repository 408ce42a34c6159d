import {
  getShownRisks,
  LONG_SHOT_SUCCESS,
  type Risk,
  type Safety,
  type ShotRating,
} from '@/engine';
import type {Translate} from '../translator';
import {describeDiamondCount, MIN_DIAMOND_COUNT} from './describeCueAction';

/** A probability as a whole percentage. An estimate never claims 0% or 100%. */
export function formatEstimate(probability: number): string {
  const percentage = Math.round(probability * 100);
  return percentage < 1 ? '<1%' : `${Math.min(percentage, 99)}%`;
}

/** How the technique compares with the player's handicap. An unlikely shot never suits. */
export function describeDifficulty(
  t: Translate,
  {successEst, difficultyBand}: ShotRating,
): string {
  const isLongShot =
    difficultyBand === 'suited' && successEst < LONG_SHOT_SUCCESS;
  return t(`advice.band.${isLongShot ? 'longShot' : difficultyBand}`);
}

export function describeChances(t: Translate, rating: ShotRating): string {
  return `${t('advice.success', {estimate: formatEstimate(rating.successEst)})} · ${describeDifficulty(t, rating)}`;
}

export function describeRisk(
  t: Translate,
  rating: ShotRating,
  risk: Risk,
): string {
  return t(`advice.risk.${risk}`, {
    estimate: formatEstimate(rating[`${risk}Probability`]),
  });
}

export function describeRisks(t: Translate, rating: ShotRating): string[] {
  return getShownRisks(rating).map(risk => describeRisk(t, rating, risk));
}

/** How often a safety is legal, and what it leaves. */
export function describeSafety(
  t: Translate,
  {legalProbability, opponentDistanceMm, profile}: Safety,
): string {
  const diamondCount = (8 * opponentDistanceMm) / profile.tableLength;
  const distance = describeDiamondCount(t, diamondCount);
  return t('advice.safetyNote', {
    estimate: formatEstimate(legalProbability),
    distance:
      diamondCount < MIN_DIAMOND_COUNT
        ? t('advice.lessThan', {distance})
        : distance,
  });
}
