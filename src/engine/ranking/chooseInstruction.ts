import {getAdjacentCueActions, type CueAction} from '../notation/cueAction';
import {getInstructedShot, type Instruction} from '../notation/instruction';
import {findAdjacentCandidates} from '../search/adjacentCandidates';
import {compareCandidates, type Candidate} from '../search/candidates';
import {predictSuccess} from '../search/predictSuccess';
import {
  findPrintableInstruction,
  getWindowDirection,
} from '../search/printableInstruction';
import {getErrorSampleSets} from '../skill/errorSamples';
import {getExecutionErrors} from '../skill/executionErrors';
import {
  createAttemptTally,
  type AttemptTally,
  type SuccessPrior,
} from './attemptTally';
import type {PlayerContext} from './playerContext';
import {getExpectedPoints} from './score';

export const T = {
  initial: 5,
  climbs: 2,
  per: 2,
  fin: 3,
  screen: 14,
  prior: 8,
  expand: 2,
  total: 56,
  minPriority: 0.02,
};

/** An instruction that scores as printed, with the candidate that it came from. */
export interface Choice {
  candidate: Candidate;
  instruction: Instruction;
}

interface Trial extends Choice {
  tally: AttemptTally;
  value: number;
}

/** Distinct for every cue action. */
function getCueActionKey({tipX, tipY, speed}: CueAction): number {
  return 800 * speed + 20 * tipX + tipY;
}

export function getPredictedPrior(
  {layout}: PlayerContext,
  {candidate, instruction}: Choice,
  errorScale: number,
): SuccessPrior {
  return {
    rate: predictSuccess(
      candidate.errorModel,
      errorScale,
      getWindowDirection(layout, candidate, instruction.aim),
    ),
    sampleCount: T.prior,
  };
}

/** One route's untried candidates, best first. */
function createCandidateQueue(context: PlayerContext, candidates: Candidate[]) {
  const queue = [...candidates];
  const visitedKeys = new Set(candidates.map(getCueActionKey));

  function addNeighbors(origin: Candidate) {
    for (const cueAction of getAdjacentCueActions(
      context.layout.game,
      origin,
    )) {
      if (!visitedKeys.has(getCueActionKey(cueAction))) {
        visitedKeys.add(getCueActionKey(cueAction));
        queue.push(
          ...findAdjacentCandidates(
            context,
            context.handicap,
            origin,
            cueAction,
          ),
        );
      }
    }
    queue.sort(compareCandidates);
  }

  function takeChoices(count: number): Choice[] {
    const choices = [];
    while (choices.length < count && queue.length > 0) {
      const candidate = queue.shift()!;
      const instruction = findPrintableInstruction(context, candidate);
      if (instruction) {
        choices.push({candidate, instruction});
      }
    }
    return choices;
  }

  /** A window can lie between two aim steps, and a neighbouring cue action moves it. */
  function takeFirstChoices(count: number): Choice[] {
    let choices = takeChoices(count);
    for (const origin of candidates.slice(0, T.expand)) {
      if (choices.length === 0 && origin.priority > T.minPriority) {
        addNeighbors(origin);
        choices = takeChoices(count);
      }
    }
    return choices;
  }

  return {addNeighbors, takeChoices, takeFirstChoices};
}

/** The first instruction found for one route, from its `candidates`, best first. */
export function findFirstChoice(
  context: PlayerContext,
  candidates: Candidate[],
): Choice | undefined {
  return createCandidateQueue(context, candidates).takeFirstChoices(1)[0];
}

/** The instruction with which this player best plays one route, found by climbing the grid of cue actions. */
export function findBestChoice(
  context: PlayerContext,
  candidates: Candidate[],
  errorScale: number,
): Choice | undefined {
  const {layout, handicap} = context;
  const {selection} = getErrorSampleSets(context.profile);
  const queue = createCandidateQueue(context, candidates);
  const trials: Trial[] = [];
  const compareTrials = (first: Trial, second: Trial) =>
    second.value - first.value ||
    compareCandidates(first.candidate, second.candidate);

  function sampleTrial(
    trial: Trial,
    startIndex: number,
    endIndex?: number,
  ): Trial {
    trial.tally.addAttempts(selection.slice(startIndex, endIndex));
    const rates = trial.tally.getRates();
    rates.successEst *= trial.candidate.weight;
    trial.value = getExpectedPoints(layout.game, handicap, rates);
    return trial;
  }

  function addTrials(choices: Choice[]) {
    for (const choice of choices) {
      const shot = getInstructedShot(layout, choice.instruction);
      const tally = createAttemptTally(
        context,
        shot,
        getExecutionErrors(errorScale, shot, choice.candidate),
        getPredictedPrior(context, choice, errorScale),
      );
      trials.push(sampleTrial({...choice, tally, value: 0}, 0, T.screen));
    }
    trials.sort(compareTrials);
  }

  addTrials(queue.takeFirstChoices(T.initial));
  const origins: Candidate[] = [];
  for (let step = 0; step < Math.min(T.climbs, trials.length); step++) {
    const {candidate} = trials.find(
      trial => !origins.includes(trial.candidate),
    )!;
    origins.push(candidate);
    queue.addNeighbors(candidate);
    addTrials(queue.takeChoices(T.per));
  }
  return trials
    .slice(0, T.fin)
    .map(trial => sampleTrial(trial, T.screen, T.total))
    .sort(compareTrials)[0];
}
