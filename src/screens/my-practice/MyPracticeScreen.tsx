import ChartColumn from 'lucide-react-native/icons/chart-column';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {FigureRow} from '@/components/ui/FigureRow';
import {Screen} from '@/components/ui/Screen';
import {Section} from '@/components/ui/Section';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {getTotalKey} from '@/domain/practice/statistics';
import {MIN_ATTEMPTS_FOR_WEAKEST} from '@/domain/practice/weakest';
import {GAMES} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {CategoryCard} from './CategoryCard';
import {useStyles} from './styles';
import {useMyPracticeViewModel} from './useMyPracticeViewModel';

/** A child of Screen, so that the statistics are computed after the first frame. */
function PracticeStatistics() {
  const t = useTranslation();
  const styles = useStyles();
  const viewModel = useMyPracticeViewModel();
  const {hasAttempts, todayAttemptCount, dayStreak, categories} = viewModel;

  return (
    <>
      {/* Deleting a layout removes its attempts but not the streak. */}
      {(hasAttempts || dayStreak > 0) && (
        <FigureRow
          figures={[
            {
              label: t('practice.statistics.shotsToday'),
              value: todayAttemptCount,
            },
            {label: t('practice.statistics.dayStreak'), value: dayStreak},
          ]}
        />
      )}
      {hasAttempts ? (
        <Section title={t('practice.statistics.successByPathType')}>
          <SegmentedControl
            label={t('settings.game')}
            options={GAMES.map(value => ({
              value,
              label: t(`common.game.${value}`),
            }))}
            value={viewModel.game}
            onChange={viewModel.selectGame}
          />
          <View role="list" style={styles.chart}>
            {categories.map(category => (
              <CategoryCard
                key={getTotalKey(category)}
                category={category}
                weakest={viewModel.weakest}
                onOpenDrills={viewModel.openDrills}
              />
            ))}
          </View>
          <AppText size="small" color="textSecondary">
            {categories.length > 0
              ? t('practice.statistics.weakestNote', {
                  minAttempts: MIN_ATTEMPTS_FOR_WEAKEST,
                })
              : t('practice.empty.message')}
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
            onPress={viewModel.openDaily}
          />
        </EmptyState>
      )}
    </>
  );
}

export function MyPracticeScreen() {
  const t = useTranslation();
  return (
    <Screen title={t('settings.menu.myPractice')} scrollable>
      <PracticeStatistics />
    </Screen>
  );
}
