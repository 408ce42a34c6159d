import {findObstacles} from '../skill/cueClearance';
import type {Game, TableLayout} from '../table/types';
import type {Sweep} from './sweep';

/** Tips of side and of height. Each is swept with left and with right side. */
type Tip = readonly [tipX: number, tipY: number];

const PLAIN: Tip = [0, 1];
const SLIGHT_SIDE: Tip = [0.5, 1];
const STUN: Tip = [0, 0];
const STUN_SIDE: Tip = [1, 0];
const SLIGHT_DRAW_SIDE: Tip = [0.5, -0.5];
const SOFT_DRAW: Tip = [0, -1];
const SOFT_DRAW_SIDE: Tip = [1, -1];

// The rim of the tip circle, from the top down. The routes that few cue actions reach need these.
const FOLLOW: Tip = [0, 2];
const FOLLOW_SIDE: Tip = [1, 1.5];
const HIGH_SIDE: Tip = [1.5, 1];
const SIDE: Tip = [2, 0];
const LOW_SIDE: Tip = [1.5, -1];
const DRAW_SIDE: Tip = [1, -1.5];
const DRAW: Tip = [0, -2];

const CLOSE_DISTANCE_MM = 300;
const NEAR_DISTANCE_MM = 850;

function createSweeps(
  speed: number,
  tips: Tip[],
  limits: Partial<Sweep> = {},
): Sweep[] {
  return tips.flatMap(([side, tipY]) =>
    (side === 0 ? [0] : [-side, side]).map(tipX => ({
      tipX,
      tipY,
      speed,
      maxLeadingCushionCount: 0,
      ...limits,
    })),
  );
}

/** For the cue actions that yield playable routes only off a near ball. */
function createNearSweeps(speed: number, tips: Tip[]): Sweep[] {
  return createSweeps(speed, tips, {maxDistanceMm: NEAR_DISTANCE_MM});
}

function createBankSweeps(
  speed: number,
  tips: Tip[],
  maxLeadingCushionCount: number,
  maxDistanceMm?: number,
): Sweep[] {
  return createSweeps(speed, tips, {maxLeadingCushionCount, maxDistanceMm});
}

/**
 * Each game's sweeps in three passes: the commonest cue actions, which produce the first ranked list;
 * the other ordinary ones and banks; and the powerful ones, which complete the list. They were
 * chosen to cover the most playable routes of a dense sweep at the least cost.
 */
