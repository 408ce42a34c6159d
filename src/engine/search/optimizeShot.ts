import type {TipAndSpeed} from '../notation/grids';
import type {Shot} from '../physics/types';
import {getErrorSampleSets} from '../skill/errorSamples';
import {getErrorScale, getExecutionErrors} from '../skill/skillModel';
import {estimateSuccess} from './successEstimate';
import {findAdjacentCandidates, getAdjacentStrokes} from './adjacentCandidates';
import {centerShot, findCleanShot} from './aimShot';
import {
  compareCandidates,
  PREDICTION_SAMPLE_COUNT,
  type Candidate,
} from './candidates';
import type {SearchContext} from './searchContext';

const INITIAL_TRIAL_COUNT = 6;
const CLIMB_STEP_COUNT = 2;
const TRIALS_PER_STEP = 2;
const FINALIST_COUNT = 4;

/** Every trial is screened with this many samples; the finalists get the rest of the set. */
const SCREENING_SAMPLE_COUNT = 16;

interface Trial {
  candidate: Candidate;
  shot: Shot;
  /** The weighted count of planned points so far. */
  score: number;
}

/** Distinct for every point of the tip and speed grid. */
function getStrokeKey({tipX, tipY, speed}: TipAndSpeed): number {
  return 400 * speed + 20 * tipX + tipY;
}

function compareTrials(first: Trial, second: Trial): number {
  return (
    second.score - first.score ||
    compareCandidates(first.candidate, second.candidate)
  );
}

/**
 * The tip, speed and aim with which this player best plays one route. Starts from its
 * `candidates`, best first, and climbs the grid of tips and speeds.
 */
export function optimizeShot(
  context: SearchContext,
  handicap: number,
  candidates: Candidate[],
  familiarity: number,
): Shot | null {
  const errorScale = getErrorScale(context.layout.game, handicap) / familiarity;
  const {selection} = getErrorSampleSets(context.layout);
  const trials: Trial[] = [];
  const visitedStrokes = new Set(candidates.map(getStrokeKey));

  function sampleTrial(
    {candidate, shot, score}: Trial,
    startIndex: number,
    endIndex?: number,
  ): Trial {
    const samples = selection.slice(startIndex, endIndex);
    const errors = getExecutionErrors(errorScale, shot, candidate.aimDistance);
    const {plannedRate} = estimateSuccess(
      context,
      shot,
      errors,
      samples,
      false,
    );
    return {
      candidate,
      shot,
      score: score + samples.length * plannedRate * candidate.weight,
    };
  }

  function addTrials(newCandidates: Candidate[], maxCount: number) {
    const maxLength = trials.length + maxCount;
    for (const candidate of newCandidates) {
      const shot =
        trials.length < maxLength && findCleanShot(context, candidate);
      if (shot) {
        const score =
          PREDICTION_SAMPLE_COUNT * candidate.predictedRate * candidate.weight;
        trials.push(
          sampleTrial({candidate, shot, score}, 0, SCREENING_SAMPLE_COUNT),
        );
      }
    }
    trials.sort(compareTrials);
  }

  function visitAdjacentStrokes(origin: Candidate): Candidate[] {
    return getAdjacentStrokes(origin)
      .filter(stroke => !visitedStrokes.has(getStrokeKey(stroke)))
      .flatMap(stroke => {
        visitedStrokes.add(getStrokeKey(stroke));
        return findAdjacentCandidates(context, handicap, origin, stroke);
      })
      .sort(compareCandidates);
  }

  addTrials(candidates, INITIAL_TRIAL_COUNT);
  if (trials.length === 0) {
    return null;
  }
  const origins: Trial[] = [];
  for (let step = 0; step < Math.min(CLIMB_STEP_COUNT, trials.length); step++) {
    const origin = trials.find(trial => !origins.includes(trial))!;
    origins.push(origin);
    addTrials(visitAdjacentStrokes(origin.candidate), TRIALS_PER_STEP);
  }
  return trials
    .slice(0, FINALIST_COUNT)
    .map(trial => ({
      ...trial,
      shot: centerShot(context, trial.shot, trial.candidate),
    }))
    .map(trial => sampleTrial(trial, SCREENING_SAMPLE_COUNT))
    .sort(compareTrials)[0].shot;
}
