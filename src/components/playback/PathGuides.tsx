import {toScreenPoint} from '@/domain/diagram/geometry';
import {getCircleData} from '@/domain/diagram/pathData';
import {getBallColor} from '@/domain/layout';
import {getRailAimPoint} from '@/engine/notation/railAim';
import {useTheme} from '@/theme/theme';
import {Shape} from '../diagram/Shape';
import {GhostBall} from './PathOverlay';
import {TrailLine} from './TrailLine';
import type {PlaybackScene} from './usePlayback';

const AIM_RING_RADIUS = 5;

/** The parts of a shot that do not change with time: start positions, the faint route and the aim point. */
export function PathGuides({
  scene: {layout, path, cueTrail, routeEndTime},
}: {
  scene: PlaybackScene;
}) {
  const {colors, lineWidth} = useTheme();
  const {game, cueColor} = layout;
  const aimPoint =
    path.aim.kind === 'rail' && getRailAimPoint(layout.tableSize, path.aim);
  return (
    <>
      {layout.balls.map(ball => (
        <GhostBall
          key={ball.id}
          game={game}
          position={ball}
          color={colors.table.balls[getBallColor(ball.id, cueColor)].trail}
        />
      ))}
      <TrailLine
        variant="faint"
        trail={cueTrail}
        cueColor={cueColor}
        endTime={routeEndTime}
      />
      {aimPoint && (
        <Shape
          testID="aim-point"
          getPathData={viewport => {
            'worklet';
            const center = toScreenPoint(aimPoint, viewport);
            return (
              getCircleData(center, AIM_RING_RADIUS) + getCircleData(center, 1)
            );
          }}
          stroke={colors.warning}
          strokeWidth={1.75 * lineWidth}
        />
      )}
    </>
  );
}
