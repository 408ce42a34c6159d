import {useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {
  CONTROL_NAMES,
  type ControlName,
} from '@/components/adjust/controlProps';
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

function ShotPicture({
  name,
  viewModel,
  direction,
  areCaptionsHidden,
}: ShotPicturesProps & {name: ControlName}) {
  const styles = useStyles();
  const {layout, controlName, openControl, editor, playback} = viewModel;
  const isSelected = name === controlName;
  // Only the open control's picture renders during a drag.
  const {subscribe, getDraft} = editor.draftStore;
  const shot =
    useSyncExternalStore(subscribe, () =>
      isSelected ? getDraft() : undefined,
    ) ?? playback.scene.path;
  const options = {
    isSelected,
    isCaptionHidden: areCaptionsHidden,
    onPress: () => openControl(isSelected ? undefined : name),
    style: direction === 'column' ? styles.columnPicture : undefined,
  };
  switch (name) {
    case 'hit':
      return <HitPicture {...options} layout={layout} notation={shot} />;
    case 'tip':
      return <TipPicture {...options} cueColor={layout.cueColor} path={shot} />;
    case 'speed':
      return (
        <SpeedMeter
          {...options}
          style={options.style && styles.columnSpeed}
          speed={shot.speed}
          rollDiamonds={getSoftRollDiamonds(layout, shot)}
        />
      );
  }
}

/** The hit, tip and speed, each of which opens its control, and the live spin. */
export function ShotPictures(props: ShotPicturesProps) {
  const styles = useStyles();
  const {viewModel, direction, areCaptionsHidden} = props;
  return (
    <View
      style={direction === 'row' ? styles.pictureRow : styles.pictureColumn}>
      {CONTROL_NAMES.map(name => (
        <ShotPicture key={name} {...props} name={name} />
      ))}
      <LiveSpin
        scene={viewModel.playback.scene}
        isCompact={areCaptionsHidden}
        style={styles.fill}
      />
    </View>
  );
}
