import type { HttpReply, HttpRequest } from '@fdm/agent';
import { ApiError, idSchema, routes, type Route, type RouteName } from '@fdm/contract';
import type { z } from 'zod';
import { accountHandlers } from './accounts.ts';
import { commandHandlers } from './commands.ts';
import { deviceHandlers } from './devices.ts';
import { enrolmentHandlers } from './enrolment.ts';
import type { Principal, Records } from './records.ts';
import { uploadHandlers } from './uploads.ts';

type AnyHandler = (records: Records, call: object) => unknown;

const HANDLERS = {
  ...accountHandlers,
  ...enrolmentHandlers,
  ...deviceHandlers,
  ...uploadHandlers,
  ...commandHandlers,
} as Partial<Record<RouteName, AnyHandler>>;

const PATTERNS = (Object.entries(routes) as [RouteName, Route][]).map(([name, route]) => ({
  name,
  method: route.method,
  pattern: new RegExp(`^${route.path.replace(':id', '([^/]+)')}$`),
}));

/** Which of the contract's routes a request is for. */
export function matchRoute({ method, url }: HttpRequest): { name: RouteName; id?: string } | null {
  const { pathname } = new URL(url);
  for (const { name, pattern, ...route } of PATTERNS) {
    const match = route.method === method && pattern.exec(pathname);
    if (match) return { name, id: match[1] };
  }
  return null;
}

function authorise(records: Records, route: Route, token = ''): Principal | undefined {
  if (route.who.includes('anyone')) return undefined;
  const principal = records.accessTokens.get(token);
  if (!principal || records.clock.now() >= principal.expiresAt) throw new ApiError('unauthorized');
  if (!route.who.includes(principal.caller)) throw new ApiError('forbidden');
  return principal;
}

function validate(schema: z.ZodType | undefined, value: unknown): unknown {
  const parsed = schema?.safeParse(value);
  if (parsed?.error) throw new ApiError('invalid_request', parsed.error.issues[0]?.message);
  return parsed?.data;
}

/** What is left of a value after a trip over the wire. */
function asJson(value: unknown): unknown {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

export function refusal({ status, code, message, retryAfterS }: ApiError): HttpReply {
  return { status, body: { error: code, message }, retryAfterS };
}

export async function answer(records: Records, request: HttpRequest): Promise<HttpReply> {
  try {
    const match = matchRoute(request);
    const handler = match && HANDLERS[match.name];
    if (!handler) throw new ApiError('not_found');
    const route: Route = routes[match.name];
    const reply = await handler(records, {
      principal: authorise(records, route, request.token),
      id: match.id && validate(idSchema, match.id),
      query: validate(route.query, Object.fromEntries(new URL(request.url).searchParams)),
      body: validate(route.body, asJson(request.body)),
      signal: request.signal,
    });
    return route.reply ? { status: 200, body: asJson(route.reply.parse(reply)) } : { status: 204, body: '' };
  } catch (error) {
    if (error instanceof ApiError) return refusal(error);
    throw error;
  }
}
