import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {IconButton} from '../ui/IconButton';
import {SegmentedControl} from '../ui/SegmentedControl';
import {PlayButton} from './PlayButton';
import {Scrubber} from './Scrubber';
import {PLAYBACK_RATES, type Playback} from './usePlayback';

const RATE_OPTIONS = PLAYBACK_RATES.map(value => ({value, label: `${value}×`}));

export function PlaybackControls({playback}: {playback: Playback}) {
  const t = useTranslation();
  return (
    <View>
      <Scrubber playback={playback} />
      <View style={styles.buttons}>
        <IconButton
          variant="raised"
          icon={SkipBack}
          label={t('playback.previousContact')}
          onPress={() => playback.stepToContact(-1)}
        />
        <PlayButton
          variant="primary"
          status={playback.status}
          onPress={playback.togglePlay}
        />
        <IconButton
          variant="raised"
          icon={SkipForward}
          label={t('playback.nextContact')}
          onPress={() => playback.stepToContact(1)}
        />
        <SegmentedControl
          label={t('playback.rate')}
          options={RATE_OPTIONS}
          value={playback.rate}
          onChange={playback.changeRate}
          style={styles.rates}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs + 2,
    marginTop: SPACING.xxs,
  },
  rates: {flexGrow: 1, maxWidth: 176, marginLeft: 'auto'},
});
