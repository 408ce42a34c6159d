import {useId} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {getBallMarkData} from '@/domain/diagram/tableShapes';
import type {BallColor} from '@/engine/table/types';
import {useTheme} from '@/theme/theme';
import {BallGradient} from './Ball';

/** A ball outside a table diagram, beside text. */
export function BallIcon({
  color,
  size = 14,
}: {
  color: BallColor;
  size?: number;
}) {
  const {colors, isHighContrast} = useTheme();
  const gradientId = useId();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="-7 -7 14 14"
      style={{minWidth: size}}>
      <BallGradient id={gradientId} color={color} />
      <Circle r={7} fill={`url(#${gradientId})`} />
      {isHighContrast && (
        <Path
          d={getBallMarkData(color, {x: 0, y: 0}, 7)}
          fill="none"
          stroke={colors.table.balls[color].mark}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}
