import { COMMAND_LIFETIME_MS, DAY_MS, MINUTE_MS, type Command } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import type { TestPhone } from '../support/callers.ts';
import { auditTrail, outcome, useServer } from '../support/suite.ts';

const suite = useServer();

const advance = (ms: number) => suite.server.clock.advance(ms);
const typesOf = (commands: Command[]) => commands.map(({ type }) => type);

async function obey(phone: TestPhone): Promise<string[]> {
  const commands = await phone.pull();
  for (const command of commands) await phone.report(command, 'done');
  return typesOf(commands);
}

async function lostPhone(): Promise<TestPhone> {
  const phone = await suite.company.addPhone();
  await phone.markLost('Call 555 0100');
  return phone;
}

describe('lost', () => {
  test('locks with a message, asks for a fix and starts the 2-minute cadence, once', async () => {
    const phone = await suite.company.addPhone();
    await Promise.all([phone.markLost('Call 555 0100'), phone.markLost('Call 555 0100')]);
    expect(await phone.detail()).toMatchObject({
      state: 'lost',
      lostAt: suite.server.clock.iso(),
      locked: false,
    });
    expect((await phone.checkIn()).fixIntervalS).toBe(120);
    expect(await phone.pull()).toMatchObject([
      { type: 'lock', payload: { message: 'Call 555 0100', lockPinRequired: true } },
      { type: 'locate' },
    ]);
    expect(await auditTrail(suite.company, 'device.lost')).toHaveLength(1);
  });

  test('takes a new message, and keeps the time of the loss', async () => {
    const phone = await lostPhone();
    const { lostAt } = await phone.detail();
    await obey(phone);
    advance(MINUTE_MS);
    expect((await phone.markLost('Reward')).lostAt).toBe(lostAt);
    expect((await phone.pull())[0]).toMatchObject({ type: 'lock', payload: { message: 'Reward' } });
  });

  test('stays after a PIN unlock, which the manager is told of', async () => {
    const phone = await lostPhone();
    const [lock] = await phone.pull();
    await obey(phone);
    expect(await phone.checkIn({ unlockedCommandId: lock!.id })).toMatchObject({
      state: 'lost',
      fixIntervalS: 120,
    });
    expect(await phone.detail()).toMatchObject({ locked: false, pinUnlockedAt: suite.server.clock.iso() });
  });

  test('gives a phone that calls after its lock expired one new lock', async () => {
    const phone = await lostPhone();
    advance(COMMAND_LIFETIME_MS);
    await Promise.all([phone.checkIn(), phone.upload(phone.fix()), phone.pull()]);
    expect(await phone.pull()).toMatchObject([
      { type: 'lock', payload: { message: 'Call 555 0100' }, issuedByName: 'Morgan Lee' },
    ]);
  });

  test('gives no new lock once a manager has sent an unlock', async () => {
    const phone = await lostPhone();
    await phone.send('unlock');
    advance(COMMAND_LIFETIME_MS);
    expect(await phone.pull()).toEqual([]);
  });

  test('follows a phone without admin, and locks it if admin comes back', async () => {
    const phone = await suite.company.addPhone({ activationMode: 'admin', adminActive: false });
    expect(await phone.markLost()).toMatchObject({ state: 'lost', locked: false });
    await phone.checkIn({ adminActive: false });
    expect(await obey(phone)).toEqual(['locate']);
    await phone.checkIn({ adminActive: true });
    expect(await obey(phone)).toEqual(['lock']);
    expect((await phone.detail()).locked).toBe(true);
  });

  test('sets the cadence of a wiping phone, and locks it if the erase fails', async () => {
    const phone = await suite.company.addPhone();
    const erase = await phone.send('erase');
    expect(await phone.markLost()).toMatchObject({ state: 'wiping', lost: true });
    expect(await phone.checkIn()).toMatchObject({ fixIntervalS: 120, pendingCommands: 1 });
    await phone.report(erase, 'failed');
    expect(await obey(phone)).toEqual(['lock']);
  });
});

