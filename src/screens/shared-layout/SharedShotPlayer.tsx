import {View} from 'react-native';
import {InstructionSummary} from '@/components/advice/InstructionSummary';
import {PlaybackTable} from '@/components/playback/PlaybackTable';
import {PlayButton} from '@/components/playback/PlayButton';
import {usePlayback} from '@/components/playback/usePlayback';
import type {RouteParams} from '@/features/navigation/routes';
import {styles} from './styles';

/** The shot as it runs on the sender's table, with its instruction. */
export function SharedShotPlayer({
  layout,
  shot,
}: Required<RouteParams['SharedLayout']>) {
  const {scene, status, togglePlay} = usePlayback(layout, shot);
  return (
    <>
      <PlaybackTable scene={scene} />
      <View style={styles.row}>
        <View style={styles.fill}>
          <InstructionSummary layout={layout} shot={shot} />
        </View>
        <PlayButton status={status} onPress={togglePlay} />
      </View>
    </>
  );
}
