import type {Page} from '@playwright/test';
import {analyzeTable, openPath} from './app';
import {pressButtons} from './locators';
import {expect} from './test';

/** Opens Practice on the best path of the table that is shown. */
export async function startPractice(page: Page) {
  await analyzeTable(page);
  await openPath(page);
  await pressButtons(page, 'Practice this path');
}

/** Each figure is given as "Label: value". */
export async function expectFigures(page: Page, ...figures: string[]) {
  for (const name of figures) {
    await expect(page.getByRole('group', {name, exact: true})).toBeVisible();
  }
}

/** Saves the layout on Table. */
export async function saveTableLayout(page: Page, name: string) {
  await pressButtons(page, 'Save layout');
  await page.getByRole('textbox', {name: 'Name (optional)'}).fill(name);
  await pressButtons(page, 'Save');
}
