import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Tokens } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { dropOldData } from '../../src/jobs/upkeep.ts';
import { changeUser, resetPassword, setDisabled } from '../../src/operator/users.ts';
import { Client, type TestUser } from '../support/callers.ts';
import { PASSWORD } from '../support/installation.ts';
import { startTestServer } from '../support/server.ts';
import { auditTrail, outcome, refusal, useServer } from '../support/suite.ts';

const suite = useServer();

const logIn = (email: string, password = PASSWORD) =>
  suite.server.anyone.call('login', { body: { email, password } });
const refresh = (body: Tokens) => suite.server.anyone.call('refresh', { body });
const secondSession = async ({ email }: TestUser) => new Client(suite.server, await logIn(email));
const statusWith = async (token: string, path = '/lines') =>
  (await suite.server.fetch(path, { token })).status;
const claimsOf = (token: string) => JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString());

describe('sign-in', () => {
  test('gives a token that carries the company and role, however the email is capitalised', async () => {
    const { id: companyId, manager, employee } = suite.company;
    const { user, accessToken } = await logIn(` ${manager.email.toUpperCase()} `);
    const identity = { companyId, role: 'fleet_manager' };
    const { id, email } = manager;
    expect(user).toEqual({ ...identity, id, email, displayName: 'Morgan Lee', companyName: 'Acme' });
    expect(claimsOf(accessToken)).toMatchObject(identity);
    expect(claimsOf(employee.tokens.accessToken)).toMatchObject({ companyId, role: 'device_user' });
  });

  test('answers alike for a wrong password, no account, no password and a disabled account', async () => {
    const { company, server } = suite;
    const unset = await company.addUser('device_user');
    await server.sql('UPDATE users SET password_hash = NULL WHERE id = $1', unset.id);
    await setDisabled(server.database.owner, company.employee.id, true);
    for (const attempt of [
      () => logIn(company.manager.email, `${PASSWORD} `),
      () => logIn(company.manager.email, `${PASSWORD}\0`),
      () => logIn('nobody@example.com'),
      () => logIn(unset.email),
      () => logIn(company.employee.email),
    ]) {
      expect(await refusal(attempt())).toMatchObject({ status: 401, message: 'Wrong email or password' });
    }
  });

  test('leaves no password or refresh token readable in the database', async () => {
    const phone = await suite.company.addPhone();
    const stored = await suite.server.dump();
    expect(stored).toContain('$argon2id$');
    const secrets = [suite.company.manager, phone].map(({ tokens }) => tokens.refreshToken.slice(-40));
    for (const secret of [PASSWORD, ...secrets]) {
      expect(stored).not.toContain(secret);
      expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });
});

describe("a person's session", () => {
  test('has a 15-minute access token, and ends after 30 days without a refresh', async () => {
    const { clock } = suite.server;
    const { tokens } = suite.company.manager;
    clock.advance(15 * MINUTE_MS - 1000);
    expect(await statusWith(tokens.accessToken)).toBe(200);
    clock.advance(1000);
    expect(await statusWith(tokens.accessToken)).toBe(401);
    for (const days of [29, 29]) {
      clock.advance(days * DAY_MS);
      expect(await statusWith((await refresh(tokens)).accessToken)).toBe(200);
    }
    clock.advance(30 * DAY_MS);
    expect(await outcome(refresh(tokens))).toBe('unauthorized');
  });

  test('E5: survives two refreshes at once, a lost reply and a late retry', async () => {
    const { tokens } = suite.company.manager;
    await Promise.all([refresh(tokens), refresh(tokens)]);
    suite.server.clock.advance(15 * MINUTE_MS);
    expect(await statusWith((await refresh(tokens)).accessToken)).toBe(200);
  });

  test("ends at once on sign-out, and leaves the person's others", async () => {
    const { manager } = suite.company;
    const other = await secondSession(manager);
    for (const body of [manager.tokens, manager.tokens, { refreshToken: 'unknown' }]) {
      await suite.server.anyone.call('logout', { body });
    }
    expect(await statusWith(manager.tokens.accessToken)).toBe(401);
    expect(await outcome(refresh(manager.tokens))).toBe('unauthorized');
    expect(await outcome(other.call('listLines'))).toBe('ok');
  });

  test('is not opened by an altered, unsigned or misplaced token', async () => {
    const { employee, manager } = suite.company;
    const encode = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');
    const [header, , signature] = employee.tokens.accessToken.split('.');
    const promoted = encode({ ...claimsOf(employee.tokens.accessToken), role: 'fleet_manager' });
    for (const token of [
      `${header}.${promoted}.${signature}`,
      `${header}.${promoted}.`,
      `${encode({ alg: 'none', typ: 'JWT' })}.${promoted}.`,
      manager.tokens.refreshToken,
    ]) {
      expect(await statusWith(token)).toBe(401);
    }
    const elsewhere = manager.tokens.refreshToken.replace(suite.company.id, randomUUID());
    for (const refreshToken of [elsewhere, manager.tokens.accessToken, suite.company.id]) {
      expect(await outcome(refresh({ ...manager.tokens, refreshToken }))).toBe('unauthorized');
    }
  });

  test('ends at once, with their unused codes, when the person is disabled', async () => {
    const { company, server } = suite;
    const request = await company.enrolment(await company.addLine());
    await server.sql('UPDATE users SET disabled_at = now() WHERE id = $1', company.manager.id);
    expect(await statusWith(company.manager.tokens.accessToken)).toBe(401);
    expect(await outcome(company.employee.call('enrol', { body: request }))).toBe('code_expired');

    await setDisabled(server.database.owner, company.manager.id, false);
    expect(await outcome(refresh(company.manager.tokens))).toBe('unauthorized');
    expect(await outcome(logIn(company.manager.email))).toBe('ok');
  });

  test('leaves no working code when the person is disabled in the middle of making one', async () => {
    const { company, server } = suite;
    const line = await company.addLine();
    const request = await server.whileHolding(
      ['UPDATE users SET disabled_at = now() WHERE id = $1', company.manager.id],
      () => outcome(company.enrolment(line)),
    );
    expect(request).toBe('unauthorized');
    expect(await server.sql('SELECT FROM enrolment_codes WHERE line_id = $1', line.id)).toEqual([]);
  });

  test('ends at once when the role changes', async () => {
    const { manager } = suite.company;
    await changeUser(suite.server.database.owner, manager.id, { role: 'device_user' });
    expect(await outcome(manager.call('listLines'))).toBe('unauthorized');
    expect(await outcome((await secondSession(manager)).call('listLines'))).toBe('forbidden');
  });
});

describe('changing a password', () => {
  const change = (user: Client, currentPassword: string, newPassword: string) =>
    outcome(user.call('changePassword', { body: { currentPassword, newPassword } }));

  test('needs the old one, and ends every other session', async () => {
    const { manager } = suite.company;
    const other = await secondSession(manager);
    const chosen = 'crème brûlée à deux';
    expect(await change(manager, 'not the password', chosen)).toBe('wrong_password');
    expect(await change(manager, PASSWORD, 'too short')).toBe('invalid_request');
    expect(await outcome(other.call('listLines'))).toBe('ok');

    expect(await change(manager, PASSWORD, chosen)).toBe('ok');
    expect(await outcome(other.call('listLines'))).toBe('unauthorized');
    expect(await outcome(logIn(manager.email))).toBe('invalid_credentials');
    expect(await outcome(logIn(manager.email, chosen.normalize('NFD')))).toBe('ok');
    expect(await auditTrail(suite.company, 'user.password_changed')).toMatchObject([{ actorId: manager.id }]);
  });

  test("does not undo the operator's reset that it raced with", async () => {
    const { manager } = suite.company;
    const changed = await suite.server.whileHolding(
      ['UPDATE users SET password_hash = NULL WHERE id = $1', manager.id],
      () => change(manager, PASSWORD, 'chosen by an intruder'),
    );
    expect(changed).toBe('wrong_password');
    expect(await outcome(logIn(manager.email, 'chosen by an intruder'))).toBe('invalid_credentials');
  });

  test('is no way to guess it', async () => {
    const { manager } = suite.company;
    for (let guess = 0; guess < 10; guess++) await change(manager, 'a guess', 'a new password');
    expect(await change(manager, PASSWORD, 'a new password')).toBe('rate_limited');
  });
});

describe("a phone's credential", () => {
  test('is a device_user token for one device, and lasts 2 h', async () => {
    const { id, tokens } = await suite.company.addPhone();
    const claims = { companyId: suite.company.id, role: 'device_user', deviceId: id };
    expect(claimsOf(tokens.accessToken)).toMatchObject(claims);
    suite.server.clock.advance(2 * HOUR_MS - 1000);
    expect(await statusWith(tokens.accessToken, `/devices/${id.toUpperCase()}`)).toBe(200);
    suite.server.clock.advance(1000);
    expect(await statusWith(tokens.accessToken, `/devices/${id}`)).toBe(401);
  });

  test('outlives sign-out, a new password, a disabled user, retirement and a year offline', async () => {
    const { company, server } = suite;
    const phone = await company.addPhone();
    const { refreshToken } = phone.tokens;
    for (const body of [company.employee.tokens, phone.tokens]) await server.anyone.call('logout', { body });
    await resetPassword(server.database.owner, company.employee.id, 'another password');
    await setDisabled(server.database.owner, company.employee.id, true);
    await phone.retire();
    server.clock.advance(365 * DAY_MS);
    await dropOldData({ database: server.database, now: server.clock.now });
    expect((await phone.checkIn()).released).toBe(true);
    expect(phone.tokens.refreshToken).toBe(refreshToken);
  });

  test('gains nothing when its employee becomes a manager', async () => {
    const phone = await suite.company.addPhone();
    await changeUser(suite.server.database.owner, suite.company.employee.id, { role: 'fleet_manager' });
    const { accessToken } = await refresh(phone.tokens);
    expect(claimsOf(accessToken).role).toBe('device_user');
    expect(await statusWith(accessToken)).toBe(403);
  });
});

test('a deleted signing key is replaced at the next start, which signs nobody out', async () => {
  const { company, server } = suite;
  const phone = await company.addPhone();
  await server.sql('DELETE FROM signing_key');
  const restarted = await startTestServer(server);
  const { status } = await restarted.fetch('/lines', { token: company.manager.tokens.accessToken });
  const callers = [company.manager, phone].map((caller) => caller.via(restarted));
  const outcomes = await Promise.all(callers.map((one) => outcome(one.call('getDevice', { id: phone.id }))));
  await restarted.close();
  expect([status, ...outcomes]).toEqual([401, 'ok', 'ok']);
});
