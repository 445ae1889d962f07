import { callRoute, type HttpReply, type HttpRequest } from '@fdm/agent';
import {
  ApiError,
  MINUTE_MS,
  routes,
  type Command,
  type CommandRequest,
  type Fix,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type Routes,
  type Tokens,
} from '@fdm/contract';
import { SimClock, SimulatedPhone, type PhoneOptions, type SimTransport } from '@fdm/simulator';
import { FakeApi, matchRoute } from '@fdm/simulator/fake-api';

export const TICK_MS = 15 * MINUTE_MS;

export interface TestLine {
  id: string;
  msisdn: string;
  ownerLabel: string;
}

export interface Company {
  manager: Tokens;
  employee: Tokens;
  addLine(msisdn: string, ownerLabel: string): Promise<TestLine>;
}

/** The fake or the real server, on a clock that the test moves. */
export interface Backend {
  clock: SimClock;
  serverUrl: string;
  transport: SimTransport;
  addCompany(): Promise<Company>;
}

export type Caller = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Routes[Name]>,
) => Promise<RouteReply<Routes[Name]>>;

/** Calls routes by name, and meets a 401 with one refresh. */
export function caller(backend: Backend, tokens?: Tokens): Caller {
  const call = (route: Route, input: unknown, token?: string) => {
    const reply = callRoute(backend, route, input as object, { token });
    return backend.transport.inMemory ? reply : backend.clock.waitFor(reply);
  };
  return (async (name: RouteName, input: unknown) => {
    try {
      return await call(routes[name], input, tokens?.accessToken);
    } catch (error) {
      if (!tokens || !(error instanceof ApiError) || error.code !== 'unauthorized') throw error;
      Object.assign(tokens, await call(routes.refresh, { body: tokens }));
      return call(routes[name], input, tokens.accessToken);
    }
  }) as Caller;
}

export class World {
  readonly clock: SimClock;
  readonly manager: Caller;
  readonly employee: Caller;
  private made = 0;

  constructor(
    readonly backend: Backend,
    private readonly company: Company,
  ) {
    this.clock = backend.clock;
    this.manager = caller(backend, company.manager);
    this.employee = caller(backend, company.employee);
  }

  addLine(msisdn = `+44740020${String(this.made++).padStart(4, '0')}`): Promise<TestLine> {
    return this.company.addLine(msisdn, 'Sam Field');
  }

  async newCode(line: TestLine): Promise<string> {
    return (await this.manager('createCode', { body: { lineId: line.id } })).code;
  }

  /** Not enrolled. Unless told otherwise, fully managed, and its holder has granted everything. */
  newPhone(options: Partial<PhoneOptions> = {}): TestPhone {
    return new TestPhone(this, { allowed: true, seed: 1000 + this.made++, ...options });
  }

  /** Enrolled, after its first wake, with the app closed. */
  async addPhone(options: Partial<PhoneOptions> = {}, line?: TestLine): Promise<TestPhone> {
    const phone = this.newPhone(options);
    await phone.enrol(line ?? (await this.addLine()));
    phone.forgetCalls();
    return phone;
  }
}

export interface Exchange {
  route: RouteName | undefined;
  request: HttpRequest;
  reply?: HttpReply;
  /** Another request for the same route was still on its way when this one left. */
  overlapped: boolean;
}

/** A simulated phone that records what its agent does, with shorthands for its manager's view of it. */
export class TestPhone extends SimulatedPhone {
  id = '';
  line!: TestLine;
  readonly calls: { name: string; args: unknown[] }[];
  /** Requests that left the phone. */
  readonly traffic: Exchange[];
  readonly warnings: string[];

  constructor(
    readonly world: World,
    options: Partial<PhoneOptions>,
  ) {
    const { clock, serverUrl, transport } = world.backend;
    const [calls, traffic, warnings]: [TestPhone['calls'], Exchange[], string[]] = [[], [], []];
    const recording = async (request: HttpRequest) => {
      const route = matchRoute(request)?.name;
      const previous = traffic.findLast((earlier) => earlier.route === route);
      const exchange: Exchange = { route, request, overlapped: previous !== undefined && !previous.reply };
      traffic.push(exchange);
      return (exchange.reply = await (options.transport ?? transport)(request));
    };
    super({
      clock,
      serverUrl,
      ...options,
      transport: Object.assign(recording, { inMemory: transport.inMemory }),
      warn: (step, reason) => warnings.push(`${step}: ${reason}`),
      observe(name, args) {
        calls.push({ name, args });
        options.observe?.(name, args);
      },
    });
    [this.calls, this.traffic, this.warnings] = [calls, traffic, warnings];
  }

