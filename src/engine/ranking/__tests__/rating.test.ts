import {mean} from 'simple-statistics';
import {createNormalSampler} from '../../../../scripts/datasets/samplers';
import {
  createRequest,
  generateRequests,
  getTargets,
} from '../../analysis/__tests__/analysisFixtures';
import {analyzeLayout} from '../../analysis/analyzeLayout';
import {describeShot} from '../../notation/describeShot';
import {createErrorSample, perturbShot} from '../../skill/errorSamples';
import {getDistance} from '../../table/dimensions';
import {getBall} from '../../table/geometry';
import {predictNextShotSuccess} from '../nextShot';
import {createPlayerContext} from '../playerContext';
import {getShotErrors} from '../rating';
import {compareSafeties, findSafetyChoice} from '../safety';

/** Full replays with fresh errors. */
function replayAttempts(request, path) {
  const errors = getShotErrors(createPlayerContext(request), path);
  const drawNormal = createNormalSampler(1);
  return Array.from({length: 200}, () => {
    const sample = createErrorSample(request.profile, drawNormal);
    return describeShot(
      request.layout,
      sample.profile,
      perturbShot(path.shot, errors, sample),
    );
  });
}

describe('against full replays', () => {
  let entries;
  beforeAll(() => {
    entries = generateRequests(3, 21).flatMap(request =>
      analyzeLayout(request)
        .paths.slice(0, 5)
        .map(path => ({
          rating: path.rating,
          attempts: replayAttempts(request, path),
        })),
    );
  });

  test.each([
    ['successEst', 'scored'],
    ['kissProbability', 'kiss'],
    ['foulProbability', 'opponentBallFoul'],
  ])('%s follows the rate of the outcome %s', (field, kind) => {
    const rates = entries.map(({attempts}) =>
      mean(attempts.map(({outcome}) => Number(outcome.kind === kind))),
    );
    const errors = entries.map(({rating}, index) =>
      Math.abs(rating[field] - rates[index]),
    );
    expect(mean(errors)).toBeLessThan(0.5 * mean(rates));
  });
});

test.each([
  ['gathered', '300,300 200,200 2000,900 120,260'],
  ['scattered', '1200,600 200,200 2000,900 2300,300'],
])(
  'the predicted success on %s balls is within 20 points of their analysis',
  (_, positions) => {
    const request = createRequest('small', positions, 200);
    const prediction = predictNextShotSuccess(
      request.layout.balls,
      request.profile,
      '4ball',
      200,
    );
    expect(
      Math.abs(prediction - analyzeLayout(request).paths[0].rating.successEst),
    ).toBeLessThan(0.2);
  },
);

describe('a safety', () => {
  test('for a boxed cue ball has the legalProbability and opponentDistanceMm of its replays', () => {
    const request = createRequest('small', '110,35 196,51 145,117 2234,1092');
    const {safety, isChanceLow} = analyzeLayout(request);
    const legalRate = mean(
      replayAttempts(request, safety).map(({firstBallId, outcome}) =>
        Number(Boolean(firstBallId) && !outcome.kind.endsWith('Foul')),
      ),
    );
    const distances = ['cue', 'obj1', 'red2'].map(id =>
      getDistance(
        getBall(safety.finalBalls, id),
        getBall(safety.finalBalls, 'obj2'),
      ),
    );
    expect(isChanceLow).toBe(true);
    expect(getTargets(safety)).not.toContain('obj2');
    expect(Math.abs(safety.legalProbability - legalRate)).toBeLessThan(0.1);
    expect(safety.opponentDistanceMm).toBe(Math.min(...distances));
  });

  test('selects the hit that leaves the opponent furthest from the balls', () => {
    const context = createPlayerContext(
      createRequest('large', '700,500 1200,700 300,1100'),
    );
    expect(
      findSafetyChoice(context, {tipX: 0, tipY: 1.5, speed: 1}).meanDistanceMm,
    ).toBeGreaterThan(1700);
  });

  test('is ordered by the distance that it leaves and by how often it is legal', () => {
    const choices = [
      [1500, 0.95],
      [900, 0.95],
      [1500, 0.4],
    ].map(([meanDistanceMm, legalProbability]) => ({
      meanDistanceMm,
      legalProbability,
    }));
    expect(choices.toReversed().sort(compareSafeties)).toEqual(choices);
  });
});
