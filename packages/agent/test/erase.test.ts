import type { HttpRequest } from '@fdm/agent';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Command } from '@fdm/contract';
import { matchRoute } from '@fdm/simulator/fake-api';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fakeWorld, TICK_MS, type TestPhone } from './support/world.ts';

/** Kills the app between telling the server that it is erasing and doing so. */
async function interruptErase(phone: TestPhone): Promise<Command> {
  phone.faults.loseReply = (request: HttpRequest) => {
    if (matchRoute(request)?.name !== 'reportCommand') return false;
    delete phone.faults.loseReply;
    phone.settings.setAirplaneMode(true);
    phone.kill();
    return true;
  };
  const erase = await phone.command('erase');
  expect([erase.state, phone.screen.erased]).toEqual(['executing', null]);
  return erase;
}

/** A phone whose next pull is answered with an erase, altered by `change`. */
async function offered(change: (erase: Command) => object[]) {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  const erase = await phone.send('erase');
  const body = { items: change(erase), nextCursor: null, serverTime: erase.issuedAt };
  world.api.misbehave({ route: 'pullCommands', reply: { status: 200, body } });
  await phone.wakeByPush();
  return { phone, erase };
}

test('the source has one call to the system’s wipe', () => {
  const source = new URL('../src/', import.meta.url);
  const callers = readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .flatMap(
      (file) =>
        readFileSync(new URL(file, source), 'utf8')
          .match(/\.wipe\(/g)
          ?.map(() => file) ?? [],
    );
  expect(callers).toEqual(['commands/erase.ts']);
});

test('the last fixes go before the report, and the report before the erase', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.settings.setAirplaneMode(true);
  await world.clock.advance(HOUR_MS);
  await phone.send('erase');
  await phone.goOnline();

  expect(phone.routesCalled).toEqual(['checkIn', 'pullCommands', 'uploadFixes', 'reportCommand']);
  expect([(await phone.trail()).length, phone.screen.erased]).toEqual([5, 'device']);
});

test('it erases within 10 s when the network goes after the pull, and the manager is told it may have', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  world.api.misbehave({ route: 'uploadFixes', delayMs: Infinity });
  world.api.misbehave({ route: 'reportCommand', delayMs: Infinity });
  await world.clock.advance(TICK_MS + MINUTE_MS);
  await phone.send('erase');
  void phone.push();
  await world.clock.advance(10 * SECOND_MS);
  expect(phone.screen.erased).toBe('device');

  await world.clock.advance(MINUTE_MS);
  expect(await phone.detail()).toMatchObject({ state: 'wiping', erase: { status: 'maybe_erased' } });
});

test('an erase sent while a locate hangs is not held up, with the app open', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.faults.fix = 'hangs';
  phone.openApp();
  void phone.agent.listen(new AbortController().signal);
  await phone.send('locate');
  await world.clock.advance(SECOND_MS);
  await phone.send('erase');
  await world.clock.advance(3 * SECOND_MS);
  expect(phone.screen.erased).toBe('device');
});

test('an interrupted erase is resumed with no network', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  await interruptErase(phone);
  await world.clock.advance(TICK_MS);
  expect(phone.screen.erased).toBe('device');
});

test('an erase cut off by a flat battery is resumed at boot, before any unlock', async () => {
  const phone = await (await fakeWorld()).addPhone();
  phone.faults.wipe = 'interrupted';
  await phone.command('erase');
  expect(phone.screen.erased).toBeNull();
  phone.reboot();
  expect(phone.screen.erased).toBe('device');
});

test.each([0, -30])(
  'a boot does not resume an erase that has expired, with the clock %i days out',
  async (days) => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.faults.wipe = 'interrupted';
    await phone.command('erase');
    phone.state.awaitingFirstUnlock = true;
    await world.clock.advance(8 * DAY_MS);
    phone.settings.setClockError(days * DAY_MS);
    phone.reboot();
    expect(phone.screen.erased).toBeNull();
  },
);

