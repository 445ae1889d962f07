import { ApiError, DAY_MS, isFinished, MINUTE_MS, movesForward, type Command } from '@fdm/contract';
import type { LockPlan } from '@fdm/agent';
import fc from 'fast-check';
import { expect, test } from 'vitest';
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
    case 'awayForEightDays':
      phone.reboot();
      return clock.advance(8 * DAY_MS);
  }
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

  /** A lock that the server has ended must not take hold afterwards. */
  checkNewLocks(before: Command[], callsBefore: number): void {
    for (const [plan] of this.phone.callsTo('system.lock').slice(callsBefore)) {
      const known = before.find(({ id }) => id === (plan as LockPlan).commandId);
      expect(isFinished(known?.state ?? 'queued')).toBe(false);
    }
  }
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
        await perform(phone, step).catch((error: unknown) => {
          if (!(error instanceof ApiError) || error.code !== 'device_erasing') throw error;
        });
        await world.clock.settle();
        model.checkNewLocks(history, locksBefore);
        history = await model.check();
      }

      delete phone.faults.killAfterSteps;
      delete phone.faults.loseReply;
      if (phone.state.awaitingFirstUnlock) phone.enterPin('1234');
      await phone.goOnline();
      await phone.wakeByPush();
      // An erased phone cannot finish what it had, so those commands end by running out of time.
      await world.clock.advance(phone.screen.erased ? 8 * DAY_MS : 2 * MINUTE_MS);
      expect((await model.check()).filter(({ state }) => !isFinished(state))).toEqual([]);

      const { locked, state } = await phone.detail();
      if (state === 'wiped') expect(phone.screen.erased).toBe('device');
      if (locked && !phone.screen.erased) expect(phone.state.lock).not.toBeNull();
      world.clock.stop();
    });
    await fc.assert(property, { seed: 20270106, numRuns });
  });
}
