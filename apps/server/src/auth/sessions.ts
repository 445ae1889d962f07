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
  const values = [digest(refreshToken), now, idleLimitFrom(now)];
  const principal =
    companyId && (await database.call<Principal | null>('resume_session', companyId, ...values));
  if (!principal) throw new ApiError('unauthorized');
  return principal;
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
