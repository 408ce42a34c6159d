import {
  createShot,
  MAXIMUM_TIPS,
  SPEED_LEVELS,
  type TipAndSpeed,
} from '../notation/grids';
import type {Shot} from '../physics/types';
import {getErrorSampleSets} from '../ranking/errorSamples';
import {getErrorScale, getExecutionErrors} from '../ranking/skillModel';
import {estimateSuccess} from '../ranking/successEstimate';
import {centerShot, findCleanShot} from './aimShot';
import {divideRange} from './aimWindows';
import {
  compareCandidates,
  createCandidate,
  findScoringWindows,
  type Candidate,
} from './candidates';
import {getDirectHits} from './firstHits';
import {MAX_CUSHION_COUNT} from './routeCode';
import type {SearchContext} from './searchContext';

const MAX_CLIMB_STEP_COUNT = 3;

/** Successive halving: how many shots each round compares, and the samples used by its end. */
const SELECTION_ROUNDS = [
  {shotCount: 6, sampleCount: 16},
  {shotCount: 3, sampleCount: 48},
];

const BANK_SEARCH_RADIUS_DEGREES = 5;

function getStrokeKey({tipX, tipY, speed}: TipAndSpeed): number {
  return 400 * speed + 20 * tipX + tipY;
}

/** The grid points half a step away in one of side, height and speed. */
function getAdjacentStrokes({tipX, tipY, speed}: TipAndSpeed): TipAndSpeed[] {
  return [-0.5, 0.5]
    .flatMap(step => [
      {tipX: tipX + step, tipY, speed},
      {tipX, tipY: tipY + step, speed},
      {tipX, tipY, speed: speed + step},
    ])
    .filter(
      stroke =>
        Math.hypot(stroke.tipX, stroke.tipY) <= MAXIMUM_TIPS &&
        SPEED_LEVELS.includes(stroke.speed),
    );
}

/** Finds the route of `origin` again with another stroke, at a nearby aim. */
function findAdjacentCandidates(
  context: SearchContext,
  handicap: number,
  origin: Candidate,
  stroke: TipAndSpeed,
  radius: number,
): Candidate[] {
  const range = {start: origin.start - radius, end: origin.end + radius};
  const aims = divideRange(range, origin.leadingCushionCount > 0 ? 12 : 4);
  return findScoringWindows(
    context,
    origin,
    createShot(0, stroke),
    aims,
    (aims[1] - aims[0]) / 5,
    Math.min(MAX_CUSHION_COUNT, origin.cushionCount + 1),
  )
    .filter(({route}) => route === origin.route)
    .map(window => createCandidate(context, handicap, origin, stroke, window))
    .filter(
      (candidate): candidate is Candidate =>
        candidate?.routeKey === origin.routeKey,
    );
}

interface Entry {
  candidate: Candidate;
  shot: Shot;
  score: number;
}

/** Hill climbing over the grid of tips and speeds. Returns the verified shots, best first. */
function collectShots(
  context: SearchContext,
  handicap: number,
  candidates: Candidate[],
): Entry[] {
  const entries: Entry[] = [];
  function addEntries(newCandidates: Candidate[], maxCount: number) {
    const maxLength = entries.length + maxCount;
    for (const candidate of newCandidates) {
      const shot =
        entries.length < maxLength && findCleanShot(context, candidate);
      if (shot) {
        entries.push({candidate, shot, score: 0});
      }
    }
    entries.sort((first, second) =>
      compareCandidates(first.candidate, second.candidate),
    );
  }

  addEntries(candidates, 5);
  const visitedStrokes = new Set(candidates.map(getStrokeKey));
  const directHits = getDirectHits(context);
  for (
    let step = 0;
    step < MAX_CLIMB_STEP_COUNT && entries.length > 0;
    step++
  ) {
    const origin = entries[0].candidate;
    const hit = directHits.find(
      ({firstBallIndex}) => firstBallIndex === origin.firstBallIndex,
    )!;
    const radius =
      origin.leadingCushionCount > 0
        ? BANK_SEARCH_RADIUS_DEGREES
        : (hit.end - hit.start) / 12;
    const strokes = getAdjacentStrokes(origin).filter(
      stroke => !visitedStrokes.has(getStrokeKey(stroke)),
    );
    strokes.forEach(stroke => visitedStrokes.add(getStrokeKey(stroke)));
    addEntries(
      strokes
        .flatMap(stroke =>
          findAdjacentCandidates(context, handicap, origin, stroke, radius),
        )
        .sort(compareCandidates),
      2,
    );
  }
  return entries;
}

/** The tip, speed and aim that suit this player best, from one route's `candidates`, best first. */
export function optimizeShot(
  context: SearchContext,
  handicap: number,
  candidates: Candidate[],
): Shot | null {
  const errorScale = getErrorScale(context.layout.game, handicap);
  const {selection} = getErrorSampleSets(context.layout);
  let entries = collectShots(context, handicap, candidates);
  if (entries.length === 0) {
    return null;
  }
  let usedSampleCount = 0;
  for (const {shotCount, sampleCount} of SELECTION_ROUNDS) {
    const samples = selection.slice(usedSampleCount, sampleCount);
    usedSampleCount = sampleCount;
    entries = entries.slice(0, shotCount);
    for (const entry of entries) {
      const {candidate, shot} = entry;
      const errors = getExecutionErrors(
        errorScale,
        shot,
        candidate.aimDistance,
      );
      const {plannedRate} = estimateSuccess(
        context,
        shot,
        errors,
        samples,
        false,
      );
      // The prediction has no sampling noise but knows no kisses, so the two are averaged.
      entry.score +=
        samples.length *
        (2 * plannedRate * candidate.weight + candidate.predictedScore);
    }
    entries.sort((first, second) => second.score - first.score);
  }
  const {candidate, shot} = entries[0];
  return centerShot(
    context,
    shot,
    candidate.route,
    (candidate.end - candidate.start) / 3,
  );
}
