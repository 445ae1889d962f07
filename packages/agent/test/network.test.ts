import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fdm/contract';
import type { Trouble } from '@fdm/simulator/fake-api';
import { describe, expect, test } from 'vitest';
import { north } from './support/readings.ts';
import { fakeWorld, TICK_MS, type TestPhone } from './support/world.ts';

const count = (phone: TestPhone, route: string) => phone.routesCalled.filter((name) => name === route).length;

const TROUBLES: [string, Trouble][] = [
  ['a timeout', { delayMs: 11 * SECOND_MS }],
  ['a dropped connection', { fail: true }],
  ['a 401', { refuse: 'unauthorized' }],
  ['a 404', { refuse: 'not_found' }],
  ['a 400', { refuse: 'invalid_request' }],
  ['a 429', { refuse: 'rate_limited', retryAfterS: 30 }],
  ['a 500', { refuse: 'internal' }],
  ['a proxy’s 502', { reply: { status: 502, body: '<h1>Bad gateway</h1>' } }],
  ['a captive portal’s page', { reply: { status: 200, body: '<h1>Welcome to the hotel</h1>' } }],
  ['a stranger’s JSON', { reply: { status: 200, body: { released: true, accepted: 0, rejected: [] } } }],
];

describe.each(TROUBLES)('%s', (_, trouble) => {
  test.each([undefined, 'uploadFixes'] as const)(
    'on route %s keeps the data, the lock and the policy',
    async (route) => {
      const world = await fakeWorld();
      const phone = await world.addPhone();
      await phone.command('lock');
      world.api.misbehave({ ...trouble, route });
      await world.clock.advance(HOUR_MS + MINUTE_MS);
      expect((await phone.status()).queuedFixes).toBe(4);
      expect(phone.state).toMatchObject({ lock: {}, enforced: { uninstallBlocked: true } });
      expect(phone.screen.overlay?.held).toBe(true);

      world.api.recover();
      await world.clock.advance(TICK_MS);
      expect(await phone.trail()).toHaveLength(6);
      expect(await phone.status()).toMatchObject({ standing: 'managed', queuedFixes: 0, offlineSince: null });
    },
  );
});

describe('check-ins', () => {
  test('that differ only in time and battery merge, and the rest go in order', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone({ mode: 'admin' });
    phone.settings.setAirplaneMode(true);
    for (const [adminOn, batteryPct] of [
      [true, 70],
      [true, 60],
      [false, 50],
      [false, 40],
      [true, 30],
    ] as const) {
      Object.assign(phone.state, { batteryPct, mode: adminOn ? 'admin' : 'unmanaged' });
      await world.clock.advance(TICK_MS);
    }
    await phone.goOnline();

    const checkIns = phone.traffic.filter(({ route }) => route === 'checkIn');
    expect(checkIns).toMatchObject(
      [
        [true, 60],
        [false, 40],
        [true, 30],
      ].map(([adminActive, batteryPct]) => ({
        overlapped: false,
        request: { body: { adminActive, batteryPct } },
      })),
    );
  });

  test.each<[string, Trouble]>([
    ['refuses', { refuse: 'invalid_request' }],
    ['fails on', { refuse: 'internal' }],
    ['cannot find', { refuse: 'not_found' }],
    ['answers in a newer form', { reply: { status: 200, body: { state: 'quarantined' } } }],
  ])('that the server %s do not put the phone beyond a lock', async (_, trouble) => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    world.api.misbehave({ ...trouble, route: 'checkIn' });
    await phone.send('lock');
    await world.clock.advance(TICK_MS);
    expect(phone.screen.overlay?.held).toBe(true);
  });

  test('carry the push token daily, and do not wait on one that never comes', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone({ pushToken: 'ExponentPushToken[simulated]' });
    await world.clock.advance(25 * HOUR_MS);
    expect(
      phone.traffic.filter(({ request }) => JSON.stringify(request.body).includes('Exponent')),
    ).toHaveLength(1);

    phone.faults.pushTokenHangs = true;
    await world.clock.advance(24 * HOUR_MS + 5 * SECOND_MS);
    expect(Date.parse((await phone.detail()).lastCheckInAt!)).toBeGreaterThan(world.clock.now() - MINUTE_MS);
  });

  test('tell Status when the app is older than the platform', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    expect((await phone.status()).updateNeeded).toBe(false);
    world.api.setRelease(world.companyId, '99.1');
    await phone.agent.wake('manual');
    expect(await phone.status()).toMatchObject({ platformRelease: '99.1', updateNeeded: true });
  });
});

