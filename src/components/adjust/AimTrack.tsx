import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {AIM_RANGE_STEPS, countAimSteps} from '@/domain/adjust/aimSteps';
import type {Aim, Instruction} from '@/engine/notation/instruction';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS} from '@/theme/tokens';

export const AIM_TRACK_HEIGHT_POINTS = 26;
const THUMB_WIDTH_POINTS = 8;
/** One tick for each eighth of a ball, or for each point on a rail. */
const STEPS_PER_TICK = {ball: 3, rail: 4};

/** From the leftmost step to the rightmost. */
export const AIM_STEPS = Array.from(
  {length: 2 * AIM_RANGE_STEPS + 1},
  (_, index) => AIM_RANGE_STEPS - index,
);

export function getStepWidth(trackWidth: number): number {
  return trackWidth / (AIM_STEPS.length + 1);
}

/** Positive steps are to the left, as the shooter sees them. */
export function getStepX(step: number, trackWidth: number): number {
  return trackWidth / 2 - step * getStepWidth(trackWidth);
}

interface TrackMarksProps {
  width: number;
  center: Aim;
  scoringInstructions: readonly Instruction[];
}

const TrackMarks = memo(function TrackMarksComponent({
  width,
  center,
  scoringInstructions,
}: TrackMarksProps) {
  const styles = useStyles();
  const stepWidth = getStepWidth(width);
  return (
    <View style={styles.track}>
      {scoringInstructions.map(({aim}) => {
        const step = countAimSteps(center, aim);
        return (
          step !== undefined &&
          Math.abs(step) <= AIM_RANGE_STEPS && (
            <View
              key={step}
              testID="scoring-mark"
              style={[
                styles.scoringMark,
                {left: getStepX(step + 0.5, width), width: stepWidth},
              ]}
            />
          )
        );
      })}
      {AIM_STEPS.filter(step => step % STEPS_PER_TICK[center.kind] === 0).map(
        step => (
          <View
            key={step}
            style={[styles.tick, {left: getStepX(step, width)}]}
          />
        ),
      )}
    </View>
  );
});

export function AimThumb({step, width}: {step: number; width: number}) {
  const styles = useStyles();
  const translateX = getStepX(step, width) - THUMB_WIDTH_POINTS / 2;
  return <View style={[styles.thumb, {transform: [{translateX}]}]} />;
}

/** The steps around `center`, with those that score in green. `children` is the thumb. */
export function AimTrack({
  children,
  ...marksProps
}: TrackMarksProps & {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TrackMarks {...marksProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {height: AIM_TRACK_HEIGHT_POINTS, justifyContent: 'center'},
  track: {
    height: 12,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  scoringMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.success,
  },
  tick: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.background,
  },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_WIDTH_POINTS,
    height: AIM_TRACK_HEIGHT_POINTS - 2,
    borderRadius: RADIUS.pill,
    // Hollow, so that a single scoring step shows through it.
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
