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
  /** See `getCueObstruction`. */
  cueObstruction: number;
}

interface GameStyle {
  /** The ends of the handicap scale. */
  min: number;
  max: number;
  /** The difficulty of a stroke with no demand, and what each unit of demand adds. */
  baseDifficulty: number;
  difficultyPerDemand: number;
  /** The highest speed level and cushion count of the game's routine shots. */
  routineSpeed: number;
  routineCushionCount: number;
  /** The share of success that one more speed level must gain to be advised. */
  speedCost: number;
}

const GAME_STYLES: Record<Game, GameStyle> = {
  '3cushion': {
    ...THREE_CUSHION_HANDICAP_RANGE,
    baseDifficulty: 7,
    difficultyPerDemand: 10,
    routineSpeed: 3,
    routineCushionCount: 4,
    speedCost: 0.03,
  },
  '4ball': {
    min: Math.min(...FOUR_BALL_HANDICAPS),
    max: Math.max(...FOUR_BALL_HANDICAPS),
    baseDifficulty: 40,
    difficultyPerDemand: 100,
    routineSpeed: 2.5,
    routineCushionCount: 1,
    speedCost: 0.15,
  },
};

/** Ratios of difficulty to handicap at which the bands end. */
const SUITED_LIMIT = 1.2;
const STRETCH_LIMIT = 1.6;

/** Tips above the centre at which a relaxed stroke lands. */
const NATURAL_TIP_Y = 0.75;
/** Tips of side with which players send a ball around the table by habit. */
const NATURAL_THREE_CUSHION_SIDE = 1;
/** Tips from the centre beyond which a miscue becomes a risk. */
const COMFORTABLE_TIP_RADIUS = 1.6;
const THIN_HIT_THICKNESS = 0.25;
const THICK_HIT_THICKNESS = 0.55;
const GRAZE_THICKNESS = 0.1;

function getExcess(value: number, threshold: number): number {
  return value > threshold ? value - threshold : 0;
}

/** An extreme tip, and a low one over an obstacle, trouble players of every level. */
function getTipDemand({tipX, tipY, cueObstruction}: StrokeFeatures): number {
  return (
    getExcess(Math.hypot(tipX, tipY), COMFORTABLE_TIP_RADIUS) +
    cueObstruction * getExcess(NATURAL_TIP_Y, tipY)
  );
}

/** A thick hit leaves the cue ball little speed, so only forced spin takes it to three cushions. */
function getForcingDemand({
  thickness,
  cushionCount,
  aimDistance,
}: StrokeFeatures): number {
  return aimDistance !== null && cushionCount >= 3
    ? 3 * getExcess(thickness, THICK_HIT_THICKNESS)
    : 0;
}

/** The handicap that a stroke asks for, on the scale of `game`. */
export function getDifficulty(game: Game, features: StrokeFeatures): number {
  const {tipY, speed, thickness, aimDistance, cushionCount} = features;
  const style = GAME_STYLES[game];
  const meters = (aimDistance ?? 1000) / 1000;
  const aimDemand =
    aimDistance === null
      ? 0.6
      : meters * (0.1 + 4 * getExcess(THIN_HIT_THICKNESS, thickness));
  const drawDemand = getExcess(0, tipY) * (0.2 + 0.4 * meters);
  const speedDemand = 0.6 * getExcess(speed, style.routineSpeed);
  const cushionDemand =
    0.3 * getExcess(cushionCount, style.routineCushionCount);
  const demand =
    aimDemand +
    drawDemand +
    getTipDemand(features) +
    getForcingDemand(features) +
    speedDemand +
    cushionDemand;
  const difficulty = Math.round(
    style.baseDifficulty + style.difficultyPerDemand * demand,
  );
  return Math.min(style.max, Math.max(style.min, difficulty));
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

/**
 * The cost of power, spin and a graze, so that they are advised only where they raise the success.
 */
function getEffort(game: Game, features: StrokeFeatures): number {
  const {tipX, tipY, speed, thickness, cushionCount} = features;
  const {speedCost, routineSpeed} = GAME_STYLES[game];
  // Side spin acts at a cushion, and without one it only spoils the aim.
  const sideCost = cushionCount > 0 ? 0.04 : 0.25;
  const naturalSide = cushionCount >= 3 ? NATURAL_THREE_CUSHION_SIDE : 0;
  const speedEffort =
    speedCost * (speed + getExcess(speed, routineSpeed) ** 2 / 2);
  const sideEffort = sideCost * Math.abs(Math.abs(tipX) - naturalSide);
  const followEffort = 0.02 * getExcess(tipY, NATURAL_TIP_Y);
  const drawEffort = 0.1 * getExcess(NATURAL_TIP_Y, tipY);
  const demandEffort =
    0.2 * (getTipDemand(features) + getForcingDemand(features));
  const grazeEffort = 4 * getExcess(GRAZE_THICKNESS, thickness);
  return (
    speedEffort +
    sideEffort +
    followEffort +
    drawEffort +
    demandEffort +
    grazeEffort
  );
}

/** The factor on a stroke's success: it falls with effort, and as difficulty rises above the band. */
export function getStrokeWeight(
  game: Game,
  handicap: number,
  features: StrokeFeatures,
): number {
  const bandRatio = (SUITED_LIMIT * handicap) / getDifficulty(game, features);
  return (
    Math.min(1, Math.sqrt(bandRatio)) * Math.exp(-getEffort(game, features))
  );
}
