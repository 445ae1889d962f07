import type { HttpReply, HttpRequest } from '@fdm/agent';
import { ApiError, type ErrorCode, type Line, type Role, type RouteName, type User } from '@fdm/contract';
import type { SimClock } from '../clock.ts';
import { seededRandom } from '../random.ts';
import { untilAborted, type SimTransport } from '../transport.ts';
import { iso, type Records } from './records.ts';
import { answer, matchRoute, refusal } from './router.ts';

export interface Trouble {
  /** By default, every route. */
  route?: RouteName;
  /** By default, until `recover` is called. */
  times?: number;
  /** Before the request is handled. `Infinity` accepts the connection and never answers. */
  delayMs?: number;
  /** The connection fails. */
  fail?: boolean;
  refuse?: ErrorCode;
  retryAfterS?: number;
  /** Someone else answers, such as a captive portal or a proxy. */
  reply?: HttpReply;
}

/**
 * The API in memory, on a simulated clock, for the routes that phones and their managers' actions use. It has
 * no paging, throttles, caps, push or audit log. A conformance suite holds it to the real server.
 */
export class FakeApi {
  readonly url = 'https://fake-api.invalid';
  private readonly records: Records;
  private troubles: Trouble[] = [];

  constructor(clock: SimClock, seed?: number) {
    this.records = {
      clock,
      random: seededRandom(seed),
      releases: new Map(),
      accounts: [],
      lines: [],
      codes: new Map(),
      devices: new Map(),
      accessTokens: new Map(),
      refreshTokens: new Map(),
    };
  }

  readonly transport: SimTransport = Object.assign((request: HttpRequest) => this.exchange(request), {
    inMemory: true as const,
  });

  misbehave(trouble: Trouble): void {
    this.troubles.push({ ...trouble });
  }

  recover(): void {
    this.troubles = [];
  }

  addUser(companyId: string, role: Role, displayName: string, password: string): User {
    const id = this.records.random.uuid();
    const user = { id, companyId, companyName: 'Acme', role, displayName, email: `${id}@example.com` };
    this.records.accounts.push({ user, password });
    return user;
  }

  addLine(companyId: string, msisdn: string, ownerLabel: string): Line {
    const { random, clock, lines } = this.records;
    const line = {
      id: random.uuid(),
      companyId,
      msisdn,
      ownerLabel,
      deviceId: null,
      registeredAt: iso(clock.now()),
    };
    lines.push(line);
    return line;
  }

  setRelease(companyId: string, release: string): void {
    this.records.releases.set(companyId, release);
  }

  private exchange(request: HttpRequest): Promise<HttpReply> {
    const ended = new AbortController();
    return untilAborted([request.signal, ended.signal], (signal) => {
      const timeout = this.records.clock.sleep(request.timeoutMs, signal).then(() => {
        throw new Error('No reply in time');
      });
      return Promise.race([timeout, this.respond({ ...request, signal })]).finally(() => ended.abort());
    });
  }

  private async respond(request: HttpRequest): Promise<HttpReply> {
    const name = matchRoute(request)?.name;
    const trouble = this.troubles.find(({ route = name, times = 1 }) => route === name && times > 0) ?? {};
    if (trouble.times) trouble.times--;
    if (trouble.delayMs) await this.records.clock.sleep(trouble.delayMs, request.signal);
    if (trouble.fail || request.signal?.aborted) throw new Error('Network request failed');
    if (trouble.refuse) return refusal(new ApiError(trouble.refuse, undefined, trouble.retryAfterS));
    return trouble.reply ?? answer(this.records, request);
  }
}
