import {countAimSteps} from '@/domain/adjust/aimSteps';
import {countCueActionSteps} from '@/engine/notation/cueAction';
import type {Aim} from '@/engine/notation/instruction';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import type {Translate} from '../translator';
import {describeAim} from './describeAim';

/** The names of a decrease and of an increase in each value. */
const DIRECTION_NAMES = {
  thickness: ['thinner', 'thicker'],
  aim: ['aimRight', 'aimLeft'],
  tipY: ['tipLower', 'tipHigher'],
  tipX: ['tipLeft', 'tipRight'],
  speed: ['slower', 'faster'],
} as const;

function describeSteps(
  t: Translate,
  name: keyof typeof DIRECTION_NAMES,
  stepCount: number,
): string[] {
  return stepCount === 0
    ? []
    : [
        t(`advice.correction.${DIRECTION_NAMES[name][stepCount < 0 ? 0 : 1]}`, {
          steps: t('advice.correction.stepCount', {count: Math.abs(stepCount)}),
        }),
      ];
}

/** A new target or side is named in full, since steps alone would not identify it. */
function describeAimChange(
  t: Translate,
  from: Aim,
  to: DescribedShot,
): string[] {
  const stepCount = countAimSteps(from, to.aim);
  if (
    stepCount === undefined ||
    (from.kind === 'ball' && from.offset === 0 && stepCount !== 0)
  ) {
    return [describeAim(t, to)];
  }
  return from.kind === 'rail'
    ? describeSteps(t, 'aim', stepCount)
    : describeSteps(t, 'thickness', -Math.sign(from.offset) * stepCount);
}

/** What Make it score changed, or that it found no `correctedShot`. */
export function describeCorrection(
  t: Translate,
  missedShot: DescribedShot,
  correctedShot?: DescribedShot,
): string {
  if (!correctedShot) {
    return t('advice.correction.notFound');
  }
  const stepCounts = countCueActionSteps(missedShot, correctedShot);
  const changes = [
    ...describeAimChange(t, missedShot.aim, correctedShot),
    ...(['tipY', 'tipX', 'speed'] as const).flatMap(name =>
      describeSteps(t, name, stepCounts[name]),
    ),
  ];
  return t('advice.correction.summary', {changes: changes.join(', ')});
}
