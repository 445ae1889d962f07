// Failures that users of Expo's libraries reported in public, replayed through the app's real adapters.
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fdm/contract';
import { expectAscending, reading, timesOf } from '../../../../packages/agent/test/support/readings.ts';
import { fakeWorld, TICK_MS } from '../../../../packages/agent/test/support/world.ts';
import { latestApp, loadFresh } from '../support/app';

jest.mock('@fdm/agent', () => require('../support/app').agentInsideApp);
jest.spyOn(console, 'warn').mockImplementation(() => undefined);

async function enrolled() {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  return { world, phone, clock: world.clock, start: world.clock.now() };
}

test('expo#32545: a closed phone marked lost reports every 2 minutes, with no service of Expo’s', async () => {
  const { phone, clock, start } = await enrolled();
  phone.kill();
  await clock.advance(MINUTE_MS);
  await phone.markLost();
  await phone.wakeByPush();
  await clock.advance(6 * MINUTE_MS);

  expect(timesOf(await phone.trail())).toEqual([0, 1, 3, 5, 7].map((minutes) => start + minutes * MINUTE_MS));
  expect(new Set(phone.callsTo('locator.current').flat())).toEqual(new Set(['high']));
  // The stand-in refuses a watch that asks for Expo's foreground service.
  expect(phone.callsTo('locator.watchMovement')).toEqual([[200]]);
});

test('expo#46788: a new process issues the watch once, and its burst of fixes flushes nothing', async () => {
  const { phone, clock, start } = await enrolled();
  phone.settings.setAirplaneMode(true);
  await clock.advance(2 * TICK_MS);
  phone.kill();

  for (let batch = 0; batch < 10; batch++) {
    await clock.advance(MINUTE_MS);
    await phone.agent.recordMovement(
      Array.from({ length: 60 }, (_, n) => reading(clock.now() - n * SECOND_MS, n % 5)),
    );
  }
  expect(phone.callsTo('locator.watchMovement')).toHaveLength(1);
  expect((await phone.status()).queuedFixes).toBe(2);

  await phone.goOnline();
  expect(timesOf(await phone.trail()).slice(0, 3)).toEqual([0, 1, 2].map((tick) => start + tick * TICK_MS));
});

test('expo#47595: the watch says that it runs and delivers nothing, and the tick takes a fix', async () => {
  const { phone, clock } = await enrolled();
  phone.faults.watchSilent = true;
  phone.moveTo({ lat: 52, lng: 0 });
  await clock.advance(TICK_MS);
  expect((await phone.detail()).position?.lat).toBeCloseTo(52);
});

test('expo#45029: the entry file alone defines every task, and a tick checks in', async () => {
  const { phone, clock } = await enrolled();
  phone.kill();
  await clock.advance(TICK_MS);

  expect([...latestApp().tasks.keys()].sort()).toEqual(['fdm.movement', 'fdm.push', 'fdm.wake']);
  expect(Date.parse((await phone.detail()).lastCheckInAt!)).toBe(clock.now());
});

test('expo#49422: an API that never answers costs 10 s, and the next tick sends the queue', async () => {
  const { world, phone, clock, start } = await enrolled();
  await clock.advance(5 * MINUTE_MS);
  world.api.misbehave({ delayMs: Infinity });
  await clock.run(phone.agent.wake('tick'));

  expect(clock.now()).toBe(start + 5 * MINUTE_MS + 10 * SECOND_MS);
  expect(await phone.status()).toMatchObject({ queuedCheckIns: 1, queuedFixes: 1 });

  world.api.recover();
  await clock.advance(TICK_MS);
  expect(await phone.status()).toMatchObject({ queuedCheckIns: 0, queuedFixes: 0, offlineSince: null });
  expect(await phone.trail()).toHaveLength(3);
});

test('expo#49422: a task ends in time for the watchdog, even when storage never answers', async () => {
  const { phone, clock, start } = await enrolled();
  phone.kill();
  const woken = phone.agent.wake('tick');
  jest.requireMock('@react-native-async-storage/async-storage').multiSet = () => new Promise(() => undefined);
  await clock.run(woken);
  expect(clock.now() - start).toBe(100 * SECOND_MS);
});

test('a wake with no timers does its work and stays unanswered, so that Kotlin restarts the process', async () => {
  const { phone, clock } = await enrolled();
  phone.openApp();
  await phone.agent.refresh();
  const wake = () => latestApp().tasks.get('fdm.wake')!({ data: { reason: 'tick' } });
  const answered = jest.fn();

  void wake().then(answered);
  await clock.advance(MINUTE_MS);
  expect(answered).toHaveBeenCalledTimes(1);

  latestApp().timersPaused = true;
  const wokenAt = clock.now();
  void wake().then(answered);
  await clock.advance(5 * MINUTE_MS);
  expect(answered).toHaveBeenCalledTimes(1);
  expect(Date.parse((await phone.detail()).lastCheckInAt!)).toBe(wokenAt);
});

