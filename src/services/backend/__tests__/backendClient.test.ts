import {FAULTS, startFakeServer} from '../../../../dev/backend/fakeServer';
import {createBackendClient} from '../backendClient';

const GAME = {name: 'Darts', url: 'https://example.com/darts', icon: null};

let server;
let client;
beforeEach(async () => {
  server = await startFakeServer();
  client = createBackendClient(server.url);
});
afterEach(() => {
  server.close();
});

function sendAllRequests() {
  return Promise.allSettled([
    client.uploadPreview('a'.repeat(16), 'AAAA'),
    client.fetchMoreGames(),
    client.fetchBanner(),
  ]);
}

test('reads the content hash, the games and the banner', async () => {
  const values = (await sendAllRequests()).map(({value}) => value);
  expect(values).toEqual([
    'f'.repeat(24),
    server.state.games,
    server.state.banner,
  ]);
});

test.each(FAULTS.filter(fault => !['none', 'delay'].includes(fault)))(
  'every request rejects on the fault %s',
  async fault => {
    server.state.fault = fault;
    const statuses = (await sendAllRequests()).map(({status}) => status);
    expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
  },
);

test.each([
  'http://example.com',
  'tel:114',
  'caromline://layout/1',
  'https://',
  'https://example.com@example.org/',
  ' https://example.com',
])('never returns the URL "%s"', async url => {
  server.state.games = [{...GAME, url}, GAME];
  server.state.banner = {text: 'Chalk', url};
  expect(await client.fetchMoreGames()).toEqual([GAME]);
  await expect(client.fetchBanner()).rejects.toThrow('url');
});

test('omits an icon whose URL is not https', async () => {
  server.state.games = [
    {...GAME, icon: 'http://example.com/icon.png'},
    {...GAME, icon: undefined},
  ];
  expect(await client.fetchMoreGames()).toEqual([GAME, GAME]);
});

test.each([[{games: []}], [[1, null]], [null]])(
  '%j is not a list of games',
  async games => {
    server.state.games = games;
    await expect(client.fetchMoreGames()).rejects.toThrow();
  },
);
