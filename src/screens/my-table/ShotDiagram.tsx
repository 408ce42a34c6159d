import {useMemo, type ComponentProps, type ReactNode} from 'react';
import {LayoutBalls} from '@/components/diagram/Ball';
import {DiagramCanvas} from '@/components/diagram/DiagramCanvas';
import {TableSurface} from '@/components/diagram/TableSurface';
import {TrailLine} from '@/components/playback/TrailLine';
import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {fitViewport} from '@/domain/diagram/geometry';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import type {TableProfile} from '@/engine/physics/tableProfile';
import type {Shot} from '@/engine/physics/types';
import type {TableLayout} from '@/engine/table/types';
import {useStyles} from './styles';

interface ShotLineProps extends Pick<
  ComponentProps<typeof TrailLine>,
  'variant' | 'stroke' | 'strokeDasharray'
> {
  layout: TableLayout;
  shot: Shot;
  profile: TableProfile;
  lastContactIndex: number;
}

/** The line of a lone ball up to one of its contacts, or to rest if it stops earlier. */
export function ShotLine({
  layout,
  shot,
  profile,
  lastContactIndex,
  ...paint
}: ShotLineProps) {
  const {cueTrail, contacts, routeEndTime} = useMemo(
    () => createShotPlayback(layout, {shot, profile}),
    [layout, shot, profile],
  );
  return (
    <TrailLine
      {...paint}
      trail={cueTrail}
      cueColor="white"
      endTime={contacts[lastContactIndex]?.t ?? routeEndTime}
    />
  );
}

/** A static sideways table as wide as its parent. `children` are the lines on it. */
export function ShotDiagram({
  layout,
  children,
}: {
  layout: TableLayout;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <MeasuredArea style={styles.diagram}>
      {area => (
        <DiagramCanvas
          size={area}
          viewport={fitViewport(layout.tableSize, 'sideways', area)}>
          <TableSurface />
          {children}
          <LayoutBalls
            layout={{...layout, cueColor: 'white'}}
            radiusScale={1.5}
          />
        </DiagramCanvas>
      )}
    </MeasuredArea>
  );
}
