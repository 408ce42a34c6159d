import type {GestureResponderEvent} from 'react-native';

const GUARD_DURATION_MILLISECONDS = 350;
/** Half the side of the guarded square. Less than the pitch of adjacent 44 pt controls. */
export const GUARD_RADIUS_POINTS = 32;

interface Tap {
  pageX: number;
  pageY: number;
  /** When the touch was released, which precedes its delivery on a busy thread. */
  timestampMilliseconds: number;
  /** Whether the guard was armed after this tap. */
  isGuarded: boolean;
}

let lastTap: Tap | null = null;
/** `lastTap` during the guard interval, otherwise null. */
let shieldedTap: Tap | null = null;
let guardTimeout: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function setShieldedTap(tap: Tap | null): void {
  clearTimeout(guardTimeout);
  shieldedTap = tap;
  listeners.forEach(listener => listener());
}

export function getShieldedTap(): Tap | null {
  return shieldedTap;
}

export function subscribeToTapGuard(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Starts the guard interval, in which taps at the position of the last tap are ignored. */
export function armTapGuard(): void {
  if (lastTap) {
    lastTap.isGuarded = true;
    setShieldedTap(lastTap);
    guardTimeout = setTimeout(
      () => setShieldedTap(null),
      GUARD_DURATION_MILLISECONDS,
    );
  }
}

/** Null for a keyboard or screen reader, whose events have no position or, in a browser, a `detail` of 0. */
function parseTap({nativeEvent, timeStamp}: GestureResponderEvent): Tap | null {
  if (
    nativeEvent?.pageX === undefined ||
    ('detail' in nativeEvent && nativeEvent.detail === 0)
  ) {
    return null;
  }
  const {pageX, pageY} = nativeEvent;
  return {pageX, pageY, timestampMilliseconds: timeStamp, isGuarded: false};
}

function isSamePosition(first: Tap, second: Tap): boolean {
  return (
    Math.abs(first.pageX - second.pageX) < GUARD_RADIUS_POINTS &&
    Math.abs(first.pageY - second.pageY) < GUARD_RADIUS_POINTS
  );
}

/** The timestamps identify a tap that occurred in the guard interval and is delivered after it. */
function isInGuardInterval(tap: Tap, previousTap: Tap): boolean {
  return (
    previousTap === shieldedTap ||
    (previousTap.isGuarded &&
      tap.timestampMilliseconds - previousTap.timestampMilliseconds <
        GUARD_DURATION_MILLISECONDS)
  );
}

/** Calls `onPress` unless `event` repeats a guarded tap. */
export function handleGuardedPress(
  event: GestureResponderEvent | undefined,
  onPress: () => void,
): void {
  const tap = event ? parseTap(event) : null;
  const previousTap = lastTap;
  const acceptTap = () => {
    lastTap = tap;
    setShieldedTap(null);
    onPress();
  };

  if (!tap || !previousTap || !isSamePosition(tap, previousTap)) {
    acceptTap();
    return;
  }
  // React Native can deliver both taps in one batch. React then commits the first tap's update,
  // which may arm the guard, in a microtask that precedes this one.
  queueMicrotask(() => {
    if (!isInGuardInterval(tap, previousTap)) {
      acceptTap();
    }
  });
}
