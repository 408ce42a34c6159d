import {useLayoutEffect, useRef, useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getShieldedTap,
  GUARD_RADIUS_POINTS,
  subscribeToTapGuard,
} from './tapGuard';

/**
 * Covers the guarded position, so that a repeated tap also misses gestures and text fields, which
 * receive touches natively. Each window needs one as its last child: the root, and a modal.
 */
export function TapShield() {
  const tap = useSyncExternalStore(subscribeToTapGuard, getShieldedTap);
  // In the desktop browser's phone frame, the window is offset from the page.
  const [origin, setOrigin] = useState({left: 0, top: 0});
  const layerRef = useRef<View>(null);
  useLayoutEffect(() => {
    if (layerRef.current) {
      setOrigin(layerRef.current.getBoundingClientRect());
    }
  }, [tap]);

  return (
    tap && (
      <View ref={layerRef} style={styles.layer}>
        <View
          testID="tap-shield"
          collapsable={false}
          style={[
            styles.shield,
            {left: tap.pageX - origin.left, top: tap.pageY - origin.top},
          ]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  shield: {
    position: 'absolute',
    width: 2 * GUARD_RADIUS_POINTS,
    height: 2 * GUARD_RADIUS_POINTS,
    margin: -GUARD_RADIUS_POINTS,
    // Gesture Handler on Android skips a view without a background, and 'transparent' sets none.
    backgroundColor: '#FFFFFF00',
  },
});
