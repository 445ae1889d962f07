import type { HttpRequest, Transport } from '@fdm/agent';

/** A transport that takes no real time. Any other holds the clock back while a request is on its way. */
export type SimTransport = Transport & { inMemory?: true };

export function isHeld({ url }: HttpRequest): boolean {
  return /[?&]wait=[1-9]/.test(url);
}

/** Runs `work` with a signal that aborts when any of `signals` does. */
export async function untilAborted<T>(
  signals: (AbortSignal | undefined)[],
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const linked = new AbortController();
  const abort = (): void => linked.abort();
  for (const signal of signals) signal?.addEventListener('abort', abort);
  if (signals.some((signal) => signal?.aborted)) abort();
  try {
    return await work(linked.signal);
  } finally {
    for (const signal of signals) signal?.removeEventListener('abort', abort);
  }
}

export const fetchTransport: Transport = ({ method, url, token, body, timeoutMs, signal }) =>
  untilAborted([signal, AbortSignal.timeout(timeoutMs)], async (either) => {
    const response = await fetch(url, {
      method,
      signal: either,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: await (isJson ? response.json() : response.text()),
      retryAfterS: Number(response.headers.get('retry-after')) || undefined,
    };
  });
