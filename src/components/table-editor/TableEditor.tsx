import {useState} from 'react';
import {toScreenPoint, type Size} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {dropBall} from '@/domain/placement/dropBall';
import {clampToTable} from '@/engine/table/clampToTable';
import type {BallId, Point} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {useServices} from '@/services/ServicesContext';
import {MeasuredArea} from '../ui/MeasuredArea';
import {useToast} from '../ui/Toast';
import {useTableZoom} from '../zoom/useTableZoom';
import {ZoomableTable, ZoomLayer} from '../zoom/ZoomableTable';
import {BallTarget} from './BallTarget';
import {CheckPositionTags} from './CheckPositionTags';
import {DragLoupe} from './DragLoupe';
import {EdgeRuler, RULER_PADDING} from './EdgeRuler';
import {MovableBalls} from './MovableBalls';
import {StepPad} from './StepPad';
import {useBallDrag} from './useBallDrag';

interface TableEditorProps {
  layout: PlayerLayout;
  /** Balls that carry the "check position" tag. */
  unconfirmedBallIds?: readonly BallId[];
  /** Without it the balls are locked. */
  onBallMoved?: (layout: PlayerLayout, ballId: BallId) => void;
}

function SizedTableEditor({
  layout,
  unconfirmedBallIds = [],
  onBallMoved,
  area,
}: TableEditorProps & {area: Size}) {
  const t = useTranslation();
  const showToast = useToast();
  const {haptics} = useServices();
  const tableZoom = useTableZoom(
    layout.tableSize,
    'upright',
    area,
    RULER_PADDING,
  );
  const [selection, setSelection] = useState<{
    ballId: BallId;
    padEdge: 'top' | 'bottom';
  } | null>(null);
  const selectedBall = layout.balls.find(({id}) => id === selection?.ballId);

  function moveBall(ballId: BallId, point: Point): boolean {
    const outcome = dropBall(layout, ballId, point);
    if ('rejection' in outcome) {
      haptics.triggerHaptic('warning');
      showToast(t(`table.rejection.${outcome.rejection}`));
      return false;
    }
    onBallMoved?.(outcome.layout, ballId);
    return true;
  }

  function selectBall(ballId: BallId | null) {
    const ball = layout.balls.find(({id}) => id === ballId);
    const isInUpperHalf =
      ball && toScreenPoint(ball, tableZoom.viewport.get()).y < area.height / 2;
    setSelection(ballId && {ballId, padEdge: isInUpperHalf ? 'bottom' : 'top'});
  }

  const drag = useBallDrag(layout, tableZoom, {
    onDrop: moveBall,
    onTap: selectBall,
  });

  const editingControls = (
    <>
      {selection && selectedBall && (
        <StepPad
          layout={layout}
          ball={selectedBall}
          edge={selection.padEdge}
          onMove={point =>
            moveBall(
              selectedBall.id,
              clampToTable(point, 0, tableZoom.frame.fitted.table),
            )
          }
          onClose={() => setSelection(null)}
        />
      )}
      <DragLoupe layout={layout} tableZoom={tableZoom} drag={drag} />
    </>
  );

  return (
    <ZoomableTable
      layout={layout}
      tableZoom={tableZoom}
      dragHandlers={onBallMoved && drag.handlers}
      overlay={onBallMoved && editingControls}>
      <EdgeRuler tableZoom={tableZoom} />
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
      <CheckPositionTags
        layout={layout}
        ballIds={unconfirmedBallIds}
        tableZoom={tableZoom}
      />
      <ZoomLayer tableZoom={tableZoom}>
        <MovableBalls
          testIdPrefix="ball"
          layout={layout}
          balls={drag.balls}
          highlightedBallIds={
            selectedBall ? [selectedBall.id] : unconfirmedBallIds
          }
        />
      </ZoomLayer>
    </ZoomableTable>
  );
}

/** The upright table with its edge numbers, filling the free space. */
export function TableEditor(props: TableEditorProps) {
  return (
    <MeasuredArea>
      {area => <SizedTableEditor {...props} area={area} />}
    </MeasuredArea>
  );
}
