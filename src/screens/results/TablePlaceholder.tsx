import {View} from 'react-native';
import {InstructionSummary} from '@/components/advice/InstructionSummary';
import {LayoutBalls} from '@/components/diagram/Ball';
import {DiagramCanvas} from '@/components/diagram/DiagramCanvas';
import {EdgeRuler} from '@/components/diagram/EdgeRuler';
import {TableSurface} from '@/components/diagram/TableSurface';
import {PLAYBACK_PADDING_POINTS} from '@/components/playback/PlaybackTable';
import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {fitViewport} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {useStyles} from './styles';

/** The layout with no path, in the space that the first path's table and instruction will take. */
export function TablePlaceholder({layout}: {layout: PlayerLayout}) {
  const styles = useStyles();
  return (
    <View>
      <MeasuredArea style={styles.table}>
        {area => {
          const viewport = fitViewport(
            layout.tableSize,
            'sideways',
            area,
            PLAYBACK_PADDING_POINTS,
          );
          return (
            <View style={area}>
              <DiagramCanvas size={area} viewport={viewport}>
                <TableSurface />
                <LayoutBalls layout={layout} />
              </DiagramCanvas>
              <EdgeRuler viewport={viewport} />
            </View>
          );
        }}
      </MeasuredArea>
      <InstructionSummary layout={layout} />
    </View>
  );
}
