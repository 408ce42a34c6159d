import {getBallColor} from '@/domain/layout';
import {createAimGuide} from '@/domain/playback/aimGuide';
import {useTheme} from '@/theme/theme';
import {AimLine} from './AimLine';
import {GhostBall} from './PathOverlay';
import {TrailLine} from './TrailLine';
import type {PlaybackScene} from './usePlayback';

/** The parts of a shot that do not change with time: start positions, the faint route and the aim. */
export function PathGuides({
  scene,
  isConcealed,
}: {
  scene: PlaybackScene;
  isConcealed: boolean;
}) {
  const {colors} = useTheme();
  const {layout, path, cueTrail, routeEndTime} = scene;
  const {game, cueColor} = layout;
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
      {!isConcealed && (
        <TrailLine
          variant="faint"
          trail={cueTrail}
          cueColor={cueColor}
          endTime={routeEndTime}
        />
      )}
      {(isConcealed || path.aim.kind === 'rail') && (
        <AimLine game={game} guide={createAimGuide(layout, scene, path.aim)} />
      )}
    </>
  );
}
