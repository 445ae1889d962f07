import { randomUUID } from 'node:crypto';
import { AUDIT_ACTIONS } from '@fdm/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { SUPERUSER } from '../../src/cluster/postmaster.ts';
import { freshDatabaseUrl } from '../support/postgres.ts';
import { setScene } from '../support/scene.ts';
import type { TestCompany } from '../support/callers.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { auditTrail, outcome } from '../support/suite.ts';

describe.each([
  ["the database's owner", false],
  ['a superuser', true],
])('connected as %s', (_, superuser) => {
  let server: TestServer;
  let ours: TestCompany;
  let theirs: TestCompany;

  beforeAll(async () => {
    const url = new URL(await freshDatabaseUrl());
    if (superuser) url.username = SUPERUSER;
    server = await startTestServer({ databaseUrl: url.href });
    [ours, theirs] = [await server.addCompany(), await server.addCompany()];
    for (const company of [ours, theirs]) {
      const { phone, bodies } = await setScene(company);
      await phone.call('uploadInventory', { id: phone.id, body: bodies.uploadInventory });
    }
    expect(await server.sql('SELECT rolsuper FROM pg_roles WHERE rolname = session_user')).toEqual([
      { rolsuper: superuser },
    ]);
  });
  afterAll(() => server.close());

  /** As a request's query would run if it forgot its filter. */
  const asRequest = (text: string, companyId = ours.id) =>
    server.database.inCompany(companyId, async (db) => (await sql.raw(text).execute(db)).rows);

  test("a request sees its own company's rows in every table, and no others", async () => {
    const tables = await server.sql<{ name: string }>(`
      SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
      WHERE attname = 'company_id' AND relkind IN ('r', 'p') AND NOT relispartition`);
    expect(tables.length).toBeGreaterThanOrEqual(9);
    for (const { name } of tables) {
      expect([name, await asRequest(`SELECT DISTINCT company_id AS id FROM ${name}`)]).toEqual([
        name,
        [{ id: ours.id }],
      ]);
      expect(await asRequest(`SELECT FROM ${name}`, '')).toEqual([]);
    }
    expect(await asRequest('SELECT id FROM companies')).toEqual([{ id: ours.id }]);
  });

  test('a request cannot read the key, the throttles, the job queue or a partition', async () => {
    const partitions = await server.sql<{ name: string }>(
      `SELECT inhrelid::regclass::text AS name FROM pg_inherits WHERE inhparent = 'location_fixes'::regclass`,
    );
    expect(partitions.length).toBeGreaterThan(30);
    for (const name of [
      'signing_key',
      'throttles',
      'graphile_worker.jobs',
      ...partitions.map(({ name }) => name),
    ]) {
      await expect(asRequest(`SELECT FROM ${name}`)).rejects.toThrow('permission denied');
    }
  });

  test("a request cannot write another company's rows, delete any, or change a role", async () => {
    const before = await server.dump();
    expect(
      await asRequest(`UPDATE devices SET model = 'x' WHERE company_id = '${theirs.id}' RETURNING id`),
    ).toEqual([]);
    await expect(
      asRequest(`INSERT INTO audit_events (company_id, action, target_id)
        VALUES ('${theirs.id}', 'device.lost', '${randomUUID()}')`),
    ).rejects.toThrow('row-level security');
    await expect(asRequest(`UPDATE sessions SET company_id = '${theirs.id}'`)).rejects.toThrow(
      'row-level security',
    );
    for (const text of [
      'DELETE FROM location_fixes',
      'DELETE FROM commands',
      `UPDATE users SET role = 'fleet_manager'`,
    ]) {
      await expect(asRequest(text)).rejects.toThrow('permission denied');
    }
    expect(await server.dump()).toBe(before);
  });

  test.each([
    `UPDATE audit_events SET actor_id = NULL`,
    'DELETE FROM audit_events',
    'TRUNCATE audit_events',
    'TRUNCATE companies CASCADE',
  ])('even the operator cannot %s', async (text) => {
    await expect(server.sql(text)).rejects.toThrow('audit_events is append-only');
  });
});

