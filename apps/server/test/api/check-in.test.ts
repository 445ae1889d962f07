import { DAY_MS, HOUR_MS, MINUTE_MS, type CheckInRequest } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { auditTrail, useServer } from '../support/suite.ts';

const suite = useServer();

describe('a check-in', () => {
  test('answers the same whether or not it brings news', async () => {
    const { company, server } = suite;
    const phone = await company.addPhone();
    const first = await phone.checkIn();
    expect(first).toEqual({
      state: 'active',
      compliant: true,
      platformRelease: '8.6',
      serverTime: server.clock.iso(),
      fixIntervalS: 900,
      pendingCommands: 0,
      inventoryWanted: true,
      released: false,
    });
    expect(await phone.checkIn()).toEqual(first);

    await company.manager.call('markLost', { id: phone.id, body: {} });
    const lost = { ...first, state: 'lost', fixIntervalS: 120, pendingCommands: 2 };
    expect(await phone.checkIn()).toEqual(lost);
    expect(await phone.checkIn({ appVersion: '1.0.1' })).toEqual(lost);
  });

  test("is applied at the server's time, whatever the phone believes", async () => {
    const { clock } = suite.server;
    const phone = await suite.company.addPhone();
    await phone.checkIn({ takenAt: clock.iso(365 * DAY_MS), batteryPct: 90 });
    clock.advance(MINUTE_MS);
    const reply = await phone.checkIn({ takenAt: clock.iso(-DAY_MS), batteryPct: 0, state: 'retired' });
    expect(reply).toMatchObject({ state: 'active', released: false });
    expect(await phone.detail()).toMatchObject({ lastCheckInAt: clock.iso(), batteryPct: 0 });
  });

  const NEWS = {
    adminActive: false,
    locationGranted: false,
    activationMode: 'admin',
    companyOwned: true,
    osVersion: '16',
    appVersion: '2.0.0',
    eraseScope: 'none',
    screenLockSet: false,
    locationEnabled: false,
    locationPrecise: false,
    locationPolicy: 'switched_off',
    policyRefusals: ['locationOn', 'pauseLimited'],
    batteryUnrestricted: false,
    droppedFixes: 7,
  } satisfies Partial<CheckInRequest>;

  test('stores each fact that changes by itself', async () => {
    const phone = await suite.company.addPhone();
    await phone.checkIn();
    let known = {};
    for (const [fact, value] of Object.entries(NEWS)) {
      known = { ...known, [fact]: value };
      await phone.checkIn(known);
      expect(await phone.detail()).toMatchObject(known);
    }
  });

  test('leaves omitted facts as they were', async () => {
    const phone = await suite.company.addPhone();
    await phone.checkIn({ ...NEWS, batteryPct: 41 });
    const unsure = { adminActive: false, locationGranted: false, batteryPct: null };
    await phone.checkIn(unsure);
    await phone.checkIn({ ...unsure, release: '8.7' });
    expect(await phone.detail()).toMatchObject({ ...NEWS, batteryPct: 41 });
  });

  test('forgets a screen lock that the phone can no longer see', async () => {
    const phone = await suite.company.addPhone();
    await phone.checkIn();
    await phone.checkIn({ screenLockSet: null });
    expect((await phone.detail()).screenLockSet).toBeNull();
  });

  test('audits each change of admin or location, and no repeat', async () => {
    const phone = await suite.company.addPhone({ locationPolicy: 'enforced' });
    const off = { adminActive: false, locationGranted: false, locationPolicy: 'denied' } as const;
    for (const facts of [{}, off, off, { locationPolicy: 'granted' as const }]) await phone.checkIn(facts);
    expect(await auditTrail(suite.company, 'device.admin_changed')).toMatchObject([
      { actorId: phone.id, detail: { from: true, to: false } },
      { detail: { from: false, to: true } },
    ]);
    expect(await auditTrail(suite.company, 'device.location_changed')).toMatchObject([
      { detail: { from: 'enforced', to: 'denied' } },
      { detail: { from: 'denied', to: 'granted' } },
    ]);
  });

  test("tells the phone its own company's release", async () => {
    const { company, server } = suite;
    const [phone, stranger] = [await company.addPhone(), await (await server.addCompany()).addPhone()];
    await server.sql('UPDATE companies SET platform_release = $1 WHERE id = $2', '9.10', company.id);
    expect((await phone.checkIn()).platformRelease).toBe('9.10');
    expect((await phone.checkIn()).platformRelease).toBe('9.10');
    expect((await stranger.checkIn()).platformRelease).toBe('8.6');
  });

  test('of many phones at once goes to the right phone of the right company', async () => {
    const other = await suite.server.addCompany();
    const phones = await Promise.all(
      Array.from({ length: 12 }, (_, index) => (index % 2 ? other : suite.company).addPhone()),
    );
    await Promise.all(phones.map((phone, index) => (index % 3 ? phone.checkIn() : phone.send('ring'))));
    const replies = await Promise.all(phones.map((phone, index) => phone.checkIn({ batteryPct: index })));
    for (const [index, phone] of phones.entries()) {
      expect(replies[index]?.pendingCommands).toBe(index % 3 ? 0 : 1);
      expect((await phone.detail()).batteryPct).toBe(index);
    }
  });
});

describe('compliance', () => {
  test('ends after 24 h of silence, and returns with a check-in', async () => {
    const phone = await suite.company.addPhone();
    suite.server.clock.advance(DAY_MS - 1);
    expect(await phone.detail()).toMatchObject({ state: 'active', compliant: true });
    suite.server.clock.advance(1);
    await phone.upload(phone.fix());
    expect(await phone.detail()).toMatchObject({ state: 'non_compliant', compliant: false });
    expect((await phone.checkIn()).state).toBe('active');
  });

  test.each(['work_profile', 'fully_managed', 'admin'] as const)('needs admin in %s mode', async (mode) => {
    const phone = await suite.company.addPhone({ activationMode: mode });
    const without = { state: 'non_compliant', compliant: false };
    expect(await phone.checkIn({ adminActive: false })).toMatchObject(without);
    expect(await phone.checkIn({ adminActive: false })).toMatchObject(without);
    expect(await phone.detail()).toMatchObject(without);
  });

  test('is pending for a phone enrolled without admin, until its first check-in or for 24 h', async () => {
    const add = () => suite.company.addPhone({ adminActive: false });
    const [granted, refused, silent] = [await add(), await add(), await add()];
    suite.server.clock.advance(23 * HOUR_MS);
    expect(await silent.detail()).toMatchObject({ state: 'pending', lastCheckInAt: null });
    expect((await granted.checkIn()).state).toBe('active');
    expect((await refused.checkIn({ adminActive: false })).state).toBe('non_compliant');
    suite.server.clock.advance(HOUR_MS);
    expect((await silent.detail()).state).toBe('non_compliant');
  });

  test('is reported beside lost and locked, so that none hides another', async () => {
    const phone = await suite.company.addPhone();
    await phone.report(await phone.send('lock'), 'done');
    await phone.checkIn({ adminActive: false });
    expect(await phone.markLost()).toMatchObject({
      state: 'lost',
      lost: true,
      locked: true,
      compliant: false,
    });
  });

  test('does not depend on location, which is reported by itself', async () => {
    const phone = await suite.company.addPhone({ activationMode: 'admin' });
    await phone.checkIn({ locationGranted: false });
    expect(await phone.detail()).toMatchObject({
      state: 'active',
      needsAttention: true,
      protection: { locate: { ok: false, reason: 'Location disabled by user' }, lock: { ok: true } },
    });
  });
});
