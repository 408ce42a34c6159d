import {StyleSheet, View} from 'react-native';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {describePosition} from '@/i18n/describePosition';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {BallIcon} from './diagram/BallIcon';
import {AppText} from './ui/AppText';
import {Card} from './ui/Card';

/** Each ball's edge numbers, for setting up a real table. */
export function BallPositionList({layout}: {layout: PlayerLayout}) {
  const t = useTranslation();
  return (
    <Card role="list" aria-label={t('practice.ballPositions')}>
      {layout.balls.map(ball => {
        const color = getBallColor(ball.id, layout.cueColor);
        return (
          <View key={ball.id} accessible role="listitem" style={styles.row}>
            <BallIcon color={color} />
            <AppText size="small" color="textSecondary" style={styles.name}>
              {t(`common.ball.${color}`)}
            </AppText>
            <AppText size="small" bold>
              {describePosition(t, ball, layout.tableSize)}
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
});
