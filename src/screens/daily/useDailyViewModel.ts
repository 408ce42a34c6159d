import {isSameDay} from 'date-fns/isSameDay';
import {parseISO} from 'date-fns/parseISO';
import {useMemo} from 'react';
import {useAppSelector} from '@/data/hooks';
import {
  selectDailyStreak,
  selectIsDailyPlayed,
} from '@/data/practice/practiceSelectors';
import {selectSettings} from '@/data/settings/settingsSlice';
import {generateDailyPoints} from '@/domain/daily/dailyPoints';
import {getUtcDateKey, shiftDateKey} from '@/domain/practice/dateKeys';
import {useGridLayout} from '@/features/locked-table/useGridLayout';
import {useNow} from '@/features/clock/useNow';

export function useDailyViewModel() {
  const {game} = useAppSelector(selectSettings);
  const now = useNow();
  const date = getUtcDateKey(now);
  const points = useMemo(() => generateDailyPoints(date), [date]);
  const layout = useGridLayout(points, game);
  const resetTime = parseISO(`${shiftDateKey(date, 1)}T00:00Z`);

  return {
    /** The layout's UTC date as a local date, for display. */
    calendarDate: parseISO(date),
    layout,
    streak: useAppSelector(state => selectDailyStreak(state, date)),
    isPlayed: useAppSelector(state => selectIsDailyPlayed(state, date)),
    resetTime,
    isResetToday: isSameDay(resetTime, now),
    origin: {source: 'daily', date} as const,
  };
}
