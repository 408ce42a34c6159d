import {
  drillLevelSelected,
  selectLastDrillLevel,
} from '@/data/drills/drillLevelsSlice';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectDrillProgress} from '@/data/practice/practiceSelectors';
import {selectSettings} from '@/data/settings/settingsSlice';
import {getLevelProblems} from '@/domain/drills/course';
import {DRILL_LEVELS, type DrillLevel} from '@/domain/drills/drillProblem';
import {STAR_RUNS} from '@/domain/practice/stars';
import {useFocusedSelector} from '@/features/navigation/useFocusedSelector';

export interface LevelProgress {
  level: DrillLevel;
  stars: number;
  maxStars: number;
}

export function useDrillsViewModel() {
  const dispatch = useAppDispatch();
  const {game} = useAppSelector(selectSettings);
  const lastLevel = useAppSelector(state => selectLastDrillLevel(state, game));
  const progress = useFocusedSelector(selectDrillProgress);
  const getStarCount = (problemId: string) => progress[problemId]?.stars ?? 0;

  const levels = DRILL_LEVELS.map((level): LevelProgress => {
    const problems = getLevelProblems(game, level);
    return {
      level,
      stars: problems.reduce((sum, {id}) => sum + getStarCount(id), 0),
      maxStars: problems.length * STAR_RUNS.length,
    };
  });
  const highestStartedLevel = levels.filter(({stars}) => stars > 0).at(-1);
  const selectedLevel = lastLevel ?? highestStartedLevel?.level ?? 'beginner';

  return {
    game,
    levels,
    selectedLevel,
    selectLevel: (level: DrillLevel) =>
      dispatch(drillLevelSelected({game, level})),
  };
}
