import {openApp} from './support/app';
import {getButton, pressButtons} from './support/locators';
import {expectFigures, startPractice} from './support/practice';
import {expect, test} from './support/test';

test.use({timezoneId: 'Asia/Seoul'});

test('acceptance check 6: Made, Made, Missed, Made is a streak of 1 and a best run of 2', async ({
  page,
}) => {
  await page.clock.install({time: '2027-01-08T12:00:00+09:00'});
  await openApp(page);
  await startPractice(page);
  await expect(page.getByRole('listitem')).toHaveText([
    /White ball.*long 60 · short 25.1/,
    /Red ball.*long 20 · short 20/,
    /Yellow ball.*long 60 · short 20/,
  ]);
  await pressButtons(page, 'Play', 'Pause');

  await test.step('a session whose only attempt is undone leaves nothing', async () => {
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
    await expect(page.getByRole('listitem')).toHaveText(
      /80%.*4 of 5 made.*Weakest/,
    );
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
