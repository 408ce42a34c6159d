import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {SNAP_STEP} from '@/domain/placement/dropBall';
import {TABLE_DIMENSIONS} from '@/engine/table/dimensions';
import type {BallPosition, Point} from '@/engine/table/types';
import {describePosition} from '@/i18n/describePosition';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {BallIcon} from '../diagram/BallIcon';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {IconButton} from '../ui/IconButton';
import {SegmentedControl} from '../ui/SegmentedControl';
import {useAnnouncement} from '../ui/useAnnouncement';

/** Screen directions on the upright table, in table coordinates. */
const DIRECTIONS = [
  {name: 'left', icon: ArrowLeft, x: 0, y: 1},
  {name: 'up', icon: ArrowUp, x: 1, y: 0},
  {name: 'down', icon: ArrowDown, x: -1, y: 0},
  {name: 'right', icon: ArrowRight, x: 0, y: -1},
] as const;

const STEP_NAMES = ['fine', 'point', 'diamond'] as const;

interface StepPadProps {
  layout: PlayerLayout;
  ball: BallPosition;
  edge: 'top' | 'bottom';
  onMove: (point: Point) => void;
  onClose: () => void;
}

/** Moves one ball by exact steps, without dragging. */
export function StepPad({layout, ball, edge, onMove, onClose}: StepPadProps) {
  const t = useTranslation();
  const [stepName, setStepName] =
    useState<(typeof STEP_NAMES)[number]>('point');
  const {length} = TABLE_DIMENSIONS[layout.tableSize];
  const step = {fine: SNAP_STEP, point: length / 80, diamond: length / 8}[
    stepName
  ];
  const position = describePosition(t, ball, layout.tableSize);
  useAnnouncement(position);

  return (
    <Card style={[styles.pad, styles[edge]]}>
      <View style={styles.row}>
        <BallIcon color={getBallColor(ball.id, layout.cueColor)} />
        <AppText aria-live="polite" size="small" bold compact>
          {position}
        </AppText>
      </View>
      <View style={styles.row}>
        {DIRECTIONS.map(({name, icon, x, y}) => (
          <IconButton
            key={name}
            variant="raised"
            icon={icon}
            label={t(`table.move.${name}`)}
            onPress={() => onMove({x: ball.x + x * step, y: ball.y + y * step})}
          />
        ))}
        <IconButton icon={Check} label={t('common.done')} onPress={onClose} />
      </View>
      <SegmentedControl
        label={t('table.stepSize')}
        options={STEP_NAMES.map(value => ({
          value,
          label: t(`table.step.${value}`),
        }))}
        value={stepName}
        onChange={setStepName}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pad: {position: 'absolute', alignSelf: 'center', padding: SPACING.xs},
  top: {top: 0},
  bottom: {bottom: 0},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
