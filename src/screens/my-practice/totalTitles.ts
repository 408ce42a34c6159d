import type {AttemptTotal} from '@/domain/practice/statistics';
import {getPathTitle} from '@/i18n/advice/describePath';
import type {Translate} from '@/i18n/translator';

export function getSubtotalTitle(t: Translate, {route}: AttemptTotal): string {
  return route
    ? getPathTitle(t, route)
    : t('practice.statistics.unnamedRoutes');
}

/** The path type and its only route. The type is omitted if it is `other` or part of the route's name. */
export function getCategoryTitle(
  t: Translate,
  {pathType, route}: AttemptTotal,
): string {
  const typeTitle = t(`advice.type.${pathType}`);
  if (!route) {
    return typeTitle;
  }
  const routeTitle = getPathTitle(t, route);
  return pathType === 'other' ||
    routeTitle.toLowerCase().includes(typeTitle.toLowerCase())
    ? routeTitle
    : `${typeTitle} · ${routeTitle}`;
}
