import { setImmediate as endOfTurn } from 'node:timers/promises';
import pg from 'pg';
import { isOutage } from './outage.ts';

/** The company, then the function's other arguments. */
type Values = unknown[];

interface Group {
  calls: Values[];
  bytes: number;
  results: Promise<unknown[] | null>;
}

const MAX_GROUP_CALLS = 32;
/** A call this large is work enough for a commit of its own. */
const MAX_GROUP_BYTES = 16 * 1024;
/** A group holds its members' rows, so it does not wait long for another's. */
const GIVE_WAY = `set_config('lock_timeout', '50ms', true)`;
const LOCK_TIMED_OUT = '55P03';

/** One call, which first sets its company for row-level security. */
export function callSql(name: string, [company, ...rest]: string[]): string {
  return `${name}(set_config('fdm.company_id', ${company}, true)::uuid, ${rest.join()})`;
}

/** A prepared statement with one column for each call. PostgreSQL works through them from left to right. */
function statementFor(name: string, calls: Values[]): pg.QueryArrayConfig {
  let parameter = 0;
  const columns = calls.map((values) =>
    callSql(
      name,
      values.map(() => `$${++parameter}`),
    ),
  );
  return {
    name: `${name} ${calls.length}`,
    text: `SELECT ${columns.join()} ${calls.length > 1 ? `FROM ${GIVE_WAY}` : ''}`,
    values: calls.flat(),
    rowMode: 'array',
  };
}

/**
 * Makes a caller of one database function. Calls that come together, or while they wait for a connection, share a
 * round trip and a commit. None is answered before that commit, and none fails because of another.
 */
export function groupedCaller(pool: pg.Pool, name: string): (values: Values) => Promise<unknown> {
  let open: Group | undefined;

  /** Null if it was rolled back, perhaps for the sake of one call alone. */
  async function send(calls: Values[]): Promise<unknown[] | null> {
    const client = await endOfTurn()
      .then(() => pool.connect())
      .finally(() => open?.calls === calls && (open = undefined));
    let broken = false;
    try {
      const { rows } = await client.query(statementFor(name, calls));
      return rows[0] ?? null;
    } catch (error) {
      const refused =
        error instanceof pg.DatabaseError && (error.code === LOCK_TIMED_OUT || !isOutage(error));
      broken = !refused;
      if (refused && calls.length > 1) return null;
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return async (values) => {
    const bytes = values.reduce<number>(
      (sum, value) => sum + (typeof value === 'string' ? value.length : 0),
      0,
    );
    if (!open || open.calls.length === MAX_GROUP_CALLS || open.bytes + bytes > MAX_GROUP_BYTES) {
      const calls: Values[] = [];
      open = { calls, bytes: 0, results: send(calls) };
    }
    open.bytes += bytes;
    const place = open.calls.push(values) - 1;
    const results = await open.results;
    return results ? results[place] : (await send([values]))?.[0];
  };
}
