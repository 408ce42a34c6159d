import type {Contact, ShotSimulation} from '../physics/types';
import {getRouteContacts} from '../rules/scoring';
import {
  DIAMOND_OFFSET_MM,
  isCushionName,
  TABLE_DIMENSIONS_MM,
} from '../table/dimensions';
import {getCushionDistance} from '../table/geometry';
import type {CushionName, Point, TableLayout} from '../table/types';
import {getApproachState} from './approachState';
import {
  ARRIVAL_SCALE,
  createStartScale,
  FIRST_RAIL_SCALE,
  readScale,
} from './diamondScales';
import {
  DIAMOND_NUMBER_NAMES,
  type DiamondNumberName,
  type DiamondNumbers,
} from './types';
import {isLongShortLong} from './routeName';

/** Where each five-and-half number is read, on the rectangle of diamonds. */
export interface DiamondPoints extends Record<DiamondNumberName, Point> {
  /** The short cushion, from which the scales count. */
  secondCushion: CushionName;
}

type CushionContact = Contact & {target: CushionName};

function isCushionContact(contact: Contact): contact is CushionContact {
  return isCushionName(contact.target);
}

/** The first three cushion contacts, when they run long, short, long with no ball between them. */
function findSystemContacts(
  routeContacts: Contact[],
): CushionContact[] | undefined {
  const firstIndex = routeContacts.findIndex(isCushionContact);
  const contacts = routeContacts
    .slice(firstIndex, firstIndex + 3)
    .filter(isCushionContact);
  return contacts.length === 3 &&
    isLongShortLong(contacts.map(({target}) => target))
    ? contacts
    : undefined;
}

/** Undefined unless the five-and-half system applies to the shot. */
export function getDiamondPoints(
  {game, tableSize}: TableLayout,
  simulation: ShotSimulation,
): DiamondPoints | undefined {
  const contacts =
    game === '3cushion' &&
    findSystemContacts(getRouteContacts(game, simulation.contacts));
  if (!contacts) {
    return undefined;
  }
  const [first, second, third] = contacts;
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
  const firstRowY =
    first.target === 'top' ? width + DIAMOND_OFFSET_MM : -DIAMOND_OFFSET_MM;
  const thirdRowY = width - firstRowY;
  const farRowX =
    second.target === 'left' ? length + DIAMOND_OFFSET_MM : -DIAMOND_OFFSET_MM;

  const {velocityX, velocityY} = getApproachState(simulation, first);
  const getLinePoint = (time: number): Point => ({
    x: first.x + velocityX * time,
    y: first.y + velocityY * time,
  });
  // Both times are negative when the line, extended backward, crosses that row.
  const thirdRowTime = (thirdRowY - first.y) / velocityY;
  const farRowTime = (farRowX - first.x) / velocityX;
  return {
    start: getLinePoint(
      farRowTime < 0 ? Math.max(farRowTime, thirdRowTime) : thirdRowTime,
    ),
    firstRail: getLinePoint((firstRowY - first.y) / velocityY),
    arrival: {x: third.x, y: thirdRowY},
    secondCushion: second.target,
  };
}

/** The five-and-half numbers, to the nearest point. Undefined unless the system applies. */
export function getDiamondNumbers(
  layout: TableLayout,
  simulation: ShotSimulation,
): DiamondNumbers | undefined {
  const points = getDiamondPoints(layout, simulation);
  if (!points) {
    return undefined;
  }
  const dimensions = TABLE_DIMENSIONS_MM[layout.tableSize];
  const diamondSpacing = dimensions.length / 8;
  const getPosition = (point: Point) =>
    getCushionDistance(point, points.secondCushion, dimensions) /
    diamondSpacing;
  const shortRailPosition =
    Math.abs(points.start.y - points.arrival.y) / diamondSpacing;

  const readings = {
    start: readScale(
      createStartScale((2 * DIAMOND_OFFSET_MM) / diamondSpacing),
      getPosition(points.start) + shortRailPosition,
    ),
    firstRail: readScale(FIRST_RAIL_SCALE, getPosition(points.firstRail)),
    arrival: readScale(ARRIVAL_SCALE, getPosition(points.arrival)),
  };
  // `|| 0` replaces the negative zero that a reading just below 0 rounds to.
  const getNumber = (name: DiamondNumberName) =>
    Math.round(readings[name].value) || 0;
  return {
    start: getNumber('start'),
    firstRail: getNumber('firstRail'),
    arrival: getNumber('arrival'),
    approximate: DIAMOND_NUMBER_NAMES.filter(
      name => readings[name].isExtrapolated,
    ),
  };
}
