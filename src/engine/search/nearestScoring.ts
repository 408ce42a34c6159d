import {
  countCueActionSteps,
  createShot,
  SPEED_LEVELS,
  TIP_POSITIONS,
  type CueAction,
} from '../notation/cueAction';
import {
  createInstruction,
  getAdjacentAim,
  getAimDirection,
  type Aim,
  type Instruction,
} from '../notation/instruction';
import {findFirstCushion} from '../notation/railAim';
import {clampValue} from '../table/clampValue';
import {getTurnDegrees} from '../table/geometry';
import {BALL_IDS, type Game} from '../table/types';
import type {AimRange} from './aimRange';
import type {AimWindow} from './aimWindows';
import {scoresAsPrinted} from './cleanPoint';
import {findBankHits, getDirectHits, type FirstHit} from './firstHits';
import {findNearestStep} from './aimSteps';
import type {RouteCode} from './routeCode';
import type {SearchContext} from './searchContext';
import {sweepAcrossBall} from './sweep';

// Distances are in steps of thickness.
const DISTANCE_PER_CUE_ACTION_STEP = 2;
const DISTANCE_PER_BANK_DEGREE = 2;
/** A penalty beyond five cushions, so that a coincidental longer route is not selected. */
const DISTANCE_PER_EXTRA_CUSHION = 2;
const USUAL_CUSHION_COUNT = 5;

const BANK_SEARCH_RADIUS_DEGREES = 12;
const MAX_LEADING_CUSHION_COUNT = 6;
const MAX_AIMS_PER_WINDOW = 6;
const MAX_SIMULATION_COUNT = 1500;

export interface NearestScoring {
  instruction: Instruction;
  hit: FirstHit;
  window: AimWindow;
}

/** Every cue action with its distance from `origin`, nearest first. */
function getCueActionsByDistance(game: Game, origin: CueAction) {
  const groups: CueAction[][] = [];
  for (const speed of SPEED_LEVELS[game]) {
    TIP_POSITIONS.forEach(({tipX, tipY}) => {
      const cueAction = {tipX, tipY, speed};
      const steps = countCueActionSteps(origin, cueAction);
      (groups[
        Math.abs(steps.tipX) + Math.abs(steps.tipY) + Math.abs(steps.speed)
      ] ??= []).push(cueAction);
    });
  }
  // Distant groups are subsampled, so that the search reaches every speed within its limit.
  return groups.flatMap((group, stepCount) =>
    group
      .filter(
        (_, index) =>
          stepCount < 3 ||
          (group.length - 1 - index) % Math.ceil(group.length / 12) === 0,
      )
      .map(cueAction => ({
        cueAction,
        distance: DISTANCE_PER_CUE_ACTION_STEP * stepCount,
      })),
  );
}

/**
 * The instruction nearest to `origin` that scores as printed with the same first contact and side,
 * and by `requiredRoute` when one is given.
 */
export function findNearestScoring(
  context: SearchContext,
  origin: Instruction,
  requiredRoute?: RouteCode,
): NearestScoring | undefined {
  const {layout} = context;
  const {aim: originAim} = origin;
  const originDirection = getAimDirection(layout, originAim);
  const originCushion = findFirstCushion(layout, originDirection);

  function findHits(cueAction: CueAction): {hit: FirstHit; range?: AimRange}[] {
    if (originAim.kind === 'rail') {
      return findBankHits(
        context,
        createShot(0, cueAction),
        MAX_LEADING_CUSHION_COUNT,
        0,
        {
          start: originDirection - BANK_SEARCH_RADIUS_DEGREES,
          end: originDirection + BANK_SEARCH_RADIUS_DEGREES,
        },
      ).map(hit => ({hit}));
    }
    return getDirectHits(context)
      .filter(
        ({firstBallIndex}) => BALL_IDS[firstBallIndex] === originAim.ballId,
      )
      .map(hit => {
        const center = (hit.start + hit.end) / 2;
        const start = originAim.offset > 0 ? center : hit.start;
        return {
          hit,
          range: {start, end: originAim.offset < 0 ? center : hit.end},
        };
      });
  }

  /** Infinite for another side or first cushion. */
  function getAimDistance(aim: Aim): number {
    if (aim.kind === 'ball' && originAim.kind === 'ball') {
      return originAim.offset === 0 || aim.offset * originAim.offset > 0
        ? Math.abs(aim.offset - originAim.offset)
        : Infinity;
    }
    const direction = getAimDirection(layout, aim);
    return findFirstCushion(layout, direction) === originCushion
      ? DISTANCE_PER_BANK_DEGREE *
          Math.abs(getTurnDegrees(originDirection, direction))
      : Infinity;
  }

  let nearestResult: NearestScoring | undefined;
  let minDistance = Infinity;

  /** Steps through `window` from its aim nearest to the origin. */
  function searchWindow(
    hit: FirstHit,
    window: AimWindow,
    cueAction: CueAction,
    baseDistance: number,
  ) {
    const {start, end, route} = window;
    const center = (start + end) / 2;
    const direction = clampValue(
      center + getTurnDegrees(center, originDirection),
      start,
      end,
    );
    const turn = direction < center ? 1 : -1;
    let aim: Aim | undefined = findNearestStep(layout, hit, direction);
    for (let count = 0; aim && count < MAX_AIMS_PER_WINDOW; count++) {
      const distance = baseDistance + getAimDistance(aim);
      const instruction = createInstruction(aim, cueAction);
      if (
        distance < minDistance &&
        scoresAsPrinted(context, instruction, route)
      ) {
        nearestResult = {instruction, hit, window};
        minDistance = distance;
      }
      const isPastWindow: boolean =
        turn * getTurnDegrees(center, getAimDirection(layout, aim)) >
        end - center;
      aim = isPastWindow ? undefined : getAdjacentAim(layout, aim, turn);
    }
  }

  const maxSimulationCount = context.simulationCount + MAX_SIMULATION_COUNT;
  for (const {cueAction, distance} of getCueActionsByDistance(
    layout.game,
    origin,
  )) {
    if (
      distance >= minDistance ||
      context.simulationCount > maxSimulationCount
    ) {
      break;
    }
    for (const {hit, range} of findHits(cueAction)) {
      for (const window of sweepAcrossBall(
        context,
        hit,
        createShot(0, cueAction),
        distance === 0 ? 3 : 1,
        range,
      )) {
        const extraCushionCount = Math.max(
          0,
          window.cushionCount - USUAL_CUSHION_COUNT,
        );
        if (window.route === (requiredRoute ?? window.route)) {
          searchWindow(
            hit,
            window,
            cueAction,
            distance + DISTANCE_PER_EXTRA_CUSHION * extraCushionCount,
          );
        }
      }
    }
  }
  return nearestResult;
}
