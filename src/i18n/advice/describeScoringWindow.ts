import type {MissExplanation} from '@/domain/playback/missExplanation';
import {formatThickness, getRangeDenominator} from '@/domain/thickness';
import {BALL_RADIUS} from '@/engine/table/dimensions';
import type {Game} from '@/engine/table/types';
import type {Translate} from '../translator';

/** The range of hits, or of aim points, that scores. */
export function describeScoringWindow(
  t: Translate,
  game: Game,
  {edges: [first, second]}: MissExplanation,
): string {
  if (first.aimPoint && second.aimPoint) {
    const numbers = [first.aimPoint.edgeNumber, second.aimPoint.edgeNumber];
    return t('advice.window.aim', {
      from: Math.min(...numbers).toFixed(1),
      to: Math.max(...numbers).toFixed(1),
    });
  }
  const thicknesses = [first.thickness ?? 0, second.thickness ?? 0];
  const crossesFullBall = first.side !== second.side;
  const rangeWidth = crossesFullBall
    ? 2 - thicknesses[0] - thicknesses[1]
    : Math.abs(thicknesses[1] - thicknesses[0]);
  const width = (rangeWidth * 2 * BALL_RADIUS[game]).toFixed(1);
  const denominator = getRangeDenominator(rangeWidth);
  if (denominator === null) {
    return t('advice.window.narrow', {width});
  }
  const [from, to] = [first, second].map(({side}, index) => {
    const fraction = formatThickness(thicknesses[index], denominator);
    return crossesFullBall
      ? t('advice.picture.hitValue', {fraction, side: t(`advice.side.${side}`)})
      : fraction;
  });
  return t('advice.window.thickness', {from, to, width});
}

export function describeMisses(
  t: Translate,
  {misses}: MissExplanation,
): string[] {
  return misses.map(({aimPoint, hasKiss}, index) => {
    const miss = aimPoint
      ? t('advice.window.missedAim', {number: aimPoint.edgeNumber.toFixed(1)})
      : t(index === 0 ? 'advice.window.thinner' : 'advice.window.thicker');
    return hasKiss ? t('advice.window.kiss', {miss}) : miss;
  });
}
