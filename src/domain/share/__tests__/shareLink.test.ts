import fc from 'fast-check';
import {analyzeLayout, isSeedPath} from '@/engine';
import {
  generateRequests,
  getTargets,
} from '@/engine/analysis/__tests__/analysisFixtures';
import {createCalibratedProfile} from '@/engine/calibration/tableFactors';
import {SPEED_LEVELS, TIP_POSITIONS} from '@/engine/notation/cueAction';
import {findNearestAim} from '@/engine/notation/instruction';
import {getRoute} from '@/engine/notation/route';
import {GAME_BALL_IDS, getDistance} from '@/engine/table/dimensions';
import {GAMES} from '@/engine/table/types';
import {validateLayout} from '@/engine/table/validateLayout';
import {generateLayouts} from '../../../../scripts/datasets/generateLayouts';
import {DEFAULT_HANDICAPS} from '../../handicap/handicap';
import {CUE_COLORS} from '../../layout';
import {separateBalls} from '../../placement/separateBalls';
import {appendChecksum} from '../base36';
import {getLayoutHash} from '../layoutCode';
import {decodeShareCode, encodeShareCode} from '../shareCode';
import {extractShareCode, getAppLink, getPageLink} from '../shareLink';

fc.configureGlobal({seed: 7, numRuns: 500});

const DAMAGED_RESULT = {error: 'damaged'};
const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyz';
const OPENING_PAYLOAD = '140jq0eo1n60jq0jq0jq';

const layouts = fc
  .tuple(
    fc.constantFrom(...GAMES.flatMap(game => generateLayouts(game, 150, 7))),
    fc.constantFrom(...CUE_COLORS),
  )
  .map(([layout, cueColor]) => ({...layout, cueColor}));

function createShotArbitrary(layout) {
  return fc
    .tuple(
      fc.nat(35_999).map(step => findNearestAim(layout, step / 100)),
      fc.constantFrom(...TIP_POSITIONS),
      fc.constantFrom(...SPEED_LEVELS[layout.game]),
      fc.constantFrom({}, {isSafety: true}, {rank: 1}, {rank: 500}),
      fc.constantFrom(undefined, {
        cushionRestitution: 0.968,
        cushionFriction: 1.2,
      }),
    )
    .map(([aim, tip, speed, role, factors]) => ({
      aim,
      ...tip,
      speed,
      ...role,
      profile: createCalibratedProfile(layout, factors),
    }));
}

const contentHashes = fc.stringMatching(/^[0-9a-f]{24}$/);
const contents = layouts.chain(layout =>
  fc.record(
    {
      layout: fc.constant(layout),
      language: fc.constantFrom('en', 'ko', 'vi'),
      shot: createShotArbitrary(layout),
      contentHash: contentHashes,
    },
    {requiredKeys: ['layout', 'language']},
  ),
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
      const {layout, language, shot, contentHash} = content;
      const code = encodeShareCode(content);
      const decodedShare = decodeShareCode(code);

      expect(code).toMatch(/^[0-9a-z]{34,85}$/);
      expect(decodedShare.layout).toEqual({
        ...layout,
        balls: expect.any(Array),
      });
      layout.balls.forEach(ball => {
        const decodedBall = decodedShare.layout.balls.find(
          ({id}) => id === ball.id,
        );
        expect(getDistance(ball, decodedBall)).toBeLessThan(0.05);
      });
      validateLayout(decodedShare.layout);
      expect(decodedShare.contentHash).toBe(contentHash);
      expect(decodedShare.layoutHash).toBe(getLayoutHash(layout));
      expect(decodedShare.layoutHash).toMatch(/^[0-9a-f]{16,64}$/);
      expect(decodedShare).toMatchObject({language, ...(shot && {shot})});
      expect([decodedShare.shot?.rank, decodedShare.shot?.isSafety]).toEqual([
        shot?.rank,
        shot?.isSafety,
      ]);
    }),
  );
});

