import {useDerivedValue, useReducedMotion} from 'react-native-reanimated';
import {getFlashData} from '@/domain/playback/flash';
import {useTheme} from '@/theme/theme';
import {Shape} from '../diagram/Shape';
import {PathOverlay} from './PathOverlay';
import {TrailLine} from './TrailLine';
import type {PlaybackScene} from './usePlayback';

const FLASH_RADIUS = {cushion: 18, point: 40};

function ContactFlashes({
  scene,
  kind,
}: {
  scene: PlaybackScene;
  kind: keyof typeof FLASH_RADIUS;
}) {
  const {colors} = useTheme();
  const contacts = scene.contacts.filter(contact => contact.kind === kind);
  const radius = FLASH_RADIUS[kind];
  const {duration} = scene.simulation;
  return (
    <Shape<number>
      testID={`flash-${kind}`}
      input={scene.time}
      getPathData={(viewport, time) => {
        'worklet';
        // A flash that outlasts the shot must not stay on the resting table.
        return getFlashData(
          time < duration ? contacts : [],
          time,
          radius,
          viewport,
        );
      }}
      fill={kind === 'point' ? colors.success : colors.text}
      fillOpacity={0.8}
      fillRule="evenodd"
    />
  );
}

/** The trails as they draw in behind the balls, and the flashes. Before the strike the whole route shows. */
export function LiveTrails({scene}: {scene: PlaybackScene}) {
  const isMotionReduced = useReducedMotion();
  const {layout, time, routeEndTime, cueTrail} = scene;
  const shownTime = useDerivedValue(() => time.value || routeEndTime);
  const routeTime = useDerivedValue(() =>
    Math.min(shownTime.value, routeEndTime),
  );
  return (
    <>
      <TrailLine
        variant="faint"
        trail={cueTrail}
        cueColor={layout.cueColor}
        startTime={routeEndTime}
        endTime={time}
      />
      <PathOverlay
        layout={layout}
        playback={scene}
        routeTime={routeTime}
        objectTime={shownTime}
      />
      {!isMotionReduced && (
        <>
          <ContactFlashes scene={scene} kind="cushion" />
          <ContactFlashes scene={scene} kind="point" />
        </>
      )}
    </>
  );
}
