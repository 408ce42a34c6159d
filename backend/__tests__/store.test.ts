import {execSync} from 'node:child_process';
import {pino} from 'pino';
import {createMemoryStore} from '../../dev/backend/memoryStore';
import {createSamplePromotions} from '../../dev/backend/samples';
import {createTemporarySchema} from '../../dev/backend/temporarySchema';
import {createPostgresStore} from '../store/postgresStore';
import {StoreUnavailableError} from '../store/types';
import {describeWithPostgres, TEST_DATABASE_URL} from './support';

const CAPACITY = {maxBytes: 300, maxCount: 5};
const NO_PROMOTIONS = {games: [], banner: null};

function defineStoreTests(createStore) {
  let store;
  const getKey = contentHash => ({layoutHash: 'layout', contentHash});
  const savePreview = (contentHash, byteCount = 100) =>
    store.savePreview(
      getKey(contentHash),
      Buffer.alloc(byteCount, contentHash),
      CAPACITY,
    );

  async function savePreviewsInOrder(contentHashes, byteCount?) {
    for (const contentHash of contentHashes) {
      await savePreview(contentHash, byteCount);
    }
  }

  async function filterStored(contentHashes) {
    const previews = await Promise.all(
      [...contentHashes].map(hash => store.findPreview(getKey(hash))),
    );
    return [...contentHashes].filter((_, index) => previews[index]).join('');
  }

  beforeEach(async () => {
    store = await createStore(NO_PROMOTIONS);
  });
  afterEach(() => store.close());

  test('starts healthy, with no games and no banner', async () => {
    await store.checkHealth();
    expect(await store.listGames()).toEqual([]);
    expect(await store.findBanner()).toBeNull();
  });

  test('returns the games in order, and the banner', async () => {
    const promotions = await createSamplePromotions();
    await store.close();
    store = await createStore(promotions);
    expect(await store.listGames()).toEqual(promotions.games);
    expect(await store.findBanner()).toEqual(promotions.banner);
  });

  test('finds a preview only by both hashes, byte for byte', async () => {
    const png = Buffer.from(Array.from({length: 256}, (_, byte) => byte));
    await store.savePreview(getKey('a'), png, CAPACITY);
    expect(await store.findPreview(getKey('a'))).toEqual(png);
    expect(await store.findPreview(getKey("' OR ''='"))).toBeNull();
    expect(
      await store.findPreview({layoutHash: 'other', contentHash: 'a'}),
    ).toBeNull();
  });

  test('evicts the oldest previews above the byte limit', async () => {
    await savePreviewsInOrder('abc');
    expect(await filterStored('abc')).toBe('abc');
    await savePreview('d', 150);
    expect(await filterStored('abcd')).toBe('cd');
  });

  test('evicts the oldest previews above the count limit', async () => {
    await savePreviewsInOrder('abcdefg', 1);
    expect(await filterStored('abcdefg')).toBe('cdefg');
  });

  test('counts a repeated upload once, as the newest', async () => {
    await savePreviewsInOrder('abcad');
    expect(await filterStored('abcd')).toBe('acd');
  });

  test('never evicts the preview that it has just saved', async () => {
    await savePreviewsInOrder('ab', 400);
    expect(await filterStored('ab')).toBe('b');
  });

  test('enforces the capacity under concurrent uploads', async () => {
    const contentHashes = 'abcdefghijklmnopqrst';
    await Promise.all([...contentHashes].map(hash => savePreview(hash)));
    expect(await filterStored(contentHashes)).toHaveLength(3);
  });
}

describe('the in-memory store', () => defineStoreTests(createMemoryStore));

describeWithPostgres('the PostgreSQL store', () => {
  let schema;
  const insertGame = ({name, url, icon}) =>
    schema.pool.query(
      'INSERT INTO games (name, url, icon) VALUES ($1, $2, $3)',
      [name, url, icon],
    );

  beforeAll(async () => {
    schema = await createTemporarySchema(TEST_DATABASE_URL);
    // Uses the CLI, because Jest cannot load this library's ES module.
    execSync(`npx node-pg-migrate up -m backend/migrations -s ${schema.name}`, {
      env: {...process.env, DATABASE_URL: schema.url},
    });
  }, 60_000);
  afterAll(() => schema.drop());

  defineStoreTests(async ({games, banner}) => {
    await schema.pool.query('TRUNCATE previews, games, banners');
    for (const game of games) {
      await insertGame(game);
    }
    if (banner) {
      await schema.pool.query(
        `INSERT INTO banners (text, url, icon, is_active)
         VALUES ('Older', $2, NULL, true), ($1, $2, $3, true), ('Inactive', $2, NULL, false)`,
        [banner.text, banner.url, banner.icon],
      );
    }
    return createPostgresStore(schema.url, pino({level: 'silent'}));
  });

  test('cancels statements that time out waiting for a lock', async () => {
    const store = createPostgresStore(schema.url, pino({level: 'silent'}));
    const lockClient = await schema.pool.connect();
    try {
      await lockClient.query('BEGIN; LOCK TABLE previews');
      await Promise.all(
        Array.from({length: 10}, () =>
          expect(
            store.findPreview({layoutHash: 'a', contentHash: 'a'}),
          ).rejects.toThrow(StoreUnavailableError),
        ),
      );
      const waitingLocks = await lockClient.query(
        "SELECT FROM pg_locks WHERE relation = 'previews'::regclass AND NOT granted",
      );
      expect(waitingLocks.rowCount).toBe(0);
      await lockClient.query('ROLLBACK');
      await store.checkHealth();
    } finally {
      lockClient.release(true);
      await store.close();
    }
  });

  test('rejects a game whose URL is not https', async () => {
    await expect(
      insertGame({name: 'Darts', url: 'http://example.com', icon: null}),
    ).rejects.toThrow('https_url');
  });
});
