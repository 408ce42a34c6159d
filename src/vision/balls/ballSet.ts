import type {BallColor, Game, Point} from '@/engine/table/types';
import {getCombinations} from '../math/collections';
import {getGeometricMean, getRamp} from '../math/statistics';
import {scoreBallColors} from './ballColors';
import type {BallCandidate} from './candidates';

const MAX_CANDIDATE_COUNT = 7;
const GAME_COLORS: Record<Game, readonly BallColor[]> = {
  '3cushion': ['white', 'yellow', 'red'],
  '4ball': ['white', 'yellow', 'red', 'red'],
};

export interface BallSet {
  balls: (Point & {color: BallColor})[];
  /** From 0 to 1. */
  score: number;
}

/** `members` are in the order of `ballColors`. */
function createBallSet(
  members: BallCandidate[],
  ballColors: readonly BallColor[],
): BallSet {
  const radii = members.map(member => member.silhouette.radius);
  const colors = members.map(member => member.color);
  const shapeScore = getGeometricMean(members.map(member => member.score));
  const equalSizeScore = getRamp(
    Math.max(...radii) / Math.min(...radii),
    1.8,
    1.3,
  );
  return {
    balls: members.map(({position}, index) => ({
      color: ballColors[index],
      ...position,
    })),
    score: shapeScore * equalSizeScore * scoreBallColors(colors, ballColors),
  };
}

/** Every assignment of the top `candidates` to the balls of `game`. */
export function listBallSets(
  candidates: BallCandidate[],
  game: Game,
): BallSet[] {
  const colors = GAME_COLORS[game];
  const topCandidates = candidates.slice(0, MAX_CANDIDATE_COUNT);
  return getCombinations(topCandidates, colors.length).flatMap(members =>
    getCombinations(members, 2).flatMap(([first, second]) => {
      const reds = members.filter(
        member => member !== first && member !== second,
      );
      return [
        createBallSet([first, second, ...reds], colors),
        createBallSet([second, first, ...reds], colors),
      ];
    }),
  );
}
