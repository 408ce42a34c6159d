import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Card, useCardStyles} from '@/components/ui/Card';
import type {PathTypeStatistics} from '@/domain/practice/statistics';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';

interface SuccessBarProps {
  statistics: PathTypeStatistics;
  isWeakest: boolean;
}

export function SuccessBar({statistics, isWeakest}: SuccessBarProps) {
  const t = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const {pathType, madeCount, attemptCount, successRate} = statistics;
  const percentage = `${Math.round(100 * successRate)}%` as const;
  return (
    <Card
      accessible
      role="listitem"
      style={[styles.bar, isWeakest && cardStyles.selected]}>
      <View style={styles.barLabels}>
        <AppText bold style={styles.fill}>
          {t(`advice.type.${pathType}`)}
        </AppText>
        <AppText size="heading" bold>
          {percentage}
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.successShare,
            isWeakest && styles.weakestShare,
            {width: percentage},
          ]}
        />
      </View>
      <View style={styles.barLabels}>
        <AppText size="small" color="textSecondary" style={styles.fill}>
          {t('practice.statistics.madeOfAttempts', {madeCount, attemptCount})}
        </AppText>
        {isWeakest && (
          <AppText size="small" color="accentText" bold>
            {t('practice.statistics.weakest')}
          </AppText>
        )}
      </View>
    </Card>
  );
}
