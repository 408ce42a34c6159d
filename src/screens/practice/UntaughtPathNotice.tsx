import {AppText} from '@/components/ui/AppText';
import {getTaughtSeed} from '@/domain/drills/course';
import type {RouteParams} from '@/features/navigation/routes';
import {useTranslation} from '@/i18n/useTranslation';
import {isTaughtRoute} from './isTaughtRoute';

/** Renders nothing unless `origin` is a drill and `path` does not follow its taught route. */
export function UntaughtPathNotice({
  layout,
  origin,
  path,
}: RouteParams['Practice']) {
  const t = useTranslation();
  const taughtSeed = getTaughtSeed(origin, layout.tableSize);
  if (!taughtSeed || isTaughtRoute(layout, taughtSeed, path)) {
    return null;
  }
  return (
    <AppText size="small" color="warning" centered>
      {t('practice.untaughtPath')}
    </AppText>
  );
}
