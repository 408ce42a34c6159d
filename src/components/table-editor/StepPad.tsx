import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SNAP_STEP_MM} from '@/domain/placement/dropBall';
import type {BallStep} from '@/domain/placement/stepBall';
import {TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import type {TableSize} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE, SPACING} from '@/theme/tokens';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {Chip} from '../Chip';
import {IconButton} from '../ui/IconButton';
import {useTapGuard} from '../ui/useTapGuard';

/** Screen directions on the upright table, in table coordinates. */
const DIRECTIONS = {
  left: {icon: ArrowLeft, axis: 'y', sign: 1},
  up: {icon: ArrowUp, axis: 'x', sign: 1},
  down: {icon: ArrowDown, axis: 'x', sign: -1},
  right: {icon: ArrowRight, axis: 'y', sign: -1},
} as const;

const NEXT_STEP_SIZE = {
  point: 'fine',
  fine: 'diamond',
  diamond: 'point',
} as const;

interface StepPadProps {
  tableSize: TableSize;
  onStep: (step: BallStep) => void;
  onClose: () => void;
}

/** The controls of a `PanelLayout` that move one ball by exact steps. */
export function StepPad({tableSize, onStep, onClose}: StepPadProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  const isColumn = useIsShortScreen();
  useTapGuard();
  const [stepSize, setStepSize] =
    useState<keyof typeof NEXT_STEP_SIZE>('point');
  const {length} = TABLE_DIMENSIONS_MM[tableSize];
  const stepMm = {fine: SNAP_STEP_MM, point: length / 80, diamond: length / 8}[
    stepSize
  ];
  const stepLabel = t(`table.step.${stepSize}`);

  function renderArrow(direction: keyof typeof DIRECTIONS) {
    const {icon, axis, sign} = DIRECTIONS[direction];
    return (
      <IconButton
        variant="raised"
        icon={icon}
        label={t(`table.move.${direction}`)}
        onPress={() => onStep({axis, distanceMm: sign * stepMm})}
      />
    );
  }

  return (
    <>
      {isColumn ? (
        <View style={styles.arrowCross}>
          {renderArrow('up')}
          <View style={styles.arrowRow}>
            {renderArrow('left')}
            {renderArrow('right')}
          </View>
          {renderArrow('down')}
        </View>
      ) : (
        <View style={styles.arrowRow}>
          {renderArrow('left')}
          {renderArrow('up')}
          {renderArrow('down')}
          {renderArrow('right')}
        </View>
      )}
      <Chip
        label={stepLabel}
        icon={
          <ChevronsUpDown
            size={FONT_SIZE.caption}
            color={colors.textSecondary}
          />
        }
        aria-label={`${t('table.stepSize')}: ${stepLabel}`}
        onPress={() => setStepSize(NEXT_STEP_SIZE[stepSize])}
      />
      <IconButton icon={Check} label={t('common.done')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  arrowCross: {alignItems: 'center'},
  arrowRow: {flexDirection: 'row', gap: SPACING.xxs},
});
