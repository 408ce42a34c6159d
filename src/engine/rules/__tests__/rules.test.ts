import fc from 'fast-check';
import {
  assertProperty,
  createLayout,
  createTestShot,
  LENGTH,
  RADIUS,
} from '../../physics/__tests__/physicsFixtures';
import {isCushionName} from '../../table/dimensions';
import {getStartingBalls} from '../../table/startingSpots';
import {CUSHION_NAMES, GAMES} from '../../table/types';
import {findFoul} from '../fouls';
import {
  findScoringContactIndex,
  getRouteContacts,
  findKiss,
  isScoringShot,
} from '../scoring';

/** A word is a target of the cue ball; `obj1>top` is a contact of another ball. */
function parseContacts(text) {
  return text.split(' ').map(word => {
    const [target, ballId = 'cue'] = word.split('>').reverse();
    return {ballId, target};
  });
}

describe('scoring', () => {
  test.each([
    ['3cushion', 'obj1 top right bottom obj2', 4],
    ['3cushion', 'obj1 top right obj2 bottom', -1],
    ['3cushion', 'obj1 top right obj2 bottom obj2', -1],
    ['3cushion', 'obj1 top right bottom obj1', -1],
    ['3cushion', 'top obj1 top right obj2', 4],
    ['3cushion', 'top right bottom obj2 obj1 left obj2', 4],
    ['3cushion', 'obj2 top top top obj1', 4],
    ['3cushion', 'obj1 top obj1>left right obj2', -1],
    ['3cushion', 'obj1 top right bottom obj1>obj2', -1],
    ['3cushion', 'obj1 obj1>obj2 top right bottom obj2', 5],
    ['4ball', 'obj1 red2', 1],
    ['4ball', 'top red2 left obj1 red2', 3],
    ['4ball', 'obj1 top obj1', -1],
    ['4ball', 'obj2 obj1 red2', -1],
    ['4ball', 'obj1 red2 top obj2', -1],
    ['4ball', 'obj1 obj1>obj2 red2 obj2>red2', 2],
  ])('%s: %s has scoring index %d', (game, contacts, expectedIndex) => {
    expect(findScoringContactIndex(game, parseContacts(contacts))).toBe(
      expectedIndex,
    );
  });

  test('any 3-Cushion sequence scores exactly when three cushions precede the second ball', () => {
    const arbitraryTargets = fc.array(
      fc.constantFrom('obj1', 'obj2', ...CUSHION_NAMES),
      {minLength: 1},
    );
    assertProperty([arbitraryTargets], targets => {
      const hitIndices = ['obj1', 'obj2'].map(id => targets.indexOf(id));
      const cushions = targets
        .slice(0, Math.max(...hitIndices))
        .filter(isCushionName);
      expect(isScoringShot('3cushion', parseContacts(targets.join(' ')))).toBe(
        !hitIndices.includes(-1) && cushions.length >= 3,
      );
    });
  });

  test("the route is the cue ball's contacts up to the point", () => {
    expect(
      getRouteContacts('4ball', parseContacts('obj1 obj1>top left red2 right')),
    ).toEqual(parseContacts('obj1 left red2'));
  });
});

test.each([
  ['3cushion', 'obj1 top right bottom obj2', false],
  ['3cushion', 'obj1 top right bottom obj2 obj1>obj2 obj1', false],
  ['3cushion', 'obj1 top obj1 right bottom obj2', true],
  ['3cushion', 'obj1 top obj1>obj2 right bottom obj2', true],
  ['4ball', 'obj1 obj1>red2 red2', true],
  ['4ball', 'obj1 red2 obj1>red2', false],
])('%s: %s has a kiss: %s', (game, contacts, expected) => {
  const layout = {game, balls: getStartingBalls(game, 'large')};
  expect(Boolean(findKiss(layout, parseContacts(contacts)))).toBe(expected);
});

test.each([
  [4 * RADIUS, 'obj1 obj1>obj2 top right bottom obj2', false],
  [4 * RADIUS + 1, 'obj1 obj1>obj2 top right bottom obj2', true],
  [4 * RADIUS, 'obj1 top obj1 right bottom obj2', true],
])(
  'with the object balls %d mm apart, %s has a kiss: %s',
  (distance, contacts, expected) => {
    const layout = createLayout(
      [500, 500],
      [1000, 700],
      [1000 + distance, 700],
    );
    expect(Boolean(findKiss(layout, parseContacts(contacts)))).toBe(expected);
  },
);

describe('fouls', () => {
  const isLegal = (layout, contacts, direction = 0) =>
    !findFoul(layout, createTestShot(direction, 2), parseContacts(contacts));

  describe.each(GAMES)('the %s opening', game => {
    const createOpening = (moveX = x => x) => ({
      game,
      tableSize: 'large',
      balls: getStartingBalls(game, 'large').map(ball => ({
        ...ball,
        x: moveX(ball.x),
      })),
    });

    test('must hit the red first and directly', () => {
      const otherBallId = game === '4ball' ? 'red2' : 'obj2';
      expect(isLegal(createOpening(), 'obj1 top')).toBe(true);
      expect(isLegal(createOpening(), 'top obj1')).toBe(false);
      expect(isLegal(createOpening(), `${otherBallId} obj1`)).toBe(false);
    });

    test('includes its mirror image and positions within 15 mm', () => {
      expect(
        isLegal(
          createOpening(x => LENGTH - x),
          'top obj1',
        ),
      ).toBe(false);
      expect(
        isLegal(
          createOpening(x => x + 15),
          'top obj1',
        ),
      ).toBe(false);
      expect(
        isLegal(
          createOpening(x => x + 16),
          'top obj1',
        ),
      ).toBe(true);
    });
  });

  test.each([
    [0, 270, false],
    [0.9, 350, false],
    [0, 180, true],
    [0, 0, true],
    [0, 45, true],
    [1, 270, true],
  ])(
    'with a gap of %d mm below the cue ball, %d° is legal: %s',
    (gap, direction, expected) => {
      const nearCushion = createLayout([1000, RADIUS + gap]);
      const nearBall = createLayout(
        [1000, 700],
        [1000, 700 - 2 * RADIUS - gap],
      );
      expect(isLegal(nearCushion, 'obj1', direction)).toBe(expected);
      expect(isLegal(nearBall, 'obj1', direction)).toBe(expected);
    },
  );

  test("only the cue ball fouls on the opponent's ball, and only in 4-Ball", () => {
    const layout = createLayout([1000, 700]);
    expect(isLegal(layout, 'obj1 obj2')).toBe(true);
    expect(isLegal({...layout, game: '4ball'}, 'obj1 obj2')).toBe(false);
    expect(isLegal({...layout, game: '4ball'}, 'obj1 obj1>obj2')).toBe(true);
  });
});
