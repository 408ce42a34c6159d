import {
  startTransition,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useFrozenValue} from '@/components/ui/useFrozenValue';
import {isSeedPath, type AnalysisRequest} from '@/engine';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';
import type {PathFilter} from './pathFilter';
import {getGroupPaths, groupPaths, type PathGroup} from './pathGroups';
import {
  createPathList,
  getRowKey,
  INITIAL_LIST_OPTIONS,
  ROWS_PER_PAGE,
  type RowShot,
} from './pathList';
import {ratePath, rateTopPaths} from './rateTopPaths';
import {useAnalysis} from './useAnalysis';
import {useIsTouched} from './useIsTouched';

export type ResultsViewModel = ReturnType<typeof useResultsViewModel>;

export function useResultsViewModel(
  params: RouteParams['Results'],
  request: AnalysisRequest,
) {
  const {layout, origin} = params;
  const navigation = useAppNavigation();
  const {state, cancelAnalysis, refinePaths} = useAnalysis(request);
  // Rows do not change during a touch, so a press acts on the path that its row showed.
  const {isTouched, touchHandlers} = useIsTouched();
  const analysis = useFrozenValue(state, isTouched);
  const {status, result} = analysis;
  const isSearchComplete = status === 'complete' || status === 'refining';

  const [listOptions, setListOptions] = useState(INITIAL_LIST_OPTIONS);
  /** The key of the unrefined row that was tapped, until its path opens. */
  const [openingKey, setOpeningKey] = useState<string>();
  const [selectedKey, setSelectedKey] = useState<string>();
  // Deferred, so that Cancel is answered before the top paths are rated on this thread.
  const isStopped = useDeferredValue(
    status === 'partial' || status === 'failed',
  );
  const groups = useMemo(
    () =>
      groupPaths(
        isStopped ? rateTopPaths(request, result.paths) : result.paths,
      ),
    [isStopped, request, result.paths],
  );
  const list = useMemo(
    () => createPathList(layout.game, groups, listOptions),
    [layout.game, groups, listOptions],
  );

  useEffect(() => {
    const selectPaths = (allGroups: PathGroup[]) => {
      const {visiblePaths} = createPathList(
        layout.game,
        allGroups,
        listOptions,
      );
      return allGroups
        .flatMap(getGroupPaths)
        .filter(
          path => visiblePaths.includes(path) || path.routeKey === openingKey,
        );
    };
    if (
      state.status === 'complete' &&
      selectPaths(groupPaths(state.result.paths)).some(path => !path.isRefined)
    ) {
      refinePaths(paths => selectPaths(groupPaths(paths)));
    }
  }, [state, layout.game, listOptions, openingKey, refinePaths]);

  // A ref, so that a change of the list does not change `openRow` and render every row.
  const visiblePathsRef = useRef(list.visiblePaths);
  useEffect(() => {
    visiblePathsRef.current = list.visiblePaths;
  }, [list.visiblePaths]);
  const openPath = useCallback(
    (path?: RowShot) => {
      setOpeningKey(undefined);
      if (path && navigation.isFocused()) {
        navigation.navigate('PathDetail', {
          layout,
          origin,
          path,
          paths: visiblePathsRef.current.filter(({isRefined}) => isRefined),
        });
      }
    },
    [navigation, layout, origin],
  );

  const openTappedRow = useEffectEvent(() => {
    if (!openingKey) {
      return;
    }
    const path = [...groups.flatMap(getGroupPaths), result.safety].find(
      shot => shot && getRowKey(shot) === openingKey,
    );
    const isUnrefined = path && 'isRefined' in path && !path.isRefined;
    if (isUnrefined && isSearchComplete) {
      return;
    }
    openPath(isUnrefined ? ratePath(request, path) : path);
  });
  useEffect(() => openTappedRow(), [openingKey, analysis]);

  const rowShots = [...list.visiblePaths, result.safety];
  return {
    ...params,
    ...list,
    ...listOptions,
    analysis,
    isSearchComplete,
    isStopped,
    cancelAnalysis,
    groups,
    handicap: request.handicap,
    selectedShot:
      rowShots.find(shot => shot && getRowKey(shot) === selectedKey) ??
      rowShots[0],
    selectRow: setSelectedKey,
    playableCount: groups.filter(({isPlayable}) => isPlayable).length,
    seedPath: groups.map(({path}) => path).find(isSeedPath),
    touchHandlers:
      status === 'searching' || status === 'refining' ? touchHandlers : null,
    openingKey,
    openRow: useCallback(
      (rowShot: RowShot) =>
        'isRefined' in rowShot && !rowShot.isRefined
          ? setOpeningKey(getRowKey(rowShot))
          : openPath(rowShot),
      [openPath],
    ),
    openOwnShot: () => navigation.navigate('PathDetail', {layout, origin}),
    setFilter(filter: PathFilter) {
      setListOptions({...INITIAL_LIST_OPTIONS, filter});
      setSelectedKey(undefined);
    },
    showNextPage: () =>
      startTransition(() =>
        setListOptions({
          ...listOptions,
          rowCount: listOptions.rowCount + ROWS_PER_PAGE,
        }),
      ),
    toggleVariants: useCallback(
      (routeKey: string) =>
        setListOptions(({expandedKeys, ...options}) => ({
          ...options,
          expandedKeys: expandedKeys.includes(routeKey)
            ? expandedKeys.filter(key => key !== routeKey)
            : [...expandedKeys, routeKey],
        })),
      [],
    ),
  };
}
