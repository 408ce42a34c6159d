import {useDerivedValue} from 'react-native-reanimated';
import {toScreenPoint} from '@/domain/diagram/geometry';
import {getCircleData} from '@/domain/diagram/pathData';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import type {BallPosition, Point} from '@/engine/table/types';
import {useTheme} from '@/theme/theme';
import type {Animatable} from '../diagram/animatable';
import {Ball} from '../diagram/Ball';
import {Shape} from '../diagram/Shape';
import type {TableZoom} from '../zoom/useTableZoom';
import {SPRITE_ORIGIN, ZoomSprite} from '../zoom/ZoomSprite';
import type {BallDrag} from './useBallDrag';

/** Between a ball and the ring around it. */
const RING_GAP_POINTS = 4;

interface MovableBallProps extends Pick<BallDrag, 'balls'> {
  layout: PlayerLayout;
  ball: BallPosition;
  isHighlighted?: boolean;
}

function useDraggedPosition({ball, balls}: MovableBallProps) {
  return useDerivedValue<Point>(
    () => balls.value.find(({id}) => id === ball.id) ?? ball,
  );
}

/** A ball with a thick ring when it is highlighted, and otherwise a thin one if it is the cue ball. */
function RingedBall({
  layout,
  ball,
  isHighlighted,
  position,
  testID,
}: MovableBallProps & {position: Animatable<Point>; testID?: string}) {
  const {colors, lineWidth} = useTheme();
  const radiusMm = BALL_RADIUS_MM[layout.game];
  return (
    <>
      {(isHighlighted || ball.id === 'cue') && (
        <Shape<Point>
          input={position}
          getPathData={(viewport, center) => {
            'worklet';
            return getCircleData(
              toScreenPoint(center, viewport),
              radiusMm * viewport.scale + RING_GAP_POINTS,
            );
          }}
          stroke={isHighlighted ? colors.warning : colors.text}
          strokeOpacity={isHighlighted ? 1 : 0.55}
          strokeWidth={(isHighlighted ? 2 : 1) * lineWidth}
        />
      )}
      <Ball
        testID={testID}
        color={getBallColor(ball.id, layout.cueColor)}
        radiusMm={radiusMm}
        position={position}
      />
    </>
  );
}

/** A ball of the zoomable table, on a canvas of its own. */
export function TableBall({
  tableZoom,
  ...props
}: MovableBallProps & {tableZoom: TableZoom}) {
  return (
    <ZoomSprite
      tableZoom={tableZoom}
      position={useDraggedPosition(props)}
      radiusMm={BALL_RADIUS_MM[props.layout.game]}
      paddingPoints={2 * RING_GAP_POINTS}>
      <RingedBall
        {...props}
        testID={`ball-${props.ball.id}`}
        position={SPRITE_ORIGIN}
      />
    </ZoomSprite>
  );
}

/** A ball on the loupe's canvas. */
export function LoupeBall(props: MovableBallProps) {
  return <RingedBall {...props} position={useDraggedPosition(props)} />;
}
