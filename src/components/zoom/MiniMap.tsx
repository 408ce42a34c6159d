import {useState} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {toTablePoint, type Viewport} from '@/domain/diagram/geometry';
import {getTableLineData} from '@/domain/diagram/pathData';
import {NO_ZOOM} from '@/domain/diagram/zoom';
import type {PlayerLayout} from '@/domain/layout';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles, useTheme} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';
import {Shape} from '../diagram/Shape';
import {TableThumbnail} from '../diagram/TableThumbnail';
import {Touchable} from '../ui/Touchable';
import type {TableZoom} from './useTableZoom';

const THUMBNAIL_WIDTH = {upright: 44, sideways: 80};

interface MiniMapProps {
  layout: PlayerLayout;
  tableZoom: TableZoom;
}

/** Shows which part of a zoomed table is in view. Pressing it zooms out. */
export function MiniMap({
  layout,
  tableZoom: {frame, zoom, viewport},
}: MiniMapProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => zoom.value.factor > 1,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );
  if (!isZoomed) {
    return null;
  }

  const {width, height} = frame.fitted.area;
  const {orientation} = frame.fitted;
  const areaCorners = [
    {x: 0, y: 0},
    {x: width, y: 0},
    {x: width, y: height},
    {x: 0, y: height},
  ];
  return (
    <Touchable
      aria-label={t('table.zoomOut')}
      onPress={() => zoom.set(NO_ZOOM)}
      style={styles.miniMap}>
      <TableThumbnail
        layout={layout}
        orientation={orientation}
        width={THUMBNAIL_WIDTH[orientation]}>
        <Shape<Viewport>
          input={viewport}
          getPathData={(miniMapViewport, zoomedViewport) => {
            'worklet';
            const visibleCorners = areaCorners.map(corner =>
              toTablePoint(corner, zoomedViewport),
            );
            return `${getTableLineData(visibleCorners, miniMapViewport)}z`;
          }}
          fill={colors.table.grid}
          stroke={colors.text}
          strokeWidth={1.5}
        />
      </TableThumbnail>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  miniMap: {
    position: 'absolute',
    right: SPACING.xxs,
    bottom: SPACING.xxs,
    padding: 3,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.scrim,
  },
}));
