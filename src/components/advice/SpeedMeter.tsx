import {Fragment} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {describeRollDistance} from '@/i18n/advice/describeCueAction';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {PictureCard, type PictureOptions} from './PictureCard';

const LEVELS = [1, 2, 3, 4, 5];
const BOX_UNITS = {width: 80, height: 44};
const BAR_WIDTH_UNITS = 12;
const BAR_SPACING_UNITS = BOX_UNITS.width / LEVELS.length;
const RULER_LENGTH_UNITS = 64;
const MIN_RULER_DIAMOND_COUNT = 3;

function LevelBars({speed}: {speed: number}) {
  const {colors} = useTheme();
  return LEVELS.map(level => {
    const height = (BOX_UNITS.height * (level + 1)) / (LEVELS.length + 1);
    const filledHeight = height * Math.min(speed - level + 1, 1);
    const bar = {
      x: (level - 3) * BAR_SPACING_UNITS - BAR_WIDTH_UNITS / 2,
      width: BAR_WIDTH_UNITS,
      rx: 3,
    };
    return (
      <Fragment key={level}>
        <Rect
          {...bar}
          y={BOX_UNITS.height / 2 - height}
          height={height}
          fill={colors.track}
        />
        {filledHeight > 0 && (
          <Rect
            {...bar}
            y={BOX_UNITS.height / 2 - filledHeight}
            height={filledHeight}
            fill={colors.meter}
          />
        )}
      </Fragment>
    );
  });
}

/** A ball that has rolled `diamondCount` diamonds along a rail. */
function RollRuler({diamondCount}: {diamondCount: number}) {
  const {colors} = useTheme();
  const intervalCount = Math.max(
    MIN_RULER_DIAMOND_COUNT,
    Math.ceil(diamondCount),
  );
  const getX = (diamond: number) =>
    RULER_LENGTH_UNITS * (diamond / intervalCount - 0.5);
  return (
    <>
      <Rect
        x={-40}
        y={-20}
        width={80}
        height={40}
        rx={5}
        fill={colors.table.clothEdge}
      />
      <Path d="M-40-7v-8q0-5 5-5h70q5 0 5 5v8z" fill={colors.table.rail} />
      {Array.from({length: intervalCount + 1}, (_, diamond) => (
        <Circle
          key={diamond}
          cx={getX(diamond)}
          cy={-13.5}
          r={2}
          fill={colors.table.diamond}
        />
      ))}
      <Path
        d={`M${getX(0)} 2v10m0-5H${getX(diamondCount)}`}
        stroke={colors.text}
        strokeWidth={2}
      />
      <Circle cx={getX(diamondCount)} cy={7} r={5.5} fill={colors.text} />
    </>
  );
}

interface SpeedMeterProps extends PictureOptions {
  speed: number;
  /** From `getSoftRollDiamonds`. With it, the picture shows a distance instead of a level. */
  rollDiamonds?: number;
}

export function SpeedMeter({speed, rollDiamonds, ...options}: SpeedMeterProps) {
  const t = useTranslation();
  return (
    <PictureCard
      {...options}
      title={t('advice.picture.speed')}
      caption={
        rollDiamonds
          ? describeRollDistance(t, rollDiamonds)
          : t('advice.picture.speedValue', {speed})
      }
      box={BOX_UNITS}>
      {rollDiamonds ? (
        <RollRuler diamondCount={rollDiamonds} />
      ) : (
        <LevelBars speed={speed} />
      )}
    </PictureCard>
  );
}
