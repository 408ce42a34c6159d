import {createShot, type CueAction} from '../notation/cueAction';
import {
  createInstruction,
  getShotReadings,
  type Instruction,
} from '../notation/instruction';
import {mirrorInstruction} from '../notation/mirrorShot';
import {simulateShot} from '../physics/simulateShot';
import type {Shot} from '../physics/types';
import {findFoul} from '../rules/fouls';
import {isScoringShot} from '../rules/scoring';
import {divideRange} from '../search/aimRange';
import {findBankHits, getDirectHits} from '../search/firstHits';
import {findNearestStep} from '../search/aimSteps';
import {
  describeInstruction,
  type DescribedShot,
} from '../skill/describeInstruction';
import {
  getErrorSampleSets,
  perturbShot,
  type ErrorSample,
} from '../skill/errorSamples';
import {getDistance, isCushionName} from '../table/dimensions';
import {getBall} from '../table/geometry';
import type {BallPosition} from '../table/types';
import type {PlayerContext} from './playerContext';
import {getShotErrors} from './rating';

function createCueActions(
  tips: [number, number][],
  speeds: number[],
): CueAction[] {
  return speeds.flatMap(speed =>
    tips.map(([tipX, tipY]) => ({tipX, tipY, speed})),
  );
}

/** Plain and soft first. A later group is searched when the earlier ones yield no reliable hit. */
export const SAFETY_CUE_ACTION_GROUPS = [
  createCueActions([[0, 1.5]], [1, 1.5, 2, 2.5]),
  createCueActions(
    [
      [0, 2],
      [-1, 1.5],
      [1, 1.5],
      [-2, 0],
      [2, 0],
    ],
    [2, 3.5],
  ),
];

const TOP_CANDIDATE_COUNT = 3;
const SELECTION_SAMPLE_COUNT = 12;
/** Cushion-first candidates are weighted down because their aim error is larger. */
const BANK_WEIGHT = 0.5;

/** A legal shot that makes no point and leaves the opponent far from the balls. */
export interface Safety extends DescribedShot {
  isSafety: true;
  /** The fraction of attempts that hit a ball with no foul. */
  legalProbability: number;
  /** From the opponent's ball to the nearest other, after the shot as instructed. */
  opponentDistanceMm: number;
}

export interface SafetyChoice {
  instruction: Instruction;
  /** The mean distance left to the opponent, with an illegal attempt counting as 0. */
  meanDistanceMm: number;
  legalProbability: number;
}

function getOpponentDistance(finalBalls: BallPosition[]): number {
  const opponentBall = getBall(finalBalls, 'obj2');
  return Math.min(
    ...finalBalls
      .filter(ball => ball !== opponentBall)
      .map(ball => getDistance(ball, opponentBall)),
  );
}

/** Undefined unless the shot hits a ball with no foul. */
function playLegalShot(
  context: PlayerContext,
  shot: Shot,
  profile = context.profile,
) {
  context.simulationCount++;
  const simulation = simulateShot(context.layout, shot, profile);
  const {contacts} = simulation;
  return contacts.some(({target}) => !isCushionName(target)) &&
    !findFoul(context.layout, shot, contacts)
    ? simulation
    : undefined;
}

/** The distance that `instruction` leaves, or 0 unless both of its readings are safeties off the ball or rail that it names. */
function getPlannedDistance(
  context: PlayerContext,
  instruction: Instruction,
): number {
  const {layout} = context;
  const {aim} = instruction;
  return getShotReadings(layout, instruction).reduce((distance, shot) => {
    const simulation =
      distance > 0 && context.isPlayable(shot) && playLegalShot(context, shot);
    if (!simulation || isScoringShot(layout.game, simulation.contacts)) {
      return 0;
    }
    const [{target}] = simulation.contacts;
    const isAsAimed =
      aim.kind === 'ball' ? target === aim.ballId : isCushionName(target);
    return isAsAimed
      ? Math.min(distance, getOpponentDistance(simulation.finalBalls))
      : 0;
  }, Infinity);
}

function describeSafety(
  {requestedLayout, profile, mirror}: PlayerContext,
  instruction: Instruction,
) {
  return describeInstruction(
    requestedLayout,
    profile,
    mirrorInstruction(instruction, mirror),
  );
}

function sampleSafety(
  context: PlayerContext,
  instruction: Instruction,
  samples: ErrorSample[],
): SafetyChoice {
  const [shot] = getShotReadings(context.layout, instruction);
  const errors = getShotErrors(context, describeSafety(context, instruction));
  const distances = samples
    .flatMap(
      sample =>
        playLegalShot(
          context,
          perturbShot(shot, errors, sample),
          sample.profile,
        ) ?? [],
    )
    .map(({finalBalls}) => getOpponentDistance(finalBalls));
  return {
    instruction,
    meanDistanceMm:
      distances.reduce((sum, distance) => sum + distance, 0) / samples.length,
    legalProbability: distances.length / samples.length,
  };
}

/** Best first. The order is total across cue actions. */
export function compareSafeties(
  first: SafetyChoice,
  second: SafetyChoice,
): number {
  return (
    second.meanDistanceMm * second.legalProbability -
      first.meanDistanceMm * first.legalProbability ||
    first.instruction.speed - second.instruction.speed ||
    first.instruction.tipX - second.instruction.tipX ||
    first.instruction.tipY - second.instruction.tipY
  );
}

/** The aim with which `cueAction` most reliably leaves the opponent's ball far from the others. */
export function findSafetyChoice(
  context: PlayerContext,
  cueAction: CueAction,
): SafetyChoice | undefined {
  const samples = getErrorSampleSets(context.profile).selection.slice(
    0,
    SELECTION_SAMPLE_COUNT,
  );
  return [
    ...getDirectHits(context),
    ...findBankHits(
      context,
      createShot(0, cueAction),
      Math.ceil(cueAction.speed) + 1,
    ),
  ]
    .flatMap(hit => {
      const isDirect = hit.leadingCushionCount === 0;
      return divideRange(hit, isDirect ? 10 : 2)
        .slice(1, -1)
        .map(direction => {
          const instruction = createInstruction(
            findNearestStep(context.layout, hit, direction),
            cueAction,
          );
          return {
            instruction,
            priority:
              getPlannedDistance(context, instruction) *
              (isDirect ? 1 : BANK_WEIGHT),
          };
        });
    })
    .filter(({priority}) => priority > 0)
    .sort((first, second) => second.priority - first.priority)
    .slice(0, TOP_CANDIDATE_COUNT)
    .map(({instruction}) => sampleSafety(context, instruction, samples))
    .sort(compareSafeties)[0];
}

/** Describes a chosen safety, with an estimate from samples that are independent of the choice. */
export function createSafety(
  context: PlayerContext,
  instruction: Instruction,
): Safety {
  const describedShot = describeSafety(context, instruction);
  const {estimation} = getErrorSampleSets(context.profile);
  return {
    ...describedShot,
    isSafety: true,
    legalProbability: sampleSafety(context, instruction, estimation)
      .legalProbability,
    opponentDistanceMm: getOpponentDistance(describedShot.finalBalls),
  };
}
