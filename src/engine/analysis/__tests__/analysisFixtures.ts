import {generateLayouts} from '../../../../scripts/datasets/generateLayouts';
import {createTableProfile} from '../../physics/tableProfile';
import {BALL_IDS, GAMES} from '../../table/types';

const TEST_HANDICAPS = {'3cushion': 20, '4ball': 150};

export function createLayoutRequest(
  layout,
  handicap = TEST_HANDICAPS[layout.game],
) {
  return {layout, profile: createTableProfile(layout), handicap};
}

/** `positions` holds `x,y` for each ball, in the order of BALL_IDS. Four balls are 4-Ball. */
export function createRequest(tableSize, positions, handicap) {
  const balls = positions.split(' ').map((position, index) => {
    const [x, y] = position.split(',').map(Number);
    return {id: BALL_IDS[index], x, y};
  });
  const game = balls.length === 4 ? '4ball' : '3cushion';
  return createLayoutRequest(
    {game, tableSize, cueColor: 'white', balls},
    handicap,
  );
}

/** Both games; five or more of each include a cluster, frozen balls and a corner. */
export function generateRequests(countPerGame, seed) {
  return GAMES.flatMap(game =>
    generateLayouts(game, countPerGame, seed).map(layout =>
      createLayoutRequest({...layout, cueColor: 'white'}),
    ),
  );
}

export function getTargets({contacts}) {
  return contacts.map(({target}) => target);
}
