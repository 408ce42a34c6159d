import {useDerivedValue} from 'react-native-reanimated';
import {getBallColor} from '@/domain/layout';
import {getDotDirections} from '@/domain/playback/ballRotation';
import {getTopDotsData} from '@/domain/playback/spinShapes';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import type {BallMotion} from '@/engine/physics/types';
import {BALL_RADIUS} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {useTheme} from '@/theme/theme';
import {Ball} from '../diagram/Ball';
import {Shape} from '../diagram/Shape';
import type {PlaybackScene} from './usePlayback';

function MovingBall({
  scene: {layout, time},
  motion: {ballId, segments},
}: {
  scene: PlaybackScene;
  motion: BallMotion;
}) {
  const position = useDerivedValue<Point>(() =>
    getBallStateAtTime(segments, time.value),
  );
  return (
    <Ball
      testID={`ball-${ballId}`}
      color={getBallColor(ballId, layout.cueColor)}
      radiusMm={BALL_RADIUS[layout.game]}
      position={position}
    />
  );
}

/** Every ball at the scene's time, and the dots that show the cue ball's spin. */
export function MovingBalls({scene}: {scene: PlaybackScene}) {
  const {colors} = useTheme();
  const {layout, time, cueRotation} = scene;
  const radius = BALL_RADIUS[layout.game];
  return (
    <>
      {scene.simulation.motions.map(motion => (
        <MovingBall key={motion.ballId} scene={scene} motion={motion} />
      ))}
      <Shape<number>
        testID="cue-dots"
        input={time}
        getPathData={(viewport, currentTime) => {
          'worklet';
          const center = getBallStateAtTime(cueRotation.segments, currentTime);
          return getTopDotsData(
            getDotDirections(cueRotation, currentTime),
            center,
            radius,
            viewport,
          );
        }}
        fill={colors.table.balls[layout.cueColor].mark}
      />
    </>
  );
}
