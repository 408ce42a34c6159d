import {test as baseTest, expect, type Page} from '@playwright/test';

/** Collects a page's uncaught errors and its console errors and warnings. */
export function collectPageProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(String(error.stack)));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  return problems;
}

/** Fails a test whose page logs an error or a warning that `expectedConsoleProblem` does not match. */
export const test = baseTest.extend<{expectedConsoleProblem: RegExp | null}>({
  expectedConsoleProblem: [null, {option: true}],
  async page({page, expectedConsoleProblem}, runTest) {
    const problems = collectPageProblems(page);
    await runTest(page);
    expect(
      problems.filter(problem => !expectedConsoleProblem?.test(problem)),
    ).toEqual([]);
  },
});

export {expect};
