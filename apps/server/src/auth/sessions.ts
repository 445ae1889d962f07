import { ApiError, DAY_MS, type Tokens } from '@fdm/contract';
import type { Database, Scope } from '../db/database.ts';
import {
  companyOfRefreshToken,
  digest,
  newRefreshToken,
  type AccessTokens,
  type Principal,
} from './tokens.ts';

const IDLE_LIMIT_MS = 30 * DAY_MS;

const idleLimitFrom = (now: Date): Date => new Date(now.getTime() + IDLE_LIMIT_MS);

/** Starts a person's session or, given a `deviceId`, makes that phone's credential. */
export async function startSession(
  { db, companyId, now }: Scope,
  accessTokens: AccessTokens,
  holder: Pick<Principal, 'userId' | 'role' | 'deviceId'>,
  addressHash?: Buffer,
): Promise<Tokens> {
  const { userId, deviceId } = holder;
  const refreshToken = newRefreshToken(companyId);
  const { id } = await db
    .insertInto('sessions')
    .values({
      companyId,
      userId,
      deviceId,
      addressHash,
      tokenHash: digest(refreshToken),
      expiresAt: deviceId ? null : idleLimitFrom(now),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { accessToken: accessTokens.issue({ ...holder, companyId, sessionId: id }), refreshToken };
}

/** Refresh tokens do not rotate, so a lost reply or two refreshes at once sign nobody out. */
export async function resumeSession(database: Database, refreshToken: string, now: Date): Promise<Principal> {
  const companyId = companyOfRefreshToken(refreshToken);
  if (!companyId) throw new ApiError('unauthorized');
  return database.inCompany<Principal>(companyId, async (db) => {
    const session = await db
      .selectFrom('sessions as s')
      .innerJoin('users as u', (join) =>
        join.onRef('u.companyId', '=', 's.companyId').onRef('u.id', '=', 's.userId'),
      )
      .select(['s.id', 's.userId', 's.deviceId', 's.expiresAt', 'u.role'])
      .where((eb) => eb.and({ 's.companyId': companyId, tokenHash: digest(refreshToken), ended: false }))
      .executeTakeFirst();
    if (!session || (session.expiresAt && session.expiresAt <= now)) throw new ApiError('unauthorized');

    const { id, userId, deviceId, role } = session;
    if (deviceId) return { companyId, sessionId: id, userId, deviceId, role: 'device_user' };
    await db
      .updateTable('sessions')
      .set({ expiresAt: idleLimitFrom(now) })
      .where((eb) => eb.and({ companyId, id }))
      .execute();
    return { companyId, sessionId: id, userId, role };
  });
}

/** Leaves a phone's credential alone: whoever holds a stolen phone must not be able to cut it off. */
export async function endSession(database: Database, refreshToken: string): Promise<void> {
  const companyId = companyOfRefreshToken(refreshToken);
  if (!companyId) return;
  await database.inCompany(companyId, (db) =>
    db
      .updateTable('sessions')
      .set({ ended: true })
      .where((eb) => eb.and({ companyId, tokenHash: digest(refreshToken) }))
      .where('deviceId', 'is', null)
      .execute(),
  );
}
