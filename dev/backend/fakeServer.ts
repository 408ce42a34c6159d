import {createServer} from 'node:http';
import {setTimeout} from 'node:timers/promises';
import cors from 'cors';
import express, {type Express, type RequestHandler} from 'express';
import {CONTENT_HASH_LENGTH} from '@/domain/share/shareCode';
import {listenOnPort} from '../../backend/httpServer';
import type {Promotions} from './memoryStore';
import {createSamplePromotions} from './samples';

/** Longer than the app's request timeout. */
const DELAY_MILLISECONDS = 30_000;

const FAULT_HANDLERS = {
  none: (_request, _response, next) => next(),
  delay: (_request, _response, next) =>
    setTimeout(DELAY_MILLISECONDS, undefined, {ref: false}).then(next),
  fail: (_, response) => response.status(500).json({error: 'Fake failure.'}),
  forbidden: (_, response) => response.status(403).json({error: 'Forbidden.'}),
  disconnect: request => request.socket.destroy(),
  malformed: (_, response) => response.send('<h1>Log in to the Wi-Fi</h1>'),
} satisfies Record<string, RequestHandler>;

export type Fault = keyof typeof FAULT_HANDLERS;
export const FAULTS = Object.keys(FAULT_HANDLERS) as Fault[];

/** Read on every request, so a test can change it while the server runs. */
interface FakeState extends Promotions {
  fault: Fault;
}

/** Returns fixed responses to the app's three calls, after applying the fault. */
export function createFakeApp(state: FakeState): Express {
  const app = express();
  app.use(cors(), (request, response, next) => {
    FAULT_HANDLERS[state.fault](request, response, next);
  });
  app.put('/previews/:layoutHash', ({host, path}, response) => {
    const contentHash = 'f'.repeat(CONTENT_HASH_LENGTH);
    response.json({url: `http://${host}${path}/${contentHash}.png`});
  });
  app.get('/more-games', (_, response) => response.json(state.games));
  app.get('/ads/banner', (_, response) => response.json(state.banner));
  return app;
}

/** Serves the fake on a free loopback port. */
export async function startFakeServer() {
  const state: FakeState = {fault: 'none', ...(await createSamplePromotions())};
  const server = createServer(createFakeApp(state));
  const port = await listenOnPort(server, 0, '127.0.0.1');
  return {
    url: `http://127.0.0.1:${port}`,
    state,
    close: () => server.close().closeAllConnections(),
  };
}
