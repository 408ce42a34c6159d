import {createShot} from '../notation/grids';
import {simulateShot} from '../physics/simulateShot';
import type {Shot, ShotSimulation} from '../physics/types';
import {getErrorSampleSets, perturbShot} from '../skill/errorSamples';
import {getErrorScale, getExecutionErrors} from '../skill/skillModel';
import {isLegalShot} from '../rules/fouls';
import {isScoringShot} from '../rules/scoring';
import {getDistance, isCushionName} from '../table/dimensions';
import {getBall} from '../table/geometry';
import {divideRange} from './aimRange';
import {normalizeAim} from './aimShot';
import {findBankHits, getDirectHits} from './firstHits';
import {redirectShot, type SearchContext} from './searchContext';

/** Soft speeds, and the harder ones for when no soft shot is legal. */
export const SAFETY_SPEED_GROUPS = [
  [1, 1.5, 2, 2.5],
  [3, 4, 5],
];

const FINALIST_COUNT = 4;
const SAMPLE_COUNT = 12;

export interface Safety {
  shot: Shot;
  /** Mean millimetres from the opponent's ball to the nearest other, a foul counting as 0. */
  separation: number;
}

function getSeparation({finalBalls}: ShotSimulation): number {
  const opponentBall = getBall(finalBalls, 'obj2');
  return Math.min(
    ...finalBalls
      .filter(ball => ball !== opponentBall)
      .map(ball => getDistance(ball, opponentBall)),
  );
}

/** The separation that `shot` leaves, or 0 unless it is legal, touches a ball and makes no point. */
function rateSafety(
  context: SearchContext,
  shot: Shot,
  parameters = context.parameters,
): number {
  const {layout} = context;
  context.simulationCount++;
  const simulation = simulateShot(layout, shot, parameters);
  const {contacts} = simulation;
  const isSafety =
    contacts.some(({target}) => !isCushionName(target)) &&
    isLegalShot(layout, shot, contacts) &&
    !isScoringShot(layout.game, contacts);
  return isSafety ? getSeparation(simulation) : 0;
}

/** The plain shot at `speed` that most reliably leaves the opponent's ball far from the others. */
export function findSafety(
  context: SearchContext,
  handicap: number,
  speed: number,
): Safety | undefined {
  const {layout, positions} = context;
  const plainShot = createShot(0, {tipX: 0, tipY: 0.5, speed});
  const samples = getErrorSampleSets(layout).selection.slice(0, SAMPLE_COUNT);
  const errorScale = getErrorScale(layout.game, handicap);
  const compareSeparations = (first: Safety, second: Safety) =>
    second.separation - first.separation;

  return [
    ...getDirectHits(context),
    ...findBankHits(context, plainShot, Math.ceil(speed) + 1),
  ]
    .flatMap(hit => {
      const isDirect = hit.leadingCushionCount === 0;
      const aimDistance = isDirect
        ? getDistance(positions[0], positions[hit.firstBallIndex])
        : null;
      return divideRange(hit, isDirect ? 12 : 2)
        .slice(1, -1)
        .map(aim => {
          const shot = redirectShot(plainShot, normalizeAim(aim));
          // A bank is so much less reliable that it must promise twice as much to be a finalist.
          return {
            shot,
            aimDistance,
            separation: rateSafety(context, shot) * (isDirect ? 1 : 0.5),
          };
        });
    })
    .filter(({separation}) => separation > 0)
    .sort(compareSeparations)
    .slice(0, FINALIST_COUNT)
    .map(({shot, aimDistance}) => {
      const errors = getExecutionErrors(errorScale, shot, aimDistance);
      const total = samples.reduce(
        (sum, sample) =>
          sum +
          rateSafety(
            context,
            perturbShot(shot, errors, sample),
            sample.parameters,
          ),
        0,
      );
      return {shot, separation: total / samples.length};
    })
    .sort(compareSeparations)[0];
}
