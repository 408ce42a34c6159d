import type {Page} from '@playwright/test';
import {analyzeTable, openApp, openPath} from './support/app';
import {
  getButton,
  getVisibleElement,
  pressButtons,
  waitForTapGuard,
} from './support/locators';
import {shareLayout} from './support/shareSheet';
import {createLayout, getCenter} from './support/table';
import {expect, test} from './support/test';

const layout = createLayout([900, 700], [600, 430], [2300, 1100], [330, 720]);

async function startDrag(
  page: Page,
  testId: string,
  offsetX: number,
  offsetY = 0,
) {
  await waitForTapGuard(page);
  const {x, y} = await getCenter(getVisibleElement(page, testId));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, {steps: 4});
}

test('an adjusted shot is redrawn, named, corrected, practised and reset', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page, {layout});
  await analyzeTable(page);
  await openPath(page);
  const advice = getVisibleElement(page, 'advice');
  for (const locator of [
    advice,
    getButton(page, 'Play'),
    getButton(page, 'Practice this path'),
  ]) {
    await expect(locator).toBeInViewport({ratio: 1});
  }
  const adviceText = await advice.textContent();

  await pressButtons(page, /^Adjust Speed/);
  await expect(getVisibleElement(page, 'scoring-mark').first()).toBeVisible();
  const outcome = getVisibleElement(page, 'outcome');
  await startDrag(page, 'drag-surface', -100);
  await expect(outcome).toHaveText(/Runs out of speed|Hits no ball|Misses/);
  await expect(page.getByTestId('draft-cue')).toHaveAttribute('d', /L/);
  await page.mouse.up();

  await pressButtons(page, 'Make it score');
  await expect(outcome).toHaveText(/Scores\s· \d+%/);
  await expect(getVisibleElement(page, 'adjust-panel')).toContainText(
    /Changed: .*faster/,
  );
  await pressButtons(page, 'Practice this path', 'Made', 'End', 'Done');

  await startDrag(page, 'cue-tip', -30, 70);
  await page.mouse.up();
  await pressButtons(page, 'Reset', 'Done');
  await expect(advice).toHaveText(adviceText!);

  await pressButtons(page, 'Next path: 2', 'Next shot');
  await getVisibleElement(page, 'path-row').first().waitFor();
  await pressButtons(page, 'Back');
  await expect(page.getByRole('heading', {name: /^2 · /})).toBeVisible();
});

test('Try it myself conceals each shot until it is played, and stores nothing', async ({
  page,
}) => {
  // The date selects the daily layout.
  await page.clock.setSystemTime('2027-01-08T12:00:00Z');
  await openApp(page);
  await pressButtons(page, 'Menu', /^Daily/);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await pressButtons(page, 'Try it myself');
  const storedText = await readStorage();
  async function expectConcealed() {
    await expect(getVisibleElement(page, 'outcome')).toHaveText(
      'Set your shot, then play it',
    );
    await expect(page.getByTestId('route')).toHaveAttribute('d', 'M0 0');
    await expect(page.getByTestId(/^(scoring-mark|marker-|rest-)/)).toHaveCount(
      0,
    );
    await expect(getButton(page, 'Make it score')).toBeDisabled();
  }
  await expectConcealed();
  await pressButtons(page, 'Play');
  await expect(getVisibleElement(page, 'rest-cue')).toBeVisible();
  await expect(getVisibleElement(page, 'outcome')).not.toContainText(
    'Set your shot',
  );
  await pressButtons(page, 'Aim one step left');
  await expectConcealed();
  await pressButtons(page, 'Done');
  await page.getByRole('slider').click({position: {x: 250, y: 20}});
  await pressButtons(page, 'Make it score', 'Practice this path', 'End');
  await shareLayout(page, /^Link only/);
  await pressButtons(page, 'Next shot', 'Back');
  expect(await readStorage()).toBe(storedText);
});
