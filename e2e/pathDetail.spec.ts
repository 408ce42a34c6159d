import type {Page} from '@playwright/test';
import {SWING_SECONDS} from '@/domain/playback/cueSwing';
import {analyzeLayout} from '@/engine';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {simulateShot} from '@/engine/physics/simulateShot';
import {getDistance} from '@/engine/table/dimensions';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {analyzeTable, openApp, openPath} from './support/app';
import {getButton, getVisibleElement, pressButtons} from './support/locators';
import {
  getBox,
  getCenter,
  getClothBox,
  getDrawnPosition,
} from './support/table';
import {expect, test} from './support/test';

/** Playwright's clock runs an animation frame at this interval. */
const FRAME_MILLISECONDS = 16;

const layout = {
  game: '3cushion',
  tableSize: 'large',
  balls: getStartingBalls('3cushion', 'large'),
} as const;
const [path] = analyzeLayout({
  layout,
  profile: createTableProfile(layout),
  handicap: 15,
}).paths;
const simulation = simulateShot(layout, path.shot, path.profile);

async function openOpeningPath(page: Page) {
  await page.clock.install({time: 0});
  await openApp(page, {layout});
  await analyzeTable(page);
  await openPath(page);
  await getVisibleElement(page, 'ball-cue').waitFor();
  await page.clock.pauseAt(600_000);
}

async function runFrames(page: Page, frameCount: number) {
  await page.clock.runFor(frameCount * FRAME_MILLISECONDS);
}

/** The simulator's time at which the cue ball is where it is drawn. It must be within 0.5 mm. */
async function findDrawnTime(page: Page) {
  const position = await getDrawnPosition(page, 'cue');
  const errors = Array.from({length: 15_000}, (_, index) =>
    getDistance(
      position,
      getBallStateAtTime(simulation.motions[0].segments, index / 10_000),
    ),
  );
  const smallestError = Math.min(...errors);
  expect(smallestError).toBeLessThan(0.5);
  return errors.indexOf(smallestError) / 10_000;
}

async function skipSwing(page: Page, rate: number) {
  await runFrames(page, 2);
  await page.clock.fastForward((1000 * SWING_SECONDS) / rate);
  await runFrames(page, 3);
}

/** Seconds of the shot that are played per second. */
async function measureRate(page: Page) {
  const startTime = await findDrawnTime(page);
  await runFrames(page, 25);
  return ((await findDrawnTime(page)) - startTime) / 0.4;
}

// Reanimated's development build says so when it finds the setting.
test.use({expectedConsoleError: /Reduced motion setting is enabled/});

test('acceptance check 4: at 0.25× the balls move at a quarter speed and finish at the recorded positions', async ({
  page,
}) => {
  await openOpeningPath(page);
  await page.getByRole('radio', {name: '0.25×'}).click();
  await pressButtons(page, 'Play');
  await skipSwing(page, 0.25);
  expect(await measureRate(page)).toBeCloseTo(0.25, 2);

  const timeBeforeChange = await findDrawnTime(page);
  await page.getByRole('radio', {name: '1×'}).click();
  await runFrames(page, 2);
  expect((await findDrawnTime(page)) - timeBeforeChange).toBeLessThan(0.033);
  expect(await measureRate(page)).toBeCloseTo(1, 2);

  await page.getByRole('radio', {name: '0.25×'}).click();
  await page.clock.fastForward(Math.ceil(4000 * simulation.duration));
  await runFrames(page, 3);
  await expect(getButton(page, 'Replay')).toBeVisible();
  for (const ball of simulation.finalBalls) {
    expect(
      getDistance(await getDrawnPosition(page, ball.id), ball),
    ).toBeLessThan(0.5);
  }
});

test('acceptance check 9: a long-short-long path shows its five-and-half numbers', async ({
  page,
}) => {
  await openOpeningPath(page);
  expect(path.type).toBe('longShortLong');
  const {start, firstRail, arrival} = path.diamonds!;
  const firstRailMarker = getVisibleElement(page, 'marker-firstRail');
  const arrivalMarker = getVisibleElement(page, 'marker-arrival');
  await expect(firstRailMarker).toHaveText(new RegExp(`^≈?${firstRail}$`));
  await expect(arrivalMarker).toHaveText(String(arrival));
  await expect(getVisibleElement(page, 'advice')).toContainText(
    `start ${start}`,
  );

  const cloth = await getClothBox(page);
  const [leftMarker, rightMarker] =
    path.contacts[1].target === 'top'
      ? [firstRailMarker, arrivalMarker]
      : [arrivalMarker, firstRailMarker];
  expect((await getBox(leftMarker)).right).toBeLessThan(cloth.left);
  expect((await getBox(rightMarker)).left).toBeGreaterThan(cloth.right);
});

