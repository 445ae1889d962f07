import { ApiError } from '@fdm/contract';
import type { Api, Services } from '../http/api.ts';
import { logIn } from './login.ts';
import { hashPassword, passwordMatches, setPassword } from './passwords.ts';
import { endSession, resumeSession } from './sessions.ts';
import { throttledCheck } from './throttle.ts';
import { holdUser } from './users.ts';

export function authRoutes(api: Api, services: Services): void {
  const { database, accessTokens } = services;

  api.route('login', ({ body, request, now }) => logIn(services, body, request.ip, now));

  api.route('refresh', async ({ body: { refreshToken }, now }) => {
    const principal = await resumeSession(database, refreshToken, now);
    return { accessToken: accessTokens.issue(principal), refreshToken };
  });

  api.route('logout', ({ body }) => endSession(database, body.refreshToken));

  api.route('changePassword', async ({ body, principal: { userId, sessionId }, now, transact }) => {
    const user = await transact(({ db, companyId }) =>
      db
        .selectFrom('users')
        .select('passwordHash')
        .where((eb) => eb.and({ companyId, id: userId }))
        .executeTakeFirstOrThrow(),
    );
    const refusal = new ApiError('wrong_password');
    await throttledCheck(
      database.owner,
      [{ key: `password ${userId}`, failures: 10 }],
      now,
      () => passwordMatches(body.currentPassword, user.passwordHash),
      refusal,
    );
    const passwordHash = await hashPassword(body.newPassword);
    await transact(async (scope) => {
      await holdUser(scope, { id: userId, ...user }, refusal);
      await setPassword(scope, userId, passwordHash, sessionId);
    });
  });
}