test('expo#49495: starting the watch rejects once; commands go ahead, and the next tick tries again', async () => {
  const { phone, clock } = await enrolled();
  phone.kill();
  phone.state.watch = null;
  phone.faults.watchRejections = 1;

  expect(await phone.command('ring')).toMatchObject({ state: 'done' });
  expect(phone.state.watch).toBeNull();
  await clock.advance(TICK_MS);
  expect(phone.state.watch).toMatchObject({ distanceM: 200 });
});

test('expo#50060: a tick, a push, a batch and the button at once do each thing once', async () => {
  const { phone, clock } = await enrolled();
  phone.settings.setAirplaneMode(true);
  await clock.advance(3 * HOUR_MS + 5 * MINUTE_MS);
  const ring = await phone.send('ring');
  phone.state.airplaneMode = false;
  phone.forgetCalls();

  const moved = reading(clock.now() - 2 * MINUTE_MS, 900);
  await clock.run(
    Promise.all([
      phone.agent.wake('tick'),
      phone.push(),
      phone.agent.recordMovement([moved]),
      phone.agent.wake('manual'),
    ]),
  );

  const times = timesOf(await phone.trail());
  expect(times).toHaveLength(1 + 12 + 2);
  expect(new Set(times).size).toBe(times.length);
  expect(times).toContain(moved.timestamp);
  expect(phone.routesCalled.filter((route) => route === 'refresh')).toHaveLength(1);
  expect(phone.callsTo('system.ring')).toHaveLength(1);
  expect(await phone.latest(ring)).toMatchObject({ state: 'done' });
});

test('expo#14076: an hour of fixes comes late, shuffled and twice, and the position never goes back', async () => {
  const { phone, clock, start } = await enrolled();
  await clock.advance(HOUR_MS);
  phone.forgetCalls();
  const at = (minute: number) => reading(start + minute * MINUTE_MS, minute * 300);

  for (const batch of [
    [50, 10, 40],
    [20, 50, 5],
    [40, 10],
  ]) {
    await phone.agent.recordMovement(batch.map(at));
    expect(Date.parse((await phone.detail()).lastFixAt!)).toBe(start + HOUR_MS);
  }
  for (const { request } of phone.traffic) expectAscending(timesOf((request.body as { fixes: [] }).fixes));
  expect(timesOf(await phone.trail())).toEqual(
    [0, 5, 10, 15, 20, 30, 40, 45, 50, 60].map((minute) => start + minute * MINUTE_MS),
  );
});

test('expo#15478: the position call hangs, and Locate answers with the last fix and its true time', async () => {
  const { phone, clock, start } = await enrolled();
  await clock.advance(5 * MINUTE_MS);
  phone.faults.fix = 'hangs';

  const answered = await phone.command('locate');
  expect(answered).toMatchObject({ state: 'done', result: { fixTakenAt: new Date(start).toISOString() } });
  expect(Date.parse((await phone.detail()).lastCheckInAt!)).toBeGreaterThanOrEqual(start + 5 * MINUTE_MS);

  await clock.advance(HOUR_MS);
  expect(await phone.command('locate')).toMatchObject({ state: 'failed' });
});

test('expo#23426: a keystore that throws once is asked again', async () => {
  const { phone, clock } = await enrolled();
  phone.faults.secretReadFailures = 1;
  await clock.advance(TICK_MS);
  expect(await phone.status()).toMatchObject({ standing: 'managed', lastCheckInAt: clock.now() });
});

test('expo#23426: a keystore that has lost the credential leaves the buffer and the lock alone', async () => {
  const { phone, clock } = await enrolled();
  await phone.command('lock');
  phone.settings.setAirplaneMode(true);
  await clock.advance(2 * TICK_MS);
  phone.state.secrets = {};
  await phone.goOnline();

  expect(await phone.status()).toMatchObject({ standing: 'no_credential', queuedFixes: 2 });
  expect(phone.state.lock).not.toBeNull();
});

test('async-storage#617: a huge cached fleet stops neither the console nor the fix buffer', async () => {
  const { phone, clock } = await enrolled();
  phone.state.store['console-cache'] = 'x'.repeat(3_000_000);
  phone.openApp();
  await phone.agent.refresh();
  const { openCache, closeCache, queryClient, KEPT_OFFLINE } = loadFresh<
    typeof import('../../lib/api/cache')
  >({}, () => require('../../lib/api/cache'));

  // The query library logs the cache that it discards.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await openCache('manager');
  const saved = new Promise<void>((resolve) =>
    phone.subscribe(() => phone.state.store['console-cache']?.includes('page') && resolve()),
  );
  for (let page = 0; page < 80; page++) {
    await queryClient.fetchQuery({
      ...KEPT_OFFLINE,
      queryKey: ['page', page],
      queryFn: () => 'x'.repeat(100_000),
    });
  }
  await saved;
  await expect(latestApp().ports.store.get('console-cache')).resolves.toContain('page');

  phone.settings.setAirplaneMode(true);
  await phone.agent.recordMovement(
    Array.from({ length: 500 }, (_, n) => reading(clock.now() + n, (n + 1) * 200)),
  );
  phone.kill();
  expect((await phone.status()).queuedFixes).toBe(500);
  void closeCache();
});
