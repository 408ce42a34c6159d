import type {Page} from '@playwright/test';
import {analyzeLayout, TOP_PATH_COUNT} from '@/engine';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {describeTip} from '@/i18n/advice/describeCueAction';
import {getPathTitle} from '@/i18n/advice/describePath';
import {formatEstimate} from '@/i18n/advice/describeRating';
import {createTranslator} from '@/i18n/translator';
import {analyzeTable, getPathRows, openApp, openPath} from './support/app';
import {
  getButton,
  getVisibleElement,
  getVisibleText,
  pressButtons,
} from './support/locators';
import {createLayout, getCenter} from './support/table';
import {expect, test} from './support/test';

const t = createTranslator('en');

/** Both object balls are in the corner at the end of the 50 − 30 = 20 bank. */
const BANK_LAYOUT = createLayout([300, 160], [130, 1330], [210, 1345]);

function getRouteLabels(page: Page) {
  return getPathRows(page).evaluateAll(rows => rows.map(row => row.ariaLabel!));
}

/** The page's `threadMode` makes the analysis threads fail, or hang until `resumeThreads()`. */
function interceptThreads(page: Page) {
  return page.addInitScript(() => {
    const {postMessage} = Worker.prototype;
    const deferredTasks = [];
    globalThis.resumeThreads = () => {
      globalThis.threadMode = 'normal';
      deferredTasks.forEach(postTask => postTask());
    };
    Worker.prototype.postMessage = function (...args) {
      const postTask = () => postMessage.apply(this, args);
      if (globalThis.threadMode === 'fail') {
        this.dispatchEvent(
          new ErrorEvent('error', {message: 'Injected failure'}),
        );
      } else if (globalThis.threadMode !== 'hangAfterFirstRow') {
        postTask();
      } else if (document.querySelector('[data-testid=path-row]')) {
        deferredTasks.push(postTask);
      } else {
        setTimeout(postTask, 120);
      }
    };
  });
}

async function startHangingAnalysis(page: Page, options = {}) {
  await interceptThreads(page);
  await openApp(page, options);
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
  await expect(getVisibleText(page, /^Simulated estimates/)).toBeVisible();

  const rows = getPathRows(page);
  const topPaths = analyzeLayout({
    layout: BANK_LAYOUT,
    profile: createTableProfile(BANK_LAYOUT),
    handicap: 15,
  }).paths.slice(0, TOP_PATH_COUNT);
  await expect(rows.getByTestId('path-title')).toHaveText(
    topPaths.map(path => `${path.rank} ${getPathTitle(t, path)}`),
  );
  await expect(rows.getByTestId('path-rating')).toContainText(
    topPaths.map(({rating}) => formatEstimate(rating.successEst)),
  );
  await expect(rows.getByTestId('path-cushions')).toHaveText(
    topPaths.map(({cushions}) =>
      cushions.map(kind => kind[0].toUpperCase()).join(''),
    ),
  );
  await expect(rows.getByTestId('path-type')).toContainText(['Bank']);
  await expect(getVisibleElement(page, 'instruction-summary')).toContainText(
    describeTip(t, topPaths[0]),
  );

  await test.step('further rows are rated, and a filter narrows them', async () => {
    await pressButtons(page, 'Show 10 more');
    await expect(rows.getByTestId('path-rating')).toHaveCount(15);
    await pressButtons(page, 'Filter paths');
    await page.getByRole('checkbox', {name: 'Yellow'}).click();
    await page.getByRole('checkbox', {name: /^3\scushions/}).click();
    await pressButtons(page, /^Show \d+ paths?/);
    await expect(getVisibleText(page, 'Rating…')).toHaveCount(0);
    for (const row of await rows.all()) {
      await expect(row.getByTestId('path-contact')).toHaveText(/yellow/i);
      await expect(row.getByTestId('path-cushions')).toHaveText(/^[LS]{3}$/);
    }
    await expect(rows).not.toHaveCount(0);
  });
});

