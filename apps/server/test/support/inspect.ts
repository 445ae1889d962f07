import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

export async function dumpTables(pool: pg.Pool): Promise<string> {
  const { rows: tables } = await pool.query<{ name: string }>(`
    SELECT relname AS name FROM pg_class WHERE relnamespace = 'public'::regnamespace
      AND relkind IN ('r', 'p') AND NOT relispartition AND relname <> 'throttles'`);
  const selects = tables.map(({ name }) => `SELECT '${name} ' || t::text AS line FROM ${name} t`);
  const { rows } = await pool.query<{ line: string }>(`${selects.join(' UNION ALL ')} ORDER BY line`);
  return rows.map(({ line }) => line).join('\n');
}

export async function whileHolding<T>(
  pool: pg.Pool,
  [text, ...values]: [string, ...unknown[]],
  request: () => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query(text, values);
    const answer = request();
    let answered = false;
    void Promise.allSettled([answer]).then(() => (answered = true));
    const waiters =
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
    while (!answered && !(await client.query(waiters)).rowCount) await sleep(10);
    await client.query('COMMIT');
    return await answer;
  } finally {
    client.release(true);
  }
}
