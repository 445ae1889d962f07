import {
  ApiError,
  errorSchema,
  idSchema,
  isSafeServerUrl,
  REQUEST_TIMEOUT_MS,
  routes,
  routeUrl,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type Routes,
} from '@fdm/contract';
import { serverUrl } from '@/lib/phone/server-url';
import { noteAnswer, noteSilence } from '@/lib/stores/connection';
import { NoAnswerError } from './errors';
import { transport } from './transport';

export type Input<Name extends RouteName> = RouteInput<Routes[Name]>;
export type Reply<Name extends RouteName> = RouteReply<Routes[Name]>;

async function trustedServer(): Promise<string> {
  const url = await serverUrl();
  if (!url) throw new Error('This app has no server address. Ask your fleet manager for the company app.');
  if (!isSafeServerUrl(url)) throw new Error('The server address is not https, so nothing was sent to it.');
  return url.replace(/\/+$/, '');
}

function noAnswer(): NoAnswerError {
  noteSilence();
  return new NoAnswerError();
}

/** One call to a route of the contract. Rejects with an `ApiError` or a `NoAnswerError`. */
export async function request<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  { token, signal }: { token?: string; signal?: AbortSignal } = {},
): Promise<Reply<Name>> {
  const route: Route = routes[name];
  const { body, ...address } = input as { id?: string; query?: object; body?: unknown };
  // Ids come from the address bar, where a mistyped one names nothing.
  if (address.id !== undefined && idSchema.safeParse(address.id).error) throw new ApiError('not_found');
  const url = (await trustedServer()) + routeUrl(route, address);
  const reply = await transport({
    method: route.method,
    url,
    body,
    token,
    signal,
    timeoutMs: REQUEST_TIMEOUT_MS,
  }).catch((error: unknown) => {
    throw signal?.aborted ? error : noAnswer();
  });

  if (reply.status >= 400) {
    const refusal = errorSchema.safeParse(reply.body).data;
    if (!refusal) throw noAnswer();
    if (refusal.error === 'unavailable') noteSilence();
    else noteAnswer(reply.sentAt);
    throw new ApiError(refusal.error, refusal.message, reply.retryAfterS);
  }

  // A captive portal answers 200 with a page of its own.
  if (route.reply ? typeof reply.body !== 'object' : reply.status !== 204) throw noAnswer();
  noteAnswer(reply.sentAt);
  const parsed = route.reply?.safeParse(reply.body);
  if (parsed?.error)
    throw new ApiError('internal', "This version cannot read the server's reply. Update the app.");
  return parsed?.data as Reply<Name>;
}
