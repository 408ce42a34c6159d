import {version} from '../package.json';
import {openApp} from './support/app';
import {getButton, getVisibleText, pressButtons} from './support/locators';
import {expect, test} from './support/test';

const SECONDARY_TEXT_COLOR = {
  normal: 'rgb(155, 155, 155)',
  highContrast: 'rgb(228, 228, 228)',
};

test('acceptance check 12: high contrast follows the device unless the toggle overrides it', async ({
  page,
}) => {
  await page.emulateMedia({contrast: 'more'});
  await openApp(page);
  await pressButtons(page, 'Menu', 'Settings');
  const secondaryText = getVisibleText(page, '2840 × 1420 mm');
  await expect(secondaryText).toHaveCSS(
    'color',
    SECONDARY_TEXT_COLOR.highContrast,
  );

  await page.getByRole('radio', {name: 'Off'}).click();
  await expect(secondaryText).toHaveCSS('color', SECONDARY_TEXT_COLOR.normal);

  await page.getByRole('radio', {name: 'System'}).click();
  await expect(secondaryText).toHaveCSS(
    'color',
    SECONDARY_TEXT_COLOR.highContrast,
  );
  await page.emulateMedia({contrast: 'no-preference'});
  await expect(secondaryText).toHaveCSS('color', SECONDARY_TEXT_COLOR.normal);
});

test('each game keeps its own handicap, and About shows the version', async ({
  page,
}) => {
  await openApp(page);
  await pressButtons(page, 'Menu', 'Settings', 'Increase');
  await page.getByRole('radio', {name: /4-Ball/}).click();
  await expect(page.getByRole('textbox')).toHaveValue('100');
  await pressButtons(page, 'Increase');
  await expect(page.getByRole('textbox')).toHaveValue('120');
  await page.getByRole('radio', {name: /3-Cushion/}).click();
  await expect(page.getByRole('textbox')).toHaveValue('16');

  await pressButtons(page, 'Back', 'About');
  await expect(getVisibleText(page, `Version ${version}`)).toBeVisible();
  await expect(page.getByRole('link', {name: /Open Font License/})).toHaveCount(
    2,
  );
});

for (const [locale, expectedLabel] of [
  ['ko-KR', '길 찾기'],
  ['vi-VN', 'Tìm đường bi'],
  ['tr-TR', 'Analyse'],
]) {
  test.describe(locale, () => {
    test.use({locale});
    test('the app follows the device language, with English for any other', async ({
      page,
    }) => {
      await openApp(page);
      await expect(getButton(page, expectedLabel)).toBeVisible();
    });
  });
}
