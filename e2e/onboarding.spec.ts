import {
  getButton,
  getVisibleElement,
  getVisibleText,
  pressButtons,
} from './support/locators';
import {expect, test} from './support/test';

test('acceptance check 1: onboarding ends with three balls on their spots and no saved layouts', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', {name: /3-Cushion/}).click();
  await pressButtons(page, 'Next');
  await page.getByRole('radio', {name: 'Medium 2540 × 1270 mm'}).click();
  await pressButtons(page, 'Next');

  await page.getByRole('textbox').fill('99');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a whole number from 5 to 50.',
  );
  await expect(getButton(page, 'Next')).toBeDisabled();
  await page.getByRole('textbox').fill(' ２０ ');
  await expect(
    getVisibleText(page, 'Average 0.800 · about 28 in a Korean hall'),
  ).toBeVisible();
  await pressButtons(page, 'Next');

  await expect(getVisibleElement(page, 'table')).toBeVisible();
  await expect(page.getByTestId(/^ball-/)).toHaveCount(0);
  await pressButtons(page, 'Place balls');

  await expect(page.getByTestId(/^ball-/)).toHaveCount(3);
  await page.reload();
  for (const name of [
    'White ball, My ball, long 60 · short 25.1',
    'Red ball, long 20 · short 20',
    'Yellow ball, long 60 · short 20',
    '3-Cushion',
    'Medium',
    'Handicap 20',
  ]) {
    await expect(getButton(page, name)).toBeVisible();
  }
  await pressButtons(page, 'Menu', 'My layouts');
  await expect(
    page.getByRole('heading', {name: /No saved layouts/}),
  ).toBeVisible();
});
