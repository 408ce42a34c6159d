import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import {isOpeningLayout} from '@/engine/table/startingSpots';
import {useTranslation} from '@/i18n/useTranslation';
import type {RouteParams} from '@/features/navigation/routes';
import {useStyles} from './styles';
import type {ResultsViewModel} from './useResultsViewModel';

interface SummaryProps {
  params: RouteParams['Results'];
  viewModel: ResultsViewModel;
}

function CompleteSummary({
  params: {layout, seed},
  viewModel: {analysis, featuredPath},
}: SummaryProps) {
  const t = useTranslation();
  const styles = useStyles();
  const handicap = useAppSelector(
    state => selectSettings(state).handicaps[layout.game],
  );
  const {paths, safety} = analysis.result;
  return (
    <View style={styles.status}>
      {paths.length === 0 && (
        <AppText role="heading" size="title" bold>
          {t('results.noPath')}
        </AppText>
      )}
      <AppText size="small" color="textSecondary">
        {paths.length > 0
          ? t('results.rankedFor', {handicap})
          : t(safety ? 'results.playSafety' : 'results.noLegalShot')}
      </AppText>
      {isOpeningLayout(layout) && (
        <AppText size="small" color="textSecondary">
          {t('results.openingRule')}
        </AppText>
      )}
      {featuredPath && (
        <AppText size="small">
          {t(seed ? 'results.sharedRoute' : 'drills.taughtPath', {
            rank: featuredPath.rank,
          })}
        </AppText>
      )}
      {seed && !featuredPath && (
        <AppText size="small" color="warning">
          {t('results.sharedRouteMisses')}
        </AppText>
      )}
    </View>
  );
}

interface AnalysisStatusProps extends SummaryProps {
  onRetry: () => void;
}

export function AnalysisStatus({
  params,
  viewModel,
  onRetry,
}: AnalysisStatusProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {status, progress, result} = viewModel.analysis;
  if (status === 'complete') {
    return <CompleteSummary params={params} viewModel={viewModel} />;
  }
  if (status === 'running') {
    return (
      <View style={[styles.status, styles.row]}>
        <View style={styles.fill}>
          <ProgressBar label={t('results.analysing')} fraction={progress} />
        </View>
        <Button label={t('common.cancel')} onPress={viewModel.cancelAnalysis} />
      </View>
    );
  }
  const partialMessage = t(
    result.paths.length > 0 ? 'results.partial' : 'results.stopped',
  );
  return (
    <View style={[styles.status, styles.row]}>
      {/* On the other side from Cancel, so that a double tap does not start the search again. */}
      <Button
        variant="emphasis"
        label={t(status === 'failed' ? 'common.retry' : 'results.searchAgain')}
        onPress={onRetry}
      />
      <AppText role="alert" size="small" color="warning" style={styles.fill}>
        {status === 'failed' ? t('results.failed') : partialMessage}
      </AppText>
    </View>
  );
}
