import type {DifficultyBand} from '../analysis/types';
import type {TipAndSpeed} from '../notation/grids';
import type {Game} from '../table/types';
import {
  FOUR_BALL_HANDICAPS,
  THREE_CUSHION_HANDICAP_RANGE,
} from './handicapScale';

/** What a stroke asks of the player, whatever the width of its scoring window. */
export interface StrokeFeatures extends TipAndSpeed {
  thickness: number;
  /** Millimetres to the ball aimed at; null for a cushion-first shot. */
  aimDistance: number | null;
  cushionCount: number;
}

interface DifficultyScale {
  min: number;
  max: number;
  /** The difficulty of a stroke with no demand. */
  base: number;
  /** The difficulty that each unit of demand adds. */
  perDemand: number;
  /** The highest speed level and cushion count that the game's routine shots need. */
  routineSpeed: number;
  routineCushionCount: number;
}

const SCALES: Record<Game, DifficultyScale> = {
  '3cushion': {
    ...THREE_CUSHION_HANDICAP_RANGE,
    base: 7,
    perDemand: 10,
    routineSpeed: 3,
    routineCushionCount: 4,
  },
  '4ball': {
    min: Math.min(...FOUR_BALL_HANDICAPS),
    max: Math.max(...FOUR_BALL_HANDICAPS),
    base: 40,
    perDemand: 110,
    routineSpeed: 2,
    routineCushionCount: 0,
  },
};

/** Ratios of difficulty to handicap at which the bands end. */
const SUITED_LIMIT = 1.2;
const STRETCH_LIMIT = 1.6;

function getExcess(value: number, threshold: number): number {
  return value > threshold ? value - threshold : 0;
}

/** The handicap that a stroke asks for, on the scale of `game`. */
export function getDifficulty(game: Game, features: StrokeFeatures): number {
  const {tipX, tipY, speed, thickness, aimDistance, cushionCount} = features;
  const scale = SCALES[game];
  const meters = (aimDistance ?? 1000) / 1000;
  const aimDemand =
    aimDistance === null
      ? 0.5
      : meters * (0.1 + 4 * getExcess(0.25, thickness));
  const drawDemand = getExcess(0, tipY) * (0.2 + 0.4 * meters);
  const tipDemand = 0.6 * getExcess(Math.hypot(tipX, tipY), 1.5);
  const speedDemand = 0.6 * getExcess(speed, scale.routineSpeed);
  const cushionDemand =
    0.3 * getExcess(cushionCount, scale.routineCushionCount);
  const demand =
    aimDemand + drawDemand + tipDemand + speedDemand + cushionDemand;
  const difficulty = Math.round(scale.base + scale.perDemand * demand);
  return Math.min(scale.max, Math.max(scale.min, difficulty));
}

export function getDifficultyBand(
  difficulty: number,
  handicap: number,
): DifficultyBand {
  if (difficulty <= SUITED_LIMIT * handicap) {
    return 'suited';
  }
  return difficulty <= STRETCH_LIMIT * handicap ? 'stretch' : 'hard';
}

/** 1 inside the player's band, and falling as `difficulty` rises above it. */
export function getBandWeight(difficulty: number, handicap: number): number {
  return Math.min(1, ((SUITED_LIMIT * handicap) / difficulty) ** 0.6);
}

/** A small cost for power and spin, so that they are advised only where they raise the success. */
export function getEconomyWeight({tipX, tipY, speed}: TipAndSpeed): number {
  const cost =
    0.05 * speed +
    0.1 * getExcess(speed, 4) +
    0.01 * Math.abs(tipX) +
    0.05 * Math.abs(tipY - 0.75) +
    0.2 * getExcess(Math.hypot(tipX, tipY), 1.5);
  return Math.exp(-cost);
}
