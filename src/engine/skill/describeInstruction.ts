import {getThickness} from '../notation/ballAim';
import {describeShot, type ShotDescription} from '../notation/describeShot';
import {
  createInstruction,
  getInstructedShot,
  type Instruction,
} from '../notation/instruction';
import type {RailAim} from '../notation/railAim';
import {
  getAimNumber,
  getPlainScale,
  type RailScale,
} from '../notation/railScale';
import type {RouteName} from '../notation/types';
import type {TableProfile} from '../physics/tableProfile';
import type {Shot} from '../physics/types';
import {isCushionName} from '../table/dimensions';
import {getBall} from '../table/geometry';
import type {BallId, TableLayout} from '../table/types';
import {findObstacles} from './cueClearance';
import {findCueFault, needsRaisedCue} from './cueFaults';

/** A shot as a real cue plays it. Its outcome is a cue fault when no cue can. */
export interface CuedShot extends ShotDescription {
  isCueRaised: boolean;
}

/** An instruction with all that follows from it, whether or not it scores. */
export interface DescribedShot extends CuedShot, Instruction {
  /** Present for a rail aim. */
  railScale?: RailScale;
}

export type ScoringShot = DescribedShot & RouteName & {firstBallId: BallId};

export function isScoring(
  describedShot: DescribedShot,
): describedShot is ScoringShot {
  return describedShot.outcome.kind === 'scored';
}

export function describeCuedShot(
  layout: TableLayout,
  profile: TableProfile,
  shot: Shot,
): CuedShot {
  const description = describeShot(layout, profile, shot);
  const obstacles = findObstacles(layout);
  const kind = findCueFault(layout, obstacles, shot);
  if (kind && description.outcome.kind !== 'touchingFoul') {
    const {x, y} = getBall(layout.balls, 'cue');
    description.outcome = {kind, x, y, time: 0};
  }
  return Object.assign(description, {
    isCueRaised: !kind && needsRaisedCue(layout, obstacles, shot),
  });
}

/** On a five-and-half bank the aim is the first-rail number, so that its spot has one number. */
function describeRailAim(
  layout: TableLayout,
  aim: RailAim,
  {diamonds, contacts: [first, second]}: ShotDescription,
): Pick<DescribedShot, 'railScale' | 'diamonds'> {
  if (
    !diamonds ||
    first.target !== aim.cushion ||
    !isCushionName(second.target)
  ) {
    return {railScale: getPlainScale(layout, aim)};
  }
  const railScale = {originCushion: second.target, isFiveAndHalf: true};
  return {
    railScale,
    diamonds: {...diamonds, firstRail: getAimNumber(aim, railScale)},
  };
}

export function describeInstruction(
  layout: TableLayout,
  profile: TableProfile,
  instruction: Instruction,
): DescribedShot {
  const {aim} = instruction;
  const shot = getInstructedShot(layout, instruction);
  const cuedShot = describeCuedShot(layout, profile, shot);
  return Object.assign(
    cuedShot,
    createInstruction(aim, instruction),
    aim.kind === 'rail'
      ? describeRailAim(layout, aim, cuedShot)
      : cuedShot.contacts[0]?.target === aim.ballId && {
          thickness: getThickness(aim),
        },
  );
}
