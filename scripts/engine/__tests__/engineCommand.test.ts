import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {PassThrough, Readable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {handleAnalyzeRequest} from '../analyze';
import {serveRequests} from '../serveRequests';
import {handleSimulateRequest} from '../simulate';

const LAYOUT = {
  game: '3cushion',
  tableSize: 'large',
  balls: getStartingBalls('3cushion', 'large').reverse(),
};
const SHOT = {
  directionDegrees: 8.5,
  speedMetersPerSecond: 2.4,
  tipOffsetX: 0.25,
  tipOffsetY: 0.25,
};
const REQUEST = {...LAYOUT, shot: SHOT, id: 'an unknown field'};
const REQUEST_LINE = JSON.stringify(REQUEST);

const parseLines = output =>
  output
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));

async function serveText(inputText, handleRequest = handleSimulateRequest) {
  const output = new PassThrough();
  const [outputText] = await Promise.all([
    text(output),
    serveRequests(Readable.from(inputText), output, handleRequest),
  ]);
  return parseLines(outputText);
}

function runEngine(commandArguments, input) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('../main'), ...commandArguments],
    {
      input,
      encoding: 'utf8',
      env: {...process.env, HERMES_PATH: require.resolve('./hermesStandIn')},
    },
  );
}

describe('simulate', () => {
  test("reports contacts in time order and balls in the request's order", async () => {
    const [response] = await serveText(REQUEST_LINE);
    expect(Object.keys(response)).toEqual(['scored', 'contacts', 'finalBalls']);
    expect(response.contacts[0]).toEqual({
      t: expect.any(Number),
      ballId: 'cue',
      target: 'obj1',
      x: expect.closeTo(2072.2, 0),
      y: expect.closeTo(731.1, 0),
    });
    const times = response.contacts.map(({t}) => t);
    expect(times).toEqual([...times].sort((first, second) => first - second));
    expect(response.finalBalls.map(({id}) => id)).toEqual([
      'obj2',
      'obj1',
      'cue',
    ]);
  });

  test('samples the trajectory from the start to rest', async () => {
    const [{trajectory, finalBalls}] = await serveText(
      JSON.stringify({...REQUEST, sampleTimes: [-1, 0, 0, 100]}),
    );
    expect(trajectory).toEqual([
      ...[-1, 0, 0].map(t => ({t, balls: LAYOUT.balls})),
      {t: 100, balls: finalBalls},
    ]);
  });

  const changeShot = change => ({shot: {...SHOT, ...change}});
  const changeObj2 = change => ({
    balls: LAYOUT.balls.with(0, {...LAYOUT.balls[0], ...change}),
  });

  test.each([
    ['game is "pool"', {game: 'pool'}],
    ['tableSize is missing', {tableSize: undefined}],
    ['balls[obj2].x is null', changeObj2({x: NaN})],
    ['balls[0].id is "blue"', changeObj2({id: 'blue'})],
    ['Ball obj2 is off the table at y = -5', changeObj2({y: -5})],
    ['Ball cue is missing', {balls: []}],
    ['shot is missing', {shot: undefined}],
    ['shot.speedMetersPerSecond is 0', changeShot({speedMetersPerSecond: 0})],
    [
      'shot.speedMetersPerSecond is 8.1',
      changeShot({speedMetersPerSecond: 8.1}),
    ],
    ['shot.tipOffsetY is -0.7', changeShot({tipOffsetY: -0.7})],
    ['sampleTimes[2] is 0.5', {sampleTimes: [0, 1, 0.5]}],
  ])('rejects a request in which %s', async (message, change) => {
    expect(await serveText(JSON.stringify({...REQUEST, ...change}))).toEqual([
      {error: expect.stringContaining(message)},
    ]);
  });
});

test.each([
  ['handicap is missing', undefined],
  ['handicap is "20"', '20'],
  ['handicap is -1', -1],
])('analyze rejects a request in which %s', async (message, handicap) => {
  expect(
    await serveText(
      JSON.stringify({...LAYOUT, handicap}),
      handleAnalyzeRequest,
    ),
  ).toEqual([{error: expect.stringContaining(message)}]);
});

describe('the request stream', () => {
  test('continues after invalid lines', async () => {
    expect(await serveText(`null\n{"game":\n${REQUEST_LINE}\n`)).toEqual([
      {error: expect.stringContaining('request is null')},
      {error: expect.stringContaining('Line 2 is not valid JSON')},
      ...(await serveText(REQUEST_LINE)),
    ]);
  });

  test('may have a byte order mark, CRLF and blank lines', async () => {
    expect(
      await serveText(`\uFEFF${REQUEST_LINE}\r\n \r\n${REQUEST_LINE}\r\n\r\n`),
    ).toEqual(await serveText(`${REQUEST_LINE}\n${REQUEST_LINE}`));
  });

  test('receives responses while it is still open', async () => {
    const input = new PassThrough();
    const output = new PassThrough();
    const serving = serveRequests(input, output, handleSimulateRequest);
    input.write(`${REQUEST_LINE}\n`);
    const [chunk] = await once(output, 'data');
    expect(JSON.parse(chunk)).toHaveProperty('scored');
    input.end();
    await serving;
  });

  test('is paused until the responses are read', async () => {
    const requests = Array.from({length: 20000}, (_, index) => ({index}));
    const input = Readable.from(
      requests.map(request => `${JSON.stringify(request)}\n`),
    );
    const output = new PassThrough();
    const serving = serveRequests(input, output, request => request);
    await once(input, 'pause');
    expect(input.readableEnded).toBe(false);
    expect(parseLines(await text(output))).toEqual(requests);
    await serving;
  });
});

describe('the command', () => {
  test('analyze lists shots that simulate scores', () => {
    const [analysis] = parseLines(
      runEngine(['analyze'], JSON.stringify({...LAYOUT, handicap: 20})).stdout,
    );
    expect(analysis.paths[0]).toMatchObject({rank: 1, firstBallId: 'obj1'});
    expect(analysis.simulationCount).toBeGreaterThan(0);
    expect(analysis.firstResultMilliseconds).toBeLessThanOrEqual(
      analysis.elapsedMilliseconds,
    );

    const requestLines = analysis.paths.map(({shot}) =>
      JSON.stringify({...LAYOUT, shot}),
    );
    const replays = parseLines(
      runEngine(['simulate'], requestLines.join('\n')).stdout,
    );
    expect(replays.map(({scored}) => scored)).toEqual(
      requestLines.map(() => true),
    );
  });

  test('analyze runs its bundle on the VM at HERMES_PATH, and reports errors from there', async () => {
    const requestLines = [-1, 20].map(handicap =>
      JSON.stringify({...LAYOUT, handicap}),
    );
    const [errorResponse, analysis] = parseLines(
      runEngine(['analyze', '--runtime', 'hermes'], requestLines.join('\n'))
        .stdout,
    );
    expect(errorResponse).toEqual({
      error: expect.stringContaining('handicap is -1'),
    });
    const [nodeAnalysis] = await serveText(
      requestLines[1],
      handleAnalyzeRequest,
    );
    expect(analysis.paths).toEqual(nodeAnalysis.paths);
  }, 60_000);

  test('fails with its usage for an unknown name', () => {
    expect(runEngine(['solve'], '')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/"solve".*Usage/s),
    });
  });
});
