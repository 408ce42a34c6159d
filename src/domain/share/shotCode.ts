import {MAX_AIM_OFFSET} from '@/engine/notation/ballAim';
import {
  isWithinMiscueLimit,
  MAXIMUM_TIPS,
  SPEED_LEVELS,
  TIP_STEP,
  type CueAction,
} from '@/engine/notation/cueAction';
import {
  createAim,
  createInstruction,
  getAimFields,
  type Aim,
  type AimFields,
} from '@/engine/notation/instruction';
import {FINE_STEP_POINTS, isOnRectangle} from '@/engine/notation/railAim';
import type {TableProfile} from '@/engine/physics/tableProfile';
import {
  describeInstruction,
  type DescribedShot,
} from '@/engine/skill/describeInstruction';
import {GAME_BALL_IDS, isCushionName} from '@/engine/table/dimensions';
import type {Game, TableLayout} from '@/engine/table/types';
import type {PlayerLayout} from '../layout';
import {decodeInteger, decodeIntegers, encodeInteger} from './base36';

/** A ranked path, a safety or, with neither `rank` nor `isSafety`, a player's own shot. */
export interface SharedShot extends DescribedShot {
  /** For the sender's handicap. */
  rank?: number;
  isSafety?: boolean;
}

/** Returns null when a field is out of range. */
export type ShotDecoder = (
  digits: string,
  layout: PlayerLayout,
  profile: TableProfile,
) => {layout: PlayerLayout; shot: SharedShot} | null;

/** Sent links hold an index into this list, so its order is fixed. */
const AIM_TARGETS = [
  'obj1',
  'obj2',
  'red2',
  'left',
  'right',
  'bottom',
  'top',
] as const;
/** Added to an aim's signed step count. */
const AIM_STEP_OFFSET = 36;
const SPEED_STEPS_PER_LEVEL = 4;
const SAFETY_DIGITS = 'zz';

export function encodeShot({
  aim,
  tipX,
  tipY,
  speed,
  rank = 0,
  isSafety,
}: SharedShot): string {
  const [target, value] = getAimFields(aim);
  return [
    encodeInteger(
      AIM_TARGETS.findIndex(name => name === target),
      1,
    ),
    encodeInteger(AIM_STEP_OFFSET + value / getAimStep(target), 2),
    encodeInteger(SPEED_STEPS_PER_LEVEL * speed, 1),
    ...[tipX, tipY].map(tips =>
      encodeInteger((tips + MAXIMUM_TIPS) / TIP_STEP, 1),
    ),
    isSafety ? SAFETY_DIGITS : encodeInteger(rank, 2),
  ].join('');
}

function getAimStep(target: AimFields[0]): number {
  return isCushionName(target) ? FINE_STEP_POINTS : 1;
}

function decodeAim(digits: string, {game, tableSize}: TableLayout): Aim | null {
  const target = AIM_TARGETS.at(decodeInteger(digits[0]));
  if (!target) {
    return null;
  }
  const aim = createAim(
    target,
    (decodeInteger(digits.slice(1)) - AIM_STEP_OFFSET) * getAimStep(target),
  );
  const isValid =
    aim.kind === 'rail'
      ? isOnRectangle(tableSize, aim)
      : GAME_BALL_IDS[game].includes(aim.ballId) &&
        Math.abs(aim.offset) <= MAX_AIM_OFFSET;
  return isValid ? aim : null;
}

export function decodeCueAction(
  digits: string,
  game: Game,
  speedStepsPerLevel: number,
): CueAction | null {
  const [speedStepCount, ...tipStepCounts] = decodeIntegers(digits, 1);
  const [tipX, tipY] = tipStepCounts.map(
    stepCount => stepCount * TIP_STEP - MAXIMUM_TIPS,
  );
  const cueAction = {tipX, tipY, speed: speedStepCount / speedStepsPerLevel};
  return SPEED_LEVELS[game].includes(cueAction.speed) &&
    isWithinMiscueLimit(cueAction)
    ? cueAction
    : null;
}

export const decodeShot: ShotDecoder = (digits, layout, profile) => {
  const aim = decodeAim(digits.slice(0, 3), layout);
  const cueAction = decodeCueAction(
    digits.slice(3, 6),
    layout.game,
    SPEED_STEPS_PER_LEVEL,
  );
  if (!aim || !cueAction) {
    return null;
  }
  const rankDigits = digits.slice(6);
  const shot = Object.assign(
    describeInstruction(layout, profile, createInstruction(aim, cueAction)),
    rankDigits === SAFETY_DIGITS
      ? {isSafety: true}
      : {rank: decodeInteger(rankDigits) || undefined},
  );
  return {layout, shot};
};
