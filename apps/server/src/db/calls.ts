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
const GIVING_WAY = `FROM set_config('lock_timeout', '50ms', true)`;
const LOCK_TIMED_OUT = '55P03';

/** One call, which first sets its company for row-level security. */
export function callSql(name: string, [company, ...rest]: string[]): string {
  return `${name}(set_config('fdm.company_id', ${company}, true)::uuid, ${rest.join()})`;
}

/** A prepared statement with one column for each call. PostgreSQL works through them from left to right. */
function statementFor(name: string, calls: Values[], from = ''): pg.QueryArrayConfig {
  let parameter = 0;
  const placeholder = (): string => `$${++parameter}`;
  const columns = calls.map((values) => callSql(name, values.map(placeholder)));
  return {
    name: `${name} ${calls.length}${from && ' grouped'}`,
    text: `SELECT ${columns.join()} ${from}`,
    values: calls.flat(),
    rowMode: 'array',
  };
}

/**
 * Makes a caller of one database function. Calls that come together, or while they wait for a connection of `pool`,
 * share a round trip and a commit. None is answered before that commit. If one of them fails or must wait for a
 * row, each is made again by itself, on `slowPool`, where waiting holds up no group.
 */
export function groupedCaller(
  name: string,
  pool: pg.Pool,
  slowPool: pg.Pool,
): (values: Values) => Promise<unknown> {
  let open: Group | undefined;

  /** Null if it was rolled back. */
  async function send(calls: Values[]): Promise<unknown[] | null> {
    const client = await endOfTurn()
      .then(() => pool.connect())
      .finally(() => {
        if (open?.calls === calls) open = undefined;
      });
    let broken = false;
    try {
      return (await client.query(statementFor(name, calls, GIVING_WAY))).rows[0] ?? null;
    } catch (error) {
      broken = !(error instanceof pg.DatabaseError && (error.code === LOCK_TIMED_OUT || !isOutage(error)));
      if (broken) throw error;
      return null;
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
    return results ? results[place] : (await slowPool.query(statementFor(name, [values]))).rows[0]?.[0];
  };
}
