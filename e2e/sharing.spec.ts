import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {getTaughtSeed} from '@/domain/drills/course';
import {appendChecksum} from '@/domain/share/base36';
import {decodeShareCode, encodeShareCode} from '@/domain/share/shareCode';
import {extractShareCode, getAppLink} from '@/domain/share/shareLink';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {analyzeTable, getPathRows, openApp} from './support/app';
import {
  getButton,
  getVisibleElement,
  getVisibleText,
  pressButtons,
} from './support/locators';
import {expectFigures, startPractice} from './support/practice';
import {shareLayout} from './support/shareSheet';
import {getCenter} from './support/table';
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

function getInstruction(page: Page) {
  return getVisibleElement(page, 'instruction-summary');
}

function createLink(layout, shot?) {
  return getAppLink(encodeShareCode({layout, language: 'en', shot}));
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
  const {link, png} = await shareLayout(page);
  expect(png).toBeNull();
  expect(link).toMatch(/^http:\S+\/pages\/[0-9a-z]+$/);

  // The second device is a fresh install, so the link is pending through onboarding and a restart.
  await recipient.goto(`/#${link}/?fbclid=IwAR0.`);
  await pressButtons(recipient, 'Next');
  await recipient.reload();
  await pressButtons(recipient, 'Next', 'Next', 'Next', 'Place balls');
  await expect(getVisibleText(recipient, 'Shared layout')).toBeVisible();
  await expect(getVisibleText(recipient, /^Sender's path 1: /)).toBeVisible();
  await pressButtons(recipient, 'Open', 'Back');
  expect(await readBalls(recipient)).toEqual(senderBalls);
});

test("online, the picture is shared too, and the link's page opens the sender's route", async ({
  page,
  recipient,
}) => {
  await openApp(page, {layout: THREE_CUSHION_LAYOUT});
  const senderBalls = await readBalls(page);
  await analyzeTable(page);
  const secondRow = getPathRows(page).nth(1);
  await pressButtons(secondRow, 'Play');
  await getButton(secondRow, 'Pause').waitFor();
  const pathTitle = (
    await secondRow.getByTestId('path-title').innerText()
  ).replace('2 ', '');
  const instruction = await getInstruction(page).textContent();
  const {link, png} = await shareLayout(page);
  expect(await sharp(png).metadata()).toMatchObject({
    width: 1200,
    height: 1080,
  });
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
  await expect(getInstruction(recipient)).toHaveText(instruction);
  const cueBall = getVisibleElement(recipient, 'ball-cue');
  const startPosition = await getCenter(cueBall);
  await pressButtons(recipient, 'Play');
  await expect.poll(() => getCenter(cueBall)).not.toEqual(startPosition);

  await pressButtons(recipient, 'Open');
  await expect(
    getVisibleText(recipient, /^The shared path is number\s\d+/),
  ).toBeVisible();
  await expect(getInstruction(recipient)).toHaveText(instruction);
  await pressButtons(recipient, 'Back');
  expect(await readBalls(recipient)).toEqual(senderBalls);
});

test('a link to the running app does not change the table until Open is pressed', async ({
  page,
}) => {
  await openApp(page, {url: '/?backend=none'});
  const ownBalls = await readBalls(page);
  const link = createLink(FOUR_BALL_LAYOUT);

  for (const [badLink, message] of [
    [link.slice(0, -3), 'incomplete or was changed'],
    [link.replace('layout/27', 'layout/26'), 'incomplete or was changed'],
    [getAppLink(appendChecksum('3future')), 'newer version of Caromline'],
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
    expect(await shareLayout(page)).toEqual({
      link: expect.stringContaining(link.slice(0, -6)),
      png: expect.any(Buffer),
    });
  });
});

test('a shot that misses is named and saved, also when another link arrives during Save', async ({
  page,
}) => {
  await openApp(page);
  const miss = {
    aim: {kind: 'rail', cushion: 'bottom', points: 20},
    tipX: 0,
    tipY: 0,
    speed: 0.5,
    profile: createTableProfile(FOUR_BALL_LAYOUT),
  };
  await sendLinkToRunningApp(page, createLink(FOUR_BALL_LAYOUT, miss));
  const instruction = await getInstruction(page).textContent();
  await pressButtons(page, 'Save');
  await page.getByRole('textbox').fill('Too soft');
  await sendLinkToRunningApp(page, createLink(THREE_CUSHION_LAYOUT));
  await pressButtons(page.getByRole('dialog'), 'Save');
  await expect(getVisibleText(page, /^3-Cushion · Medium/)).toBeVisible();

  await page.reload();
  await pressButtons(page, 'Menu', 'My layouts', /^Too soft/);
  await expect(getInstruction(page)).toHaveText(instruction);
  await expect(getVisibleText(page, 'Own shot · Hits no ball')).toBeVisible();
  await pressButtons(page, 'Open');
  await expect(
    getVisibleText(page, /makes no point.*Hits no ball/),
  ).toBeVisible();
});

test('a drill shares its taught path, and opening a link during practice requires confirmation', async ({
  page,
}) => {
  await openApp(page, {settings: {game: '4ball'}});
  await pressButtons(page, 'Menu', 'Drills', /^Problem 10,/);
  const {link, png} = await shareLayout(page, /^Link only/);
  expect(png).toBeNull();
  expect(decodeShareCode(extractShareCode(link)).shot).toMatchObject({
    ...getTaughtSeed(
      {source: 'drill', problemId: '4ball-beginner-10'},
      'large',
    ),
    shotPattern: 'followShot',
  });

  await startPractice(page);
  await pressButtons(page, 'Made');
  await sendLinkToRunningApp(page, link);
  await pressButtons(page, 'Open', 'Cancel', 'Back', 'Made');
  await expectFigures(page, 'Attempts: 2');
  await sendLinkToRunningApp(page, link);
  await pressButtons(page, 'Open', 'End and open');
  await expect(getPathRows(page).first()).toContainText('Follow shot');
});
