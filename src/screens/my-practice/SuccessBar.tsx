import Target from 'lucide-react-native/icons/target';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {
  getSuccessPercentage,
  type AttemptTotal,
} from '@/domain/practice/statistics';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';
import {getCategoryTitle, getSubtotalTitle} from './totalTitles';

interface SuccessBarProps {
  total: AttemptTotal;
  isSubtotal: boolean;
  isWeakest: boolean;
  /** Used only if `isWeakest`. */
  onOpenDrills?: () => void;
}

export function SuccessBar({
  total,
  isSubtotal,
  isWeakest,
  onOpenDrills,
}: SuccessBarProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {madeCount, attemptCount} = total;
  const title = (isSubtotal ? getSubtotalTitle : getCategoryTitle)(t, total);
  const percentage = `${getSuccessPercentage(total)}%` as const;
  return (
    <View style={styles.bar}>
      <View accessible style={styles.measurement}>
        <View style={styles.labels}>
          <View style={styles.description}>
            <AppText
              size={isSubtotal ? 'small' : 'body'}
              bold={!isSubtotal || isWeakest}
              style={styles.shrinkable}>
              {title}
            </AppText>
            <AppText
              size="small"
              color="textSecondary"
              style={styles.shrinkable}>
              {t('practice.statistics.madeOfAttempts', {
                madeCount,
                attemptCount,
              })}
            </AppText>
            {isWeakest && (
              <AppText size="small" color="accentText" bold>
                {t('practice.statistics.weakest')}
              </AppText>
            )}
          </View>
          <AppText
            size={isSubtotal ? 'small' : 'heading'}
            color={isWeakest ? 'accentText' : 'text'}
            bold>
            {percentage}
          </AppText>
        </View>
        <View style={[styles.track, isSubtotal && styles.subtotalTrack]}>
          <View
            style={[
              styles.barFill,
              isWeakest && styles.weakestBarFill,
              {width: percentage},
            ]}
          />
        </View>
      </View>
      {isWeakest && onOpenDrills && (
        <Button
          variant="emphasis"
          icon={Target}
          label={t('practice.statistics.openDrills', {name: title})}
          onPress={onOpenDrills}
        />
      )}
    </View>
  );
}
