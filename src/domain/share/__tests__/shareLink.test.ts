import fc from 'fast-check';
import {createShot, SPEED_LEVELS, TIP_POSITIONS} from '@/engine/notation/grids';
import {GAME_BALL_IDS, getDistance} from '@/engine/table/dimensions';
import {GAMES} from '@/engine/table/types';
import {validateLayout} from '@/engine/table/validateLayout';
import {generateLayouts} from '../../../../scripts/benchmark/generateLayouts';
import {CUE_COLORS} from '../../layout';
import {separateBalls} from '../../placement/separateBalls';
import {appendChecksum} from '../base36';
import {decodeShareCode, encodeShareCode, getLayoutHash} from '../shareCode';
import {extractShareCode, getAppLink, getPageLink} from '../shareLink';

fc.configureGlobal({seed: 7, numRuns: 500});

const DAMAGED = {error: 'damaged'};
const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyz';
const OPENING_PAYLOAD = '140jq0eo1n60jq0jq0jq';

const layouts = fc
  .tuple(
    fc.constantFrom(...GAMES.flatMap(game => generateLayouts(game, 150, 7))),
    fc.constantFrom(...CUE_COLORS),
  )
  .map(([layout, cueColor]) => ({...layout, cueColor}));

const shots = fc
  .tuple(
    fc.double({min: -720, max: 720, noNaN: true}),
    fc.constantFrom(...TIP_POSITIONS),
    fc.constantFrom(...SPEED_LEVELS),
  )
  .map(([direction, tip, speed]) => createShot(direction, {...tip, speed}));

const contents = fc.record(
  {
    layout: layouts,
    path: fc.record({shot: shots, rank: fc.integer({min: 1, max: 500})}),
    contentHash: fc.stringMatching(/^[0-9a-f]{24}$/),
  },
  {requiredKeys: ['layout']},
);
const codes = contents.map(encodeShareCode);

function decodeLink(link) {
  return decodeShareCode(extractShareCode(link));
}

function replaceCharacter(text, offset, character) {
  const index = offset % text.length;
  return text.slice(0, index) + character + text.slice(index + 1);
}

test('a link keeps the layout, the shot, the rank and the picture', () => {
  fc.assert(
    fc.property(contents, content => {
      const {layout, path, contentHash} = content;
      const code = encodeShareCode(content);
      const decoded = decodeShareCode(code);

      expect(code).toMatch(/^[0-9a-z]{26,67}$/);
      expect(decoded.layout).toEqual({...layout, balls: expect.any(Array)});
      layout.balls.forEach(ball => {
        const decodedBall = decoded.layout.balls.find(({id}) => id === ball.id);
        expect(getDistance(ball, decodedBall)).toBeLessThan(1.5);
      });
      validateLayout(decoded.layout);
      expect(decoded.contentHash).toBe(contentHash);
      expect(decoded.layoutHash).toBe(getLayoutHash(layout));
      expect(decoded.layoutHash).toMatch(/^[0-9a-f]{16,64}$/);
      expect(decoded.path).toEqual(
        path && {
          rank: path.rank,
          shot: {...path.shot, directionDegrees: expect.any(Number)},
        },
      );
      const turnCount = path
        ? (decoded.path.shot.directionDegrees - path.shot.directionDegrees) /
          360
        : 0;
      expect(Math.abs(turnCount - Math.round(turnCount)) * 360).toBeLessThan(
        0.001,
      );
    }),
  );
});

test('a version 1 link keeps its meaning', () => {
  expect(
    decodeLink('caromline://layout/140jq0eo1n60jq0jq0jqs06k46670199kc8e'),
  ).toEqual({
    layout: {
      game: '3cushion',
      tableSize: 'large',
      cueColor: 'white',
      balls: [
        {id: 'cue', x: 710, y: 528},
        {id: 'obj1', x: 2130, y: 710},
        {id: 'obj2', x: 710, y: 710},
      ],
    },
    path: {shot: createShot(8.5, {tipX: 1, tipY: 1.5, speed: 3}), rank: 1},
    layoutHash: '42c62108522c62c62c6',
  });
});

