import {createViteConfig, type BuildMode} from './viteConfig';

export interface AppServerOptions {
  /** The next free port is used when this one is in use. */
  port: number;
  /** Serves one bundle built in this mode, instead of the source with live reload. */
  bundle?: BuildMode;
}

/** Serves the app to a browser. */
export async function startAppServer({port, bundle}: AppServerOptions) {
  const mode = bundle ?? 'development';
  // Vite chooses React's build by NODE_ENV, not by its own mode.
  process.env.NODE_ENV = mode;
  const {build, createServer, preview} = await import('vite');
  const config = {...createViteConfig(mode), server: {port}, preview: {port}};
  if (bundle) {
    await build(config);
  }
  const server = bundle
    ? await preview(config)
    : await (await createServer(config)).listen();
  return {url: server.resolvedUrls!.local[0], stopServer: () => server.close()};
}
