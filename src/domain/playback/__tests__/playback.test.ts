import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {BALL_RADIUS_MM, getDistance} from '@/engine/table/dimensions';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {getRailLabels} from '@/i18n/advice/describeDiamonds';
import {createTranslator} from '@/i18n/translator';
import {fitViewport, toScreenPoint} from '../../diagram/geometry';
import {createBallRotation, getBallAxes} from '../ballRotation';
import {createMarkers} from '../markers';
import {createShotPlayback} from '../shotPlayback';
import {
  getRelativeSpin,
  getRollName,
  getSideSpinName,
  getSpinArrowData,
} from '../spinShapes';
import {
  getAdjacentContactTime,
  getTimeAtFraction,
  getTimelineFraction,
  spreadPositions,
} from '../timeline';
import {createSamplePaths} from './samplePaths';

const samples = createSamplePaths(5).map(sample => ({
  ...sample,
  playback: createShotPlayback(sample.layout, sample.path),
}));

function doBoxesOverlap(first, second) {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

function createFreeShotSegments(
  tipOffsetX: number,
  tipOffsetY: number,
  directionDegrees = 0,
) {
  const layout = {
    game: '3cushion',
    tableSize: 'large',
    balls: getStartingBalls('3cushion', 'large'),
  } as const;
  const shot = {
    directionDegrees,
    speedMetersPerSecond: 1.5,
    tipOffsetX,
    tipOffsetY,
  };
  return createShotPlayback(layout, {shot, profile: createTableProfile(layout)})
    .cueTrail.segments;
}

test('a path numbers its cushions from 1 and has one scoring contact', () => {
  expect(samples.length).toBeGreaterThan(50);
  for (const {path, playback} of samples) {
    const cushionNumbers = playback.contacts
      .filter(({kind}) => kind === 'cushion')
      .map(({cushionCount}) => cushionCount);
    expect(cushionNumbers).toEqual(path.cushions.map((_, index) => index + 1));
    expect(playback.contacts.filter(({kind}) => kind === 'point')).toHaveLength(
      path.isSafety ? 0 : 1,
    );
  }
});

test('trails stay within 0.5 mm of the true curve', () => {
  const errors = samples.flatMap(({playback: {cueTrail}}) =>
    cueTrail.vertices.slice(1).map((end, index) => {
      const start = cueTrail.vertices[index];
      const middle = getBallStateAtTime(
        cueTrail.segments,
        (start.t + end.t) / 2,
      );
      const doubleArea =
        (end.x - start.x) * (middle.y - start.y) -
        (end.y - start.y) * (middle.x - start.x);
      return Math.abs(doubleArea) / Math.max(getDistance(start, end), 1e-6);
    }),
  );
  expect(Math.max(...errors)).toBeLessThan(0.5);
});

test.each([
  ['upright', {width: 160, height: 290}],
  ['upright', {width: 280, height: 480}],
  ['sideways', {width: 300, height: 165}],
] as const)(
  'markers overlap neither each other nor a ball on the %s table in %o',
  (orientation, area) => {
    for (const {layout, path, playback} of samples) {
      const viewport = fitViewport(layout.tableSize, orientation, area);
      const diameter = 2 * BALL_RADIUS_MM[layout.game] * viewport.scale;
      const ballBoxes = [
        ...layout.balls,
        ...playback.simulation.finalBalls,
      ].map(ball => ({
        ...toScreenPoint(ball, viewport),
        width: diameter,
        height: diameter,
      }));
      const boxes = createMarkers(
        layout,
        playback,
        path.aim,
        getRailLabels(createTranslator('en'), path),
        viewport,
      ).map(({position, size}) => ({
        ...toScreenPoint(position, viewport),
        ...size,
      }));
      const overlappingBoxes = boxes.filter((box, index) =>
        [...boxes.slice(0, index), ...ballBoxes].some(other =>
          doBoxesOverlap(box, other),
        ),
      );
      expect(boxes.length).toBeGreaterThanOrEqual(path.cushions.length);
      expect(overlappingBoxes).toEqual([]);
    }
  },
);

test('the dots move with the angular velocity', () => {
  const segments = createFreeShotSegments(0.3, -0.35, 250);
  const rotation = createBallRotation(segments);
  const interval = 1e-6;
  for (const time of [0.013, 0.21, 0.9, 2.5]) {
    const {spinX, spinY, spinZ} = getBallStateAtTime(segments, time);
    const [x, y, z] = getBallAxes(rotation, time)[0];
    const [nextX, nextY, nextZ] = getBallAxes(rotation, time + interval)[0];
    const velocityError = Math.hypot(
      (nextX - x) / interval - (spinY * z - spinZ * y),
      (nextY - y) / interval - (spinZ * x - spinX * z),
      (nextZ - z) / interval - (spinX * y - spinY * x),
    );
    expect(velocityError / Math.hypot(spinX, spinY, spinZ)).toBeLessThan(0.05);
  }
});

test.each([0, 90, 200])(
  "the spin view is the shooter's view at %d°",
  directionDegrees => {
    const getSpin = (tipOffsetX: number, tipOffsetY: number) =>
      getRelativeSpin(
        getBallStateAtTime(
          createFreeShotSegments(tipOffsetX, tipOffsetY, directionDegrees),
          0,
        ),
        30.75,
      );
    const highRight = getSpin(0.3, 0.25);
    const lowLeft = getSpin(-0.3, -0.25);
    expect([getRollName(highRight), getSideSpinName(highRight)]).toEqual([
      'topspin',
      'right',
    ]);
    expect([getRollName(lowLeft), getSideSpinName(lowLeft)]).toEqual([
      'backspin',
      'left',
    ]);
    expect([getRollName(getSpin(0, 0)), getRollName(getSpin(0, 0.4))]).toEqual([
      'sliding',
      'rolling',
    ]);
    expect(getSpinArrowData(highRight, 40)).toMatch(/^M[^L]+L[\d.]+ -[\d.]+M/);
    expect(getSpinArrowData(lowLeft, 40)).toMatch(/^M[^L]+L-[\d.]+ [\d.]+M/);
  },
);

describe('the timeline', () => {
  test('steps through every contact and back', () => {
    const {playback} = samples[0];
    const stops = [
      0,
      ...playback.contacts.map(({t}) => t),
      playback.simulation.duration,
    ];
    expect(
      stops.slice(0, -1).map(time => getAdjacentContactTime(playback, time, 1)),
    ).toEqual(stops.slice(1));
    expect(
      stops.slice(1).map(time => getAdjacentContactTime(playback, time, -1)),
    ).toEqual(stops.slice(0, -1));
  });

  test('converts between time and position, within the shot', () => {
    expect(getTimeAtFraction(getTimelineFraction(2.5, 9), 9)).toBeCloseTo(2.5);
    expect([getTimeAtFraction(-0.2, 9), getTimeAtFraction(1.2, 9)]).toEqual([
      0, 9,
    ]);
  });

  test('spreads close labels without leaving the track', () => {
    expect(spreadPositions([10, 11, 12, 60, 99, 100], 10, 100)).toEqual([
      10, 20, 30, 60, 90, 100,
    ]);
  });
});
