import {useEffect} from 'react';
import {drillLevelSelected} from '@/data/drills/drillLevelsSlice';
import {useAppDispatch} from '@/data/hooks';
import {selectDrillProgress} from '@/data/practice/practiceSelectors';
import {findAdjacentProblem, getDrillProblem} from '@/domain/drills/course';
import {useGridLayout} from '@/features/locked-table/useGridLayout';
import type {ScreenProps} from '@/features/navigation/routes';
import {useFocusedSelector} from '@/features/navigation/useFocusedSelector';

export function useDrillProblemViewModel({
  navigation,
  route,
}: ScreenProps<'DrillProblem'>) {
  const dispatch = useAppDispatch();
  const {problemId} = route.params;
  const problem = getDrillProblem(problemId);
  const layout = useGridLayout(problem.points, problem.game);
  const progress = useFocusedSelector(selectDrillProgress)[problemId];

  const {game, level} = problem;
  useEffect(() => {
    dispatch(drillLevelSelected({game, level}));
  }, [dispatch, game, level]);

  /** Undefined at either end of the course. */
  function createStepHandler(offset: -1 | 1) {
    const target = findAdjacentProblem(problem, offset);
    return target && (() => navigation.setParams({problemId: target.id}));
  }

  return {
    problem,
    layout,
    stars: progress?.stars ?? 0,
    openPrevious: createStepHandler(-1),
    openNext: createStepHandler(1),
    origin: {source: 'drill', problemId} as const,
  };
}
