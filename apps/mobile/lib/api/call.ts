import { ApiError, type RouteName } from '@fdm/contract';
import { accessToken, expireSession, renewAccessToken } from '@/lib/stores/session';
import { request, type Input, type Reply } from './request';

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Calls a route as the signed-in person. A 401 gets one refresh, and then ends the session. */
export async function call<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  signal?: AbortSignal,
): Promise<Reply<Name>> {
  const token = await accessToken();
  try {
    return await request(name, input, { token, signal });
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
  }
  const renewed = await renewAccessToken(token);
  try {
    return await request(name, input, { token: renewed, signal });
  } catch (error) {
    if (isUnauthorized(error)) await expireSession(renewed);
    throw error;
  }
}
