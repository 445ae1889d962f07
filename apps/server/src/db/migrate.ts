import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type pg from 'pg';
import { records } from './migrations/001-records.ts';
import { guards } from './migrations/002-guards.ts';
import { calls } from './migrations/003-calls.ts';

/** A released migration never changes: add the next number instead. */
const MIGRATIONS = { '001-records': records, '002-guards': guards, '003-calls': calls };

async function requireUsable(client: pg.PoolClient): Promise<void> {
  const { rows } = await client.query<{ fault: string | null }>(`
    SELECT CASE
      WHEN current_setting('server_version_num')::int < 150000 THEN 'PostgreSQL 15 or newer is needed'
      WHEN current_setting('server_encoding') <> 'UTF8' THEN 'The database must be encoded in UTF8'
      WHEN NOT pg_has_role('pg_database_owner', 'MEMBER') THEN format(
        'The user in DATABASE_URL must own the database: ALTER DATABASE %I OWNER TO %I',
        current_database(), current_user)
    END AS fault`);
  if (rows[0]?.fault) throw new Error(rows[0].fault);
}

async function applyOwn(pool: pg.Pool): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, text]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(text).execute(db)) },
  ]);
  const { error } = await new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (!error) return;
  const cause = error instanceof Error ? error.message : String(error);
  throw new Error(
    cause.endsWith('is missing')
      ? 'A newer version of Fleet Device Management has used this database. Upgrade this one'
      : `The database could not be migrated: ${cause}`,
    { cause: error },
  );
}

/** Brings our tables and the job queue's up to date. Nodes that start together take turns. */
export async function migrate(pool: pg.Pool): Promise<void> {
  const turn = await pool.connect();
  try {
    await requireUsable(turn);
    await turn.query(`SELECT pg_advisory_lock(hashtext('fdm.migrate'))`);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    await applyOwn(pool);
  } finally {
    // Closing the connection is what gives up the lock.
    turn.release(true);
  }
}
