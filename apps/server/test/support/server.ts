import { randomUUID } from 'node:crypto';
import {
  ApiError,
  routes,
  routeUrl,
  type CheckInReply,
  type CheckInRequest,
  type Command,
  type CommandReport,
  type CommandRequest,
  type Device,
  type EnrolRequest,
  type ErrorBody,
  type FixesReply,
  type FixUpload,
  type Role,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type Routes,
  type Tokens,
} from '@fdm/contract';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../../src/app.ts';
import { hashPassword } from '../../src/auth/passwords.ts';
import { openDatabase, type Database } from '../../src/db/database.ts';
import { readSettings } from '../../src/settings.ts';
import { dumpTables, whileHolding } from './inspect.ts';
import { freshDatabaseUrl } from './postgres.ts';

export const PASSWORD = 'correct horse battery';
const passwordHash = hashPassword(PASSWORD);
let linesMade = 0;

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

type Input<Name extends RouteName> =
  unknown extends RouteInput<Routes[Name]>
    ? []
    : object extends RouteInput<Routes[Name]>
      ? [input?: RouteInput<Routes[Name]>]
      : [input: RouteInput<Routes[Name]>];

/** Calls routes by name. A refusal rejects with its `ApiError`; a 401 is first met with one refresh. */
export class Client {
  constructor(
    readonly server: TestServer,
    readonly tokens?: Tokens,
  ) {}

  /** The same caller, on another node. */
  via(server: TestServer): Client {
    return new Client(server, this.tokens);
  }

  async call<Name extends RouteName>(name: Name, ...[input]: Input<Name>): Promise<RouteReply<Routes[Name]>> {
    const route: Route = routes[name];
    const { body, ...target } = (input ?? {}) as { id?: string; query?: object; body?: unknown };
    const send = () =>
      this.server.fetch(routeUrl(route, target), {
        method: route.method,
        token: this.tokens?.accessToken,
        body,
      });
    let response = await send();
    if (response.status === 401 && this.tokens) {
      Object.assign(this.tokens, await this.server.anyone.call('refresh', { body: this.tokens }));
      response = await send();
    }
    if (response.ok) return route.reply?.parse(await response.json()) as RouteReply<Routes[Name]>;
    const { error, message } = (await response.json()) as ErrorBody;
    throw new ApiError(error, message, Number(response.headers.get('retry-after')) || undefined);
  }
}

export class TestUser extends Client {
  constructor(
    server: TestServer,
    override readonly tokens: Tokens,
    readonly id: string,
    readonly email: string,
  ) {
    super(server, tokens);
  }
}

export interface TestLine {
  id: string;
  msisdn: string;
  ownerLabel: string;
}

export const HEALTHY_PHONE = {
  model: 'Pixel 8',
  osVersion: '15',
  appVersion: '1.0.0',
  activationMode: 'fully_managed',
  adminActive: true,
  locationGranted: true,
  screenLockSet: true,
  eraseScope: 'device',
} as const;

/** An enrolled phone's credential, with shorthands for its calls and for its manager's. */
export class TestPhone extends Client {
  constructor(
    readonly company: TestCompany,
    override readonly tokens: Tokens,
    readonly id: string,
    readonly line: TestLine,
  ) {
    super(company.server, tokens);
  }

  checkIn(facts: Partial<CheckInRequest> = {}): Promise<CheckInReply> {
    const body = { adminActive: true, locationGranted: true, batteryPct: 80, release: '8.6', ...facts };
    return this.call('checkIn', { id: this.id, body });
  }

  fix(values: Partial<FixUpload> = {}): FixUpload {
    const takenAt = this.server.clock.iso();
    return {
      id: randomUUID(),
      lat: 51.50735,
      lng: -0.12776,
      accuracyM: 12,
      source: 'fused',
      takenAt,
      ...values,
    };
  }

  upload(...fixes: unknown[]): Promise<FixesReply> {
    return this.call('uploadFixes', { id: this.id, body: { fixes } });
  }

  async pull(wait = 0): Promise<Command[]> {
    return (await this.call('pullCommands', { id: this.id, query: { wait } })).items;
  }

  report(
    { id }: Command,
    state: CommandReport['state'],
    more: Partial<CommandReport> = {},
  ): Promise<Command> {
    return this.call('reportCommand', { id, body: { state, ...more } });
  }

  /** The manager sends it a command, with the right label typed. */
  send(type: Command['type'], more: Partial<CommandRequest> = {}): Promise<Command> {
    const body = { type, confirmLabel: this.line.ownerLabel, ...more };
    return this.company.manager.call('sendCommand', { id: this.id, body });
  }

  /** The device as its manager sees it. */
  detail(): Promise<Device> {
    return this.company.manager.call('getDevice', { id: this.id });
  }

  markLost(message?: string): Promise<Device> {
    return this.company.manager.call('markLost', { id: this.id, body: { message } });
  }

  markFound(): Promise<Device> {
    return this.company.manager.call('markFound', { id: this.id });
  }

  retire(): Promise<Device> {
    return this.company.manager.call('retire', { id: this.id });
  }
}

export class TestCompany {
  manager!: TestUser;
  employee!: TestUser;

  constructor(
    readonly server: TestServer,
    readonly id: string,
  ) {}

  async addUser(role: Role, displayName = 'Alex Doe'): Promise<TestUser> {
    const email = `${randomUUID()}@example.com`;
    await this.server.database.owner
      .insertInto('users')
      .values({ companyId: this.id, email, role, displayName, passwordHash: await passwordHash })
      .execute();
    const { user, ...tokens } = await this.server.anyone.call('login', {
      body: { email, password: PASSWORD },
    });
    return new TestUser(this.server, tokens, user.id, email);
  }

  addLine(values: Partial<Omit<TestLine, 'id'>> = {}): Promise<TestLine> {
    const msisdn = `+4474${10_000_000 + linesMade++}`;
    return this.server.database.owner
      .insertInto('lines')
      .values({ companyId: this.id, msisdn, ownerLabel: 'Sam Field', ...values })
      .returning(['id', 'msisdn', 'ownerLabel'])
      .executeTakeFirstOrThrow();
  }

  /** A request that would enrol a phone on the line, with a new code. */
  async enrolment(line: TestLine, facts: Partial<EnrolRequest> = {}): Promise<EnrolRequest> {
    const { code } = await this.manager.call('createCode', { body: { lineId: line.id } });
    return { ...HEALTHY_PHONE, msisdn: line.msisdn, code, ...facts };
  }

  async addPhone(facts: Partial<EnrolRequest> = {}, givenLine?: TestLine): Promise<TestPhone> {
    const line = givenLine ?? (await this.addLine());
    const { device, ...tokens } = await this.employee.call('enrol', {
      body: await this.enrolment(line, facts),
    });
    return new TestPhone(this, tokens, device.id, line);
  }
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
