import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import {ActivityIndicator} from 'react-native';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {useTapGuard} from '@/components/ui/useTapGuard';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {useOpenUrl} from '@/features/external-links/useOpenUrl';
import {PromotionIcon} from '@/components/PromotionIcon';
import {styles} from './styles';
import {useMoreGamesViewModel} from './useMoreGamesViewModel';

function GameList() {
  const t = useTranslation();
  const {colors} = useTheme();
  const openUrl = useOpenUrl();
  const {games, status, canRetry, retryFetch} = useMoreGamesViewModel();
  useTapGuard(status);

  if (games.length > 0) {
    return games.map(({name, url, icon}, index) => (
      <ListRow
        key={index}
        role="link"
        title={name}
        leading={<PromotionIcon uri={icon} />}
        trailingIcon={ExternalLink}
        onPress={() => openUrl(url)}
      />
    ));
  }
  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('share.moreGames.loading')}
        size="large"
        color={colors.accentText}
        style={styles.spinner}
      />
    );
  }
  if (status === 'loaded') {
    return (
      <EmptyState
        icon={Gamepad2}
        title={t('share.moreGames.empty')}
        message={t('share.moreGames.emptyHint')}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={t('share.moreGames.unavailable')}
      message={canRetry ? t('share.moreGames.unavailableHint') : undefined}>
      {canRetry && (
        <Button
          variant="primary"
          label={t('common.retry')}
          onPress={retryFetch}
        />
      )}
    </EmptyState>
  );
}

export function MoreGamesScreen() {
  const t = useTranslation();
  return (
    <Screen title={t('settings.menu.moreGames')} scrollable>
      <GameList />
    </Screen>
  );
}
