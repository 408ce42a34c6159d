import type {Page} from '@playwright/test';
import {openApp} from './support/app';
import {getButton, getVisibleText, pressButtons} from './support/locators';
import {expectFigures} from './support/practice';
import {expect, test} from './support/test';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

async function fillFields(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) {
    await getField(page, name).fill(text);
  }
}

test('acceptance check 8: 30/40 and 20/35 yield 0.667 and 17, which Settings shows once saved', async ({
  page,
}) => {
  await openApp(page);
  await pressButtons(page, 'Menu', 'Find my handicap');
  await expect(getButton(page, 'Save as my handicap')).toBeDisabled();
  await fillFields(page, {
    'Game 1: Points': '30',
    'Game 1: Innings': ' ４０ ',
    'Game 2: Points': '20',
  });

  const inningsError = getVisibleText(page, 'Enter a whole number, 1 to 9999.');
  await expect(inningsError).toBeHidden();
  await pressButtons(page, 'Save as my handicap');
  await expect(inningsError).toBeVisible();
  await fillFields(page, {'Game 2: Innings': '0'});
  await expect(inningsError).toBeVisible();
  await expectFigures(page, 'Average: –');

  await fillFields(page, {'Game 2: Innings': '35'});
  await expectFigures(
    page,
    'Average: 0.667',
    '3-Cushion handicap: 17',
    'In a Korean hall: 26',
  );
  await pressButtons(page, 'Back', 'Cancel', 'Save as my handicap', 'Settings');
  await expect(getField(page, '3-Cushion handicap')).toHaveValue('17');

  await page.reload();
  await expect(getButton(page, 'Handicap 17')).toBeVisible();
  await pressButtons(page, 'Menu', 'Find my handicap');
  await expect(getField(page, 'Game 2: Innings')).toHaveValue('35');
  await pressButtons(page, 'Remove game 1');
  await expectFigures(page, 'Average: 0.571');
  await pressButtons(page, ...Array(9).fill('Add a game'));
  await expect(page.getByRole('textbox')).toHaveCount(20);
  await expect(getButton(page, 'Add a game')).toBeHidden();
  await pressButtons(page, 'Back', 'Leave', 'Find my handicap');
  await expectFigures(page, 'Average: 0.667');
});

test('onboarding uses the 4-Ball handicap computed from caroms, also when it equals the stored one', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', {name: /4-Ball/}).click();
  await pressButtons(page, 'Next', 'Next', 'Find my handicap');
  await fillFields(page, {'Game 2: Caroms': '20', 'Game 2: Innings': '25'});
  await expectFigures(page, 'Average: 0.800', '4-Ball handicap: 200');
  await pressButtons(page, 'Save as my handicap');
  await expect(getField(page, '4-Ball handicap')).toHaveValue('200');

  await fillFields(page, {'4-Ball handicap': ''});
  await pressButtons(page, 'Find my handicap', 'Save as my handicap');
  await expect(getField(page, '4-Ball handicap')).toHaveValue('200');
  await expect(getButton(page, 'Next')).toBeEnabled();
});

test('only a confirmed, valid handicap is saved', async ({page}) => {
  await openApp(page);
  async function typeHandicap(text: string) {
    await fillFields(page, {'3-Cushion handicap': text[0]});
    await fillFields(page, {'3-Cushion handicap': text});
  }

  await pressButtons(page, 'Handicap 15');
  await typeHandicap('55');
  await expect(getButton(page, 'Done')).toBeDisabled();
  await pressButtons(page, 'Close', 'Handicap 15');
  await typeHandicap('22');
  await pressButtons(page, 'Done', 'Menu', 'Settings');

  await typeHandicap('60');
  await pressButtons(page, 'Back', 'Settings');
  await typeHandicap('30');
  await pressButtons(page, 'Back');
  await expect(getVisibleText(page, 'Your handicap stays 22.')).toBeVisible();
  await pressButtons(page, 'Cancel', 'Save', 'Back', 'Back');
  await expect(getButton(page, 'Handicap 30')).toBeVisible();
});
