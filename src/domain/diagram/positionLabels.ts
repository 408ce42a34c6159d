import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import type {Game, Point} from '@/engine/table/types';
import {createBox, getTableBox, type Box} from './box';
import {findFreeBox} from './freeBox';
import {
  TABLE_BORDER_MM,
  toScreenPoint,
  toTablePoint,
  type Size,
  type Viewport,
} from './geometry';

/** The distance by which a label may extend past the rail. */
const RAIL_OVERHANG_POINTS = 8;

export interface Label {
  /** The centre, in table coordinates. */
  position: Point;
  /** In points, independent of the zoom. */
  size: Size;
}

interface LabelObstacles {
  game: Game;
  ballCenters: readonly Point[];
  fixedLabels?: readonly Label[];
  /** Lines on the table that labels avoid if a nearby position is free. */
  lines?: readonly Point[][];
}

/**
 * Moves each label from its anchor to the nearest position where it overlaps no ball or other label
 * in the unzoomed `viewport`. Zooming in only increases their distances.
 */
export function positionLabels<Item extends Label>(
  labels: readonly Item[],
  {game, ballCenters, fixedLabels = [], lines = []}: LabelObstacles,
  viewport: Viewport,
): Item[] {
  const getBox = ({position, size}: Label): Box =>
    createBox(toScreenPoint(position, viewport), size);
  const diameter = 2 * BALL_RADIUS_MM[game] * viewport.scale;
  const ballSize = {width: diameter, height: diameter};
  const constraints = {
    bounds: getTableBox(
      viewport,
      TABLE_BORDER_MM + RAIL_OVERHANG_POINTS / viewport.scale,
    ),
    preferredBounds: getTableBox(viewport, 0),
    obstacles: [
      ...ballCenters.map(position => ({position, size: ballSize})),
      ...fixedLabels,
    ].map(getBox),
    lines: lines.map(line => line.map(point => toScreenPoint(point, viewport))),
  };
  return labels.map(label => {
    const box = findFreeBox(
      toScreenPoint(label.position, viewport),
      label.size,
      constraints,
    );
    constraints.obstacles.push(box);
    return Object.assign({}, label, {position: toTablePoint(box, viewport)});
  });
}
