import {startAppServer, type AppServerOptions} from './appServer';
import type {Fault} from './backend/fakeServer';
import {reserveLocalBackend} from './backend/localBackend';

/** Starts the browser app and a backend for it. */
export async function startDevServers({
  fault,
  ...appOptions
}: AppServerOptions & {fault?: Fault}) {
  // Port 0 asks for free ports, and leaves the backend's default one to phone builds.
  const backend = await reserveLocalBackend(
    appOptions.port === 0 ? 0 : undefined,
  );
  process.env.VITE_BACKEND_URL = backend.url;
  const app = await startAppServer(appOptions);
  return {
    appUrl: app.url,
    backendUrl: backend.url,
    backendDescription: await backend.startServing(app.url, fault),
    stopServers: () => Promise.all([app.stopServer(), backend.stopServer()]),
  };
}
