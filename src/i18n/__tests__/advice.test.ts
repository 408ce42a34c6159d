import {analyzeLayout} from '@/engine';
import {
  createRequest,
  generateRequests,
} from '@/engine/analysis/__tests__/analysisFixtures';
import {describeInstruction} from '@/engine/skill/describeInstruction';
import {scoresInEveryLanguage} from '../../../scripts/evaluate/printedAdvice';
import {getBallName} from '../advice/ballName';
import {describeAim} from '../advice/describeAim';
import {
  describeSpeed,
  describeStroke,
  describeTip,
} from '../advice/describeCueAction';
import {describeDiamonds, getRailLabels} from '../advice/describeDiamonds';
import {describeRoute, getPathTitle} from '../advice/describePath';
import {
  describeChances,
  describeRisks,
  describeSafety,
  formatEstimate,
} from '../advice/describeRating';
import {describeScoringWindow} from '../advice/describeScoringWindow';
import {getInstructionText} from '../advice/instructionText';
import {LANGUAGES} from '../languages';
import {createTranslator} from '../translator';

/** With ordinary spaces in place of no-break ones. */
function createPlainTranslator(language) {
  return (key, parameters) =>
    createTranslator(language)(key, parameters).replaceAll('\u00a0', ' ');
}

const t = createPlainTranslator('en');
const {layout, profile} = createRequest('large', '710,527.5 2130,710 710,710');
const createBallAim = offset => ({kind: 'ball', ballId: 'obj1', offset});
const createRailAim = points => ({kind: 'rail', cushion: 'top', points});
const describeAimedShot = aim =>
  describeInstruction(layout, profile, {aim, tipX: 1.5, tipY: 1, speed: 2.5});

test("the instruction uses each language's notation", () => {
  const shot = describeAimedShot(createBallAim(-12));
  expect(
    LANGUAGES.map(language =>
      getInstructionText(createPlainTranslator(language), layout, shot),
    ),
  ).toEqual([
    'Hit red 1/2 ball, right side · upper 1 tip, right 1.5 tips · smooth · speed 2.5',
    '빨간 공 오른쪽 1/2 두께 · 2시 2.5팁 · 부드럽게 · 세기 2.5',
    'Chạm bi đỏ 1/2 bi, bên phải · 2 giờ, 2.5 tip · đánh êm · lực 2.5',
  ]);
  expect(getInstructionText(createTranslator('en'), layout, shot)).not.toMatch(
    /\d [a-z]|(speed|upper|right) \d/,
  );
});

test.each(generateRequests(5, 6))(
  'every path of generated layout %# scores as it is printed',
  request => {
    const {paths} = analyzeLayout(request);
    expect(paths).not.toHaveLength(0);
    expect(
      paths
        .filter(path => !scoresInEveryLanguage(request.layout, path))
        .map(path => getInstructionText(t, request.layout, path)),
    ).toEqual([]);
  },
);

test.each([
  [-13, '1/2 ball, slightly thin, right side'],
  [-14, '3/8 ball, slightly thick, right side'],
  [16, '1/3 ball, left side'],
  [8, '2/3 ball, left side'],
  [22, '1/8 ball, slightly thin, left side'],
  [23, 'very thin, left side'],
  [1, 'nearly full, left side'],
  [0, 'full ball'],
])('an offset of %d is %s', (offset, expected) => {
  expect(describeAim(t, {aim: createBallAim(offset)})).toBe(expected);
});

test.each(LANGUAGES)(
  'each of the 47 hits has its own words in %s',
  language => {
    const texts = Array.from({length: 47}, (_, index) =>
      describeAim(createTranslator(language), {aim: createBallAim(index - 23)}),
    );
    expect(new Set(texts).size).toBe(47);
  },
);

test('a five-and-half bank has one number at its aim', () => {
  const shot = describeAimedShot(createRailAim(55.25));
  expect(getInstructionText(t, layout, shot)).toContain('at first rail 24.75');
  expect(describeDiamonds(t, shot.diamonds)).toContain('first rail 24.75');
  expect(getRailLabels(t, shot)).toEqual({
    aim: '24.75',
    arrival: String(shot.diamonds.arrival),
  });
});

