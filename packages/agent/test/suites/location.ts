import { DAY_MS, HOUR_MS, isPositionStale, MINUTE_MS, SECOND_MS, type FixUpload } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { expectAscending, north, reading, timesOf } from '../support/readings.ts';
import { TICK_MS, type NewWorld, type TestPhone } from '../support/world.ts';

function uploads(phone: TestPhone): FixUpload[][] {
  const sent = phone.traffic.filter(({ route }) => route === 'uploadFixes');
  return sent.map(({ request }) => (request.body as { fixes: FixUpload[] }).fixes);
}

export function locationSuite(newWorld: NewWorld): void {
  describe('background location', () => {
    test('Background location: 15 minutes with the app closed bring a new fix', async () => {
      const world = await newWorld();
      const phone = await world.addPhone({ allowed: false });
      phone.kill();
      await world.clock.advance(TICK_MS);

      expect(await phone.trail()).toHaveLength(2);
      expect(Date.parse((await phone.detail()).lastFixAt!)).toBe(world.clock.now());
    });

    test('Offline queue: an hour in airplane mode is uploaded in time order', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      const start = world.clock.now();
      phone.settings.setAirplaneMode(true);
      await world.clock.advance(HOUR_MS);
      expect(await phone.status()).toMatchObject({
        offlineSince: start + TICK_MS,
        queuedFixes: 4,
        queuedCheckIns: 1,
      });

      await phone.goOnline();
      expect(uploads(phone).map(timesOf)).toEqual([[1, 2, 3, 4].map((tick) => start + tick * TICK_MS)]);
      expect(await phone.trail()).toHaveLength(5);
      expect(await phone.status()).toMatchObject({ offlineSince: null, queuedFixes: 0, queuedCheckIns: 0 });
    });

    test('an ordinary wake costs two requests and 2 kB of bodies, and a refresh at most hourly', async () => {
      const world = await newWorld();
      const phone = await world.addPhone({ pushToken: null });
      const refreshedAt: number[] = [];
      for (let tick = 0; tick < 24; tick++) {
        phone.forgetCalls();
        await world.clock.advance(TICK_MS);
        const work = phone.traffic.filter(({ route }) => route !== 'refresh');
        if (work.length < phone.traffic.length) refreshedAt.push(world.clock.now());
        const bodies = JSON.stringify(work.map(({ request, reply }) => [request.body, reply?.body]));
        expect(work.map(({ route }) => route)).toEqual(['checkIn', 'uploadFixes']);
        expect(bodies.length).toBeLessThan(2000);
      }
      expect(refreshedAt.length).toBeGreaterThan(1);
      refreshedAt
        .slice(1)
        .forEach((at, index) => expect(at - refreshedAt[index]!).toBeGreaterThanOrEqual(HOUR_MS));
    });

    test('L1: one impossible fix is rejected by itself, and the queue empties', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      await world.clock.advance(3 * MINUTE_MS);
      const now = world.clock.now();
      await phone.agent.recordMovement([
        reading(now - 2 * MINUTE_MS, 300),
        reading(now - MINUTE_MS, 600, { lat: 999 }),
        reading(now, 900),
      ]);

      expect(phone.traffic.at(-1)?.reply?.body).toMatchObject({ accepted: 2, rejected: [{ index: 1 }] });
      expect(await phone.trail()).toHaveLength(3);
      expect((await phone.status()).queuedFixes).toBe(0);
    });

    test('L2: of 501 offline fixes the oldest is dropped and counted, and a lock does not wait for them', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      const start = world.clock.now();
      phone.settings.setAirplaneMode(true);
      await world.clock.advance(10 * MINUTE_MS);
      const readings = Array.from({ length: 501 }, (_, n) =>
        reading(start + (n + 100) * SECOND_MS, (n + 1) * 200),
      );
      await phone.agent.recordMovement(readings);
      await phone.send('lock');
      await phone.goOnline();

      expect(uploads(phone).map(timesOf)).toEqual([readings.slice(1).map(({ timestamp }) => timestamp)]);
      expect(phone.routesCalled.lastIndexOf('reportCommand')).toBeLessThan(
        phone.routesCalled.indexOf('uploadFixes'),
      );
      expect(await phone.detail()).toMatchObject({ locked: true, droppedFixes: 1 });
    });

    test('L3: a batch sent twice and a late older fix leave one row each, and the newest as position', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      const start = world.clock.now();
      phone.settings.setAirplaneMode(true);
      await world.clock.advance(2 * TICK_MS);
      phone.loseNextReply('uploadFixes');
      await phone.goOnline();
      expect((await phone.status()).queuedFixes).toBe(2);

      await phone.agent.wake('manual');
      await phone.agent.recordMovement([reading(start + 5 * MINUTE_MS, 900)]);
      expect(timesOf(await phone.trail())).toEqual(
        [0, 5, 15, 30].map((minutes) => start + minutes * MINUTE_MS),
      );
      expect(Date.parse((await phone.detail()).position!.takenAt)).toBe(start + 2 * TICK_MS);
    });

    test('L4: after a fix dated next year, the next right one is current', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      await phone.agent.recordMovement([reading(world.clock.now() + 365 * DAY_MS, 900)]);
      await world.clock.advance(TICK_MS);

      expect(Date.parse((await phone.detail()).position!.takenAt)).toBe(world.clock.now());
      expect(await phone.status()).toMatchObject({ queuedFixes: 0, lastFixAt: world.clock.now() });
    });

    test.each([365, -365])('L4: a phone whose clock is always %i days out is found', async (days) => {
      const world = await newWorld();
      const phone = world.newPhone();
      phone.settings.setClockError(days * DAY_MS);
      const start = world.clock.now();
      await phone.enrol(await world.addLine());
      await world.clock.advance(TICK_MS);
      expect(timesOf(await phone.trail())).toEqual([start, start + TICK_MS]);
    });

    test.each([9600, 1, -1, -9600])(
      'L4: a clock moved %i h while offline costs no fix and no time',
      async (hours) => {
        const world = await newWorld();
        const phone = await world.addPhone();
        const start = world.clock.now();
        phone.settings.setAirplaneMode(true);
        await world.clock.advance(6 * TICK_MS);
        phone.settings.setClockError(hours * HOUR_MS);
        await world.clock.advance(6 * TICK_MS);
        await phone.goOnline();
        expect(timesOf(await phone.trail())).toEqual(
          Array.from({ length: 13 }, (_, tick) => start + tick * TICK_MS),
        );
      },
    );

    test('L5: 0,0 at 5 m does not move the position', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      const { position } = await phone.detail();
      await world.clock.advance(MINUTE_MS);
      await phone.agent.recordMovement([reading(world.clock.now(), 0, { lat: 0, lng: 0, accuracyM: 5 })]);

      expect((await phone.detail()).position).toEqual(position);
      expect((await phone.status()).lastSentFix?.id).toBe(position!.id);
    });

    test('L6: check-ins go on with no fix, and the position is stale with its cause', async () => {
      const world = await newWorld();
      const phone = await world.addPhone({ mode: 'admin' });
      phone.settings.setLocationSwitch(false);
      await world.clock.advance(2 * HOUR_MS);

      const { position, lastCheckInAt, protection, locationPolicy } = await phone.detail();
      expect(Date.parse(lastCheckInAt!)).toBe(world.clock.now());
      expect(isPositionStale(Date.parse(position!.takenAt), false, world.clock.now())).toBe(true);
      expect([locationPolicy, protection.locate.reason]).toEqual([
        'switched_off',
        'Location disabled by user',
      ]);
    });

    test('a moving phone reports each 200 m, and its ticks still come', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      phone.travel([north(1500)], 5);
      await world.clock.advance(TICK_MS);

      const trail = await phone.trail();
      expect(trail.map(({ lat }) => Math.round((lat - north(0).lat) * 1111.95) + 0)).toEqual([
        0, 3, 6, 9, 12, 15, 15,
      ]);
      expectAscending(timesOf(trail));
    });

    test('a faked location is stored, marked, and never the position', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      const { position } = await phone.detail();
      phone.settings.setMockLocation(true);
      await world.clock.advance(MINUTE_MS);

      expect(await phone.command('locate')).toMatchObject({
        state: 'failed',
        error: 'The phone gave a faked location',
      });
      expect((await phone.trail()).at(-1)?.mocked).toBe(true);
      expect((await phone.detail()).position).toEqual(position);
    });
  });
}
