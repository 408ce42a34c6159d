import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {PlayerLayout} from '@/domain/layout';
import {createBallRotation} from '@/domain/playback/ballRotation';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import {getAdjacentContactTime} from '@/domain/playback/timeline';
import type {Path} from '@/engine/analysis/types';

export const PLAYBACK_RATES = [1, 0.5, 0.25] as const;
type PlaybackRate = (typeof PLAYBACK_RATES)[number];

interface ClockState {
  status: 'paused' | 'playing' | 'finished';
  rate: PlaybackRate;
  /** The time has just been reset, which a read from this thread may not show yet. */
  isRestarted?: boolean;
}

function useScene(layout: PlayerLayout, path: Path) {
  /** Seconds since the strike. */
  const time = useSharedValue(0);
  return useMemo(() => {
    const shotPlayback = createShotPlayback(layout, path.shot);
    return {
      ...shotPlayback,
      layout,
      path,
      time,
      cueRotation: createBallRotation(shotPlayback.cueTrail.segments),
    };
  }, [layout, path, time]);
}

/** What the drawing needs. It changes only with the path, so playing causes no React render. */
export type PlaybackScene = ReturnType<typeof useScene>;

export type Playback = ReturnType<typeof usePlayback>;

/** The clock of a path's animation, which advances on the UI thread. */
export function usePlayback(layout: PlayerLayout, path: Path) {
  const scene = useScene(layout, path);
  const {time} = scene;
  const {duration} = scene.simulation;
  const [clock, setClock] = useState<ClockState>({status: 'paused', rate: 1});

  const setStatus = useCallback(
    (status: ClockState['status'], isRestarted = false) =>
      setClock(({rate}) => ({status, rate, isRestarted})),
    [],
  );

  useEffect(() => {
    if (clock.status !== 'playing') {
      return undefined;
    }
    const remainingTime = duration - (clock.isRestarted ? 0 : time.get());
    const timing = {
      duration: (1000 * remainingTime) / clock.rate,
      easing: Easing.linear,
      // The user asked for this motion.
      reduceMotion: ReduceMotion.Never,
    };
    time.set(
      withTiming(duration, timing, isFinished => {
        'worklet';
        if (isFinished) {
          scheduleOnRN(setStatus, 'finished');
        }
      }),
    );
    return () => cancelAnimation(time);
  }, [clock, time, duration, setStatus]);

  const pause = useCallback(
    () =>
      setClock(current =>
        current.status === 'playing'
          ? {status: 'paused', rate: current.rate}
          : current,
      ),
    [],
  );

  const replay = useCallback(() => {
    time.set(0);
    setStatus('playing', true);
  }, [time, setStatus]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener(
        'change',
        state => state !== 'active' && pause(),
      );
      return () => {
        subscription.remove();
        pause();
      };
    }, [pause]),
  );

  function pauseAt(newTime: number) {
    time.set(newTime);
    setStatus(newTime < duration ? 'paused' : 'finished');
  }

  return {
    scene,
    status: clock.status,
    rate: clock.rate,
    changeRate: (rate: PlaybackRate) =>
      setClock(({status}) => ({status, rate})),
    pause,
    pauseAt,
    replay,
    togglePlay: {
      playing: pause,
      paused: () => setStatus('playing'),
      finished: replay,
    }[clock.status],
    stepToContact: (direction: -1 | 1) =>
      pauseAt(getAdjacentContactTime(scene, time.get(), direction)),
  };
}
