import {THICKNESS_STEP_COUNT, type BallAim} from '@/engine/notation/ballAim';
import type {Aim} from '@/engine/notation/instruction';
import {getAimNumber, type RailScale} from '@/engine/notation/railScale';
import type {Translate} from '../translator';

const STEPS_PER_EIGHTH = THICKNESS_STEP_COUNT / 8;
const EIGHTHS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];
const THIRDS: Partial<Record<number, string>> = {8: '1/3', 16: '2/3'};
const DEVIATIONS = ['thin', 'exact', 'thick'] as const;
const NAMED_STEPS: Partial<Record<number, 'veryThin' | 'nearlyFull' | 'full'>> =
  {1: 'veryThin', 23: 'nearlyFull', 24: 'full'};

/** Each of the 24 steps has its own words. */
export function describeThickness(t: Translate, {offset}: BallAim): string {
  const stepCount = THICKNESS_STEP_COUNT - Math.abs(offset);
  const name = NAMED_STEPS[stepCount];
  if (name) {
    return t(`advice.thickness.${name}`);
  }
  const third = THIRDS[stepCount];
  if (third) {
    return t('advice.thickness.exact', {fraction: third});
  }
  const eighthCount = Math.round(stepCount / STEPS_PER_EIGHTH);
  const deviation = DEVIATIONS[stepCount - STEPS_PER_EIGHTH * eighthCount + 1];
  return t(`advice.thickness.${deviation}`, {
    fraction: EIGHTHS[eighthCount - 1],
  });
}

export function describeSide(t: Translate, {offset}: BallAim): string {
  return t(offset > 0 ? 'advice.side.left' : 'advice.side.right');
}

/** The thickness and side, or the number on `railScale`, which a rail aim requires. */
export function describeAim(
  t: Translate,
  {aim, railScale}: {aim: Aim; railScale?: RailScale},
): string {
  if (aim.kind === 'rail') {
    const number = getAimNumber(aim, railScale!);
    return number < 0
      ? t('advice.pastCorner', {number: -number})
      : String(number);
  }
  const thickness = describeThickness(t, aim);
  return aim.offset === 0
    ? thickness
    : t('advice.thicknessAndSide', {thickness, side: describeSide(t, aim)});
}
