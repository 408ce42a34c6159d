import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import {useMemo, useState, useSyncExternalStore, type ReactNode} from 'react';
import Svg from 'react-native-svg';
import {
  AIM_RANGE_STEPS,
  countAimSteps,
  getNextTargetAim,
  getRangeCenter,
  offsetAim,
} from '@/domain/adjust/aimSteps';
import type {Size} from '@/domain/diagram/geometry';
import {getAdjacentAim, type Aim} from '@/engine/notation/instruction';
import {clampValue} from '@/engine/table/clampValue';
import {describeAim} from '@/i18n/advice/describeAim';
import {useTranslation} from '@/i18n/useTranslation';
import {OverlappingBalls} from '../advice/HitPicture';
import {IconButton} from '../ui/IconButton';
import {
  AIM_STEPS,
  AIM_TRACK_HEIGHT_POINTS,
  AimThumb,
  AimTrack,
  getStepWidth,
} from './AimTrack';
import type {ControlProps} from './controlProps';
import {useDebouncedDraft} from './draftStore';
import {DragSurface} from './DragSurface';
import {RailView} from './RailView';
import {SliderFrame} from './SliderFrame';
import {useScoringInstructions} from './useScoringInstructions';

/** A rail's range is centred again when an aim is committed beyond this many steps from its centre. */
const MAX_RAIL_OFFSET_STEPS = AIM_RANGE_STEPS - 3;

function isWithinSteps(center: Aim, aim: Aim, maxStepCount: number): boolean {
  return Math.abs(countAimSteps(center, aim) ?? Infinity) <= maxStepCount;
}

function useRangeCenter(aim: Aim): Aim {
  const [center, setCenter] = useState(() => getRangeCenter(aim));
  if (
    !isWithinSteps(
      center,
      aim,
      aim.kind === 'ball' ? AIM_RANGE_STEPS : MAX_RAIL_OFFSET_STEPS,
    )
  ) {
    setCenter(getRangeCenter(aim));
  }
  return center;
}

function useAimButtons({layout, editor}: ControlProps) {
  const t = useTranslation();
  return useMemo(() => {
    const renderStepButton = (turn: -1 | 1) => (
      <IconButton
        variant="raised"
        icon={turn > 0 ? ArrowLeft : ArrowRight}
        label={t(
          turn > 0 ? 'playback.adjust.aimLeft' : 'playback.adjust.aimRight',
        )}
        disabled={!getAdjacentAim(layout, editor.shot.aim, turn)}
        onPress={() => {
          const {aim} = editor.getLatestShot();
          editor.applyChange({aim: getAdjacentAim(layout, aim, turn) ?? aim});
        }}
      />
    );
    return {
      leftButtons: renderStepButton(1),
      rightButtons: (
        <>
          <IconButton
            icon={Crosshair}
            label={t('playback.adjust.nextTarget')}
            onPress={() =>
              editor.applyChange({
                aim: getNextTargetAim(layout, editor.getLatestShot().aim),
              })
            }
          />
          {renderStepButton(-1)}
        </>
      ),
    };
  }, [layout, editor, t]);
}

interface LatestStepProps extends Pick<ControlProps, 'editor'> {
  getStep: (aim: Aim) => number;
  children: (step: number) => ReactNode;
}

/** Like `LatestShot`, but it renders only when the step changes. */
function LatestStep({editor, getStep, children}: LatestStepProps) {
  return children(
    useSyncExternalStore(editor.draftStore.subscribe, () =>
      getStep(editor.getLatestShot().aim),
    ),
  );
}

/** Slides the cue ball across the object ball, or the aim along a rail. */
export function AimControl(props: ControlProps) {
  const t = useTranslation();
  const {layout, editor} = props;
  const {aim, railScale, tipX, tipY, speed} =
    useDebouncedDraft(editor.draftStore) ?? editor.shot;
  const committedCenter = useRangeCenter(editor.shot.aim);
  const center = isWithinSteps(committedCenter, aim, AIM_RANGE_STEPS)
    ? committedCenter
    : getRangeCenter(aim);
  const candidates = useMemo(
    () =>
      AIM_STEPS.flatMap(
        offset => offsetAim(layout, committedCenter, offset) ?? [],
      ).map(candidateAim => ({aim: candidateAim, tipX, tipY, speed})),
    [layout, committedCenter, tipX, tipY, speed],
  );
  const scoringInstructions = useScoringInstructions(props, candidates);

  function previewStep(newStep: number) {
    const newAim = offsetAim(
      layout,
      center,
      clampValue(Math.round(newStep), -AIM_RANGE_STEPS, AIM_RANGE_STEPS),
    );
    if (newAim) {
      editor.previewChange({aim: newAim});
    }
  }

  /** A drag on the table can leave the range, which follows only when the finger pauses. */
  function getStep(currentAim: Aim): number {
    return clampValue(
      countAimSteps(center, currentAim) ?? countAimSteps(center, aim)!,
      -AIM_RANGE_STEPS,
      AIM_RANGE_STEPS,
    );
  }

  function renderPicture({width, height}: Size) {
    const origin = aim.kind === 'ball' ? [-width / 2, -height / 2] : [0, 0];
    return (
      <Svg
        width={width}
        height={height}
        viewBox={[...origin, width, height].join(' ')}>
        <LatestStep editor={editor} getStep={getStep}>
          {step =>
            aim.kind === 'ball' ? (
              <OverlappingBalls
                cueColor={layout.cueColor}
                aim={{...aim, offset: step}}
                radius={Math.min(width / 6, 0.47 * height)}
              />
            ) : (
              <RailView
                layout={layout}
                center={center}
                railScale={railScale!}
                width={width}
                height={height}
                step={step}
              />
            )
          }
        </LatestStep>
      </Svg>
    );
  }

  return (
    <SliderFrame
      editor={editor}
      describeValue={shot => describeAim(t, shot)}
      {...useAimButtons(props)}>
      {({width, height}) => (
        <DragSurface
          size={{width, height}}
          beginDrag={() => {
            const startStep = getStep(editor.getLatestShot().aim);
            return ({x}) => previewStep(startStep - x / getStepWidth(width));
          }}
          onTap={({x}) => previewStep((width / 2 - x) / getStepWidth(width))}
          onRelease={editor.commitDraft}>
          {renderPicture({
            width,
            height: Math.max(height - AIM_TRACK_HEIGHT_POINTS, 1),
          })}
          <AimTrack
            width={width}
            center={center}
            scoringInstructions={scoringInstructions}>
            <LatestStep editor={editor} getStep={getStep}>
              {step => <AimThumb step={step} width={width} />}
            </LatestStep>
          </AimTrack>
        </DragSurface>
      )}
    </SliderFrame>
  );
}
