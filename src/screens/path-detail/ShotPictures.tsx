import {View} from 'react-native';
import {type ControlName} from '@/components/adjust/controlProps';
import {useDebouncedDraft} from '@/components/adjust/draftStore';
import {HitPicture} from '@/components/advice/HitPicture';
import {LiveSpin} from '@/components/advice/LiveSpin';
import {SpeedMeter} from '@/components/advice/SpeedMeter';
import {TipPicture} from '@/components/advice/TipPicture';
import {getSoftRollDiamonds} from '@/i18n/advice/describeCueAction';
import {useStyles} from './styles';
import type {PathDetailViewModel} from './usePathDetailViewModel';

interface ShotPicturesProps {
  viewModel: PathDetailViewModel;
  direction: 'row' | 'column';
  areCaptionsHidden?: boolean;
}

/** The hit, tip and speed, each of which opens its control, and the live spin. */
export function ShotPictures({
  viewModel,
  direction,
  areCaptionsHidden,
}: ShotPicturesProps) {
  const styles = useStyles();
  const {
    layout,
    controlName,
    openControl,
    editor,
    playback: {scene},
  } = viewModel;
  const shot = useDebouncedDraft(editor.draftStore) ?? scene.path;
  const getOptions = (
    name: ControlName,
    columnStyle = styles.columnPicture,
  ) => ({
    isSelected: name === controlName,
    isCaptionHidden: areCaptionsHidden,
    onPress: () => openControl(name === controlName ? undefined : name),
    style:
      direction === 'column'
        ? columnStyle
        : styles[name === 'tip' ? 'rowTip' : 'fill'],
  });
  return (
    <View
      style={direction === 'row' ? styles.pictureRow : styles.pictureColumn}>
      <HitPicture {...getOptions('hit')} layout={layout} notation={shot} />
      <TipPicture
        {...getOptions('tip')}
        cueColor={layout.cueColor}
        path={shot}
      />
      <SpeedMeter
        {...getOptions('speed', styles.columnSpeed)}
        speed={shot.speed}
        rollDiamonds={getSoftRollDiamonds(layout, shot)}
      />
      <LiveSpin
        scene={scene}
        isCompact={areCaptionsHidden}
        style={styles.fill}
      />
    </View>
  );
}
