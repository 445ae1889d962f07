import {
  ApiError,
  errorSchema,
  isSafeServerUrl,
  REQUEST_TIMEOUT_MS,
  routeUrl,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@fdm/contract';
import type { HttpRequest, Ports, Transport } from './ports.ts';

/** A reply that our server did not write, such as a proxy's error or a captive portal's page. */
export class ForeignReply extends Error {
  constructor(
    readonly status: number,
    readonly retryAfterS?: number,
  ) {
    super(`The reply (${status}) did not come from the management server`);
  }
}

export type CallOptions = Partial<Pick<HttpRequest, 'token' | 'timeoutMs' | 'signal'>>;

export async function safeServerUrl(ports: Pick<Ports, 'serverUrl'>): Promise<string> {
  const url = await ports.serverUrl();
  if (!url) throw new Error('This app has no server address — contact your fleet manager');
  if (!isSafeServerUrl(url))
    throw new Error('The server address must use https — contact your fleet manager');
  return url.replace(/\/+$/, '');
}

/** Calls one route. Only a reply of exactly the route's shape counts as success. */
export async function callRoute<R extends Route>(
  { transport, serverUrl }: { transport: Transport; serverUrl: string },
  route: R,
  input: RouteInput<R>,
  options: CallOptions = {},
): Promise<RouteReply<R>> {
  const { body, ...address } = input as { id?: string; query?: object; body?: unknown };
  const url = serverUrl + routeUrl(route, address);
  const reply = await transport({
    method: route.method,
    url,
    body,
    timeoutMs: REQUEST_TIMEOUT_MS,
    ...options,
  });

  if (!route.reply && reply.status === 204) return undefined as RouteReply<R>;
  const parsed = reply.status === 200 ? route.reply?.safeParse(reply.body) : undefined;
  if (parsed?.success) return parsed.data as RouteReply<R>;
  const refusal = errorSchema.safeParse(reply.body).data;
  throw refusal
    ? new ApiError(refusal.error, refusal.message, reply.retryAfterS)
    : new ForeignReply(reply.status, reply.retryAfterS);
}

export function isRefusal(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

export function retryAfterS(error: unknown): number | undefined {
  return error instanceof ApiError || error instanceof ForeignReply ? error.retryAfterS : undefined;
}