const SWEEP_PASSES: Record<Game, Sweep[][]> = {
  '3cushion': [
    [
      ...createSweeps(3, [PLAIN, HIGH_SIDE]),
      ...createSweeps(4, [PLAIN, FOLLOW_SIDE]),
    ],
    [
      ...createBankSweeps(2.5, [PLAIN], 3),
      ...createBankSweeps(3, [HIGH_SIDE], 4),
      ...createSweeps(2, [PLAIN, HIGH_SIDE]),
      ...createSweeps(2.5, [FOLLOW_SIDE, STUN_SIDE]),
      ...createSweeps(3, [SIDE]),
      ...createSweeps(3.5, [FOLLOW, SLIGHT_SIDE, LOW_SIDE]),
      ...createSweeps(4, [HIGH_SIDE, STUN_SIDE]),
      ...createNearSweeps(3, [DRAW, SOFT_DRAW_SIDE]),
    ],
    [
      ...createBankSweeps(5, [SIDE, LOW_SIDE], 5),
      ...createBankSweeps(5, [FOLLOW, DRAW], 3),
      ...createBankSweeps(5, [PLAIN, FOLLOW_SIDE], 2),
      ...createBankSweeps(5, [STUN], 5, NEAR_DISTANCE_MM),
      ...createBankSweeps(3.5, [SIDE], 3),
      ...createBankSweeps(4, [FOLLOW, HIGH_SIDE], 5, CLOSE_DISTANCE_MM),
      ...createBankSweeps(2.5, [LOW_SIDE], 3, CLOSE_DISTANCE_MM),
      ...createSweeps(4.5, [SLIGHT_DRAW_SIDE]),
      ...createSweeps(5, [FOLLOW, FOLLOW_SIDE, SIDE, SOFT_DRAW_SIDE]),
      ...createNearSweeps(4, [SIDE, LOW_SIDE, DRAW]),
      ...createNearSweeps(4.5, [DRAW_SIDE]),
      ...createNearSweeps(5, [
        HIGH_SIDE,
        LOW_SIDE,
        DRAW_SIDE,
        DRAW,
        SLIGHT_SIDE,
        STUN,
        STUN_SIDE,
      ]),
    ],
  ],
  '4ball': [
    [
      ...createSweeps(2, [PLAIN, SOFT_DRAW]),
      ...createSweeps(3, [PLAIN, SOFT_DRAW, HIGH_SIDE]),
    ],
    [
      ...createBankSweeps(2.5, [PLAIN, HIGH_SIDE], 3),
      ...createNearSweeps(0.25, [PLAIN]),
      ...createNearSweeps(0.5, [PLAIN, SOFT_DRAW, HIGH_SIDE]),
      ...createNearSweeps(1, [SOFT_DRAW, DRAW]),
      ...createSweeps(1, [PLAIN]),
      ...createSweeps(1.5, [PLAIN, STUN, HIGH_SIDE]),
      ...createSweeps(2, [FOLLOW_SIDE]),
      ...createSweeps(2.5, [FOLLOW, STUN, SIDE, SOFT_DRAW_SIDE, DRAW]),
      ...createSweeps(3.5, [FOLLOW_SIDE, STUN]),
    ],
    [
      ...createBankSweeps(5, [SIDE, DRAW], 3),
      ...createBankSweeps(5, [FOLLOW], 2),
      ...createBankSweeps(3.5, [FOLLOW_SIDE, SIDE], 1),
      ...createBankSweeps(5, [PLAIN, STUN_SIDE], 5, NEAR_DISTANCE_MM),
      ...createBankSweeps(5, [HIGH_SIDE, DRAW_SIDE], 2, NEAR_DISTANCE_MM),
      ...createBankSweeps(3.5, [SIDE], 5, CLOSE_DISTANCE_MM),
      ...createBankSweeps(1.5, [PLAIN], 3, CLOSE_DISTANCE_MM),
      ...createSweeps(4, [FOLLOW, SIDE, DRAW]),
      ...createSweeps(5, [
        FOLLOW,
        SIDE,
        DRAW_SIDE,
        DRAW,
        STUN_SIDE,
        SLIGHT_DRAW_SIDE,
      ]),
      ...createNearSweeps(4, [SLIGHT_SIDE, LOW_SIDE]),
      ...createNearSweeps(5, [HIGH_SIDE, SOFT_DRAW_SIDE]),
    ],
  ],
};

/** Over a near cushion or ball the cue reaches only high tips, which are rare in SWEEP_PASSES. */
const HIGH_TIP_SWEEPS: Record<Game, Sweep[]> = {
  '3cushion': [
    ...createBankSweeps(3, [FOLLOW, FOLLOW_SIDE], 4),
    ...[2, 3, 4].flatMap(speed => createSweeps(speed, [FOLLOW, [0.5, 1.5]])),
  ],
  '4ball': [
    ...createBankSweeps(3, [FOLLOW, FOLLOW_SIDE], 4),
    ...[0.5, 1, 1.5, 3].flatMap(speed =>
      createSweeps(speed, [FOLLOW, FOLLOW_SIDE]),
    ),
  ],
};

const MAX_OBSTRUCTION_DISTANCE_MM = {cushion: 60, ball: 130};

export function getSweepPasses(layout: TableLayout): Sweep[][] {
  const [first, second, ...others] = SWEEP_PASSES[layout.game];
  const isObstructed = findObstacles(layout).some(
    ({ballId, distance}) =>
      distance < MAX_OBSTRUCTION_DISTANCE_MM[ballId ? 'ball' : 'cushion'],
  );
  return [
    first,
    isObstructed ? [...HIGH_TIP_SWEEPS[layout.game], ...second] : second,
    ...others,
  ];
}
