import { COMMAND_LIFETIME_MS, COMMAND_TYPES, DAY_MS, HOUR_MS, MINUTE_MS, type Command } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import type { TestPhone } from '../support/callers.ts';
import { auditTrail, outcome, refusal, useServer } from '../support/suite.ts';

const suite = useServer();

const advance = (ms: number) => suite.server.clock.advance(ms);
const reread = ({ id }: Command) => suite.company.manager.call('getCommand', { id });

/** A phone that reported `executing` and has been silent for a minute. */
async function wipedPhone(): Promise<[TestPhone, Command]> {
  const phone = await suite.company.addPhone();
  const erase = await phone.send('erase');
  await phone.pull();
  await phone.report(erase, 'executing');
  advance(MINUTE_MS);
  return [phone, erase];
}

describe('sending an erase', () => {
  test("needs the phone's label, as it is now", async () => {
    const phone = await suite.company.addPhone();
    await suite.server.sql(`UPDATE lines SET owner_label = 'Zoë O’Brien' WHERE id = $1`, phone.line.id);
    for (const confirmLabel of [undefined, '', 'Sam Field', 'Zoë']) {
      expect(await outcome(phone.send('erase', { confirmLabel }))).toBe('label_mismatch');
    }
    expect(await phone.pull()).toEqual([]);
    expect((await phone.send('erase', { confirmLabel: " zoë o'brien " })).state).toBe('queued');
    expect(await phone.detail()).toMatchObject({ state: 'wiping', erase: { status: 'waiting' } });
  });

  test('carries the scope that the manager confirmed, or else the last one reported', async () => {
    const [profile, changed] = [
      await suite.company.addPhone({ activationMode: 'work_profile', eraseScope: 'work_profile' }),
      await suite.company.addPhone(),
    ];
    expect((await profile.send('erase')).payload).toEqual({ eraseScope: 'work_profile' });
    await changed.send('erase', { payload: { eraseScope: 'work_profile' } });
    expect(await changed.pull()).toMatchObject([{ payload: { eraseScope: 'work_profile' } }]);
  });

  test('to a phone that cannot be erased is refused before it is wiping', async () => {
    const phone = await suite.company.addPhone({ activationMode: 'admin', eraseScope: 'none' });
    expect(await refusal(phone.send('erase', { payload: { eraseScope: 'device' } }))).toMatchObject({
      code: 'cannot_erase',
      message: expect.stringContaining('Android 14'),
    });
    expect(await phone.detail()).toMatchObject({ state: 'active', erase: null });
  });

  test('is final: no command follows it, and Found does not withdraw it', async () => {
    const phone = await suite.company.addPhone();
    await phone.markLost();
    const race = await Promise.all([outcome(phone.send('erase')), outcome(phone.send('erase'))]);
    expect(race.sort()).toEqual(['device_erasing', 'ok']);
    for (const type of COMMAND_TYPES) {
      const refused = await refusal(phone.send(type, { payload: { message: 'Hello' } }));
      expect(refused).toMatchObject({ status: 409, code: 'device_erasing' });
    }
    expect(await outcome(phone.markFound())).toBe('device_erasing');
    expect(await phone.detail()).toMatchObject({ state: 'wiping', lost: true });
  });

  test('C3: is not held up by a stuck lock', async () => {
    const phone = await suite.company.addPhone();
    const [lock, erase] = [await phone.send('lock'), await phone.send('erase')];
    await phone.report(lock, 'executing');
    expect(await phone.pull()).toMatchObject([{ id: lock.id }, { id: erase.id }]);
    await phone.report(erase, 'executing');
    advance(MINUTE_MS);
    expect((await phone.detail()).state).toBe('wiped');
  });
});

