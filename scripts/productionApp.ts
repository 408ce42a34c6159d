import {
  chromium,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {startAppServer} from '../dev/appServer';
import {reserveLocalBackend} from '../dev/backend/localBackend';
import {findChromiumPath} from './chromium';

export type OpenPhonePage = (options?: BrowserContextOptions) => Promise<Page>;

/** Serves the production browser build with a local backend, for as long as `drivePages` runs. */
export async function runWithProductionApp(
  drivePages: (openPhonePage: OpenPhonePage) => Promise<void>,
): Promise<void> {
  const backend = await reserveLocalBackend(0);
  process.env.VITE_BACKEND_URL = backend.url;
  const app = await startAppServer({port: 0, bundle: 'production'});
  await backend.startServing(app.url);
  const browser = await chromium.launch({executablePath: findChromiumPath()});
  try {
    await drivePages(options =>
      browser.newPage({
        baseURL: app.url,
        viewport: {width: 390, height: 844},
        locale: 'en-US',
        hasTouch: true,
        ...options,
      }),
    );
  } finally {
    await Promise.all([browser.close(), app.close()]);
  }
}
