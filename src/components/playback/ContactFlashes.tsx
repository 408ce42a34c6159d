import {memo} from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import {toScreenPoint} from '@/domain/diagram/geometry';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS} from '@/theme/tokens';
import type {TableZoom} from '../zoom/useTableZoom';
import type {PlaybackScene} from './usePlayback';

/** In shot time. */
const FLASH_SECONDS = 0.4;
const FLASH_RADIUS_POINTS = {cushion: 18, point: 40};

interface ContactFlashesProps {
  scene: PlaybackScene;
  tableZoom: TableZoom;
}

interface FlashRingProps extends ContactFlashesProps {
  kind: keyof typeof FLASH_RADIUS_POINTS;
  /** Selects every second contact, so that both cushions of a corner can flash at once. */
  parity?: 0 | 1;
}

/** A ring that expands and fades at the latest of its contacts. */
function FlashRing({
  scene: {
    contacts,
    time,
    simulation: {duration},
  },
  tableZoom: {viewport},
  kind,
  parity = 0,
}: FlashRingProps) {
  const styles = useStyles();
  const radius = FLASH_RADIUS_POINTS[kind];
  const latestFirst = contacts
    .filter(contact => contact.kind === kind)
    .filter((_, index) => index % 2 === parity)
    .reverse();
  const flashStyle = useAnimatedStyle(() => {
    const contact = latestFirst.find(({t}) => t <= time.value);
    const isMoving = time.value > 0 && time.value < duration;
    if (!contact || !isMoving || time.value >= contact.t + FLASH_SECONDS) {
      return {opacity: 0};
    }
    const progress = (time.value - contact.t) / FLASH_SECONDS;
    const {x, y} = toScreenPoint(contact.touchPoint, viewport.value);
    return {
      opacity: 1 - progress,
      transform: [
        {translateX: x - radius},
        {translateY: y - radius},
        {scale: 0.4 + 0.6 * Math.sqrt(progress)},
      ],
    };
  });
  return (
    <Animated.View
      testID={`flash-${kind}`}
      style={[
        styles.ring,
        styles[kind],
        {width: 2 * radius, height: 2 * radius},
        flashStyle,
      ]}
    />
  );
}

export const ContactFlashes = memo(function ContactFlashesComponent(
  props: ContactFlashesProps,
) {
  return (
    !useReducedMotion() && (
      <>
        <FlashRing {...props} kind="cushion" />
        <FlashRing {...props} kind="cushion" parity={1} />
        <FlashRing {...props} kind="point" />
      </>
    )
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  ring: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  cushion: {borderWidth: 4, borderColor: colors.text},
  point: {borderWidth: 8, borderColor: colors.success},
}));