describe('backing off', () => {
  test('a moving phone tries a failing server ever less often, and goes on sampling', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    await world.clock.advance(5 * MINUTE_MS);
    world.api.misbehave({ refuse: 'unavailable' });
    phone.travel([north(100_000)], 10);
    await world.clock.advance(HOUR_MS);

    expect((await phone.status()).queuedFixes).toBeGreaterThanOrEqual(60);
    expect(count(phone, 'checkIn')).toBeGreaterThan(4);
    expect(count(phone, 'checkIn')).toBeLessThan(15);
  });

  test('Retry-After on uploads is obeyed, and holds up neither check-ins nor commands', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    await phone.markLost();
    await phone.wakeByPush();
    phone.forgetCalls();
    world.api.misbehave({ route: 'uploadFixes', refuse: 'unavailable', retryAfterS: 400, times: 1 });
    await world.clock.advance(2 * MINUTE_MS);
    const ring = await phone.send('ring');
    await world.clock.advance(6 * MINUTE_MS);
    expect([count(phone, 'uploadFixes'), (await phone.latest(ring)).state]).toEqual([1, 'done']);

    await world.clock.advance(6 * MINUTE_MS);
    expect((await phone.status()).queuedFixes).toBe(0);
  });

  test('a short Retry-After is waited out within the wake, by each phone for a different time', async () => {
    const world = await fakeWorld();
    const phones = [await world.addPhone(), await world.addPhone()];
    world.api.misbehave({ route: 'uploadFixes', refuse: 'unavailable', retryAfterS: 5, times: 2 });
    await world.clock.advance(TICK_MS + 10 * SECOND_MS);

    const fixes = await Promise.all(phones.map(async (phone) => (await phone.trail())[1]!));
    const waits = fixes.map(({ takenAt, receivedAt }) => Date.parse(receivedAt) - Date.parse(takenAt));
    expect(Math.min(...waits)).toBeGreaterThanOrEqual(5 * SECOND_MS);
    expect(new Set(waits).size).toBe(2);
  });
});

describe('the held request', () => {
  async function listening() {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    const closing = new AbortController();
    phone.openApp();
    const ended = phone.agent.listen(closing.signal);
    return { world, phone, closing, ended };
  }

  test('is renewed every 50 s, and ends when the app closes', async () => {
    const { world, phone, closing, ended } = await listening();
    await world.clock.advance(4 * MINUTE_MS);
    closing.abort();
    await ended;
    await world.clock.advance(4 * MINUTE_MS);
    expect(count(phone, 'pullCommands')).toBe(5);
  });

  test('notices an outage and its end, without spinning', async () => {
    const { world, phone } = await listening();
    world.api.misbehave({ fail: true });
    await world.clock.advance(5 * MINUTE_MS);
    expect((await phone.status()).offlineSince).not.toBeNull();
    expect(count(phone, 'pullCommands')).toBeLessThan(16);

    world.api.recover();
    await world.clock.advance(MINUTE_MS);
    expect((await phone.status()).offlineSince).toBeNull();
  });

  test('does not spin on a command that cannot finish', async () => {
    const { world, phone } = await listening();
    world.api.misbehave({ route: 'reportCommand', refuse: 'internal' });
    await phone.send('ring');
    await world.clock.advance(MINUTE_MS);
    expect(count(phone, 'pullCommands')).toBeLessThan(40);
    expect(phone.callsTo('system.ring')).toHaveLength(1);
  });
});

test.each([null, 'http://fleet.example.com', 'ftp://localhost', 'fleet.example.com'])(
  'a server address of %s is refused before anything is sent',
  async (serverUrl) => {
    const world = await fakeWorld();
    const line = await world.addLine();
    await expect(world.newPhone({ serverUrl }).enrol(line)).rejects.toThrow('contact your fleet manager');
    expect((await world.manager('listDevices', {})).items).toEqual([]);
  },
);