// Sent links must keep their meaning, so these codes are never edited.
test.each([
  {
    code: '247lx45niemtrc7lx47lx47lx4ens01cc6701doqroo',
    setup: {game: '3cushion', tableSize: 'large', cueColor: 'white'},
    coordinates: [710, 527.5, 2130, 710, 710, 710],
    language: 'en',
    instruction: {
      aim: {kind: 'ball', ballId: 'obj1', offset: 12},
      tipX: 1,
      tipY: 1.5,
      speed: 3,
      rank: 1,
    },
  },
  {
    code: '276v0d4e6gjtqg9yso3jbcatnsmi6o7i29kos639234zztdggocifap0123456789abcdef01234567ejmxf0',
    setup: {game: '4ball', tableSize: 'small', cueColor: 'yellow'},
    coordinates: [640.25, 410, 1850, 930, 330, 1010, 2100, 700.002],
    language: 'ko',
    instruction: {
      aim: {kind: 'rail', cushion: 'top', points: 20.25},
      tipX: -0.5,
      tipY: 0,
      speed: 0.5,
      isSafety: true,
    },
    factors: {
      cushionRestitution: 0.968,
      cushionFriction: 1.2,
      cushionGrip: 0.9,
      slidingFriction: 1.1,
    },
    contentHash: '0123456789abcdef01234567',
  },
])(
  'the version 2 sample for $setup.game is encoded and decoded unchanged',
  ({code, setup, coordinates, instruction, factors, ...fields}) => {
    const balls = GAME_BALL_IDS[setup.game].map((id, index) => ({
      id,
      x: coordinates[2 * index],
      y: coordinates[2 * index + 1],
    }));
    const content = {
      ...fields,
      layout: {...setup, balls},
      shot: {...instruction, profile: createCalibratedProfile(setup, factors)},
    };
    expect(encodeShareCode(content)).toBe(code);
    expect(decodeShareCode(code)).toMatchObject(content);
  },
);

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
    language: '',
    shot: expect.objectContaining({
      shotPattern: 'outsideAngle',
      tipX: 1,
      tipY: 1.5,
      speed: 3,
      rank: 1,
    }),
    layoutHash: '42c62108522c62c62c6',
  });
});

test.each([
  '1407h0xx09l0y60fm0y1s6uxva2703pcc360f4f59a9cf3a514c8460skgn62',
  '181hb0nx1h30m30cq0w90l20r4s460e54301icd2rc',
])(
  'the version 1 shot among close balls in %s is listed for the recipient',
  code => {
    const {layout, shot} = decodeShareCode(code);
    const {paths} = analyzeLayout({
      layout,
      profile: shot.profile,
      handicap: DEFAULT_HANDICAPS[layout.game],
      seed: shot,
    });
    expect(getTargets(paths.find(isSeedPath))).toEqual(getTargets(shot));
  },
);

test('after a round trip every path scores by its route, and a refined one has the same contacts', () => {
  for (const request of generateRequests(5, 9)) {
    for (const shot of analyzeLayout(request).paths) {
      const code = encodeShareCode({
        layout: request.layout,
        language: 'en',
        shot,
      });
      const decodedShot = decodeShareCode(code).shot;
      const [actualTargets, expectedTargets] = [decodedShot, shot].map(
        getTargets,
      );
      expect(decodedShot.outcome.kind).toBe('scored');
      expect(getRoute(actualTargets)).toEqual(getRoute(expectedTargets));
      if (shot.isRefined) {
        expect(actualTargets).toEqual(expectedTargets);
      }
    }
  }
});

test('four touching balls, also in a corner, are valid after rounding', () => {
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
      const decodedLayout = decodeShareCode(
        encodeShareCode({layout, language: 'en'}),
      ).layout;
      validateLayout(decodedLayout);
      decodedLayout.balls.forEach((ball, index) =>
        expect(getDistance(ball, layout.balls[3 - index])).toBeLessThan(1.5),
      );
    }),
    {numRuns: 150},
  );
});

test('a suffix that a messenger appends is ignored', () => {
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

test('every truncation of a link is rejected', () => {
  fc.assert(
    fc.property(codes.map(getAppLink), link => {
      for (let length = 0; length < link.length; length++) {
        expect(decodeLink(link.slice(0, length))).toEqual(DAMAGED_RESULT);
      }
    }),
    {numRuns: 50},
  );
});

test('a changed, removed or added character is rejected', () => {
  const replacements = fc.string({
    unit: fc.constantFrom(...DIGITS, ...'AZ-%. '),
    maxLength: 2,
  });
  fc.assert(
    fc.property(codes, fc.nat(), replacements, (code, offset, replacement) => {
      const alteredCode = replaceCharacter(code, offset, replacement);
      fc.pre(alteredCode !== code);
      expect(decodeShareCode(alteredCode)).toEqual(DAMAGED_RESULT);
    }),
    {numRuns: 3000},
  );
});

test('an altered code with a correct checksum is rejected or decodes to a valid layout', () => {
  fc.assert(
    fc.property(
      codes,
      fc.nat(),
      fc.constantFrom(...DIGITS),
      (code, offset, digit) => {
        const decodedShare = decodeShareCode(
          appendChecksum(replaceCharacter(code.slice(0, -6), offset, digit)),
        );
        expect(
          () => decodedShare.error ?? validateLayout(decodedShare.layout),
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
])('a code with %s is rejected', (_, payload) => {
  expect(decodeShareCode(appendChecksum(payload))).toEqual(DAMAGED_RESULT);
});

test('a later version is reported as newerVersion', () => {
  expect(decodeShareCode(appendChecksum('3anyformat'))).toEqual({
    error: 'newerVersion',
  });
});
