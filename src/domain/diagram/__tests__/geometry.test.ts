import {getCrossProduct, getOffset} from '@/engine/table/geometry';
import {doBoxesOverlap, getAreaBox, getTableBox, isBoxInside} from '../box';
import {RULER_PADDING_POINTS} from '../edgeRuler';
import {fitViewport, toScreenPoint, toTablePoint} from '../geometry';
import {
  followPoint,
  getZoomedViewport,
  MAX_ZOOM,
  getMiniMapBox,
  NO_ZOOM,
  panIntoView,
  panZoom,
  zoomAboutPoint,
  zoomToFitPoints,
} from '../zoom';

const area = {width: 360, height: 640};
const frame = {padding: 20, fitted: fitViewport('large', 'upright', area, 20)};

describe.each(['upright', 'sideways'] as const)('the %s table', orientation => {
  const viewport = fitViewport('medium', orientation, area);

  test('is rotated and never mirrored', () => {
    const [origin, alongX, alongY] = [
      {x: 0, y: 0},
      {x: 100, y: 0},
      {x: 0, y: 100},
    ].map(point => toScreenPoint(point, viewport));
    // The screen's y axis points down, so a left turn has a negative cross product there.
    expect(
      getCrossProduct(getOffset(origin, alongX), getOffset(origin, alongY)),
    ).toBeLessThan(0);
  });

  test('converts screen points back to table points', () => {
    const {x, y} = toTablePoint(
      toScreenPoint({x: 123.5, y: 987}, viewport),
      viewport,
    );
    expect([x, y]).toEqual([expect.closeTo(123.5), expect.closeTo(987)]);
  });

  test('panIntoView moves a ball in any corner into the area and off the mini-map', () => {
    const smallArea =
      orientation === 'upright'
        ? {width: 196, height: 340}
        : {width: 296, height: 170};
    const smallFrame = {
      padding: 0,
      fitted: fitViewport('large', orientation, smallArea),
    };
    const corners = [31, 2809].flatMap(x => [31, 1389].map(y => ({x, y})));
    for (const factor of [1.5, 3, 6]) {
      for (const corner of corners) {
        const zoom = panIntoView(smallFrame, {...NO_ZOOM, factor}, corner, 30);
        const zoomed = getZoomedViewport(smallFrame, zoom);
        const diameter = 61.5 * zoomed.scale;
        const ballBox = {
          ...toScreenPoint(corner, zoomed),
          width: diameter,
          height: diameter,
        };
        expect(isBoxInside(ballBox, getAreaBox(smallArea))).toBe(true);
        expect(doBoxesOverlap(ballBox, getMiniMapBox(zoomed))).toBe(false);
      }
    }
  });
});

test('fitViewport centres the table unless asymmetric padding prevents it', () => {
  const fitWidth = width =>
    fitViewport('large', 'upright', {width, height: 500}, RULER_PADDING_POINTS);
  expect(fitWidth(400).centerX).toBe(200);
  expect(getTableBox(fitWidth(200), 115)).toMatchObject({
    x: expect.closeTo(109),
    width: expect.closeTo(182),
  });
});

describe('zoom', () => {
  const tablePoint = {x: 1000, y: 500};

  test('keeps the table point at the pinch focus', () => {
    const zoom = zoomAboutPoint(frame, 4, tablePoint, {x: 100, y: 400});
    expect(toScreenPoint(tablePoint, getZoomedViewport(frame, zoom))).toEqual({
      x: expect.closeTo(100),
      y: expect.closeTo(400),
    });
  });

  test('clamps the factor to 1–6', () => {
    expect(zoomAboutPoint(frame, 50, tablePoint, {x: 0, y: 0}).factor).toBe(6);
    expect(
      getZoomedViewport(
        frame,
        zoomAboutPoint(frame, 0.2, tablePoint, {x: 0, y: 0}),
      ),
    ).toEqual(frame.fitted);
  });

  test('does not pan the table out of view', () => {
    const zoom = panZoom(frame, {...NO_ZOOM, factor: 3}, {x: 1e5, y: 1e5});
    const outerCorner = toScreenPoint(
      {x: 2840 + 115, y: 1420 + 115},
      getZoomedViewport(frame, zoom),
    );
    expect(outerCorner).toEqual({x: expect.closeTo(20), y: expect.closeTo(20)});
  });

  test('panIntoView does not pan for a visible point', () => {
    const zoom = zoomAboutPoint(frame, 4, tablePoint, {x: 100, y: 400});
    expect(panIntoView(frame, zoom, tablePoint, 40)).toEqual({
      factor: 4,
      panX: expect.closeTo(zoom.panX),
      panY: expect.closeTo(zoom.panY),
    });
  });

  test('zoomToFitPoints fills the area with the points and their margin', () => {
    const points = [tablePoint, {x: 1200, y: 900}];
    const viewport = getZoomedViewport(
      frame,
      zoomToFitPoints(frame, points, 100),
    );
    expect(points.map(point => toScreenPoint(point, viewport))).toEqual([
      {x: expect.closeTo(300), y: expect.closeTo(380)},
      {x: expect.closeTo(60), y: expect.closeTo(260)},
    ]);
  });

  test.each([{x: 31, y: 31}, {x: 2809, y: 1389}, tablePoint])(
    'follows a ball to %o',
    ball => {
      const zoom = followPoint(
        frame,
        {...NO_ZOOM, factor: MAX_ZOOM},
        ball,
        0.3,
      );
      const {x, y} = toScreenPoint(ball, getZoomedViewport(frame, zoom));
      expect(Math.min(x, y, area.width - x, area.height - y)).toBeGreaterThan(
        80,
      );
    },
  );
});
