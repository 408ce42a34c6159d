import {memo, type ReactNode} from 'react';
import {
  fitViewport,
  getOuterSize,
  type Orientation,
} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {TABLE_DIMENSIONS} from '@/engine/table/dimensions';
import {LayoutBalls} from './Ball';
import {DiagramCanvas} from './DiagramCanvas';
import {TableSurface} from './TableSurface';

const BALL_RADIUS_SCALE = 2.2;

interface TableThumbnailProps {
  layout: PlayerLayout;
  /** The height follows from the table's proportions. */
  width: number;
  orientation?: Orientation;
  /** Shapes drawn between the cloth and the balls. */
  children?: ReactNode;
}

export const TableThumbnail = memo(function TableThumbnailComponent({
  layout,
  width,
  orientation = 'sideways',
  children,
}: TableThumbnailProps) {
  const outerSize = getOuterSize(
    TABLE_DIMENSIONS[layout.tableSize],
    orientation,
  );
  const size = {width, height: (width * outerSize.height) / outerSize.width};
  return (
    <DiagramCanvas
      size={size}
      viewport={fitViewport(layout.tableSize, orientation, size)}>
      <TableSurface isThumbnail />
      {children}
      <LayoutBalls layout={layout} radiusScale={BALL_RADIUS_SCALE} />
    </DiagramCanvas>
  );
});
