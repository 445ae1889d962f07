import { randomUUID } from 'node:crypto';
import { COMMAND_LIFETIME_MS, DAY_MS, MINUTE_MS, UNFINISHED_ERROR } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { auditTrail, outcome, useServer } from '../support/suite.ts';

const suite = useServer();

describe('a command', () => {
  test('goes from queued to done, with a timeline and audit events', async () => {
    const { company, server } = suite;
    const phone = await company.addPhone();
    const start = server.clock.time;
    const sent = await phone.send('message', { payload: { message: '<b>Call</b> the office 📞' } });
    expect(sent).toMatchObject({ state: 'queued', issuedByName: 'Morgan Lee' });
    expect(Date.parse(sent.expiresAt)).toBe(start + 7 * DAY_MS);
    expect((await phone.checkIn()).pendingCommands).toBe(1);

    server.clock.advance(1000);
    expect(await phone.pull()).toMatchObject([{ state: 'delivered', payload: sent.payload }]);
    server.clock.advance(1000);
    await phone.report(sent, 'executing');
    server.clock.advance(1000);
    await phone.report(sent, 'done');

    const { timeline } = await company.manager.call('getCommand', { id: sent.id });
    expect(timeline.map(({ state, at }) => [state, Date.parse(at) - start])).toEqual([
      ['queued', 0],
      ['delivered', 1000],
      ['executing', 2000],
      ['done', 3000],
    ]);
    expect((await phone.checkIn()).pendingCommands).toBe(0);
    expect((await auditTrail(company)).slice(-2)).toMatchObject([
      { action: 'command.issued', actorName: 'Morgan Lee', targetId: sent.id, detail: { type: 'message' } },
      { action: 'command.done', actorId: phone.id, actorName: 'Sam Field', deviceId: phone.id },
    ]);
  });

  test('C1: is offered until finished, and no report moves it back', async () => {
    const phone = await suite.company.addPhone();
    const ring = await phone.send('ring');
    await phone.pull();
    expect(await phone.pull()).toMatchObject([{ id: ring.id }]);
    const done = await phone.report(ring, 'done', { result: { muted: true } });
    for (const state of ['executing', 'failed', 'done'] as const) {
      expect(await phone.report(ring, state)).toEqual(done);
    }
    expect(await phone.pull()).toEqual([]);
    expect(await auditTrail(suite.company, 'command.done')).toHaveLength(1);
  });

  test('is made once by a double tap, and its id serves no other', async () => {
    const [phone, other] = [await suite.company.addPhone(), await suite.company.addPhone()];
    const id = randomUUID();
    const [first, second] = await Promise.all([phone.send('erase', { id }), phone.send('erase', { id })]);
    expect(second).toEqual(first);
    expect(await auditTrail(suite.company, 'command.issued')).toHaveLength(1);
    expect(await outcome(phone.send('ring', { id }))).toBe('id_reused');
    expect(await outcome(other.send('erase', { id }))).toBe('id_reused');
    expect((await other.detail()).state).toBe('active');
  });

  test('expires undelivered, or fails unfinished, after 7 days with no job run', async () => {
    const { company, server } = suite;
    const phone = await company.addPhone();
    const delivered = await phone.send('ring');
    await phone.pull();
    const queued = await phone.send('locate');
    server.clock.advance(COMMAND_LIFETIME_MS - 1);
    expect((await company.manager.call('getCommand', { id: queued.id })).state).toBe('queued');

    server.clock.advance(MINUTE_MS);
    expect((await company.manager.call('listCommands', { id: phone.id })).items).toMatchObject([
      { state: 'expired', updatedAt: queued.expiresAt },
      { state: 'failed', updatedAt: delivered.expiresAt, error: UNFINISHED_ERROR },
    ]);
    expect(await phone.pull()).toEqual([]);
    expect(await auditTrail(company, 'command.expired')).toMatchObject([
      { actorId: null, at: queued.expiresAt },
    ]);
  });

  test('is not counted or offered once expired, when the phone is the first to ask', async () => {
    const phone = await suite.company.addPhone();
    await phone.checkIn();
    await phone.send('lock');
    suite.server.clock.advance(COMMAND_LIFETIME_MS);
    expect((await phone.checkIn()).pendingCommands).toBe(0);
  });

  test('takes a message of 200 characters, and no more', async () => {
    const phone = await suite.company.addPhone();
    const send = (message: string) => outcome(phone.send('message', { payload: { message } }));
    expect(await send('😀'.repeat(200))).toBe('ok');
    expect(await send('a'.repeat(201))).toBe('invalid_request');
    expect(await send('  ')).toBe('invalid_request');
  });

  test('history pages newest first', async () => {
    const phone = await suite.company.addPhone();
    const sent = [await phone.send('ring'), await phone.send('locate'), await phone.send('lock')];
    const list = (cursor?: string) =>
      suite.company.manager.call('listCommands', { id: phone.id, query: { limit: 2, cursor } });
    const first = await list();
    const second = await list(first.nextCursor!);
    expect([...first.items, ...second.items]).toEqual(sent.reverse());
    expect(second.nextCursor).toBeNull();
  });
});

