import type { HttpReply, HttpRequest } from '@fdm/agent';
import { create } from 'axios';

export const http = create({ validateStatus: () => true });

/** The agent's `Transport`, which also gives the server's time when the reply carries it. */
export async function transport(request: HttpRequest): Promise<HttpReply & { sentAt?: number }> {
  const { status, data, headers } = await http.request<unknown>({
    method: request.method,
    url: request.url,
    data: request.body,
    headers: {
      Authorization: request.token && `Bearer ${request.token}`,
      // `false` stops axios from calling an empty POST a form.
      'Content-Type': request.body === undefined ? false : 'application/json',
    },
    timeout: request.timeoutMs,
    signal: request.signal,
  });
  return {
    status,
    body: data,
    retryAfterS: Number(headers['retry-after']) || undefined,
    sentAt: Date.parse(String(headers.date)) || undefined,
  };
}
