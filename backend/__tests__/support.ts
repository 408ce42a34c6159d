import sharp from 'sharp';
import {getLayoutHash} from '@/domain/share/layoutCode';
import {encodeShareCode} from '@/domain/share/shareCode';
import {getStartingBalls} from '@/engine/table/startingSpots';

export const LAYOUT = {
  game: '3cushion',
  tableSize: 'large',
  cueColor: 'white',
  balls: getStartingBalls('3cushion', 'large'),
};
export const PAGE_PATH = `/pages/${encodeShareCode({layout: LAYOUT, language: 'en'})}`;
export const UPLOAD_PATH = `/previews/${getLayoutHash(LAYOUT)}`;

export const {TEST_DATABASE_URL} = process.env;

/** Runs a suite when TEST_DATABASE_URL is set, and otherwise reports it as skipped. */
export function describeWithPostgres(title, defineTests) {
  if (TEST_DATABASE_URL) {
    describe(title, defineTests);
  } else {
    process.stderr.write(`Skipped "${title}": TEST_DATABASE_URL is not set.\n`);
    // eslint-disable-next-line jest/no-disabled-tests -- the summary then counts the skipped tests
    describe.skip(title, defineTests);
  }
}

export function createImage(background = 'blue', width = 40, height = 32) {
  return sharp({create: {width, height, channels: 3, background}}).png();
}

export function uploadPng(agent, png, path = UPLOAD_PATH) {
  return agent.put(path).type('png').send(png);
}

export function getPreviewPathname(uploadResponse) {
  return new URL(uploadResponse.body.url).pathname;
}
