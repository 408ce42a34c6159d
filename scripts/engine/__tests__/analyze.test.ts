import {createRequest} from '@/engine/analysis/__tests__/analysisFixtures';
import {getBearingDegrees, getTurnDegrees} from '@/engine/table/geometry';
import {handleAnalyzeRequest} from '../analyze';
import {handleRateRequest} from '../rate';
import {handleSimulateRequest} from '../simulate';

const OPENING = createRequest('large', '710,527.5 2130,710 710,710').layout;

async function getAnalysis(layout, fields) {
  const response = await handleAnalyzeRequest({
    ...layout,
    handicap: 20,
    ...fields,
  });
  return JSON.parse(JSON.stringify(response));
}

test('a path has the documented fields, and the estimate that rate returns for its shot', async () => {
  const {
    paths: [path],
    safetyPath,
  } = await getAnalysis(OPENING);
  const request = {...OPENING, handicap: 20, shot: path.shot};
  const anyNumber = expect.any(Number);
  expect(safetyPath).toBeUndefined();
  expect(path).toMatchObject({
    rank: 1,
    routeKey: expect.any(String),
    type: 'longShortLong',
    shotPattern: 'outsideAngle',
    isTwiceAround: false,
    firstBallId: 'obj1',
    thickness: Math.round(24 * path.thickness) / 24,
    side: 'left',
    cushions: ['long', 'short', 'long'],
    tipX: 4 * path.shot.tipOffsetX,
    tipY: 4 * path.shot.tipOffsetY,
    speed: anyNumber,
    stroke: 'smooth',
    diamonds: {start: anyNumber, firstRail: anyNumber, arrival: anyNumber},
    successEst: handleRateRequest(request).successEst,
    kissProbability: anyNumber,
    foulProbability: 0,
    nextShotSuccess: anyNumber,
    difficulty: anyNumber,
    difficultyBand: 'suited',
    contacts: handleSimulateRequest(request)
      .contacts.filter(({ballId}) => ballId === 'cue')
      .slice(0, 5),
  });
});

test.each([
  [undefined, /^Hit red .*left\sside · .* · speed\s([\d.]+)$/],
  ['ko', /^빨간\s공 왼쪽.*팁 · .* · 세기\s([\d.]+)$/],
  ['vi', /bi\sđỏ.*trái.*giờ.* · lực\s([\d.]+)$/],
])(
  'with language %s, instructionText names the ball, side and speed',
  async (language, pattern) => {
    const [path] = (await getAnalysis(OPENING, {language})).paths;
    expect(path.instructionText).toMatch(pattern);
    expect(Number(path.instructionText.match(pattern)[1])).toBe(path.speed);
  },
);

test("exactly the cushion-first paths have an aimPoint, which lies on the shot's line", async () => {
  const {layout} = createRequest('large', '1900,1050 2200,1365 2180,1295');
  const {paths} = await getAnalysis(layout);
  const banks = paths.filter(({side}) => side === 'none');
  expect(banks.length).toBeGreaterThan(0);
  expect(paths.filter(({aimPoint}) => aimPoint)).toEqual(banks);
  for (const {aimPoint, shot} of banks) {
    const bearingDegrees = getBearingDegrees(layout.balls[0], aimPoint);
    expect(getTurnDegrees(bearingDegrees, shot.directionDegrees)).toBeCloseTo(
      0,
    );
  }
});

test('a boxed cue ball has a safetyPath of rank 0, whose shot hits a red and does not score', async () => {
  const {layout, handicap} = createRequest(
    'small',
    '110,35 196,51 145,117 2234,1092',
  );
  const {safetyPath} = await getAnalysis(layout, {handicap});
  expect(safetyPath).toMatchObject({
    rank: 0,
    routeKey: 'safety',
    type: 'other',
    shotPattern: 'safety',
    successEst: 0,
    firstBallId: expect.stringMatching(/obj1|red2/),
    instructionText: expect.stringContaining('red'),
  });
  expect(
    handleSimulateRequest({...layout, shot: safetyPath.shot}),
  ).toMatchObject({
    scored: false,
    contacts: expect.arrayContaining(safetyPath.contacts),
  });
});

test('rejects an unknown language', async () => {
  await expect(getAnalysis(OPENING, {language: 'fr'})).rejects.toThrow(
    'language is "fr"',
  );
});