test.each([
  ['its clock is right', 0],
  ['its clock was set back', -30 * DAY_MS],
])('an interrupted erase is not resumed after it expires, when %s', async (_, clockError) => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  const erase = await interruptErase(phone);
  phone.reboot();
  await world.clock.advance(8 * DAY_MS);
  expect((await phone.detail()).state).toBe('wiped');
  phone.settings.setClockError(clockError);
  phone.enterPin('1234');
  await world.clock.advance(TICK_MS);
  await phone.goOnline();
  await world.clock.advance(TICK_MS);

  expect(phone.callsTo('system.wipe')).toEqual([]);
  expect([(await phone.latest(erase)).state, (await phone.detail()).state]).toEqual(['failed', 'active']);
});

test.each([30, -30])('an interrupted erase outlasts a clock moved by %i days', async (days) => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  await interruptErase(phone);
  phone.settings.setClockError(days * DAY_MS);
  await world.clock.advance(TICK_MS);
  await phone.goOnline();
  expect(phone.screen.erased).toBe('device');
});

test('a failure is not reported while a full disk keeps the erase on record', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone({
    observe: (name) => name === 'system.wipe' && (phone.faults.storageFull = true),
  });
  phone.faults.wipe = 'throws';
  expect((await phone.command('erase')).state).toBe('executing');

  delete phone.faults.wipe;
  await world.clock.advance(TICK_MS);
  expect(phone.screen.erased).toBe('device');
});

test('a phone shown as wiped that calls is given its erase again', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  await interruptErase(phone);
  phone.state.store = {};
  await world.clock.advance(TICK_MS);
  expect([(await phone.detail()).state, phone.screen.erased]).toEqual(['wiped', null]);
  await phone.goOnline();
  expect(phone.screen.erased).toBe('device');
});

test('a failure that is heard late undoes wiped, and the erase is not tried again', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone({
    observe: (name) => name === 'system.wipe' && phone.settings.setAirplaneMode(true),
  });
  phone.faults.wipe = 'throws';
  await phone.command('erase');
  delete phone.faults.wipe;
  await world.clock.advance(HOUR_MS);
  expect((await phone.detail()).state).toBe('wiped');

  await phone.goOnline();
  expect(await phone.detail()).toMatchObject({ state: 'active', erase: { status: 'failed' } });
  expect(phone.callsTo('system.wipe')).toHaveLength(1);
});

test('a phone fails an erase that would remove more than the manager confirmed', async () => {
  const phone = await (await fakeWorld()).addPhone();
  const erase = await phone.command('erase', { eraseScope: 'work_profile' });
  expect([erase.state, phone.callsTo('system.wipe')]).toEqual(['failed', []]);
});

test('a phone that has moved to Android 14 since the erase was sent says why it cannot', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone({ mode: 'admin', apiLevel: 33 });
  phone.settings.upgradeAndroid(34);
  const erase = await phone.send('erase');
  phone.enterPin('1234');
  await world.clock.settle();
  expect((await phone.latest(erase)).error).toContain('Android 14');
});

test.each<[string, (erase: Command) => object]>([
  ['for another device', (erase) => ({ ...erase, deviceId: crypto.randomUUID() })],
  ['past its expiry', (erase) => ({ ...erase, expiresAt: erase.issuedAt })],
  ['with no scope', (erase) => ({ ...erase, payload: {} })],
  ['of an unknown type', (erase) => ({ ...erase, type: 'ERASE' })],
])('an erase %s never reaches the wipe call', async (_, change) => {
  const { phone } = await offered((erase) => [change(erase)]);
  expect(phone.routesCalled).toContain('pullCommands');
  expect(phone.callsTo('system.wipe')).toEqual([]);
});

test('a command from a newer release is declined, and does not hide the erase behind it', async () => {
  const unknownId = crypto.randomUUID();
  const { phone } = await offered((erase) => [{ ...erase, id: unknownId, type: 'teleport' }, erase]);
  expect(phone.traffic.find(({ request }) => request.url.includes(unknownId))?.request.body).toMatchObject({
    state: 'failed',
  });
  expect(phone.screen.erased).toBe('device');
});
