import {Pressable, StyleSheet} from 'react-native';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import type {BallPosition} from '@/engine/table/types';
import {describePosition} from '@/i18n/describePosition';
import {useTranslation} from '@/i18n/useTranslation';
import {MIN_TOUCH_SIZE_POINTS} from '@/theme/tokens';
import {TableLabel} from '../diagram/PositionedView';
import type {TableZoom} from '../zoom/useTableZoom';

const TARGET_SIZE_POINTS = {
  width: MIN_TOUCH_SIZE_POINTS,
  height: MIN_TOUCH_SIZE_POINTS,
};

interface BallTargetProps {
  layout: PlayerLayout;
  ball: BallPosition;
  tableZoom: TableZoom;
  isUnconfirmed: boolean;
  /** Absent on a locked table. */
  onActivate?: () => void;
}

/** A ball for screen readers and keyboards. Touches pass through it. */
export function BallTarget({
  layout,
  ball,
  tableZoom: {viewport},
  isUnconfirmed,
  onActivate,
}: BallTargetProps) {
  const t = useTranslation();
  const label = [
    t(`common.ball.${getBallColor(ball.id, layout.cueColor)}`),
    ball.id === 'cue' && t('table.myBall'),
    describePosition(t, ball, layout.tableSize),
    isUnconfirmed && t('table.checkPosition'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <TableLabel
      label={{position: ball, size: TARGET_SIZE_POINTS}}
      viewport={viewport}>
      <Pressable
        role={onActivate ? 'button' : 'img'}
        aria-label={label}
        accessibilityHint={onActivate && t('table.moveHint')}
        tabIndex={onActivate ? 0 : -1}
        onPress={onActivate}
        onAccessibilityTap={onActivate}
        style={StyleSheet.absoluteFill}
      />
    </TableLabel>
  );
}
