import type {TableDimensions} from '@/engine/table/dimensions';
import {createHomography} from '../geometry/homography';
import {
  getNextCorner,
  intersectSides,
  type Polygon,
} from '../geometry/polygons';
import type {Raster} from '../image/raster';
import {getProduct} from '../math/statistics';
import {CUSHION_WIDTH_MM, findCushionLine} from './cushionLines';
import {createTableView, scoreView, type TableView} from './tableView';

const MIN_VIEW_SCORE = 0.3;
const MIN_CUSHION_SUPPORT = 0.25;

export interface FittedView extends TableView {
  /** From 0 to 1: the product of the four cushion lines' support. */
  support: number;
}

/** `margins` are the millimetres by which the sides of `corners` lie outside the noses. */
function createView(
  photo: Raster,
  table: TableDimensions,
  corners: Polygon,
  [bottom, right, top, left]: number[],
): TableView {
  return createTableView(
    photo,
    table,
    createHomography(
      {x: -left, y: -bottom},
      {x: table.length + right, y: table.width + top},
      corners,
    ),
  );
}

function isPlausibleView(view: TableView): boolean {
  return scoreView(view) >= MIN_VIEW_SCORE;
}

function refineView(
  photo: Raster,
  table: TableDimensions,
  estimate: TableView,
): FittedView | null {
  const noseCorners = [
    {x: 0, y: 0},
    {x: table.length, y: 0},
    {x: table.length, y: table.width},
    {x: 0, y: table.width},
  ];
  const lines = noseCorners.map((corner, index) =>
    findCushionLine(photo, estimate, corner, getNextCorner(noseCorners, index)),
  );
  const corners = intersectSides(lines);
  if (!corners || lines.some(line => line.support < MIN_CUSHION_SUPPORT)) {
    return null;
  }
  const margins = lines.map(line => line.margin);
  return {
    ...createView(photo, table, corners, margins),
    support: getProduct(lines.map(line => line.support)),
  };
}

/**
 * Fits a table to the cloth's `outline` in up to two ways, since perspective can make either pair of
 * opposite sides look the longer. No view is mirrored.
 */
export function fitTableViews(
  photo: Raster,
  outline: Polygon,
  table: TableDimensions,
): FittedView[] {
  return [0, 1]
    .map(originIndex => {
      // Table coordinates run counter-clockwise as seen from above, and `outline` clockwise.
      const corners = outline.map(
        (_, index) => outline[(originIndex + 4 - index) % 4],
      );
      return createView(
        photo,
        table,
        corners,
        corners.map(() => CUSHION_WIDTH_MM),
      );
    })
    .filter(isPlausibleView)
    .flatMap(estimate => refineView(photo, table, estimate) ?? [])
    .filter(isPlausibleView);
}
