import {defineConfig} from '@playwright/test';
import {findChromiumPath} from './scripts/chromium';

const DISABLED_CHROMIUM_FEATURES = [
  // Preloading the address bar's popups costs about a second of CPU time per test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so it repeats the features that use the network.
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    // Set from the web server's output before the test workers load this file.
    baseURL: process.env.APP_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
  },
  webServer: {
    // The development bundle keeps React's and Reanimated's warnings, which fail a test.
    command: 'npm run dev -- --port 0 --bundle development',
    // Blank values keep the tests off a developer's own database and address.
    env: {DATABASE_URL: '', PUBLIC_URL: ''},
    wait: {stdout: /Caromline: (?<app_url>http\S+)/},
    timeout: 180_000,
  },
});
