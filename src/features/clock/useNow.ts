import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '@/services/ServicesContext';

/** The time, refreshed as each minute starts and when the app returns to the foreground. */
export function useNow(): Date {
  const {clock} = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow());
    const timeout = setTimeout(
      refreshNow,
      millisecondsInMinute - (now.getTime() % millisecondsInMinute),
    );
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [clock, now]);

  return now;
}
