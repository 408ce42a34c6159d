import {startTransition, useCallback, useState} from 'react';
import {findTaughtPath} from '@/domain/drills/course';
import type {Path} from '@/engine';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';
import {useAnalysis} from './useAnalysis';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 10;

export type ResultsViewModel = ReturnType<typeof useResultsViewModel>;

export function useResultsViewModel({
  layout,
  origin,
  seedShot,
}: RouteParams['Results']) {
  const navigation = useAppNavigation();
  const {state: latestAnalysis, cancelAnalysis} = useAnalysis(layout, seedShot);
  const [playedPath, setPlayedPath] = useState<Path>();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  // Rows do not change under a finger, so a press opens the path that its row showed.
  const [isRowPressed, setIsRowPressed] = useState(false);
  const [analysis, setAnalysis] = useState(latestAnalysis);
  if (!isRowPressed && analysis !== latestAnalysis) {
    setAnalysis(latestAnalysis);
  }

  const {paths, safetyPath, seedRouteKey} = analysis.result;
  /** The path that the user came for: a shared one, or the one that a drill teaches. */
  const featuredPath =
    paths.find(({routeKey}) => routeKey === seedRouteKey) ??
    findTaughtPath(origin, paths);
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
    selectedPath: playedPath ?? featuredPath ?? paths.at(0) ?? safetyPath,
    playedPath,
    setPlayedPath,
    setIsRowPressed:
      analysis.status === 'running' ? setIsRowPressed : undefined,
    openPath: useCallback(
      (path: Path) => navigation.navigate('PathDetail', {layout, origin, path}),
      [navigation, layout, origin],
    ),
  };
}
