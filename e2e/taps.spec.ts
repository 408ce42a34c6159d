import type {Locator, Page} from '@playwright/test';
import {getPathRows, openApp} from './support/app';
import {getButton, pressButtons, waitForTapGuard} from './support/locators';
import {expectFigures} from './support/practice';
import {getCenter} from './support/table';
import {expect, test} from './support/test';

test.use({hasTouch: true});

/** Two taps with timestamps 120 ms apart, whatever the load. The second is delivered after `delayDelivery`. */
async function doubleTap(target: Locator, delayDelivery = async () => {}) {
  const page = target.page();
  await waitForTapGuard(page);
  const touchPoint = await getCenter(target);
  const session = await page.context().newCDPSession(page);
  const dispatchTap = (timestamp: number) =>
    Promise.all([
      session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [touchPoint],
        timestamp,
      }),
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      }),
    ]);
  const secondTapSeconds = Date.now() / 1000;
  await dispatchTap(secondTapSeconds - 0.12);
  await delayDelivery();
  await dispatchTap(secondTapSeconds);
  await waitForTapGuard(page);
}

function getTitle(page: Page) {
  return page.getByRole('heading').first();
}

test('a double tap navigates once, starts playback, and logs or undoes one attempt', async ({
  page,
}) => {
  await openApp(page);
  await doubleTap(getButton(page, 'Analyse'));
  await expect(getTitle(page)).toHaveText(/scoring path/);
  const pathRow = getPathRows(page).first();
  await doubleTap(getButton(pathRow, /^Play/));
  await expect(getButton(pathRow, /^(Pause|Replay)/)).toBeVisible();
  await doubleTap(getPathRows(page).getByRole('button').first());
  await doubleTap(getButton(page, 'Practice this path'));
  await expectFigures(page, 'Attempts: 0');

  await doubleTap(getButton(page, 'Made'));
  await doubleTap(getButton(page, 'Missed'));
  await expectFigures(page, 'Attempts: 2');
  await doubleTap(getButton(page, 'Undo'));
  await expectFigures(page, 'Attempts: 1');

  await test.step('the second tap is delivered after the guard interval', async () => {
    await doubleTap(getButton(page, 'Made'), async () => {
      await expectFigures(page, 'Attempts: 2');
      await waitForTapGuard(page);
    });
    await pressButtons(page, 'Missed');
    await expectFigures(page, 'Streak: 0', 'Attempts: 3');
  });

  await test.step('the keyboard is not guarded', async () => {
    await page.keyboard.press('Enter');
    await page.keyboard.press('Enter');
    await expectFigures(page, 'Attempts: 5');
  });

  await doubleTap(getButton(page, 'End'));
  await doubleTap(getButton(page, 'Back'));
  await expect(getTitle(page)).toHaveText(/scoring path/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap opens or closes a sheet once, and does not open the advertisement', async ({
  page,
  context,
}) => {
  await openApp(page);
  await page.getByTestId('banner').getByRole('link').waitFor();
  const sheet = page.getByRole('dialog');
  for (const [opener, action] of [
    ['Place balls', getButton(sheet, 'Cancel')],
    ['Save layout', getButton(sheet, 'Save')],
    ['Handicap 15', getButton(sheet, 'Done')],
    ['3-Cushion', sheet.getByRole('radio').last()],
  ] as const) {
    await doubleTap(getButton(page, opener));
    await doubleTap(action);
    await expect(sheet).toHaveCount(0);
  }

  await getButton(page, /^White ball/).press('Enter');
  await doubleTap(getButton(page, 'Done'));
  await expect(getButton(page, 'Analyse')).toBeVisible();
  await expect(sheet).toHaveCount(0);
  expect(context.pages()).toHaveLength(1);
});

test('a double tap advances onboarding by one step', async ({
  page,
  context,
}) => {
  await page.goto('/');
  for (const percentage of ['50', '75', '100']) {
    await doubleTap(getButton(page, 'Next'));
    await expect(page.getByRole('progressbar')).toHaveAttribute(
      'aria-valuenow',
      percentage,
    );
  }
  await doubleTap(getButton(page, 'Place balls'), () =>
    page.getByTestId('banner').getByRole('link').waitFor(),
  );
  await expect(getButton(page, 'Analyse')).toBeVisible();
  expect(context.pages()).toHaveLength(1);
});
