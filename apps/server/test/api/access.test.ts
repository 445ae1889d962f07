import { randomUUID } from 'node:crypto';
import { routes, type Caller } from '@fdm/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { operationsOf, type Operation } from '../support/openapi.ts';
import { setScene, type Scene } from '../support/scene.ts';
import { PASSWORD } from '../support/installation.ts';
import { startTestServer } from '../support/server.ts';
import { useServer } from '../support/suite.ts';

const suite = useServer();
let operations: Operation[];
let guarded: Operation[];
let scene: Scene;

beforeEach(async () => {
  operations = await operationsOf(suite.server);
  guarded = operations.filter(({ callers }) => !callers.includes('anyone'));
  scene = await setScene(suite.company);
});

type Attempt = [Operation, Parameters<Scene['send']>[1]];

async function expectAllRefused(attempts: Attempt[], status: number, reply: object): Promise<void> {
  expect(attempts.length).toBeGreaterThan(5);
  const before = await suite.server.dump();
  for (const [operation, changes] of attempts) {
    const response = await scene.send(operation, changes);
    const { name } = operation;
    expect({ name, status: response.status, reply: await response.json() }).toEqual({ name, status, reply });
  }
  expect(await suite.server.dump()).toBe(before);
}

const NOT_FOUND = { error: 'not_found', message: 'Not available' };
const namesRecord = ({ path, name }: Operation) => path.includes('{id}') || name === 'createCode';

test('the OpenAPI document has every route, and each is for the callers that it should be', () => {
  expect(operations.map(({ name }) => name).sort()).toEqual(Object.keys(routes).sort());
  const openTo = (caller: Caller) =>
    operations
      .filter(({ callers }) => callers.includes(caller))
      .map(({ method, path }) => `${method} ${path}`)
      .sort();
  expect(openTo('anyone')).toEqual([
    'GET /client-config',
    'GET /health',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/refresh',
  ]);
  expect(openTo('device_user')).toEqual(['POST /auth/password', 'POST /enrol']);
  expect(openTo('phone')).toEqual([
    'GET /devices/{id}',
    'GET /devices/{id}/commands/pending',
    'GET /devices/{id}/location-access',
    'POST /commands/{id}/state',
    'POST /devices/{id}/checkin',
    'POST /devices/{id}/fixes',
    'POST /devices/{id}/inventory',
  ]);
});

describe('every route', () => {
  test('serves each of its callers, uncached', async () => {
    // Retirement goes last, since it closes the device to the rest.
    const ordered = operations.toSorted((a, b) => Number(a.name === 'retire') - Number(b.name === 'retire'));
    for (const operation of ordered) {
      for (const caller of operation.callers) {
        const { ok, headers } = await scene.send(operation, { token: scene.tokens[caller] });
        expect([operation.name, ok, headers.get('cache-control')]).toEqual([
          operation.name,
          true,
          'no-store',
        ]);
      }
    }
  });

  test('refuses no token, a made-up one and a signed-out one', async () => {
    const leaver = await suite.company.addUser('fleet_manager');
    await suite.server.anyone.call('logout', { body: leaver.tokens });
    const attempts = guarded.flatMap((operation) =>
      [undefined, 'a.b.c', ...(operation.callers.includes('manager') ? [leaver.tokens.accessToken] : [])].map(
        (token): Attempt => [operation, { token }],
      ),
    );
    await expectAllRefused(attempts, 401, { error: 'unauthorized', message: 'Sign in again' });
  });

  test('refuses the wrong role', async () => {
    const attempts = guarded.flatMap((operation) =>
      (['manager', 'device_user', 'phone'] as const)
        .filter((caller) => !operation.callers.includes(caller))
        .map((caller): Attempt => [operation, { token: scene.tokens[caller] }]),
    );
    await expectAllRefused(attempts, 403, { error: 'forbidden', message: 'Not available' });
  });

  test('answers another company as it answers an unknown id', async () => {
    const { tokens } = await setScene(await suite.server.addCompany());
    const attempts = guarded.filter(namesRecord).flatMap((operation) =>
      operation.callers.flatMap((caller): Attempt[] => [
        [operation, { token: tokens[caller] }],
        [
          operation,
          {
            token: scene.tokens[caller],
            id: randomUUID(),
            ...(operation.name === 'createCode' && { body: { lineId: randomUUID() } }),
          },
        ],
      ]),
    );
    await expectAllRefused(attempts, 404, NOT_FOUND);
  });

  test("lists nothing of another company's", async () => {
    const { manager } = await suite.server.addCompany();
    const lists = guarded.filter((operation) => operation.method === 'GET' && !namesRecord(operation));
    expect(lists.length).toBeGreaterThan(2);
    for (const operation of lists) {
      expect(await (await scene.send(operation)).text()).toContain(suite.company.id);
      const response = await scene.send(operation, { token: manager.tokens.accessToken });
      expect(await response.json()).toMatchObject({ items: [] });
    }
  });

  test('refuses another phone of the same company and employee', async () => {
    const token = (await suite.company.addPhone()).tokens.accessToken;
    const attempts = guarded
      .filter(({ callers }) => callers.includes('phone'))
      .flatMap((operation): Attempt[] => [
        [operation, { token }],
        [operation, { token, id: scene.phone.id.toUpperCase() }],
        [operation, { token, id: `%${scene.phone.id.charCodeAt(0).toString(16)}${scene.phone.id.slice(1)}` }],
      ]);
    await expectAllRefused(attempts, 404, NOT_FOUND);
  });

  test('logs and audits no token, password, code or coordinate, even when the database objects', async () => {
    const server = await startTestServer();
    const company = await server.addCompany();
    const { send, tokens, bodies, phone } = await setScene(company);
    const sendAll = async (changes = {}) => {
      for (const operation of operations.filter(({ name }) => name !== 'retire'))
        await send(operation, changes);
    };
    // PostgreSQL quotes the whole row that breaks a constraint.
    const tables = ['location_fixes', 'devices', 'enrolment_codes', 'sessions', 'users'];
    for (const table of tables)
      await server.sql(`ALTER TABLE ${table} ADD CONSTRAINT stop CHECK (false) NOT VALID`);
    await sendAll();
    for (const table of tables) await server.sql(`ALTER TABLE ${table} DROP CONSTRAINT stop`);
    await sendAll({ search: `?q=${bodies.enrol.code}&cursor=${tokens.manager}` });
    await sendAll();
    await server.fetch(`/${tokens.manager}`);
    await server.fetch('/auth/login', { method: 'POST', text: `{"password": ${PASSWORD}}` });
    const events = await server.sql('SELECT target_label, detail FROM audit_events');
    await server.close();

    const logged = server.logs.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }));
    expect(logged.filter(({ fault }) => fault?.constraint === 'stop').length).toBeGreaterThan(5);
    const written = JSON.stringify([logged, events]);
    const secrets = [
      PASSWORD,
      '$argon2',
      bodies.enrol.code,
      '48.858',
      '2.2944',
      '51.507',
      'ExponentPushToken',
    ];
    for (const { tokens } of [company.manager, company.employee, phone]) {
      secrets.push(tokens.accessToken.slice(-20), tokens.refreshToken.slice(-20));
    }
    expect(secrets.filter((secret) => written.includes(secret))).toEqual([]);
  });
});

test('a route that declares no caller stops the server from starting', async () => {
  const starting = startTestServer({
    databaseUrl: suite.server.databaseUrl,
    extend: (app) => app.post('/forgotten', async () => 'open to all'),
  });
  await expect(starting).rejects.toThrow('POST /forgotten does not declare who may call it');
});
