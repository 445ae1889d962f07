import type { FastifyInstance } from 'fastify';
import { buildApp } from '../../src/app.ts';
import { openDatabase, type Database } from '../../src/db/database.ts';
import { readSettings } from '../../src/settings.ts';
import { Client, TestCompany } from './callers.ts';
import { dumpTables, whileHolding } from './inspect.ts';
import { freshDatabaseUrl } from './postgres.ts';

/** Stands still until a test moves it. */
export class TestClock {
  constructor(public time = Date.now()) {}
  now = (): Date => new Date(this.time);
  iso = (offsetMs = 0): string => new Date(this.time + offsetMs).toISOString();
  advance(ms: number): void {
    this.time += ms;
  }
}

export interface RawRequest {
  method?: string;
  token?: string;
  body?: unknown;
  /** Sent as it is, in place of `body`. */
  text?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  database: Database;
  clock: TestClock;
  /** Every line logged, at the most talkative level. */
  logs: string[];
  anyone: Client;
  fetch(path: string, request?: RawRequest): Promise<Response>;
  /** SQL as the operator runs it, over every company. */
  sql<Row extends object = Record<string, unknown>>(text: string, ...values: unknown[]): Promise<Row[]>;
  /** Every row of our tables as text, but for the throttles' counts. */
  dump(): Promise<string>;
  /** Keeps the statement uncommitted until `request` waits for it, which stages a race exactly. */
  whileHolding<T>(statement: [string, ...unknown[]], request: () => Promise<T>): Promise<T>;
  /** With a manager and an employee, both signed in. */
  addCompany(name?: string): Promise<TestCompany>;
  close(): Promise<void>;
}

/** The real API on loopback. Give it another server's `databaseUrl` and `clock` to make a second node. */
export async function startTestServer(
  options: {
    databaseUrl?: string;
    clock?: TestClock;
    env?: Record<string, string>;
    extend?: (app: FastifyInstance) => unknown;
  } = {},
): Promise<TestServer> {
  const { databaseUrl = await freshDatabaseUrl(), clock = new TestClock(), env } = options;
  const database = await openDatabase(databaseUrl);
  const logs: string[] = [];
  const app = await buildApp({
    database,
    settings: readSettings({ FDM_LOG_LEVEL: 'debug', ...env }),
    now: clock.now,
    demo: false,
    logStream: { write: (line) => logs.push(line) },
  });
  const close = async (): Promise<void> => {
    await app.close();
    await database.close();
  };
  options.extend?.(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 }).catch(async (error: unknown) => {
    await close();
    throw error;
  });

  const server: TestServer = {
    ...{ url, databaseUrl, database, clock, logs, close },
    get anyone() {
      return new Client(server);
    },
    fetch(path, { method = 'GET', token, body, text = JSON.stringify(body), headers, signal } = {}) {
      return fetch(url + path, {
        method,
        body: text,
        signal,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(text !== undefined && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
    },
    sql: async (text, ...values) => (await database.ownerPool.query(text, values)).rows,
    dump: () => dumpTables(database.ownerPool),
    whileHolding: (statement, request) => whileHolding(database.ownerPool, statement, request),
    async addCompany(name = 'Acme') {
      const row = await database.owner
        .insertInto('companies')
        .values({ name })
        .returning('id')
        .executeTakeFirstOrThrow();
      const company = new TestCompany(server, row.id);
      company.manager = await company.addUser('fleet_manager', 'Morgan Lee');
      company.employee = await company.addUser('device_user', 'Sam Field');
      return company;
    },
  };
  return server;
}
