import type {Locator, Page} from '@playwright/test';
import {TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import type {BallId, Point, TableLayout} from '@/engine/table/types';
import {getVisibleElement} from './locators';

const {length, width} = TABLE_DIMENSIONS_MM.large;

/** A layout on the Large table from [x, y] pairs, in the order cue, obj1, obj2, red2. */
export function createLayout(...positions: [number, number][]): TableLayout {
  const ballIds: BallId[] = ['cue', 'obj1', 'obj2', 'red2'];
  return {
    game: positions.length === 4 ? '4ball' : '3cushion',
    tableSize: 'large',
    balls: positions.map(([x, y], index) => ({id: ballIds[index], x, y})),
  };
}

/** Unlike Playwright's bounding box, this excludes an SVG shape's stroke. */
export function getBox(locator: Locator): Promise<DOMRect> {
  return locator.evaluate(element => element.getBoundingClientRect().toJSON());
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await getBox(locator);
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

export function getClothBox(page: Page) {
  return getBox(getVisibleElement(page, 'table').getByTestId('cloth'));
}

/** The screen position of a point of the upright Large table. */
export async function getScreenPoint(
  page: Page,
  {x, y}: Point,
): Promise<Point> {
  const cloth = await getClothBox(page);
  return {
    x: cloth.right - (y / width) * cloth.width,
    y: cloth.bottom - (x / length) * cloth.height,
  };
}

/** The drawn position of a ball on the upright Large table, in millimetres. */
export async function getDrawnPosition(
  page: Page,
  ballId: BallId,
): Promise<Point> {
  const cloth = await getClothBox(page);
  const center = await getCenter(getVisibleElement(page, `ball-${ballId}`));
  return {
    x: ((cloth.bottom - center.y) / cloth.height) * length,
    y: ((cloth.right - center.x) / cloth.width) * width,
  };
}
