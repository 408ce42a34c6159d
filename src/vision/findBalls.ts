import {clampToTable} from '@/engine/table/clampToTable';
import {BALL_RADIUS_MM, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import type {Game, TableSize} from '@/engine/table/types';
import {listBallSets, type BallSet} from './balls/ballSet';
import {findBallCandidates} from './balls/candidates';
import {sortByScore} from './math/collections';
import type {Color, Raster} from './image/raster';
import {findTables} from './table/findTables';
import {isViewReversed, scoreView, type TableView} from './table/tableView';
import type {DetectedBall, DetectionResult} from './types';

const MIN_SCORE = 0.52;
/** A second ball set above this fraction of the best score makes the photo ambiguous. */
const MAX_SECOND_BEST_RATIO = 0.87;

/** Puts the photographer's end at x = 0, and the ball inside the cushions. */
function orientBall(
  {color, x, y}: DetectedBall,
  view: TableView,
  ballRadius: number,
): DetectedBall {
  const isReversed = isViewReversed(view);
  const position = {
    x: Math.round(isReversed ? view.table.length - x : x),
    y: Math.round(isReversed ? view.table.width - y : y),
  };
  return {color, ...clampToTable(position, ballRadius, view.table)};
}

function findBallSets(
  photo: Raster,
  clothColor: Color,
  view: TableView,
  game: Game,
): BallSet[] {
  const candidates = findBallCandidates(
    photo,
    clothColor,
    view,
    BALL_RADIUS_MM[game],
  );
  return listBallSets(candidates, game).map(({balls, score}) => ({
    balls: balls.map(ball => orientBall(ball, view, BALL_RADIUS_MM[game])),
    score: score * scoreView(view),
  }));
}

/** Detects the layout in decoded pixels. A low or ambiguous score returns an error. */
export function findBalls(
  photo: Raster,
  game: Game,
  tableSize: TableSize,
): DetectionResult {
  const tables = findTables(photo, TABLE_DIMENSIONS_MM[tableSize]);
  if (tables.length === 0) {
    return {error: 'no table with four visible cushions was found'};
  }
  for (const {views, clothColor} of tables) {
    const [best, secondBest] = sortByScore(
      views.flatMap(view => findBallSets(photo, clothColor, view, game)),
    );
    if (best && best.score >= MIN_SCORE) {
      return secondBest && secondBest.score > MAX_SECOND_BEST_RATIO * best.score
        ? {error: `more than one ${game} layout fits the photo`}
        : {balls: best.balls};
    }
  }
  return {error: `the balls of ${game} were not all found on the table`};
}
