import {createServer} from 'node:http';
import {pino} from 'pino';
import {getAppLink} from '@/domain/share/shareLink';
import {
  parseProductionConfig,
  parseSettings,
} from '../../backend/config/config';
import {createApp} from '../../backend/createApp';
import {listenOnPort} from '../../backend/httpServer';
import {openDatabase} from '../../backend/store/openDatabase';
import {createFakeApp, type Fault} from './fakeServer';
import {createMemoryStore} from './memoryStore';
import {createSamplePromotions} from './samples';

const logger = pino({level: 'warn'});

async function openStore() {
  if (process.env.DATABASE_URL) {
    const {DATABASE_URL} = parseProductionConfig(process.env);
    return {
      store: await openDatabase(DATABASE_URL, logger),
      description: 'PostgreSQL at DATABASE_URL',
    };
  }
  return {
    store: createMemoryStore(await createSamplePromotions()),
    description: 'in-memory store with samples; DATABASE_URL is not set',
  };
}

/**
 * Binds `port`, or a free one when it is in use. Serving is a second step, because the browser app
 * is built with the backend's URL and the link page contains the browser app's.
 */
export async function reserveLocalBackend(port?: number) {
  const settings = parseSettings(process.env);
  const {BIND_ADDRESS, PORT} = settings;
  const server = createServer();
  const boundPort = await listenOnPort(
    server,
    port ?? PORT,
    BIND_ADDRESS,
  ).catch(() => listenOnPort(server, 0, BIND_ADDRESS));

  /** Resolves to a description of what is served. */
  async function startServing(appUrl: string, fault?: Fault) {
    if (fault) {
      const promotions = await createSamplePromotions();
      server.on('request', createFakeApp({fault, ...promotions}));
      return `fake server, fault: ${fault}`;
    }
    const {store, description} = await openStore();
    const getBrowserLink = (code: string) => `${appUrl}#${getAppLink(code)}`;
    server.on(
      'request',
      createApp({store, settings, logger, getAppLink: getBrowserLink}),
    );
    return description;
  }

  return {
    url: `http://127.0.0.1:${boundPort}`,
    startServing,
    stopServer: () => server.close(),
  };
}
