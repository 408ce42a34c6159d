import type {TableDimensions} from '@/engine/table/dimensions';
import {findClothOutlines} from '../cloth/findClothOutlines';
import {sortByScore} from '../math/collections';
import {getArea} from '../geometry/polygons';
import type {Color, Raster} from '../image/raster';
import {fitTableViews} from './fitTableViews';
import {scoreView, type TableView} from './tableView';

/** These bound the time spent on a photo without balls. */
const MAX_OUTLINE_COUNT = 4;
const MAX_TABLE_COUNT = 2;
/** A table that scores below this fraction of the best is a neighbouring one, or a poor fit. */
const MIN_SCORE_RATIO = 0.6;

export interface TableCandidate {
  clothColor: Color;
  views: TableView[];
  score: number;
}

/** The table candidates, the largest and best supported first. */
export function findTables(
  photo: Raster,
  dimensions: TableDimensions,
): TableCandidate[] {
  const tables: TableCandidate[] = [];
  let minScore = 0;
  for (const {corners, color} of findClothOutlines(photo).slice(
    0,
    MAX_OUTLINE_COUNT,
  )) {
    const area = getArea(corners);
    if (area > minScore) {
      const views = fitTableViews(photo, corners, dimensions);
      const score =
        area *
        Math.max(0, ...views.map(view => view.support * scoreView(view)));
      tables.push({clothColor: color, views, score});
      minScore = Math.max(minScore, MIN_SCORE_RATIO * score);
    }
  }
  return sortByScore(tables.filter(({score}) => score > minScore)).slice(
    0,
    MAX_TABLE_COUNT,
  );
}
