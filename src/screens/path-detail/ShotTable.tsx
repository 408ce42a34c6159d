import {useMemo, useState, useSyncExternalStore} from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {DraftLayer, useDraftDrawing} from '@/components/adjust/DraftLayer';
import type {DraftStore} from '@/components/adjust/draftStore';
import {useCueDrag} from '@/components/adjust/useCueDrag';
import {ContactCloseUp} from '@/components/playback/ContactCloseUp';
import {ContactFlashes} from '@/components/playback/ContactFlashes';
import {CueStick} from '@/components/playback/CueStick';
import {MovingBalls} from '@/components/playback/MovingBalls';
import {
  PathLabels,
  type PathLabelsProps,
} from '@/components/playback/PathLabels';
import {usePlaybackZoom} from '@/components/playback/PlaybackTable';
import {RestMarks} from '@/components/playback/RestMarks';
import {RouteDescription} from '@/components/playback/RouteDescription';
import {TrailLayer} from '@/components/playback/TrailLayer';
import {TrailLine} from '@/components/playback/TrailLine';
import {useAutoFraming} from '@/components/playback/useAutoFraming';
import type {Playback} from '@/components/playback/usePlayback';
import {ZoomableTable} from '@/components/zoom/ZoomableTable';
import type {Size} from '@/domain/diagram/geometry';
import {findInsetBox} from '@/domain/playback/framing';
import {getAimedRail} from '@/domain/playback/railNumbers';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import {getTrailPoints} from '@/domain/playback/trail';
import {findNearestAim} from '@/engine/notation/instruction';
import {getMissNotes} from '@/i18n/advice/describeScoringWindow';
import {useTranslation} from '@/i18n/useTranslation';
import {MissLines} from './Misses';
import {useStyles} from './styles';
import type {PathDetailViewModel} from './usePathDetailViewModel';

/** True in slow motion and while the shot is paused part-way, as it is after scrubbing or stepping. */
function useIsCloseUpShown({scene: {time}, status, rate}: Playback): boolean {
  const [hasStarted, setHasStarted] = useState(false);
  const isPaused = status === 'paused';
  useAnimatedReaction(
    () => isPaused && time.value > 0,
    (current, previous) => {
      if (current !== (previous ?? false)) {
        scheduleOnRN(setHasStarted, current);
      }
    },
  );
  return status !== 'finished' && (rate < 1 || hasStarted);
}

/** The labels, with the scale of the rail at which the draft is aimed. Only a change of scale renders it. */
function DraftAwareLabels({
  draftStore: {subscribe, getDraft},
  ...labelsProps
}: PathLabelsProps & {draftStore: DraftStore}) {
  const railKey = useSyncExternalStore(subscribe, () =>
    JSON.stringify(getAimedRail(getDraft() ?? labelsProps.scene.path)),
  );
  const aimedRail = useMemo(() => railKey && JSON.parse(railKey), [railKey]);
  return <PathLabels {...labelsProps} aimedRail={aimedRail} />;
}

/** The playback table with a cue that can be dragged, automatic framing and the close-up. */
export function ShotTable({
  viewModel,
  area,
}: {
  viewModel: PathDetailViewModel;
  area: Size;
}) {
  const t = useTranslation();
  const styles = useStyles();
  const {
    layout,
    path,
    shot,
    editor,
    playback,
    misses,
    playedMiss,
    controlName,
    isTrial,
    isConcealed,
  } = viewModel;
  const {scene} = playback;
  const tableZoom = usePlaybackZoom(layout.tableSize, area);
  const framing = useAutoFraming(scene, tableZoom, {
    isEnabled: !isTrial,
    isAdjusting: Boolean(controlName),
    isAnimated: !playedMiss,
  });
  const touchHandlers = useCueDrag(scene, tableZoom, {
    isAiming: controlName === 'hit',
    onAim(directionDegrees) {
      editor.previewChange({aim: findNearestAim(layout, directionDegrees)});
      if (controlName !== 'hit') {
        viewModel.openControl('hit');
      }
    },
    onRelease: editor.commitDraft,
  });

  const drawing = useDraftDrawing(layout, editor.draftStore, isTrial);
  const hasDraft = useDerivedValue(() => drawing.value !== null);
  const sceneDirection = scene.path.shot.directionDegrees;
  const cueDirection = useDerivedValue(
    () => drawing.value?.directionDegrees ?? sceneDirection,
  );
  const sceneStyle = useAnimatedStyle(() => ({
    opacity: hasDraft.value ? 0 : 1,
  }));

  const referenceShot = playedMiss ? shot : path;
  const reference = useMemo(() => {
    const shotPlayback =
      referenceShot && createShotPlayback(layout, referenceShot);
    return (
      shotPlayback && {
        ...shotPlayback,
        line: getTrailPoints(
          shotPlayback.cueTrail,
          0,
          shotPlayback.routeEndTime,
        ),
      }
    );
  }, [layout, referenceShot]);
  const {rating} = shot;
  const notes = useMemo(
    () =>
      rating && !playedMiss && misses.length > 0
        ? getMissNotes(t, misses, rating)
        : undefined,
    [t, misses, rating, playedMiss],
  );
  const trailLayer = useMemo(
    () => (
      <TrailLayer scene={scene} tableZoom={tableZoom} isConcealed={isConcealed}>
        {reference && referenceShot !== scene.path && (
          <TrailLine
            testID="reference-route"
            variant="reference"
            trail={reference.cueTrail}
            cueColor={layout.cueColor}
            endTime={reference.routeEndTime}
          />
        )}
        {!isConcealed && <RestMarks scene={scene} />}
        {!playedMiss && <MissLines layout={layout} misses={misses} />}
      </TrailLayer>
    ),
    [
      scene,
      tableZoom,
      isConcealed,
      reference,
      referenceShot,
      layout,
      playedMiss,
      misses,
    ],
  );

  const isCloseUpShown =
    useIsCloseUpShown(playback) && !isConcealed && !controlName;
  const closeUpBox = useMemo(
    () =>
      isCloseUpShown &&
      findInsetBox(tableZoom.frame, framing.zoom, [
        ...framing.routePoints,
        ...layout.balls,
      ]),
    [isCloseUpShown, tableZoom, framing, layout],
  );

  const layerProps = {scene, tableZoom};
  return (
    <ZoomableTable
      layout={layout}
      tableZoom={tableZoom}
      touchHandlers={touchHandlers}
      overlay={
        closeUpBox && (
          <Animated.View style={[styles.tableLayer, sceneStyle]}>
            <ContactCloseUp {...layerProps} box={closeUpBox} />
          </Animated.View>
        )
      }>
      {!isConcealed && <RouteDescription scene={scene} />}
      <Animated.View style={[styles.tableLayer, sceneStyle]}>
        {trailLayer}
      </Animated.View>
      <DraftLayer
        layout={layout}
        tableZoom={tableZoom}
        drawing={drawing}
        referenceLine={reference?.line}
      />
      <CueStick {...layerProps} directionDegrees={cueDirection} />
      <DraftAwareLabels
        {...layerProps}
        draftStore={editor.draftStore}
        notes={notes}
        isConcealed={isConcealed}
        areMarkersHidden={hasDraft}
      />
      <ContactFlashes {...layerProps} />
      <MovingBalls {...layerProps} />
    </ZoomableTable>
  );
}
