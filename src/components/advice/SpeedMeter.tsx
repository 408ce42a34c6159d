import {Fragment} from 'react';
import {Rect} from 'react-native-svg';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {PictureCard, type PictureOptions} from './PictureCard';

const LEVELS = [1, 2, 3, 4, 5];
const BOX = {width: 80, height: 44};
const BAR_WIDTH = 12;
const BAR_SPACING = BOX.width / LEVELS.length;

export function SpeedMeter({
  speed,
  isCompact,
}: PictureOptions & {speed: number}) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <PictureCard
      title={t('advice.picture.speed')}
      caption={t('advice.picture.speedValue', {speed})}
      box={BOX}
      flex={0.75}
      isCompact={isCompact}>
      {LEVELS.map(level => {
        const height = (BOX.height * (level + 1)) / (LEVELS.length + 1);
        const filledHeight = height * Math.min(speed - level + 1, 1);
        const bar = {
          x: (level - 3) * BAR_SPACING - BAR_WIDTH / 2,
          width: BAR_WIDTH,
          rx: 3,
        };
        return (
          <Fragment key={level}>
            <Rect
              {...bar}
              y={BOX.height / 2 - height}
              height={height}
              fill={colors.track}
            />
            {filledHeight > 0 && (
              <Rect
                {...bar}
                y={BOX.height / 2 - filledHeight}
                height={filledHeight}
                fill={colors.meter}
              />
            )}
          </Fragment>
        );
      })}
    </PictureCard>
  );
}
