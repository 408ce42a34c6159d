import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import type {SharedShot} from '@/domain/share/shotCode';
import {isOpeningLayout} from '@/engine/table/startingSpots';
import {NewDailyLayoutNotice} from '@/features/daily/NewDailyLayoutNotice';
import {describeOutcome} from '@/i18n/advice/describeOutcome';
import type {Translate} from '@/i18n/translator';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';
import type {ResultsViewModel} from './useResultsViewModel';

/** Why a shared shot has no row. Its outcome is the one on the sender's table. */
function describeMissingSeed(t: Translate, seed: SharedShot): string {
  if (seed.isSafety) {
    return t('results.shared.safety');
  }
  return seed.outcome.kind === 'scored'
    ? t('results.shared.otherTable')
    : t('results.shared.miss', {outcome: describeOutcome(t, seed.outcome)});
}

/** The statements that precede the rows. */
export function AnalysisNotes({viewModel}: {viewModel: ResultsViewModel}) {
  const t = useTranslation();
  const styles = useStyles();
  const {layout, origin, seed, seedPath, analysis} = viewModel;
  const {paths, safety, isChanceLow} = analysis.result;
  const isComplete = ['complete', 'refining'].includes(analysis.status);
  return (
    <>
      <NewDailyLayoutNotice origin={origin} />
      {isOpeningLayout(layout) && (
        <AppText size="small" color="textSecondary" style={styles.note}>
          {t('results.openingRule')}
        </AppText>
      )}
      {isComplete && seed && !seedPath && (
        <AppText size="small" color="warning" style={styles.note}>
          {describeMissingSeed(t, seed)}
        </AppText>
      )}
      {isComplete && paths.length === 0 && (
        <View style={styles.note}>
          <AppText role="heading" size="heading" color="warning" bold>
            {t('results.noPath')}
          </AppText>
          <AppText size="small" color="textSecondary">
            {t(safety ? 'results.playSafety' : 'results.noLegalShot')}
          </AppText>
        </View>
      )}
      {isChanceLow && paths.length > 0 && (
        <AppText size="small" color="warning" bold style={styles.note}>
          {t('results.lowChance')}
          {safety && ` ${t('results.considerSafety')}`}
        </AppText>
      )}
      {seedPath && (
        <AppText size="small" style={styles.note}>
          {t(seed ? 'results.shared.rank' : 'drills.taughtPath', {
            rank: seedPath.rank,
          })}
        </AppText>
      )}
    </>
  );
}
