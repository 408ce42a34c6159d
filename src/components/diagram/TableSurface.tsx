import {memo, useId} from 'react';
import {Defs, RadialGradient, Stop} from 'react-native-svg';
import {
  getClothData,
  getCushionData,
  getDiamondsData,
  getGridData,
  getRailData,
} from '@/domain/diagram/tableShapes';
import {useTheme} from '@/theme/theme';
import {Shape} from './Shape';

/** The cloth, cushions and rails. `isThumbnail` leaves out the grid and the diamonds. */
export const TableSurface = memo(function TableSurfaceComponent({
  isThumbnail,
}: {
  isThumbnail?: boolean;
}) {
  const {colors, lineWidth} = useTheme();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="50%" r="65%">
          <Stop offset={0} stopColor={colors.table.clothCenter} />
          <Stop offset={1} stopColor={colors.table.clothEdge} />
        </RadialGradient>
      </Defs>
      <Shape getPathData={getRailData} fill={colors.table.rail} />
      <Shape getPathData={getCushionData} fill={colors.table.cushion} />
      <Shape
        testID="cloth"
        getPathData={getClothData}
        fill={`url(#${gradientId})`}
      />
      {!isThumbnail && (
        <>
          <Shape
            getPathData={getGridData}
            stroke={colors.table.grid}
            strokeWidth={0.75 * lineWidth}
          />
          <Shape getPathData={getDiamondsData} fill={colors.table.diamond} />
        </>
      )}
    </>
  );
});
