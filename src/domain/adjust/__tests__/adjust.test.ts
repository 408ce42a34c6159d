import {correctShot, filterScoringInstructions} from '@/engine';
import {TIP_POSITIONS} from '@/engine/notation/cueAction';
import {createAim, getAdjacentAim} from '@/engine/notation/instruction';
import {getAimNumber} from '@/engine/notation/railScale';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {
  describeInstruction,
  isScoring,
} from '@/engine/skill/describeInstruction';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {GAMES} from '@/engine/table/types';
import {describeCorrection} from '@/i18n/advice/describeCorrection';
import {getRailLabels} from '@/i18n/advice/describeDiamonds';
import {createTranslator} from '@/i18n/translator';
import {generateLayouts} from '../../../../scripts/datasets/generateLayouts';
import {adjustShot} from '../adjustShot';
import {countAimSteps, getNextTargetAim, offsetAim} from '../aimSteps';
import {createDraftDrawing} from '../draftDrawing';
import {countTableLengths} from '../tableLengths';

const t = createTranslator('en');
const opening = {
  game: '3cushion',
  tableSize: 'large',
  balls: getStartingBalls('3cushion', 'large'),
};
const profile = createTableProfile(opening);
const openingShot = describeInstruction(opening, profile, {
  aim: createAim('obj1', 12),
  tipX: 1,
  tipY: 1.5,
  speed: 4,
});

test.each(['obj1', 'left', 'right', 'top', 'bottom'])(
  'a positive step on %s turns the aim left',
  target => {
    const aim = createAim(target, 10);
    const leftAim = getAdjacentAim(opening, aim, 1);
    expect(offsetAim(opening, aim, 1)).toEqual(leftAim);
    expect(countAimSteps(aim, leftAim)).toBe(1);
    expect(offsetAim(opening, aim, 400)).toBeUndefined();
  },
);

test('the targets cycle through both reds and every rail in 4-Ball', () => {
  let aim = createAim('obj2', 3);
  const targets = Array.from({length: 7}, () => {
    aim = getNextTargetAim({game: '4ball'}, aim);
    return aim.ballId ?? aim.cushion;
  });
  expect(targets.toSorted()).toEqual([
    'bottom',
    'left',
    'obj1',
    'obj1',
    'red2',
    'right',
    'top',
  ]);
});

test("a rail's numbers are continuous during an adjustment, although the route's scale changes", () => {
  let shot = openingShot;
  const routeScales = new Set();
  const numbers = Array.from({length: 70}, (_, index) => {
    shot = adjustShot(opening, shot, {aim: createAim('top', 75 - index)});
    routeScales.add(
      JSON.stringify(describeInstruction(opening, profile, shot).railScale),
    );
    expect(getRailLabels(t, shot).arrival).toBeUndefined();
    return getAimNumber(shot.aim, shot.railScale);
  });
  expect(routeScales.size).toBeGreaterThan(2);
  expect(numbers).toEqual(numbers.map((_, index) => 5 + index));
});

test('the marked values are exactly those whose outcome is a point', () => {
  const instructions = Array.from(
    {length: 47},
    (_, index) => index - 23,
  ).flatMap((offset, index) =>
    [2, 4.5].map(speed => ({
      aim: createAim('obj1', offset),
      ...TIP_POSITIONS[index],
      speed,
    })),
  );
  instructions.push(
    ...Array.from({length: 160}, (_, index) => ({
      aim: createAim('top', index / 2),
      tipX: 1,
      tipY: 1,
      speed: 4,
    })),
  );
  const markCounts = [
    opening,
    ...GAMES.flatMap(game => generateLayouts(game, 6, 9)),
  ].map(layout => {
    const layoutProfile = createTableProfile(layout);
    const markedInstructions = filterScoringInstructions(
      layout,
      layoutProfile,
      instructions,
    );
    expect(markedInstructions).toEqual(
      instructions.filter(instruction =>
        isScoring(describeInstruction(layout, layoutProfile, instruction)),
      ),
    );
    return markedInstructions.length;
  });
  expect(markCounts.filter(Boolean).length).toBeGreaterThan(6);
});

test('a correction keeps the ball and side, and names its change', () => {
  const miss = adjustShot(opening, openingShot, {aim: createAim('obj1', 8)});
  const correctedShot = correctShot(opening, profile, miss.shot);
  expect([isScoring(miss), isScoring(correctedShot)]).toEqual([false, true]);
  expect(describeCorrection(t, miss, correctedShot)).toMatch(
    /^Changed: (one\sstep|\d\ssteps) thinner$/,
  );
});

test.each([
  [['obj1', -5], {aim: createAim('obj1', -6)}, 'one step thinner'],
  [
    ['obj1', 5],
    {aim: createAim('obj1', 3), speed: 3.5},
    '2 steps thicker, one step slower',
  ],
  [['obj1', 0], {aim: createAim('obj1', -12)}, '1/2 ball, right side'],
  [['obj1', 0], {tipX: 0, tipY: 2}, 'tip one step higher, tip 2 steps left'],
  [['bottom', 50], {aim: createAim('bottom', 50.75)}, 'aim 3 steps left'],
])('from %j, the change %j reads "%s"', (aimFields, change, expected) => {
  const miss = {...openingShot, aim: createAim(...aimFields)};
  expect(
    describeCorrection(t, miss, {...miss, ...change}).replace(/\s/g, ' '),
  ).toBe(`Changed: ${expected}`);
});

test('a concealed draft ends at the first contact', () => {
  const {x, y} = openingShot.contacts[0];
  const {aimGuide, lines, rings} = createDraftDrawing(
    opening,
    openingShot,
    true,
  );
  expect([aimGuide.end, lines, rings]).toEqual([{x, y}, {}, {}]);
  expect(
    createDraftDrawing(opening, openingShot, false).lines.cue.at(-1).x,
  ).toBeCloseTo(openingShot.outcome.x);
});

test('speeds 1, 2 and 3 travel as many lengths of the Large table', () => {
  expect(
    [1, 2, 3].map(speed => countTableLengths(opening, profile, speed)),
  ).toEqual([1, 2, 3]);
});
