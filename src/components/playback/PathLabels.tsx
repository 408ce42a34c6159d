import {
  memo,
  startTransition,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import {useAnimatedReaction, type DerivedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {createMarkers, type TableNote} from '@/domain/playback/markers';
import {
  createRailNumbers,
  getAimedRail,
  getSystemRails,
  type NumberedRail,
} from '@/domain/playback/railNumbers';
import {getRailLabels} from '@/i18n/advice/describeDiamonds';
import {getOutcomeNotes} from '@/i18n/advice/describeOutcome';
import {useTranslation} from '@/i18n/useTranslation';
import {EdgeRuler} from '../diagram/EdgeRuler';
import {TableLabel} from '../diagram/PositionedView';
import {AppText} from '../ui/AppText';
import type {TableZoom} from '../zoom/useTableZoom';
import {MarkerLabel} from './MarkerLabel';
import type {PlaybackScene} from './usePlayback';

/** The labels are positioned again whenever the zoom passes a power of this ratio. */
const ZOOM_LEVEL_RATIO = 1.4;

export interface PathLabelsProps {
  scene: PlaybackScene;
  tableZoom: TableZoom;
  /** Shown in addition to the shot's own outcome. */
  notes?: readonly TableNote[];
  /** Shows only the numbers that the aim needs. */
  isConcealed?: boolean;
  /** Defaults to the rail at which the scene's shot is aimed. */
  aimedRail?: NumberedRail;
  areMarkersHidden?: DerivedValue<boolean>;
}

/** The zoom factor, rounded down to a power of `ZOOM_LEVEL_RATIO`. */
function useZoomLevel({zoom}: TableZoom): number {
  const [exponent, setExponent] = useState(0);
  const deferExponent = (value: number) =>
    startTransition(() => setExponent(value));
  useAnimatedReaction(
    () => Math.floor(Math.log(zoom.value.factor) / Math.log(ZOOM_LEVEL_RATIO)),
    (current, previous) => {
      if (current !== (previous ?? 0)) {
        scheduleOnRN(deferExponent, current);
      }
    },
  );
  return ZOOM_LEVEL_RATIO ** exponent;
}

const PositionedLabels = memo(function PositionedLabelsComponent({
  scene,
  tableZoom,
  notes,
  isConcealed,
  aimedRail = getAimedRail(scene.path),
  areMarkersHidden,
}: PathLabelsProps) {
  const t = useTranslation();
  const {layout, path, time, simulation} = scene;
  const {frame, viewport} = tableZoom;
  const zoomLevel = useZoomLevel(tableZoom);
  const layoutViewport = useMemo(
    () => ({...frame.fitted, scale: frame.fitted.scale * zoomLevel}),
    [frame, zoomLevel],
  );
  const markers = useMemo(
    () =>
      isConcealed
        ? []
        : createMarkers(
            layout,
            scene,
            path.aim,
            getRailLabels(t, path),
            layoutViewport,
            [...getOutcomeNotes(t, scene.failure), ...(notes ?? [])],
          ),
    [isConcealed, layout, scene, path, t, layoutViewport, notes],
  );
  const systemRails = markers.some(({kind}) => kind === 'arrival')
    ? getSystemRails(layout, simulation)
    : [];
  const {rulerLabels, scaleLabels} = createRailNumbers(
    layout,
    aimedRail ? [aimedRail, ...systemRails] : systemRails,
    markers,
    layoutViewport,
  );
  return (
    <>
      <EdgeRuler viewport={viewport} labels={rulerLabels} />
      {scaleLabels.map((label, index) => (
        <TableLabel
          key={index}
          aria-hidden
          testID={`scale-${label.role}`}
          label={label}
          viewport={viewport}>
          <AppText
            size="caption"
            color={label.role === 'aim' ? 'warning' : 'accentText'}
            bold
            allowFontScaling={false}
            style={label.value >= 100 && styles.threeDigits}>
            {label.value}
          </AppText>
        </TableLabel>
      ))}
      {markers.map((marker, index) => (
        <MarkerLabel
          key={index}
          marker={marker}
          viewport={viewport}
          time={time}
          isHidden={areMarkersHidden}
        />
      ))}
    </>
  );
});

/** The numbers around the table and the markers of a shot. A new shot starts moving before they are positioned. */
export function PathLabels(props: PathLabelsProps) {
  return <PositionedLabels {...useDeferredValue(props)} />;
}

// Condensed, so that 100 fits the width of a label.
const styles = StyleSheet.create({
  threeDigits: {fontSize: 10, letterSpacing: -0.6},
});
