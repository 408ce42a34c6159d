import {redirectShot} from '../notation/cueAction';
import type {Shot} from '../physics/types';
import {subtractRange, type AimRange} from './aimRange';
import type {RouteCode} from './routeCode';
import type {SearchContext} from './searchContext';
import {NO_PASS, traceCueBall, type Leg, type TracePlan} from './traceCueBall';

const {abs, max, min} = Math;

/** The aims at which a trace reaches its target by one route. */
export interface AimWindow extends AimRange {
  route: RouteCode;
  cushionCount: number;
  /** How far the path moves across the target from `start` to `end`, in mm. */
  targetWidth: number;
}

/** Neighbouring paths that are further apart at the target are not interpolated. */
const MAX_INTERPOLATION_MM = 1000;

/** A leg this near the target is examined when the neighbouring aim has no such leg. */
const NEAR_MISS_MM = 300;

/** Whether a window may lie between two traces that are too different to interpolate. */
function needsSubdivision(
  startLegs: Leg | null,
  endLegs: Leg | null,
  minCushionCount: number,
): boolean {
  let startLeg = startLegs;
  let endLeg = endLegs;
  while (startLeg !== null || endLeg !== null) {
    if ((startLeg ?? endLeg)!.cushionCount >= minCushionCount) {
      const startMiss = startLeg === null ? NO_PASS : startLeg.missDistance;
      const endMiss = endLeg === null ? NO_PASS : endLeg.missDistance;
      const isNear =
        startMiss * startMiss < NEAR_MISS_MM * NEAR_MISS_MM ||
        endMiss * endMiss < NEAR_MISS_MM * NEAR_MISS_MM;
      if (
        startMiss === NO_PASS ||
        endMiss === NO_PASS ||
        startLeg!.cushionHash !== endLeg!.cushionHash
      ) {
        if (isNear) {
          return true;
        }
      } else if (
        (isNear || startMiss * endMiss < 0) &&
        (startLeg!.route !== endLeg!.route ||
          abs(endMiss - startMiss) > MAX_INTERPOLATION_MM)
      ) {
        return true;
      }
    }
    startLeg = startLeg && startLeg.next;
    endLeg = endLeg && endLeg.next;
  }
  return false;
}

/** Appends the parts of windows between two traces, by linear interpolation of each leg's miss. */
function interpolateWindows(
  parts: AimWindow[],
  start: number,
  startLegs: Leg | null,
  end: number,
  endLegs: Leg | null,
  diameter: number,
): void {
  const firstPartIndex = parts.length;
  for (
    let startLeg = startLegs, endLeg = endLegs;
    startLeg !== null && endLeg !== null;
    startLeg = startLeg.next, endLeg = endLeg.next
  ) {
    const startMiss = startLeg.missDistance;
    const endMiss = endLeg.missDistance;
    if (
      (startMiss > diameter && endMiss > diameter) ||
      (startMiss < -diameter && endMiss < -diameter) ||
      startMiss + endMiss === NO_PASS ||
      startLeg.cushionHash !== endLeg.cushionHash
    ) {
      continue;
    }
    const slope = (endMiss - startMiss) / (end - start);
    const center = start - startMiss / slope;
    const halfWidth = diameter / abs(slope);
    const part: AimWindow = {
      start: max(start, center - halfWidth),
      end: min(end, center + halfWidth),
      route: (2 * center < start + end ? startLeg : endLeg).route,
      cushionCount: startLeg.cushionCount,
      targetWidth: 0,
    };
    // Where an earlier leg already hits the target, this one is never played.
    for (let index = firstPartIndex; index < parts.length; index++) {
      subtractRange(part, parts[index]);
    }
    if (part.end > part.start) {
      part.targetWidth = (part.end - part.start) * abs(slope);
      parts.push(part);
    }
  }
}

/**
 * Traces `shot` at each of the ascending `aims` and returns the parts of windows between them, in
 * ascending order. An interval is halved where its ends differ, down to `minStep` degrees.
 */
export function scanAims(
  context: SearchContext,
  plan: TracePlan,
  shot: Shot,
  aims: readonly number[],
  minStep: number,
): AimWindow[] {
  const {minCushionCount} = plan;
  const {isPlayable} = context;
  const diameter = 2 * context.profile.ballRadius;
  const parts: AimWindow[] = [];

  function traceAim(aim: number) {
    const aimedShot = redirectShot(shot, aim);
    return isPlayable(aimedShot)
      ? traceCueBall(context, plan, aimedShot)
      : null;
  }

  function scanInterval(
    start: number,
    startLegs: Leg | null,
    end: number,
    endLegs: Leg | null,
  ) {
    if (
      end - start > minStep &&
      needsSubdivision(startLegs, endLegs, minCushionCount)
    ) {
      const middle = (start + end) / 2;
      const middleLegs = traceAim(middle);
      scanInterval(start, startLegs, middle, middleLegs);
      scanInterval(middle, middleLegs, end, endLegs);
    } else {
      interpolateWindows(parts, start, startLegs, end, endLegs, diameter);
    }
  }

  let previousLegs = traceAim(aims[0]);
  for (let index = 1; index < aims.length; index++) {
    const legs = traceAim(aims[index]);
    scanInterval(aims[index - 1], previousLegs, aims[index], legs);
    previousLegs = legs;
  }
  return parts
    .filter(part => part.cushionCount >= minCushionCount)
    .sort((first, second) => first.start - second.start);
}

/** Joins the ascending `parts` that agree in `property` and are at most `maxGap` degrees apart. */
export function mergeWindows(
  parts: readonly AimWindow[],
  property: 'route' | 'cushionCount',
  maxGap: number,
): AimWindow[] {
  const windows: AimWindow[] = [];
  const lastWindows = new Map<number, AimWindow>();
  for (const part of parts) {
    const previousWindow = lastWindows.get(part[property]);
    if (previousWindow && part.start - previousWindow.end <= maxGap) {
      previousWindow.end = part.end;
      previousWindow.targetWidth += part.targetWidth;
      previousWindow.cushionCount = min(
        previousWindow.cushionCount,
        part.cushionCount,
      );
    } else {
      windows.push(part);
      lastWindows.set(part[property], part);
    }
  }
  return windows;
}
