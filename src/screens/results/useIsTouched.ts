import {useMemo, useState} from 'react';
import type {ViewProps} from 'react-native';

/** A press event follows the end of its touch, and the second tap of a double tap follows both. */
const RELEASE_DELAY_MILLISECONDS = 250;

/** `isTouched` is true during a touch on the view with `touchHandlers`, and for the release delay. */
export function useIsTouched() {
  const [isTouched, setIsTouched] = useState(false);
  const touchHandlers = useMemo((): ViewProps => {
    let timeout: ReturnType<typeof setTimeout>;
    function startTouch() {
      clearTimeout(timeout);
      setIsTouched(true);
    }
    function endTouch() {
      clearTimeout(timeout);
      timeout = setTimeout(
        () => setIsTouched(false),
        RELEASE_DELAY_MILLISECONDS,
      );
    }
    return {
      onTouchStart: startTouch,
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
      onPointerDown: startTouch,
      onPointerUp: endTouch,
      onPointerLeave: endTouch,
    };
  }, []);
  return {isTouched, touchHandlers};
}
