import type {Locator, Page} from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

export async function pressButtons(
  scope: Page | Locator,
  ...names: (string | RegExp)[]
) {
  for (const name of names) {
    await getButton(scope, name).click();
  }
}

/** Covered screens stay in the document, so text and test ids need this filter; roles do not. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function getVisibleElement(page: Page, testId: string) {
  return page.getByTestId(testId).filter({visible: true});
}

/** Needed before raw mouse or touch input at the last tap's position. Locator actions wait by themselves. */
export function waitForTapGuard(page: Page) {
  return page.getByTestId('tap-shield').first().waitFor({state: 'detached'});
}
