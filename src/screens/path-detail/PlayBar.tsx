import {View} from 'react-native';
import {PlayButton} from '@/components/playback/PlayButton';
import {PLAYBACK_RATES} from '@/components/playback/usePlayback';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {armTapGuard} from '@/components/ui/tapGuard';
import {isFailure} from '@/domain/playback/shotPlayback';
import {useTranslation} from '@/i18n/useTranslation';
import {ActionButton} from './ActionButton';
import {useStyles} from './styles';
import type {PathDetailViewModel} from './usePathDetailViewModel';

const RATE_OPTIONS = PLAYBACK_RATES.map(value => ({value, label: `${value}×`}));

/** Play, then the playback rates or Reset, then Practice or Make it score. */
export function PlayBar({viewModel}: {viewModel: PathDetailViewModel}) {
  const t = useTranslation();
  const styles = useStyles();
  const {playback, editor, shot, controlName, isConcealed, openPractice} =
    viewModel;

  function applyCorrection() {
    // Practice replaces this button, and a double tap would open it.
    armTapGuard();
    editor.applyCorrection();
  }

  return (
    <View style={styles.buttonRow}>
      <PlayButton
        variant="primary"
        status={playback.status}
        onPress={playback.togglePlay}
      />
      {controlName ? (
        <ActionButton
          label={t('playback.reset')}
          onPress={editor.isEdited ? viewModel.resetShot : undefined}
          style={styles.resetButton}
        />
      ) : (
        <SegmentedControl
          label={t('playback.rate')}
          options={RATE_OPTIONS}
          value={playback.rate}
          onChange={playback.changeRate}
          style={styles.rates}
        />
      )}
      {openPractice && (
        <ActionButton
          label={t('playback.practice')}
          onPress={openPractice}
          style={styles.mainAction}
        />
      )}
      {(isConcealed || isFailure(shot)) && (
        <ActionButton
          label={t('playback.makeItScore')}
          onPress={isConcealed ? undefined : applyCorrection}
          style={styles.mainAction}
        />
      )}
    </View>
  );
}
