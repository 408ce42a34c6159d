import type {Page} from '@playwright/test';
import {getVisibleElement, pressButtons} from './locators';
import {createStoredState, type StoredStateOptions} from './storedState';

interface OpenAppOptions extends StoredStateOptions {
  /** Further localStorage entries. */
  entries?: Record<string, string>;
  /** The address, with the query that configures the stand-ins. */
  url?: string;
}

/** Opens Table as an onboarded user. A reload keeps what the app has stored since. */
export async function openApp(
  page: Page,
  {entries, url = '/', ...options}: OpenAppOptions = {},
) {
  await page.addInitScript(
    initialEntries => {
      if (location.protocol === 'http:' && localStorage.length === 0) {
        Object.assign(localStorage, initialEntries);
      }
    },
    {...createStoredState(options), ...entries},
  );
  await page.goto(url);
  await getVisibleElement(page, 'table').waitFor();
}

/** Presses Analyse and waits for the final list. */
export async function analyzeTable(page: Page) {
  await pressButtons(page, 'Analyse');
  await getVisibleElement(page, 'results-toolbar').waitFor();
}

export function getPathRows(page: Page) {
  return getVisibleElement(page, 'path-row');
}

/** Opens Path detail from Results. */
export async function openPath(page: Page, rowIndex = 0) {
  await getPathRows(page).nth(rowIndex).getByRole('button').first().click();
  await page.getByRole('slider').waitFor();
}
