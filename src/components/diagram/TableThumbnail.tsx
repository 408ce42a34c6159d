import {memo, type ReactNode} from 'react';
import {frameViewport} from '@/domain/diagram/frameViewport';
import {
  fitViewport,
  getOuterSize,
  type Orientation,
} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {LayoutBalls} from './Ball';
import {DiagramCanvas} from './DiagramCanvas';
import {TableSurface} from './TableSurface';

const BALL_RADIUS_SCALE = 2.2;

interface TableThumbnailProps {
  layout: PlayerLayout;
  /** The height follows from the table's proportions. */
  width: number;
  orientation?: Orientation;
  /** The view is zoomed in on these points if they are close together. */
  focusPoints?: Point[];
  /** Shapes drawn between the cloth and the balls. */
  children?: ReactNode;
}

export const TableThumbnail = memo(function TableThumbnailComponent({
  layout,
  width,
  orientation = 'sideways',
  focusPoints,
  children,
}: TableThumbnailProps) {
  const outerSize = getOuterSize(
    TABLE_DIMENSIONS_MM[layout.tableSize],
    orientation,
  );
  const size = {width, height: (width * outerSize.height) / outerSize.width};
  const fullViewport = fitViewport(layout.tableSize, orientation, size);
  const viewport = focusPoints
    ? frameViewport(fullViewport, focusPoints)
    : fullViewport;
  const radiusScale = Math.max(
    1,
    (BALL_RADIUS_SCALE * fullViewport.scale) / viewport.scale,
  );
  return (
    <DiagramCanvas size={size} viewport={viewport}>
      <TableSurface isThumbnail />
      {children}
      <LayoutBalls layout={layout} radiusScale={radiusScale} />
    </DiagramCanvas>
  );
});
