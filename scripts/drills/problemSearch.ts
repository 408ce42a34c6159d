import {mean} from 'simple-statistics';
import {createSeededRandom} from '@/domain/daily/seededRandom';
import {hasSamePattern, type DrillProblem} from '@/domain/drills/drillProblem';
import {arePointsSeparated, type GridPoint} from '@/domain/grid';
import {DEFAULT_HANDICAPS} from '@/domain/handicap/handicap';
import type {Path} from '@/engine';
import {getUnitVector} from '@/engine/table/geometry';
import type {Game} from '@/engine/table/types';
import {drawInitialPoints, drawNeighborPoints} from './sampling';
import {isDistinct, mirrorPoints} from './similarity';
import type {Slot} from './syllabus';
import {
  findTaughtPaths,
  findTopPaths,
  isTaughtAtEveryHandicap,
} from './taughtPaths';
import {countRuleViolations} from './textbookRules';

const INITIAL_SAMPLE_COUNT = 1000;

/** `maxRank` holds at the default handicap, and the other handicaps may rank one lower. */
const STRICT_PASS = {maxRank: 1, maxStepCount: 120};
const LENIENT_PASS = {maxRank: 2, maxStepCount: 1000};

/** In units of success probability. */
const COST_PER_RANK = 0.08;
const COST_PER_VIOLATION = 0.08;
const COST_PER_VISIT = 0.03;

/** A layout with its top paths on the medium table at the default handicap. */
interface Sample {
  points: GridPoint[];
  paths: Path[];
}

/** A sample that lists a slot's pattern. */
interface Candidate {
  points: GridPoint[];
  path: Path;
  /** 0 while the sample meets the slot's demands and is untried. */
  cost: number;
}

function getSuccessError(
  {successRange: [min, max]}: Slot,
  success: number,
): number {
  return Math.max(0, min - success, success - max);
}

function createCandidate(
  slot: Slot,
  {points, paths}: Sample,
  maxRank: number,
): Candidate | undefined {
  const path = paths.find(topPath => hasSamePattern(topPath, slot));
  return (
    path && {
      points,
      path,
      cost:
        getSuccessError(slot, path.successEst) +
        COST_PER_RANK * Math.max(0, path.rank - maxRank) +
        COST_PER_VIOLATION * countRuleViolations(slot, points, path),
    }
  );
}

/** The mirror image that is played up the screen, on the left and right of the ball in turn. */
function orientCandidate(
  {points, path}: Candidate,
  index: number,
): GridPoint[] {
  const mirrorLong = getUnitVector(path.shot.directionDegrees).x < 0;
  const swapSides = path.side === (index % 2 === 1 ? 'right' : 'left');
  return mirrorPoints(points, mirrorLong, mirrorLong !== swapSides);
}

function verifyProblem(
  slot: Slot,
  points: GridPoint[],
  maxRank: number,
): DrillProblem | null {
  const {id, game, level, index, shotPattern, isTwiceAround} = slot;
  const draft = {id, game, level, index, shotPattern, isTwiceAround, points};
  const paths = findTaughtPaths(draft, DEFAULT_HANDICAPS[game], maxRank);
  if (
    !paths ||
    paths.some(path => countRuleViolations(slot, points, path) > 0)
  ) {
    return null;
  }
  const successEst = Number(
    mean(paths.map(path => path.successEst)).toFixed(3),
  );
  return getSuccessError(slot, successEst) === 0 &&
    isTaughtAtEveryHandicap(draft, maxRank + 1)
    ? {...draft, successEst}
    : null;
}

/**
 * Returns a best-first search for a slot's layout. It starts from `startingLayouts` and seeded
 * random ones, and samples the neighbours of whichever comes closest to the slot. Later slots
 * reuse every sample.
 */
export function createProblemSearch(
  game: Game,
  startingLayouts: GridPoint[][],
) {
  const randomIndex = createSeededRandom(`drills ${game}`);
  const samples = new Map<string, Sample>();

  /** Null for points that are too close together or already sampled. */
  function addSample(points: GridPoint[]): Sample | null {
    if (!arePointsSeparated(points) || samples.has(String(points))) {
      return null;
    }
    const paths = findTopPaths(
      {game, points},
      'medium',
      DEFAULT_HANDICAPS[game],
    );
    samples.set(String(points), {points, paths});
    return {points, paths};
  }

  function runPass(
    slot: Slot,
    course: DrillProblem[],
    {maxRank, maxStepCount}: typeof STRICT_PASS,
  ): DrillProblem | null {
    const candidates = [...samples.values()]
      .flatMap(sample => createCandidate(slot, sample, maxRank) ?? [])
      .filter(({points}) => isDistinct(slot, points, course));

    for (let step = 0; step < maxStepCount && candidates.length > 0; step++) {
      const [best] = candidates.sort(
        (first, second) => first.cost - second.cost,
      );
      const problem =
        best.cost === 0 &&
        verifyProblem(slot, orientCandidate(best, slot.index), maxRank);
      if (problem) {
        return problem;
      }
      best.cost += COST_PER_VISIT;
      const points = drawNeighborPoints(best.points, randomIndex);
      const sample = isDistinct(slot, points, course) && addSample(points);
      const neighbor = sample && createCandidate(slot, sample, maxRank);
      if (neighbor) {
        candidates.push(neighbor);
      }
    }
    return null;
  }

  return function findProblem(
    slot: Slot,
    course: DrillProblem[],
  ): DrillProblem {
    startingLayouts.forEach(addSample);
    while (samples.size < INITIAL_SAMPLE_COUNT) {
      addSample(drawInitialPoints(game, randomIndex));
    }
    const problem =
      runPass(slot, course, STRICT_PASS) ?? runPass(slot, course, LENIENT_PASS);
    if (!problem) {
      throw new Error(
        `No ${slot.shotPattern} layout found for ${slot.id} with success in [${slot.successRange.join(', ')}]`,
      );
    }
    return problem;
  };
}
