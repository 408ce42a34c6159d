import {openApp} from './support/app';
import {getButton, pressButtons} from './support/locators';
import {expect, test} from './support/test';

// If another update is pending, React also reports the injected error as the cause of its own.
test.use({
  expectedConsoleError:
    /Injected render failure|error during concurrent rendering/,
});

test('a crashed screen returns to the table as it was', async ({page}) => {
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
