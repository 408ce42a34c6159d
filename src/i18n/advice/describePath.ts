import {getBallColor, type PlayerLayout} from '@/domain/layout';
import type {Path} from '@/engine';
import type {ShotNotation} from '@/engine/notation/types';
import {getCushionKind, isCushionName} from '@/engine/table/dimensions';
import type {Translate} from '../translator';

/** The route's name among players. */
export function getPathTitle(
  t: Translate,
  {
    shotPattern,
    isTwiceAround,
  }: Pick<ShotNotation, 'shotPattern' | 'isTwiceAround'>,
): string {
  const name = t(`advice.pattern.${shotPattern}`);
  return isTwiceAround ? t('advice.twiceAround', {name}) : name;
}

/** A probability as a whole percentage. An estimate never claims 0% or 100%. */
export function formatEstimate(probability: number): string {
  const percentage = Math.round(probability * 100);
  return percentage < 1 ? '<1%' : `${Math.min(percentage, 99)}%`;
}

/** The cue ball's contacts in order, for screen readers. */
export function describeRoute(
  t: Translate,
  {cueColor}: PlayerLayout,
  path: Path,
): string {
  const contacts = path.contacts.map(({target}) =>
    isCushionName(target)
      ? t(`advice.cushion.${getCushionKind(target)}`)
      : t(`advice.ball.${getBallColor(target, cueColor)}`),
  );
  return t('advice.route', {
    name: getPathTitle(t, path),
    contacts: contacts.join(', '),
  });
}

/** The success estimate and the difficulty for the user's handicap. */
export function describeChances(
  t: Translate,
  {successEst, difficultyBand}: Path,
): string {
  return `${t('advice.success', {estimate: formatEstimate(successEst)})} · ${t(`advice.band.${difficultyBand}`)}`;
}
