import type {Page} from '@playwright/test';
import {analyzeTable, getPathRows, openApp, openPath} from './support/app';
import {
  getButton,
  getVisibleElement,
  getVisibleText,
  pressButtons,
} from './support/locators';
import {createLayout, getCenter} from './support/table';
import {expect, test} from './support/test';

/** Both object balls wait in the corner that the 50 − 30 = 20 bank runs to. */
const BANK_LAYOUT = createLayout([300, 160], [130, 1330], [210, 1345]);

function getRouteLabels(page: Page) {
  return getPathRows(page).evaluateAll(rows => rows.map(row => row.ariaLabel!));
}

/** Lets a test make the analysis threads hang or fail, by setting `threadMode` in the page. */
function interceptThreads(page: Page) {
  return page.addInitScript(() => {
    const {postMessage} = Worker.prototype;
    Worker.prototype.postMessage = function (...args) {
      if (globalThis.threadMode === 'fail') {
        this.dispatchEvent(
          new ErrorEvent('error', {message: 'Injected failure'}),
        );
      } else if (globalThis.threadMode !== 'hangAfterFirstRow') {
        postMessage.apply(this, args);
      } else if (!document.querySelector('[data-testid=path-row]')) {
        setTimeout(() => postMessage.apply(this, args), 120);
      }
    };
  });
}

async function startHangingAnalysis(page: Page) {
  await interceptThreads(page);
  await openApp(page);
  await page.evaluate("threadMode = 'hangAfterFirstRow'");
  await pressButtons(page, 'Analyse');
  await expect(getPathRows(page).first()).toBeVisible();
}

test('acceptance check 2: a known bank shot gets a ranked list with types and cushions', async ({
  page,
}) => {
  await openApp(page, {layout: BANK_LAYOUT});
  await analyzeTable(page);
  // The app marks an analysis that reaches its 10-second cap as partial instead.
  await expect(getVisibleText(page, 'Ranked for handicap 15')).toBeVisible();
  await expect(
    getVisibleText(page, 'Simulated estimates. Adjust for your table.'),
  ).toBeVisible();

  const rows = getPathRows(page);
  await expect(rows).toHaveText(
    [1, 2, 3, 4, 5].map(
      rank => new RegExp(`^${rank} .+\\d% · (Suits you|A stretch|Hard)`),
    ),
  );
  await expect(rows.getByTestId('path-type')).toHaveText(Array(5).fill(/\w+/));
  await expect(rows.getByTestId('path-cushions')).toHaveText(
    Array(5).fill(/^[LS]{3,}$/),
  );
  await expect(
    rows.filter({hasText: /Three-rail bank.*LSL/}).first(),
  ).toBeVisible();

  await pressButtons(page, 'Show 10 more');
  await expect(rows).toHaveCount(15);
});

test('acceptance check 3: going from handicap 10 to 40 reorders the paths', async ({
  page,
}) => {
  await openApp(page, {
    layout: BANK_LAYOUT,
    settings: {handicaps: {'3cushion': 10, '4ball': 100}},
  });
  await analyzeTable(page);
  const beginnerRoutes = await getRouteLabels(page);

  await pressButtons(page, 'Back', 'Handicap 10');
  await page.getByRole('textbox').fill('40');
  await pressButtons(page, 'Done');
  await analyzeTable(page);

  await expect(getVisibleText(page, 'Ranked for handicap 40')).toBeVisible();
  const expertRoutes = await getRouteLabels(page);
  expect([beginnerRoutes.length, expertRoutes.length]).toEqual([5, 5]);
  expect(expertRoutes).not.toEqual(beginnerRoutes);
});

test('the opening is explained, and one tap plays a row on the table', async ({
  page,
}) => {
  await openApp(page);
  await analyzeTable(page);
  await expect(getVisibleText(page, /^Opening shot/)).toBeVisible();
  await expect(getPathRows(page).first()).toContainText(
    /^1 Outside angleLong-short-long LSL\d/,
  );

  const cueBall = getVisibleElement(page, 'ball-cue');
  const startPosition = await getCenter(cueBall);
  const secondRow = getPathRows(page).nth(1);
  await pressButtons(secondRow, 'Play');
  await expect.poll(() => getCenter(cueBall)).not.toEqual(startPosition);
  await expect(getButton(secondRow, 'Pause')).toBeVisible();

  await openPath(page, 2);
  await expect(page.getByRole('heading')).toHaveText(/^3 · /);
  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Pause')).toBeHidden();
});

test('Cancel keeps the rows found so far, and a failed thread offers Retry', async ({
  page,
}) => {
  await startHangingAnalysis(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await pressButtons(page, 'Cancel');
  await expect(page.getByRole('alert')).toHaveText(/^Partial results/);
  await expect(getPathRows(page).first()).toBeVisible();

  await page.evaluate("threadMode = 'fail'");
  await pressButtons(page, 'Search again');
  await expect(page.getByRole('alert')).toHaveText(/didn't finish/);
  await page.evaluate("threadMode = 'normal'");
  await pressButtons(page, 'Retry');
  await expect(getVisibleText(page, 'Ranked for handicap 15')).toBeVisible();
});

test('an analysis that was left never shows for the next layout', async ({
  page,
}) => {
  await startHangingAnalysis(page);
  await pressButtons(page, 'Back', 'My ball: White ball');
  await page.evaluate("threadMode = 'normal'");
  await analyzeTable(page);

  const routes = await getRouteLabels(page);
  expect(routes.length).toBeGreaterThan(0);
  expect(
    routes.filter(
      route => route.includes('yellow') || !route.includes('white'),
    ),
  ).toEqual([]);
});

test('with no scoring path, the safety is offered and plays', async ({
  page,
}) => {
  // The opponent's ball seals one red in the corner.
  await openApp(page, {
    layout: createLayout(
      [2000, 700],
      [32.75, 32.75],
      [79.1, 79.1],
      [2500, 300],
    ),
  });
  await analyzeTable(page);
  await expect(getVisibleText(page, 'No scoring path found')).toBeVisible();
  await expect(getPathRows(page)).toHaveText([/^Safety/]);
  await openPath(page);
  const cueBall = getVisibleElement(page, 'ball-cue');
  const startPosition = await getCenter(cueBall);
  await pressButtons(page, 'Play');
  await expect.poll(() => getCenter(cueBall)).not.toEqual(startPosition);
});
