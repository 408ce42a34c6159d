import type {ReactNode} from 'react';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';
import {AppText} from './ui/AppText';
import {Touchable, type TouchableProps} from './ui/Touchable';

/** Two lines at the largest compact font scale. */
const MAX_CHIP_HEIGHT_POINTS = 52;

interface ChipProps extends TouchableProps {
  label: string;
  icon?: ReactNode;
}

/** A compact button that shows the value which it changes. */
export function Chip({label, icon, style, ...touchableProps}: ChipProps) {
  const styles = useStyles();
  const canWrap = label.includes(' ');
  return (
    <Touchable
      {...touchableProps}
      style={[styles.chip, canWrap && styles.shrinkable, style]}>
      {icon}
      <AppText size="small" centered compact style={styles.shrinkable}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  chip: {
    flexGrow: 1,
    maxHeight: MAX_CHIP_HEIGHT_POINTS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.xl,
    borderWidth: lineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  shrinkable: {flexShrink: 1},
}));
