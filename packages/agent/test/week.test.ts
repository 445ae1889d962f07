import { DAY_MS, HOUR_MS, MAX_FIX_BATCH, MINUTE_MS } from '@fdm/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { north } from './support/readings.ts';
import { fakeWorld, type TestPhone } from './support/world.ts';

const mishap = fc.record({
  kind: fc.constantFrom(
    'offline',
    'offline',
    'online',
    'serverDown',
    'lostReplies',
    'kill',
    'reboot',
    'clock',
    'drive',
  ),
  size: fc.nat(60),
  share: fc.integer({ min: 1, max: 20 }),
});
const CLOCK_ERRORS = [0, 3 * MINUTE_MS, -10 * MINUTE_MS, HOUR_MS, -5 * HOUR_MS, 400 * DAY_MS, -400 * DAY_MS];

/** Follows the readings that reach the phone's disk, and those that leave it without having been sent. */
class BufferWatch {
  readonly saved = new Set<number>();
  readonly pushedOut = new Set<number>();
  private held: number[] = [];

  /** A reading is known by its longitude, which the sensor's noise makes unique. */
  observe = (name: string, [entries]: unknown[]): void => {
    const json = name === 'store.set' && (entries as Record<string, string>)['agent/fixes'];
    if (!json) return;
    const held = [...json.matchAll(/"lng":([^,]+)/g)].map(([, lng]) => Number(lng));
    const added = held.filter((lng) => !this.saved.has(lng));
    const overflow = Math.max(0, this.held.length + added.length - MAX_FIX_BATCH);
    for (const lng of this.held.slice(0, overflow)) this.pushedOut.add(lng);
    for (const lng of added) this.saved.add(lng);
    this.held = held;
  };
}

function calm(phone: TestPhone): void {
  delete phone.faults.loseReply;
  delete phone.faults.killAfterSteps;
  if (phone.state.awaitingFirstUnlock) phone.enterPin('1234');
}

test('a week of outages, lost replies, kills, reboots and clock changes stores each buffered fix once', async () => {
  let overflowed = false;
  const week = fc.asyncProperty(fc.array(mishap, { minLength: 25, maxLength: 40 }), async (mishaps) => {
    const world = await fakeWorld();
    const buffer = new BufferWatch();
    const phone = await world.addPhone({ observe: buffer.observe });
    const start = world.clock.now();
    const shares = mishaps.reduce((sum, { share }) => sum + share, 0);

    for (const { kind, size, share } of mishaps) {
      let requests = 0;
      if (kind === 'offline' || kind === 'online') phone.settings.setAirplaneMode(kind === 'offline');
      if (kind === 'serverDown') world.api.misbehave({ refuse: 'unavailable', times: size + 1 });
      if (kind === 'lostReplies') phone.faults.loseReply = () => requests++ % (2 + (size % 3)) === 1;
      if (kind === 'kill') phone.faults.killAfterSteps = size;
      if (kind === 'reboot') phone.reboot();
      if (kind === 'clock') phone.settings.setClockError(CLOCK_ERRORS[size % CLOCK_ERRORS.length]!);
      if (kind === 'drive') phone.travel([north(size * 1000)], 4);
      await world.clock.advance(Math.round((7 * DAY_MS * share) / shares));
      calm(phone);
      phone.forgetCalls();
    }
    world.api.recover();
    await phone.goOnline();
    await phone.agent.wake('manual');

    const trail = await phone.trail();
    const stored = new Set(trail.map(({ lng }) => lng));
    expect(stored.size).toBe(trail.length);
    expect([...buffer.saved].filter((lng) => !stored.has(lng) && !buffer.pushedOut.has(lng))).toEqual([]);
    expect(trail.length).toBeGreaterThan(300);
    expect(Date.parse(trail[0]!.takenAt)).toBeGreaterThanOrEqual(start - MINUTE_MS);
    expect((await phone.status()).queuedFixes).toBe(0);
    overflowed ||= buffer.pushedOut.size > 0;
    world.clock.stop();
  });
  await fc.assert(week, { seed: 20270106, numRuns: Number(process.env.RUNS ?? 4), endOnFailure: true });
  console.log(overflowed);
});
