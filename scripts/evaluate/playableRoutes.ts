import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createShot} from '@/engine/notation/cueAction';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {simulateShot} from '@/engine/physics/simulateShot';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {GAMES, type TableLayout} from '@/engine/table/types';
import {findPlayableRoutes, SWEEP_SETTINGS} from './denseSweep';
import {
  getAnalysis,
  getLayouts,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatFraction} from './format';
import {findRouteRank, type RouteIdentity} from './routeIdentity';

/** An opening shot, whose result changes with any change to motion or collisions. */
const PROBE_SHOT = createShot(8.5, {tipX: 1, tipY: 1, speed: 4});

function getCacheKey(layout: TableLayout): string {
  const {game, tableSize} = layout;
  const opening = {game, tableSize, balls: getStartingBalls(game, tableSize)};
  const profile = createTableProfile(layout);
  const inputs = [
    layout,
    SWEEP_SETTINGS,
    profile,
    simulateShot(opening, PROBE_SHOT, profile).finalBalls.map(({x}) =>
      x.toFixed(3),
    ),
  ];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

async function getPlayableRoutes(
  layout: TableLayout,
  cacheDirectory?: string,
): Promise<RouteIdentity[]> {
  if (!cacheDirectory) {
    return findPlayableRoutes(layout);
  }
  const filePath = path.join(cacheDirectory, `${getCacheKey(layout)}.json`);
  if (!existsSync(filePath)) {
    await mkdir(cacheDirectory, {recursive: true});
    await writeFile(filePath, JSON.stringify(findPlayableRoutes(layout)));
  }
  return JSON.parse(await readFile(filePath, 'utf8'));
}

export async function evaluatePlayableRoutes(
  options: EvaluationOptions,
): Promise<void> {
  for (const game of GAMES) {
    const layouts = await getLayouts(options, game, 40);
    const ranks = [];
    for (const layout of layouts) {
      const routes = await getPlayableRoutes(layout, options.cacheDirectory);
      const {paths} = getAnalysis(layout);
      ranks.push(...routes.map(route => findRouteRank(paths, route)));
    }
    console.log(
      `Playable routes listed, ${game}, ${layouts.length} layouts: ${formatFraction(ranks, Number.isFinite)}`,
    );
  }
}
