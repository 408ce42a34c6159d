import {StyleSheet, View} from 'react-native';
import {describeRoute} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import type {PlaybackScene} from './usePlayback';

/** Fills the table, and describes the route to screen readers. */
export function RouteDescription({
  scene: {layout, path},
}: {
  scene: PlaybackScene;
}) {
  const t = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={describeRoute(t, layout, path)}
      style={styles.description}
    />
  );
}

const styles = StyleSheet.create({
  description: {flex: 1, pointerEvents: 'none'},
});
