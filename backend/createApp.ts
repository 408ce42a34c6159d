import cors from 'cors';
import express, {type Express} from 'express';
import helmet from 'helmet';
import createHttpError from 'http-errors';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {createAppLinkRoutes} from './appLinkRoutes';
import type {Settings} from './config/config';
import {handleError} from './handleError';
import {createPageRoutes} from './page/pageRoutes';
import {createPreviewRoutes} from './previews/previewRoutes';
import type {Store} from './store/types';

interface AppDependencies {
  store: Store;
  settings: Settings;
  logger: Logger;
  /** The URL of a link page's "Open in Caromline" button. */
  getAppLink: (code: string) => string;
}

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: "'self'",
      fontSrc: "'self'",
      imgSrc: 'data:',
      baseUri: "'none'",
      frameAncestors: "'none'",
    },
  },
  // Messengers embed previews in their own pages.
  crossOriginResourcePolicy: {policy: 'cross-origin'},
});

/** One line per request, with neither the client's address nor its headers. */
function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    customLogLevel: (_, {statusCode}) => (statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      req: ({method, url}) => ({method, url}),
      res: ({statusCode}) => ({statusCode}),
    },
  });
}

export function createApp({
  store,
  settings,
  logger,
  getAppLink,
}: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.use(
    createRequestLogger(logger),
    securityHeaders,
    cors({methods: ['GET', 'PUT']}),
    createPageRoutes(settings, getAppLink),
    createPreviewRoutes(store, settings),
    createAppLinkRoutes(settings),
  );

  app.get('/more-games', async (_, response) => {
    response.json(await store.listGames());
  });
  app.get('/ads/banner', async (_, response) => {
    const banner = await store.findBanner();
    if (banner) {
      response.json(banner);
    } else {
      response.sendStatus(204);
    }
  });
  app.get('/health', async (_, response) => {
    await store.checkHealth();
    response.json({status: 'ok'});
  });

  app.use(({method, path}) => {
    throw createHttpError(404, `No route matches ${method} ${path}.`);
  });
  app.use(handleError);
  return app;
}
