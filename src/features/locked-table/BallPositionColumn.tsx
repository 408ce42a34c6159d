import {View} from 'react-native';
import {BallIcon} from '@/components/diagram/BallIcon';
import {AppText} from '@/components/ui/AppText';
import {formatEdgeNumbers} from '@/domain/diagram/edgeRuler';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {describePosition} from '@/i18n/describePosition';
import {useTranslation} from '@/i18n/useTranslation';
import {styles} from './styles';

/** Each ball's edge numbers under one heading, for the narrow panel beside the table. */
export function BallPositionColumn({
  layout: {balls, cueColor, tableSize},
}: {
  layout: PlayerLayout;
}) {
  const t = useTranslation();
  return (
    <>
      <AppText aria-hidden size="caption" color="textSecondary" compact>
        {t('common.edgeNumberNames')}
      </AppText>
      <View
        role="list"
        aria-label={t('practice.ballPositions')}
        style={styles.positionColumn}>
        {balls.map(ball => {
          const color = getBallColor(ball.id, cueColor);
          return (
            <View
              key={ball.id}
              accessible
              role="listitem"
              aria-label={`${t(`common.ball.${color}`)}, ${describePosition(t, ball, tableSize)}`}
              style={styles.iconRow}>
              <BallIcon color={color} />
              <AppText size="small" bold compact style={styles.shrinkable}>
                {formatEdgeNumbers(ball, TABLE_DIMENSIONS_MM[tableSize])}
              </AppText>
            </View>
          );
        })}
      </View>
    </>
  );
}
