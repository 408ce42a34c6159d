import {useMemo, useState} from 'react';
import {Screen} from '@/components/ui/Screen';
import {getTaughtSeed} from '@/domain/drills/course';
import type {AnalysisRequest} from '@/engine';
import {isScoring} from '@/engine/skill/describeInstruction';
import {usePlayerRequest} from '@/features/analysis/usePlayerRequest';
import type {RouteParams, ScreenProps} from '@/features/navigation/routes';
import {ShareButton} from '@/features/share/ShareButton';
import type {Translate} from '@/i18n/translator';
import {useTranslation} from '@/i18n/useTranslation';
import {AnalysisStatus} from './AnalysisStatus';
import {LowChanceNote} from './LowChanceNote';
import {PathBrowser} from './PathBrowser';
import {
  useResultsViewModel,
  type ResultsViewModel,
} from './useResultsViewModel';
import {TablePlaceholder} from './TablePlaceholder';

function getTitle(
  t: Translate,
  {analysis, playableCount}: ResultsViewModel,
): string {
  if (analysis.status === 'searching') {
    return t('results.analysing');
  }
  return playableCount > 0
    ? t('results.title', {count: playableCount})
    : t('results.emptyTitle');
}

interface ResultsProps {
  params: RouteParams['Results'];
  request: AnalysisRequest;
  onRetry: () => void;
}

function Results({params, request, onRetry}: ResultsProps) {
  const t = useTranslation();
  const {layout} = params;
  const viewModel = useResultsViewModel(params, request);
  const {selectedShot} = viewModel;
  const status = <AnalysisStatus viewModel={viewModel} onRetry={onRetry} />;

  return (
    <Screen
      title={getTitle(t, viewModel)}
      scrollable={!selectedShot}
      rightAction={
        selectedShot && (
          <ShareButton variant="icon" layout={layout} path={selectedShot} />
        )
      }>
      {selectedShot ? (
        <PathBrowser
          viewModel={viewModel}
          selectedShot={selectedShot}

          status={status}
        />
      ) : (
        <>
          <TablePlaceholder layout={layout} />
          <LowChanceNote {...viewModel.analysis} />
          {status}
        </>
      )}
    </Screen>
  );
}

export function ResultsScreen({route: {params}}: ScreenProps<'Results'>) {
  const {layout, origin, seed} = params;
  const [retryCount, setRetryCount] = useState(0);
  const playerRequest = usePlayerRequest(layout);
  const request = useMemo(
    () => ({
      ...playerRequest,
      seed:
        seed && isScoring(seed)
          ? seed
          : getTaughtSeed(origin, layout.tableSize),
    }),
    [playerRequest, seed, origin, layout.tableSize],
  );
  // A new key discards all state, so that no result is shown for another layout, handicap or table.
  return (
    <Results
      key={JSON.stringify([request, retryCount])}
      params={params}
      request={request}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
