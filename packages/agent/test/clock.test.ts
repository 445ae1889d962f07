import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { north, timesOf } from './support/readings.ts';
import { fakeWorld, TICK_MS } from './support/world.ts';

describe.each([9600, 1, -1, -9600])('with readings in satellite time, and a clock %i h out', (hours) => {
  test('a lost phone is located, and followed as it moves', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.faults.satelliteTime = true;
    phone.settings.setClockError(hours * HOUR_MS);
    await world.clock.advance(5 * MINUTE_MS);
    await phone.markLost();
    await phone.wakeByPush();
    expect(Date.parse((await phone.detail()).position!.takenAt)).toBe(world.clock.now());

    await world.clock.advance(MINUTE_MS);
    phone.moveTo(north(900));
    await world.clock.settle();
    expect(Date.parse((await phone.detail()).position!.takenAt)).toBe(world.clock.now());
  });

  test('a change made offline costs no fix and no time', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    const start = world.clock.now();
    phone.faults.satelliteTime = true;
    phone.settings.setAirplaneMode(true);
    await world.clock.advance(6 * TICK_MS);
    phone.settings.setClockError(hours * HOUR_MS);
    await world.clock.advance(TICK_MS + 5 * MINUTE_MS);
    phone.moveTo(north(900));
    await world.clock.advance(10 * MINUTE_MS);
    await phone.goOnline();

    const minutes = [0, 15, 30, 45, 60, 75, 90, 105, 110, 120];
    expect(timesOf(await phone.trail())).toEqual(minutes.map((minute) => start + minute * MINUTE_MS));
  });
});

test('a movement in satellite time keeps its time between two changes of the clock', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  phone.faults.satelliteTime = true;
  phone.settings.setAirplaneMode(true);
  phone.settings.setClockError(400 * DAY_MS);
  await world.clock.advance(20 * MINUTE_MS);
  const movedAt = world.clock.now();
  phone.moveTo(north(900));
  await world.clock.settle();
  phone.settings.setClockError(0);
  await world.clock.advance(TICK_MS);
  await phone.goOnline();
  expect(timesOf(await phone.trail())).toContain(movedAt);
});

test('an erase goes ahead though the clock leaps forward just as it arrives', async () => {
  const phone = await (
    await fakeWorld()
  ).addPhone({
    observe: (name) => name === 'notifier.show' && phone.settings.setClockError(400 * DAY_MS),
  });
  await phone.command('erase');
  expect(phone.screen.erased).toBe('device');
});

test('an unlock dated by a server whose clock ran ahead does not block the locks after it', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  const unlock = await phone.send('unlock');
  const issuedAt = new Date(world.clock.now() + DAY_MS).toISOString();
  const body = { items: [{ ...unlock, issuedAt }], nextCursor: null, serverTime: issuedAt };
  world.api.misbehave({ route: 'pullCommands', reply: { status: 200, body }, times: 1 });
  await phone.wakeByPush();
  expect((await phone.latest(unlock)).state).toBe('done');

  expect((await phone.command('lock')).state).toBe('done');
});
