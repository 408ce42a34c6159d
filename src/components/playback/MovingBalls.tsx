import {memo} from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import {getBallColor} from '@/domain/layout';
import {getBallAxes} from '@/domain/playback/ballRotation';
import {getTopDotsData} from '@/domain/playback/spinShapes';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import type {BallMotion} from '@/engine/physics/types';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {useTheme} from '@/theme/theme';
import {Ball} from '../diagram/Ball';
import {Shape} from '../diagram/Shape';
import type {TableZoom} from '../zoom/useTableZoom';
import {SPRITE_ORIGIN, ZoomSprite} from '../zoom/ZoomSprite';
import type {PlaybackScene} from './usePlayback';

const MemoizedBall = memo(Ball);

interface MovingBallsProps {
  scene: PlaybackScene;
  tableZoom: TableZoom;
}

function MovingBall({
  scene: {layout, time, cueRotation},
  tableZoom,
  motion: {ballId, segments},
}: MovingBallsProps & {motion: BallMotion}) {
  const {colors} = useTheme();
  const color = getBallColor(ballId, layout.cueColor);
  const radiusMm = BALL_RADIUS_MM[layout.game];
  const position = useDerivedValue<Point>(() =>
    getBallStateAtTime(segments, time.value),
  );
  return (
    <ZoomSprite tableZoom={tableZoom} position={position} radiusMm={radiusMm}>
      <MemoizedBall
        testID={`ball-${ballId}`}
        color={color}
        radiusMm={radiusMm}
        position={SPRITE_ORIGIN}
      />
      {ballId === 'cue' && (
        <Shape<number>
          testID="cue-dots"
          input={time}
          getPathData={(viewport, currentTime) => {
            'worklet';
            return getTopDotsData(
              getBallAxes(cueRotation, currentTime),
              radiusMm,
              viewport,
            );
          }}
          fill={colors.table.balls[color].mark}
        />
      )}
    </ZoomSprite>
  );
}

/** Every ball at the scene's time. Dots show the cue ball's spin. */
export const MovingBalls = memo(function MovingBallsComponent(
  props: MovingBallsProps,
) {
  return props.scene.simulation.motions.map(motion => (
    <MovingBall key={motion.ballId} {...props} motion={motion} />
  ));
});
