import {AppText} from '@/components/ui/AppText';
import {isSeedPath} from '@/engine';
import type {RouteParams} from '@/features/navigation/routes';
import {useTranslation} from '@/i18n/useTranslation';

/** Renders nothing unless `origin` is a drill and `path` is not its taught path. */
export function UntaughtPathNotice({origin, path}: RouteParams['Practice']) {
  const t = useTranslation();
  if (origin.source !== 'drill' || isSeedPath(path)) {
    return null;
  }
  return (
    <AppText size="small" color="warning" centered>
      {t('practice.untaughtPath')}
    </AppText>
  );
}
