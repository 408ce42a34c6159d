import {simulateShot} from '../physics/simulateShot';
import type {TableProfile} from '../physics/tableProfile';
import type {Shot} from '../physics/types';
import {getCushionKind, isCushionName} from '../table/dimensions';
import type {CushionName, Point, TableLayout} from '../table/types';

/** The centre of a ball that touches `cushion`. */
export interface CushionPoint extends Point {
  cushion: CushionName;
}

/** The coordinate that varies along `cushion`. */
export function getCushionAxis(cushion: CushionName): keyof Point {
  return getCushionKind(cushion) === 'long' ? 'x' : 'y';
}

export function getCushionPoints(
  layout: TableLayout,
  shot: Shot,
  profile: TableProfile,
): CushionPoint[] {
  return simulateShot(layout, shot, profile).contacts.flatMap(
    ({target, x, y}) => (isCushionName(target) ? {cushion: target, x, y} : []),
  );
}

/** The shorter distance in mm along the cushions, positive counter-clockwise. It is continuous at a corner. */
export function getPerimeterOffset(
  from: CushionPoint,
  to: CushionPoint,
  {tableLength, tableWidth, ballRadius}: TableProfile,
): number {
  const length = tableLength - 2 * ballRadius;
  const width = tableWidth - 2 * ballRadius;
  const perimeter = 2 * (length + width);
  const getPosition = ({cushion, x, y}: CushionPoint) =>
    ({
      bottom: x - ballRadius,
      right: length + (y - ballRadius),
      top: -width - (x - ballRadius),
      left: ballRadius - y,
    })[cushion];
  const offset = getPosition(to) - getPosition(from);
  return offset - perimeter * Math.round(offset / perimeter);
}
