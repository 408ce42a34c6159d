import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {InstructionSummary} from '@/components/advice/InstructionSummary';
import {PlaybackTable} from '@/components/playback/PlaybackTable';
import {PlayButton} from '@/components/playback/PlayButton';
import {usePlayback} from '@/components/playback/usePlayback';
import type {RouteParams} from '@/features/navigation/routes';
import {styles} from './styles';

interface SharedShotPlayerProps extends Required<RouteParams['SharedLayout']> {
  banner: ReactNode;
  /** The buttons beside Play. */
  actions: ReactNode;
}

/** The shot as it runs on the sender's table, with its instruction. */
export function SharedShotPlayer({
  layout,
  shot,
  banner,
  actions,
}: SharedShotPlayerProps) {
  const {scene, status, togglePlay} = usePlayback(layout, shot);
  return (
    <>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {banner}
        <PlaybackTable scene={scene} style={styles.table} />
        <InstructionSummary layout={layout} shot={shot} />
      </ScrollView>
      <View style={styles.row}>
        <PlayButton status={status} onPress={togglePlay} />
        {actions}
      </View>
    </>
  );
}
