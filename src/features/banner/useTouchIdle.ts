import {useEffect, useState} from 'react';
import type {PointerEvent, ViewProps} from 'react-native';

/** Longer than a finger takes from one control to the next. */
const IDLE_DELAY_MILLISECONDS = 3000;

/**
 * `isIdle` is false during a touch on the view with `touchHandlers` and for the idle delay after it.
 * A native gesture cancels React Native's touch while the finger stays down, so a cancelled touch
 * counts as down until a later touch ends.
 */
export function useTouchIdle() {
  const [phase, setPhase] = useState<'idle' | 'down' | 'released'>('idle');

  useEffect(() => {
    if (phase !== 'released') {
      return undefined;
    }
    const timeout = setTimeout(() => setPhase('idle'), IDLE_DELAY_MILLISECONDS);
    return () => clearTimeout(timeout);
  }, [phase]);

  const isMouse = (event: PointerEvent) =>
    event.nativeEvent.pointerType === 'mouse';

  const touchHandlers: ViewProps = {
    onTouchStart: () => setPhase('down'),
    onTouchEnd: ({nativeEvent}) =>
      setPhase(nativeEvent.touches.length > 0 ? 'down' : 'released'),
    onPointerDown: event => isMouse(event) && setPhase('down'),
    onPointerUp: event => isMouse(event) && setPhase('released'),
  };
  return {isIdle: phase === 'idle', touchHandlers};
}
