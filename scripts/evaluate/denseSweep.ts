import {
  createSearchContext,
  getCleanRoute,
  NO_ROUTE,
  type RouteCode,
  type SearchContext,
} from '@/engine';
import {
  createShot,
  SPEED_LEVELS,
  TIP_POSITIONS,
  type CueAction,
} from '@/engine/notation/cueAction';
import {describeShot} from '@/engine/notation/describeShot';
import {createTableProfile} from '@/engine/physics/tableProfile';
import type {Shot} from '@/engine/physics/types';
import type {TableLayout} from '@/engine/table/types';
import {createNormalSampler} from '../datasets/samplers';
import {getRouteIdentity, type RouteIdentity} from './routeIdentity';

export const SWEEP_SETTINGS = {
  aimStepDegrees: 0.25,
  maximumCushionCount: 7,
  /** Every other half-tip position, as on a chessboard. */
  tipPositions: TIP_POSITIONS.filter(({tipX, tipY}) =>
    Number.isInteger(tipX + tipY),
  ),
  /** A route's best shot is chosen among the centres of this many of its widest windows. */
  candidateCount: 12,
  selectionSampleCount: 100,
  estimationSampleCount: 500,
  ballFirstAimError: 0.35,
  cushionFirstAimError: 0.9,
  speedRatioError: 0.08,
  tipOffsetError: 0.06,
  minimumSuccessRate: 0.15,
};

const SWEPT_CUE_ACTIONS = SWEEP_SETTINGS.tipPositions.flatMap(tip =>
  SPEED_LEVELS['3cushion'].map(speed => ({...tip, speed})),
);

/** The route by which a shot scores legally and without a kiss. Equal routes are one object. */
type RouteFinder = (shot: Shot) => RouteIdentity | null;

interface AimWindow {
  centerShot: Shot;
  stepCount: number;
}

function createRouteFinder(context: SearchContext): RouteFinder {
  const routesByCode = new Map<RouteCode, RouteIdentity | null>();
  const routesByText: Record<string, RouteIdentity> = {};

  function replayRoute(shot: Shot): RouteIdentity | null {
    const {contacts, outcome} = describeShot(
      context.layout,
      context.profile,
      shot,
    );
    if (outcome.kind !== 'scored') {
      return null;
    }
    const route = getRouteIdentity(contacts.map(({target}) => target));
    return (routesByText[JSON.stringify(route)] ??= route);
  }

  return shot => {
    const code = context.isLegalAim(shot.directionDegrees)
      ? getCleanRoute(context, shot, SWEEP_SETTINGS.maximumCushionCount)
      : NO_ROUTE;
    if (code === NO_ROUTE) {
      return null;
    }
    if (!routesByCode.has(code)) {
      routesByCode.set(code, replayRoute(shot));
    }
    return routesByCode.get(code) ?? null;
  };
}

function findAimWindows(
  {isPlayable}: SearchContext,
  findRoute: RouteFinder,
  cueActions: CueAction[],
): Map<RouteIdentity, AimWindow[]> {
  const {aimStepDegrees} = SWEEP_SETTINGS;
  const windowsByRoute = new Map<RouteIdentity, AimWindow[]>();
  for (const cueAction of cueActions) {
    let previousRoute = null;
    for (let aim = 0; aim < 360; aim += aimStepDegrees) {
      const shot = createShot(aim, cueAction);
      const route = isPlayable(shot) ? findRoute(shot) : null;
      if (route) {
        const windows = windowsByRoute.get(route) ?? [];
        if (route === previousRoute) {
          const window = windows[windows.length - 1];
          window.stepCount++;
          window.centerShot.directionDegrees += aimStepDegrees / 2;
        } else {
          windows.push({centerShot: shot, stepCount: 1});
          windowsByRoute.set(route, windows);
        }
      }
      previousRoute = route;
    }
  }
  return windowsByRoute;
}

/** The fraction of perturbed attempts that score by `route`. The sample depends on its size alone. */
function getSuccessRate(
  findRoute: RouteFinder,
  route: RouteIdentity,
  shot: Shot,
  sampleCount: number,
): number {
  const {speedRatioError, tipOffsetError} = SWEEP_SETTINGS;
  const aimError = route.isCushionFirst
    ? SWEEP_SETTINGS.cushionFirstAimError
    : SWEEP_SETTINGS.ballFirstAimError;
  const drawNormal = createNormalSampler(sampleCount);
  const attempts = Array.from({length: sampleCount}, () => ({
    directionDegrees: shot.directionDegrees + aimError * drawNormal(),
    speedMetersPerSecond:
      shot.speedMetersPerSecond * (1 + speedRatioError * drawNormal()),
    tipOffsetX: shot.tipOffsetX + tipOffsetError * drawNormal(),
    tipOffsetY: shot.tipOffsetY + tipOffsetError * drawNormal(),
  }));
  return (
    attempts.filter(attempt => findRoute(attempt) === route).length /
    sampleCount
  );
}

function isRoutePlayable(
  findRoute: RouteFinder,
  route: RouteIdentity,
  windows: AimWindow[],
): boolean {
  const {
    candidateCount,
    selectionSampleCount,
    estimationSampleCount,
    minimumSuccessRate,
  } = SWEEP_SETTINGS;
  const {shot: bestShot} = windows
    .toSorted((first, second) => second.stepCount - first.stepCount)
    .slice(0, candidateCount)
    .map(({centerShot: shot}) => ({
      shot,
      rate: getSuccessRate(findRoute, route, shot, selectionSampleCount),
    }))
    .reduce((best, candidate) =>
      candidate.rate > best.rate ? candidate : best,
    );
  return (
    getSuccessRate(findRoute, route, bestShot, estimationSampleCount) >=
    minimumSuccessRate
  );
}

/** Finds the playable routes by exhaustive search, with none of the analysis's heuristics. */
export function findPlayableRoutes(
  layout: TableLayout,
  cueActions = SWEPT_CUE_ACTIONS,
): RouteIdentity[] {
  const context = createSearchContext(layout, createTableProfile(layout));
  const findRoute = createRouteFinder(context);
  return [...findAimWindows(context, findRoute, cueActions)]
    .filter(([route, windows]) => isRoutePlayable(findRoute, route, windows))
    .map(([route]) => route);
}
