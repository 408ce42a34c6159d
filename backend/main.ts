import {createServer} from 'node:http';
import {pino} from 'pino';
import {getAppLink} from '@/domain/share/shareLink';
import {parseProductionConfig} from './config/config';
import {createApp} from './createApp';
import {closeServer, listenOnPort} from './httpServer';
import {openDatabase} from './store/openDatabase';

const logger = pino();

async function main() {
  const {DATABASE_URL, ...settings} = parseProductionConfig(process.env);
  logger.level = settings.LOG_LEVEL;

  const store = await openDatabase(DATABASE_URL, logger);
  const server = createServer(createApp({store, settings, logger, getAppLink}));
  const port = await listenOnPort(server, settings.PORT, settings.BIND_ADDRESS);
  // The listeners stay, because npm repeats a signal that the terminal has already sent.
  const shutdownRequest = new Promise<string>(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  logger.info({host: settings.BIND_ADDRESS, port}, 'Listening');

  const signal = await shutdownRequest;
  logger.info({signal}, 'Shutting down');
  await closeServer(server);
  await store.close();
}

main().catch(error => {
  logger.fatal(error);
  process.exitCode = 1;
});
