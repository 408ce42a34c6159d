import {memo} from 'react';
import {PlayButton} from '@/components/playback/PlayButton';
import type {Playback} from '@/components/playback/usePlayback';
import {Card, useCardStyles} from '@/components/ui/Card';
import {Touchable} from '@/components/ui/Touchable';
import type {Path, Safety} from '@/engine';
import {describeRoute, getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {PathSummary, type PathSummaryProps} from './PathSummary';
import {useStyles} from './styles';

interface PathRowProps extends PathSummaryProps {
  isSelected: boolean;
  playbackStatus: Playback['status'];
  onOpen: (path: Path | Safety) => void;
  onPlay: (path: Path | Safety) => void;
  onPressChange?: (isPressed: boolean) => void;
}

export const PathRow = memo(function PathRowComponent({
  layout,
  path,
  isSelected,
  playbackStatus,
  onOpen,
  onPlay,
  onPressChange,
}: PathRowProps) {
  const t = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const pressProps = {
    onPressIn: () => onPressChange?.(true),
    onPressOut: () => onPressChange?.(false),
  };
  const route = describeRoute(t, layout, path);
  return (
    <Card
      role="group"
      aria-label={route}
      testID="path-row"
      style={[styles.pathRow, isSelected && cardStyles.selected]}>
      <Touchable
        accessibilityHint={route}
        {...pressProps}
        onPress={() => onOpen(path)}
        style={[styles.row, styles.summary]}>
        <PathSummary layout={layout} path={path} />
      </Touchable>
      <PlayButton
        status={playbackStatus}
        accessibilityHint={getPathTitle(t, path)}
        {...pressProps}
        onPress={() => onPlay(path)}
      />
    </Card>
  );
});
