import Star from 'lucide-react-native/icons/star';
import {StyleSheet, View} from 'react-native';
import {STAR_RUNS} from '@/domain/practice/stars';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';

/** A drill's stars: earned ones are filled and the others are outlines. */
export function StarRating({stars, size = 16}: {stars: number; size?: number}) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('practice.stars', {stars, maxStars: STAR_RUNS.length})}
      style={styles.row}>
      {STAR_RUNS.map((run, index) => (
        <Star
          key={run}
          size={size}
          color={index < stars ? colors.warning : colors.textSecondary}
          fill={index < stars ? colors.warning : 'none'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
