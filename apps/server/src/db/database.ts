import { ApiError } from '@fdm/contract';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import { groupedCaller } from './calls.ts';
import { migrate } from './migrate.ts';
import { isOutage } from './outage.ts';
import type { Tables } from './tables.ts';

export type Db = Kysely<Tables>;

/** One company's transaction, on someone's behalf, at one moment of the server's clock. */
export interface Scope {
  db: Db;
  companyId: string;
  /** A user or a phone; null for the operator and for the passing of time. */
  actorId: string | null;
  now: Date;
}

export interface Database {
  /** Sees every company: for the operator, for jobs, and for finding out who is signing in. */
  owner: Db;
  ownerPool: pg.Pool;
  /**
   * Runs `work` under row-level security. A thrown error rolls it back. A returned `ApiError` is
   * thrown after the commit, for refusals that must leave a record.
   */
  inCompany<T>(companyId: string, work: (db: Db) => Promise<T | ApiError>, lane?: Lane): Promise<T>;
  /** Calls a function under row-level security in one round trip, with the company as its first argument. */
  call<T>(name: DatabaseFunction, companyId: string, ...values: unknown[]): Promise<T>;
  /** A connection of its own, not yet opened, for LISTEN. */
  newClient(): pg.Client;
  close(): Promise<void>;
}

/** Each lane has connections of its own, so that no backlog of check-ins or uploads stands before a command. */
const LANE_CONNECTIONS = {
  prompt: 5,
  // Few, because they set how many phones are answered in one turn of the event loop, and so how long a turn lasts.
  routine: 2,
  uploads: 8,
  // Check-ins that bring news, and calls that have to wait for a row.
  slow: 3,
};

export type Lane = keyof typeof LANE_CONNECTIONS;

const FUNCTION_LANES = {
  session_is_live: 'prompt',
  nothing_to_pull: 'prompt',
  resume_session: 'routine',
  routine_check_in: 'routine',
  store_fixes: 'uploads',
} as const satisfies Record<string, Lane>;

export type DatabaseFunction = keyof typeof FUNCTION_LANES;

// Together under the 10 s that clients wait, so that they hear 503 rather than nothing.
const CONNECT_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 6000;

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
const ignore = (): void => undefined;

function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  change: (value: From, key: string) => To,
): Record<Key, To> {
  const entries = Object.entries<From>(record).map(([key, value]) => [key, change(value, key)]);
  return Object.fromEntries(entries);
}

function kyselyOver(pool: PostgresPool): Db {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins });
}

function openPool(config: pg.PoolConfig): pg.Pool {
  // A broken connection fails its next query. Unheard, its error event would end the process.
  return new pg.Pool(config).on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

async function transact<T>(pool: pg.Pool, companyId: string, work: (db: Db) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  const lent = { query: client.query.bind(client), release: ignore };
  let broken = false;
  try {
    await client.query(`BEGIN; SET LOCAL fdm.company_id = ${pg.escapeLiteral(companyId)}`);
    const result = await work(kyselyOver({ connect: async () => lent, end: async () => undefined }));
    await client.query('COMMIT');
    return result;
  } catch (error) {
    broken = isOutage(error);
    if (!broken) await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Connects and migrates. The URL's user must own the database. */
export async function openDatabase(url: string): Promise<Database> {
  const connection = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const restricted = {
    ...connection,
    query_timeout: QUERY_TIMEOUT_MS,
    // Compiling a plan costs more than any of our queries saves by it.
    onConnect: (client: pg.ClientBase) =>
      client.query(`SET ROLE pg_database_owner; SET jit = off; SET statement_timeout = ${QUERY_TIMEOUT_MS};
        SET idle_in_transaction_session_timeout = '30s'`),
  };
  const ownerPool = openPool({ ...connection, max: 5 });
  const lanes = mapValues(LANE_CONNECTIONS, (max) => openPool({ ...restricted, max }));
  const callers = mapValues(FUNCTION_LANES, (lane, name) => groupedCaller(name, lanes[lane], lanes.slow));
  const close = async (): Promise<void> => {
    await Promise.all([ownerPool, ...Object.values(lanes)].map((pool) => pool.end()));
  };

  try {
    await migrate(ownerPool);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    owner: kyselyOver(ownerPool),
    ownerPool,
    async inCompany(companyId, work, lane = 'prompt') {
      const result = await transact(lanes[lane], companyId, work);
      if (result instanceof ApiError) throw result;
      return result;
    },
    call: (name, ...values) => callers[name](values) as Promise<never>,
    newClient: () => new pg.Client({ ...connection, query_timeout: QUERY_TIMEOUT_MS }),
    close,
  };
}
