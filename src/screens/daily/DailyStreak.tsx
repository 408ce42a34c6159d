import Flame from 'lucide-react-native/icons/flame';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE} from '@/theme/tokens';
import {styles} from './styles';

interface DailyStreakProps {
  streak: number;
  /** Fills the flame. */
  isPlayed: boolean;
}

export function DailyStreak({streak, isPlayed}: DailyStreakProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('daily.streak')}: ${streak}`}
      style={styles.streak}>
      <View style={styles.streakValue}>
        <Flame
          size={FONT_SIZE.title}
          color={streak > 0 ? colors.warning : colors.textSecondary}
          fill={isPlayed ? colors.warning : 'none'}
        />
        <AppText size="title" bold compact>
          {streak}
        </AppText>
      </View>
      <AppText size="caption" color="textSecondary" compact>
        {t('daily.streak')}
      </AppText>
    </View>
  );
}
