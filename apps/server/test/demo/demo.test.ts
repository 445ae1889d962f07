import { mkdtempSync, chmodSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ACTIVATION_MODES, DEVICE_STATES, HOUR_MS } from '@fdm/contract';
import { expect, it, onTestFinished } from 'vitest';
import { Person } from '../../src/demo/company.ts';
import { scratchFolder, useFdm } from '../support/operator.ts';
import { freshDatabaseUrl, queryOnce } from '../support/postgres.ts';
import { HEALTHY_PHONE } from '../support/callers.ts';

const fdm = await useFdm();

it('fdm demo serves a lived-in fleet on loopback, and leaves nothing behind', async () => {
  const TMPDIR = mkdtempSync(join(tmpdir(), 'fdm-tmp-'));
  onTestFinished(() => rmSync(TMPDIR, { recursive: true, force: true }));
  // Under root, PostgreSQL runs as another user, who has to get through this folder.
  chmodSync(TMPDIR, 0o755);
  const operators = {
    HOST: '0.0.0.0',
    DATABASE_URL: await freshDatabaseUrl(),
    FDM_DATA_DIR: scratchFolder(),
  };
  const demo = await fdm.serve({ ...operators, TMPDIR }, 'demo');
  expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:/);

  const printed = async (label: string) => (await demo.printed(new RegExp(`${label} +(.+)\\n`)))[1]!;
  const person = async (mailbox: string) => {
    const [, email, password] = await demo.printed(new RegExp(`(${mailbox}@\\S+)\\s+Password +(\\S+)\\n`));
    return new Person(demo.url, mailbox, email!, password);
  };
  const manager = await person('manager');
  const { items: phones } = await manager.call('listDevices', { query: { limit: 100 } });
  const { items: retired } = await manager.call('listDevices', { query: { state: 'retired' } });
  expect(new Set([...phones, ...retired].map(({ id }) => id)).size).toBe(30);
  expect(new Set(phones.map(({ state }) => state))).toEqual(new Set(DEVICE_STATES));
  expect(new Set(phones.map(({ activationMode }) => activationMode))).toEqual(new Set(ACTIVATION_MODES));

  const healthy = phones.filter(({ state, needsAttention }) => state === 'active' && !needsAttention);
  expect(healthy.length).toBeGreaterThan(10);
  for (const { id } of healthy) {
    const { items: trail } = await manager.call('getTrail', { id });
    expect(Date.now() - Date.parse(trail[0]!.takenAt)).toBeGreaterThan(23 * HOUR_MS);
    expect(Date.now() - Date.parse(trail.at(-1)!.takenAt)).toBeLessThan(HOUR_MS);
    expect(new Set(trail.map(({ lat }) => lat.toFixed(2))).size).toBeGreaterThan(1);
  }

  const { id } = await manager.call('sendCommand', { id: healthy[0]!.id, body: { type: 'locate' } });
  await expect
    .poll(() => manager.call('getCommand', { id }), { timeout: 60_000 })
    .toMatchObject({ state: 'done' });

  const employee = await person('employee');
  const body = { ...HEALTHY_PHONE, msisdn: await printed('Number'), code: await printed('Code') };
  expect((await employee.call('enrol', { body })).device.state).toBe('active');

  expect(readdirSync(TMPDIR)).not.toEqual([]);
  expect((await demo.stop('SIGINT')).code).toBe(0);
  expect(readdirSync(TMPDIR)).toEqual([]);
  expect(readdirSync(operators.FDM_DATA_DIR)).toEqual([]);
  expect(
    await queryOnce(operators.DATABASE_URL, "SELECT FROM pg_tables WHERE schemaname = 'public'"),
  ).toEqual([]);
});