test('four balls pressed together, even in a corner, are valid after rounding', () => {
  const offsets = fc.nat(15_000).map(value => value / 100);
  const points = fc.array(fc.tuple(offsets, offsets), {
    minLength: 4,
    maxLength: 4,
  });
  fc.assert(
    fc.property(points, fc.constantFrom(0, 600.3), (ballPoints, origin) => {
      const layout = separateBalls({
        game: '4ball',
        tableSize: 'small',
        cueColor: 'yellow',
        balls: GAME_BALL_IDS['4ball']
          .map((id, index) => ({
            id,
            x: origin + ballPoints[index][0],
            y: origin + ballPoints[index][1],
          }))
          .reverse(),
      });
      const decodedLayout = decodeShareCode(encodeShareCode({layout})).layout;
      validateLayout(decodedLayout);
      decodedLayout.balls.forEach((ball, index) =>
        expect(getDistance(ball, layout.balls[3 - index])).toBeLessThan(1.5),
      );
    }),
    {numRuns: 150},
  );
});

test('what a messenger adds to a link is ignored', () => {
  const suffixes = fc.constantFrom(
    '',
    '/',
    '.',
    ').',
    '!?',
    '"',
    '%29',
    '%20look',
    '에서',
    '。',
    '#top',
    '?fbclid=IwAR0_x-1',
    '/?utm_source=zalo&utm_medium=/pages/1',
  );
  fc.assert(
    fc.property(codes, suffixes, (code, suffix) => {
      const expected = decodeShareCode(code);
      expect(decodeLink(getAppLink(code) + suffix)).toEqual(expected);
      expect(
        decodeLink(getPageLink('https://example.com', code) + suffix),
      ).toEqual(expected);
    }),
    {numRuns: 200},
  );
});

test('every truncation of a link is refused', () => {
  fc.assert(
    fc.property(codes.map(getAppLink), link => {
      for (let length = 0; length < link.length; length++) {
        expect(decodeLink(link.slice(0, length))).toEqual(DAMAGED);
      }
    }),
    {numRuns: 50},
  );
});

test('a changed, removed or added character is refused', () => {
  const replacements = fc.string({
    unit: fc.constantFrom(...DIGITS, ...'AZ-%. '),
    maxLength: 2,
  });
  fc.assert(
    fc.property(codes, fc.nat(), replacements, (code, offset, replacement) => {
      const alteredCode = replaceCharacter(code, offset, replacement);
      fc.pre(alteredCode !== code);
      expect(decodeShareCode(alteredCode)).toEqual(DAMAGED);
    }),
    {numRuns: 3000},
  );
});

test('a forged code with a correct checksum is refused or gives a valid layout', () => {
  fc.assert(
    fc.property(
      codes,
      fc.nat(),
      fc.constantFrom(...DIGITS),
      (code, offset, digit) => {
        const decoded = decodeShareCode(
          appendChecksum(replaceCharacter(code.slice(0, -6), offset, digit)),
        );
        expect(
          () => decoded.error ?? validateLayout(decoded.layout),
        ).not.toThrow();
      },
    ),
  );
});

test.each([
  ['a ball off the table', '14zzz0eo1n60jq0jq0jq'],
  ['two balls on one spot', '140jq0jq1n60jq0jq0jq'],
  ['three balls in 4-Ball', '160jq0eo1n60jq0jq0jq'],
  ['speed 0', `${OPENING_PAYLOAD}s06k406701`],
  ['a tip past the miscue limit', `${OPENING_PAYLOAD}s06k468801`],
  ['an unknown section', `${OPENING_PAYLOAD}x1`],
  ['10,000 characters', '1'.repeat(10_000)],
])('a code with %s is refused', (_, payload) => {
  expect(decodeShareCode(appendChecksum(payload))).toEqual(DAMAGED);
});

test('a later version is told apart from damage', () => {
  expect(decodeShareCode(appendChecksum('2anyformat'))).toEqual({
    error: 'newerVersion',
  });
});
