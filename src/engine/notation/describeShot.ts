import type {Shot, ShotSimulation} from '../physics/types';
import {getRouteContacts} from '../rules/scoring';
import {BALL_RADIUS, getCushionKind} from '../table/dimensions';
import {getBall} from '../table/geometry';
import type {TableLayout} from '../table/types';
import {getAimPoint} from './aimPoint';
import {getApproachState} from './approachState';
import {getDiamondNumbers} from './diamondNumbers';
import {getTipAndSpeed} from './grids';
import {getRoute} from './route';
import {getRouteName} from './routeName';
import {getBallHit, getRollRatio, getStroke} from './stroke';
import type {ShotNotation} from './types';

function describeRoute(
  layout: TableLayout,
  shot: Shot,
  simulation: ShotSimulation,
): ShotNotation {
  const contacts = getRouteContacts(layout.game, simulation.contacts);
  const route = getRoute(contacts.map(({target}) => target));
  const {firstBallId, cushionsBefore, cushionsAfter} = route;
  const isCushionFirst = cushionsBefore.length > 0;

  const tipAndSpeed = getTipAndSpeed(shot);
  const {thickness, side} = getBallHit(
    getApproachState(simulation, contacts[cushionsBefore.length]),
    getBall(layout.balls, firstBallId),
  );
  const rollRatio = getRollRatio(
    getApproachState(simulation, contacts[0]),
    BALL_RADIUS[layout.game],
  );
  const hit = {
    thickness,
    side: isCushionFirst ? ('none' as const) : side,
    stroke: getStroke(tipAndSpeed, rollRatio, isCushionFirst ? 0 : thickness),
  };
  return {
    ...getRouteName(route, hit),
    firstBallId,
    cushions: [...cushionsBefore, ...cushionsAfter].map(getCushionKind),
    ...hit,
    ...tipAndSpeed,
    ...(isCushionFirst && {
      aimPoint: getAimPoint(layout, shot.directionDegrees),
    }),
  };
}

/** Puts a scoring shot in players' terms. */
export function describeShot(
  layout: TableLayout,
  shot: Shot,
  simulation: ShotSimulation,
): ShotNotation {
  const diamonds = getDiamondNumbers(layout, simulation);
  return {
    ...describeRoute(layout, shot, simulation),
    ...(diamonds && {diamonds}),
  };
}

/** Puts a safety in players' terms. The cue ball must touch a ball. */
export function describeSafety(
  layout: TableLayout,
  shot: Shot,
  simulation: ShotSimulation,
): ShotNotation {
  return {
    ...describeRoute(layout, shot, simulation),
    type: 'other',
    shotPattern: 'safety',
    isTwiceAround: false,
  };
}
