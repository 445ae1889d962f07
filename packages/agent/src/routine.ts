import { MAX_FIX_BATCH, type CheckInReply } from '@fdm/contract';
import { Mutex } from 'async-mutex';
import { coalesce, SYSTEM_CALL_MS, tolerate, within } from './async.ts';
import { mustWait, type Urgency } from './backoff.ts';
import { CheckIns } from './check-in.ts';
import { pullCommands } from './commands/pull.ts';
import { CommandRunner } from './commands/runner.ts';
import { uploadInventory } from './inventory.ts';
import { bufferReadings } from './location/buffer.ts';
import { isVouchedFor } from './location/clock-sync.ts';
import { keepWatching, sampleIfDue } from './location/sampler.ts';
import { uploadFixes } from './location/upload.ts';
import type { Reading, SystemFacts } from './ports.ts';
import { beginRelease, finishRelease } from './release.ts';
import type { Session } from './session.ts';
import type { WakeReason } from './types.ts';

type Cause = WakeReason | 'movement';

const URGENCY: Record<Cause, Urgency> = {
  manual: 'urgent',
  push: 'urgent',
  tick: 'routine',
  network: 'routine',
  foreground: 'routine',
  movement: 'frequent',
};

/** A command that cannot finish is offered on every pull, so a wake pulls only so often. */
const COMMAND_ROUNDS = 2;

/** What an enrolled phone does each time it wakes. Each step is guarded by itself, so wakes may overlap. */
export class Routine {
  readonly commands: CommandRunner;
  private readonly checkIns: CheckIns;
  private readonly sampling = new Mutex();
  private readonly watching = new Mutex();
  private readonly inventory = new Mutex();
  private readonly uploadFixes = coalesce(() => uploadFixes(this.session));
  private tickingEveryS: number | null = null;

  constructor(readonly session: Session) {
    this.checkIns = new CheckIns(session);
    this.commands = new CommandRunner(session, this.uploadFixes);
  }

  async wake(cause: Cause): Promise<void> {
    const { session } = this;
    if (!session.bound) return this.finishRelease();
    await this.commands.resumeErase();
    if (cause !== 'movement') await this.tickEvery(session.state.fixIntervalS);

    let reply = await this.checkIn(URGENCY[cause]);
    // A fault in checking in must not put the phone beyond the reach of a lock or an erase.
    let pending = reply ? reply.pendingCommands > 0 : cause === 'push' || this.checkIns.faulted;
    for (let round = 0; pending && round < COMMAND_ROUNDS; round++) {
      const offer = await this.step('pull commands', pullCommands(session));
      if (!offer) break;
      await this.commands.run(offer);
      // The commands have changed the phone's state, and another may have come meanwhile.
      reply = await this.checkIn('urgent');
      pending = reply !== null && reply.pendingCommands > 0;
    }
    if (reply) await this.step('report', this.commands.ledger.sendResults());

    if (!reply?.released) return this.collect(cause, reply);
    if (pending || !session.bound) return;
    await beginRelease(session);
    await this.finishRelease();
  }

  async recordMovement(readings: Reading[]): Promise<void> {
    const { session } = this;
    if (!session.collecting) return session.ports.locator.stopWatching();
    const added = await this.step('buffer', bufferReadings(session, readings, 'watch'));
    await this.watch(await session.phone.read());
    if (!added?.length) return;
    const inTouch = session.state.offlineSince === null && isVouchedFor(session.state, session.now());
    await (inTouch ? this.upload('frequent') : this.wake('movement'));
  }

  private finishRelease(): Promise<void> {
    return this.session.shared.handover.runExclusive(() => finishRelease(this.session));
  }

  /** Null when the server was not reached. The check-in then stays queued. */
  private async checkIn(urgency: Urgency): Promise<CheckInReply | null> {
    const { session } = this;
    if (!session.bound) return null;
    await this.checkIns.add(await session.phone.applyPolicy('enforce'));
    if (mustWait(session.ports.clock, session.state.checkInBackoff, urgency)) return null;
    const reply = await this.checkIns.send();
    if (reply && reply.fixIntervalS !== this.tickingEveryS) await this.tickEvery(reply.fixIntervalS);
    return reply;
  }

  private async collect(cause: Cause, reply: CheckInReply | null): Promise<void> {
    const { session } = this;
    const facts = await session.phone.read();
    await this.watch(facts);
    // A full buffer goes first, so that the new fix does not push out one that could have been saved.
    if (reply && session.state.fixes.length >= MAX_FIX_BATCH) await this.upload(URGENCY[cause]);
    if (cause !== 'movement' && !this.sampling.isLocked())
      await this.step(
        'sample',
        this.sampling.runExclusive(() => sampleIfDue(session, facts, cause)),
      );
    if (!reply) return;
    await this.upload(URGENCY[cause]);
    const busy =
      cause === 'movement' || mustWait(session.ports.clock, session.state.uploadBackoff, 'routine');
    if (reply.inventoryWanted && !busy && !this.inventory.isLocked())
      await this.step(
        'inventory',
        this.inventory.runExclusive(() => uploadInventory(session)),
      );
  }

  private async upload(urgency: Urgency): Promise<void> {
    const { ports, state } = this.session;
    if (mustWait(ports.clock, state.uploadBackoff, urgency)) return;
    await this.step('upload', this.uploadFixes().then(this.commands.ledger.sendResults));
  }

  private async watch(facts: SystemFacts): Promise<void> {
    await this.step(
      'watch',
      this.watching.runExclusive(() => keepWatching(this.session, facts)),
    );
  }

  private async tickEvery(intervalS: number): Promise<void> {
    const { clock, system } = this.session.ports;
    if (!this.session.bound) return;
    this.tickingEveryS = intervalS;
    await this.step('start ticking', within(clock, SYSTEM_CALL_MS, system.startTicking(intervalS)));
  }

  private step<T>(name: string, work: Promise<T>): Promise<T | undefined> {
    return tolerate(this.session.ports, name, work);
  }
}
