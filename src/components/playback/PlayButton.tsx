import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ComponentProps} from 'react';
import {useTranslation} from '@/i18n/useTranslation';
import {IconButton} from '../ui/IconButton';
import {armTapGuard} from '../ui/tapGuard';
import type {Playback} from './usePlayback';

const ACTIONS = {
  paused: {icon: Play, name: 'play'},
  playing: {icon: Pause, name: 'pause'},
  finished: {icon: RotateCcw, name: 'replay'},
} as const;

interface PlayButtonProps extends Omit<
  ComponentProps<typeof IconButton>,
  'icon' | 'label'
> {
  status: Playback['status'];
}

export function PlayButton({
  status,
  variant = 'raised',
  onPress,
  ...buttonProps
}: PlayButtonProps) {
  const t = useTranslation();
  const {icon, name} = ACTIONS[status];
  return (
    <IconButton
      {...buttonProps}
      onPress={() => {
        // A double tap would otherwise pause the playback that it starts.
        armTapGuard();
        onPress?.();
      }}
      variant={variant}
      icon={icon}
      label={t(`playback.${name}`)}
    />
  );
}
