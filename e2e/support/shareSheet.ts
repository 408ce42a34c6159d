import type {Page} from '@playwright/test';
import {pressButtons} from './locators';

/** Shares in `format`, and returns the content of the browser's share sheet after closing it. */
export async function shareLayout(page: Page, format = /^Picture and link/) {
  await pressButtons(page, 'Share', format);
  return readShareSheet(page);
}

export async function readShareSheet(page: Page) {
  const sheet = page.getByRole('dialog', {name: 'Share sheet'});
  const link = await sheet.getByRole('link').innerText();
  const [picture] = await sheet.getByRole('img').all();
  const dataUrl = await picture?.getAttribute('src');
  await pressButtons(sheet, 'Close');
  await page.locator('[aria-busy="true"]').waitFor({state: 'detached'});
  return {
    link,
    png: dataUrl ? Buffer.from(dataUrl.split(',')[1], 'base64') : null,
  };
}
