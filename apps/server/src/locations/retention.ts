import { DAY_MS, FIX_RETENTION_MS } from '@fdm/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database.ts';
import { takeTurn } from '../db/turns.ts';

const DAYS_AHEAD = 7;
const PARTITION = /^location_fixes_(\d{4})_(\d\d)_(\d\d)$/;

const midnight = (day: number): string => new Date(day * DAY_MS).toISOString();
const partitionOf = (day: number): RawBuilder<unknown> =>
  sql.raw(`location_fixes_${midnight(day).slice(0, 10).replaceAll('-', '_')}`);

/** Days are counted from the epoch, in UTC. */
async function partitionedDays(db: Db): Promise<number[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT relname AS name FROM pg_inherits JOIN pg_class ON oid = inhrelid
    WHERE inhparent = 'location_fixes'::regclass`.execute(db);
  return rows
    .filter(({ name }) => PARTITION.test(name))
    .map(({ name }) => Date.parse(name.replace(PARTITION, '$1-$2-$3')) / DAY_MS);
}

async function addPartition(db: Db, day: number): Promise<void> {
  const [table, from, to] = [partitionOf(day), sql.lit(midnight(day)), sql.lit(midnight(day + 1))];
  await sql`
    CREATE TABLE ${table} (LIKE location_fixes INCLUDING DEFAULTS INCLUDING CONSTRAINTS);
    ALTER TABLE ${table} ENABLE ROW LEVEL SECURITY;
    WITH early AS (DELETE FROM location_fixes_default WHERE taken_at >= ${from} AND taken_at < ${to} RETURNING *)
    INSERT INTO ${table} SELECT * FROM early;
    ALTER TABLE location_fixes ATTACH PARTITION ${table} FOR VALUES FROM (${from}) TO (${to})`.execute(db);
}

/** Keeps a partition for each day that a fix may be from, and drops the days that are past retention. */
export async function rollPartitions(owner: Db, now: number): Promise<void> {
  const first = Math.floor((now - FIX_RETENTION_MS) / DAY_MS);
  const last = Math.floor(now / DAY_MS) + DAYS_AHEAD;
  const wanted = Array.from({ length: last - first + 1 }, (_, index) => first + index);

  await owner.transaction().execute(async (db) => {
    await takeTurn(db, 'partitions');
    await sql`DELETE FROM location_fixes_default WHERE taken_at < ${new Date(now - FIX_RETENTION_MS)}`.execute(
      db,
    );
    const present = await partitionedDays(db);
    const missing = wanted.filter((day) => !present.includes(day));
    const past = present.filter((day) => day < first);
    if (missing.length + past.length === 0) return;

    // Uploads wait behind this lock, so give up rather than queue behind a backup. The next run tries again.
    await sql`SET LOCAL lock_timeout = '1s'; LOCK TABLE location_fixes`.execute(db);
    for (const day of past) await sql`DROP TABLE ${partitionOf(day)}`.execute(db);
    for (const day of missing) await addPartition(db, day);
  });
}
