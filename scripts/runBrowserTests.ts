import {spawnSync} from 'node:child_process';
import {findChromiumPath} from './chromium';

const MISSING_BROWSER_MESSAGE =
  'Chromium is not on PATH and CHROMIUM_PATH is not set.';

if (findChromiumPath()) {
  process.exitCode =
    spawnSync('playwright test', {shell: true, stdio: 'inherit'}).status ?? 1;
} else if (process.env.CI) {
  throw new Error(
    `The browser tests cannot be skipped under CI: ${MISSING_BROWSER_MESSAGE}`,
  );
} else {
  console.log(`Skipped the browser tests: ${MISSING_BROWSER_MESSAGE}`);
}
