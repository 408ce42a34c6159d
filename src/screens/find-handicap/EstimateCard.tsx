import {FigureRow} from '@/components/ui/FigureRow';
import type {HandicapEstimate} from '@/domain/handicap/estimateHandicap';
import {getKoreanHallHandicap} from '@/domain/handicap/handicap';
import type {Game} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';

export function EstimateCard({
  game,
  estimate,
}: {
  game: Game;
  estimate?: HandicapEstimate;
}) {
  const t = useTranslation();
  const figures = [
    {label: t('handicap.average'), value: estimate?.average.toFixed(3)},
    {
      label: t('settings.gameHandicap', {game: t(`common.game.${game}`)}),
      value: estimate?.handicap,
    },
  ];
  if (game === '3cushion') {
    figures.push({
      label: t('handicap.koreanHall'),
      value: estimate && getKoreanHallHandicap(estimate.average),
    });
  }
  return <FigureRow figures={figures} />;
}
