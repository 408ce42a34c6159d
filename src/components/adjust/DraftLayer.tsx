import {memo, useEffect} from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  createDraftDrawing,
  type DraftDrawing,
} from '@/domain/adjust/draftDrawing';
import {
  EMPTY_PATH_DATA,
  getTableCircleData,
  getTableLineData,
} from '@/domain/diagram/pathData';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {useTheme} from '@/theme/theme';
import {Shape} from '../diagram/Shape';
import {AimLine} from '../playback/AimLine';
import {getLineStyle} from '../playback/TrailLine';
import type {TableZoom} from '../zoom/useTableZoom';
import {ZoomLayer} from '../zoom/ZoomableTable';
import type {DraftStore} from './draftStore';

/** The store's draft as a shared value, so that drawing it needs no React render. */
export function useDraftDrawing(
  layout: PlayerLayout,
  {subscribe, getDraft}: DraftStore,
  isConcealed: boolean,
) {
  const drawing = useSharedValue<DraftDrawing | null>(null);
  useEffect(
    () =>
      subscribe(() => {
        const draft = getDraft();
        drawing.set(
          draft ? createDraftDrawing(layout, draft, isConcealed) : null,
        );
      }),
    [layout, subscribe, getDraft, isConcealed, drawing],
  );
  return drawing;
}

interface DraftLayerProps {
  layout: PlayerLayout;
  tableZoom: TableZoom;
  drawing: SharedValue<DraftDrawing | null>;
  /** The advised route, which is drawn under a draft. */
  referenceLine?: Point[];
}

/** The lines of the shot under the finger. It is empty while there is no draft. */
export const DraftLayer = memo(function DraftLayerComponent({
  layout,
  tableZoom,
  drawing,
  referenceLine = [],
}: DraftLayerProps) {
  const {colors, lineWidth} = useTheme();
  const {game, cueColor, balls} = layout;
  const radiusMm = BALL_RADIUS_MM[game];
  const cueTrailColor = colors.table.balls[cueColor].trail;
  const aimGuide = useDerivedValue(() => drawing.value?.aimGuide);

  const renderLine = (
    name: keyof DraftDrawing['lines'],
    variant: Parameters<typeof getLineStyle>[0],
  ) => (
    <Shape<DraftDrawing | null>
      key={name}
      testID={`draft-${name}`}
      input={drawing}
      getPathData={(viewport, current) => {
        'worklet';
        return getTableLineData(current?.lines[name] ?? [], viewport);
      }}
      stroke={
        name === 'remainder'
          ? cueTrailColor
          : colors.table.balls[getBallColor(name, cueColor)].trail
      }
      {...getLineStyle(variant, lineWidth)}
    />
  );
  const renderRing = (name: keyof DraftDrawing['rings'], color: string) => (
    <Shape<DraftDrawing | null>
      input={drawing}
      getPathData={(viewport, current) => {
        'worklet';
        const center = current?.rings[name];
        return center
          ? getTableCircleData(center, radiusMm, viewport)
          : EMPTY_PATH_DATA;
      }}
      stroke={color}
      strokeWidth={(name === 'firstHit' ? 1 : 2) * lineWidth}
    />
  );

  return (
    <ZoomLayer tableZoom={tableZoom}>
      <Shape<DraftDrawing | null>
        input={drawing}
        getPathData={(viewport, current) => {
          'worklet';
          return getTableLineData(current ? referenceLine : [], viewport);
        }}
        stroke={cueTrailColor}
        {...getLineStyle('reference', lineWidth)}
      />
      <AimLine game={game} guide={aimGuide} />
      {balls.map(({id}) => id !== 'cue' && renderLine(id, 'quiet'))}
      {renderLine('remainder', 'faint')}
      {renderLine('cue', 'route')}
      {renderRing('firstHit', cueTrailColor)}
      {renderRing('point', colors.success)}
      {renderRing('failure', colors.warning)}
    </ZoomLayer>
  );
});
