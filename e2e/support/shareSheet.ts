import type {Page} from '@playwright/test';
import {pressButtons} from './locators';

/** Waits for the browser's share sheet, reads what was shared and dismisses it. */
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