test('acceptance check 3: going from handicap 10 to 40 reorders the paths', async ({
  page,
}) => {
  await openApp(page, {
    layout: BANK_LAYOUT,
    settings: {handicaps: {'3cushion': 10, '4ball': 100}},
  });
  await analyzeTable(page);
  // At handicap 10 the chance is low, so a safety precedes the ranked rows.
  const [safetyRoute, ...beginnerRoutes] = await getRouteLabels(page);
  expect(safetyRoute).toMatch(/^Safety/);

  await pressButtons(page, 'Back', 'Handicap 10');
  await page.getByRole('textbox').fill('40');
  await pressButtons(page, 'Done');
  await analyzeTable(page);

  await expect(getVisibleText(page, 'Ranked for handicap 40')).toBeVisible();
  const expertRoutes = await getRouteLabels(page);
  expect([beginnerRoutes.length, expertRoutes.length]).toEqual([5, 5]);
  expect(expertRoutes).not.toEqual(beginnerRoutes);
});

test('the opening is explained, and a double tap on Play plays a row', async ({
  page,
}) => {
  await openApp(page);
  await analyzeTable(page);
  await expect(getVisibleText(page, /^Opening shot/)).toBeVisible();

  const cueBall = getVisibleElement(page, 'ball-cue');
  const startPosition = await getCenter(cueBall);
  const secondRow = getPathRows(page).nth(1);
  await getButton(secondRow, 'Play').dblclick();
  await expect.poll(() => getCenter(cueBall)).not.toEqual(startPosition);
  await expect(getButton(secondRow, 'Pause')).toBeVisible();

  await openPath(page, 2);
  await expect(page.getByRole('heading')).toHaveText(/^3 · /);
  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Pause')).toBeHidden();
});

test('rows do not change during a press, which opens the path that its row showed', async ({
  page,
}) => {
  await startHangingAnalysis(page, {layout: BANK_LAYOUT});
  const routes = await getRouteLabels(page);
  await getPathRows(page).first().getByTestId('path-title').hover();
  await page.mouse.down();
  await page.evaluate('resumeThreads()');
  await page.waitForTimeout(2000);
  expect(await getRouteLabels(page)).toEqual(routes);
  await page.mouse.up();
  await page.getByRole('slider').first().waitFor();
  await expect(page.getByRole('img', {name: routes[0]})).toBeVisible();

  await pressButtons(page, 'Back');
  await expect.poll(() => getRouteLabels(page)).not.toEqual(routes);
});

test('a row played during the search leaves a listed path on the table', async ({
  page,
}) => {
  await startHangingAnalysis(page, {layout: BANK_LAYOUT});
  await expect(getPathRows(page).first()).not.toContainText('%');
  await pressButtons(getPathRows(page).last(), 'Play');
  await page.evaluate('resumeThreads()');
  await getVisibleElement(page, 'results-toolbar').waitFor();
  expect(await getRouteLabels(page)).toContain(
    await page.getByRole('img', {name: /touches/}).getAttribute('aria-label'),
  );
});

test('Next shot opens further Results, and Back returns to the unchanged list and Try it myself', async ({
  page,
}) => {
  await openApp(page, {layout: BANK_LAYOUT});
  await analyzeTable(page);
  const routes = await getRouteLabels(page);
  await openPath(page);
  await pressButtons(page, 'Next shot');
  await getVisibleElement(page, 'results-toolbar').waitFor();
  expect(await getRouteLabels(page)).not.toEqual(routes);
  await openPath(page);
  await pressButtons(page, 'Back', 'Back', 'Back');
  await expect.poll(() => getRouteLabels(page)).toEqual(routes);
  await pressButtons(page, 'Try it myself');
  await expect(page.getByRole('heading').first()).toHaveText('Try it myself');
});

test('Cancel keeps and rates the rows found so far, and a failed thread offers Retry', async ({
  page,
}) => {
  await startHangingAnalysis(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await pressButtons(page, 'Cancel');
  await expect(page.getByRole('alert')).toHaveText(/^Partial results/);
  await expect(getPathRows(page).first()).toContainText('%');

  await page.evaluate("threadMode = 'fail'");
  await pressButtons(page, 'Search again');
  await expect(page.getByRole('alert')).toHaveText(/didn't finish/);
  await page.evaluate("threadMode = 'normal'");
  await pressButtons(page, 'Retry');
  await expect(getVisibleText(page, 'Ranked for handicap 15')).toBeVisible();
});

test('the result of an abandoned analysis is not shown for the next layout', async ({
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
  // The opponent's ball blocks every line to the red in the corner.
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
