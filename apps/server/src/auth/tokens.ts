import { createHash, randomBytes } from 'node:crypto';
import { HOUR_MS, idSchema, MINUTE_MS, SECOND_MS, type Caller, type Role } from '@fdm/contract';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Db } from '../db/database.ts';

/** Who an access token speaks for. `deviceId` makes it a phone's rather than a person's. */
export interface Principal {
  companyId: string;
  role: Role;
  userId: string;
  sessionId: string;
  deviceId?: string;
}

export interface AccessTokens {
  issue(principal: Principal): string;
  /** Null for a token that is forged, malformed or expired. */
  read(token: string): Principal | null;
}

const PERSON_TOKEN_MS = 15 * MINUTE_MS;
// Longer, so that a sleeping phone seldom spends a wake on a refresh.
const PHONE_TOKEN_MS = 2 * HOUR_MS;

export function callerOf({ role, deviceId }: Principal): Caller {
  if (deviceId) return 'phone';
  return role === 'fleet_manager' ? 'manager' : 'device_user';
}

/** The key lives in the database, so that every node shares it and a backup holds it. */
export async function loadAccessTokens(owner: Db, now: () => Date): Promise<AccessTokens> {
  await owner
    .insertInto('signingKey')
    .values({ secret: randomBytes(32) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { secret: key } = await owner.selectFrom('signingKey').select('secret').executeTakeFirstOrThrow();
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // The library would judge expiry by the machine's clock rather than the server's.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });

  return {
    issue(principal) {
      const lifetime = principal.deviceId ? PHONE_TOKEN_MS : PERSON_TOKEN_MS;
      return sign({ ...principal, exp: Math.floor((now().getTime() + lifetime) / SECOND_MS) });
    },
    read(token) {
      try {
        const claims: Principal & { exp: number } = verify(token);
        return claims.exp * SECOND_MS > now().getTime() ? claims : null;
      } catch {
        return null;
      }
    },
  };
}

export function digest(value: string): Buffer {
  return createHash('sha256').update(value).digest();
}

/** Names its company, so that it is looked up under row-level security like everything else. */
export function newRefreshToken(companyId: string): string {
  return `${companyId}.${randomBytes(32).toString('base64url')}`;
}

export function companyOfRefreshToken(token: string): string | undefined {
  return idSchema.safeParse(token.split('.')[0]).data;
}
