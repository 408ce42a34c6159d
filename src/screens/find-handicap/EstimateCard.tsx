import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import type {HandicapEstimate} from '@/domain/handicap/estimateHandicap';
import {getKoreanHallHandicap} from '@/domain/handicap/handicap';
import type {Game} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {styles} from './styles';

function Figure({
  label,
  value = '–',
}: {
  label: string;
  value?: string | number;
}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.figure}>
      <AppText size="title" bold centered compact>
        {value}
      </AppText>
      <AppText size="caption" color="textSecondary" centered compact>
        {label}
      </AppText>
    </View>
  );
}

/** Lower than a row of StatTiles, so that it stays above the keyboard on a small phone. */
export function EstimateCard({
  game,
  estimate,
}: {
  game: Game;
  estimate?: HandicapEstimate;
}) {
  const t = useTranslation();
  return (
    <Card aria-live="polite" style={styles.estimate}>
      <Figure
        label={t('handicap.average')}
        value={estimate?.average.toFixed(3)}
      />
      <Figure
        label={t('settings.gameHandicap', {game: t(`common.game.${game}`)})}
        value={estimate?.handicap}
      />
      {game === '3cushion' && (
        <Figure
          label={t('handicap.koreanHall')}
          value={estimate && getKoreanHallHandicap(estimate.average)}
        />
      )}
    </Card>
  );
}
