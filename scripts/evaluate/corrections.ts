import {correctShot, type Path} from '@/engine';
import {THICKNESS_STEP_COUNT} from '@/engine/notation/ballAim';
import {createInstruction} from '@/engine/notation/instruction';
import {
  describeInstruction,
  isScoring,
  type DescribedShot,
} from '@/engine/skill/describeInstruction';
import {GAMES, type TableLayout} from '@/engine/table/types';
import {
  getLayouts,
  getTopPaths,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatFraction} from './format';
import {scoresInEveryLanguage} from './printedAdvice';

const EIGHTH_STEP_COUNT = THICKNESS_STEP_COUNT / 8;

/** Empty for a rail aim, and for a hit that is within an eighth of full. */
function createThickerShots(layout: TableLayout, path: Path): DescribedShot[] {
  const {aim, profile} = path;
  if (aim.kind === 'rail' || Math.abs(aim.offset) < EIGHTH_STEP_COUNT) {
    return [];
  }
  const offset = aim.offset - Math.sign(aim.offset) * EIGHTH_STEP_COUNT;
  return [
    describeInstruction(
      layout,
      profile,
      createInstruction({...aim, offset}, path),
    ),
  ];
}

/** The top five paths of `layout`, made an eighth too thick, that then fail. */
export function getThickMisses(layout: TableLayout): DescribedShot[] {
  return getTopPaths(layout)
    .flatMap(path => createThickerShots(layout, path))
    .filter(shot => !isScoring(shot));
}

export async function evaluateCorrections(
  options: EvaluationOptions,
): Promise<void> {
  for (const game of GAMES) {
    const results = (await getLayouts(options, game, 200)).flatMap(layout =>
      getThickMisses(layout).map(({profile, shot}) => {
        const correctedShot = correctShot(layout, profile, shot);
        return correctedShot && scoresInEveryLanguage(layout, correctedShot);
      }),
    );
    console.log(
      `Misses an eighth too thick that Make it score corrects, ${game}: ${formatFraction(results, Boolean)}`,
    );
  }
}
