import {useState} from 'react';
import {Screen} from '@/components/ui/Screen';
import {useTranslation} from '@/i18n/useTranslation';
import type {RouteParams, ScreenProps} from '@/features/navigation/routes';
import {ShareButton} from '@/features/share/ShareButton';
import {AnalysisStatus} from './AnalysisStatus';
import {PathBrowser} from './PathBrowser';
import {WaitingTable} from './WaitingTable';
import {useResultsViewModel} from './useResultsViewModel';

function Results({
  params,
  onRetry,
}: {
  params: RouteParams['Results'];
  onRetry: () => void;
}) {
  const t = useTranslation();
  const {layout} = params;
  const viewModel = useResultsViewModel(params);
  const {analysis, selectedPath} = viewModel;
  const pathCount = analysis.result.paths.length;
  const finishedTitle =
    pathCount > 0
      ? t('results.title', {count: pathCount})
      : t('results.emptyTitle');
  const status = (
    <AnalysisStatus params={params} viewModel={viewModel} onRetry={onRetry} />
  );

  return (
    <Screen
      title={
        analysis.status === 'running' ? t('results.analysing') : finishedTitle
      }
      scrollable={!selectedPath}
      rightAction={
        selectedPath && (
          <ShareButton variant="icon" layout={layout} path={selectedPath} />
        )
      }>
      {selectedPath ? (
        <PathBrowser
          layout={layout}
          viewModel={viewModel}
          selectedPath={selectedPath}
          header={status}
        />
      ) : (
        <>
          <WaitingTable layout={layout} />
          {status}
        </>
      )}
    </Screen>
  );
}

export function ResultsScreen({route: {params}}: ScreenProps<'Results'>) {
  const [retryCount, setRetryCount] = useState(0);
  // A new key discards all state, so that no result outlives its layout.
  return (
    <Results
      key={JSON.stringify([params, retryCount])}
      params={params}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
