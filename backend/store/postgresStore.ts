import {Pool, type QueryResultRow} from 'pg';
import type {Logger} from 'pino';
import type {Banner, MoreGame} from '@/domain/promotions';
import {StoreUnavailableError, type Store} from './types';

/** A connection and a query together stay under the app's 8 s request timeout. */
export const DATABASE_TIMEOUT_MILLISECONDS = 3000;
/** Applies to an unresponsive server. It exceeds statement_timeout, because it leaves the statement running. */
const RESPONSE_TIMEOUT_MILLISECONDS = DATABASE_TIMEOUT_MILLISECONDS + 1000;

const UPSERT_PREVIEW = `
  INSERT INTO previews (layout_hash, content_hash, png) VALUES ($1, $2, $3)
  ON CONFLICT (layout_hash, content_hash) DO UPDATE SET upload_sequence = DEFAULT`;

const EVICT_PREVIEWS = `
  DELETE FROM previews WHERE upload_sequence <= (
    SELECT max(upload_sequence) FROM (
      SELECT upload_sequence,
        sum(byte_count) OVER newest_first AS total_bytes,
        row_number() OVER newest_first AS total_count
      FROM previews
      WINDOW newest_first AS (ORDER BY upload_sequence DESC ROWS UNBOUNDED PRECEDING)
    ) AS running_totals
    WHERE total_count > 1 AND (total_bytes > $1 OR total_count > $2))`;

/** Connects on demand, so it recovers from a database outage. The schema must be migrated separately. */
export function createPostgresStore(
  databaseUrl: string,
  logger: Logger,
): Store {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MILLISECONDS,
    query_timeout: RESPONSE_TIMEOUT_MILLISECONDS,
    // Not a startup parameter, which connection poolers such as PgBouncer reject.
    onConnect: client =>
      client.query(`SET statement_timeout = ${DATABASE_TIMEOUT_MILLISECONDS}`),
  });
  // Only the message: pg attaches the client, with its connection settings, to this error.
  pool.on('error', ({message}) =>
    logger.warn({reason: message}, 'Idle database connection failed'),
  );

  async function queryRows<Row extends QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<Row[]> {
    try {
      return (await pool.query<Row>(sql, values)).rows;
    } catch (cause) {
      throw new StoreUnavailableError('Database query failed', {cause});
    }
  }

  return {
    async savePreview({layoutHash, contentHash}, png, {maxBytes, maxCount}) {
      // Separate transactions: the last eviction then sees every concurrent upload.
      await queryRows(UPSERT_PREVIEW, [layoutHash, contentHash, png]);
      await queryRows(EVICT_PREVIEWS, [maxBytes, maxCount]);
    },
    async findPreview({layoutHash, contentHash}) {
      const [preview] = await queryRows<{png: Buffer}>(
        'SELECT png FROM previews WHERE layout_hash = $1 AND content_hash = $2',
        [layoutHash, contentHash],
      );
      return preview?.png ?? null;
    },
    listGames: () =>
      queryRows<MoreGame>(
        'SELECT name, url, icon FROM games ORDER BY sort_order, id',
      ),
    async findBanner() {
      const [banner] = await queryRows<Banner>(
        'SELECT text, url, icon FROM banners WHERE is_active ORDER BY id DESC LIMIT 1',
      );
      return banner ?? null;
    },
    async checkHealth() {
      await queryRows('SELECT FROM previews LIMIT 0');
    },
    close: () => pool.end(),
  };
}
