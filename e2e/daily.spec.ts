import type {Page} from '@playwright/test';
import {analyzeTable, openApp, openPath} from './support/app';
import {getVisibleText, pressButtons} from './support/locators';
import {createStoredRecords} from './support/storedState';
import {expect, test} from './support/test';

const JANUARY_8_POSITIONS = [
  /^White ball\s*long 35 · short 17.5$/,
  /^Red ball\s*long 65 · short 20$/,
  /^Yellow ball\s*long 50 · short 7.5$/,
  /^Red ball\s*long 37.5 · short 32.5$/,
];

function getBallPositions(page: Page) {
  return page.getByRole('list', {name: 'Ball positions'}).getByRole('listitem');
}

function getStreak(page: Page) {
  return page.getByRole('group', {name: 'Daily streak'});
}

test('acceptance check 7: two devices on the same UTC date show identical coordinates, whatever their settings and time zones', async ({
  browser,
}) => {
  // The local date is January 7 on the first device and January 9 on the second.
  const devices = [
    {
      timezoneId: 'America/Los_Angeles',
      time: '2027-01-08T00:00:01Z',
      settings: {game: '3cushion', tableSize: 'large'},
      expectedPositions: JANUARY_8_POSITIONS.slice(0, 3),
      expectedReset: /^New layout tomorrow at 4:00\sPM$/,
    },
    {
      timezoneId: 'Asia/Seoul',
      time: '2027-01-08T23:59:00Z',
      settings: {
        game: '4ball',
        tableSize: 'small',
        handicaps: {'3cushion': 40, '4ball': 300},
      },
      expectedPositions: JANUARY_8_POSITIONS,
      expectedReset: /^New layout today at 9:00\sAM$/,
    },
  ];
  for (const {timezoneId, time, settings, ...device} of devices) {
    const page = await browser.newPage({timezoneId});
    await page.clock.setFixedTime(time);
    await openApp(page, {settings});
    await page.context().setOffline(true);
    await pressButtons(page, 'Menu', 'Daily');

    await expect(getVisibleText(page, 'Daily · Jan 8')).toBeVisible();
    await expect(getBallPositions(page)).toHaveText(device.expectedPositions);
    await expect(getVisibleText(page, device.expectedReset)).toBeVisible();
    await page.close();
  }
});

test('a first attempt after UTC midnight does not count for the expired layout, and a notice opens the new one', async ({
  page,
}) => {
  // Both times are just before a full minute, when the screen reads the clock again.
  await page.clock.setFixedTime('2027-01-07T23:59:59.500Z');
  await openApp(page, {
    entries: createStoredRecords({dailyRecords: [{id: '2027-01-06'}]}),
  });
  await pressButtons(page, 'Menu', 'Daily');
  await expect(getVisibleText(page, 'Daily · Jan 7')).toBeVisible();
  await expect(getStreak(page)).toHaveAccessibleName('Daily streak: 1');
  await analyzeTable(page);
  await openPath(page);
  await pressButtons(page, 'Practice this path');

  await page.clock.setFixedTime('2027-01-08T00:00:59.500Z');
  await expect(getVisibleText(page, /^A new daily layout/)).toBeVisible();
  await pressButtons(page, 'Missed', 'End', 'Back');
  await expect(getVisibleText(page, /^A new daily layout/)).toBeVisible();
  await pressButtons(page, 'Open');
  await expect(getBallPositions(page)).toHaveText(
    JANUARY_8_POSITIONS.slice(0, 3),
  );
  await expect(getStreak(page)).toHaveAccessibleName('Daily streak: 0');
  await expect(getVisibleText(page, /^Log one shot/)).toBeVisible();

  await analyzeTable(page);
  await openPath(page);
  await pressButtons(page, 'Practice this path', 'Made', 'End', 'Back', 'Back');
  await expect(getStreak(page)).toHaveAccessibleName('Daily streak: 1');
  await expect(getVisibleText(page, /^Played/)).toBeVisible();
});
