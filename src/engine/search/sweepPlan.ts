import {findObstacles} from '../skill/cueClearance';
import type {Game, TableLayout} from '../table/types';
import type {Sweep} from './sweep';

/** Tips of side and of height. Each is swept with left and with right side. */
type Tip = readonly [tipX: number, tipY: number];

const PLAIN: Tip = [0, 1];
const SLIGHT_SIDE: Tip = [0.5, 1];
const STUN: Tip = [0, 0];
const STUN_SIDE: Tip = [1, 0];
const SOFT_DRAW: Tip = [0, -1];
const SOFT_DRAW_SIDE: Tip = [1, -1];

// The rim of the tip circle, from the top down. The routes that few strokes reach need these.
const FOLLOW: Tip = [0, 2];
const FOLLOW_SIDE: Tip = [1, 1.5];
const HIGH_SIDE: Tip = [1.5, 1];
const SIDE: Tip = [2, 0];
const LOW_SIDE: Tip = [1.5, -1];
const DRAW_SIDE: Tip = [1, -1.5];
const DRAW: Tip = [0, -2];
const RIM = [FOLLOW, FOLLOW_SIDE, HIGH_SIDE, SIDE, LOW_SIDE, DRAW_SIDE, DRAW];

function createSweeps(
  speed: number,
  tips: Tip[],
  maxLeadingCushionCount = 0,
): Sweep[] {
  return tips.flatMap(([side, tipY]) =>
    (side === 0 ? [0] : [-side, side]).map(tipX => ({
      tipX,
      tipY,
      speed,
      maxLeadingCushionCount,
    })),
  );
}

/**
 * Each game's sweeps in three passes: the commonest strokes, which give the first ranked list;
 * the other ordinary strokes and banks; and the powerful ones, which complete the list.
 */
const SWEEP_PASSES: Record<Game, Sweep[][]> = {
  '3cushion': [
    [
      ...createSweeps(3, [PLAIN, HIGH_SIDE]),
      ...createSweeps(4, [PLAIN, FOLLOW_SIDE]),
    ],
    [
      ...createSweeps(3, [PLAIN, HIGH_SIDE], 6),
      ...createSweeps(2, [PLAIN, HIGH_SIDE]),
      ...createSweeps(2.5, [PLAIN, FOLLOW_SIDE, SIDE, LOW_SIDE]),
      ...createSweeps(3, [FOLLOW_SIDE, STUN_SIDE, DRAW]),
      ...createSweeps(3.5, [FOLLOW, SLIGHT_SIDE, SIDE, SOFT_DRAW_SIDE]),
      ...createSweeps(4, [HIGH_SIDE, STUN_SIDE, LOW_SIDE, DRAW]),
    ],
    [
      ...createSweeps(5, [STUN, SIDE, LOW_SIDE], 6),
      ...createSweeps(5, [FOLLOW, FOLLOW_SIDE], 3),
      ...createSweeps(4, [DRAW], 3),
      ...createSweeps(3.5, [SIDE], 3),
      ...createSweeps(4.5, [FOLLOW_SIDE, SIDE, DRAW_SIDE, SOFT_DRAW]),
      ...createSweeps(5, [
        ...RIM,
        SLIGHT_SIDE,
        STUN,
        STUN_SIDE,
        SOFT_DRAW_SIDE,
      ]),
    ],
  ],
  '4ball': [
    [
      ...createSweeps(2, [PLAIN, SOFT_DRAW]),
      ...createSweeps(3, [PLAIN, SOFT_DRAW, HIGH_SIDE]),
    ],
    [
      ...createSweeps(2.5, [PLAIN, HIGH_SIDE], 3),
      ...createSweeps(0.25, [PLAIN]),
      ...createSweeps(0.5, [PLAIN, SOFT_DRAW, HIGH_SIDE]),
      ...createSweeps(1, [PLAIN, SOFT_DRAW, DRAW]),
      ...createSweeps(1.5, [PLAIN, STUN, HIGH_SIDE]),
      ...createSweeps(2, [FOLLOW_SIDE]),
      ...createSweeps(2.5, [FOLLOW, SLIGHT_SIDE, STUN, SIDE, LOW_SIDE, DRAW]),
      ...createSweeps(3.5, [FOLLOW_SIDE, STUN, DRAW_SIDE]),
    ],
    [
      ...createSweeps(5, [FOLLOW_SIDE, LOW_SIDE], 6),
      ...createSweeps(3.5, [SIDE], 6),
      ...createSweeps(5, [DRAW], 3),
      ...createSweeps(3.5, [DRAW_SIDE], 3),
      ...createSweeps(5, [FOLLOW, SIDE], 2),
      ...createSweeps(2, [DRAW], 2),
      ...createSweeps(4, [FOLLOW, HIGH_SIDE, SIDE, LOW_SIDE, DRAW]),
      ...createSweeps(5, [
        ...RIM,
        SLIGHT_SIDE,
        STUN_SIDE,
        SOFT_DRAW,
        SOFT_DRAW_SIDE,
      ]),
    ],
  ],
};

/** Over a near cushion or ball the cue reaches only high tips, which the passes hold few of. */
const HIGH_TIP_SWEEPS: Record<Game, Sweep[]> = {
  '3cushion': [
    ...createSweeps(3, [FOLLOW, FOLLOW_SIDE], 4),
    ...[2, 3, 4].flatMap(speed => createSweeps(speed, [FOLLOW, [0.5, 1.5]])),
  ],
  '4ball': [
    ...createSweeps(2.5, [FOLLOW, FOLLOW_SIDE], 3),
    ...[0.5, 1, 1.5, 3].flatMap(speed =>
      createSweeps(speed, [FOLLOW, FOLLOW_SIDE]),
    ),
  ],
};

const MAX_CRAMPED_DISTANCE_MM = {cushion: 60, ball: 130};

export function getSweepPasses(layout: TableLayout): Sweep[][] {
  const [first, second, ...others] = SWEEP_PASSES[layout.game];
  const isCramped = findObstacles(layout).some(
    ({ballId, distance}) =>
      distance < MAX_CRAMPED_DISTANCE_MM[ballId ? 'ball' : 'cushion'],
  );
  return [
    first,
    isCramped ? [...HIGH_TIP_SWEEPS[layout.game], ...second] : second,
    ...others,
  ];
}
