import {TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {
  GAMES,
  TABLE_SIZES,
  type TableLayout,
  type TableSize,
} from '@/engine/table/types';
import {generateLayouts} from '../datasets/generateLayouts';
import {getAnalysis, type EvaluationOptions} from './evaluationInputs';
import {formatFraction} from './format';

const SIZE_PAIRS: TableSize[][] = [
  ['small', 'medium'],
  ['medium', 'large'],
  ['small', 'large'],
];

/** The route of rank 1 and its tip and speed, with the balls at the same diamonds on `tableSize`. */
function getBestAdvice(layout: TableLayout, tableSize: TableSize) {
  const scale =
    TABLE_DIMENSIONS_MM[tableSize].length /
    TABLE_DIMENSIONS_MM[layout.tableSize].length;
  const balls = layout.balls.map(({id, x, y}) => ({
    id,
    x: x * scale,
    y: y * scale,
  }));
  const path = getAnalysis({...layout, tableSize, balls}).paths.at(0);
  return {
    route: path?.routeKey,
    cueAction: [path?.tipX, path?.tipY, path?.speed].join(),
  };
}

export function evaluateTableSizes({
  layoutCount = 40,
  seed,
}: EvaluationOptions): void {
  for (const game of GAMES) {
    // Only a layout of the smallest table stays valid on every other.
    const layouts = generateLayouts(
      game,
      TABLE_SIZES.length * layoutCount,
      seed,
    ).filter(({tableSize}) => tableSize === 'small');
    for (const sizes of SIZE_PAIRS) {
      const advicePairs = layouts.map(layout =>
        sizes.map(size => getBestAdvice(layout, size)),
      );
      const routeFraction = formatFraction(
        advicePairs,
        ([first, second]) => first.route !== second.route,
      );
      const cueActionFraction = formatFraction(
        advicePairs,
        ([first, second]) => first.cueAction !== second.cueAction,
      );
      console.log(
        `Rank 1 differs between ${sizes.join(' and ')}, ${game}: route ${routeFraction}, tip or speed ${cueActionFraction}`,
      );
    }
  }
}
