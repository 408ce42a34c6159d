import path from 'node:path';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {analyzeTable, openApp, openPath} from '../../e2e/support/app';
import {getVisibleElement, pressButtons} from '../../e2e/support/locators';
import {runWithProductionApp} from '../productionApp';
import {runCommand} from '../../dev/runCommand';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../docs/images');
const FRAME_MILLISECONDS = 50;
const FRAME_COUNT = 100;
const FIRST_FRAME_MILLISECONDS = 1200;

async function captureScreens(page: Page) {
  const captureScreen = async () => {
    await getVisibleElement(page, 'ball-cue').waitFor();
    return page.screenshot();
  };
  const table = await captureScreen();
  await analyzeTable(page);
  const results = await captureScreen();
  await openPath(page);
  await sharp([table, results], {
    join: {across: 2, shim: 24, background: '#1B1C20'},
  })
    .png({palette: true})
    .toFile(path.join(OUTPUT_DIRECTORY, 'screens.png'));
}

async function recordPlayback(page: Page) {
  await getVisibleElement(page, 'ball-cue').waitFor();
  await page.clock.pauseAt(600_000);
  const frames = [await page.screenshot({scale: 'css'})];
  await pressButtons(page, 'Play');
  while (frames.length < FRAME_COUNT) {
    await page.clock.runFor(FRAME_MILLISECONDS);
    frames.push(await page.screenshot({scale: 'css'}));
  }
  const delay = frames.map((_, index) =>
    index === 0 ? FIRST_FRAME_MILLISECONDS : FRAME_MILLISECONDS,
  );
  await sharp(frames, {join: {animated: true}})
    .gif({delay, dither: 0, interFrameMaxError: 4})
    .toFile(path.join(OUTPUT_DIRECTORY, 'playback.gif'));
}

runCommand(() =>
  runWithProductionApp(async openPhonePage => {
    const page = await openPhonePage({deviceScaleFactor: 2});
    await page.clock.install({time: 0});
    await openApp(page, {
      url: '/?backend=none',
      settings: {handicaps: {'3cushion': 25, '4ball': 100}},
    });
    await captureScreens(page);
    await recordPlayback(page);
  }),
);
