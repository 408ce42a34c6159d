import type {CueAction} from '../notation/cueAction';
import type {Game} from '../table/types';
import {
  FOUR_BALL_HANDICAPS,
  THREE_CUSHION_HANDICAP_RANGE,
} from './handicapScale';

/** How a shot's difficulty compares with the player's handicap. */
export const DIFFICULTY_BANDS = ['suited', 'stretch', 'hard'] as const;
export type DifficultyBand = (typeof DIFFICULTY_BANDS)[number];

/** The technique that a shot requires, whatever the width of its scoring window. */
export interface TechniqueFeatures extends CueAction {
  thickness: number;
  /** Millimetres to the ball aimed at; null for a cushion-first shot. */
  aimDistance: number | null;
  cushionCount: number;
  isCueRaised: boolean;
}

interface DifficultyParameters {
  /** The ends of the handicap scale. */
  min: number;
  max: number;
  /** The difficulty of a technique with no demand, and what each unit of demand adds. */
  baseDifficulty: number;
  difficultyPerDemand: number;
  /** The highest speed level and cushion count of the game's routine shots. */
  routineSpeed: number;
  routineCushionCount: number;
}

const DIFFICULTY_PARAMETERS: Record<Game, DifficultyParameters> = {
  '3cushion': {
    ...THREE_CUSHION_HANDICAP_RANGE,
    baseDifficulty: 7,
    difficultyPerDemand: 10,
    routineSpeed: 3,
    routineCushionCount: 4,
  },
  '4ball': {
    min: Math.min(...FOUR_BALL_HANDICAPS),
    max: Math.max(...FOUR_BALL_HANDICAPS),
    baseDifficulty: 40,
    difficultyPerDemand: 100,
    routineSpeed: 2.5,
    routineCushionCount: 1,
  },
};

/** Ratios of difficulty to handicap at which the bands end. */
const MAX_SUITED_RATIO = 1.2;
const MAX_STRETCH_RATIO = 1.6;

export const MISCUE_RISK_TIPS = 1.6;
const RAISED_CUE_DEMAND = 1.5;
const THIN_HIT_THICKNESS = 0.25;
const THICK_HIT_THICKNESS = 0.55;

export function getExcess(value: number, threshold: number): number {
  return value > threshold ? value - threshold : 0;
}

/** An extreme tip risks a miscue, and a raised cue needs another bridge. */
function getTipDemand({tipX, tipY, isCueRaised}: TechniqueFeatures): number {
  return (
    getExcess(Math.hypot(tipX, tipY), MISCUE_RISK_TIPS) +
    (isCueRaised ? RAISED_CUE_DEMAND : 0)
  );
}

/** A thick hit leaves the cue ball little speed, so only forced spin takes it to three cushions. */
function getForcingDemand({
  thickness,
  cushionCount,
  aimDistance,
}: TechniqueFeatures): number {
  return aimDistance !== null && cushionCount >= 3
    ? 3 * getExcess(thickness, THICK_HIT_THICKNESS)
    : 0;
}

/** The handicap that a technique requires, on the scale of `game`. */
export function getDifficulty(game: Game, features: TechniqueFeatures): number {
  const {tipY, speed, thickness, aimDistance, cushionCount} = features;
  const parameters = DIFFICULTY_PARAMETERS[game];
  const meters = (aimDistance ?? 1000) / 1000;
  const aimDemand =
    aimDistance === null
      ? 0.6
      : meters * (0.1 + 4 * getExcess(THIN_HIT_THICKNESS, thickness));
  const drawDemand = getExcess(0, tipY) * (0.2 + 0.4 * meters);
  const speedDemand = 0.45 * getExcess(speed, parameters.routineSpeed) ** 2;
  const cushionDemand =
    0.3 * getExcess(cushionCount, parameters.routineCushionCount);
  const demand =
    aimDemand +
    drawDemand +
    getTipDemand(features) +
    getForcingDemand(features) +
    speedDemand +
    cushionDemand;
  const difficulty = Math.round(
    parameters.baseDifficulty + parameters.difficultyPerDemand * demand,
  );
  return Math.min(parameters.max, Math.max(parameters.min, difficulty));
}

export function getDifficultyBand(
  difficulty: number,
  handicap: number,
): DifficultyBand {
  if (difficulty <= MAX_SUITED_RATIO * handicap) {
    return 'suited';
  }
  return difficulty <= MAX_STRETCH_RATIO * handicap ? 'stretch' : 'hard';
}
