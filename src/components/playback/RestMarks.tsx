import {getTableCircleData} from '@/domain/diagram/pathData';
import {getBallColor} from '@/domain/layout';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import {useTheme} from '@/theme/theme';
import {Shape} from '../diagram/Shape';
import type {PlaybackScene} from './usePlayback';

/** A dotted outline at each ball's final position. */
export function RestMarks({
  scene: {layout, simulation},
}: {
  scene: PlaybackScene;
}) {
  const {colors, lineWidth} = useTheme();
  const radiusMm = BALL_RADIUS_MM[layout.game];
  return simulation.finalBalls.map(ball => (
    <Shape
      key={ball.id}
      testID={`rest-${ball.id}`}
      getPathData={viewport => {
        'worklet';
        return getTableCircleData(ball, radiusMm, viewport);
      }}
      stroke={colors.table.balls[getBallColor(ball.id, layout.cueColor)].trail}
      strokeWidth={1.25 * lineWidth}
      strokeOpacity={0.85}
      strokeLinecap="butt"
      strokeDasharray="2 1.5"
    />
  ));
}
