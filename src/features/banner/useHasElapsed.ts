import {useEffect, useState} from 'react';

/** Whether `delayMilliseconds` have elapsed since the component mounted. */
export function useHasElapsed(delayMilliseconds: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasElapsed(true), delayMilliseconds);
    return () => clearTimeout(timeout);
  }, [delayMilliseconds]);
  return hasElapsed;
}