describe('an erase', () => {
  test('is done after 60 s of silence that follow executing', async () => {
    const phone = await suite.company.addPhone();
    const erase = await phone.send('erase');
    advance(HOUR_MS);
    const { updatedAt: began } = await phone.report(erase, 'executing');
    advance(MINUTE_MS - 1);
    await phone.upload(phone.fix());
    advance(MINUTE_MS - 1);
    expect(await phone.detail()).toMatchObject({ state: 'wiping', erase: { status: 'starting' } });
    advance(1);
    expect(await phone.detail()).toMatchObject({ state: 'wiped', erase: { status: 'started', at: began } });
    expect(await auditTrail(suite.company, 'command.done')).toMatchObject([
      { actorId: null, targetId: erase.id, at: suite.server.clock.iso() },
    ]);
    expect(await outcome(phone.send('ring'))).toBe('device_erasing');
    advance(20 * DAY_MS);
    expect((await phone.detail()).state).toBe('wiped');
  });

  test('that was delivered and then met with silence may have happened, and is never called done', async () => {
    const phone = await suite.company.addPhone();
    await phone.send('erase');
    await phone.pull();
    expect((await phone.detail()).erase?.status).toBe('delivered');
    advance(MINUTE_MS);
    expect(await phone.detail()).toMatchObject({ state: 'wiping', erase: { status: 'maybe_erased' } });
    await phone.checkIn();
    expect((await phone.detail()).erase?.status).toBe('delivered');
    advance(COMMAND_LIFETIME_MS);
    expect(await phone.detail()).toMatchObject({
      state: 'non_compliant',
      erase: { status: 'failed', error: expect.stringContaining('may have been erased') },
    });
  });

  const CALLS: Record<string, (phone: TestPhone) => Promise<unknown>> = {
    'checks in': (phone) => phone.checkIn(),
    'pulls commands': (phone) => phone.pull(),
    'uploads a fix': (phone) => phone.upload(phone.fix()),
    'uploads its apps': (phone) =>
      phone.call('uploadInventory', { id: phone.id, body: { takenAt: phone.server.clock.iso(), apps: [] } }),
    'reads its status': (phone) => phone.call('getDevice', { id: phone.id }),
    'reads who looked': (phone) => phone.call('listLocationAccess', { id: phone.id }),
  };

  test.each(Object.entries(CALLS))('is given again to a wiped phone that %s', async (_, call) => {
    const [phone, erase] = await wipedPhone();
    await call(phone);
    expect(await phone.detail()).toMatchObject({ state: 'wiping', erase: { status: 'delivered' } });
    expect(await auditTrail(suite.company, 'command.reopened')).toHaveLength(1);
    expect(await phone.pull()).toMatchObject([{ id: erase.id }]);
    await phone.report(erase, 'executing');
    advance(MINUTE_MS);
    expect((await phone.detail()).state).toBe('wiped');
  });

  test('fails loudly if a wiped phone calls after it has expired', async () => {
    const [phone, erase] = await wipedPhone();
    advance(COMMAND_LIFETIME_MS);
    expect(await phone.checkIn()).toMatchObject({ state: 'active', pendingCommands: 0 });
    expect(await reread(erase)).toMatchObject({
      state: 'failed',
      error: expect.stringMatching(/not erased/),
    });
    expect((await phone.detail()).needsAttention).toBe(true);
  });

  test.each([0, MINUTE_MS])('C2: that fails after %i ms is shown, audited and can be resent', async (ms) => {
    const phone = await suite.company.addPhone();
    const erase = await phone.report(await phone.send('erase'), 'executing');
    advance(ms);
    const error = 'SecurityException: not allowed';
    await phone.report(erase, 'failed', { error });
    expect(await phone.detail()).toMatchObject({
      state: 'active',
      needsAttention: true,
      erase: { status: 'failed', error },
    });
    expect(await auditTrail(suite.company, 'command.failed')).toMatchObject([
      { detail: { type: 'erase', error } },
    ]);

    const again = await phone.send('erase');
    await phone.report(erase, 'executing');
    expect((await phone.detail()).erase).toMatchObject({ commandId: again.id, status: 'waiting' });
  });

  test('that expired needs attention until the phone is marked found', async () => {
    const phone = await suite.company.addPhone();
    const erase = await phone.send('erase');
    advance(COMMAND_LIFETIME_MS);
    await phone.checkIn();
    await phone.upload(phone.fix());
    expect(await phone.pull()).toEqual([]);
    expect((await phone.report(erase, 'executing')).state).toBe('expired');
    expect(await phone.detail()).toMatchObject({ state: 'active', needsAttention: true });
    expect(await phone.markFound()).toMatchObject({ erase: null, needsAttention: false });
  });
});

describe.each([
  ['erase', (phone: TestPhone) => phone.send('erase')],
  ['retire', (phone: TestPhone) => phone.retire()],
])('C5: the hourly cap on %s', (type, act) => {
  test('is 25, holds against a burst, and is audited', async () => {
    const phones = await Promise.all(Array.from({ length: 28 }, () => suite.company.addPhone()));
    const outcomes = await Promise.all(phones.map((phone) => outcome(act(phone))));
    expect(outcomes.sort()).toEqual([...Array(3).fill('cap_reached'), ...Array(25).fill('ok')]);
    expect((await suite.company.manager.call('listDevices')).counts?.active).toBe(3);
    expect(await auditTrail(suite.company, 'cap.reached')).toMatchObject(
      Array(3).fill({ actorId: suite.company.manager.id, detail: { type, cap: 25 } }),
    );
  });

  test("is the company's own, says when to retry, and never stops a lock", async () => {
    const { company, server } = suite;
    await server.sql(`UPDATE companies SET ${type}_cap_per_hour = 2 WHERE id = $1`, company.id);
    await act(await (await server.addCompany()).addPhone());
    for (const minutes of [20, 10]) {
      await act(await company.addPhone());
      advance(minutes * MINUTE_MS);
    }
    const third = await company.addPhone();
    expect(await refusal(act(third))).toMatchObject({
      status: 429,
      retryAfterS: 1800,
      message: expect.stringContaining('Try again in 30 min'),
    });
    expect((await third.markLost()).state).toBe('lost');
    advance(30 * MINUTE_MS);
    expect(await outcome(act(third))).toBe('ok');
    expect(await outcome(act(await company.addPhone()))).toBe('cap_reached');
  });
});
