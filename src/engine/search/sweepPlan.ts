import type {Game} from '../table/types';
import type {Sweep} from './sweep';

/** Tips of side and of height. Each is swept with left and with right side. */
type Tip = readonly [tipX: number, tipY: number];

function createSweeps(
  isCushionFirst: boolean,
  speeds: number[],
  tips: Tip[],
): Sweep[] {
  return speeds.flatMap(speed =>
    tips.flatMap(([side, tipY]) =>
      (side === 0 ? [0] : [-side, side]).map(tipX => ({
        tipX,
        tipY,
        speed,
        maxLeadingCushionCount: isCushionFirst ? 3 : 0,
      })),
    ),
  );
}

const NATURAL_TIPS: Tip[] = [
  [0, 1],
  [1.5, 1],
];
const OUTER_TIPS: Tip[] = [
  [0, 2],
  [2, 0],
  [1.5, -1],
  [0, -2],
  [0.5, 0],
];
const INNER_TIPS: Tip[] = [
  [1, 1.5],
  [1.5, 0],
  [1, -1.5],
  [0, -0.5],
];

interface SweepPlan {
  /** The strokes that players use most, which give the first ranked list. */
  initial: Sweep[];
  remaining: Sweep[];
}

export const SWEEP_PLANS: Record<Game, SweepPlan> = {
  '3cushion': {
    initial: createSweeps(false, [3, 4], NATURAL_TIPS),
    remaining: [
      ...createSweeps(true, [2.5, 3.5, 5], NATURAL_TIPS),
      ...createSweeps(true, [3, 4.5], OUTER_TIPS),
      ...createSweeps(false, [2, 2.5, 5], NATURAL_TIPS),
      ...createSweeps(false, [3, 4, 5], OUTER_TIPS),
      ...createSweeps(false, [2.5, 3.5, 4.5], INNER_TIPS),
    ],
  },
  '4ball': {
    initial: createSweeps(false, [2, 3], NATURAL_TIPS),
    remaining: [
      ...createSweeps(true, [2, 3, 4.5], NATURAL_TIPS),
      ...createSweeps(true, [2.5, 4], OUTER_TIPS),
      ...createSweeps(false, [1.5, 4, 5], NATURAL_TIPS),
      ...createSweeps(false, [2, 3, 4.5], OUTER_TIPS),
      ...createSweeps(false, [1.5, 2.5, 4], INNER_TIPS),
    ],
  },
};
