import {decodeShareCode} from '@/domain/share/shareCode';
import {extractShareCode} from '@/domain/share/shareLink';
import {startFakeServer} from '../dev/backend/fakeServer';
import {analyzeTable, openApp} from './support/app';
import {
  getButton,
  getVisibleElement,
  getVisibleText,
  pressButtons,
} from './support/locators';
import {readShareSheet} from './support/shareSheet';
import {expect, test as baseTest} from './support/test';

const test = baseTest.extend({
  async server({page}, runTest) {
    const server = await startFakeServer();
    await page.clock.install();
    await runTest(server);
    server.close();
  },
});

test.use({expectedConsoleError: /^Failed to load resource/});

test('a failed upload shares only the link, and closing the sheet cancels a slow one', async ({
  page,
  server,
}) => {
  await openApp(page, {url: `/?backend=${server.url}`});
  await analyzeTable(page);

  for (const fault of [
    'fail',
    'forbidden',
    'disconnect',
    'malformed',
    'delay',
    'none',
  ]) {
    await test.step(fault, async () => {
      server.state.fault = fault;
      const upload = page.waitForRequest(request => request.method() === 'PUT');
      await pressButtons(page, 'Share', /^Picture and link/);
      await upload;
      if (fault === 'delay') {
        await page.clock.fastForward(8000);
      }
      const {link, png} = await readShareSheet(page);
      const {shot, contentHash} = decodeShareCode(extractShareCode(link));
      expect(shot.rank).toBe(1);
      expect([png, contentHash].map(Boolean)).toEqual(
        Array(2).fill(fault === 'none'),
      );
    });
  }
  await expect(getVisibleText(page, /Couldn't share/)).toBeHidden();

  server.state.fault = 'delay';
  const upload = page.waitForRequest(request => request.method() === 'PUT');
  await pressButtons(page, 'Share', /^Picture and link/);
  await upload;
  await pressButtons(page, 'Close');
  await expect(getVisibleText(page, 'Sharing cancelled.')).toBeVisible();
  const timedOutUpload = page.waitForEvent('requestfailed');
  await page.clock.fastForward(8000);
  await timedOutUpload;
  await pressButtons(page, 'Back');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('More games shows the list, else the cached one, else Unavailable', async ({
  page,
  server,
}) => {
  const gameNames = server.state.games.map(({name}) => name);
  server.state.fault = 'forbidden';
  await openApp(page, {url: `/?backend=${server.url}`});
  await expect(getVisibleElement(page, 'banner')).toBeHidden();
  await pressButtons(page, 'Menu', 'More games');
  await expect(getVisibleText(page, 'Unavailable')).toBeVisible();

  server.state.fault = 'none';
  server.state.games.push({name: 'Insecure', url: 'http://example.com'});
  await pressButtons(page, 'Retry');
  await expect(page.getByRole('link')).toHaveText(gameNames);
  await page.waitForFunction(
    name => JSON.stringify(localStorage).includes(name),
    gameNames[0],
  );

  server.state.fault = 'fail';
  await page.reload();
  const errorResponse = page.waitForResponse(/more-games/);
  await pressButtons(page, 'Menu', 'More games');
  await errorResponse;
  await expect(page.getByRole('link')).toHaveText(gameNames);

  const openedUrls = [];
  await page.exposeFunction('recordUrl', url => openedUrls.push(url));
  await page.evaluate(() => {
    window.open = window.recordUrl;
  });
  await page.getByRole('link').first().click();
  await expect.poll(() => openedUrls).toEqual([server.state.games[0].url]);
});

test('a timeout and a retry of the banner do not move the buttons, which stay 16 pt from it', async ({
  page,
  server,
}) => {
  server.state.fault = 'delay';
  await openApp(page, {url: `/?backend=${server.url}`});
  const banner = getVisibleElement(page, 'banner');
  const analyzeButton = getButton(page, 'Analyse');
  const buttonBox = await analyzeButton.boundingBox();
  const timedOutRequest = page.waitForEvent('requestfailed');
  await page.clock.fastForward(4000);
  await expect(banner).toBeHidden();
  await page.clock.fastForward(4000);
  await timedOutRequest;
  expect(await analyzeButton.boundingBox()).toEqual(buttonBox);

  server.state.fault = 'none';
  await page.clock.fastForward(5000);
  await expect(banner).toContainText(server.state.banner.text);
  expect(await analyzeButton.boundingBox()).toEqual(buttonBox);
  const bannerBox = await banner.boundingBox();
  expect(bannerBox.y - buttonBox.y - buttonBox.height).toBeGreaterThanOrEqual(
    16,
  );
});
