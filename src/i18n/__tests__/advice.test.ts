import {getStartingBalls} from '@/engine/table/startingSpots';
import {describeRoute, formatEstimate} from '../advice/describePath';
import {describeScoringWindow} from '../advice/describeScoringWindow';
import {getInstruction} from '../advice/describeStroke';
import {LANGUAGES} from '../languages';
import {createTranslator} from '../translator';

const t = createTranslator('en');
const layout = {
  game: '3cushion',
  tableSize: 'large',
  cueColor: 'white',
  balls: getStartingBalls('3cushion', 'large'),
};
const notation = {
  firstBallId: 'obj1',
  thickness: 0.5,
  side: 'right',
  tipX: 1.5,
  tipY: 1,
  stroke: 'smooth',
  speed: 3,
};

test("the instruction uses each language's notation", () => {
  expect(
    LANGUAGES.map(language =>
      getInstruction(createTranslator(language), layout, notation),
    ),
  ).toEqual([
    'Hit red 1/2 ball, right side · upper 1 tip, right 1.5 tips · smooth · speed 3',
    '빨간 공 오른쪽 1/2 두께 · 2시 2.5팁 · 부드럽게 · 세기 3',
    'Chạm 1/2 bên phải bi đỏ · 2 giờ, 2.5 tip · đánh êm · lực 3',
  ]);
});

test.each([
  [{thickness: 0.455}, 'Hit red 1/2 ball, slightly thin, right side'],
  [{thickness: 0.42}, 'Hit red 3/8 ball, slightly thick, right side'],
  [{thickness: 0.03}, 'Hit red very thin, right side'],
  [{thickness: 0.95, side: 'left'}, 'Hit red nearly full, left side'],
  [{thickness: 1, firstBallId: 'obj2'}, 'Hit yellow full'],
  [
    {aimPoint: {cushion: 'top', edgeNumber: 32.4}},
    'Aim at 32.5 on the long cushion, to reach red first',
  ],
])('describes the hit %j', (hit, expected) => {
  expect(getInstruction(t, layout, {...notation, ...hit}).split(' · ')[0]).toBe(
    expected,
  );
});

test.each([
  [0, 0, '중단 무회전'],
  [0, 2, '12시 3팁'],
  [-2, 0, '9시 3팁'],
  [-1, -1, '7시 반 2팁'],
])('describes the tip (%d, %d) by the clock', (tipX, tipY, expected) => {
  expect(
    getInstruction(createTranslator('ko'), layout, {
      ...notation,
      tipX,
      tipY,
    }).split(' · ')[1],
  ).toBe(expected);
});

test.each([
  [{x: 2000, y: 400}, 'the near red'],
  [{x: 700, y: 600}, 'the far red'],
  [{x: 1000, y: 400}, 'the left red'],
])(
  'tells the reds of 4-Ball apart, with the other at %o',
  (otherRed, expected) => {
    const balls = [
      {id: 'cue', x: 500, y: 600},
      {id: 'obj1', x: 1000, y: 800},
      {id: 'red2', ...otherRed},
    ];
    expect(
      getInstruction(t, {...layout, game: '4ball', balls}, notation),
    ).toContain(expected);
  },
);

test.each([
  [
    [
      {thickness: 0.37, side: 'left'},
      {thickness: 0.51, side: 'left'},
    ],
    'Scores from 3/8 to 1/2 (8.6 mm)',
  ],
  [
    [
      {thickness: 0.46, side: 'left'},
      {thickness: 0.53, side: 'left'},
    ],
    'Scores from 7/16 to 1/2 (4.3 mm)',
  ],
  [
    [
      {thickness: 0.87, side: 'left'},
      {thickness: 0.88, side: 'right'},
    ],
    'Scores from 7/8 left to 7/8 right (15.4 mm)',
  ],
  [
    [
      {thickness: 0.5, side: 'left'},
      {thickness: 0.51, side: 'left'},
    ],
    'Only 0.6 mm of the ball scores',
  ],
  [
    [{aimPoint: {edgeNumber: 30.12}}, {aimPoint: {edgeNumber: 31.5}}],
    'Scores when aimed from 30.1 to 31.5',
  ],
])('describes the scoring window %j', (edges, expected) => {
  expect(describeScoringWindow(t, '3cushion', {edges})).toBe(expected);
});

test('a screen reader gets the route in words', () => {
  const contacts = ['obj1', 'top', 'right', 'bottom', 'obj2'].map(target => ({
    target,
  }));
  expect(
    describeRoute(
      t,
      {cueColor: 'yellow'},
      {shotPattern: 'outsideAngle', isTwiceAround: false, contacts},
    ),
  ).toBe(
    'Outside angle. The cue ball touches: red, long cushion, short cushion, long cushion, white.',
  );
});

test('an estimate never claims certainty', () => {
  expect([0.002, 0.414, 1].map(formatEstimate)).toEqual(['<1%', '41%', '99%']);
});
