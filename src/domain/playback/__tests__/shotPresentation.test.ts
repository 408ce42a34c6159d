import {createAim} from '@/engine/notation/instruction';
import {getAimNumber} from '@/engine/notation/railScale';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {describeInstruction} from '@/engine/skill/describeInstruction';
import {getDistance} from '@/engine/table/dimensions';
import {getCrossProduct, getUnitVector} from '@/engine/table/geometry';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {doBoxesOverlap} from '../../diagram/box';
import {fitViewport, toScreenPoint} from '../../diagram/geometry';
import {
  followPoint,
  getMiniMapBox,
  getZoomedViewport,
  NO_ZOOM,
} from '../../diagram/zoom';
import {createCloseUp} from '../closeUp';
import {createCueSwing, getTipAdvanceMm, SWING_SECONDS} from '../cueSwing';
import {findInsetBox, frameRoute, getRoutePoints} from '../framing';
import {createRailNumbers, getAimedRail, getSystemRails} from '../railNumbers';
import {createShotPlayback} from '../shotPlayback';
import {getViewportOffset, updateTrailSnapshot} from '../trailSnapshot';

const opening = {
  game: '3cushion',
  tableSize: 'large',
  balls: getStartingBalls('3cushion', 'large'),
};
const gathered = {
  game: '4ball',
  tableSize: 'large',
  balls: [
    {id: 'cue', x: 600, y: 500},
    {id: 'obj1', x: 400, y: 330},
    {id: 'obj2', x: 1900, y: 900},
    {id: 'red2', x: 250, y: 620},
  ],
};
const area = {width: 270, height: 480};
const frame = {padding: 18, fitted: fitViewport('large', 'upright', area, 18)};

function playShot(layout, aimFields, speed, tipX = 0, tipY = 0) {
  const shot = describeInstruction(layout, createTableProfile(layout), {
    aim: createAim(...aimFields),
    speed,
    tipX,
    tipY,
  });
  return {shot, playback: createShotPlayback(layout, shot)};
}

test('the cue draws back further for more speed, strikes at time 0 and stays behind the ball', () => {
  expect(SWING_SECONDS).toBeLessThanOrEqual(0.4);
  const backswings = [1, 3, 5].map(speed => {
    const {shot, playback} = playShot(opening, ['obj1', 12], speed, 0, -2);
    const swing = createCueSwing(shot.shot, playback);
    expect(getTipAdvanceMm(swing, -SWING_SECONDS)).toBe(
      getTipAdvanceMm(swing, 0),
    );
    expect(getTipAdvanceMm(swing, -1e-9)).toBeCloseTo(0);
    for (const time of [0.001, 0.05, 0.2, 0.6]) {
      expect(getTipAdvanceMm(swing, time)).toBeLessThan(
        getDistance(
          opening.balls[0],
          getBallStateAtTime(playback.cueTrail.segments, time),
        ),
      );
    }
    return -getTipAdvanceMm(swing, -SWING_SECONDS / 2);
  });
  expect(backswings[1]).toBeGreaterThan(1.5 * backswings[0]);
  expect(backswings[2]).toBeGreaterThan(1.5 * backswings[1]);
});

test.each([-21, -12, 0, 6, 18])(
  "the close-up's overlap has the thickness and side of offset %d",
  offset => {
    const {shot, playback} = playShot(opening, ['obj1', offset], 3);
    const {ballRadius} = shot.profile;
    const {overlapOutline, objectBall} = createCloseUp(playback, ballRadius);
    const getLeftward = point =>
      getCrossProduct(getUnitVector(shot.shot.directionDegrees), point) /
      ballRadius;
    const positions = overlapOutline.map(
      point => getLeftward(point) - getLeftward(objectBall.position),
    );
    expect(Math.max(...positions)).toBeCloseTo(Math.min(1, 1 + offset / 12), 2);
    expect(Math.min(...positions)).toBeCloseTo(
      Math.max(-1, offset / 12 - 1),
      2,
    );
  },
);

test('a compact shot is framed clear of the mini-map and the close-up, and a long one is not', () => {
  const getPoints = (layout, speed) => {
    const {shot, playback} = playShot(layout, ['obj1', 12], speed);
    return getRoutePoints(layout, playback, shot.aim);
  };
  expect(frameRoute(frame, getPoints(opening, 4), [])).toBe(NO_ZOOM);

  const points = getPoints(gathered, 0.5);
  const zoom = frameRoute(frame, points, gathered.balls);
  const viewport = getZoomedViewport(frame, zoom);
  expect(zoom.factor).toBeGreaterThanOrEqual(1.5);
  const overlays = [getMiniMapBox(viewport), findInsetBox(frame, zoom, points)];
  expect(doBoxesOverlap(...overlays)).toBe(false);
  for (const {x, y} of points.map(point => toScreenPoint(point, viewport))) {
    expect(Math.min(x, y, area.width - x, area.height - y)).toBeGreaterThan(10);
    expect(
      overlays.filter(box => doBoxesOverlap(box, {x, y, width: 0, height: 0})),
    ).toEqual([]);
  }
});

