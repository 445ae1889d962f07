import { ApiError, HOUR_MS, MINUTE_MS, SECOND_MS } from '@fdm/contract';
import { sql } from 'kysely';
import { about, recordEvent } from '../audit/events.ts';
import { takeTurn } from '../db/turns.ts';
import type { DeviceScope } from './store.ts';

interface Occasion {
  companyId: string;
  at: Date;
}

/** When each of the company's erases or retirements happened. */
const HISTORY = {
  erase: sql<Occasion>`(SELECT company_id, issued_at AS at FROM commands WHERE type = 'erase')`,
  retire: sql<Occasion>`(SELECT company_id, retired_at AS at FROM devices)`,
};

/** Keeps one account from erasing or retiring a whole fleet. The refusal is audited: return it, so that it commits. */
export async function refuseOverCap(
  scope: DeviceScope,
  action: keyof typeof HISTORY,
): Promise<ApiError | null> {
  const { db, companyId, device, now } = scope;
  await takeTurn(db, `${action} ${companyId}`);
  const { cap } = await db
    .selectFrom('companies')
    .select(`${action}CapPerHour as cap`)
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const oldestCounted = await db
    .selectFrom(HISTORY[action].as('history'))
    .select('at')
    .where('companyId', '=', companyId)
    .where('at', '>', new Date(now.getTime() - HOUR_MS))
    .orderBy('at', 'desc')
    .offset(cap - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestCounted) return null;

  await recordEvent(scope, { action: 'cap.reached', ...about(device), detail: { type: action, cap } });
  const waitMs = oldestCounted.at.getTime() + HOUR_MS - now.getTime();
  return new ApiError(
    'cap_reached',
    `Your company may ${action} ${cap} ${cap === 1 ? 'phone' : 'phones'} an hour. ` +
      `Try again in ${Math.ceil(waitMs / MINUTE_MS)} min, or ask the platform operator to raise the limit`,
    Math.ceil(waitMs / SECOND_MS),
  );
}