  async enrol(line: TestLine, form: { msisdn?: string; code?: string } = {}): Promise<void> {
    const { msisdn = line.msisdn, code = await this.world.newCode(line) } = form;
    await this.agent.enrol({ msisdn, code }, (body) => this.world.employee('enrol', { body }));
    await this.world.clock.settle();
    this.line = line;
    this.id = (await this.status()).deviceId;
    this.closeApp();
  }

  async status() {
    return (await this.agent.refresh()).enrolment!;
  }

  /** The arguments of each call of that name, such as `system.lock`. */
  callsTo(name: string): unknown[][] {
    return this.calls.filter((call) => call.name === name).map(({ args }) => args);
  }

  get routesCalled() {
    return this.traffic.map(({ route }) => route);
  }

  forgetCalls(): void {
    this.calls.length = this.traffic.length = this.warnings.length = 0;
  }

  /** Loses the reply to the next request for `route` whose body passes `test`. */
  loseNextReply(route: RouteName, test: (body: { state?: string }) => boolean = () => true): void {
    this.faults.loseReply = (request) => {
      if (matchRoute(request)?.name !== route || !test(request.body ?? {})) return false;
      return delete this.faults.loseReply;
    };
  }

  async goOnline(): Promise<void> {
    this.settings.setAirplaneMode(false);
    await this.world.clock.settle();
  }

  /** Delivers a push, and lets as much time pass as the wake takes. */
  wakeByPush(): Promise<void> {
    return this.world.clock.run(this.push());
  }

  detail() {
    return this.world.manager('getDevice', { id: this.id });
  }

  async trail(cursor?: string): Promise<Fix[]> {
    const page = await this.world.manager('getTrail', { id: this.id, query: { since: '30d', cursor } });
    return page.nextCursor ? [...page.items, ...(await this.trail(page.nextCursor))] : page.items;
  }

  /** Oldest first. */
  async history(): Promise<Command[]> {
    return (await this.world.manager('listCommands', { id: this.id, query: { limit: 200 } })).items.reverse();
  }

  send(type: Command['type'], payload?: CommandRequest['payload']): Promise<Command> {
    const body = { type, payload, confirmLabel: this.line.ownerLabel };
    return this.world.manager('sendCommand', { id: this.id, body });
  }

  latest({ id }: Command): Promise<Command> {
    return this.world.manager('getCommand', { id });
  }

  /** Sends a command, pushes, and returns the command as the manager then sees it. */
  async command(type: Command['type'], payload?: CommandRequest['payload']): Promise<Command> {
    const command = await this.send(type, payload);
    await this.wakeByPush();
    return this.latest(command);
  }

  markLost(message = 'Please call 555 0100') {
    return this.world.manager('markLost', { id: this.id, body: { message } });
  }

  markFound() {
    return this.world.manager('markFound', { id: this.id });
  }

  retire() {
    return this.world.manager('retire', { id: this.id });
  }
}

export type NewWorld = () => Promise<World>;

export async function fakeWorld(): Promise<World & { api: FakeApi; companyId: string }> {
  const clock = new SimClock({ start: Date.UTC(2027, 0, 4, 9) });
  const api = new FakeApi(clock, 1);
  const companyIds: string[] = [];
  const backend: Backend = {
    clock,
    serverUrl: api.url,
    transport: api.transport,
    async addCompany() {
      const companyId = crypto.randomUUID();
      companyIds.push(companyId);
      const signIn = (role: 'fleet_manager' | 'device_user', name: string) => {
        const { email } = api.addUser(companyId, role, name, 'password');
        return caller(backend)('login', { body: { email, password: 'password' } });
      };
      return {
        manager: await signIn('fleet_manager', 'Morgan Lee'),
        employee: await signIn('device_user', 'Sam Field'),
        addLine: async (msisdn, ownerLabel) => api.addLine(companyId, msisdn, ownerLabel),
      };
    },
  };
  return Object.assign(new World(backend, await backend.addCompany()), { api, companyId: companyIds[0]! });
}
