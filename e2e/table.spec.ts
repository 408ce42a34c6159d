import type {Page} from '@playwright/test';
import {getDistance} from '@/engine/table/dimensions';
import {openApp} from './support/app';
import {getButton, getVisibleElement, pressButtons} from './support/locators';
import {
  createLayout,
  getBox,
  getClothBox,
  getDrawnPosition,
  getScreenPoint,
} from './support/table';
import {expect, test} from './support/test';
import {createTouchscreen} from './support/touchscreen';

const layout = createLayout([710, 355], [1420, 710], [2130, 1065]);
const [cueBall, redBall, yellowBall] = layout.balls;

function expectCueBallAt(
  page: Page,
  position: {x: number; y: number},
  tolerance = 0.5,
) {
  return expect
    .poll(async () =>
      getDistance(await getDrawnPosition(page, 'cue'), position),
    )
    .toBeLessThan(tolerance);
}

test.use({hasTouch: true});
test.beforeEach(({page}) => openApp(page, {layout}));

test('a dragged ball shows beside the finger, and survives a restart', async ({
  page,
}) => {
  const touchscreen = await createTouchscreen(page);
  const destination = {x: 1775, y: 284};
  const [start, end] = await Promise.all(
    [cueBall, destination].map(point => getScreenPoint(page, point)),
  );
  // The finger lands at the edge of the 44 pt target, not on the ball.
  await touchscreen.pressFingers([{x: start.x + 21, y: start.y}]);
  await touchscreen.moveFingers([{x: end.x + 21, y: end.y}]);
  const loupe = page.getByTestId('drag-loupe');
  await expect(loupe.locator('input')).toHaveValue('30.0 · 32.0');
  await expect(loupe).toHaveCSS('opacity', '1');
  expect((await getBox(loupe)).bottom).toBeLessThan(end.y - 40);

  await touchscreen.liftFingers();
  await expect(
    getButton(page, 'White ball, My ball, long 30 · short 32'),
  ).toBeVisible();
  await page.reload();
  await expectCueBallAt(page, destination);
});

test('a ball rests on a cushion or another ball, and snaps back from an invalid drop', async ({
  page,
}) => {
  const touchscreen = await createTouchscreen(page);
  let hapticCount = 0;
  await page.exposeFunction('recordHaptic', () => hapticCount++);
  await page.evaluate('navigator.vibrate = recordHaptic; undefined');
  const dragCueBall = async (destination: {x: number; y: number}) =>
    touchscreen.dragFingers(
      [await getScreenPoint(page, await getDrawnPosition(page, 'cue'))],
      [await getScreenPoint(page, destination)],
    );

  await dragCueBall(redBall);
  await expect(page.getByRole('alert')).toHaveText("Balls can't overlap.");
  await expectCueBallAt(page, cueBall);

  await dragCueBall({x: 700, y: -190});
  await expect(page.getByRole('alert')).toHaveText(
    'Keep the ball on the table.',
  );
  await expectCueBallAt(page, cueBall);

  await dragCueBall({x: 710, y: -50});
  await expect(
    getButton(page, /White ball.*long 60 · short 39.1/),
  ).toBeVisible();
  await expectCueBallAt(page, {x: 710, y: 30.75});

  await dragCueBall({x: redBall.x - 48, y: redBall.y});
  await expectCueBallAt(page, {x: redBall.x - 61.5, y: redBall.y});
  expect(hapticCount).toBe(2);
});

test('two fingers zoom about themselves up to 6×, one pans, and the mini-map zooms out', async ({
  page,
}) => {
  const touchscreen = await createTouchscreen(page);
  const fittedWidth = (await getClothBox(page)).width;
  const getZoom = async () => (await getClothBox(page)).width / fittedWidth;
  const miniMap = getButton(page, 'Mini-map. Zoom out');
  await expect(miniMap).toBeHidden();

  // The fingers land on the red ball, which must not move.
  const tablePoint = {x: 1350, y: 640};
  const focus = await getScreenPoint(page, tablePoint);
  await touchscreen.pinchAbout(focus, 60, 240);
  await expect.poll(getZoom).toBeGreaterThan(2);
  expect(
    getDistance(await getScreenPoint(page, tablePoint), focus),
  ).toBeLessThan(1);
  await touchscreen.pinchAbout(focus, 60, 400);
  await expect.poll(getZoom).toBeCloseTo(6, 2);
  await expect(
    getVisibleElement(page, 'table').getByText('40').last(),
  ).toBeInViewport({ratio: 0.9});

  const leftEdge = (await getClothBox(page)).left;
  await touchscreen.dragFingers([{x: 100, y: 600}], [{x: 260, y: 600}], 16);
  await expect
    .poll(async () => (await getClothBox(page)).left - leftEdge)
    .toBeGreaterThan(130);

  await miniMap.click();
  await expect.poll(getZoom).toBeCloseTo(1, 2);
  expect(
    getDistance(await getDrawnPosition(page, 'obj1'), redBall),
  ).toBeLessThan(0.5);

  await page.mouse.move(focus.x, focus.y);
  await page.mouse.wheel(0, -300);
  await expect.poll(getZoom).toBeGreaterThan(1.5);
  expect(
    getDistance(await getScreenPoint(page, tablePoint), focus),
  ).toBeLessThan(3);
});

test('a ball moves by steps without touching the table', async ({page}) => {
  await getButton(page, /^White ball/).press('Enter');
  await pressButtons(page, 'Move up', 'Move up', 'Move left');
  await expect(
    getButton(page, 'White ball, My ball, long 58 · short 29'),
  ).toBeVisible();
  await page.getByRole('radio', {name: '0.5 mm'}).click();
  await pressButtons(page, 'Move right', 'Done');
  await expectCueBallAt(page, {x: 781, y: 390}, 0.2);
});

test('the cue ball, game and size switch from the table, and Place balls resets it', async ({
  page,
}) => {
  await pressButtons(page, 'My ball: White ball');
  await expect(
    getButton(page, 'Yellow ball, My ball, long 20 · short 10'),
  ).toBeVisible();
  await expectCueBallAt(page, yellowBall);

  await pressButtons(page, '3-Cushion');
  await page.getByRole('radio', {name: /4-Ball/}).click();
  await pressButtons(page, 'Large');
  await page.getByRole('radio', {name: /Small/}).click();
  await expect(getButton(page, /^Red ball/)).toHaveCount(2);
  await expect(getButton(page, 'White ball, long 60 · short 30')).toBeVisible();
  await expect(getButton(page, 'Handicap 100')).toBeVisible();

  await pressButtons(page, 'Place balls');
  await pressButtons(page.getByRole('dialog'), 'Place balls');
  await expect(getButton(page, 'White ball, long 10 · short 20')).toBeVisible();
});
