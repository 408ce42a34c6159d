import type {RailLabels} from '@/domain/playback/markers';
import {getAimNumber} from '@/engine/notation/railScale';
import {
  DIAMOND_NUMBER_NAMES,
  type DiamondNumberName,
  type DiamondNumbers,
} from '@/engine/notation/types';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import type {Translate} from '../translator';

/** Start minus first rail may differ from the arrival by this much without remark. */
const SYSTEM_TOLERANCE_POINTS = 5;

function formatDiamondNumber(
  t: Translate,
  diamonds: DiamondNumbers,
  name: DiamondNumberName,
): string {
  return diamonds[name] < 0
    ? t('advice.diamonds.corner')
    : `${diamonds.approximate.includes(name) ? '≈' : ''}${diamonds[name]}`;
}

/** The five-and-half numbers, and how the line differs from the system. */
export function describeDiamonds(
  t: Translate,
  diamonds: DiamondNumbers,
): string {
  const numbers = t(
    'advice.diamonds.numbers',
    Object.fromEntries(
      DIAMOND_NUMBER_NAMES.map(name => [
        name,
        formatDiamondNumber(t, diamonds, name),
      ]),
    ),
  );
  const deviation = diamonds.arrival - (diamonds.start - diamonds.firstRail);
  return Math.abs(deviation) > SYSTEM_TOLERANCE_POINTS
    ? `${numbers} · ${t(deviation > 0 ? 'advice.diamonds.longer' : 'advice.diamonds.shorter')}`
    : numbers;
}

/** The numbers drawn on the rails. On a five-and-half bank the aim replaces the first rail. */
export function getRailLabels(
  t: Translate,
  {aim, railScale, diamonds}: DescribedShot,
): RailLabels {
  return {
    aim:
      aim.kind === 'rail'
        ? String(getAimNumber(aim, railScale!)).replace('-', '−')
        : undefined,
    // A line past the corner has a word instead of a number, which does not fit the rail.
    firstRail:
      diamonds && aim.kind === 'ball' && diamonds.firstRail >= 0
        ? formatDiamondNumber(t, diamonds, 'firstRail')
        : undefined,
    // A plain scale may be on the arrival's rail.
    arrival:
      diamonds && railScale?.isFiveAndHalf !== false
        ? formatDiamondNumber(t, diamonds, 'arrival')
        : undefined,
  };
}
