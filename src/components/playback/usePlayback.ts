import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {PlayerLayout} from '@/domain/layout';
import {createBallRotation} from '@/domain/playback/ballRotation';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import {getAdjacentContactTime} from '@/domain/playback/timeline';
import type {Path} from '@/engine/analysis/types';

export const PLAYBACK_RATES = [1, 0.5, 0.25] as const;
type PlaybackRate = (typeof PLAYBACK_RATES)[number];

const FIRST_FRAME_MILLISECONDS = 1000 / 60;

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
  const [status, setStatus] = useState<'paused' | 'playing' | 'finished'>(
    'paused',
  );
  const [rate, setRate] = useState<PlaybackRate>(1);
  /** Zero unless playing. Unlike `status`, it takes effect before the next frame. */
  const currentRate = useSharedValue(0);

  const frameCallback = useFrameCallback(
    useCallback(
      ({timeSincePreviousFrame}: FrameInfo) => {
        'worklet';
        if (currentRate.value === 0) {
          return;
        }
        time.value = Math.min(
          time.value +
            (currentRate.value *
              (timeSincePreviousFrame ?? FIRST_FRAME_MILLISECONDS)) /
              1000,
          duration,
        );
        if (time.value === duration) {
          currentRate.value = 0;
          scheduleOnRN(setStatus, 'finished');
        }
      },
      [currentRate, time, duration],
    ),
    false,
  );
  useEffect(
    () => frameCallback.setActive(status === 'playing'),
    [frameCallback, status],
  );

  const pause = useCallback(() => {
    currentRate.set(0);
    setStatus(current => (current === 'playing' ? 'paused' : current));
  }, [currentRate]);

  const resume = useCallback(() => {
    currentRate.set(rate);
    setStatus('playing');
  }, [currentRate, rate]);

  const replay = useCallback(() => {
    time.set(0);
    resume();
  }, [time, resume]);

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

  const pauseAt = useCallback(
    (newTime: number) => {
      currentRate.set(0);
      time.set(newTime);
      setStatus(newTime < duration ? 'paused' : 'finished');
    },
    [currentRate, time, duration],
  );

  function changeRate(newRate: PlaybackRate) {
    setRate(newRate);
    if (status === 'playing') {
      currentRate.set(newRate);
    }
  }

  return {
    scene,
    status,
    rate,
    changeRate,
    pause,
    pauseAt,
    replay,
    togglePlay: {playing: pause, paused: resume, finished: replay}[status],
    stepToContact: (direction: -1 | 1) =>
      pauseAt(getAdjacentContactTime(scene, time.get(), direction)),
  };
}