describe("the operator's SQL", () => {
  let server: TestServer;
  let company: TestCompany;

  beforeAll(async () => {
    server = await startTestServer();
    company = await server.addCompany();
  });
  afterAll(() => server.close());

  const addLine = (msisdn: string, label: string, companyId = company.id) =>
    server.sql(
      'INSERT INTO lines (company_id, msisdn, owner_label) VALUES ($1, $2, $3)',
      companyId,
      msisdn,
      label,
    );

  test('registers a line with a bare insert, once for each company', async () => {
    await addLine('+447400123456', 'Van 1');
    await addLine('+447400123456', 'Van 1', (await server.addCompany()).id);
    await expect(addLine('+447400123456', 'Van 2')).rejects.toThrow('duplicate key');
    const [line] = (await company.manager.call('listLines')).items;
    const phone = await company.addPhone({}, line);
    await server.sql(
      `UPDATE lines SET owner_label = 'Van 9', msisdn = '+33612345678' WHERE id = $1`,
      line!.id,
    );
    expect(await phone.detail()).toMatchObject({ ownerLabel: 'Van 9', msisdn: '+33612345678' });
    await expect(server.sql('DELETE FROM lines WHERE id = $1', line!.id)).rejects.toThrow('foreign key');
  });

  test('is refused a bad number, label, company, release, cap, role or password', async () => {
    for (const msisdn of ['07400123456', '+44 7400 123456', '447400123456', '+0447400', '+447400123456\n']) {
      await expect(addLine(msisdn, 'Van')).rejects.toThrow('msisdn_is_e164');
    }
    for (const label of ['', ' \t', 'x'.repeat(121)]) {
      await expect(addLine('+14155550123', label)).rejects.toThrow('owner_label');
    }
    await expect(addLine('+14155550123', 'Van', randomUUID())).rejects.toThrow('foreign key');
    for (const [table, column, value] of [
      ['companies', 'platform_release', 'v8.7'],
      ['companies', 'erase_cap_per_hour', 0],
      ['users', 'role', 'admin'],
      ['users', 'email', 'Capital@example.com'],
      ['users', 'password_hash', 'a plain password'],
    ]) {
      await expect(server.sql(`UPDATE ${table} SET ${column} = $1`, value)).rejects.toThrow(
        `${column}_check`,
      );
    }
  });

  test("cannot tie one company's records to another's", async () => {
    const phone = await (await server.addCompany()).addPhone();
    const line = await company.addLine();
    await expect(
      server.sql('UPDATE lines SET device_id = $1 WHERE id = $2', phone.id, line.id),
    ).rejects.toThrow('foreign key');
    const fix = `INSERT INTO location_fixes (company_id, device_id, taken_at, lat, lng, accuracy_m, source)
      VALUES ($1, $2, now(), 1, 1, 1, 'gps')`;
    await expect(server.sql(fix, company.id, phone.id)).rejects.toMatchObject({ code: '23503' });
  });

  test('can add no audit event that the log could never show, since none can be taken back', async () => {
    const own = await server.addCompany();
    const add = (action: string, detail: object) =>
      server.sql(
        'INSERT INTO audit_events (company_id, target_id, action, detail) VALUES ($1, $1, $2, $3)',
        ...[own.id, action, detail],
      );
    await expect(add('line.mended', {})).rejects.toThrow('check constraint');
    for (const nested of [{}, []])
      await expect(add('line.added', { nested })).rejects.toThrow('check constraint');
    for (const action of AUDIT_ACTIONS) await add(action, { from: null, to: 1 });

    const { items, nextCursor } = await own.manager.call('listAuditEvents', { query: { limit: 20 } });
    const rest = await own.manager.call('listAuditEvents', { query: { cursor: nextCursor! } });
    expect([...items, ...rest.items].map(({ action }) => action).reverse()).toEqual(AUDIT_ACTIONS);
  });

  test('shows that no action commits without its audit event', async () => {
    const own = await server.addCompany();
    const phone = await own.addPhone();
    const request = await own.enrolment(await own.addLine());
    const before = await server.dump();
    await server.sql('ALTER TABLE audit_events ADD CONSTRAINT stop CHECK (false) NOT VALID');
    const actions = [
      phone.send('erase'),
      phone.markLost(),
      phone.retire(),
      own.employee.call('enrol', { body: request }),
    ];
    expect(await Promise.all(actions.map(outcome))).toEqual(Array(4).fill('internal'));
    await server.sql('ALTER TABLE audit_events DROP CONSTRAINT stop');
    expect(await server.dump()).toBe(before);
    expect(await auditTrail(own, 'command.issued')).toEqual([]);
  });
});
