import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser at CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromiumPath(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.flatMap(name => which.sync(name, {nothrow: true}) ?? [])[0]
  );
}
