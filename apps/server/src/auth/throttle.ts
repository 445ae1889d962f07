import { isIPv6 } from 'node:net';
import { ApiError, MINUTE_MS, SECOND_MS } from '@fdm/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';
import { digest } from './tokens.ts';

const WINDOW_MS = 15 * MINUTE_MS;

/** At most `failures` wrong guesses under this key in a window. Right ones are never counted. */
export interface Limit {
  key: string;
  failures: number;
}

async function requireUnspent(owner: Db, limits: Limit[], now: Date): Promise<void> {
  const spent = await owner
    .selectFrom('throttles')
    .select('endsAt')
    .where('endsAt', '>', now)
    .where((eb) =>
      eb.or(limits.map(({ key, failures }) => eb('key', '=', digest(key)).and('failures', '>=', failures))),
    )
    .orderBy('endsAt', 'desc')
    .executeTakeFirst();
  if (!spent) return;
  const waitMs = spent.endsAt.getTime() - now.getTime();
  const message = `Too many attempts. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min`;
  throw new ApiError('rate_limited', message, Math.ceil(waitMs / SECOND_MS));
}

async function countFailure(owner: Db, limits: Limit[], now: Date): Promise<void> {
  const endsAt = new Date(now.getTime() + WINDOW_MS);
  const running = sql`throttles.ends_at > ${now}`;
  await owner
    .insertInto('throttles')
    .values(limits.map(({ key }) => ({ key: digest(key), failures: 1, endsAt })))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        failures: sql`CASE WHEN ${running} THEN throttles.failures + 1 ELSE 1 END`,
        endsAt: sql`CASE WHEN ${running} THEN throttles.ends_at ELSE excluded.ends_at END`,
      }),
    )
    .execute();
}

/** Makes a guess, unless a limit is spent. The counts are in the database, so they hold across nodes. */
export async function throttled<T>(
  owner: Db,
  limits: Limit[],
  now: Date,
  guess: () => Promise<T>,
): Promise<T> {
  await requireUnspent(owner, limits, now);
  try {
    return await guess();
  } catch (error) {
    if (error instanceof ApiError) await countFailure(owner, limits, now);
    throw error;
  }
}

/** Guesses sent all at once pass the first check together, so each is checked again before it is answered. */
export function throttledCheck(
  owner: Db,
  limits: Limit[],
  now: Date,
  isRight: () => Promise<boolean>,
  refusal: ApiError,
): Promise<void> {
  return throttled(owner, limits, now, async () => {
    const right = await isRight();
    await requireUnspent(owner, limits, now);
    if (!right) throw refusal;
  });
}

/** One IPv6 customer holds a whole /64, so that counts as one address. */
export function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
