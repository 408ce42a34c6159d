import {test as baseTest, expect, type Page} from '@playwright/test';

/** Collects a page's uncaught errors and its console errors and warnings. */
export function collectPageErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(String(error.stack)));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Fails a test whose page logs an error or a warning that `expectedConsoleError` does not match. */
export const test = baseTest.extend<{expectedConsoleError: RegExp | null}>({
  expectedConsoleError: [null, {option: true}],
  async page({page, expectedConsoleError}, runTest) {
    const errors = collectPageErrors(page);
    await runTest(page);
    expect(errors.filter(error => !expectedConsoleError?.test(error))).toEqual(
      [],
    );
  },
});

export {expect};
