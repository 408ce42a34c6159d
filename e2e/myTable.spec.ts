import {analyzeTable, getPathRows, openApp} from './support/app';
import {
  getButton,
  getVisibleElement,
  getVisibleText,
  pressButtons,
  waitForTapGuard,
} from './support/locators';
import {expect, test} from './support/test';

/** Drags a marker down the screen, and a little across it, which must have no effect. */
async function dragMarker(page, index, distance) {
  await waitForTapGuard(page);
  const marker = page.getByRole('slider').nth(index);
  await expect
    .poll(async () => (await marker.boundingBox()).y)
    .toBeGreaterThan(150);
  const {x, y} = await marker.boundingBox();
  await page.mouse.move(x + 22, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + 32, y + 22 + distance, {steps: 5});
  await page.mouse.up();
  await expect
    .poll(async () => {
      const box = await marker.boundingBox();
      return Math.hypot(box.x - x, box.y - y - distance);
    })
    .toBeLessThan(3);
}

test('a calibration from Results changes the advice, persists after a restart and can be reset', async ({
  page,
}) => {
  await openApp(page);
  await analyzeTable(page);
  const standardRows = await getPathRows(page).allInnerTexts();

  await pressButtons(page, /Match my table/, 'Start', 'Skip');
  await expect(getVisibleElement(page, 'advice')).toContainText(
    'Put one ball at long 10 · short 20.',
  );
  await pressButtons(page, 'Mark cushions');
  await dragMarker(page, 0, -30);
  await dragMarker(page, 1, -55);
  await pressButtons(page, 'Next shot', 'Skip', 'Skip');
  await expect(getVisibleElement(page, 'table-comparison')).toContainText(
    'Takes less spin',
  );

  await pressButtons(page, 'Done');
  await expect(getButton(page, /Matched to your table/)).toBeVisible();
  await getVisibleElement(page, 'results-toolbar').waitFor();
  expect(await getPathRows(page).allInnerTexts()).not.toEqual(standardRows);

  await page.reload();
  await expect(getButton(page, 'Large, matched')).toBeVisible();
  await pressButtons(page, 'Menu', 'Settings');
  await page.getByRole('radio', {name: /Small/}).click();
  await expect(getButton(page, /Small · standard table in use/)).toBeVisible();
  await page.getByRole('radio', {name: /Large/}).click();
  await pressButtons(page, /Large · matched/, 'Reset');
  await pressButtons(page.getByRole('dialog'), 'Reset');
  await expect(
    getVisibleText(page, 'Large · standard table in use'),
  ).toBeVisible();
});

test('markers that no table fits name their shot and change nothing', async ({
  page,
}) => {
  await openApp(page);
  await pressButtons(page, 'Menu', 'Settings', /Match my table/, 'Start');
  await pressButtons(
    page,
    'Mark cushions',
    'Next shot',
    'Skip',
    'Mark cushions',
  );
  await dragMarker(page, 1, 250);
  await pressButtons(page, 'Next shot', 'Skip');
  await expect(
    getVisibleText(page, /No table runs like the markers of shot 3/),
  ).toBeVisible();

  await pressButtons(page, 'Close', 'Leave');
  await expect(getButton(page, /Large · standard table in use/)).toBeVisible();
});
