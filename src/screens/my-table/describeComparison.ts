import type {TableComparison} from '@/engine/calibration/compareTables';
import type {Translate} from '@/i18n/translator';

const FRACTION_NAMES = ['quarter', 'half', 'threeQuarters'] as const;
const CHANGE_NAMES = ['less', 'same', 'more'] as const;

function describeLength(t: Translate, quarterCount: number): string {
  if (quarterCount === 0) {
    return t('myTable.result.length.same');
  }
  const magnitude = Math.abs(quarterCount);
  return t(`myTable.result.length.${quarterCount > 0 ? 'long' : 'short'}`, {
    distance:
      magnitude <= FRACTION_NAMES.length
        ? t(`myTable.result.fractions.${FRACTION_NAMES[magnitude - 1]}`)
        : t('advice.diamondCount', {count: Math.floor(magnitude / 2) / 2}),
  });
}

/** One sentence each for length and spin, and one for the cushions if they differ. */
export function describeComparison(
  t: Translate,
  {lengthQuarterCount, spinSign, reboundSign}: TableComparison,
): string[] {
  return [
    describeLength(t, lengthQuarterCount),
    t(`myTable.result.spin.${CHANGE_NAMES[spinSign + 1]}`),
    ...(reboundSign === 0
      ? []
      : [t(`myTable.result.rebound.${reboundSign > 0 ? 'more' : 'less'}`)]),
  ];
}
