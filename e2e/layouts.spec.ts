import {openApp} from './support/app';
import {getButton, getVisibleText, pressButtons} from './support/locators';
import {saveTableLayout} from './support/practice';
import {createLayout} from './support/table';
import {expect, test} from './support/test';

test('a layout is saved once, renamed, opened without changing the settings, and deleted', async ({
  page,
}) => {
  await openApp(page, {
    layout: createLayout([355, 355], [1420, 710], [2130, 1065]),
  });
  const rows = getButton(page, /3-Cushion · Large/);
  await saveTableLayout(page, 'First name');
  await saveTableLayout(page, '');
  await pressButtons(page, 'Save layout');
  await expect(page.getByRole('textbox')).toHaveValue('');
  await pressButtons(page, 'Close');
  await saveTableLayout(page, ' <b>Bank</b> ');
  await pressButtons(page, '3-Cushion');
  await page.getByRole('radio', {name: /4-Ball/}).click();

  await pressButtons(page, 'Menu', 'My layouts');
  await expect(rows).toHaveCount(1);
  await pressButtons(page, 'Rename <b>Bank</b>');
  await page.getByRole('textbox').fill('a'.repeat(61));
  await expect(
    getVisibleText(page, 'Use at most 60 characters.'),
  ).toBeVisible();
  const name = '뒤돌리기 $& %{count}';
  await page.getByRole('textbox').fill(name);
  await page.keyboard.press('Enter');

  await page.reload();
  await pressButtons(page, 'Menu', 'My layouts', `Delete ${name}`, 'Cancel');
  await rows.click();
  await getButton(page, 'Back to my table').waitFor();
  await page.reload();
  await expect(getVisibleText(page, name)).toBeVisible();
  await expect(
    getButton(page, /^White ball.*long 70 · short 30$/),
  ).toBeVisible();
  await expect(getButton(page, '3-Cushion')).toBeVisible();
  await pressButtons(page, 'Handicap 15', 'Find my handicap');
  await expect(getVisibleText(page, '3-Cushion handicap')).toBeVisible();
  await pressButtons(page, 'Back', 'Back to my table');
  await expect(getButton(page, '4-Ball')).toBeVisible();

  await pressButtons(page, 'Menu', 'My layouts', `Delete ${name}`, 'Delete');
  await expect(
    page.getByRole('heading', {name: 'No saved layouts'}),
  ).toBeVisible();
});
