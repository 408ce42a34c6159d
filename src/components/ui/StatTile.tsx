import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';
import {AppText} from './AppText';
import {Card} from './Card';

/** One figure with its caption. Tiles in a row share its width. */
export function StatTile({
  label,
  value,
}: {
  label: string;
  value: string | number;
}) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.tile}>
      <AppText size="display" bold centered compact>
        {value}
      </AppText>
      <AppText size="small" color="textSecondary" centered compact>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, gap: 0, padding: SPACING.xs},
});
