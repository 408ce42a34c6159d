import {startTransition, useCallback, useMemo, useState} from 'react';
import {getTaughtSeed} from '@/domain/drills/course';
import {isSeedPath, type Path, type Safety} from '@/engine';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';
import {useAnalysis} from './useAnalysis';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 10;

export type ResultsViewModel = ReturnType<typeof useResultsViewModel>;

export function useResultsViewModel({
  layout,
  origin,
  seed,
}: RouteParams['Results']) {
  const navigation = useAppNavigation();
  const taughtSeed = useMemo(
    () => getTaughtSeed(origin, layout.tableSize),
    [origin, layout.tableSize],
  );
  const {state: latestAnalysis, cancelAnalysis} = useAnalysis(
    layout,
    seed ?? taughtSeed,
  );
  const [playedPath, setPlayedPath] = useState<Path | Safety>();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  // Rows do not change under a finger, so a press opens the path that its row showed.
  const [isRowPressed, setIsRowPressed] = useState(false);
  const [analysis, setAnalysis] = useState(latestAnalysis);
  if (!isRowPressed && analysis !== latestAnalysis) {
    setAnalysis(latestAnalysis);
  }

  const {paths, safety} = analysis.result;
  /** The path that the user came for: a shared one, or the one that a drill teaches. */
  const featuredPath = paths.find(isSeedPath);
  const shownPaths = paths.filter(
    (path, index) => index < rowCount || path === featuredPath,
  );

  return {
    analysis,
    cancelAnalysis,
    featuredPath,
    shownPaths,
    nextPageSize: Math.min(paths.length - shownPaths.length, ROWS_PER_PAGE),
    showNextPage: () =>
      startTransition(() => setRowCount(rowCount + ROWS_PER_PAGE)),
    selectedPath: playedPath ?? featuredPath ?? paths.at(0) ?? safety,
    playedPath,
    setPlayedPath,
    setIsRowPressed:
      analysis.status === 'running' ? setIsRowPressed : undefined,
    openPath: useCallback(
      (path: Path | Safety) =>
        navigation.navigate('PathDetail', {layout, origin, path}),
      [navigation, layout, origin],
    ),
  };
}
