import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { north, reading, timesOf } from './support/readings.ts';
import { fakeWorld, TICK_MS, type TestPhone } from './support/world.ts';

/** Runs `scenario` once for each step at which the process can be killed, until one runs to its end. */
async function killAtEveryStep(scenario: (arm: (phone: TestPhone) => () => void) => Promise<void>) {
  let steps = 0;
  for (let survived = false; !survived; steps++) {
    await scenario((phone) => {
      phone.faults.killAfterSteps = steps;
      return () => {
        survived = phone.faults.killAfterSteps !== undefined;
        delete phone.faults.killAfterSteps;
      };
    });
  }
  expect(steps).toBeGreaterThan(20);
}

describe('a kill at any await', () => {
  test('during enrolment leaves a phone that is enrolled, or that can repeat the attempt', () =>
    killAtEveryStep(async (arm) => {
      const world = await fakeWorld();
      const phone = world.newPhone({ mode: 'admin' });
      const line = await world.addLine();
      const code = await world.newCode(line);
      const disarm = arm(phone);
      await phone.enrol(line, { code }).catch(() => undefined);
      disarm();

      if (!(await phone.status())) await phone.enrol(line, { code });
      await phone.agent.wake('foreground');
      const { items } = await world.manager('listDevices', {});
      expect(items).toMatchObject([{ id: (await phone.status()).deviceId, state: 'active' }]);
      expect(phone.state.tick).not.toBeNull();
    }));

  test('during a wake loses no fix, and runs no command twice', () =>
    killAtEveryStep(async (arm) => {
      const world = await fakeWorld();
      const phone = await world.addPhone();
      phone.settings.setAirplaneMode(true);
      await world.clock.advance(2 * HOUR_MS);
      for (const type of ['ring', 'message', 'lock'] as const) await phone.send(type, { message: 'Hello' });
      const disarm = arm(phone);
      await phone.goOnline();
      disarm();
      await phone.agent.wake('tick');

      const [ring, message, lock] = await phone.history();
      expect(phone.callsTo('system.ring').length).toBeLessThanOrEqual(1);
      expect(ring?.state).toMatch(phone.screen.ringing ? /done|failed/ : /failed/);
      expect([message?.state, lock?.state, phone.screen.overlay?.held]).toEqual(['done', 'done', true]);
      expect(await phone.trail()).toHaveLength(9);
      expect(await phone.status()).toMatchObject({ queuedFixes: 0, queuedCheckIns: 0, messages: [{}] });
    }));

  test('during an erase never leaves a phone that is shown as wiped and is not', () =>
    killAtEveryStep(async (arm) => {
      const world = await fakeWorld();
      const phone = await world.addPhone();
      const disarm = arm(phone);
      await phone.command('erase');
      disarm();
      phone.settings.setAirplaneMode(true);
      await world.clock.advance(TICK_MS);
      if ((await phone.detail()).state !== 'wiped') await phone.goOnline();
      expect(phone.screen.erased).toBe('device');
    }));

  test('during a release still ends with everything lifted', () =>
    killAtEveryStep(async (arm) => {
      const world = await fakeWorld();
      const phone = await world.addPhone();
      await phone.retire();
      const disarm = arm(phone);
      await phone.wakeByPush();
      disarm();
      await world.clock.advance(TICK_MS);

      expect(Object.values(phone.state.enforced)).not.toContain(true);
      expect([phone.state.tick, phone.state.secrets, (await phone.status()).standing]).toEqual([
        null,
        {},
        'released',
      ]);
    }));
});

