import { ApiError, routes, SECOND_MS, type Route, type RouteInput, type RouteReply } from '@fdm/contract';
import { jwtDecode } from 'jwt-decode';
import { tolerate } from './async.ts';
import { callRoute, isRefusal, safeServerUrl, type CallOptions } from './http.ts';
import type { Ports } from './ports.ts';
import type { Credential, Vault } from './storage/vault.ts';

const EXPIRY_MARGIN_MS = 15 * SECOND_MS;

function expiryOf(accessToken: string): number {
  try {
    return (jwtDecode(accessToken).exp ?? Infinity) * SECOND_MS;
  } catch {
    return Infinity;
  }
}

/** The API on one enrolment's credential. Rejects with `unauthorized` when that is gone or refused. */
export class PhoneApi {
  private refreshing: Promise<string> | null = null;
  /** A token that looked expired on arrival: the clock is wrong, so only a 401 replaces it. */
  private freshToken: string | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly vault: Vault,
    private readonly deviceId: string,
    private readonly now: () => number,
  ) {}

  async call<R extends Route>(route: R, input: RouteInput<R>, options?: CallOptions): Promise<RouteReply<R>> {
    const send = async (token: string): Promise<RouteReply<R>> =>
      callRoute(await this.server(), route, input, { ...options, token });

    const { accessToken } = await this.credential();
    if (accessToken !== this.freshToken && this.hasExpired(accessToken))
      return send(await this.replace(accessToken));
    try {
      return await send(accessToken);
    } catch (error) {
      if (!isRefusal(error, 'unauthorized')) throw error;
      return send(await this.replace(accessToken));
    }
  }

  private hasExpired(accessToken: string): boolean {
    return this.now() >= expiryOf(accessToken) - EXPIRY_MARGIN_MS;
  }

  private replace(staleToken: string): Promise<string> {
    this.refreshing ??= this.refresh(staleToken).finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  private async refresh(staleToken: string): Promise<string> {
    const { accessToken: current, refreshToken } = await this.credential();
    if (current !== staleToken) return current;
    const { accessToken } = await callRoute(await this.server(), routes.refresh, { body: { refreshToken } });
    if (this.hasExpired(accessToken)) this.freshToken = accessToken;
    await tolerate(this.ports, 'save the access token', this.vault.renew(this.deviceId, accessToken));
    return accessToken;
  }

  private async credential(): Promise<Credential> {
    const credential = await this.vault.read();
    if (credential?.deviceId === this.deviceId) return credential;
    throw new ApiError('unauthorized', 'This phone has lost its credential');
  }

  private async server(): Promise<Parameters<typeof callRoute>[0]> {
    return { transport: this.ports.transport, serverUrl: await safeServerUrl(this.ports) };
  }
}
