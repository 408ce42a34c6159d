import {useLayoutEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

const DOUBLE_TAP_MILLISECONDS = 400;

/**
 * Returns a style that ignores touches briefly after mounting and after `trigger` changes, for a
 * control that can appear under the second tap of a double tap.
 */
export function useDoubleTapGuard(trigger?: unknown) {
  const [isGuarded, setIsGuarded] = useState(true);
  useLayoutEffect(() => {
    setIsGuarded(true);
    const timeout = setTimeout(
      () => setIsGuarded(false),
      DOUBLE_TAP_MILLISECONDS,
    );
    return () => clearTimeout(timeout);
  }, [trigger]);
  return isGuarded && styles.inert;
}

const styles = StyleSheet.create({inert: {pointerEvents: 'none'}});
