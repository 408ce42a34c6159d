import {StyleSheet, View} from 'react-native';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {describePosition} from '@/i18n/describePosition';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {BallIcon} from './diagram/BallIcon';
import {AppText} from './ui/AppText';
import {Card} from './ui/Card';

interface BallPositionListProps {
  layout: PlayerLayout;
  /** Uses two columns, and exposes the ball names to screen readers only. */
  isCompact?: boolean;
}

/** Each ball's edge numbers, for setting up a real table. */
export function BallPositionList({layout, isCompact}: BallPositionListProps) {
  const t = useTranslation();
  return (
    <Card
      role="list"
      aria-label={t('practice.ballPositions')}
      style={isCompact && styles.grid}>
      {layout.balls.map(ball => {
        const color = getBallColor(ball.id, layout.cueColor);
        const name = t(`common.ball.${color}`);
        const position = describePosition(t, ball, layout.tableSize);
        return (
          <View
            key={ball.id}
            accessible
            role="listitem"
            aria-label={`${name}, ${position}`}
            style={[styles.row, isCompact && styles.cell]}>
            <BallIcon color={color} />
            {!isCompact && (
              <AppText size="small" color="textSecondary" style={styles.name}>
                {name}
              </AppText>
            )}
            <AppText size="small" bold>
              {position}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  name: {flexGrow: 1},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: SPACING.xxs,
    paddingVertical: SPACING.xs,
    paddingRight: 0,
  },
  cell: {minWidth: '50%', columnGap: SPACING.xxs, paddingRight: SPACING.xxs},
});
