import {useDerivedValue} from 'react-native-reanimated';
import {toScreenPoint} from '@/domain/diagram/geometry';
import {getCircleData} from '@/domain/diagram/pathData';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {BALL_RADIUS} from '@/engine/table/dimensions';
import type {BallId, BallPosition, Point} from '@/engine/table/types';
import {useTheme} from '@/theme/theme';
import {Ball} from '../diagram/Ball';
import {Shape} from '../diagram/Shape';
import type {BallDrag} from './useBallDrag';

/** Points between a ball and the ring around it. */
const RING_GAP = 4;

interface MovableBallsProps {
  layout: PlayerLayout;
  balls: BallDrag['balls'];
  highlightedBallIds?: readonly BallId[];
  testIdPrefix: string;
}

function MovableBall({
  layout,
  balls,
  highlightedBallIds,
  testIdPrefix,
  ball,
}: MovableBallsProps & {ball: BallPosition}) {
  const {colors, lineWidth} = useTheme();
  const radius = BALL_RADIUS[layout.game];
  const isHighlighted = highlightedBallIds?.includes(ball.id);
  const position = useDerivedValue<Point>(
    () => balls.value.find(({id}) => id === ball.id) ?? ball,
  );

  return (
    <>
      {(isHighlighted || ball.id === 'cue') && (
        <Shape<Point>
          input={position}
          getPathData={(viewport, center) => {
            'worklet';
            return getCircleData(
              toScreenPoint(center, viewport),
              radius * viewport.scale + RING_GAP,
            );
          }}
          stroke={isHighlighted ? colors.warning : colors.text}
          strokeOpacity={isHighlighted ? 1 : 0.55}
          strokeWidth={(isHighlighted ? 2 : 1) * lineWidth}
        />
      )}
      <Ball
        testID={`${testIdPrefix}-${ball.id}`}
        color={getBallColor(ball.id, layout.cueColor)}
        radius={radius}
        position={position}
      />
    </>
  );
}

/** The balls at their dragged positions. A thin ring marks the cue ball. */
export function MovableBalls(props: MovableBallsProps) {
  return props.layout.balls.map(ball => (
    <MovableBall key={ball.id} {...props} ball={ball} />
  ));
}