test("the side and the spin are drawn on the shooter's left and right", async ({
  page,
}) => {
  await openOpeningPath(page);
  const advice = getVisibleElement(page, 'advice');
  await expect(advice).toContainText(`${path.side} side`);
  await expect(advice).toContainText(
    `${path.tipX > 0 ? 'right' : 'left'} ${Math.abs(path.tipX)} tip`,
  );
  await pressButtons(page, 'Next contact');
  await runFrames(page, 3);
  const getX = async (testId: string) =>
    (await getCenter(getVisibleElement(page, testId))).x;
  // The opening is played up the screen, so the shooter's left is the screen's left.
  const sideSign = path.side === 'left' ? -1 : 1;
  expect(
    Math.sign((await getX('ghost-ball')) - (await getX('ball-obj1'))),
  ).toBe(sideSign);
  expect(
    Math.sign((await getX('close-up-cue')) - (await getX('close-up-obj1'))),
  ).toBe(sideSign);
  const [cueBallX, objectBallX] = [
    await getX('hit-cue-ball'),
    await getX('hit-object-ball'),
  ];
  expect(Math.sign(cueBallX - objectBallX)).toBe(sideSign);
  expect(
    ((await getX('tip-dot')) - (cueBallX + objectBallX) / 2) *
      Math.sign(path.tipX),
  ).toBeGreaterThan(1);
});

test('the step buttons, the scrubber, a zoomed view and the misses explain the shot', async ({
  page,
}) => {
  await openOpeningPath(page);
  const cushionMarkers = getVisibleElement(page, 'marker-cushion');
  await expect(cushionMarkers).toHaveText(
    path.cushions.map((_, index) => String(index + 1)),
  );

  await pressButtons(
    page,
    'Next contact',
    'Next contact',
    'Next contact',
    'Previous contact',
  );
  await runFrames(page, 3);
  expect(
    getDistance(await getDrawnPosition(page, 'cue'), path.contacts[1]),
  ).toBeLessThan(0.5);
  await expect(cushionMarkers.nth(0)).toHaveCSS('opacity', '1');
  await expect(cushionMarkers.nth(1)).toHaveCSS('opacity', '0');
  await expect(getVisibleElement(page, 'flash-cushion').first()).toHaveCSS(
    'opacity',
    '1',
  );

  await page.getByRole('switch', {name: 'Misses', exact: true}).click();
  await runFrames(page, 3);
  await expect(getVisibleElement(page, 'miss-path')).toHaveCount(2);
  await expect(getVisibleElement(page, 'misses')).toContainText(
    /Scores from\s\d.+ to\s\d/,
  );

  await getVisibleElement(page, 'table').hover();
  await page.mouse.wheel(0, -2000);
  await runFrames(page, 3);
  await page.getByRole('slider').click();
  await runFrames(page, 3);
  const quarterPosition = getBallStateAtTime(
    simulation.motions[0].segments,
    simulation.duration / 4,
  );
  expect(
    getDistance(await getDrawnPosition(page, 'cue'), quarterPosition),
  ).toBeLessThan(0.5);
  await pressButtons(page, 'Play');
  await runFrames(page, 60);
  await expect(getButton(page, 'Mini-map. Zoom out')).toBeVisible();
  const [ballCenter, tableCenter] = await Promise.all(
    ['ball-cue', 'table'].map(testId =>
      getCenter(getVisibleElement(page, testId)),
    ),
  );
  expect(getDistance(ballCenter, tableCenter)).toBeLessThan(120);
});

test('under reduced motion Play plays without flashes, and pauses in the background', async ({
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openOpeningPath(page);
  await pressButtons(page, 'Play');
  await skipSwing(page, 1);
  expect(await measureRate(page)).toBeCloseTo(1, 2);
  await expect(page.getByTestId(/^flash-/)).toHaveCount(0);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await runFrames(page, 2);
  expect(await measureRate(page)).toBe(0);
  await expect(getButton(page, 'Play')).toBeVisible();
});
