import { ApiError, type RouteReply, type Routes } from '@fdm/contract';
import type { Services } from '../http/api.ts';
import { passwordMatches } from './passwords.ts';
import { startSession } from './sessions.ts';
import { networkOf, throttledCheck, type Limit } from './throttle.ts';
import { digest } from './tokens.ts';
import { holdUser } from './users.ts';

/**
 * The wide limits do not apply where this person has signed in before. So neither a stranger
 * guessing from elsewhere nor a colleague's typing can shut a manager out of the usual places.
 */
function limitsFor(email: string, network: string, familiar: boolean): Limit[] {
  const here = { key: `login ${email} ${network}`, failures: 10 };
  if (familiar) return [here];
  return [here, { key: `account ${email}`, failures: 100 }, { key: `network ${network}`, failures: 500 }];
}

export async function logIn(
  { database, accessTokens }: Services,
  { email, password }: { email: string; password: string },
  address: string,
  now: Date,
): Promise<RouteReply<Routes['login']>> {
  const network = networkOf(address);
  const addressHash = digest(`${email} ${network}`);
  const user = await database.owner
    .selectFrom('users as u')
    .innerJoin('companies as c', 'c.id', 'u.companyId')
    .select(['u.id', 'u.companyId', 'c.name as companyName', 'role', 'displayName', 'email', 'passwordHash'])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('sessions as s')
            .whereRef('s.companyId', '=', 'u.companyId')
            .whereRef('s.userId', '=', 'u.id')
            .where('s.deviceId', 'is', null)
            .where('s.addressHash', '=', addressHash),
        )
        .as('familiar'),
    )
    .where('email', '=', email)
    .where('disabledAt', 'is', null)
    .executeTakeFirst();

  const refusal = new ApiError('invalid_credentials');
  const limits = limitsFor(email, network, Boolean(user?.familiar));
  await throttledCheck(
    database.owner,
    limits,
    now,
    () => passwordMatches(password, user?.passwordHash),
    refusal,
  );
  if (!user) throw refusal;

  const { id, companyId, companyName, role, displayName, passwordHash } = user;
  return database.inCompany(companyId, async (db) => {
    const scope = { db, companyId, actorId: id, now };
    await holdUser(scope, { id, role, passwordHash }, refusal);
    const tokens = await startSession(scope, accessTokens, { userId: id, role }, addressHash);
    return { ...tokens, user: { id, companyId, companyName, role, displayName, email } };
  });
}
