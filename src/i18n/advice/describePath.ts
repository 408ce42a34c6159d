import {getBallColor, type PlayerLayout} from '@/domain/layout';
import type {ShotDescription} from '@/engine/notation/describeShot';
import type {RouteName} from '@/engine/notation/types';
import {getCushionKind, isCushionName} from '@/engine/table/dimensions';
import type {Translate} from '../translator';

/** The route's name among players. A shot that makes no point has none. */
export function getPathTitle(
  t: Translate,
  {
    shotPattern,
    isTwiceAround,
    isSafety,
  }: Partial<RouteName> & {isSafety?: boolean},
): string {
  if (!shotPattern) {
    return t(isSafety ? 'advice.safety' : 'advice.ownShot');
  }
  const name = t(`advice.pattern.${shotPattern}`);
  return isTwiceAround ? t('advice.twiceAround', {name}) : name;
}

/** The cue ball's contacts in order, for screen readers. */
export function describeRoute(
  t: Translate,
  {cueColor}: PlayerLayout,
  description: ShotDescription,
): string {
  const contacts = description.contacts.map(({target}) =>
    isCushionName(target)
      ? t(`advice.cushion.${getCushionKind(target)}`)
      : t(`advice.ball.${getBallColor(target, cueColor)}`),
  );
  return t('advice.route', {
    name: getPathTitle(t, description),
    contacts: contacts.join(', '),
  });
}
