import ChartColumn from 'lucide-react-native/icons/chart-column';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {FigureRow} from '@/components/ui/FigureRow';
import {Screen} from '@/components/ui/Screen';
import {Section} from '@/components/ui/Section';
import {MIN_ATTEMPTS_FOR_WEAKEST} from '@/domain/practice/statistics';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';
import {SuccessBar} from './SuccessBar';
import {useMyPracticeViewModel} from './useMyPracticeViewModel';

export function MyPracticeScreen() {
  const t = useTranslation();
  const styles = useStyles();
  const {shotsToday, dayStreak, pathTypes, weakestPathType, openDaily} =
    useMyPracticeViewModel();
  const hasAttempts = pathTypes.length > 0;

  return (
    <Screen title={t('settings.menu.myPractice')} scrollable>
      {/* The streak outlives the attempts of deleted layouts. */}
      {(hasAttempts || dayStreak > 0) && (
        <FigureRow
          figures={[
            {label: t('practice.statistics.shotsToday'), value: shotsToday},
            {label: t('practice.statistics.dayStreak'), value: dayStreak},
          ]}
        />
      )}
      {hasAttempts ? (
        <Section title={t('practice.statistics.successByPathType')}>
          <View role="list" style={styles.chart}>
            {pathTypes.map(statistics => (
              <SuccessBar
                key={statistics.pathType}
                statistics={statistics}
                isWeakest={statistics.pathType === weakestPathType}
              />
            ))}
          </View>
          <AppText size="small" color="textSecondary">
            {t('practice.statistics.weakestNote', {
              minAttempts: MIN_ATTEMPTS_FOR_WEAKEST,
            })}
          </AppText>
        </Section>
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t('practice.empty.title')}
          message={t('practice.empty.message')}>
          <Button
            variant="primary"
            label={t('practice.empty.action')}
            onPress={openDaily}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
