import { DAY_MS, HOUR_MS, MAX_INVENTORY_APPS, type InstalledApp } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import type { TestPhone } from '../support/callers.ts';
import { auditTrail, outcome, useServer } from '../support/suite.ts';

const suite = useServer();

const apps = (count: number): InstalledApp[] =>
  Array.from({ length: count }, (_, index) => ({
    packageName: `com.example.some_app${index}`,
    label: `地図 "${index}" \\ 🗺️`,
    versionName: index % 2 ? '' : '1.2.3 (build 45)',
    installedAt: '1970-01-01T00:00:00.000Z',
  }));

const upload = (phone: TestPhone, list: InstalledApp[], takenAt = suite.server.clock.iso()) =>
  phone.call('uploadInventory', { id: phone.id, body: { takenAt, apps: list } });
const read = ({ id }: TestPhone) => suite.company.manager.call('getInventory', { id });
const request = ({ id }: TestPhone) => suite.company.manager.call('requestInventory', { id });
const isWanted = async (phone: TestPhone) => (await phone.checkIn()).inventoryWanted;

describe('installed apps', () => {
  test('are kept as the latest snapshot, of up to 5,000', async () => {
    const phone = await suite.company.addPhone();
    expect(await read(phone)).toEqual({ deviceId: phone.id, takenAt: null, apps: [], requestedAt: null });
    await upload(phone, apps(MAX_INVENTORY_APPS));
    expect(await outcome(upload(phone, apps(MAX_INVENTORY_APPS + 1)))).toBe('invalid_request');
    expect(await outcome(upload(phone, [], suite.server.clock.iso(DAY_MS)))).toBe('invalid_request');
    expect((await read(phone)).apps).toEqual(apps(MAX_INVENTORY_APPS));
    suite.server.clock.advance(HOUR_MS);
    await upload(phone, apps(2));
    expect(await read(phone)).toMatchObject({ takenAt: suite.server.clock.iso(), apps: apps(2) });
  });

  test('are wanted daily, and on a request until it is answered', async () => {
    const phone = await suite.company.addPhone();
    await upload(phone, apps(1));
    suite.server.clock.advance(DAY_MS - 1);
    expect([await isWanted(phone), await isWanted(phone)]).toEqual([false, false]);
    suite.server.clock.advance(1);
    expect(await isWanted(phone)).toBe(true);
    await upload(phone, apps(1));

    await Promise.all([request(phone), request(phone)]);
    expect((await read(phone)).requestedAt).toBe(suite.server.clock.iso());
    expect([await isWanted(phone), await isWanted(phone)]).toEqual([true, true]);
    expect(await auditTrail(suite.company, 'inventory.requested')).toHaveLength(1);
    await upload(phone, apps(1));
    expect([await isWanted(phone), (await read(phone)).requestedAt]).toEqual([false, null]);
  });

  test.each(['work_profile', 'admin'] as const)('are never taken in %s mode', async (activationMode) => {
    const phone = await suite.company.addPhone({ activationMode });
    expect([await isWanted(phone), await isWanted(phone)]).toEqual([false, false]);
    const outcomes = await Promise.all([upload(phone, apps(1)), request(phone), read(phone)].map(outcome));
    expect(outcomes).toEqual(Array(3).fill('not_fully_managed'));
    expect(await suite.server.sql('SELECT FROM app_inventories WHERE device_id = $1', phone.id)).toEqual([]);
  });

  test('of a retired phone stay readable and unchanged, even when it is held', async () => {
    const phone = await suite.company.addPhone();
    await upload(phone, apps(1));
    await request(phone);
    await phone.markLost();
    await phone.retire();
    expect(await isWanted(phone)).toBe(false);
    expect(await outcome(upload(phone, apps(2)))).toBe('device_retired');
    expect(await outcome(request(phone))).toBe('device_retired');
    expect(await read(phone)).toMatchObject({ apps: apps(1), requestedAt: null });
  });
});
