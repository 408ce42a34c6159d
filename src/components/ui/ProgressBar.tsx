import {View} from 'react-native';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS} from '@/theme/tokens';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track},
  fill: {
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.meter,
  },
}));
