import {getAdjacentCueActions, getCueActionKey} from '../notation/cueAction';
import {getInstructedShot} from '../notation/instruction';
import {findAdjacentCandidates} from '../search/adjacentCandidates';
import {getWindowDirection} from '../search/aimSteps';
import {compareCandidates, type Candidate} from '../search/candidates';
import {predictSuccess} from '../search/predictSuccess';
import {
  findOffCenterChoices,
  findPrintableInstruction,
  type Choice,
} from '../search/printableInstruction';
import {descendToStep} from '../search/stepDescent';
import {getErrorSampleSets} from '../skill/errorSamples';
import {getExecutionErrors} from '../skill/executionErrors';
import {clampValue} from '../table/clampValue';
import {
  createAttemptTally,
  type AttemptTally,
  type SuccessPrior,
} from './attemptTally';
import type {PlayerContext} from './playerContext';
import {getExpectedPoints} from './score';

/** The weight of a predicted success as a prior. */
export const PREDICTION_SAMPLE_COUNT = 12;

const FIRST_SAMPLE_COUNT = 12;

/** After the first samples, each round plays its best trials on up to `sampleCount`. */
const SEARCH_BUDGETS = {
  thorough: {
    initialTrialCount: 6,
    climbCount: 4,
    offCenterTrialCount: 2,
    rounds: [
      {trialCount: 4, sampleCount: 40},
      {trialCount: 2, sampleCount: 96},
    ],
  },
  brief: {
    initialTrialCount: 3,
    climbCount: 1,
    offCenterTrialCount: 0,
    rounds: [{trialCount: 2, sampleCount: 32}],
  },
};
export type SearchDepth = keyof typeof SEARCH_BUDGETS;
const TRIALS_PER_CLIMB = 2;

interface Trial extends Choice {
  tally: AttemptTally;
  value: number;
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
      clampValue(
        getWindowDirection(layout, candidate, instruction.aim),
        candidate.start,
        candidate.end,
      ),
    ),
    sampleCount: PREDICTION_SAMPLE_COUNT,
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

  function takeFirstChoices(count: number): Choice[] {
    const choices = takeChoices(count);
    const choice = choices.length === 0 && descendToStep(context, candidates);
    return choice ? [choice] : choices;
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

/** The instruction with which this player best plays one route, found by hill climbing on the grid of cue actions. */
export function findBestChoice(
  context: PlayerContext,
  candidates: Candidate[],
  errorScale: number,
  depth: SearchDepth,
): Trial | undefined {
  const budget = SEARCH_BUDGETS[depth];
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
    endIndex: number,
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
      trials.push(
        sampleTrial({...choice, tally, value: 0}, 0, FIRST_SAMPLE_COUNT),
      );
    }
    trials.sort(compareTrials);
  }

  addTrials(queue.takeFirstChoices(budget.initialTrialCount));
  const origins: Candidate[] = [];
  for (
    let step = 0;
    step < Math.min(budget.climbCount, trials.length);
    step++
  ) {
    const {candidate} = trials.find(
      trial => !origins.includes(trial.candidate),
    )!;
    origins.push(candidate);
    queue.addNeighbors(candidate);
    addTrials(queue.takeChoices(TRIALS_PER_CLIMB));
  }
  addTrials(
    trials
      .slice(0, budget.offCenterTrialCount)
      .filter(({instruction}) => instruction.aim.kind === 'ball')
      .flatMap(trial => findOffCenterChoices(context, trial, errorScale)),
  );
  let startIndex = FIRST_SAMPLE_COUNT;
  for (const {trialCount, sampleCount} of budget.rounds) {
    trials.splice(trialCount);
    for (const trial of trials) {
      sampleTrial(trial, startIndex, sampleCount);
    }
    trials.sort(compareTrials);
    startIndex = sampleCount;
  }
  return trials[0];
}
