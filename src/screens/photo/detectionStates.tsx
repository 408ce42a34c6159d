import ImageOff from 'lucide-react-native/icons/image-off';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {EmptyState} from '@/components/ui/EmptyState';
import {useAnnouncement} from '@/components/ui/useAnnouncement';
import {GAME_BALL_IDS} from '@/engine/table/dimensions';
import type {Game} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {useStyles} from './styles';

export function DetectionProgress() {
  const t = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  useAnnouncement(t('photo.detecting'));
  return (
    <View style={styles.centered}>
      <ActivityIndicator
        size="large"
        color={colors.accentText}
        aria-label={t('photo.detecting')}
      />
      <AppText size="heading" bold centered>
        {t('photo.detecting')}
      </AppText>
    </View>
  );
}

interface DetectionFailureProps {
  cause: 'notFound' | 'unreadable';
  game: Game;
}

export function DetectionFailure({cause, game}: DetectionFailureProps) {
  const t = useTranslation();
  useAnnouncement(t('photo.failure'));
  return (
    <EmptyState
      icon={ImageOff}
      title={t('photo.failure')}
      message={t(`photo.failureHint.${cause}`, {
        game: t(`common.game.${game}`),
        ballCount: GAME_BALL_IDS[game].length,
      })}
    />
  );
}
