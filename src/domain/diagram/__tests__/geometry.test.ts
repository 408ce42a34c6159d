import {getCrossProduct, getOffset} from '@/engine/table/geometry';
import {fitViewport, toScreenPoint, toTablePoint} from '../geometry';
import {
  followPoint,
  getZoomedViewport,
  MAX_ZOOM,
  NO_ZOOM,
  panZoom,
  zoomAboutPoint,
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
});

describe('zoom', () => {
  const tablePoint = {x: 1000, y: 500};

  test('keeps the table point under the fingers', () => {
    const zoom = zoomAboutPoint(frame, 4, tablePoint, {x: 100, y: 400});
    expect(toScreenPoint(tablePoint, getZoomedViewport(frame, zoom))).toEqual({
      x: expect.closeTo(100),
      y: expect.closeTo(400),
    });
  });

  test('stays between 1× and 6×', () => {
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

  test.each([{x: 31, y: 31}, {x: 2809, y: 1389}, tablePoint])(
    'follows a ball to %o',
    ball => {
      const zoom = followPoint(frame, {...NO_ZOOM, factor: MAX_ZOOM}, ball);
      const {x, y} = toScreenPoint(ball, getZoomedViewport(frame, zoom));
      expect(Math.min(x, y, area.width - x, area.height - y)).toBeGreaterThan(
        80,
      );
    },
  );
});
