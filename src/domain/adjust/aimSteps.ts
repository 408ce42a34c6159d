import {MAX_AIM_OFFSET, offsetBallAim} from '@/engine/notation/ballAim';
import {createAim, getAimFields, type Aim} from '@/engine/notation/instruction';
import {
  FINE_STEP_POINTS,
  getLeftwardSign,
  getRailLengthPoints,
  isOnRectangle,
} from '@/engine/notation/railAim';
import {OBJECT_BALL_IDS} from '@/engine/rules/scoring';
import {CUSHION_NAMES, type TableLayout} from '@/engine/table/types';

/** The aim control shows this many steps on each side of its centre. */
export const AIM_RANGE_STEPS = MAX_AIM_OFFSET;

/** The steps from one aim to another; left is positive. Undefined for different targets. */
export function countAimSteps(from: Aim, to: Aim): number | undefined {
  const [[fromTarget, fromValue], [toTarget, toValue]] = [from, to].map(
    getAimFields,
  );
  if (fromTarget !== toTarget) {
    return undefined;
  }
  return (
    (toValue - fromValue) *
    (from.kind === 'ball'
      ? 1
      : getLeftwardSign(from.cushion) / FINE_STEP_POINTS)
  );
}

/** The aim `stepCount` steps to the left; undefined beyond its ball or rail. */
export function offsetAim(
  {tableSize}: TableLayout,
  aim: Aim,
  stepCount: number,
): Aim | undefined {
  if (aim.kind === 'ball') {
    return offsetBallAim(aim, stepCount);
  }
  const railAim = {
    ...aim,
    points:
      aim.points + stepCount * getLeftwardSign(aim.cushion) * FINE_STEP_POINTS,
  };
  return isOnRectangle(tableSize, railAim) ? railAim : undefined;
}

/** The centre of the range that the control shows for `aim`: a full hit, or the nearest whole point. */
export function getRangeCenter(aim: Aim): Aim {
  return aim.kind === 'ball'
    ? {...aim, offset: 0}
    : {...aim, points: Math.round(aim.points)};
}

/** The middle of the next target, in a cycle through the object balls and the rails. */
export function getNextTargetAim({game}: TableLayout, aim: Aim): Aim {
  const aims = [
    ...OBJECT_BALL_IDS[game].map(ballId => createAim(ballId, 0)),
    ...CUSHION_NAMES.map(cushion =>
      createAim(cushion, getRailLengthPoints(cushion) / 2),
    ),
  ];
  const index = aims.findIndex(
    other => countAimSteps(other, aim) !== undefined,
  );
  return aims[(index + 1) % aims.length];
}
