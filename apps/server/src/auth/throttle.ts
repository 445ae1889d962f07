import { isIPv6 } from 'node:net';
import { ApiError, MINUTE_MS, SECOND_MS } from '@fdm/contract';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { digest } from './tokens.ts';

const WINDOW_MS = 15 * MINUTE_MS;

/** At most `failures` wrong guesses under this key in a window. Right ones are never counted. */
export interface Limit {
  key: string;
  failures: number;
}

type Count = Selectable<Tables['throttles']>;

const keysOf = (limits: Limit[]): Buffer[] => limits.map(({ key }) => digest(key));

/** Refuses if any of these counts of earlier failures has reached its limit. */
function refuseIfSpent(limits: Limit[], counts: Count[], now: Date): void {
  const spent = counts.filter((count) =>
    limits.some(({ key, failures }) => count.failures >= failures && count.key.equals(digest(key))),
  );
  if (spent.length === 0) return;
  const waitMs = Math.max(...spent.map(({ endsAt }) => endsAt.getTime())) - now.getTime();
  const message = `Too many attempts. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min`;
  throw new ApiError('rate_limited', message, Math.ceil(waitMs / SECOND_MS));
}

async function requireUnspent(owner: Db, limits: Limit[], now: Date): Promise<void> {
  const counts = await owner
    .selectFrom('throttles')
    .selectAll()
    .where('key', 'in', keysOf(limits))
    .where('endsAt', '>', now)
    .execute();
  refuseIfSpent(limits, counts, now);
}

/** Counts and checks in one statement, so that guesses sent all at once still take turns. */
async function countFailure(owner: Db, limits: Limit[], now: Date): Promise<void> {
  const endsAt = new Date(now.getTime() + WINDOW_MS);
  const running = sql`throttles.ends_at > ${now}`;
  const earlier = await owner
    .insertInto('throttles')
    .values(keysOf(limits).map((key) => ({ key, failures: 1, endsAt })))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        failures: sql`CASE WHEN ${running} THEN throttles.failures + 1 ELSE 1 END`,
        endsAt: sql`CASE WHEN ${running} THEN throttles.ends_at ELSE excluded.ends_at END`,
      }),
    )
    .returning(['key', 'endsAt', sql<number>`failures - 1`.as('failures')])
    .execute();
  refuseIfSpent(limits, earlier, now);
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

/** Guesses sent all at once pass the first check together, so a right one among them is checked again. */
export async function throttledCheck(
  owner: Db,
  limits: Limit[],
  now: Date,
  isRight: () => Promise<boolean>,
  refusal: ApiError,
): Promise<void> {
  await throttled(owner, limits, now, async () => {
    if (!(await isRight())) throw refusal;
  });
  await requireUnspent(owner, limits, now);
}

/** One IPv6 customer holds a whole /64, so that counts as one address. */
export function networkOf(caller: string): string {
  // Some proxies add the port, which is new with each connection.
  const address = caller.replace(/^\[(.*)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!isIPv6(address) || address.includes('.')) return address.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