describe('with a full disk', () => {
  test('the buffer survives, and a fix that was not saved is not left counted as queued', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.settings.setAirplaneMode(true);
    await world.clock.advance(TICK_MS);
    const before = await phone.status();
    phone.faults.storageFull = true;
    await world.clock.advance(TICK_MS);
    await phone.agent.recordMovement([reading(world.clock.now(), 900)]);
    expect(await phone.status()).toEqual(before);
  });

  test.each([0, 400, -400])('a lost phone is still followed, with its clock %i days out', async (days) => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.faults.storageFull = true;
    phone.settings.setClockError(days * DAY_MS);
    await world.clock.advance(5 * MINUTE_MS);
    const lostAt = world.clock.now();
    await phone.markLost();
    await phone.wakeByPush();
    await world.clock.advance(4 * MINUTE_MS);

    expect((await phone.history()).map(({ state }) => state)).toEqual(['done', 'done']);
    expect(timesOf(await phone.trail()).slice(1)).toEqual([0, 2, 4].map((min) => lostAt + min * MINUTE_MS));
  });

  test('fixes that wait for the clock to be corrected are not sent until that can be saved', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.settings.setAirplaneMode(true);
    phone.settings.setClockError(DAY_MS);
    await world.clock.advance(HOUR_MS);
    phone.faults.storageFull = true;
    await phone.goOnline();
    phone.settings.setClockError(DAY_MS + 30 * SECOND_MS);
    await world.clock.advance(TICK_MS);
    phone.faults.storageFull = false;
    await world.clock.advance(TICK_MS);

    const trail = await phone.trail();
    expect([trail.length, new Set(trail.map(({ id }) => id)).size]).toEqual([7, 7]);
  });

  test('locks that are offered again do not come back after the PIN', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.faults.storageFull = true;
    world.api.misbehave({ route: 'reportCommand', fail: true });
    await phone.send('lock');
    await phone.command('lock');
    world.api.recover();
    phone.enterPin('1234');
    await world.clock.advance(TICK_MS);
    expect([phone.callsTo('system.lock').length, phone.state.lock]).toEqual([2, null]);
  });

  test('an unlock whose result was lost does not undo the lock that came after it', async () => {
    const world = await fakeWorld();
    const unlock = { id: '' };
    let dropped = false;
    const phone = await world.addPhone({
      async transport(request) {
        const isResult = (request.body as { state?: string } | undefined)?.state === 'done';
        if (dropped || !isResult || !request.url.includes(unlock.id)) return world.api.transport(request);
        dropped = true;
        throw new Error('Connection reset');
      },
    });
    phone.faults.storageFull = true;
    unlock.id = (await phone.send('unlock')).id;
    await phone.command('lock');
    await world.clock.advance(TICK_MS);
    expect([dropped, (await phone.detail()).locked, phone.screen.overlay?.held]).toEqual([true, true, true]);
  });

  test('the phone still checks in, locks and erases, and refuses what it could not run just once', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.faults.storageFull = true;
    await world.clock.advance(3 * HOUR_MS);
    expect(Date.parse((await phone.detail()).lastCheckInAt!)).toBe(world.clock.now());

    expect([(await phone.command('ring')).state, phone.screen.ringing]).toEqual(['failed', false]);
    expect((await phone.command('lock')).state).toBe('done');
    await phone.command('erase');
    expect(phone.screen.erased).toBe('device');
  });

  test('enrolment fails before it uses the code', async () => {
    const world = await fakeWorld();
    const phone = world.newPhone();
    phone.faults.storageFull = true;
    await expect(phone.enrol(await world.addLine())).rejects.toThrow('disk is full');
    expect((await world.manager('listDevices', {})).items).toEqual([]);
  });
});

describe('storage', () => {
  test('holds tokens only in the keystore', async () => {
    const phone = await (await fakeWorld()).addPhone();
    const { accessToken, refreshToken } = JSON.parse(Object.values(phone.state.secrets)[0]!);
    phone.state.store = {};
    await phone.agent.wake('tick');
    for (const token of [accessToken, refreshToken])
      expect(JSON.stringify(phone.state.store)).not.toContain(token);
  });

  test('that was deleted leaves a phone that can still be found and locked', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.state.store = {};
    phone.moveTo(north(900));
    await world.clock.advance(TICK_MS);
    expect((await phone.detail()).position?.lat).toBeCloseTo(north(900).lat, 3);
    expect((await phone.command('lock')).state).toBe('done');
  });

  test('that will not open leaves a phone that can be found, locked and erased', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.faults.storageBroken = true;
    await world.clock.advance(TICK_MS);
    expect(Date.parse((await phone.detail()).position!.takenAt)).toBe(world.clock.now());
    expect((await phone.command('lock')).state).toBe('done');
    await phone.command('erase');
    expect(phone.screen.erased).toBe('device');
  });

  test('that opens again in the middle of a wake has lost nothing', async () => {
    const world = await fakeWorld();
    const phone: TestPhone = world.newPhone({
      observe: (name) => name === 'system.readFacts' && delete phone.faults.storageBroken,
    });
    await phone.enrol(await world.addLine());
    phone.settings.setAirplaneMode(true);
    await world.clock.advance(HOUR_MS);
    phone.openApp();
    phone.faults.storageBroken = true;
    await world.clock.advance(TICK_MS);
    expect((await phone.status()).queuedFixes).toBe(4);
  });

  test('with a damaged state record keeps the buffered fixes', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.settings.setAirplaneMode(true);
    await world.clock.advance(HOUR_MS);
    phone.state.store['agent/state'] = '{"version":1,"devi';
    expect((await phone.status()).queuedFixes).toBe(4);
  });

  test('of an enrolled phone is never replaced by a second enrolment', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    await expect(phone.enrol(await world.addLine())).rejects.toThrow('already enrolled');
    expect((await world.manager('listDevices', {})).items).toHaveLength(1);
  });
});
