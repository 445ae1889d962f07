import { request as httpRequest, type ClientRequest } from 'node:http';
import { COMMAND_LIFETIME_MS, DAY_MS, MINUTE_MS, type Command } from '@fdm/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { TestPhone } from '../support/callers.ts';
import { PASSWORD } from '../support/installation.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { eventually, outcome, refusal, useServer } from '../support/suite.ts';

const suite = useServer();
let second: TestServer;

beforeAll(async () => void (second = await startTestServer(suite.server)));
afterAll(() => second.close());

const eitherNode = (index: number) => (index % 2 ? second : suite.server);

/** Returns once the second node holds the request, so that only a wake can answer it. */
async function waitOnSecond(phone: TestPhone): Promise<{ answer: Promise<Command[]> }> {
  // A phone has four seats, so when a fifth request ends early the others are seated.
  const held = Array.from({ length: 5 }, () =>
    phone.via(second).call('pullCommands', { id: phone.id, query: { wait: 50 } }),
  );
  await Promise.race(held);
  await phone.via(second).call('pullCommands', { id: phone.id });
  return { answer: Promise.all(held).then((replies) => replies.flatMap(({ items }) => items).slice(0, 1)) };
}

describe('two nodes on one database', () => {
  test('a command sent to one wakes a phone that waits on the other', async () => {
    const phone = await suite.company.addPhone();
    const { answer } = await waitOnSecond(phone);
    const lock = await phone.send('lock');
    expect(await answer).toMatchObject([{ id: lock.id, state: 'delivered' }]);
  });

  test('a node that loses its LISTEN connection misses no command', async () => {
    const [during, after] = [await suite.company.addPhone(), await suite.company.addPhone()];
    const [first, later] = [await waitOnSecond(during), await waitOnSecond(after)];
    const cut = await suite.server.sql(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN fdm_wake%'`);
    expect(cut).toHaveLength(2);
    const lock = await during.send('lock');
    expect(await first.answer).toMatchObject([{ id: lock.id }]);
    const ring = await after.send('ring');
    expect(await later.answer).toMatchObject([{ id: ring.id }]);
  });

  test('a sign-out on one holds on the other at once', async () => {
    const { manager } = suite.company;
    expect(await outcome(manager.via(second).call('listLines'))).toBe('ok');
    await suite.server.anyone.call('logout', { body: manager.tokens });
    expect(await outcome(manager.via(second).call('listLines'))).toBe('unauthorized');
  });

  test('wrong passwords count together', async () => {
    const logIn = (index: number, password: string) =>
      outcome(
        eitherNode(index).anyone.call('login', { body: { email: suite.company.manager.email, password } }),
      );
    const guesses = await Promise.all(Array.from({ length: 14 }, (_, index) => logIn(index, 'a guess')));
    expect(guesses.filter((code) => code === 'invalid_credentials')).toHaveLength(10);
    expect([await logIn(0, PASSWORD), await logIn(1, PASSWORD)]).toEqual(['rate_limited', 'rate_limited']);
  });

  test('the erase cap holds across both', async () => {
    const { company, server } = suite;
    await server.sql('UPDATE companies SET erase_cap_per_hour = 3 WHERE id = $1', company.id);
    const phones = await Promise.all(Array.from({ length: 10 }, () => company.addPhone()));
    const erases = phones.map(({ id, line }, index) =>
      company.manager
        .via(eitherNode(index))
        .call('sendCommand', { id, body: { type: 'erase', confirmLabel: line.ownerLabel } }),
    );
    const outcomes = await Promise.all(erases.map(outcome));
    expect(outcomes.sort()).toEqual([...Array(7).fill('cap_reached'), ...Array(3).fill('ok')]);
  });
});

describe('background jobs', () => {
  async function runJobs(task: string, times: number): Promise<void> {
    const { sql } = suite.server;
    await sql('SELECT graphile_worker.add_job($1) FROM generate_series(1, $2)', task, times);
    await eventually(async () =>
      expect(await sql('SELECT FROM graphile_worker.jobs WHERE task_identifier = $1', task)).toEqual([]),
    );
  }

  test('have one schedule between the nodes', async () => {
    expect(
      await suite.server.sql('SELECT identifier FROM graphile_worker._private_known_crontabs ORDER BY 1'),
    ).toEqual([{ identifier: 'drop_old_data' }, { identifier: 'settle_commands' }]);
  });

  test('record each expiry once with nobody reading, however many run together', async () => {
    const { company, server } = suite;
    const phones = await Promise.all(Array.from({ length: 5 }, () => company.addPhone()));
    await Promise.all(phones.map((phone) => phone.send('ring')));
    server.clock.advance(COMMAND_LIFETIME_MS);
    await runJobs('settle_commands', 8);
    const expiries = `SELECT FROM audit_events WHERE company_id = $1 AND action = 'command.expired'`;
    expect(await server.sql(expiries, company.id)).toHaveLength(5);
  });

  test('drop old fixes, throttles and sessions, and keep the rest', async () => {
    const { company, server } = suite;
    const phone = await company.addPhone();
    await phone.upload(phone.fix());
    await refusal(
      server.anyone.call('login', { body: { email: 'nobody@example.com', password: 'a guess' } }),
    );
    server.clock.advance(90 * DAY_MS + MINUTE_MS);
    const recent = phone.fix();
    await phone.upload(recent);
    await runJobs('drop_old_data', 2);
    expect(await server.sql('SELECT id FROM location_fixes')).toEqual([{ id: recent.id }]);
    expect(await server.sql('SELECT FROM throttles')).toEqual([]);
    expect(await server.sql('SELECT device_id FROM sessions WHERE company_id = $1', company.id)).toEqual([
      { device_id: phone.id },
    ]);
  });
});

describe('uploads', () => {
  /** Announces the largest snapshot, and sends none of it. */
  async function stall(phone: TestPhone): Promise<ClientRequest> {
    const upload = httpRequest(`${suite.server.url}/devices/${phone.id}/inventory`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${phone.tokens.accessToken}`,
        'content-type': 'application/json',
        'content-length': 4 * 1024 * 1024,
      },
    }).on('error', () => {});
    upload.flushHeaders();
    await eventually(async () => expect(await outcome(phone.upload())).toBe('unavailable'));
    return upload;
  }

  test('are shed with Retry-After when too many are in hand, while commands and fresh fixes go on', async () => {
    const add = () => suite.company.addPhone();
    const [phone, first, ...others] = await Promise.all([add(), add(), add(), add(), add()]);
    const backlog = Array.from({ length: 100 }, () => phone.fix());
    const stalled = [await stall(first)];
    expect((await phone.upload(...backlog)).accepted).toBe(100);

    for (const other of others) stalled.push(await stall(other));
    const shed = await refusal(phone.upload(...backlog));
    expect(shed.status).toBe(503);
    expect(shed.retryAfterS).toBeGreaterThan(0);
    expect((await phone.upload(phone.fix())).accepted).toBe(1);
    const lock = await phone.send('lock');
    expect((await phone.checkIn()).pendingCommands).toBe(1);
    expect(await phone.pull()).toMatchObject([{ id: lock.id }]);
    expect((await phone.report(lock, 'done')).state).toBe('done');

    for (const upload of stalled) upload.destroy();
    await eventually(async () => expect(await outcome(first.upload())).toBe('ok'));
    expect((await phone.upload(...backlog)).accepted).toBe(100);
  });
});
