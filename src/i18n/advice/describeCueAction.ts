import {getClockPosition} from '@/engine/notation/clockNotation';
import type {TipPosition} from '@/engine/notation/cueAction';
import {getRollDiamonds} from '@/engine/notation/rollDistance';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import type {TableLayout} from '@/engine/table/types';
import type {Translate} from '../translator';

/** A stroke with no draw, punch or follow is worded by the first of these speeds that it reaches. */
const PLAIN_STROKES = [
  {minSpeed: 4, name: 'firm'},
  {minSpeed: 3, name: 'steady'},
  {minSpeed: 1, name: 'smooth'},
  {minSpeed: 0, name: 'soft'},
] as const;

/** Each language's text uses the notation of its players: offsets, or a clock direction with tips. */
export function describeTip(t: Translate, {tipX, tipY}: TipPosition): string {
  if (tipX === 0 && tipY === 0) {
    return t('advice.tip.center');
  }
  const describeOffset = (direction: string, tips: number) =>
    t('advice.tip.offset', {direction, count: Math.abs(tips)});
  const offsets = [
    tipY &&
      describeOffset(
        t(tipY > 0 ? 'advice.tip.upper' : 'advice.tip.lower'),
        tipY,
      ),
    tipX &&
      describeOffset(
        t(tipX > 0 ? 'advice.side.right' : 'advice.side.left'),
        tipX,
      ),
  ];
  const {halfHours, tips} = getClockPosition({tipX, tipY});
  const clockDirection = t(
    halfHours % 2 ? 'advice.tip.halfHour' : 'advice.tip.hour',
    {
      hour: Math.floor(halfHours / 2) || 12,
    },
  );
  return t('advice.tip.position', {
    offsets: offsets.filter(Boolean).join(', '),
    clock: describeOffset(clockDirection, tips),
  });
}

export function describeStroke(
  t: Translate,
  {stroke, speed}: DescribedShot,
): string {
  const name =
    stroke === 'smooth'
      ? PLAIN_STROKES.find(({minSpeed}) => speed >= minSpeed)!.name
      : stroke;
  return t(`advice.stroke.${name}`);
}

/** The smallest printed distance. */
export const MIN_DIAMOND_COUNT = 0.5;

/** To the nearest half diamond. */
function roundDiamondCount(diamondCount: number): number {
  return Math.max(MIN_DIAMOND_COUNT, Math.round(2 * diamondCount) / 2);
}

export function describeDiamondCount(
  t: Translate,
  diamondCount: number,
): string {
  return t('advice.diamondCount', {count: roundDiamondCount(diamondCount)});
}

/** The printed distance that the cue ball would roll with its tip. Undefined from speed 1 up. */
export function getSoftRollDiamonds(
  layout: TableLayout,
  describedShot: DescribedShot,
): number | undefined {
  return describedShot.speed < 1
    ? roundDiamondCount(
        getRollDiamonds(layout, describedShot.profile, describedShot),
      )
    : undefined;
}

export function describeRollDistance(
  t: Translate,
  diamondCount: number,
): string {
  return t('advice.rollDistance', {
    distance: describeDiamondCount(t, diamondCount),
  });
}

/** The level or, below level 1, the distance. */
export function describeSpeed(
  t: Translate,
  layout: TableLayout,
  describedShot: DescribedShot,
): string {
  const rollDiamonds = getSoftRollDiamonds(layout, describedShot);
  return rollDiamonds
    ? describeRollDistance(t, rollDiamonds)
    : t('advice.speed', {speed: describedShot.speed});
}
