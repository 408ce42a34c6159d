import {useFocusEffect} from '@react-navigation/native';
import {startTransition, useCallback, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {PlayerLayout} from '@/domain/layout';
import {createBallRotation} from '@/domain/playback/ballRotation';
import {createCueSwing, SWING_SECONDS} from '@/domain/playback/cueSwing';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import {getAdjacentContactTime} from '@/domain/playback/timeline';
import type {DescribedShot} from '@/engine/skill/describeInstruction';

export const PLAYBACK_RATES = [1, 0.5, 0.25] as const;
type PlaybackRate = (typeof PLAYBACK_RATES)[number];

/** Longer than any shot. A reaction stops the clock at the shot's duration. */
const CLOCK_SPAN_SECONDS = 600;

function useScene(layout: PlayerLayout, path: DescribedShot) {
  /** Seconds since the strike; negative during the swing, and 0 before it. */
  const time = useSharedValue(0);
  return useMemo(() => {
    const shotPlayback = createShotPlayback(layout, path);
    return {
      ...shotPlayback,
      layout,
      path,
      time,
      cueSwing: createCueSwing(path.shot, shotPlayback),
      cueRotation: createBallRotation(shotPlayback.cueTrail.segments),
    };
  }, [layout, path, time]);
}

/** What the drawing needs. It changes only with the path, so playing causes no React render. */
export type PlaybackScene = ReturnType<typeof useScene>;

export type Playback = ReturnType<typeof usePlayback>;

/** The clock of a path's animation, which advances on the UI thread. */
export function usePlayback(layout: PlayerLayout, path: DescribedShot) {
  const scene = useScene(layout, path);
  const {time} = scene;
  const {duration} = scene.simulation;
  const [status, setStatus] = useState<'paused' | 'playing' | 'finished'>(
    'paused',
  );
  const [rate, setRate] = useState<PlaybackRate>(1);

  const runClock = useCallback(
    (startTime: number, clockRate: PlaybackRate) => {
      cancelAnimation(time);
      time.set(
        withTiming(startTime + CLOCK_SPAN_SECONDS, {
          duration: (1000 * CLOCK_SPAN_SECONDS) / clockRate,
          easing: Easing.linear,
          // The user asked for this motion.
          reduceMotion: ReduceMotion.Never,
        }),
      );
      // The first frame does not wait for the buttons to render.
      startTransition(() => setStatus('playing'));
    },
    [time],
  );

  useAnimatedReaction(
    () => time.value > duration,
    isPastEnd => {
      if (isPastEnd) {
        time.value = duration;
        scheduleOnRN(setStatus, 'finished');
      }
    },
  );

  const pause = useCallback(() => {
    cancelAnimation(time);
    setStatus(current => (current === 'playing' ? 'paused' : current));
  }, [time]);

  const replay = useCallback(() => {
    time.set(-SWING_SECONDS);
    runClock(-SWING_SECONDS, rate);
  }, [time, runClock, rate]);

  const rewind = useCallback(() => {
    time.set(0);
    setStatus('paused');
  }, [time]);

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

  function changeRate(newRate: PlaybackRate) {
    setRate(newRate);
    if (status === 'playing') {
      runClock(time.get(), newRate);
    }
  }

  const resume = () =>
    time.get() === 0 ? replay() : runClock(time.get(), rate);

  return {
    scene,
    status,
    rate,
    changeRate,
    pause,
    pauseAt,
    replay,
    rewind,
    togglePlay: {playing: pause, paused: resume, finished: replay}[status],
    stepToContact: (direction: -1 | 1) =>
      pauseAt(getAdjacentContactTime(scene, time.get(), direction)),
  };
}
