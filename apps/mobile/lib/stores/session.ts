import { ApiError, SECOND_MS, userSchema, type User } from '@fdm/contract';
import { z } from 'zod';
import { create } from 'zustand';
import { closeCache, openCache } from '@/lib/api/cache';
import { request } from '@/lib/api/request';
import { secrets } from '@/lib/storage/secrets';

const SECRET_KEY = 'session';
const KEYSTORE_TRIES = 3;

const savedSchema = z.object({ user: userSchema, refreshToken: z.string() });

interface Credentials {
  user: User;
  refreshToken: string;
  accessToken?: string;
  renewal?: Promise<string>;
}

interface Session {
  loaded: boolean;
  user: User | null;
  /** The server ended the last session, rather than the person. */
  expired: boolean;
}

export const useSession = create<Session>(() => ({ loaded: false, user: null, expired: false }));

let current: Credentials | null = null;

function save({ user, refreshToken }: Credentials): Promise<void> {
  return secrets.set(SECRET_KEY, JSON.stringify({ user, refreshToken }));
}

/** The keystore can fail for a moment. If it goes on failing, the secret stays for the next start. */
async function readSaved(triesLeft = KEYSTORE_TRIES): Promise<Credentials | null> {
  try {
    return savedSchema.safeParse(JSON.parse((await secrets.get(SECRET_KEY)) ?? 'null')).data ?? null;
  } catch {
    if (triesLeft === 1) return null;
    await new Promise((resolve) => setTimeout(resolve, SECOND_MS / 2));
    return readSaved(triesLeft - 1);
  }
}

async function begin(credentials: Credentials | null): Promise<void> {
  current = credentials;
  await (credentials ? openCache(credentials.user.id) : closeCache());
  useSession.setState({ loaded: true, user: credentials?.user ?? null, expired: false });
}

async function end(expired: boolean): Promise<void> {
  current = null;
  useSession.setState({ user: null, expired });
  await Promise.all([closeCache(), secrets.remove(SECRET_KEY)]);
}

/** Needs no network, so the console opens offline. */
export async function restoreSession(): Promise<void> {
  await begin(await readSaved());
}

export async function signIn(body: { email: string; password: string }): Promise<void> {
  const credentials = await request('login', { body });
  await save(credentials);
  await begin(credentials);
}

export async function signOut(): Promise<void> {
  const refreshToken = current?.refreshToken;
  await end(false);
  // Offline, the server is not told; the token is gone from here either way.
  if (refreshToken) await request('logout', { body: { refreshToken } }).catch(() => undefined);
}

/** Ends the session that `refused` belongs to, and never a later one. */
export async function expireSession(refused: string): Promise<void> {
  if (current?.accessToken === refused) await end(true);
}

async function renew(credentials: Credentials): Promise<string> {
  try {
    const tokens = await request('refresh', { body: { refreshToken: credentials.refreshToken } });
    if (current !== credentials) throw new ApiError('unauthorized');
    Object.assign(credentials, tokens);
    await save(credentials);
    return tokens.accessToken;
  } catch (error) {
    if (error instanceof ApiError && error.status === 401 && current === credentials) await end(true);
    throw error;
  } finally {
    credentials.renewal = undefined;
  }
}

/** Calls that were refused together share one refresh. */
export async function renewAccessToken(refused?: string): Promise<string> {
  if (!current) throw new ApiError('unauthorized');
  if (current.accessToken && current.accessToken !== refused) return current.accessToken;
  return (current.renewal ??= renew(current));
}

export function accessToken(): Promise<string> {
  return renewAccessToken();
}