describe('a held pull', () => {
  test('is answered by a command', async () => {
    const phone = await suite.company.addPhone();
    const waiting = phone.pull(50);
    await phone.pull();
    const lock = await phone.send('lock');
    expect(await waiting).toMatchObject([{ id: lock.id, state: 'delivered' }]);
  });

  test("ends empty when its time is up, and another phone's command does not answer it", async () => {
    const [phone, other] = [await suite.company.addPhone(), await suite.company.addPhone()];
    const waiting = phone.pull(1);
    await other.send('ring');
    expect(await waiting).toEqual([]);
  });

  test('gives way when one phone holds too many', async () => {
    const phone = await suite.company.addPhone();
    const held = Array.from({ length: 5 }, () => phone.pull(50));
    expect(await Promise.race(held)).toEqual([]);
    await phone.send('ring');
    expect((await Promise.all(held)).flat()).toHaveLength(4);
  });
});

describe('lock', () => {
  test('shows as locked only once done, until an unlock is done', async () => {
    const phone = await suite.company.addPhone();
    const lock = await phone.send('lock', { payload: { message: 'Return to reception' } });
    expect(lock.payload).toEqual({ message: 'Return to reception', lockPinRequired: true });
    await phone.report(lock, 'executing');
    expect((await phone.detail()).locked).toBe(false);
    await phone.report(lock, 'done', { result: { heldBy: 'pin', shownAs: ['overlay'] } });
    const unlock = await phone.send('unlock');
    expect(await phone.detail()).toMatchObject({ state: 'locked', locked: true });
    await phone.report(unlock, 'done');
    expect(await phone.detail()).toMatchObject({ state: 'active', locked: false, pinUnlockedAt: null });
  });

  test('C6: is cleared by a check-in that names it, and by no earlier one', async () => {
    const phone = await suite.company.addPhone();
    const earlier = await phone.report(await phone.send('lock'), 'done');
    const lock = await phone.report(await phone.send('lock'), 'done');
    expect((await phone.checkIn({ unlockedCommandId: earlier.id })).state).toBe('locked');
    expect((await phone.checkIn({ unlockedCommandId: earlier.id })).state).toBe('locked');
    expect((await phone.checkIn({ unlockedCommandId: lock.id })).state).toBe('active');
    await phone.checkIn({ unlockedCommandId: lock.id });
    expect((await phone.detail()).pinUnlockedAt).toBe(suite.server.clock.iso());
    expect(await auditTrail(suite.company, 'device.pin_unlocked')).toHaveLength(1);
  });

  test('is not shown when its report is overtaken by the PIN or by an unlock', async () => {
    const phone = await suite.company.addPhone();
    const first = await phone.send('lock');
    await phone.checkIn({ unlockedCommandId: first.id });
    await phone.report(first, 'done');
    expect((await phone.detail()).locked).toBe(false);

    const second = await phone.send('lock');
    await phone.report(await phone.send('unlock'), 'done');
    await phone.report(second, 'done');
    expect((await phone.detail()).locked).toBe(false);
  });

  test('is not shown once an unlock may have run, and stays if the unlock cannot have', async () => {
    const lockedWithUnlock = async () => {
      const phone = await suite.company.addPhone();
      await phone.report(await phone.send('lock'), 'done');
      return { phone, unlock: await phone.send('unlock') };
    };
    const [unreported, unsent, refused] = await Promise.all([
      lockedWithUnlock(),
      lockedWithUnlock(),
      lockedWithUnlock(),
    ]);
    await unreported.phone.pull();
    await refused.phone.report(refused.unlock, 'failed');
    suite.server.clock.advance(COMMAND_LIFETIME_MS);
    const details = await Promise.all([unreported, unsent, refused].map(({ phone }) => phone.detail()));
    expect(details.map(({ locked }) => locked)).toEqual([false, true, true]);
  });

  test('is not shown when its report comes after a later unlock was withdrawn unreported', async () => {
    const phone = await suite.company.addPhone();
    await phone.markLost();
    await phone.send('unlock');
    const [lock] = await phone.pull();
    await phone.retire();
    expect((await phone.report(lock!, 'done')).state).toBe('done');
    expect(await phone.detail()).toMatchObject({ held: true, locked: false });
  });

  test('is cleared when the failed lock that replaced it is dismissed', async () => {
    const phone = await suite.company.addPhone();
    await phone.report(await phone.send('lock'), 'done');
    const failed = await phone.report(await phone.send('lock'), 'failed', { error: 'No screen lock set' });
    expect((await phone.checkIn({ unlockedCommandId: failed.id })).state).toBe('active');
  });

  test.each(['lock', 'erase'] as const)('%s fails at once on a phone known to lack admin', async (type) => {
    const phone = await suite.company.addPhone({ activationMode: 'admin' });
    await phone.checkIn({ adminActive: false });
    expect(await phone.send(type)).toMatchObject({ state: 'failed', error: 'Device admin not active' });
    expect((await phone.detail()).state).toBe('non_compliant');
    expect(await phone.pull()).toEqual([]);
  });

  test('that fails for lack of admin makes the phone non_compliant', async () => {
    const phone = await suite.company.addPhone({ activationMode: 'admin' });
    await phone.report(await phone.send('lock'), 'failed', { error: 'Device admin not active' });
    expect(await phone.detail()).toMatchObject({ state: 'non_compliant', adminActive: false, locked: false });
    expect(await auditTrail(suite.company, 'device.admin_changed')).toMatchObject([
      { detail: { from: true, to: false } },
    ]);
  });
});
