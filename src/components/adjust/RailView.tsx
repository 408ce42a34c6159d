import {memo} from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {offsetAim} from '@/domain/adjust/aimSteps';
import type {Size} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import type {Aim} from '@/engine/notation/instruction';
import {POINTS_PER_DIAMOND} from '@/engine/notation/railAim';
import {getAimNumber, type RailScale} from '@/engine/notation/railScale';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE, RADIUS} from '@/theme/tokens';
import {PictureBall} from '../advice/PictureCard';
import {AIM_STEPS, getStepX} from './AimTrack';

/** From the top of the view. */
const ROW_OFFSETS_POINTS = {numbers: 13, diamonds: 24, cushion: 33, cloth: 38};
const BALL_RADIUS_POINTS = 8;
const RAIL_POINTS_PER_NUMBER = 2;

interface RailProps extends Size {
  layout: PlayerLayout;
  center: Aim;
  railScale: RailScale;
}

const Rail = memo(function RailComponent({
  layout,
  center,
  railScale,
  width,
  height,
}: RailProps) {
  const {colors, fonts} = useTheme();
  const {numbers, diamonds, cushion, cloth} = ROW_OFFSETS_POINTS;
  return (
    <>
      <Rect
        width={width}
        height={cloth + RADIUS.sm}
        rx={RADIUS.sm}
        fill={colors.table.rail}
      />
      <Rect
        y={cushion}
        width={width}
        height={Math.max(height - cushion, 0)}
        rx={RADIUS.sm}
        fill={colors.table.clothEdge}
      />
      <Rect
        y={cloth}
        width={width}
        height={RADIUS.sm}
        fill={colors.table.clothEdge}
      />
      <Rect
        y={cushion}
        width={width}
        height={cloth - cushion}
        fill={colors.table.cushion}
      />
      {AIM_STEPS.map(step => {
        const aim = offsetAim(layout, center, step);
        const x = getStepX(step, width);
        return (
          aim?.kind === 'rail' &&
          aim.points % RAIL_POINTS_PER_NUMBER === 0 && (
            <G key={step}>
              <Circle
                cx={x}
                cy={diamonds}
                r={aim.points % POINTS_PER_DIAMOND === 0 ? 3.5 : 1}
                fill={colors.table.diamond}
              />
              <Text
                x={x}
                y={numbers}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={FONT_SIZE.caption}
                fill={colors.warning}>
                {getAimNumber(aim, railScale)}
              </Text>
            </G>
          )
        );
      })}
    </>
  );
});

/** The part of a rail around `center` as the shooter sees it, with the line of aim at `step`. */
export function RailView({step, ...railProps}: RailProps & {step: number}) {
  const {colors} = useTheme();
  const {layout, width, height} = railProps;
  const aimX = getStepX(step, width);
  const ballY = height - 1.5 * BALL_RADIUS_POINTS;
  return (
    <>
      <Rail {...railProps} />
      <G fill="none" stroke={colors.warning} strokeWidth={2}>
        <Path
          d={`M${aimX} ${ROW_OFFSETS_POINTS.diamonds}L${width / 2} ${ballY}`}
          strokeDasharray="4 3"
        />
        <Circle cx={aimX} cy={ROW_OFFSETS_POINTS.diamonds} r={6} />
      </G>
      <PictureBall
        color={layout.cueColor}
        cx={width / 2}
        cy={ballY}
        r={BALL_RADIUS_POINTS}
      />
    </>
  );
}
