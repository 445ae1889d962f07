import { DAY_MS } from '@fdm/contract';
import { sql } from 'kysely';
import { openDevice } from '../commands/settle.ts';
import type { Services } from '../http/api.ts';
import { rollPartitions } from '../locations/retention.ts';

type Upkeep = Pick<Services, 'database' | 'now'>;

/** An ended session still shows where its user signs in from, which the sign-in throttle relies on. */
const KEEP_SESSIONS_MS = 60 * DAY_MS;

/** Reads settle commands for themselves. This keeps the tables and the audit log current when nobody reads. */
export async function settleCommands({ database, now }: Upkeep): Promise<void> {
  const due = await database.owner
    .selectFrom('commands')
    .select(['companyId', 'deviceId'])
    .distinct()
    .where('reviewAt', '<=', now())
    .execute();
  for (const { companyId, deviceId } of due) {
    await database.inCompany(companyId, (db) =>
      openDevice({ db, companyId, actorId: null, now: now() }, deviceId),
    );
  }
}

export async function dropOldData({ database: { owner }, now }: Upkeep): Promise<void> {
  const time = now().getTime();
  await owner.deleteFrom('throttles').where('endsAt', '<', now()).execute();
  await owner
    .deleteFrom('sessions')
    .where('expiresAt', '<', new Date(time - KEEP_SESSIONS_MS))
    .execute();
  // The queue keeps jobs that have used up their attempts, push tokens included, until they are removed.
  await sql`SELECT graphile_worker.complete_jobs(
    ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL))`.execute(
    owner,
  );
  await rollPartitions(owner, time);
}
