import {LayoutBalls} from '@/components/diagram/Ball';
import {DiagramCanvas} from '@/components/diagram/DiagramCanvas';
import {TableSurface} from '@/components/diagram/TableSurface';
import {PLAYBACK_PADDING} from '@/components/playback/PlaybackTable';
import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {fitViewport} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {useStyles} from './styles';

/** The layout alone, where the first path will appear. */
export function WaitingTable({layout}: {layout: PlayerLayout}) {
  const styles = useStyles();
  return (
    <MeasuredArea style={styles.table}>
      {area => (
        <DiagramCanvas
          size={area}
          viewport={fitViewport(
            layout.tableSize,
            'sideways',
            area,
            PLAYBACK_PADDING.sideways,
          )}>
          <TableSurface />
          <LayoutBalls layout={layout} />
        </DiagramCanvas>
      )}
    </MeasuredArea>
  );
}