describe('found', () => {
  test('ends the cadence and unlocks, once, and keeps the trail', async () => {
    const phone = await suite.company.addPhone();
    const before = phone.fix();
    await phone.upload(before);
    await phone.markLost();
    await obey(phone);
    await phone.markFound();
    expect(await phone.markFound()).toMatchObject({ state: 'locked', lost: false, position: before });
    expect(await obey(phone)).toEqual(['unlock']);
    expect(await phone.checkIn()).toMatchObject({ state: 'active', fixIntervalS: 900 });
    expect(await auditTrail(suite.company, 'device.found')).toHaveLength(1);
  });

  test('withdraws a lock that is still waiting', async () => {
    const phone = await lostPhone();
    await phone.markFound();
    expect(await obey(phone)).toEqual(['locate', 'unlock']);
    expect(await auditTrail(suite.company, 'command.failed')).toMatchObject([
      { detail: { type: 'lock', error: 'Withdrawn before the phone received it: it was marked found' } },
    ]);
  });

  test('leaves no new lock for a phone whose lock had expired', async () => {
    const phone = await lostPhone();
    advance(COMMAND_LIFETIME_MS);
    await phone.markFound();
    expect(await obey(phone)).toEqual(['unlock']);
  });
});

describe('retiring', () => {
  test('frees the line, releases the phone and leaves its history read-only', async () => {
    const { manager } = suite.company;
    const phone = await suite.company.addPhone();
    const fix = phone.fix();
    await phone.upload(fix);
    await phone.report(await phone.send('lock'), 'done');
    const ring = await phone.send('ring');
    await phone.retire();
    advance(MINUTE_MS);
    const retired = await phone.retire();
    expect(retired).toMatchObject({ state: 'retired', held: false, needsAttention: false });
    expect((await manager.call('listLines')).items).toMatchObject([{ deviceId: null }]);
    expect(await auditTrail(suite.company, 'device.retired')).toHaveLength(1);

    expect(await phone.checkIn({ batteryPct: 3, adminActive: false })).toMatchObject({
      ...{ state: 'retired', released: true, pendingCommands: 0, inventoryWanted: false },
    });
    for (const change of [
      phone.upload(phone.fix()),
      phone.send('lock'),
      phone.send('erase'),
      phone.markLost(),
    ].map(outcome)) {
      expect(await change).toBe('device_retired');
    }
    expect((await phone.report(ring, 'done')).state).toBe('failed');
    expect(await phone.detail()).toEqual({ ...retired, locked: false });
    expect((await manager.call('getTrail', { id: phone.id })).items).toMatchObject([fix]);
  });

  test('holds a lost phone: it keeps its lock and takes only an erase, until Found', async () => {
    const phone = await lostPhone();
    expect(await phone.retire()).toMatchObject({ state: 'retired', held: true, lost: true });
    expect(await obey(phone)).toEqual(['lock']);
    expect((await phone.checkIn()).released).toBe(false);
    expect(await outcome(phone.send('unlock'))).toBe('device_retired');
    expect(await outcome(phone.upload(phone.fix()))).toBe('device_retired');
    await phone.report(await phone.send('erase'), 'failed');
    expect((await phone.checkIn()).released).toBe(false);

    expect(await phone.markFound()).toMatchObject({ held: false, lost: false, locked: true });
    expect((await phone.checkIn()).released).toBe(true);
    expect((await phone.detail()).locked).toBe(false);
  });

  test('lets a stolen phone collect its erase after its line has gone to another', async () => {
    const phone = await suite.company.addPhone();
    const erase = await phone.send('erase');
    await phone.retire();
    await suite.company.addPhone({}, phone.line);
    advance(DAY_MS);
    expect(await phone.checkIn()).toMatchObject({ released: false, pendingCommands: 1 });
    expect(await phone.pull()).toMatchObject([{ id: erase.id }]);
    await phone.report(erase, 'executing');
    advance(MINUTE_MS);
    expect(await phone.detail()).toMatchObject({ state: 'retired', erase: { status: 'started' } });
  });

  test('locks, and does not release or erase, a stolen phone that returns after 8 days', async () => {
    const phone = await lostPhone();
    await phone.send('erase');
    await phone.retire();
    advance(8 * DAY_MS);
    expect((await phone.checkIn()).released).toBe(false);
    expect(await obey(phone)).toEqual(['lock']);
    expect(await phone.detail()).toMatchObject({ held: true, locked: true, erase: { status: 'expired' } });
    expect((await phone.send('erase')).state).toBe('queued');
  });

  test.each([DAY_MS, 8 * DAY_MS])('holds a phone retired as wiped that calls %i ms later', async (ms) => {
    const phone = await suite.company.addPhone();
    await phone.report(await phone.send('erase'), 'executing');
    advance(MINUTE_MS);
    expect((await phone.retire()).held).toBe(false);
    advance(ms);
    expect((await phone.checkIn()).released).toBe(false);
    expect(await phone.detail()).toMatchObject({ held: true, lastCheckInAt: suite.server.clock.iso() });
  });
});
