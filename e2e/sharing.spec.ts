import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {appendChecksum} from '@/domain/share/base36';
import {encodeShareCode} from '@/domain/share/shareCode';
import {getAppLink} from '@/domain/share/shareLink';
import {analyzeTable, openApp, openPath} from './support/app';
import {getVisibleText, pressButtons} from './support/locators';
import {readShareSheet} from './support/shareSheet';
import {collectPageErrors, expect, test as baseTest} from './support/test';

const THREE_CUSHION_LAYOUT = {
  game: '3cushion',
  tableSize: 'medium',
  cueColor: 'yellow',
  balls: [
    {id: 'cue', x: 640, y: 410},
    {id: 'obj1', x: 1850, y: 930},
    {id: 'obj2', x: 330, y: 1010},
  ],
};

const FOUR_BALL_LAYOUT = {
  ...THREE_CUSHION_LAYOUT,
  game: '4ball',
  tableSize: 'small',
  balls: [...THREE_CUSHION_LAYOUT.balls, {id: 'red2', x: 2100, y: 700}],
};

/** `recipient` is a second device. */
const test = baseTest.extend<{recipient: Page}>({
  async recipient({browser}, runTest) {
    const page = await browser.newPage();
    const errors = collectPageErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
    await page.close();
  },
});

/** Each visible ball's colour and edge numbers. */
async function readBalls(page: Page) {
  const balls = page.getByLabel(/ball, .*long \d/).filter({visible: true});
  await balls.first().waitFor();
  return balls.evaluateAll(elements => elements.map(ball => ball.ariaLabel));
}

function sendLinkToRunningApp(page: Page, link: string) {
  return page.evaluate(hash => (location.hash = hash), link);
}

test('acceptance check 10: offline, a link alone is shared, and it opens the same layout on a second device', async ({
  page,
  recipient,
}) => {
  await openApp(page, {layout: FOUR_BALL_LAYOUT, language: 'en'});
  const senderBalls = await readBalls(page);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await pressButtons(page, 'Share');
  const {link, png} = await readShareSheet(page);
  expect(png).toBeNull();
  expect(link).toMatch(/^http:\S+\/pages\/[0-9a-z]+$/);

  // The second device is a fresh install, so the link waits for onboarding.
  await recipient.goto(`/#${link}/?fbclid=IwAR0.`);
  await pressButtons(recipient, 'Next', 'Next', 'Next', 'Place balls');
  await expect(getVisibleText(recipient, 'Shared layout')).toBeVisible();
  await expect(getVisibleText(recipient, /^Sender's path 1: /)).toBeVisible();
  expect(await readBalls(recipient)).toEqual(senderBalls);
});

test("online, the picture is shared too, and the link's page leads to the sender's route", async ({
  page,
  recipient,
}) => {
  await openApp(page, {layout: THREE_CUSHION_LAYOUT});
  const senderBalls = await readBalls(page);
  await analyzeTable(page);
  await openPath(page, 1);
  const heading = await page.getByRole('heading').first().innerText();
  const pathTitle = heading.replace('2 · ', '');
  await pressButtons(page, 'Share');
  const {link, png} = await readShareSheet(page);
  expect(await sharp(png).metadata()).toMatchObject({width: 1200, height: 960});
  const [red, , blue] = (await sharp(png).stats()).channels;
  expect(blue.mean).toBeGreaterThan(red.mean + 30);

  await openApp(recipient);
  await recipient.goto(link);
  await expect(recipient.getByRole('heading')).toHaveText(pathTitle);
  const previewUrl = await recipient
    .locator('meta[property="og:image"]')
    .getAttribute('content');
  const preview = await (await recipient.request.get(previewUrl)).body();
  const [sharedPixels, storedPixels] = await Promise.all(
    [png, preview].map(image => sharp(image).raw().toBuffer()),
  );
  expect(storedPixels.equals(sharedPixels)).toBe(true);

  await recipient.getByRole('link', {name: 'Open in Caromline'}).click();
  await expect(
    getVisibleText(recipient, `Sender's path 2: ${pathTitle}`),
  ).toBeVisible();
  await pressButtons(recipient, 'Open');
  await expect(
    getVisibleText(recipient, /^The shared path is number \d+/),
  ).toBeVisible();
  await pressButtons(recipient, 'Back');
  expect(await readBalls(recipient)).toEqual(senderBalls);
});

test('a link to the running app leaves the table alone until Open is pressed', async ({
  page,
}) => {
  await openApp(page, {url: '/?backend=none'});
  const ownBalls = await readBalls(page);
  const link = getAppLink(encodeShareCode({layout: FOUR_BALL_LAYOUT}));

  for (const [badLink, message] of [
    [link.slice(0, -3), 'incomplete or was changed'],
    [link.replace('layout/17', 'layout/16'), 'incomplete or was changed'],
    [getAppLink(appendChecksum('2future')), 'newer version of Caromline'],
  ]) {
    await sendLinkToRunningApp(page, badLink);
    await expect(page.getByRole('dialog')).toContainText(message);
    await pressButtons(page, 'Close');
  }

  await sendLinkToRunningApp(page, link);
  await pressButtons(page, 'Save');
  await page.getByRole('textbox').fill('From Minh');
  await pressButtons(page.getByRole('dialog'), 'Save');
  const sharedBalls = await readBalls(page);
  await pressButtons(page, 'Back');
  expect(await readBalls(page)).toEqual(ownBalls);

  await pressButtons(page, 'Menu', 'My layouts');
  await expect(getVisibleText(page, 'From Minh')).toBeVisible();
  await sendLinkToRunningApp(page, link);
  await pressButtons(page, 'Open');
  expect(await readBalls(page)).toEqual(sharedBalls);

  await test.step('a build with no backend shares the picture and a caromline:// link', async () => {
    await pressButtons(page, 'Share');
    expect(await readShareSheet(page)).toEqual({
      link: expect.stringContaining(link.slice(0, -6)),
      png: expect.any(Buffer),
    });
  });
});
