import {useId} from 'react';
import {Defs, RadialGradient, Stop} from 'react-native-svg';
import {toScreenPoint} from '@/domain/diagram/geometry';
import {getTableCircleData} from '@/domain/diagram/pathData';
import {getBallMarkData} from '@/domain/diagram/tableShapes';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import type {BallColor, Point} from '@/engine/table/types';
import {useTheme} from '@/theme/theme';
import type {Animatable} from './animatable';
import {Shape} from './Shape';

/** Defines the shading of a ball, for a fill of `url(#id)`. */
export function BallGradient({id, color}: {id: string; color: BallColor}) {
  const shades = useTheme().colors.table.balls[color];
  return (
    <Defs>
      <RadialGradient id={id} cx="36%" cy="32%" r="72%">
        <Stop offset={0} stopColor={shades.highlight} />
        <Stop offset={0.45} stopColor={shades.base} />
        <Stop offset={1} stopColor={shades.shadow} />
      </RadialGradient>
    </Defs>
  );
}

interface BallProps {
  color: BallColor;
  radiusMm: number;
  position: Animatable<Point>;
  testID?: string;
}

export function Ball({color, radiusMm, position, testID}: BallProps) {
  const {colors, isHighContrast} = useTheme();
  const gradientId = useId();
  return (
    <>
      <BallGradient id={gradientId} color={color} />
      <Shape<Point>
        testID={testID}
        input={position}
        getPathData={(viewport, center) => {
          'worklet';
          return getTableCircleData(center, radiusMm, viewport);
        }}
        fill={`url(#${gradientId})`}
      />
      {isHighContrast && (
        <Shape<Point>
          input={position}
          getPathData={(viewport, center) => {
            'worklet';
            return getBallMarkData(
              color,
              toScreenPoint(center, viewport),
              radiusMm * viewport.scale,
            );
          }}
          stroke={colors.table.balls[color].mark}
          strokeWidth={1}
        />
      )}
    </>
  );
}

interface LayoutBallsProps {
  layout: PlayerLayout;
  /** Enlarges the balls of a small diagram. */
  radiusScale?: number;
}

export function LayoutBalls({layout, radiusScale = 1}: LayoutBallsProps) {
  return layout.balls.map(ball => (
    <Ball
      key={ball.id}
      color={getBallColor(ball.id, layout.cueColor)}
      radiusMm={BALL_RADIUS_MM[layout.game] * radiusScale}
      position={ball}
    />
  ));
}
