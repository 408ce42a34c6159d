import {useEffect, type ReactNode} from 'react';
import {RULER_PADDING_POINTS} from '@/domain/diagram/edgeRuler';
import type {Size} from '@/domain/diagram/geometry';
import {NO_ZOOM, panIntoView} from '@/domain/diagram/zoom';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import type {BallId, Game, Point} from '@/engine/table/types';
import {EdgeRuler} from '../diagram/EdgeRuler';
import {animateZoom, useTableZoom, type TableZoom} from '../zoom/useTableZoom';
import {ZoomableTable} from '../zoom/ZoomableTable';
import {BallTags} from './BallTags';
import {BallTarget} from './BallTarget';
import {DragLoupe} from './DragLoupe';
import {TableBall} from './MovableBalls';
import {PanelLayout} from './PanelLayout';
import {StepPad} from './StepPad';
import {useBallDrag} from './useBallDrag';
import {
  useBallEditing,
  type BallEditing,
  type BallEditingOptions,
} from './useBallEditing';

/** The minimum distance from a moved ball to the edge of a zoomed view. It exceeds the ruler's width. */
const BALL_MARGIN_POINTS = 26;

interface TableEditorProps extends BallEditingOptions {
  /** Balls that have the "check position" tag. */
  unconfirmedBallIds?: readonly BallId[];
  /** Shown next to the table, except while the step pad replaces it. */
  panel?: ReactNode;
}

function panToBall({frame, zoom, scale}: TableZoom, center: Point, game: Game) {
  const currentZoom = zoom.get();
  if (currentZoom.factor > 1) {
    const marginPoints =
      BALL_RADIUS_MM[game] * scale.get() + BALL_MARGIN_POINTS;
    animateZoom(zoom, panIntoView(frame, currentZoom, center, marginPoints));
  }
}

function SizedTableEditor({
  layout,
  resetKey,
  unconfirmedBallIds = [],
  onBallMoved,
  editing: {selectedBall, selectBall, handleDrop},
  area,
}: TableEditorProps & {editing: BallEditing; area: Size}) {
  const {game, tableSize} = layout;
  const tableZoom = useTableZoom(
    tableSize,
    'upright',
    area,
    RULER_PADDING_POINTS,
  );
  const {zoom} = tableZoom;
  const drag = useBallDrag(layout, tableZoom, {
    onDrop(ballId, point) {
      const isAccepted = handleDrop(ballId, point);
      if (isAccepted) {
        panToBall(tableZoom, point, game);
      }
      return isAccepted;
    },
    onTap: selectBall,
  });

  useEffect(() => {
    if (selectedBall) {
      panToBall(tableZoom, selectedBall, game);
    }
  }, [tableZoom, selectedBall, game]);
  useEffect(() => zoom.set(NO_ZOOM), [zoom, resetKey, game]);

  return (
    <ZoomableTable
      layout={layout}
      tableZoom={tableZoom}
      touchHandlers={onBallMoved && drag.handlers}
      overlay={
        onBallMoved && (
          <DragLoupe layout={layout} tableZoom={tableZoom} drag={drag} />
        )
      }>
      <EdgeRuler viewport={tableZoom.viewport} />
      {layout.balls.map(ball => (
        <BallTarget
          key={ball.id}
          layout={layout}
          ball={ball}
          tableZoom={tableZoom}
          isUnconfirmed={unconfirmedBallIds.includes(ball.id)}
          onActivate={onBallMoved && (() => selectBall(ball.id))}
        />
      ))}
      <BallTags
        layout={layout}
        balls={drag.balls}
        selectedBall={selectedBall}
        unconfirmedBallIds={unconfirmedBallIds}
        tableZoom={tableZoom}
      />
      {layout.balls.map(ball => (
        <TableBall
          key={ball.id}
          layout={layout}
          ball={ball}
          balls={drag.balls}
          tableZoom={tableZoom}
          isHighlighted={
            selectedBall
              ? ball === selectedBall
              : unconfirmedBallIds.includes(ball.id)
          }
        />
      ))}
    </ZoomableTable>
  );
}

/** The upright table with its edge numbers and its panel, filling the free space. */
export function TableEditor({panel, ...props}: TableEditorProps) {
  const editing = useBallEditing(props);
  const {selectedBall} = editing;
  const stepPad = selectedBall && (
    <StepPad
      tableSize={props.layout.tableSize}
      onStep={step => editing.handleStep(selectedBall.id, step)}
      onClose={() => editing.selectBall(null)}
    />
  );
  return (
    <PanelLayout panel={stepPad ?? panel}>
      {area => <SizedTableEditor {...props} editing={editing} area={area} />}
    </PanelLayout>
  );
}
