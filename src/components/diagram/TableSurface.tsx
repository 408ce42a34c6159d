import {memo, useId} from 'react';
import {isSharedValue} from 'react-native-reanimated';
import {Defs, RadialGradient, Stop} from 'react-native-svg';
import {
  getClothData,
  getCushionData,
  getDiamondsData,
  getGridData,
  getRailData,
  GRID_LINE_WIDTH_POINTS,
} from '@/domain/diagram/tableShapes';
import {useTheme} from '@/theme/theme';
import {useViewport} from './DiagramCanvas';
import {Shape} from './Shape';

/** Defines the shading of the cloth, for a fill of `url(#id)`. */
export function ClothGradient({id}: {id: string}) {
  const {clothCenter, clothEdge} = useTheme().colors.table;
  return (
    <Defs>
      <RadialGradient id={id} cx="50%" cy="50%" r="65%">
        <Stop offset={0} stopColor={clothCenter} />
        <Stop offset={1} stopColor={clothEdge} />
      </RadialGradient>
    </Defs>
  );
}

/**
 * The cloth, cushions and rails in a `DiagramCanvas`. `isThumbnail` omits the grid and the diamonds.
 * With an animated viewport the cloth is a solid colour, because a gradient is slow to rasterize.
 */
export const TableSurface = memo(function TableSurfaceComponent({
  isThumbnail,
}: {
  isThumbnail?: boolean;
}) {
  const {colors, lineWidth} = useTheme();
  const gradientId = useId();
  const isAnimated = isSharedValue(useViewport());
  return (
    <>
      <ClothGradient id={gradientId} />
      <Shape getPathData={getRailData} fill={colors.table.rail} />
      <Shape getPathData={getCushionData} fill={colors.table.cushion} />
      <Shape
        testID="cloth"
        getPathData={getClothData}
        fill={isAnimated ? colors.table.clothCenter : `url(#${gradientId})`}
      />
      {!isThumbnail && (
        <>
          <Shape
            getPathData={getGridData}
            stroke={colors.table.grid}
            strokeWidth={GRID_LINE_WIDTH_POINTS * lineWidth}
          />
          <Shape getPathData={getDiamondsData} fill={colors.table.diamond} />
        </>
      )}
    </>
  );
});
