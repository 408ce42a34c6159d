import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {pipeline} from 'node:stream';
import {setTimeout as waitForTimeout} from 'node:timers/promises';
import {Client} from 'pg';
import supertest from 'supertest';
import {startBackendProcess} from '../../dev/backend/backendProcess';
import {createTemporarySchema} from '../../dev/backend/temporarySchema';
import {listenOnPort} from '../httpServer';
import {
  createImage,
  describeWithPostgres,
  getPreviewPathname,
  PAGE_PATH,
  TEST_DATABASE_URL,
  UPLOAD_PATH,
  uploadPng,
} from './support';

jest.setTimeout(90_000);

async function waitUntil(checkCondition) {
  while (!(await checkCondition())) {
    await waitForTimeout(50);
  }
}

/** A TCP proxy in front of the database, which can simulate an outage. */
async function startDatabaseProxy(databaseUrl) {
  const {host, port} = new Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = [];
  let isAvailable = false;
  const server = net.createServer(socket => {
    sockets.push(socket);
    if (isAvailable) {
      pipeline(socket, net.connect(target), socket, () => {});
    } else {
      socket.destroy();
    }
  });
  const proxyPort = await listenOnPort(server.unref(), 0, '127.0.0.1');
  return {
    url: `${databaseUrl}&host=127.0.0.1&port=${proxyPort}`,
    setAvailable(value) {
      isAvailable = value;
      sockets.splice(0).forEach(socket => socket.destroy());
    },
  };
}

test('the production entry exits with status 1 without DATABASE_URL', async () => {
  await expect(startBackendProcess({})).rejects.toThrow(
    /code 1: .*DATABASE_URL: Required/,
  );
});

describeWithPostgres('the production entry on PostgreSQL', () => {
  let schema;
  let backend;
  let png;

  async function startBackend(DATABASE_URL) {
    backend = await startBackendProcess({DATABASE_URL});
    return supertest(backend.url);
  }

  beforeEach(async () => {
    schema = await createTemporarySchema(TEST_DATABASE_URL);
    png = await createImage().toBuffer();
  });
  afterEach(async () => {
    await backend.stop();
    await schema.drop();
  });

  test('an upload persists after SIGKILL, and SIGTERM completes the one in progress', async () => {
    const upload = await uploadPng(await startBackend(schema.url), png).expect(
      200,
    );
    await backend.stop('SIGKILL');
    const agent = await startBackend(schema.url);
    await agent.get(getPreviewPathname(upload)).expect(200);

    const request = http.request(backend.url + UPLOAD_PATH, {
      method: 'PUT',
      headers: {'Content-Type': 'image/png', Expect: '100-continue'},
    });
    await once(request, 'continue');
    const exitCode = backend.stop();
    await waitUntil(() =>
      agent.get('/health').then(
        () => false,
        () => true,
      ),
    );
    const [response] = await once(request.end(png), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });

  test('responds with 503 while the database is unavailable, at startup or later, and recovers', async () => {
    const proxy = await startDatabaseProxy(schema.url);
    const agent = await startBackend(proxy.url);
    async function getStatuses() {
      const responses = await Promise.all([
        ...[PAGE_PATH, '/health', '/more-games', '/ads/banner'].map(path =>
          agent.get(path),
        ),
        agent.get(`${UPLOAD_PATH}/${'a'.repeat(24)}.png`),
        uploadPng(agent, png),
      ]);
      return responses.map(({status}) => status);
    }

    for (let outageIndex = 0; outageIndex < 2; outageIndex++) {
      proxy.setAvailable(false);
      expect(await getStatuses()).toEqual([200, 503, 503, 503, 503, 503]);
      proxy.setAvailable(true);
      await waitUntil(async () => (await agent.get('/health')).ok);
      expect(await getStatuses()).toEqual([200, 200, 200, 204, 404, 200]);
    }
  });
});
