import {simulateShot} from '@/engine/physics/simulateShot';
import type {Shot} from '@/engine/physics/types';
import {isLegalShot} from '@/engine/rules/fouls';
import {hasKiss, isScoringShot} from '@/engine/rules/scoring';
import {GAMES, type Game, type TableLayout} from '@/engine/table/types';
import {
  getAnalysis,
  getLayouts,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatShare} from './format';

const LAYOUT_COUNTS: Record<Game, number> = {
  '3cushion': Infinity,
  '4ball': 200,
};

function isCleanPoint(layout: TableLayout, shot: Shot): boolean {
  const {contacts} = simulateShot(layout, shot);
  return (
    isScoringShot(layout.game, contacts) &&
    !hasKiss(layout.game, contacts) &&
    isLegalShot(layout, shot, contacts)
  );
}

export async function evaluateReplay(
  options: EvaluationOptions,
): Promise<void> {
  for (const game of GAMES) {
    const layouts = await getLayouts(options, game, LAYOUT_COUNTS[game]);
    const analyses = layouts.map(layout => getAnalysis(layout));
    const pathShare = formatShare(analyses, ({paths}) => paths.length > 0);
    const adviceShare = formatShare(
      analyses,
      ({paths, safetyPath}) => paths.length > 0 || safetyPath !== undefined,
    );
    console.log(
      `Layouts with a path, ${game}: ${pathShare}; with a path or a safety: ${adviceShare}`,
    );

    const replays = layouts.flatMap((layout, index) =>
      analyses[index].paths.map(({shot}) => isCleanPoint(layout, shot)),
    );
    console.log(
      `Listed paths that score on replay, ${game}: ${formatShare(replays, Boolean)}`,
    );
  }
}
