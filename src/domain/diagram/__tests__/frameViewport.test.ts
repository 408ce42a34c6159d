import {getTableBox} from '../box';
import {frameViewport} from '../frameViewport';
import {fitViewport, TABLE_BORDER_MM, toScreenPoint} from '../geometry';

const AREA = {width: 100, height: 54};
const viewport = fitViewport('large', 'sideways', AREA);

test('a long route keeps the whole table', () => {
  const points = [
    {x: 300, y: 200},
    {x: 2500, y: 400},
  ];
  expect(frameViewport(viewport, points)).toBe(viewport);
});

test('a route in a corner is magnified, with the corner at the edge of the area', () => {
  const points = [
    {x: 33, y: 33},
    {x: 300, y: 250},
  ];
  const framedViewport = frameViewport(viewport, points);
  expect(framedViewport.scale / viewport.scale).toBeGreaterThan(3);
  for (const point of points) {
    const {x, y} = toScreenPoint(point, framedViewport);
    expect(Math.min(x, y, AREA.width - x, AREA.height - y)).toBeGreaterThan(5);
  }
  const tableBox = getTableBox(framedViewport, TABLE_BORDER_MM);
  expect(tableBox.x - tableBox.width / 2).toBeCloseTo(0);
});
