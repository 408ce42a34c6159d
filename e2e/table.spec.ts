import type {Page} from '@playwright/test';
import {getDistance} from '@/engine/table/dimensions';
import {openApp} from './support/app';
import {getButton, getVisibleElement, pressButtons} from './support/locators';
import {
  createLayout,
  getBox,
  getCenter,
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
  toleranceMm = 0.5,
) {
  return expect
    .poll(async () =>
      getDistance(await getDrawnPosition(page, 'cue'), position),
    )
    .toBeLessThan(toleranceMm);
}

test.use({hasTouch: true});
test.beforeEach(({page}) => openApp(page, {layout}));

test('a dragged ball is shown in the loupe, and its position persists across a restart', async ({
  page,
}) => {
  const touchscreen = await createTouchscreen(page);
  const destination = {x: 1775, y: 284};
  const [start, end] = await Promise.all(
    [cueBall, destination].map(point => getScreenPoint(page, point)),
  );
  // The touch starts at the edge of the 44 pt target, not on the ball.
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

test('a drop resolves to a cushion or ball contact, and an invalid drop is reverted', async ({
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

test('a pinch zooms about its focus up to 6×, a drag pans, and the mini-map zooms out', async ({
  page,
}) => {
  const touchscreen = await createTouchscreen(page);
  const fittedWidth = (await getClothBox(page)).width;
  const getZoom = async () => (await getClothBox(page)).width / fittedWidth;
  const miniMap = getButton(page, 'Mini-map. Zoom out');
  await expect(miniMap).toBeHidden();

  // The pinch starts on the red ball, which must not move.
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

test.describe('at 320 × 568', () => {
  test.use({viewport: {width: 320, height: 568}});

  test('the step pad stays outside the table, and moves the last selected or dragged ball', async ({
    page,
  }) => {
    await getButton(page, /^White ball/).press('Enter');
    await pressButtons(page, 'Move up', 'Move up', 'Move left');
    await expect(page.getByRole('status')).toHaveText('58.0 · 29.0');
    await pressButtons(page, 'Step size: 1 point', 'Move right');
    await expectCueBallAt(page, {x: 781, y: 390}, 0.2);
    expect((await getClothBox(page)).width).toBeGreaterThan(150);
    expect((await getBox(getButton(page, 'Move left'))).left).toBeGreaterThan(
      (await getBox(getVisibleElement(page, 'table'))).right,
    );

    const touchscreen = await createTouchscreen(page);
    await touchscreen.dragFingers(
      [await getScreenPoint(page, redBall)],
      [await getScreenPoint(page, {x: 1775, y: 710})],
    );
    await expect(page.getByRole('status')).toHaveText('30.0 · 20.0');
    await pressButtons(page, 'Step size: 0.5 mm', 'Move right', 'Done');
    await expect(getButton(page, 'Red ball, long 30 · short 30')).toBeVisible();
  });
});

test('a zoomed view follows a dropped ball and a mini-map drag, and Place balls resets it', async ({
  page,
}) => {
  const touchscreen = await createTouchscreen(page);
  const table = getVisibleElement(page, 'table');
  const miniMap = getButton(page, 'Mini-map. Zoom out');
  const start = await getScreenPoint(page, cueBall);
  await page.mouse.move(start.x, start.y);
  await page.mouse.wheel(0, -2000);
  await miniMap.waitFor();

  const {top} = await getBox(table);
  await touchscreen.dragFingers([start], [{x: start.x, y: top - 50}]);
  await expect(getButton(page, /^White ball.*long 4\d/)).toBeAttached();
  await expect
    .poll(async () => (await getBox(page.getByTestId('ball-cue'))).top - top)
    .toBeCloseTo(26, 0);

  const miniMapCenter = await getCenter(miniMap);
  await page.mouse.move(miniMapCenter.x, miniMapCenter.y + 30);
  await page.mouse.down();
  await page.mouse.move(miniMapCenter.x, miniMapCenter.y, {steps: 5});
  await page.mouse.up();
  await expect
    .poll(async () =>
      getDistance(await getScreenPoint(page, redBall), await getCenter(table)),
    )
    .toBeLessThan(1);

  await pressButtons(page, 'Place balls');
  expect((await getClothBox(page)).width).toBeGreaterThan(1500);
  await pressButtons(page.getByRole('dialog'), 'Place balls');
  await expect
    .poll(async () => (await getClothBox(page)).width)
    .toBeLessThan(300);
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
