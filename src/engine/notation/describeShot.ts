import {simulateShot} from '../physics/simulateShot';
import type {TableProfile} from '../physics/tableProfile';
import type {Contact, Shot, ShotSimulation} from '../physics/types';
import {getRouteContacts} from '../rules/scoring';
import {getCushionKind, isCushionName} from '../table/dimensions';
import {getBall, getCrossProduct, getOffset} from '../table/geometry';
import type {
  BallId,
  BallPosition,
  CushionKind,
  Point,
  TableLayout,
} from '../table/types';
import {getApproachState} from './approachState';
import {getDiamondNumbers} from './diamondNumbers';
import {getOutcome, type Outcome} from './outcome';
import {getRoute, type Route} from './route';
import {getRouteName, type HitDetails} from './routeName';
import {
  getBallHit,
  getRollRatio,
  getStroke,
  hasReverseSpin,
  isFollowThrough,
} from './stroke';
import type {DiamondNumbers, HitSide, RouteName, Stroke} from './types';

/** Any shot in players' terms. It has a route name exactly when the balls make a point. */
export interface ShotDescription extends Partial<RouteName> {
  shot: Shot;
  /** The table on which the shot was simulated. */
  profile: TableProfile;
  outcome: Outcome;
  /** The cue ball's contacts up to the point; all of them when there is none. */
  contacts: Contact[];
  /** The cushions among `contacts`. */
  cushions: CushionKind[];
  finalBalls: BallPosition[];
  /** Absent when the cue ball meets no ball. */
  firstBallId?: BallId;
  /** Overlap with the first ball: 1 is full. */
  thickness: number;
  side: HitSide;
  stroke: Stroke;
  diamonds?: DiamondNumbers;
}

/** A full hit has no side of its own. It takes the table centre's, which mirrors with the layout. */
function getFullHitSide(
  cueBall: Point,
  ball: Point,
  {tableLength, tableWidth}: TableProfile,
): HitSide {
  const center = {x: tableLength / 2, y: tableWidth / 2};
  return getCrossProduct(getOffset(cueBall, ball), getOffset(cueBall, center)) >
    0
    ? 'left'
    : 'right';
}

function getHitDetails(
  {balls}: TableLayout,
  {
    shot,
    profile,
    contacts,
  }: Pick<ShotDescription, 'shot' | 'profile' | 'contacts'>,
  simulation: ShotSimulation,
  route?: Route,
): HitDetails {
  const getStateBefore = (index: number) =>
    getApproachState(simulation, contacts[index]);
  const rollRatio =
    contacts.length > 0
      ? getRollRatio(getStateBefore(0), profile.ballRadius)
      : 1;
  const ball = route && getBall(balls, route.firstBallId);
  const hit =
    ball && getBallHit(getStateBefore(route.cushionsBefore.length), ball);
  if (!hit || route.cushionsBefore.length > 0) {
    return {
      side: 'none',
      thickness: hit?.thickness ?? 0,
      stroke: getStroke(shot, rollRatio, 0),
      isFollowThrough: false,
      hasReverseSpin: false,
    };
  }
  const {side, thickness} = hit;
  const [cushion] = route.cushionsAfter;
  return {
    side:
      thickness < 1
        ? side
        : getFullHitSide(getBall(balls, 'cue'), ball, profile),
    thickness,
    stroke: getStroke(shot, rollRatio, thickness),
    isFollowThrough: isFollowThrough(rollRatio, thickness),
    hasReverseSpin:
      cushion !== undefined &&
      hasReverseSpin(
        getStateBefore(contacts.findIndex(({target}) => target === cushion)),
        cushion,
        profile.ballRadius,
      ),
  };
}

/** Plays `shot` until every ball rests. */
export function describeShot(
  layout: TableLayout,
  profile: TableProfile,
  shot: Shot,
): ShotDescription {
  const simulation = simulateShot(layout, shot, profile);
  const outcome = getOutcome(layout, shot, simulation);
  const contacts = getRouteContacts(layout.game, simulation.contacts);
  const targets = contacts.map(({target}) => target);
  const route = getRoute(targets);
  const hit = getHitDetails(
    layout,
    {shot, profile, contacts},
    simulation,
    route,
  );
  const diamonds = getDiamondNumbers(layout, simulation);
  return {
    shot,
    profile,
    outcome,
    contacts,
    cushions: targets.filter(isCushionName).map(getCushionKind),
    finalBalls: simulation.finalBalls,
    thickness: hit.thickness,
    side: hit.side,
    stroke: hit.stroke,
    ...(route && {firstBallId: route.firstBallId}),
    ...(route &&
      outcome.kind === 'scored' &&
      getRouteName(layout.game, route, hit)),
    ...(diamonds && {diamonds}),
  };
}
