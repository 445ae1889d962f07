import { DAY_MS, HOUR_MS, MAX_FIX_BATCH, MINUTE_MS } from '@fdm/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { north } from '../support/readings.ts';
import { seededRuns } from '../support/runs.ts';
import type { NewWorld, TestPhone, World } from '../support/world.ts';

const mishap = fc.record({
  kind: fc.constantFrom(
    ...(['offline', 'offline', 'online', 'serverDown', 'lostReplies', 'kill'] as const),
    ...(['reboot', 'clock', 'satelliteTime', 'diskFull', 'drive'] as const),
  ),
  size: fc.nat(60),
  share: fc.integer({ min: 1, max: 20 }),
});
type Mishap = typeof mishap extends fc.Arbitrary<infer Value> ? Value : never;

const CLOCK_ERRORS = [0, 3 * MINUTE_MS, -10 * MINUTE_MS, HOUR_MS, -5 * HOUR_MS, 400 * DAY_MS, -400 * DAY_MS];

/** One phone's week. It follows the readings that reach the disk, and those that a full buffer pushes out. */
class Week {
  readonly phone: TestPhone;
  /** A reading is known by its longitude, which the sensor's noise makes unique. */
  readonly saved = new Set<number>();
  readonly pushedOut = new Set<number>();
  private held: number[] = [];
  private refusalsLeft = 0;

  constructor(world: World) {
    this.phone = world.newPhone({
      observe: (name, [entries]) => name === 'store.set' && this.noteWrite(entries as Record<string, string>),
      transport: async (request) =>
        this.refusalsLeft-- > 0 ? { status: 503, body: '' } : world.backend.transport(request),
    });
  }

  async endure({ kind, size }: Mishap, ms: number): Promise<void> {
    const { phone } = this;
    const { faults } = phone;
    let requests = 0;
    if (kind === 'offline' || kind === 'online') phone.settings.setAirplaneMode(kind === 'offline');
    if (kind === 'serverDown') this.refusalsLeft = size + 1;
    if (kind === 'lostReplies') faults.loseReply = () => requests++ % (2 + (size % 3)) === 1;
    if (kind === 'kill') faults.killAfterSteps = size;
    if (kind === 'reboot') phone.reboot();
    if (kind === 'clock') phone.settings.setClockError(CLOCK_ERRORS[size % CLOCK_ERRORS.length]!);
    if (kind === 'satelliteTime') faults.satelliteTime = !faults.satelliteTime;
    if (kind === 'diskFull') faults.storageFull = true;
    if (kind === 'drive') phone.travel([north(size * 1000)], 4);
    await phone.world.clock.advance(ms);

    delete faults.loseReply;
    delete faults.killAfterSteps;
    delete faults.storageFull;
    if (phone.state.awaitingFirstUnlock) phone.enterPin('1234');
    phone.forgetCalls();
  }

  async end(): Promise<void> {
    this.refusalsLeft = 0;
    this.phone.moveTo(this.phone.state.position);
    await this.phone.goOnline();
    await this.phone.world.clock.advance(30 * MINUTE_MS);
  }

  private noteWrite({ 'agent/fixes': json }: Record<string, string>): void {
    if (!json || this.phone.faults.storageFull) return;
    const held = [...json.matchAll(/"lng":([^,]+)/g)].map(([, lng]) => Number(lng));
    const added = held.filter((lng) => !this.saved.has(lng));
    const overflow = Math.max(0, this.held.length + added.length - MAX_FIX_BATCH);
    for (const lng of this.held.slice(0, overflow)) this.pushedOut.add(lng);
    for (const lng of added) this.saved.add(lng);
    this.held = held;
  }
}

export function weekSuite(newWorld: NewWorld, numRuns: number): void {
  test('a week of outages, lost replies, kills, reboots and clock changes stores each buffered fix once', async () => {
    const property = fc.asyncProperty(fc.array(mishap, { minLength: 25, maxLength: 40 }), async (mishaps) => {
      const world = await newWorld();
      const week = new Week(world);
      const { phone, saved, pushedOut } = week;
      await phone.enrol(await world.addLine());
      const start = world.clock.now();
      const shares = mishaps.reduce((sum, { share }) => sum + share, 0);
      for (const each of mishaps) await week.endure(each, Math.round((7 * DAY_MS * each.share) / shares));
      await week.end();

      const trail = await phone.trail();
      const stored = new Set(trail.map(({ lng }) => lng));
      const missing = [...saved].filter((lng) => !stored.has(lng));
      expect(saved.size).toBeGreaterThan(100);
      expect(stored.size).toBe(trail.length);
      expect(missing.filter((lng) => !pushedOut.has(lng))).toEqual([]);
      expect(Date.parse(trail[0]!.takenAt)).toBeGreaterThanOrEqual(start - MINUTE_MS);

      const { position, droppedFixes } = await phone.detail();
      expect(position?.lng).toBe(phone.state.lastReading?.lng);
      expect(droppedFixes).toBeGreaterThanOrEqual(missing.length);
      expect((await phone.status()).queuedFixes).toBe(0);
      world.clock.stop();
    });
    await fc.assert(property, { ...seededRuns(numRuns), endOnFailure: true });
  });
}
