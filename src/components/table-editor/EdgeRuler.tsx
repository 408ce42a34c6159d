import {memo} from 'react';
import {clamp} from 'react-native-reanimated';
import {
  TABLE_BORDER,
  toScreenPoint,
  type Viewport,
} from '@/domain/diagram/geometry';
import {getPointAtEdgeNumbers} from '@/engine/table/edgeNumbers';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS} from '@/theme/tokens';
import {PositionedView} from '../diagram/PositionedView';
import {AppText} from '../ui/AppText';
import type {TableZoom} from '../zoom/useTableZoom';

const LABEL_SIZE = {width: 20, height: 16};

/** The space that the ruler needs around the table. */
export const RULER_PADDING = LABEL_SIZE.width;

const LABELS = [
  ...[0, 10, 20, 30, 40].map(value => ({
    value,
    edgeNumbers: {long: 0, short: value},
    outwardX: 0,
  })),
  ...[0, 10, 20, 30, 40, 50, 60, 70, 80].flatMap(value => [
    {value, edgeNumbers: {long: value, short: 0}, outwardX: -1},
    {value, edgeNumbers: {long: value, short: 40}, outwardX: 1},
  ]),
];

/** The edge numbers of the upright table. They stay at the edge of the area when a rail is out of view. */
export const EdgeRuler = memo(function EdgeRulerComponent({
  tableZoom: {frame, viewport},
}: {
  tableZoom: TableZoom;
}) {
  const styles = useStyles();
  const halfWidth = LABEL_SIZE.width / 2;
  const halfHeight = LABEL_SIZE.height / 2;
  const maxX = frame.fitted.area.width - halfWidth;

  return LABELS.map(({value, edgeNumbers, outwardX}) => {
    const nosePoint = getPointAtEdgeNumbers(edgeNumbers, frame.fitted.table);
    const getCenter = (currentViewport: Viewport) => {
      'worklet';
      const {x, y} = toScreenPoint(nosePoint, currentViewport);
      const railWidth = TABLE_BORDER * currentViewport.scale;
      return outwardX === 0
        ? {x, y: Math.max(y - railWidth - halfHeight, halfHeight)}
        : {
            x: clamp(x + outwardX * (railWidth + halfWidth), halfWidth, maxX),
            y,
          };
    };
    return (
      <PositionedView
        key={`${outwardX} ${value}`}
        aria-hidden
        size={LABEL_SIZE}
        input={viewport}
        getCenter={getCenter}
        style={styles.label}>
        <AppText
          size="caption"
          color="textSecondary"
          bold
          allowFontScaling={false}>
          {value}
        </AppText>
      </PositionedView>
    );
  });
});

const useStyles = createThemedStyles(({colors}) => ({
  label: {borderRadius: RADIUS.sm, backgroundColor: colors.background},
}));
