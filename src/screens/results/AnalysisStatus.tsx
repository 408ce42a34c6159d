import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {useTranslation} from '@/i18n/useTranslation';
import {ListToolbar} from './ListToolbar';
import {useStyles} from './styles';
import type {ResultsViewModel} from './useResultsViewModel';

interface AnalysisStatusProps {
  viewModel: ResultsViewModel;
  onRetry: () => void;
}

/** The bar above the ranked rows: the progress, a retry or, after a complete search, the toolbar. */
export function AnalysisStatus({viewModel, onRetry}: AnalysisStatusProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {status, progress, result} = viewModel.analysis;
  if (viewModel.isSearchComplete) {
    return <ListToolbar viewModel={viewModel} />;
  }
  if (status === 'searching') {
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
      {/* On the side opposite Cancel, so that a double tap does not restart the search. */}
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
