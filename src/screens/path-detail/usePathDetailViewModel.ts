import {
  startTransition,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {ControlName} from '@/components/adjust/controlProps';
import type {EditedShot} from '@/components/adjust/draftStore';
import {useShotEditor} from '@/components/adjust/useShotEditor';
import {usePlayback} from '@/components/playback/usePlayback';
import {createInitialInstruction} from '@/domain/adjust/initialInstruction';
import {separateBalls} from '@/domain/placement/separateBalls';
import type {Miss} from '@/domain/playback/missExplanation';
import {rateShot, type PlayerRequest, type RatedShot} from '@/engine';
import {
  describeInstruction,
  isScoring,
} from '@/engine/skill/describeInstruction';
import {usePlayerRequest} from '@/features/analysis/usePlayerRequest';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';
import {useMisses} from './useMisses';

function isRated(shot: EditedShot): shot is RatedShot {
  return shot.rating !== undefined;
}

function createTrialShot(request: PlayerRequest): EditedShot {
  const shot = describeInstruction(
    request.layout,
    request.profile,
    createInitialInstruction(request.layout),
  );
  return isScoring(shot) ? {...shot, rating: rateShot(request, shot)} : shot;
}

export type PathDetailViewModel = ReturnType<typeof usePathDetailViewModel>;

export function usePathDetailViewModel({
  layout,
  origin,
  path: initialPath,
  paths = [],
}: RouteParams['PathDetail']) {
  const navigation = useAppNavigation();
  const [path, setPath] = useState(initialPath);
  /** A trial is Try it myself: it has no advice, and conceals each shot until it is played. */
  const isTrial = !path;
  const [controlName, setControlName] = useState<ControlName | undefined>(
    isTrial ? 'hit' : undefined,
  );

  const playerRequest = usePlayerRequest(layout);
  const profile = path?.profile ?? playerRequest.profile;
  const request = useMemo(
    () => ({...playerRequest, profile}),
    [playerRequest, profile],
  );
  const baseShot = useMemo(
    () => path ?? createTrialShot(request),
    [path, request],
  );
  const editor = useShotEditor(request, baseShot);

  // A rail keeps its scale during an adjustment. Afterwards, and in a link, it has that of its route.
  const {shot: editedShot, isEdited} = editor;
  const finalShot = useMemo<EditedShot>(
    () =>
      isEdited && editedShot.aim.kind === 'rail'
        ? {...editedShot, ...describeInstruction(layout, profile, editedShot)}
        : editedShot,
    [isEdited, editedShot, layout, profile],
  );
  const [revealedShot, setRevealedShot] = useState<EditedShot>();
  const isConcealed =
    isTrial && revealedShot !== editedShot && !editor.correction;
  const shot = controlName || isConcealed ? editedShot : finalShot;
  const ratedShot = !isConcealed && isRated(finalShot) ? finalShot : null;

  const {misses, scoringWindow, missSelection, selectMiss, setAreMissesOpen} =
    useMisses(request, ratedShot);
  const playback = usePlayback(layout, missSelection?.miss.shot ?? shot);
  const {
    rewind,
    scene: {time},
  } = playback;

  const {draftStore} = editor;
  useEffect(
    () => draftStore.subscribe(() => draftStore.getDraft() && rewind()),
    [draftStore, rewind],
  );
  // The clock starts once the table has the miss, so that no frame of the previous shot plays.
  const replayMiss = useEffectEvent(playback.replay);
  useEffect(() => missSelection && replayMiss(), [missSelection]);

  const outcomeTime = shot.outcome.time;
  const revealShot = () => startTransition(() => setRevealedShot(editedShot));
  useAnimatedReaction(
    () => isConcealed && time.value > 0 && time.value >= outcomeTime,
    (isDecided, wasDecided) => {
      if (isDecided && !wasDecided) {
        scheduleOnRN(revealShot);
      }
    },
  );

  function resetShot() {
    rewind();
    editor.resetShot();
  }

  function changeMissesVisibility(isOpen: boolean) {
    if (missSelection) {
      rewind();
    }
    setAreMissesOpen(isOpen);
  }

  const pathIndex = paths.findIndex(
    ({routeKey}) => path && 'routeKey' in path && routeKey === path.routeKey,
  );

  return {
    layout,
    path,
    shot,
    finalShot,
    editor,
    playback,
    isTrial,
    isConcealed,
    controlName,
    misses,
    scoringWindow,
    playedMiss: missSelection?.miss,
    resetShot,
    openControl(name?: ControlName) {
      changeMissesVisibility(false);
      setControlName(name);
    },
    changeMissesVisibility: ratedShot ? changeMissesVisibility : undefined,
    /** Plays `miss`, or returns to the shot itself. */
    playMiss(miss?: Miss) {
      rewind();
      selectMiss(miss);
    },
    adjacentPaths:
      pathIndex >= 0 && paths.length > 1
        ? {previous: paths[pathIndex - 1], next: paths.at(pathIndex + 1)}
        : undefined,
    selectPath(newPath: typeof path) {
      resetShot();
      setPath(newPath);
    },
    openPractice: ratedShot
      ? () => navigation.navigate('Practice', {layout, origin, path: ratedShot})
      : undefined,
    openNextShot: () =>
      navigation.push('Results', {
        layout: separateBalls({...layout, balls: shot.finalBalls}),
        origin: {source: 'manual'},
      }),
  };
}
