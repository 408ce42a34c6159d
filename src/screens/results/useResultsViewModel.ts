import {useCallback, useState} from 'react';
import {findTaughtPath} from '@/domain/drills/course';
import type {Path} from '@/engine/analysis/types';
import {useAppNavigation, type RouteParams} from '../routes';
import {useAnalysis} from './useAnalysis';

const INITIAL_ROW_COUNT = 5;

export type ResultsViewModel = ReturnType<typeof useResultsViewModel>;

export function useResultsViewModel({
  layout,
  origin,
  seedShot,
}: RouteParams['Results']) {
  const navigation = useAppNavigation();
  const {state: latestAnalysis, cancelAnalysis} = useAnalysis(layout, seedShot);
  const [playedPath, setPlayedPath] = useState<Path>();
  const [isExpanded, setIsExpanded] = useState(false);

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
    (path, index) =>
      isExpanded || index < INITIAL_ROW_COUNT || path === featuredPath,
  );

  return {
    analysis,
    cancelAnalysis,
    featuredPath,
    shownPaths,
    hiddenPathCount: paths.length - shownPaths.length,
    showAllPaths: () => setIsExpanded(true),
    selectedPath: playedPath ?? featuredPath ?? paths.at(0) ?? safetyPath,
    playedPath,
    setPlayedPath,
    setIsRowPressed,
    openPath: useCallback(
      (path: Path) => navigation.navigate('PathDetail', {layout, origin, path}),
      [navigation, layout, origin],
    ),
  };
}
