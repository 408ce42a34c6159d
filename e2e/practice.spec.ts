import {openApp} from './support/app';
import {getButton, getVisibleText, pressButtons} from './support/locators';
import {expectFigures, startPractice} from './support/practice';
import {createStoredRecords} from './support/storedState';
import {expect, test} from './support/test';

test.use({timezoneId: 'Asia/Seoul'});

test('acceptance check 6: Made, Made, Missed, Made is a streak of 1 and a best run of 2', async ({
  page,
}) => {
  await page.clock.install({time: '2027-01-08T12:00:00+09:00'});
  await openApp(page);
  await startPractice(page);
  for (const name of [
    'White ball, long 60 · short 25.1',
    'Red ball, long 20 · short 20',
    'Yellow ball, long 60 · short 20',
  ]) {
    await expect(page.getByRole('listitem', {name})).toBeInViewport({ratio: 1});
  }
  await pressButtons(page, 'Play', 'Pause');

  await test.step('a session whose only attempt is undone is not stored', async () => {
    await pressButtons(page, 'Missed', 'Undo');
    await expect(getButton(page, 'Undo')).toBeDisabled();
    await pressButtons(page, 'End', 'Practice this path');
    await expectFigures(page, 'Attempts: 0');
  });

  await pressButtons(page, 'Made', 'Made', 'Missed', 'Made');
  await expectFigures(page, 'Streak: 1', 'Best run: 2', 'Attempts: 4');

  await test.step('a run ends with its session', async () => {
    await pressButtons(page, 'End', 'Practice this path', 'Made');
    await expectFigures(page, 'Streak: 1', 'Best run: 1', 'Attempts: 1');
  });

  await test.step('My practice has every attempt after a kill', async () => {
    await page.reload();
    await pressButtons(page, 'Menu', 'My practice');
    await expectFigures(page, 'Shots today: 5', 'Day streak: 1');
    await expect(page.getByRole('listitem')).toHaveText(/4 of 5 made80%/);
    await page.clock.fastForward('13:00:00');
    await expectFigures(page, 'Shots today: 0', 'Day streak: 1');
  });

  await test.step('deleting the layout removes its attempts and keeps the streak', async () => {
    await pressButtons(page, 'Back', 'My layouts', /^Delete Jan 8/);
    await expect(page.getByRole('dialog')).toContainText(
      'its 5 practice attempts',
    );
    await pressButtons(page, 'Delete', 'Back', 'My practice');
    await expect(
      page.getByRole('heading', {name: 'No practice yet'}),
    ).toBeVisible();
    await expectFigures(page, 'Day streak: 1');
    await pressButtons(page, 'Open the Daily layout');
    await expect(page.getByRole('heading', {name: /^Daily/})).toBeVisible();
  });
});

test('My practice splits a path type into its routes, one game at a time, and opens the drills of the weakest', async ({
  page,
}) => {
  const sessions = [
    ['3cushion', 'longShortLong', 'outsideAngle', '1'.repeat(15)],
    ['3cushion', 'longShortLong', 'sideAngle', '0'.repeat(10)],
    ['4ball', 'other', 'thinHit', '11111'],
  ].map(([game, pathType, shotPattern, outcomes]) => ({
    id: shotPattern,
    layoutId: 'daily:2027-01-01',
    game,
    pathType,
    shotPattern,
    startedAt: '2027-01-01T00:00:00.000Z',
    bestRun: 0,
    groups: [
      {
        date: '2027-01-01',
        outcomes,
        elapsedSeconds: Array(outcomes.length).fill(0),
      },
    ],
  }));
  await openApp(page, {
    entries: createStoredRecords({sessions, attempts: sessions}),
  });
  await pressButtons(page, 'Menu', 'My practice');
  const categories = page.getByRole('listitem');
  await expect(categories).toHaveText([
    /15 of 25 made60%Side angle0 of 10 madeWeakest0%.*Outside angle15 of 15 made100%$/,
  ]);

  await page.getByRole('radio', {name: '4-Ball'}).click();
  await expect(categories).toHaveText(['Thin hit5 of 5 made100%']);

  await page.getByRole('radio', {name: '3-Cushion'}).click();
  await pressButtons(page, 'Drills: Side angle');
  await expect(getButton(page, 'Next problem')).toBeVisible();
  await expect(getVisibleText(page, 'Side angle')).toBeVisible();

  await startPractice(page);
  await pressButtons(page, 'Made', 'End', 'Back', 'Back', 'Back');
  await expectFigures(page, 'Shots today: 1');
});
