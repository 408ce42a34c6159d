import {View} from 'react-native';
import {AdviceText} from '@/components/advice/AdviceText';
import {SpeedMeter} from '@/components/advice/SpeedMeter';
import {TipPicture} from '@/components/advice/TipPicture';
import {PlaybackTable} from '@/components/playback/PlaybackTable';
import {PlayButton} from '@/components/playback/PlayButton';
import {usePlayback} from '@/components/playback/usePlayback';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {getInstructionText} from '@/i18n/advice/instructionText';
import {describePosition} from '@/i18n/describePosition';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';
import type {DescribedTestShot} from './useCalibrationViewModel';

/** Where to put the ball and how to play it, in words, pictures and animation. */
export function TestShotAdvice({
  testShot: {layout, path, markedIndices},
}: {
  testShot: DescribedTestShot;
}) {
  const t = useTranslation();
  const styles = useStyles();
  const {scene, status, togglePlay} = usePlayback(layout, path);
  const contactNumbers = markedIndices.map(index => index + 1);
  return (
    <>
      <Card testID="advice" style={styles.textCard}>
        <AppText size="small">
          {t('myTable.placeBall', {
            position: describePosition(t, layout.balls[0], layout.tableSize),
          })}
        </AppText>
        <AdviceText bold>{getInstructionText(t, layout, path)}</AdviceText>
        <AppText size="small" color="textSecondary">
          {t('myTable.playHint', {
            numbers: contactNumbers.slice(0, -1).join(', '),
            lastNumber: Math.max(...contactNumbers),
          })}
        </AppText>
      </Card>
      <View style={styles.shot}>
        <PlaybackTable scene={scene} />
        <View style={styles.pictures}>
          <TipPicture cueColor={layout.cueColor} path={path} />
          <SpeedMeter speed={path.speed} />
          <PlayButton status={status} onPress={togglePlay} />
        </View>
      </View>
    </>
  );
}
