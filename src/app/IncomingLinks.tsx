import {useEffect, useMemo} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Sheet} from '@/components/ui/Sheet';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {linkHandled, linkReceived} from '@/data/links/pendingLinkSlice';
import {selectSettings} from '@/data/settings/settingsSlice';
import {decodeShareCode} from '@/domain/share/shareCode';
import {useAppNavigation} from '@/features/navigation/routes';
import {useTranslation} from '@/i18n/useTranslation';
import {useServices} from '@/services/ServicesContext';

/**
 * Stores each link that starts or reaches the app. It must mount once per React root: a new Android
 * activity reports its link only as the initial URL, and crash recovery must not read that URL again.
 */
export function LinkReceiver() {
  const dispatch = useAppDispatch();
  const {links} = useServices();
  useEffect(() => {
    const receiveUrl = (url: string) => dispatch(linkReceived(url));
    links.getInitialUrl().then(
      url => url && receiveUrl(url),
      () => receiveUrl(''),
    );
    return links.subscribe(receiveUrl);
  }, [dispatch, links]);
  return null;
}

/** Opens the pending link after onboarding, or shows its error. */
export function IncomingLinks() {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);
  const code = useAppSelector(state => state.pendingLink);
  const share = useMemo(
    () => (code === null ? null : decodeShareCode(code)),
    [code],
  );

  useEffect(() => {
    if (isOnboarded && share && 'layout' in share) {
      navigation.navigate('SharedLayout', {
        layout: share.layout,
        shot: share.shot,
      });
      dispatch(linkHandled());
    }
  }, [dispatch, isOnboarded, navigation, share]);

  if (!share || !('error' in share)) {
    return null;
  }
  return (
    <Sheet
      title={t('share.linkError.title')}
      onClose={() => dispatch(linkHandled())}>
      <AppText color="textSecondary">
        {t(`share.linkError.${share.error}`)}
      </AppText>
    </Sheet>
  );
}
