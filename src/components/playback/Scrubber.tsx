import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  getTimeAtFraction,
  getTimelineFraction,
} from '@/domain/playback/timeline';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles} from '@/theme/theme';
import {MIN_TOUCH_SIZE_POINTS, RADIUS} from '@/theme/tokens';
import {IconButton} from '../ui/IconButton';
import {MeasuredArea} from '../ui/MeasuredArea';
import {ScrubberMarks} from './ScrubberMarks';
import type {Playback} from './usePlayback';

const THUMB_SIZE_POINTS = 20;
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The contacts passed so far, for screen readers. It is not updated while the shot plays. */
function usePassedContactCount({
  scene: {contacts, time},
  status,
}: Playback): number {
  const [contactCount, setContactCount] = useState(0);
  const contactTimes = contacts.map(({t}) => t);
  useAnimatedReaction(
    () => contactTimes.filter(t => t <= time.value).length,
    currentCount => {
      if (status !== 'playing' && currentCount !== contactCount) {
        scheduleOnRN(setContactCount, currentCount);
      }
    },
  );
  return contactCount;
}

interface ScrubberProps {
  playback: Playback;
  /** Omits the marks of the contacts. */
  isConcealed?: boolean;
}

function SizedScrubber({
  playback,
  isConcealed,
  width,
}: ScrubberProps & {width: number}) {
  const t = useTranslation();
  const styles = useStyles();
  const {scene, pause, pauseAt} = playback;
  const {time} = scene;
  const {duration} = scene.simulation;
  const trackWidth = width - THUMB_SIZE_POINTS;
  const passedCount = usePassedContactCount(playback);

  const seekToTouch = ({x}: {x: number}) => {
    'worklet';
    time.value = getTimeAtFraction(
      (x - THUMB_SIZE_POINTS / 2) / trackWidth,
      duration,
    );
  };
  const gesture = usePanGesture({
    minDistance: 1,
    onBegin: event => {
      'worklet';
      scheduleOnRN(pause);
      seekToTouch(event);
    },
    onUpdate: seekToTouch,
    onFinalize: () => {
      'worklet';
      scheduleOnRN(pauseAt, time.value);
    },
  });

  const position = useDerivedValue(
    () => getTimelineFraction(time.value, duration) * trackWidth,
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: position.value}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('playback.timeline')}
        aria-valuemin={0}
        aria-valuemax={scene.contacts.length}
        aria-valuenow={passedCount}
        aria-valuetext={t('playback.contactProgress', {
          contact: passedCount,
          contactCount: scene.contacts.length,
        })}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          playback.stepToContact(
            nativeEvent.actionName === 'increment' ? 1 : -1,
          )
        }
        style={[styles.scrubber, {width}]}>
        <View style={styles.trackRow}>
          <View style={styles.track}>
            <Animated.View style={[styles.elapsed, positionStyle]} />
          </View>
          {!isConcealed && (
            <ScrubberMarks scene={scene} trackWidth={trackWidth} />
          )}
          <Animated.View style={[styles.thumb, positionStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
}

/** The shot's timeline, between the buttons that step through its contacts. */
export function Scrubber(props: ScrubberProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {stepToContact} = props.playback;
  return (
    <View style={styles.row}>
      <IconButton
        icon={SkipBack}
        label={t('playback.previousContact')}
        onPress={() => stepToContact(-1)}
      />
      <MeasuredArea>
        {({width}) => <SizedScrubber {...props} width={width} />}
      </MeasuredArea>
      <IconButton
        icon={SkipForward}
        label={t('playback.nextContact')}
        onPress={() => stepToContact(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', height: MIN_TOUCH_SIZE_POINTS},
  scrubber: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: THUMB_SIZE_POINTS / 2,
    paddingBottom: 14,
  },
  trackRow: {justifyContent: 'center', pointerEvents: 'none'},
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  elapsed: {flex: 1, left: '-100%', backgroundColor: colors.meter},
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE_POINTS / 2,
    width: THUMB_SIZE_POINTS,
    height: THUMB_SIZE_POINTS,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
