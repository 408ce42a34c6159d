import {useState} from 'react';
import {
  selectAttemptCountOnDate,
  selectDayStreak,
  selectDrillProgress,
  selectPlayedSessions,
  selectSuccessCategories,
} from '@/data/practice/practiceSelectors';
import {selectSettings} from '@/data/settings/settingsSlice';
import {DRILL_PROBLEMS} from '@/domain/drills/course';
import {getLocalDateKey} from '@/domain/practice/dateKeys';
import {STAR_RUNS} from '@/domain/practice/stars';
import {findTeachingProblems, findWeakest} from '@/domain/practice/weakest';
import {useNow} from '@/features/clock/useNow';
import {useAppNavigation} from '@/features/navigation/routes';
import {useFocusedSelector} from '@/features/navigation/useFocusedSelector';

export function useMyPracticeViewModel() {
  const navigation = useAppNavigation();
  const today = getLocalDateKey(useNow());
  const settings = useFocusedSelector(selectSettings);
  const sessions = useFocusedSelector(selectPlayedSessions);
  const drillProgress = useFocusedSelector(selectDrillProgress);
  const [game, selectGame] = useState(
    () =>
      (
        sessions.find(session => session.game === settings.game) ??
        sessions.at(0) ??
        settings
      ).game,
  );
  const categories = useFocusedSelector(state =>
    selectSuccessCategories(state, game),
  );

  const weakest = findWeakest(categories);
  const gameProblems = DRILL_PROBLEMS.filter(problem => problem.game === game);
  const problems = weakest ? findTeachingProblems(weakest, gameProblems) : [];
  const nextProblem =
    problems.find(({id}) => drillProgress[id]?.stars !== STAR_RUNS.length) ??
    problems.at(0);

  return {
    hasAttempts: sessions.length > 0,
    todayAttemptCount: useFocusedSelector(state =>
      selectAttemptCountOnDate(state, today),
    ),
    dayStreak: useFocusedSelector(state => selectDayStreak(state, today)),
    game,
    selectGame,
    categories,
    weakest,
    /** Opens the first problem of `weakest` that lacks a star. Undefined if it has no drills. */
    openDrills:
      nextProblem &&
      (() => navigation.navigate('DrillProblem', {problemId: nextProblem.id})),
    openDaily: () => navigation.navigate('Daily'),
  };
}
