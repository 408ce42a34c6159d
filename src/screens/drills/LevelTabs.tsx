import Star from 'lucide-react-native/icons/star';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Touchable} from '@/components/ui/Touchable';
import type {DrillLevel} from '@/domain/drills/drillProblem';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE} from '@/theme/tokens';
import {useStyles} from './styles';
import type {LevelProgress} from './useDrillsViewModel';

interface LevelTabsProps {
  levels: LevelProgress[];
  selectedLevel: DrillLevel;
  onSelect: (level: DrillLevel) => void;
}

export function LevelTabs({levels, selectedLevel, onSelect}: LevelTabsProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View role="tablist" aria-label={t('drills.levels')} style={styles.tabs}>
      {levels.map(({level, stars, maxStars}) => {
        const isSelected = level === selectedLevel;
        const name = t(`drills.level.${level}`);
        const starColor = stars > 0 ? colors.warning : colors.textSecondary;
        return (
          <Touchable
            key={level}
            role="tab"
            aria-selected={isSelected}
            accessibilityHint={t('practice.stars', {stars, maxStars})}
            onPress={() => onSelect(level)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <AppText
              size="small"
              color={isSelected ? 'text' : 'textSecondary'}
              bold
              centered
              compact>
              {name}
            </AppText>
            <View style={styles.tabStars}>
              <Star
                size={FONT_SIZE.caption}
                color={starColor}
                fill={starColor}
              />
              <AppText size="caption" color="textSecondary" compact>
                {stars}/{maxStars}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
