import {toScreenPoint} from '@/domain/diagram/geometry';
import {
  EMPTY_PATH_DATA,
  getCircleData,
  getTableLineData,
} from '@/domain/diagram/pathData';
import type {AimGuide} from '@/domain/playback/aimGuide';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import type {Game} from '@/engine/table/types';
import {useTheme} from '@/theme/theme';
import type {Animatable} from '../diagram/animatable';
import {Shape} from '../diagram/Shape';

const AIM_RING_RADIUS_POINTS = 5;

/** A dashed line of aim. It ends in a ring on the diamonds, or in the cue ball's outline at the contact. */
export function AimLine({
  game,
  guide,
}: {
  game: Game;
  guide: Animatable<AimGuide | undefined>;
}) {
  const {colors, lineWidth} = useTheme();
  const radiusMm = BALL_RADIUS_MM[game];
  return (
    <>
      <Shape<AimGuide | undefined>
        testID="aim-line"
        input={guide}
        getPathData={(viewport, line) => {
          'worklet';
          return getTableLineData(line ? [line.end, line.start] : [], viewport);
        }}
        stroke={colors.warning}
        strokeWidth={1.25 * lineWidth}
        strokeDasharray="4 3"
      />
      <Shape<AimGuide | undefined>
        testID="aim-point"
        input={guide}
        getPathData={(viewport, line) => {
          'worklet';
          return line
            ? getCircleData(
                toScreenPoint(line.end, viewport),
                line.isOnRail
                  ? AIM_RING_RADIUS_POINTS
                  : radiusMm * viewport.scale,
              )
            : EMPTY_PATH_DATA;
        }}
        stroke={colors.warning}
        strokeWidth={1.5 * lineWidth}
      />
    </>
  );
}
