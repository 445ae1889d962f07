import { ApiError, DAY_MS, isFinished, MINUTE_MS, movesForward, type Command } from '@fdm/contract';
import type { LockPlan } from '@fdm/agent';
import { seededRandom } from '@fdm/simulator';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seededRuns } from '../support/runs.ts';
import type { NewWorld, TestPhone } from '../support/world.ts';

const just = <Kind extends string>(kind: Kind) => fc.constant({ kind });
const send = fc.record({
  kind: fc.constant('send' as const),
  type: fc.constantFrom('lock', 'lock', 'unlock', 'ring', 'locate', 'message'),
});
const action = fc.oneof(
  { weight: 10, arbitrary: send },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('erase' as const), throws: fc.boolean() }) },
  { weight: 8, arbitrary: just('push') },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('kill' as const), steps: fc.nat(70) }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('loseReply' as const), skip: fc.nat(5) }) },
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('wait' as const), minutes: fc.constantFrom(1, 2, 16) }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('airplane' as const), on: fc.boolean() }) },
  { weight: 2, arbitrary: just('lost') },
  { weight: 2, arbitrary: just('found') },
  { weight: 2, arbitrary: just('pin') },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constant('clock' as const), days: fc.constantFrom(0, 400, -400) }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('disk' as const), full: fc.boolean() }) },
  { weight: 1, arbitrary: just('reboot') },
  { weight: 1, arbitrary: just('retire') },
  { weight: 1, arbitrary: just('awayForEightDays') },
);
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

async function perform(phone: TestPhone, step: Action): Promise<unknown> {
  const { clock } = phone.world;
  switch (step.kind) {
    case 'send':
      return phone.send(step.type, { message: 'Hello' });
    case 'erase':
      phone.faults.wipe = step.throws ? 'throws' : undefined;
      return phone.send('erase');
    case 'push':
      return Promise.all([phone.push(), phone.push()]);
    case 'kill':
      return (phone.faults.killAfterSteps = step.steps);
    case 'loseReply': {
      let { skip } = step;
      return (phone.faults.loseReply = () => skip-- === 0);
    }
    case 'wait':
      return clock.advance(step.minutes * MINUTE_MS);
    case 'airplane':
      return phone.settings.setAirplaneMode(step.on);
    case 'lost':
      return phone.markLost();
    case 'found':
      return phone.markFound();
    case 'pin':
      return phone.enterPin('1234');
    case 'clock':
      return phone.settings.setClockError(step.days * DAY_MS);
    case 'disk':
      return (phone.faults.storageFull = step.full);
    case 'reboot':
      return phone.reboot();
    case 'retire':
      return phone.retire();
    case 'awayForEightDays':
      phone.reboot();
      return clock.advance(8 * DAY_MS);
  }
}

/** The manager's request may be refused, since the actions are random. */
function attempt(phone: TestPhone, step: Action): Promise<unknown> {
  return perform(phone, step).catch((error: unknown) => {
    if (!(error instanceof ApiError && ['device_erasing', 'device_retired'].includes(error.code)))
      throw error;
  });
}

/** What the test knows by itself: what the manager asked for, and what has happened on the phone. */
class Model {
  private readonly locksSeen: string[] = [];
  private readonly endings = new Map<string, Command['state']>();

  constructor(private readonly phone: TestPhone) {
    let inForce: string | undefined;
    phone.subscribe(() => {
      const now = phone.state.lock?.plan.commandId;
      if (now && now !== inForce) this.locksSeen.push(now);
      inForce = now;
    });
  }

  async check(): Promise<Command[]> {
    const { phone } = this;
    const history = await phone.history();
    const ofType = (type: Command['type']) => history.filter((command) => command.type === type);

    for (const { id, type, state, timeline } of history) {
      timeline.slice(1).forEach((step, index) => {
        const from = timeline[index]!.state;
        expect(movesForward(from, step.state) || (type === 'erase' && from === 'done')).toBe(true);
      });
      if (type === 'erase') continue;
      expect(state).toBe(this.endings.get(id) ?? state);
      if (isFinished(state)) this.endings.set(id, state);
    }

    const received = (command: Command) => command.timeline.some(({ state }) => state === 'delivered');
    const rings = phone.callsTo('system.ring').length;
    expect(rings).toBeLessThanOrEqual(ofType('ring').filter(received).length);
    expect(rings).toBeGreaterThanOrEqual(ofType('ring').filter(({ state }) => state === 'done').length);

    // Locks take hold once each, in the order sent, and every one reported done did take hold.
    const lockIds = ofType('lock').map(({ id }) => id);
    expect(this.locksSeen).toEqual(lockIds.filter((id) => this.locksSeen.includes(id)));
    for (const { id, state } of ofType('lock')) if (state === 'done') expect(this.locksSeen).toContain(id);

    if (phone.callsTo('system.wipe').length > 0) expect(ofType('erase').some(received)).toBe(true);
    if (phone.screen.erased) expect(ofType('erase').at(-1)?.error ?? '').not.toMatch(/did not erase/);
    return history;
  }

