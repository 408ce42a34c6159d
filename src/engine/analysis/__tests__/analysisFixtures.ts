import {generateLayouts} from '../../../../scripts/benchmark/generateLayouts';
import {BALL_IDS, GAMES} from '../../table/types';

export const TEST_HANDICAPS = {'3cushion': 20, '4ball': 150};

/** One ball at each `[x, y]`, in the order of BALL_IDS. */
export function createRequest(game, tableSize, ...positions) {
  const balls = positions.map(([x, y], index) => ({id: BALL_IDS[index], x, y}));
  return {layout: {game, tableSize, balls}, handicap: TEST_HANDICAPS[game]};
}

/** Both games; five or more of each include a cluster, frozen balls and a corner. */
export function generateRequests(countPerGame, seed) {
  return GAMES.flatMap(game =>
    generateLayouts(game, countPerGame, seed).map(layout => ({
      layout,
      handicap: TEST_HANDICAPS[game],
    })),
  );
}

export function getTargets({contacts}) {
  return contacts.map(({target}) => target);
}
