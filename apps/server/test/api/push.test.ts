import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import type { TestPhone } from '../support/callers.ts';
import { startTestServer } from '../support/server.ts';
import { eventually, outcome, useServer } from '../support/suite.ts';

/** A status with a body, or a connection that is dropped or left hanging. */
type Answer = [status: number, body: object] | 'drop' | 'hang';

const received: { path?: string; authorization?: string; body: unknown }[] = [];
const answers: Answer[] = [];

// Stands in for Expo's service, with the replies that its SDK's types describe.
const expo = createServer(async (request, response) => {
  const { url: path, headers } = request;
  received.push({ path, authorization: headers.authorization, body: await json(request) });
  const answer = answers.shift() ?? [200, { data: [{ status: 'ok', id: 'ticket-1' }] }];
  if (answer === 'drop') response.destroy();
  else if (answer !== 'hang') response.writeHead(answer[0]).end(JSON.stringify(answer[1]));
}).listen(0, '127.0.0.1');
await once(expo, 'listening');
// The SDK reads this when it is first loaded, which is when a server with push starts.
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${(expo.address() as AddressInfo).port}`);
afterAll(() => expo.close().closeAllConnections());

const suite = useServer({ FDM_PUSH: 'on', FDM_PUSH_ACCESS_TOKEN: 'expo-secret' });
let phone: TestPhone;
let pushToken: string;

beforeEach(async () => {
  await suite.server.sql('SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs');
  received.length = answers.length = 0;
  pushToken = `ExponentPushToken[${randomUUID()}]`;
  phone = await suite.company.addPhone();
  await phone.checkIn({ pushToken });
});

const failure = (error: string) => ({
  status: 'error',
  message: `"${pushToken}": ${error}`,
  details: { error },
});

/** Waits until the queue is at rest with just these push jobs, each put off until later. */
function queueRestsAt(...jobs: [task: string, attempts: number][]): Promise<void> {
  return eventually(async () => {
    const queue = await suite.server.sql(`SELECT task_identifier AS task, attempts, locked_at
      FROM graphile_worker.jobs WHERE task_identifier IN ('send_push', 'check_receipt')`);
    expect(queue).toEqual(jobs.map(([task, attempts]) => ({ task, attempts, locked_at: null })));
  });
}

const runWaitingJobs = () =>
  suite.server.sql(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs',
  );

describe('a push', () => {
  test('is silent, urgent and holds nothing of the command', async () => {
    await phone.send('lock', { payload: { message: 'Private words' } });
    await queueRestsAt(['check_receipt', 0]);
    expect(received).toEqual([
      {
        path: '/--/api/v2/push/send',
        authorization: 'Bearer expo-secret',
        body: [
          { to: pushToken, data: { type: 'checkin' }, priority: 'high', ttl: 900, _contentAvailable: true },
        ],
      },
    ]);

    answers.push([200, { data: { 'ticket-1': { status: 'ok' } } }]);
    await runWaitingJobs();
    await queueRestsAt();
    expect(received[1]).toMatchObject({ path: '/--/api/v2/push/getReceipts', body: { ids: ['ticket-1'] } });
    expect((await phone.detail()).push).toBe('ready');
  });

  test.each([
    ['a retirement', () => phone.retire()],
    ['a request for the apps', () => suite.company.manager.call('requestInventory', { id: phone.id })],
  ])('follows %s', async (_, act) => {
    await act();
    await queueRestsAt(['check_receipt', 0]);
    expect(received).toMatchObject([{ body: [{ to: pushToken }] }]);
  });

  test('is sent once when two nodes work the queue', async () => {
    const second = await startTestServer({ ...suite.server, env: { FDM_PUSH: 'on' } });
    const phones = await Promise.all(Array.from({ length: 10 }, () => suite.company.addPhone()));
    const tokens = phones.map(({ id }) => `ExponentPushToken[${id}]`);
    await Promise.all(phones.map((one, index) => one.checkIn({ pushToken: tokens[index] })));
    await Promise.all(phones.map((one) => one.send('ring')));
    await queueRestsAt(...phones.map((): [string, number] => ['check_receipt', 0]));
    await second.close();
    expect(received.map(({ body }) => (body as [{ to: string }])[0].to).sort()).toEqual(tokens.sort());
  });

  test('is not sent for a refused command, to a phone with no token, or with push off', async () => {
    expect(await outcome(phone.send('erase', { confirmLabel: 'Wrong' }))).toBe('label_mismatch');
    const tokenless = await suite.company.addPhone();
    await tokenless.send('ring');
    expect((await tokenless.detail()).push).toBe('no_token');
    await queueRestsAt();

    const plain = await startTestServer();
    const other = await (await plain.addCompany()).addPhone();
    await other.checkIn({ pushToken });
    expect((await other.send('ring')).state).toBe('queued');
    expect((await other.detail()).push).toBe('not_configured');
    await eventually(async () =>
      expect(await plain.sql(`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_push'`)).toEqual(
        [],
      ),
    );
    await plain.close();
    expect(received).toEqual([]);
  });
});

