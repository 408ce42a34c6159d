import {useEffect, useEffectEvent} from 'react';
import {usePlayback} from '@/components/playback/usePlayback';

const REWIND_DELAY_MILLISECONDS = 1000;

/** Playback that returns to the starting layout, which the player sets up again for each attempt. */
export function useRewindingPlayback(
  ...parameters: Parameters<typeof usePlayback>
) {
  const playback = usePlayback(...parameters);
  const isFinished = playback.status === 'finished';
  const rewindPlayback = useEffectEvent(() => playback.pauseAt(0));
  useEffect(() => {
    if (!isFinished) {
      return undefined;
    }
    const timeout = setTimeout(rewindPlayback, REWIND_DELAY_MILLISECONDS);
    return () => clearTimeout(timeout);
  }, [isFinished]);
  return playback;
}
