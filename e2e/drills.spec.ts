import type {Page} from '@playwright/test';
import {analyzeTable, getPathRows, openApp, openPath} from './support/app';
import {
  getButton,
  getVisibleElement,
  getVisibleText,
  pressButtons,
} from './support/locators';
import {expectFigures} from './support/practice';
import {createStoredRecords} from './support/storedState';
import {createLayout, getCenter, getDrawnPosition} from './support/table';
import {expect, test} from './support/test';

const OWN_LAYOUT = createLayout([400, 300], [1500, 900], [2500, 1200]);

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, exact: true});
}

/** From a problem, logs `results` in one session and returns to the problem. */
async function practiceProblem(page: Page, results: string[]) {
  await analyzeTable(page);
  await expect(getPathRows(page).first()).toContainText('Outside angle');
  await openPath(page);
  await pressButtons(page, 'Practice this path', ...results);
  await pressButtons(page, 'End', 'Back', 'Back');
}

test("acceptance check 5: three in a row earn two stars and five earn three, and the user's own table is unchanged", async ({
  page,
}) => {
  await openApp(page, {layout: OWN_LAYOUT});
  await pressButtons(page, 'Menu', 'Drills');
  await pressButtons(page, 'Problem 1, Outside angle, 0 of 3 stars');
  const stars = page.getByRole('img', {name: 'of 3 stars'});

  await practiceProblem(page, Array(3).fill('Made'));
  await expect(stars).toHaveAccessibleName('2 of 3 stars');
  await practiceProblem(page, ['Missed', ...Array(5).fill('Made')]);
  await expect(stars).toHaveAccessibleName('3 of 3 stars');
  await pressButtons(page, 'Back');
  await expect(getButton(page, /^Problem 1, .*3 of 3 stars/)).toBeVisible();

  await page.reload();
  for (const {id, x, y} of OWN_LAYOUT.balls) {
    await expect
      .poll(() => getDrawnPosition(page, id))
      .toEqual({x: expect.closeTo(x, 0), y: expect.closeTo(y, 0)});
  }
  await pressButtons(page, 'Menu', 'Drills');
  await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Beginner 3/60',
  );
});

test('Drills opens on the highest started level, then on the level last used, and a problem is locked and links to the adjacent ones', async ({
  page,
}) => {
  await openApp(page, {
    settings: {game: '4ball'},
    entries: createStoredRecords({
      drillProgress: [
        {id: '4ball-intermediate-2', bestRun: 1},
        {id: '3cushion-advanced-1', bestRun: 5},
      ],
    }),
  });
  await pressButtons(page, 'Menu', 'Drills');
  await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Intermediate 1/60',
  );
  for (const name of ['Intermediate', 'Beginner', 'Advanced']) {
    await page.getByRole('tab', {name}).click();
    await expect(
      page.getByRole('tabpanel', {name}).getByRole('button'),
    ).toHaveCount(20);
  }

  await pressButtons(page, /^Problem 20,/);
  await expect(getButton(page, 'Next problem')).toBeDisabled();
  await expect(page.getByRole('img', {name: / ball, /})).toHaveCount(4);
  const cueBall = getVisibleElement(page, 'ball-cue');
  const center = await getCenter(cueBall);
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await page.mouse.move(center.x, center.y - 40, {steps: 5});
  await page.mouse.up();
  expect(await getCenter(cueBall)).toEqual(center);

  await pressButtons(page, 'Back', /^Problem 1,/, 'Previous problem');
  await expect(getHeading(page, 'Intermediate 20')).toBeVisible();
  await pressButtons(page, 'Next problem', 'Next problem');
  await expect(getHeading(page, 'Advanced 2')).toBeVisible();

  await page.reload();
  await pressButtons(page, 'Menu', 'Drills');
  await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Advanced 0/60',
  );
});

test("a drill's Practice reports an untaught path, rewinds after playback, and opens the next drill in one tap", async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page);
  await pressButtons(page, 'Menu', 'Drills', /^Problem 1,/);
  await analyzeTable(page);
  await getPathRows(page)
    .filter({hasNotText: 'Outside angle'})
    .getByRole('button')
    .first()
    .click();
  await pressButtons(page, 'Practice this path', 'Made');
  const notice = getVisibleText(page, /^This is not the path/);
  await expect(notice).toBeVisible();

  const getCueBallCenter = () => getCenter(getVisibleElement(page, 'ball-cue'));
  const startCenter = await getCueBallCenter();
  await pressButtons(page, 'Play');
  await expect.poll(getCueBallCenter).not.toEqual(startCenter);
  await expect(async () => {
    await page.clock.fastForward(30_000);
    expect(await getCueBallCenter()).toEqual(startCenter);
  }).toPass();

  await pressButtons(page, 'Next drill');
  await expectFigures(page, 'Attempts: 0');
  await expect(notice).toHaveCount(0);
  await pressButtons(page, 'End');
  await expect(getHeading(page, 'Beginner 2')).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(getButton(page, /^Problem 1, .*1 of 3 stars/)).toBeVisible();
});
