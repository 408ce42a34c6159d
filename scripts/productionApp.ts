import {
  chromium,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {startDevServers} from '../dev/devServers';
import {findChromiumPath} from './chromium';

export type OpenPhonePage = (options?: BrowserContextOptions) => Promise<Page>;

/** Serves the production browser build with a local backend, for as long as `drivePages` runs. */
export async function runWithProductionApp(
  drivePages: (openPhonePage: OpenPhonePage) => Promise<void>,
): Promise<void> {
  const {appUrl, stopServers} = await startDevServers({
    port: 0,
    bundle: 'production',
  });
  const browser = await chromium.launch({executablePath: findChromiumPath()});
  try {
    await drivePages(options =>
      browser.newPage({
        baseURL: appUrl,
        viewport: {width: 390, height: 844},
        locale: 'en-US',
        hasTouch: true,
        ...options,
      }),
    );
  } finally {
    await Promise.all([browser.close(), stopServers()]);
  }
}
