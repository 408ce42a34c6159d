import type {Page} from '@playwright/test';
import {getDistance} from '@/engine/table/dimensions';
import type {BallId, Point} from '@/engine/table/types';
import {renderTablePhoto} from '../dev/tablePhoto/renderTablePhoto';
import {DEFAULT_SCENE} from '../dev/tablePhoto/scene';
import {openApp} from './support/app';
import {getButton, getVisibleText, pressButtons} from './support/locators';
import {createLayout, getDrawnPosition, getScreenPoint} from './support/table';
import {expect, test} from './support/test';

const FAILURE_MESSAGE = "Couldn't find the balls — drag them into place.";
const SHARED_LINK = 'caromline://layout/140b40uk13g08c1xg0xccofl9u';
const layout = createLayout([400, 1100], [1420, 300], [2500, 1200]);

function renderEmptyTable() {
  return renderTablePhoto({balls: [], imageWidth: 320, imageHeight: 240})
    .jpeg()
    .toBuffer();
}

async function pickPhoto(page: Page, buttonName: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (
    await fileChooser
  ).setFiles({name: 'table.jpg', mimeType: 'image/jpeg', buffer});
}

async function expectBallAt(
  page: Page,
  id: BallId,
  position: Point,
  toleranceMm = 1,
) {
  await expect
    .poll(async () => getDistance(await getDrawnPosition(page, id), position))
    .toBeLessThan(toleranceMm);
}

function expectMarkCount(page: Page, count: number) {
  return expect(getVisibleText(page, 'check position')).toHaveCount(count);
}

async function expectUnchangedTable(page: Page) {
  for (const ball of layout.balls) {
    await expectBallAt(page, ball.id, ball);
  }
  await expectMarkCount(page, 0);
}

test('acceptance check 11: with the camera denied, Photo offers the library and manual placement', async ({
  page,
}) => {
  await openApp(page, {layout, url: '/?camera=denied&detector=fixed'});
  await pressButtons(page, 'Photo');
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Choose from library')).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeHidden();
  await expect(getButton(page, 'Open device settings')).toBeHidden();

  await pressButtons(page, 'Place balls manually');
  await expectUnchangedTable(page);

  await pressButtons(page, 'Photo');
  await pickPhoto(page, 'Choose from library', await renderEmptyTable());
  await expectMarkCount(page, 3);

  await page.goto('/?camera=blocked');
  await pressButtons(page, 'Photo');
  await expect(getButton(page, 'Open device settings')).toBeVisible();
});

test('a photo places the balls offline, each marked until it is moved or confirmed', async ({
  page,
  context,
}) => {
  const [white, yellow, red] = DEFAULT_SCENE.balls;
  // Larger than the picker's limit, and stored rotated with an EXIF orientation.
  const photo = await renderTablePhoto({imageWidth: 1280, imageHeight: 960})
    .rotate(270)
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  await openApp(page, {layout: {...layout, cueColor: 'yellow'}});
  await pressButtons(page, 'Photo');
  await expect(getVisibleText(page, 'Beta')).toBeVisible();
  await expect(
    getVisibleText(page, 'Fit the whole table in the photo'),
  ).toBeVisible();

  await pickPhoto(page, 'Take photo', await renderEmptyTable());
  await expect(getVisibleText(page, FAILURE_MESSAGE)).toBeVisible();
  await context.setOffline(true);
  await pickPhoto(page, 'Take photo', photo);
  await expectMarkCount(page, 3);
  await expectBallAt(page, 'cue', yellow, 30);
  await expectBallAt(page, 'obj1', red, 30);
  await expectBallAt(page, 'obj2', white, 30);

  const start = await getScreenPoint(page, red);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, start.y + 60, {steps: 6});
  await page.mouse.up();
  await expectMarkCount(page, 2);
  await pressButtons(page, 'Looks right');
  await expectMarkCount(page, 0);
});

test('a corrupt file or a failed detector leaves the table unchanged', async ({
  page,
}) => {
  await openApp(page, {layout, url: '/?detector=crash'});
  await pressButtons(page, 'Photo');
  await pickPhoto(page, 'Choose from library', Buffer.from('not a photo'));
  await expect(getVisibleText(page, FAILURE_MESSAGE)).toBeVisible();
  await expect(getVisibleText(page, /couldn't be opened/)).toBeVisible();

  await pickPhoto(page, 'Take photo', await renderEmptyTable());
  await expect(
    getVisibleText(page, /only the 3 balls of 3-Cushion/),
  ).toBeVisible();
  await pressButtons(page, 'Place balls manually');
  await expectUnchangedTable(page);
});

test('Cancel and Back discard a detection in progress, and an incoming link defers it', async ({
  page,
}) => {
  const delayMilliseconds = 600_000;
  const photo = await renderEmptyTable();
  const progressIndicator = page.getByRole('progressbar', {
    name: 'Finding the balls…',
  });
  await page.clock.install();
  await openApp(page, {
    layout,
    url: `/?detector=fixed&detectorDelay=${delayMilliseconds}`,
  });
  await pressButtons(page, 'Photo');
  for (const buttonName of ['Cancel', 'Back']) {
    await pickPhoto(page, 'Take photo', photo);
    await expect(progressIndicator).toBeVisible();
    await pressButtons(page, buttonName);
    await page.clock.fastForward(delayMilliseconds);
  }
  await expectUnchangedTable(page);

  await pressButtons(page, 'Photo');
  await pickPhoto(page, 'Take photo', photo);
  await expect(progressIndicator).toBeVisible();
  await page.evaluate(link => (location.hash = link), SHARED_LINK);
  await expect(progressIndicator).toBeHidden();
  await page.clock.fastForward(delayMilliseconds);
  await pressButtons(page, 'Back');
  await expectMarkCount(page, 3);
});
