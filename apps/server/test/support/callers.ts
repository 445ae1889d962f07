// The people, phones and companies that call a test server.
import { randomUUID } from 'node:crypto';
import {
  ApiError,
  type CheckInReply,
  type CheckInRequest,
  type Command,
  type CommandReport,
  type CommandRequest,
  type Device,
  type EnrolRequest,
  type FixesReply,
  type FixUpload,
  type Role,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type Routes,
  type Tokens,
} from '@fdm/contract';
import { hashPassword } from '../../src/auth/passwords.ts';
import { call, PASSWORD } from './installation.ts';
import type { TestServer } from './server.ts';

const passwordHash = hashPassword(PASSWORD);
let linesMade = 0;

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
    const { server, tokens } = this;
    const send = () => call(server.url, tokens ?? null, name, (input ?? {}) as RouteInput<Routes[Name]>);
    return send().catch(async (error: unknown) => {
      if (!tokens || !(error instanceof ApiError && error.status === 401)) throw error;
      Object.assign(tokens, await server.anyone.call('refresh', { body: tokens }));
      return send();
    });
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
