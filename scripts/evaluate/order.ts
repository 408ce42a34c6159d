import {getShownRisks, type Path} from '@/engine';
import {createInstruction} from '@/engine/notation/instruction';
import {mirrorInstruction} from '@/engine/notation/mirrorShot';
import {DIFFICULTY_BANDS} from '@/engine/skill/difficulty';
import {getDistance} from '@/engine/table/dimensions';
import {getTurnDegrees} from '@/engine/table/geometry';
import {mirrorLayout, MIRRORS, type Mirror} from '@/engine/table/mirror';
import {GAMES, type TableLayout} from '@/engine/table/types';
import {
  getLayouts,
  getTopPaths,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatFraction} from './format';

const [, ...REFLECTIONS] = MIRRORS;

const SAME_AIM_DEGREES = 15;
const SAME_CONTACT_MM = 200;

function getPercentage({rating}: Path): number {
  return Math.round(100 * rating.successEst);
}

function showsReason(upper: Path, lower: Path): boolean {
  return (
    DIFFICULTY_BANDS.indexOf(upper.rating.difficultyBand) <
      DIFFICULTY_BANDS.indexOf(lower.rating.difficultyBand) ||
    (getShownRisks(lower.rating).includes('foul') &&
      lower.rating.foulProbability > upper.rating.foulProbability) ||
    (upper.nextShotNote !== undefined &&
      upper.nextShotNote !== lower.nextShotNote &&
      upper.rating.nextShotSuccess > lower.rating.nextShotSuccess)
  );
}

/** Whether a row ranks above one that is more than 3 points likelier, with no reason on either. */
export function hasUnexplainedOrder(paths: Path[]): boolean {
  return paths.some((upper, index) =>
    paths
      .slice(index + 1)
      .some(
        lower =>
          getPercentage(lower) > getPercentage(upper) + 3 &&
          !showsReason(upper, lower),
      ),
  );
}

function isSameShot(first: Path, second: Path): boolean {
  return (
    first.side === second.side &&
    first.firstBallId === second.firstBallId &&
    Math.abs(first.thickness - second.thickness) < 1 / 4 &&
    Math.abs(
      getTurnDegrees(first.shot.directionDegrees, second.shot.directionDegrees),
    ) < SAME_AIM_DEGREES &&
    first.contacts.length === second.contacts.length &&
    first.contacts.every(
      (contact, index) =>
        getDistance(contact, second.contacts[index]) < SAME_CONTACT_MM,
    )
  );
}

/** Whether two rows have a similar hit on the same side of one ball, and make each contact in nearly the same position. */
export function hasRepeatedShot(paths: Path[]): boolean {
  return paths.some((first, index) =>
    paths.slice(index + 1).some(second => isSameShot(first, second)),
  );
}

export function hasMirroredAdvice(
  layout: TableLayout,
  mirror: Mirror,
): boolean {
  const expected = getTopPaths(layout).map(path =>
    mirrorInstruction(path, mirror),
  );
  const actual = getTopPaths(mirrorLayout(layout, mirror)).map(path =>
    createInstruction(path.aim, path),
  );
  return JSON.stringify(actual) === JSON.stringify(expected);
}

export async function evaluateOrder(options: EvaluationOptions): Promise<void> {
  for (const game of GAMES) {
    const layouts = await getLayouts(options, game, 200);
    const topPaths = layouts.map(layout => getTopPaths(layout));
    const mirrorResults = layouts.map((layout, index) =>
      hasMirroredAdvice(layout, REFLECTIONS[index % REFLECTIONS.length]),
    );
    console.log(
      `Top fives with an unexplained order, ${game}: ${formatFraction(topPaths, hasUnexplainedOrder)}`,
    );
    console.log(
      `Top fives with a variant, ${game}: ${formatFraction(topPaths, hasRepeatedShot)}`,
    );
    console.log(
      `Mirrored layouts with other advice, ${game}: ${formatFraction(mirrorResults, isMirrored => !isMirrored)}`,
    );
  }
}