  /** Once the phone has caught up, what the manager sees is true, and a stolen phone has not got away. */
  async checkOutcome(): Promise<void> {
    const { phone } = this;
    const { locked, erase, retiredAt, held } = await phone.detail();
    const history = await phone.history();
    expect(history.filter(({ state }) => !isFinished(state))).toEqual([]);
    if (erase?.status === 'started') expect(phone.screen.erased).toBe('device');
    if (phone.screen.erased) return;

    // After an unlock that ended without its result, nobody can know, and the phone is shown as unlocked.
    const last = history.findLast(({ type }) => type === 'lock' || type === 'unlock');
    const unknowable =
      history.some(({ type, state }) => type === 'unlock' && state === 'failed') && last?.state === 'failed';
    if (locked || !unknowable) expect(locked).toBe(phone.state.lock !== null);
    expect(phone.state.enforced.uninstallBlocked).toBe(retiredAt === null || held);
    // An erase can be stopped only by Android's refusal, or by seven days of the server's time.
    for (const { type, error, updatedAt, expiresAt } of history)
      if (type === 'erase' && updatedAt < expiresAt) expect(error).toMatch(/did not erase/);
  }

  /** A lock that the server has ended must not take hold afterwards. */
  checkNewLocks(before: Command[], callsBefore: number): void {
    for (const [plan] of this.phone.callsTo('system.lock').slice(callsBefore)) {
      const known = before.find(({ id }) => id === (plan as LockPlan).commandId);
      expect(isFinished(known?.state ?? 'queued')).toBe(false);
    }
  }
}

async function catchUp(phone: TestPhone): Promise<void> {
  delete phone.faults.killAfterSteps;
  delete phone.faults.loseReply;
  delete phone.faults.storageFull;
  if (phone.state.awaitingFirstUnlock) phone.enterPin('1234');
  await phone.goOnline();
  await phone.wakeByPush();
  await phone.world.clock.advance(2 * MINUTE_MS);
  // An erased phone cannot finish what it had, so those commands end by running out of time.
  if (phone.screen.erased) await phone.world.clock.advance(8 * DAY_MS);
}

export function commandModelSuite(newWorld: NewWorld, numRuns: number): void {
  test('random commands, lost replies, kills and time: each runs once, moves forward and ends', async () => {
    const property = fc.asyncProperty(fc.array(action, { minLength: 10, maxLength: 30 }), async (actions) => {
      const world = await newWorld();
      const phone = await world.addPhone();
      const model = new Model(phone);
      let history: Command[] = [];
      for (const step of actions) {
        const locksBefore = phone.callsTo('system.lock').length;
        await attempt(phone, step);
        await world.clock.settle();
        model.checkNewLocks(history, locksBefore);
        history = await model.check();
      }

      await catchUp(phone);
      await model.check();
      await model.checkOutcome();
      world.clock.stop();
    });
    await fc.assert(property, seededRuns(numRuns));
  });
}

/** Needs a backend in memory: real requests cannot be made to overtake each other on a simulated clock. */
export function overtakingSuite(newWorld: NewWorld, numRuns: number): void {
  const steps = fc.array(fc.tuple(action, fc.nat(2500)), { minLength: 15, maxLength: 30 });
  test('the same with slow replies that overtake each other, and the app open', async () => {
    const property = fc.asyncProperty(steps, fc.nat(), async (actions, seed) => {
      const world = await newWorld();
      const { random } = seededRandom(seed);
      let slow = false;
      const delay = () => slow && random() < 0.4 && world.clock.sleep(Math.round(random() * 4500));
      const phone = await world.addPhone({
        async transport(request) {
          await delay();
          const reply = await world.backend.transport(request);
          await delay();
          return reply;
        },
      });
      const model = new Model(phone);
      slow = true;
      for (const [step, pauseMs] of actions) {
        if (!phone.state.appOpen && phone.openApp()) void phone.agent.listen(new AbortController().signal);
        await (step.kind === 'push' ? void phone.push() : attempt(phone, step));
        await world.clock.advance(pauseMs);
      }
      slow = false;
      await catchUp(phone);
      await model.check();
      await model.checkOutcome();
      world.clock.stop();
    });
    await fc.assert(property, seededRuns(numRuns));
  });
}
