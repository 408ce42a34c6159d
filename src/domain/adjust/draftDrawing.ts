import type {DescribedShot} from '@/engine/skill/describeInstruction';
import type {BallId, Point, TableLayout} from '@/engine/table/types';
import {createAimGuide, type AimGuide} from '../playback/aimGuide';
import {createShotPlayback} from '../playback/shotPlayback';
import {getTrailPoints, type Trail} from '../playback/trail';

/** What the table shows of a shot during a drag. It is small, since each step sends one to the UI thread. */
export interface DraftDrawing {
  directionDegrees: number;
  aimGuide?: AimGuide;
  /** Each ball's route, and the cue ball's `remainder` after a failure. */
  lines: Partial<Record<BallId | 'remainder', Point[]>>;
  /** The cue ball's centre at these events. */
  rings: Partial<Record<'firstHit' | 'point' | 'failure', Point>>;
}

function copyPoint({x, y}: Point): Point {
  return {x, y};
}

/** With `isConcealed`, it holds only the aim. */
export function createDraftDrawing(
  layout: TableLayout,
  describedShot: DescribedShot,
  isConcealed: boolean,
): DraftDrawing {
  const {
    aim,
    shot: {directionDegrees},
  } = describedShot;
  const playback = createShotPlayback(layout, describedShot);
  const aimGuide = createAimGuide(layout, playback, aim);
  if (isConcealed) {
    return {directionDegrees, aimGuide, lines: {}, rings: {}};
  }
  const {cueTrail, objectTrails, contacts, routeEndTime, failure, simulation} =
    playback;
  const getLine = (trail: Trail, startTime: number, endTime: number) =>
    getTrailPoints(trail, startTime, endTime).map(copyPoint);
  const [firstHit, point] = ['ball', 'point'].map(kind =>
    contacts.find(contact => contact.kind === kind),
  );
  return {
    directionDegrees,
    aimGuide: aimGuide.isOnRail ? aimGuide : undefined,
    lines: {
      ...Object.fromEntries(
        [cueTrail, ...objectTrails].map(trail => [
          trail.ballId,
          getLine(trail, 0, routeEndTime),
        ]),
      ),
      remainder:
        failure && getLine(cueTrail, routeEndTime, simulation.duration),
    },
    rings: {
      firstHit: firstHit && copyPoint(firstHit),
      point: point && copyPoint(point),
      failure: failure && copyPoint(failure),
    },
  };
}
