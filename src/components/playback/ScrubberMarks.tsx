import {memo} from 'react';
import {View} from 'react-native';
import {getBallColor} from '@/domain/layout';
import {getTimelineFraction, spreadPositions} from '@/domain/playback/timeline';
import {isCushionName} from '@/engine/table/dimensions';
import {createThemedStyles} from '@/theme/theme';
import {BallIcon} from '../diagram/BallIcon';
import {AppText} from '../ui/AppText';
import type {PlaybackScene} from './usePlayback';

const LABEL_SIZE_POINTS = 14;

/** A tick on the track for each contact; above it, the ball that was hit or the cushion's number. */
export const ScrubberMarks = memo(function ScrubberMarksComponent({
  scene,
  trackWidth,
}: {
  scene: PlaybackScene;
  trackWidth: number;
}) {
  const styles = useStyles();
  const {contacts, layout, simulation} = scene;
  const positions = contacts.map(
    ({t}) => getTimelineFraction(t, simulation.duration) * trackWidth,
  );
  const routeContacts = contacts.filter(({kind}) => kind !== 'afterRoute');
  const labelPositions = spreadPositions(
    positions.slice(0, routeContacts.length),
    LABEL_SIZE_POINTS - 2,
    trackWidth,
  );
  return (
    <>
      {contacts.map(({kind}, index) => (
        <View
          key={index}
          testID="contact-tick"
          style={[
            styles.tick,
            kind === 'afterRoute' && styles.faintTick,
            {left: positions[index]},
          ]}
        />
      ))}
      {routeContacts.map(({target, cushionCount}, index) => (
        <View key={index} style={[styles.label, {left: labelPositions[index]}]}>
          {isCushionName(target) ? (
            <AppText size="caption" bold allowFontScaling={false}>
              {cushionCount}
            </AppText>
          ) : (
            <BallIcon color={getBallColor(target, layout.cueColor)} size={11} />
          )}
        </View>
      ))}
    </>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  tick: {
    position: 'absolute',
    width: 2,
    height: 10,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  faintTick: {opacity: 0.4},
  label: {
    position: 'absolute',
    bottom: 13,
    width: LABEL_SIZE_POINTS,
    height: LABEL_SIZE_POINTS,
    marginLeft: -LABEL_SIZE_POINTS / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
