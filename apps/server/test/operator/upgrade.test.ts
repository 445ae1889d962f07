import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { restore } from '../../src/operator/backup.ts';
import type { DatabaseFixture } from '../fixtures/make-database.ts';
import { call, CHECK_IN, MANAGER, signIn } from '../support/installation.ts';
import { freshDatabaseUrl } from '../support/postgres.ts';
import { startTestServer, TestClock } from '../support/server.ts';

const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));
const dumps = readdirSync(FIXTURES).filter((name) => name.endsWith('.dump'));

it.each(dumps)('opens %s, and its phone and manager carry on', async (dump) => {
  const facts = readFileSync(join(FIXTURES, dump.replace(/dump$/, 'json')), 'utf8');
  const { madeAt, phone, fixId }: DatabaseFixture = JSON.parse(facts);
  const { id } = phone;
  const databaseUrl = await freshDatabaseUrl();
  await restore(databaseUrl, join(FIXTURES, dump));
  const { url, close } = await startTestServer({ databaseUrl, clock: new TestClock(Date.parse(madeAt)) });
  onTestFinished(close);

  const tokens = await call(url, null, 'refresh', { body: phone });
  expect((await call(url, tokens, 'checkIn', { id, body: CHECK_IN })).state).toBe('lost');
  const lock = (await call(url, tokens, 'pullCommands', { id })).items.find(({ type }) => type === 'lock')!;
  expect(lock.payload.message).toBe('Please call us');
  await call(url, tokens, 'reportCommand', { id: lock.id, body: { state: 'done' } });

  const manager = await signIn(url, MANAGER);
  expect(await call(url, manager, 'getDevice', { id })).toMatchObject({
    locked: true,
    position: { id: fixId },
  });
  expect(JSON.stringify(await call(url, manager, 'getInventory', { id }))).toContain('com.example.mail');
  const { items: events } = await call(url, manager, 'listAuditEvents', {});
  expect(events.map(({ action }) => action)).toEqual(
    expect.arrayContaining(['device.enrolled', 'device.lost']),
  );
});
