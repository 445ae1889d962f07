import { ApiError, HOUR_MS, MINUTE_MS, SECOND_MS, type Tokens } from '@fdm/contract';
import type { Handlers, Principal, Records } from './records.ts';

const LIFETIME_MS = { manager: 15 * MINUTE_MS, device_user: 15 * MINUTE_MS, phone: 2 * HOUR_MS };

/** The access token has a JWT's shape and claims, and no signature: the fake looks it up instead. */
export function issueTokens(
  records: Records,
  principal: Principal,
  refreshToken = records.random.uuid(),
): Tokens {
  const { companyId, role } = principal.user;
  const expiresAt = records.clock.now() + LIFETIME_MS[principal.caller];
  const claims = { companyId, role, exp: Math.floor(expiresAt / SECOND_MS), jti: records.random.uuid() };
  const accessToken = `e30.${btoa(JSON.stringify(claims)).replace(/=+$/, '')}.`;
  records.accessTokens.set(accessToken, { ...principal, expiresAt });
  records.refreshTokens.set(refreshToken, principal);
  return { accessToken, refreshToken };
}

export const accountHandlers: Handlers = {
  login(records, { body }) {
    const account = records.accounts.find(({ user }) => user.email === body.email);
    if (account?.password !== body.password) throw new ApiError('invalid_credentials');
    const { user } = account;
    return {
      ...issueTokens(records, { caller: user.role === 'fleet_manager' ? 'manager' : 'device_user', user }),
      user,
    };
  },

  refresh(records, { body }) {
    const principal = records.refreshTokens.get(body.refreshToken);
    if (!principal) throw new ApiError('unauthorized');
    return issueTokens(records, principal, body.refreshToken);
  },

  logout({ refreshTokens }, { body }) {
    if (refreshTokens.get(body.refreshToken)?.caller !== 'phone') refreshTokens.delete(body.refreshToken);
    return undefined;
  },
};
