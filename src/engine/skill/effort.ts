import type {Game} from '../table/types';
import {
  getDifficulty,
  getDifficultyBand,
  getExcess,
  MISCUE_RISK_TIPS,
  type TechniqueFeatures,
} from './difficulty';
import {MODEL_PARAMETERS} from './modelParameters';

/** The tip position with no effort cost: above the centre, and with side from three cushions on. */
const NATURAL_HEIGHT_TIPS = 0.75;
const NATURAL_THREE_CUSHION_SIDE_TIPS = 1;

/**
 * The factor on success when choosing among one route's cue actions, so that power, draw and spin
 * are advised only where they help.
 */
export function getTechniqueWeight(
  game: Game,
  handicap: number,
  features: TechniqueFeatures,
): number {
  const {tipX, tipY, speed, cushionCount} = features;
  const {effortCosts, bandFactors} = MODEL_PARAMETERS;
  const naturalSide = cushionCount >= 3 ? NATURAL_THREE_CUSHION_SIDE_TIPS : 0;
  const effort =
    effortCosts.speedLevel[game] * speed +
    (cushionCount > 0 ? effortCosts.sideTip : effortCosts.cushionlessSideTip) *
      Math.abs(Math.abs(tipX) - naturalSide) +
    effortCosts.lowTip * getExcess(NATURAL_HEIGHT_TIPS, tipY) +
    effortCosts.extremeTip *
      getExcess(Math.hypot(tipX, tipY), MISCUE_RISK_TIPS);
  return (
    Math.exp(-effort) *
    bandFactors[getDifficultyBand(getDifficulty(game, features), handicap)]
  );
}
