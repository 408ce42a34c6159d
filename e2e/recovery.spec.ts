import {analyzeTable, getPathRows, openApp} from './support/app';
import {getButton, pressButtons} from './support/locators';
import {expect, test} from './support/test';

test.use({expectedConsoleProblem: /Injected render failure/});

test('a crashed screen leads back to the table as it was', async ({page}) => {
  await openApp(page);
  await pressButtons(page, 'My ball: White ball');
  await page.evaluate(() => {
    const {round} = Math;
    // Settings rounds the hall equivalent of handicap 15 while it renders.
    Math.round = value => {
      if (Math.abs(value - Math.sqrt(600)) < 1e-9) {
        throw new Error('Injected render failure');
      }
      return round(value);
    };
  });
  await pressButtons(page, 'Menu', 'Settings');
  await expect(page.getByRole('heading')).toHaveText('Something went wrong');
  await pressButtons(page, 'Back to the table');
  await expect(getButton(page, 'My ball: Yellow ball')).toBeVisible();
});

test('a double tap navigates once', async ({page}) => {
  await openApp(page);
  await analyzeTable(page);
  await getPathRows(page).getByRole('button').first().dblclick({delay: 20});
  await expect(page.getByRole('heading')).toHaveText(/^1 · /);
  await pressButtons(page, 'Back');
  await expect(page.getByRole('heading')).toHaveText(/scoring paths/);
});