test.each([
  [[50, 30, 24], 'start 50 · first rail 30 · arrival 24'],
  [
    [50, 30, 14],
    'start 50 · first rail 30 · arrival 14 · runs shorter than the system',
  ],
  [
    [52, -3, 95],
    'start 52 · first rail corner · arrival 95 · runs longer than the system',
  ],
])(
  'describes the five-and-half numbers %j',
  ([start, firstRail, arrival], expected) => {
    expect(
      describeDiamonds(t, {start, firstRail, arrival, approximate: []}),
    ).toBe(`Five-and-half: ${expected}`);
  },
);

test.each([
  [0, 0, '중단 무회전'],
  [0, 2, '12시 3팁'],
  [-2, 0, '9시 3팁'],
  [-1, -1, '7시 반 2팁'],
])('describes the tip (%d, %d) by the clock', (tipX, tipY, expected) => {
  expect(describeTip(createPlainTranslator('ko'), {tipX, tipY})).toBe(expected);
});

test('a plain stroke is worded by its speed', () => {
  expect(
    [0.5, 2.5, 3, 4].map(speed => describeStroke(t, {stroke: 'smooth', speed})),
  ).toEqual(['soft', 'smooth', 'steady', 'firm']);
});

test('the soft speeds are distances', () => {
  const request = createRequest('small', '500,600 1000,800 200,200 2000,400');
  expect(
    [0.25, 0.5].map(speed =>
      describeSpeed(t, request.layout, {
        profile: request.profile,
        tipX: 0,
        tipY: 1,
        speed,
      }),
    ),
  ).toEqual(['rolls about 1.5 diamonds', 'rolls about 4.5 diamonds']);
});

test.each([
  ['2000,400', 'the near red'],
  ['700,600', 'the far red'],
  ['1000,400', 'the left red'],
  ['100,250', 'the red (long 47, short 14)'],
])('names a red of 4-Ball with the other at %s', (otherRed, expected) => {
  const request = createRequest(
    'small',
    `500,600 1000,800 2000,1000 ${otherRed}`,
  );
  expect(getBallName(t, request.layout, 'obj1', {directionDegrees: 20})).toBe(
    expected,
  );
});

test.each([
  [[15, 12].map(createBallAim), 'Scores from 3/8 ball to 1/2 ball'],
  [
    [3, -1].map(createBallAim),
    'Scores from 7/8 ball, left side to nearly full, right side',
  ],
  [[12, 12].map(createBallAim), 'Scores only at 1/2 ball'],
  [[-1, 1.25].map(createRailAim), 'Scores from 1 past the corner to 1.25'],
])('describes the scoring window %j', (aims, expected) => {
  expect(
    describeScoringWindow(
      t,
      {railScale: {originCushion: 'left'}},
      aims.map(aim => ({aim})),
    ),
  ).toBe(expected);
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

test('an estimate is never 0% or 100%', () => {
  expect([0.002, 0.414, 1].map(formatEstimate)).toEqual(['<1%', '41%', '99%']);
});

test('an unlikely shot is a long shot, and a foul risk is named', () => {
  const rating = {
    successEst: 0.14,
    difficultyBand: 'suited',
    foulProbability: 0.39,
    kissProbability: 0.05,
  };
  expect(describeChances(t, rating)).toBe('14% success · Long shot');
  expect(describeChances(t, {...rating, successEst: 0.15})).toBe(
    '15% success · Suits you',
  );
  expect(describeRisks(t, rating)).toEqual(['Foul 39%']);
});

test('a first rail past the corner has no label on the table', () => {
  const diamonds = {
    start: 34,
    firstRail: -2,
    arrival: 33,
    approximate: ['firstRail'],
  };
  expect(getRailLabels(t, {aim: {kind: 'ball'}, diamonds})).toEqual({
    arrival: '33',
  });
});

test.each([
  [66, 'less than 0.5 diamonds'],
  [900, '2.5 diamonds'],
])('a safety that leaves %i mm prints "%s"', (opponentDistanceMm, expected) => {
  expect(
    describeSafety(t, {legalProbability: 0.9, opponentDistanceMm, profile}),
  ).toContain(`ball ${expected} from`);
});

test('a shot with a cue fault has no route name', () => {
  expect(
    getPathTitle(t, {shotPattern: 'direct', outcome: {kind: 'doubleHit'}}),
  ).toBe('Own shot');
});
