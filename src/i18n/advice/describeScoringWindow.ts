import type {ScoringWindow} from '@/engine';
import type {Aim} from '@/engine/notation/instruction';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import type {Translate} from '../translator';
import {describeAim, describeThickness} from './describeAim';
import {describeOutcome} from './describeOutcome';

/** The aim steps that score. The side is named only when the range crosses a full hit. */
export function describeScoringWindow(
  t: Translate,
  {railScale}: DescribedShot,
  [first, second]: ScoringWindow,
): string {
  const isOneSided =
    first.aim.kind === 'ball' &&
    second.aim.kind === 'ball' &&
    first.aim.offset * second.aim.offset >= 0;
  const describeEnd = (aim: Aim) =>
    isOneSided && aim.kind === 'ball'
      ? describeThickness(t, aim)
      : describeAim(t, {aim, railScale});
  const from = describeEnd(first.aim);
  const to = describeEnd(second.aim);
  return from === to
    ? t('advice.window.single', {aim: from})
    : t('advice.window.range', {from, to});
}

/** The miss beyond the end of a scoring window at `endIndex`. */
export function describeMiss(
  t: Translate,
  miss: DescribedShot,
  endIndex: number,
): string {
  const cause =
    miss.aim.kind === 'rail'
      ? t('advice.window.missedAim', {aim: describeAim(t, miss)})
      : t(endIndex === 0 ? 'advice.window.thinner' : 'advice.window.thicker');
  return `${cause}: ${describeOutcome(t, miss.outcome)}`;
}
