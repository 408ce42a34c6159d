import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {runner} from 'node-pg-migrate';
import {Client} from 'pg';
import type {Logger} from 'pino';
import {
  createPostgresStore,
  DATABASE_TIMEOUT_MILLISECONDS,
} from './postgresStore';
import type {Store} from './types';

const RETRY_DELAY_MILLISECONDS = 1000;

async function runMigrations(databaseUrl: string, logger: Logger) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MILLISECONDS,
  });
  client.on('error', err => logger.warn({err}, 'Migration connection failed'));
  await client.connect();
  try {
    const {rows} = await client.query('SELECT current_schema');
    await runner({
      dbClient: client,
      dir: path.join(__dirname, '..', 'migrations'),
      direction: 'up',
      migrationsSchema: rows[0].current_schema,
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      logger,
    });
  } finally {
    await client.end();
  }
}

/**
 * Migrates the database and returns its store. When the first attempt fails, the store is returned
 * anyway and the migration is retried in the background, since link pages need no database.
 */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<Store> {
  async function attemptMigration() {
    try {
      await runMigrations(databaseUrl, logger);
    } catch (err) {
      logger.error({err}, 'Database migration failed; retrying');
      setTimeout(RETRY_DELAY_MILLISECONDS, undefined, {ref: false}).then(
        attemptMigration,
      );
    }
  }
  await attemptMigration();
  return createPostgresStore(databaseUrl, logger);
}
