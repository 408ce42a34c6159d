import {View} from 'react-native';
import {AdviceCard} from '@/components/advice/AdviceCard';
import {HitPicture} from '@/components/advice/HitPicture';
import {SpeedMeter} from '@/components/advice/SpeedMeter';
import {TipPicture} from '@/components/advice/TipPicture';
import {BallPositionList} from '@/components/BallPositionList';
import {PlaybackTable} from '@/components/playback/PlaybackTable';
import {PlayButton} from '@/components/playback/PlayButton';
import type {PlayerLayout} from '@/domain/layout';
import type {RatedShot} from '@/engine';
import {getSoftRollDiamonds} from '@/i18n/advice/describeCueAction';
import {useStyles} from './styles';
import {useRewindingPlayback} from './useRewindingPlayback';

/** The path to practise, with its animation, ball positions and instruction. */
export function PathAdvice({
  layout,
  path,
}: {
  layout: PlayerLayout;
  path: RatedShot;
}) {
  const styles = useStyles();
  const {scene, status, togglePlay} = useRewindingPlayback(layout, path);
  return (
    <>
      <View style={styles.tableContainer}>
        <PlaybackTable scene={scene} style={styles.table} />
      </View>
      <BallPositionList layout={layout} isCompact />
      <View style={styles.instruction}>
        <View style={styles.fill}>
          <AdviceCard layout={layout} path={path} />
        </View>
        <PlayButton status={status} onPress={togglePlay} />
      </View>
      <View style={styles.pictures}>
        <HitPicture layout={layout} notation={path} />
        <TipPicture cueColor={layout.cueColor} path={path} />
        <SpeedMeter
          speed={path.speed}
          rollDiamonds={getSoftRollDiamonds(layout, path)}
        />
      </View>
    </>
  );
}
