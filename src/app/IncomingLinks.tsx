import {useEffect, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Sheet} from '@/components/ui/Sheet';
import {useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import {decodeShareCode, type DecodedShare} from '@/domain/share/shareCode';
import {extractShareCode} from '@/domain/share/shareLink';
import {useTranslation} from '@/i18n/useTranslation';
import {useAppNavigation} from '@/features/navigation/routes';
import {useServices} from '@/services/ServicesContext';
import type {Links} from '@/services/types';

/** A device keeps reporting the link that started the app; recovery from a crash must not reopen it. */
const startedLinkServices = new WeakSet<Links>();

/** Shows the layout of a link that starts or reaches the app. On a fresh install it waits for onboarding. */
export function IncomingLinks() {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const {links} = useServices();
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);
  const [share, setShare] = useState<DecodedShare | null>(null);

  useEffect(() => {
    const receiveUrl = (url: string | null) =>
      url && setShare(decodeShareCode(extractShareCode(url)));
    if (!startedLinkServices.has(links)) {
      startedLinkServices.add(links);
      links
        .getInitialUrl()
        .then(receiveUrl, () => setShare({error: 'damaged'}));
    }
    return links.subscribe(receiveUrl);
  }, [links]);

  useEffect(() => {
    if (isOnboarded && share && 'layout' in share) {
      navigation.navigate('SharedLayout', {
        layout: share.layout,
        shot: share.shot,
      });
      setShare(null);
    }
  }, [isOnboarded, navigation, share]);

  if (!share || !('error' in share)) {
    return null;
  }
  return (
    <Sheet title={t('share.linkError.title')} onClose={() => setShare(null)}>
      <AppText color="textSecondary">
        {t(`share.linkError.${share.error}`)}
      </AppText>
    </Sheet>
  );
}
