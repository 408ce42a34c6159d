import {CommonActions, useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {getTaughtSeed} from '@/domain/drills/course';
import type {DrillProblem} from '@/domain/drills/drillProblem';
import {isSeedPath} from '@/engine';
import {useAnalyzer} from '@/features/analysis/useAnalyzer';
import {useGridLayout} from '@/features/locked-table/useGridLayout';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';

type Destination =
  | {name: 'Practice'; params: RouteParams['Practice']}
  | {name: 'Results'; params: RouteParams['Results']};

/**
 * Analyses `problem` and opens Practice on its taught path. If the analysis fails or lacks that
 * path, it opens Results, which offers a retry and the other paths.
 */
export function useOpenDrillPractice(problem: DrillProblem) {
  const navigation = useAppNavigation();
  const analyzeLayout = useAnalyzer();
  const layout = useGridLayout(problem.points, problem.game);
  const [isAnalyzing, setIsAnalyzing] = useState(false);
  const abortController = useRef<AbortController>(null);
  useFocusEffect(useCallback(() => () => abortController.current?.abort(), []));

  /** Replaces the screens of the current drill, so that End returns to `problem`. */
  function replaceDrillScreens(destination: Destination) {
    navigation.dispatch(state => {
      const problemIndex = state.routes.findIndex(
        ({name}) => name === 'DrillProblem',
      );
      const routes = [
        ...state.routes.slice(0, problemIndex),
        {
          ...state.routes[problemIndex],
          name: 'DrillProblem',
          params: {problemId: problem.id},
        },
        destination,
      ];
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  }

  async function openPractice() {
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    const origin = {source: 'drill', problemId: problem.id} as const;
    const seed = getTaughtSeed(origin, layout.tableSize);
    setIsAnalyzing(true);
    const path = await analyzeLayout(layout, {seed, signal}).then(
      ({result}) => result.paths.find(isSeedPath),
      () => undefined,
    );
    setIsAnalyzing(false);
    if (!signal.aborted) {
      replaceDrillScreens(
        path
          ? {name: 'Practice', params: {layout, origin, path}}
          : {name: 'Results', params: {layout, origin}},
      );
    }
  }

  return {isAnalyzing, openPractice};
}
