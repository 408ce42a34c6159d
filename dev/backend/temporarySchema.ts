import {randomBytes} from 'node:crypto';
import {Pool} from 'pg';

/** Creates an empty schema, so that a test or benchmark touches nothing else in the database. */
export async function createTemporarySchema(databaseUrl: string) {
  const name = `caromline_${randomBytes(6).toString('hex')}`;
  const options = encodeURIComponent(`-c search_path=${name}`);
  const url = `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}options=${options}`;
  const pool = new Pool({connectionString: url});
  await pool.query(`CREATE SCHEMA ${name}`);
  return {
    name,
    url,
    pool,
    async drop() {
      await pool.query(`DROP SCHEMA ${name} CASCADE`);
      await pool.end();
    },
  };
}
