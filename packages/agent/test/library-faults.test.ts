import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fdm/contract';
import { expect, test } from 'vitest';
import { expectAscending, north, reading, timesOf } from './support/readings.ts';
import { fakeWorld, TICK_MS } from './support/world.ts';

// Faults that users of Expo's libraries have reported, replayed against the agent.

test('expo#32545: marking a closed phone lost changes only the tick, and asks for precise fixes', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  await phone.markLost();
  await phone.wakeByPush();
  await world.clock.advance(10 * MINUTE_MS);

  expect(phone.callsTo('locator.current')).toEqual(Array(6).fill(['high']));
  expect(phone.callsTo('locator.watchMovement')).toEqual([]);
});

test('expo#46788: a new process issues the watch once, and a burst does not flush the buffer', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.settings.setAirplaneMode(true);
  await world.clock.advance(HOUR_MS);
  phone.kill();
  for (let n = 0; n < 600; n++)
    await phone.agent.recordMovement([reading(world.clock.now() + n * 300, n % 7)]);
  await world.clock.advance(TICK_MS);

  expect(phone.callsTo('locator.watchMovement')).toEqual([[200]]);
  expect((await phone.status()).queuedFixes).toBe(5);
});

test('a watch that was lost while location was off is issued again when it comes back', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone({ mode: 'admin', pin: null });
  phone.settings.setLocationSwitch(false);
  phone.reboot();
  await world.clock.settle();
  phone.settings.setLocationSwitch(true);
  await world.clock.advance(TICK_MS + 2 * MINUTE_MS);
  phone.moveTo(north(900));
  await world.clock.settle();
  expect((await phone.detail()).position?.lat).toBeCloseTo(north(900).lat, 3);
});

test('expo#47595: when the watch delivers nothing, the tick takes a fix all the same', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.faults.watchSilent = true;
  phone.moveTo(north(900));
  await world.clock.advance(TICK_MS);
  expect((await phone.detail()).position?.lat).toBeCloseTo(north(900).lat, 3);
});

test('expo#49422: a request that is never answered ends at 10 s, and the next tick runs', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  await world.clock.advance(5 * MINUTE_MS);
  world.api.misbehave({ delayMs: Infinity, times: 1 });
  const start = world.clock.now();
  await world.clock.run(phone.agent.wake('tick'));
  expect(world.clock.now() - start).toBe(10 * SECOND_MS);
  expect(await phone.status()).toMatchObject({ queuedCheckIns: 1, queuedFixes: 1 });

  await world.clock.advance(TICK_MS);
  expect(await phone.status()).toMatchObject({ queuedCheckIns: 0, queuedFixes: 0 });
});

test('expo#49495: a watch that fails to start stops nothing else, and is tried at the next tick', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.kill();
  phone.faults.watchRejections = 1;
  expect((await phone.command('ring')).state).toBe('done');
  await world.clock.advance(2 * TICK_MS);
  expect(phone.callsTo('locator.watchMovement')).toHaveLength(2);
});

test('expo#50060: a tick, a push, a location batch and "Check in now" together do each thing once', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.settings.setAirplaneMode(true);
  await world.clock.advance(3 * HOUR_MS + 5 * MINUTE_MS);
  await phone.send('ring');
  await phone.send('lock');
  phone.state.airplaneMode = false;
  world.api.misbehave({ delayMs: 300 });
  const batch = [
    reading(world.clock.now() - 3 * MINUTE_MS, 300),
    reading(world.clock.now() - 2 * MINUTE_MS, 600),
  ];
  const { agent } = phone;
  await world.clock.run(
    Promise.all([agent.wake('tick'), agent.wake('push'), agent.recordMovement(batch), agent.wake('manual')]),
  );
  world.api.recover();

  expect(await phone.trail()).toHaveLength(1 + 12 + batch.length + 1);
  expect(phone.routesCalled.filter((route) => route === 'refresh')).toHaveLength(1);
  expect([phone.callsTo('system.ring').length, phone.callsTo('system.lock').length]).toEqual([1, 1]);
  expect(phone.traffic.filter(({ route, overlapped }) => route === 'checkIn' && overlapped)).toEqual([]);
});

test('expo#14076: an hour of fixes that come late, shuffled and repeated is stored once, in order', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  const start = world.clock.now();
  await world.clock.advance(HOUR_MS);
  const late = [7, 2, 9, 2, 0, 5, 7, 1, 8, 3, 6, 4].map((n) =>
    reading(start + (n * 6 + 1) * MINUTE_MS, 300 * (n + 1)),
  );
  phone.forgetCalls();
  for (const batch of [late.slice(0, 8), late.slice(4), late]) {
    await phone.agent.recordMovement(batch);
    expect([(await phone.status()).lastFixAt, Date.parse((await phone.detail()).lastFixAt!)]).toEqual(
      Array(2).fill(start + HOUR_MS),
    );
  }

  expect(await phone.trail()).toHaveLength(5 + 10);
  for (const { request } of phone.traffic) expectAscending(timesOf((request.body as { fixes: [] }).fixes));
});

test('expo#15478: a position call that hangs gives the last fix with its true time, or a failure', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  const { position } = await phone.detail();
  phone.faults.fix = 'hangs';
  await world.clock.advance(5 * MINUTE_MS);
  expect(await phone.command('locate')).toMatchObject({
    state: 'done',
    result: { fixTakenAt: position!.takenAt },
  });

  await world.clock.advance(25 * MINUTE_MS);
  const sentAt = world.clock.now();
  void phone.push();
  await world.clock.settle();
  expect(Date.parse((await phone.detail()).lastCheckInAt!)).toBe(sentAt);
  expect((await phone.command('locate')).state).toBe('failed');
  expect(await phone.trail()).toHaveLength(1);
});

test('expo#23426: a credential that is gone is said so, and the buffer and the lock are kept', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  await phone.command('lock');
  phone.settings.setAirplaneMode(true);
  await world.clock.advance(HOUR_MS);
  phone.state.secrets = {};
  await phone.goOnline();

  expect(await phone.status()).toMatchObject({ standing: 'no_credential', queuedFixes: 4 });
  expect(phone.screen.overlay?.held).toBe(true);
  await phone.retire();
  phone.enterPin('1234');
  await phone.enrol(phone.line);
  expect(await phone.trail()).toHaveLength(1);
});

test.each([1, 5])('expo#23426: a keystore that throws %i times signs nobody out', async (failures) => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.faults.secretReadFailures = failures;
  await world.clock.advance(TICK_MS);
  expect((await phone.status()).standing).toBe('managed');
  await world.clock.advance(TICK_MS);
  expect(await phone.trail()).toHaveLength(3);
});

test('async-storage#617: a full buffer is small, and works beside a large console cache', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.state.store.cache = 'x'.repeat(5 * 1024 * 1024);
  phone.settings.setAirplaneMode(true);
  await world.clock.advance(10 * MINUTE_MS);
  await phone.agent.recordMovement(
    Array.from({ length: 600 }, (_, n) => reading(world.clock.now() - n, n * 200)),
  );

  expect((await phone.status()).queuedFixes).toBe(500);
  expect(phone.state.store['agent/fixes']!.length).toBeLessThan(150_000);
});
