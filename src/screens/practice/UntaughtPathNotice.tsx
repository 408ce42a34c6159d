import {AppText} from '@/components/ui/AppText';
import {getDrillProblem} from '@/domain/drills/course';
import {isSeedPath} from '@/engine';
import type {RouteParams} from '@/features/navigation/routes';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';

/** Names the route that the drill teaches if `path` has another. Renders nothing otherwise. */
export function UntaughtPathNotice({origin, path}: RouteParams['Practice']) {
  const t = useTranslation();
  if (origin.source !== 'drill' || isSeedPath(path)) {
    return null;
  }
  return (
    <AppText size="small" color="warning" centered>
      {t('practice.untaughtPath', {
        name: getPathTitle(t, getDrillProblem(origin.problemId)),
      })}
    </AppText>
  );
}
