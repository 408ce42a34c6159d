import {useAppSelector} from '@/data/hooks';
import {
  selectDayStreak,
  selectStatistics,
} from '@/data/practice/practiceSelectors';
import {getLocalDateKey} from '@/domain/practice/dateKeys';
import {useAppNavigation} from '@/features/navigation/routes';
import {useNow} from '@/features/clock/useNow';

export function useMyPracticeViewModel() {
  const navigation = useAppNavigation();
  const today = getLocalDateKey(useNow());
  const statistics = useAppSelector(state => selectStatistics(state, today));
  const dayStreak = useAppSelector(state => selectDayStreak(state, today));
  return {
    ...statistics,
    dayStreak,
    openDaily: () => navigation.navigate('Daily'),
  };
}
