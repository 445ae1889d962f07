import { ApiError } from '@fdm/contract';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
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
  inCompany<T>(companyId: string, work: (db: Db) => Promise<T | ApiError>): Promise<T>;
  /** Calls a function under row-level security in one round trip, with the company as its first argument. */
  call<T>(name: DatabaseFunction, companyId: string, ...values: unknown[]): Promise<T>;
  /** A connection of its own, not yet opened, for LISTEN. */
  newClient(): pg.Client;
  close(): Promise<void>;
}

export type DatabaseFunction = 'session_is_live' | 'routine_check_in' | 'nothing_to_pull' | 'store_fixes';

// Together under the 10 s that clients wait, so that they hear 503 rather than nothing.
const CONNECT_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 6000;

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
const ignore = (): void => undefined;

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

/** Sets the company for row-level security and calls the function, in one statement and so one transaction. */
export function callSql(name: DatabaseFunction, [company, ...rest]: string[]): string {
  return `SELECT ${name}(company::uuid, ${rest.join()}) AS result
    FROM set_config('fdm.company_id', ${company}, true) company`;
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
  const requests = openPool({ ...restricted, max: 10 });
  // Fixes queue for connections of their own, so a backlog of them never stands before a command.
  const uploads = openPool({ ...restricted, max: 5 });
  const close = async (): Promise<void> => {
    await Promise.all([ownerPool, requests, uploads].map((pool) => pool.end()));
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
    async inCompany(companyId, work) {
      const result = await transact(requests, companyId, work);
      if (result instanceof ApiError) throw result;
      return result;
    },
    async call(name, companyId, ...values) {
      const parameters = [companyId, ...values].map((_, index) => `$${index + 1}`);
      const { rows } = await (name === 'store_fixes' ? uploads : requests).query({
        name,
        text: callSql(name, parameters),
        values: [companyId, ...values],
      });
      return rows[0].result;
    },
    newClient: () => new pg.Client({ ...connection, query_timeout: QUERY_TIMEOUT_MS }),
    close,
  };
}
