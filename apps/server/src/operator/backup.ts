import { text } from 'node:stream/consumers';
import pg from 'pg';
import { openDatabase } from '../db/database.ts';
import { complaintOf, pgTools, withClient, type PgTools } from './pg-tools.ts';
import { holdsData, writePrivateFile } from './private-file.ts';

/** The job queue has a schema of its own and is left out: it holds only pushes, which polling backs up. */
const OUR_SCHEMA = '--schema=public';

/** A database that has only been migrated has rows in these alone. */
const BOOKKEEPING = ['kysely_migration', 'kysely_migration_lock', 'signing_key', 'throttles'];

const TABLES = `
  SELECT relname AS name FROM pg_class
  WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition
    AND oid NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e')`;

const DROP_EVERYTHING = `
  DO $$
  DECLARE object text;
  BEGIN
    FOREACH object IN ARRAY array(SELECT format('TABLE IF EXISTS public.%I', name) FROM (${TABLES}) tables
      UNION ALL SELECT 'ROUTINE IF EXISTS ' || oid::regprocedure FROM pg_proc
      WHERE pronamespace = 'public'::regnamespace AND oid NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e'))
    LOOP
      EXECUTE 'DROP ' || object || ' CASCADE';
    END LOOP;
  END $$;`;

function hasRecords(url: string): Promise<boolean> {
  return withClient(url, async (client) => {
    const { rows } = await client.query<{ name: string }>(TABLES);
    for (const { name } of rows.filter((table) => !BOOKKEEPING.includes(table.name))) {
      if ((await client.query(`SELECT FROM public.${pg.escapeIdentifier(name)} LIMIT 1`)).rowCount)
        return true;
    }
    return false;
  });
}

/** One consistent snapshot, signing key included, taken without stopping the server. */
export async function backUp(url: string, file: string, { overwrite = false } = {}): Promise<void> {
  if (holdsData(file) && !overwrite)
    throw new Error(`${file} exists. Name another file, or pass --overwrite.`);
  if (!(await hasRecords(url))) {
    throw new Error(
      'The database is empty, so there is nothing to back up. Check FDM_DATA_DIR or DATABASE_URL.',
    );
  }
  const { dbname, start } = await pgTools(url);
  await writePrivateFile(file, async (handle) => {
    const complaint = await complaintOf(
      start('pg_dump', [dbname, OUR_SCHEMA, '--format=custom', '--compress=1'], ['ignore', handle, 'pipe']),
    );
    if (complaint) throw new Error(`No backup was written. ${complaint}`);
  });
}

/** One transaction: a damaged file or an interruption leaves the database as it was. */
export async function restore(url: string, file: string, { replace = false } = {}): Promise<void> {
  const tools = await pgTools(url);
  await requireBackup(tools, file);
  if (!replace && (await hasRecords(url))) {
    throw new Error(
      'The database already holds records. Restore into an empty one (another FDM_DATA_DIR or DATABASE_URL), ' +
        'or pass --replace to delete them.',
    );
  }

  const psql = tools.start('psql', [tools.dbname, '-X', '-v', 'ON_ERROR_STOP=1'], ['pipe', 'ignore', 'pipe']);
  const loading = complaintOf(psql);
  const input = psql.stdin?.on('error', () => {}) as NodeJS.WritableStream;
  input.write(`BEGIN; SET client_min_messages = warning; ${DROP_EVERYTHING}\n`);

  const reader = tools.start('pg_restore', [OUR_SCHEMA, '--no-owner', '--file=-', '--', file], 'pipe');
  reader.stdout?.pipe(input, { end: false });
  // The commit is sent only once the whole file has been read and passed on.
  reader.once('close', (code) => input.end(code === 0 ? 'COMMIT;' : ''));
  const [unreadable, unloadable] = await Promise.all([
    complaintOf(reader),
    loading.finally(() => reader.kill()),
  ]);
  if (unreadable || unloadable) {
    throw new Error(
      ['Nothing was restored.', !reader.signalCode && unreadable, unloadable].filter(Boolean).join('\n'),
    );
  }

  const database = await openDatabase(url);
  await database.ownerPool.query('ANALYZE').finally(() => database.close());
}

async function requireBackup({ start }: PgTools, file: string): Promise<void> {
  if (!holdsData(file)) throw new Error(`${file} does not exist, or is empty.`);
  const lister = start('pg_restore', ['--list', '--', file], 'pipe');
  const [contents, complaint] = await Promise.all([
    lister.stdout && text(lister.stdout),
    complaintOf(lister),
  ]);
  if (complaint || !contents?.includes('TABLE DATA public signing_key')) {
    throw new Error(`${file} is not a backup made by "fdm backup". ${complaint ?? ''}`.trim());
  }
}
