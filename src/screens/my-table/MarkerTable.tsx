import {memo} from 'react';
import {LayoutBalls} from '@/components/diagram/Ball';
import {EdgeRuler} from '@/components/diagram/EdgeRuler';
import {PLAYBACK_PADDING_POINTS} from '@/components/playback/PlaybackTable';
import {useTableZoom, type TableZoom} from '@/components/zoom/useTableZoom';
import {ZoomableTable, ZoomLayer} from '@/components/zoom/ZoomableTable';
import type {Size} from '@/domain/diagram/geometry';
import type {CushionPoint} from '@/engine/calibration/cushionPoints';
import {CushionMarker} from './CushionMarker';
import {getMarkerNumber, moveMarker} from './markerPosition';
import {ShotLine} from './ShotDiagram';
import type {DescribedTestShot} from './useCalibrationViewModel';
import {useMarkerDrag} from './useMarkerDrag';

interface MarkerTableProps {
  testShot: DescribedTestShot;
  markers: CushionPoint[];
  onChange: (markers: CushionPoint[]) => void;
  area: Size;
}

/** Memoized, so that a moving marker does not redraw the canvas. */
const StandardLine = memo(function StandardLineComponent({
  testShot: {layout, path, markedIndices},
  tableZoom,
}: {
  testShot: DescribedTestShot;
  tableZoom: TableZoom;
}) {
  return (
    <ZoomLayer tableZoom={tableZoom}>
      <ShotLine
        layout={layout}
        shot={path.shot}
        profile={path.profile}
        lastContactIndex={Math.max(...markedIndices)}
        variant="quiet"
      />
      <LayoutBalls layout={layout} />
    </ZoomLayer>
  );
});

/** A test shot's line on the standard table, with a movable marker for each marked contact. */
export function MarkerTable({
  testShot,
  markers,
  onChange,
  area,
}: MarkerTableProps) {
  const {layout, markedIndices} = testShot;
  const tableZoom = useTableZoom(
    layout.tableSize,
    'upright',
    area,
    PLAYBACK_PADDING_POINTS,
  );

  function setMarkerNumber(markerIndex: number, edgeNumber: number) {
    if (edgeNumber !== getMarkerNumber(layout, markers[markerIndex])) {
      onChange(
        markers.map((marker, index) =>
          index === markerIndex
            ? moveMarker(layout, marker, edgeNumber)
            : marker,
        ),
      );
    }
  }

  const touchHandlers = useMarkerDrag(markers, tableZoom, (index, point) =>
    setMarkerNumber(
      index,
      getMarkerNumber(layout, {...markers[index], ...point}),
    ),
  );

  return (
    <ZoomableTable
      layout={layout}
      tableZoom={tableZoom}
      touchHandlers={touchHandlers}>
      <StandardLine testShot={testShot} tableZoom={tableZoom} />
      <EdgeRuler viewport={tableZoom.viewport} />
      {markers.map((marker, index) => (
        <CushionMarker
          key={index}
          marker={marker}
          contactNumber={markedIndices[index] + 1}
          edgeNumber={getMarkerNumber(layout, marker)}
          viewport={tableZoom.viewport}
          onChange={edgeNumber => setMarkerNumber(index, edgeNumber)}
        />
      ))}
    </ZoomableTable>
  );
}
