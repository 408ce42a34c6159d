import {memo, useId} from 'react';
import {PixelRatio, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Rect} from 'react-native-svg';
import {getTableBox, type Box} from '@/domain/diagram/box';
import {
  getOuterSize,
  toScreenPoint,
  type Viewport,
} from '@/domain/diagram/geometry';
import {
  CUSHION_WIDTH_MM,
  DIAMOND_RADIUS_MM,
  getDiamondCenters,
  getDiamondLines,
  GRID_LINE_WIDTH_POINTS,
  RAIL_CORNER_RADIUS_MM,
} from '@/domain/diagram/tableShapes';
import {createThemedStyles, useTheme} from '@/theme/theme';
import {ClothGradient} from '../diagram/TableSurface';
import type {TableZoom} from './useTableZoom';

/** A whole number of pixels at every Android density. */
const GRADIENT_CANVAS_SIZE_POINTS = 160;
/** The layout width of a grid line, which a transform corrects to a constant width on screen. */
const GRID_LINE_LAYOUT_WIDTH_MM = 2;

function getBoxStyle({x, y, width, height}: Box) {
  return {left: x - width / 2, top: y - height / 2, width, height};
}

function Cloth({box}: {box: Box}) {
  const styles = useStyles();
  const gradientId = useId();
  const size = {
    width: GRADIENT_CANVAS_SIZE_POINTS,
    height: GRADIENT_CANVAS_SIZE_POINTS,
  };
  const transform = [
    {scaleX: box.width / size.width},
    {scaleY: box.height / size.height},
  ];
  return (
    <View testID="cloth" style={[styles.cloth, getBoxStyle(box)]}>
      <View style={[size, {transform}]}>
        <Svg {...size}>
          <ClothGradient id={gradientId} />
          <Rect {...size} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

interface GridLinesProps extends Pick<TableZoom, 'scale'> {
  layoutViewport: Viewport;
}

function GridLines({layoutViewport, scale}: GridLinesProps) {
  const styles = useStyles();
  const {lineWidth} = useTheme();
  const widthRatio =
    PixelRatio.roundToNearestPixel(GRID_LINE_WIDTH_POINTS * lineWidth) /
    GRID_LINE_LAYOUT_WIDTH_MM;
  const verticalStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: widthRatio / scale.value}],
  }));
  const horizontalStyle = useAnimatedStyle(() => ({
    transform: [{scaleY: widthRatio / scale.value}],
  }));

  return getDiamondLines(layoutViewport, 0).map((line, index) => {
    const [start, end] = line.map(point =>
      toScreenPoint(point, layoutViewport),
    );
    const box = {
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      width: Math.abs(end.x - start.x) || GRID_LINE_LAYOUT_WIDTH_MM,
      height: Math.abs(end.y - start.y) || GRID_LINE_LAYOUT_WIDTH_MM,
    };
    return (
      <Animated.View
        key={index}
        style={[
          styles.gridLine,
          getBoxStyle(box),
          start.x === end.x ? verticalStyle : horizontalStyle,
        ]}
      />
    );
  });
}

/**
 * The cloth, cushions and rails as views, laid out at 1 pt per mm under one animated transform.
 * The GPU draws their edges sharp at any zoom, and the gradient is rasterized once.
 */
export const ZoomSurface = memo(function ZoomSurfaceComponent({
  tableZoom: {frame, viewport, scale},
}: {
  tableZoom: TableZoom;
}) {
  const styles = useStyles();
  const outerSize = getOuterSize(frame.fitted.table, frame.fitted.orientation);
  const centerX = outerSize.width / 2;
  const centerY = outerSize.height / 2;
  const layoutViewport = {
    ...frame.fitted,
    area: outerSize,
    scale: 1,
    centerX,
    centerY,
  };
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: viewport.value.centerX - centerX},
      {translateY: viewport.value.centerY - centerY},
      {scale: viewport.value.scale},
    ],
  }));
  const diamondSize = {
    width: 2 * DIAMOND_RADIUS_MM,
    height: 2 * DIAMOND_RADIUS_MM,
  };

  return (
    <Animated.View style={[styles.rail, outerSize, transformStyle]}>
      <View
        style={[
          styles.cushion,
          getBoxStyle(getTableBox(layoutViewport, CUSHION_WIDTH_MM)),
        ]}
      />
      <Cloth box={getTableBox(layoutViewport, 0)} />
      <GridLines layoutViewport={layoutViewport} scale={scale} />
      {getDiamondCenters(layoutViewport).map((center, index) => (
        <View
          key={index}
          style={[styles.diamond, getBoxStyle({...center, ...diamondSize})]}
        />
      ))}
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({colors: {table}}) => ({
  rail: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderRadius: RAIL_CORNER_RADIUS_MM,
    backgroundColor: table.rail,
    pointerEvents: 'none',
  },
  cushion: {position: 'absolute', backgroundColor: table.cushion},
  cloth: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: table.clothEdge,
  },
  gridLine: {position: 'absolute', backgroundColor: table.grid},
  diamond: {
    position: 'absolute',
    borderRadius: DIAMOND_RADIUS_MM,
    backgroundColor: table.diamond,
  },
}));
