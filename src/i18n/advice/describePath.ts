import {getBallColor, type PlayerLayout} from '@/domain/layout';
import type {ShotDescription} from '@/engine/notation/describeShot';
import {getCushionKind, isCushionName} from '@/engine/table/dimensions';
import type {Translate} from '../translator';

/** The route's name among players. A shot that makes no point has none. */
export function getPathTitle(
  t: Translate,
  {
    shotPattern,
    isTwiceAround,
    isSafety,
    outcome,
  }: Partial<ShotDescription> & {isSafety?: boolean},
): string {
  // A shot that no cue can play keeps the pattern of its simulated route.
  if (!shotPattern || (outcome && outcome.kind !== 'scored')) {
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
