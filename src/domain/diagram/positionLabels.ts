import {BALL_RADIUS} from '@/engine/table/dimensions';
import type {Game, Point} from '@/engine/table/types';
import {findFreeBox, type Box} from './freeBox';
import {
  getOuterSize,
  TABLE_BORDER,
  toScreenPoint,
  toTablePoint,
  type Size,
  type Viewport,
} from './geometry';

/** Screen units by which a label may reach past the rail. */
const RAIL_OVERHANG = 8;

export interface Label {
  /** The centre, in table coordinates. */
  position: Point;
  /** In screen units; a label keeps its size at any zoom. */
  size: Size;
}

interface LabelSurroundings {
  game: Game;
  ballCenters: readonly Point[];
  fixedLabels?: readonly Label[];
  /** Lines on the table that labels avoid where there is room. */
  lines?: readonly Point[][];
}

/** The table on screen, rails included, grown by `margin` on each side. */
function getTableBox(viewport: Viewport, margin: number): Box {
  const {width, height} = getOuterSize(viewport.table, viewport.orientation);
  return {
    x: viewport.centerX,
    y: viewport.centerY,
    width: width * viewport.scale + 2 * margin,
    height: height * viewport.scale + 2 * margin,
  };
}

/**
 * Moves each label from the point that it names to the nearest place where it overlaps no ball or
 * other label in the unzoomed `viewport`. Zooming in only moves them farther apart.
 */
export function positionLabels<Item extends Label>(
  labels: readonly Item[],
  {game, ballCenters, fixedLabels = [], lines = []}: LabelSurroundings,
  viewport: Viewport,
): Item[] {
  const getBox = ({position, size}: Label): Box => ({
    ...toScreenPoint(position, viewport),
    ...size,
  });
  const diameter = 2 * BALL_RADIUS[game] * viewport.scale;
  const ballSize = {width: diameter, height: diameter};
  const constraints = {
    bounds: getTableBox(viewport, RAIL_OVERHANG),
    preferredBounds: getTableBox(viewport, -TABLE_BORDER * viewport.scale),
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
    return {...label, position: toTablePoint(box, viewport)};
  });
}