describe('a dead token', () => {
  test('is dropped when the ticket says so, until the phone gives another', async () => {
    answers.push([200, { data: [failure('DeviceNotRegistered')] }]);
    await phone.send('ring');
    await queueRestsAt();
    expect((await phone.detail()).push).toBe('no_token');
    await phone.checkIn({ pushToken: 'ExponentPushToken[new]' });
    expect((await phone.detail()).push).toBe('ready');
  });

  test.each([
    ['is dropped when the receipt says so', undefined, 'no_token'],
    ['does not take a newer token with it', 'ExponentPushToken[new]', 'ready'],
  ])('%s', async (_, newer, push) => {
    await phone.send('ring');
    await queueRestsAt(['check_receipt', 0]);
    await phone.checkIn({ pushToken: newer });
    answers.push([503, {}], [200, { data: { 'ticket-1': failure('DeviceNotRegistered') } }]);
    await eventually(async () => {
      await runWaitingJobs();
      expect(answers).toEqual([]);
    });
    await queueRestsAt();
    expect((await phone.detail()).push).toBe(push);
  });
});

describe('the service failing', () => {
  test('is retried, while the command goes its way', async () => {
    answers.push([502, {}], 'drop', [200, { data: [failure('MessageRateExceeded')] }], [429, {}]);
    const ring = await phone.send('ring');
    await eventually(async () => {
      await suite.server.sql(`SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
        FROM graphile_worker.jobs WHERE task_identifier = 'send_push'`);
      expect(received).toHaveLength(5);
    });
    await queueRestsAt(['check_receipt', 0]);
    expect(await phone.pull()).toMatchObject([{ id: ring.id, state: 'delivered', error: null }]);
  });

  test('to answer holds up no command', async () => {
    answers.push('hang');
    const ring = await phone.send('ring');
    await eventually(() => expect(received).toHaveLength(1));
    expect((await phone.report(ring, 'done')).state).toBe('done');
    expo.closeAllConnections();
    await queueRestsAt(['check_receipt', 0]);
  });

  test.each<[string, () => Answer]>([
    ['FDM_PUSH_ACCESS_TOKEN', () => [401, { errors: [{ code: 'UNAUTHORIZED', message: pushToken }] }]],
    ['InvalidCredentials', () => [200, { data: [failure('InvalidCredentials')] }]],
  ])('for our own settings is not retried, and the log says %s but no token', async (hint, answer) => {
    answers.push(answer());
    await phone.send('ring');
    await queueRestsAt();
    expect(received).toHaveLength(1);
    expect((await phone.detail()).push).toBe('ready');
    expect(suite.server.logs.join()).toContain(hint);
    expect(suite.server.logs.join()).not.toMatch(/ExponentPushToken|expo-secret/);
  });
});