describe('the numbers on the rails', () => {
  test.each([
    ['top', 50],
    ['bottom', 5],
    ['right', 8],
  ])(
    "the scale on the %s rail is the aim's, and replaces that edge ruler",
    (cushion, points) => {
      const {shot} = playShot(opening, [cushion, points], 3, 1, 1);
      const {scaleLabels, rulerLabels} = createRailNumbers(
        opening,
        [getAimedRail(shot)],
        [],
        frame.fitted,
      );
      expect(scaleLabels.length).toBeGreaterThanOrEqual(5);
      for (const {position, value} of scaleLabels) {
        const labelPoints =
          (80 * position[cushion === 'right' ? 'y' : 'x']) /
          shot.profile.tableLength;
        expect(value).toBeCloseTo(
          getAimNumber(createAim(cushion, labelPoints), shot.railScale),
        );
      }
      const rulerRails = new Set(rulerLabels.map(({rail}) => rail));
      expect(rulerRails.size).toBe(2);
      expect(rulerRails).not.toContain(
        {top: 'long', bottom: 'oppositeLong', right: 'short'}[cushion],
      );
    },
  );

  test('a five-and-half line has its first-rail and arrival scales', () => {
    const {playback} = playShot(opening, ['obj1', 13], 4, 1, 1.5);
    const {scaleLabels} = createRailNumbers(
      opening,
      getSystemRails(opening, playback.simulation),
      [],
      frame.fitted,
    );
    const getValues = sign =>
      scaleLabels
        .filter(({position}) => sign * position.y > 0)
        .map(({value}) => value);
    expect(getValues(1)).toEqual([90, 70, 50, 40, 30, 20, 10, 0]);
    expect(getValues(-1)).toEqual([100, 80, 60, 40, 30, 20, 10, 0]);
  });
});

test('zoomed playback rasterizes under a third of its frames, and the canvas always covers the area', () => {
  const {playback} = playShot(opening, ['obj1', 13], 4, 1, 1.5);
  const cornerTimes = playback.simulation.contacts.map(({t}) => t);
  const snapshots = new Set();
  let zoom = {...NO_ZOOM, factor: 4};
  let snapshot = null;
  for (let frameIndex = 1; frameIndex <= 180; frameIndex++) {
    const time = frameIndex / 60;
    zoom = followPoint(
      frame,
      zoom,
      getBallStateAtTime(playback.cueTrail.segments, time),
      0.3,
    );
    const viewport = getZoomedViewport(frame, zoom);
    snapshot = updateTrailSnapshot(snapshot, viewport, time, cornerTimes);
    snapshots.add(snapshot);
    const {x, y} = getViewportOffset(snapshot.canvasViewport, viewport);
    const {width, height} = snapshot.canvasViewport.area;
    expect(
      Math.max(x, y, area.width - x - width, area.height - y - height),
    ).toBeLessThan(1);
    expect(
      cornerTimes.filter(corner => corner > snapshot.time && corner <= time),
    ).toEqual([]);
  }
  expect(snapshots.size).toBeLessThan(60);
});

test('a foul after both reds is drawn up to the foul, with no point', () => {
  const createLayout = opponentBall => ({
    ...gathered,
    balls: [
      {id: 'cue', x: 500, y: 700},
      {id: 'obj1', x: 1000, y: 700},
      {...opponentBall, id: 'obj2'},
      {id: 'red2', x: 1400, y: 1000},
    ],
  });
  const point = playShot(createLayout({x: 100, y: 100}), ['obj1', 18], 2, 0, 1);
  const {playback} = playShot(
    createLayout(point.shot.finalBalls[0]),
    ['obj1', 18],
    2,
    0,
    1,
  );
  expect([point.shot.outcome.kind, playback.failure.kind]).toEqual([
    'scored',
    'opponentBallFoul',
  ]);
  expect(playback.failure.time).toBeGreaterThan(point.playback.routeEndTime);
  expect(playback.routeEndTime).toBeGreaterThanOrEqual(playback.failure.time);
  expect(playback.contacts.map(({kind}) => kind)).not.toContain('point');
});
