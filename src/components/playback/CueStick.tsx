import {EMPTY_PATH_DATA, getTableLineData} from '@/domain/diagram/pathData';
import {getBall, getUnitVector} from '@/engine/table/geometry';
import {useTheme} from '@/theme/theme';
import {Shape} from '../diagram/Shape';
import type {PlaybackScene} from './usePlayback';

/** Millimetres behind the cue ball's centre and to the left of the aim line. */
const OUTLINE = [
  [55, 6],
  [480, 10],
  [480, -10],
  [55, -6],
];

/** The cue along the aim line, until the strike. */
export function CueStick({
  scene: {layout, path, time},
}: {
  scene: PlaybackScene;
}) {
  const {colors} = useTheme();
  const cueBall = getBall(layout.balls, 'cue');
  const aim = getUnitVector(path.shot.directionDegrees);
  const corners = OUTLINE.map(([behind, left]) => ({
    x: cueBall.x - aim.x * behind - aim.y * left,
    y: cueBall.y - aim.y * behind + aim.x * left,
  }));
  return (
    <Shape<number>
      input={time}
      getPathData={(viewport, currentTime) => {
        'worklet';
        return currentTime === 0
          ? getTableLineData(corners, viewport)
          : EMPTY_PATH_DATA;
      }}
      fill={colors.table.cueStick}
    />
  );
}
