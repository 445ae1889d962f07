import type { Command } from '@fdm/contract';
import { Mutex } from 'async-mutex';
import { reasonOf, tolerate } from '../async.ts';
import type { Session } from '../session.ts';
import { keepMessage, ring } from './alerts.ts';
import { erase, isClockInDoubt } from './erase.ts';
import { Ledger } from './ledger.ts';
import { locate } from './locate.ts';
import { lock, LOCK_WITHDRAWN, unlock } from './lock.ts';
import { announce } from './notice.ts';
import { failed, type Outcome } from './outcome.ts';

function changesLock({ type }: Command): boolean {
  return type === 'lock' || type === 'unlock';
}

/** Runs each command once. They run side by side, so that a stuck one holds up no other. */
export class CommandRunner {
  readonly ledger: Ledger;
  private readonly running = new Map<string, Promise<void>>();
  private readonly lockTurns = new Mutex();

  constructor(
    private readonly session: Session,
    private readonly uploadFixes: () => Promise<void>,
  ) {
    this.ledger = new Ledger(session);
  }

  /** Resolves when every command has a result and has been reported as far as the network allows. */
  async run(offer: Command[]): Promise<void> {
    await Promise.all(offer.map((command) => this.runAndReport(command, offer)));
  }

  /** Carries on with an erase that a kill or a restart interrupted. Needs no network. */
  async resumeErase(): Promise<void> {
    const { pendingErase } = this.session.state;
    if (pendingErase && !isClockInDoubt(this.session, pendingErase)) await this.run([pendingErase]);
  }

  private runAndReport(command: Command, offer: Command[]): Promise<void> {
    const { ports } = this.session;
    const work = async (): Promise<void> => {
      const runOnce = (): Promise<void> => this.runOnce(command, offer);
      await (changesLock(command) ? this.lockTurns.runExclusive(runOnce) : runOnce());
      if (this.ledger.find(command.id)?.fixId) await this.uploadFixes();
      await this.ledger.sendResults();
    };
    const run =
      this.running.get(command.id) ??
      tolerate(ports, command.type, work()).finally(() => this.running.delete(command.id));
    this.running.set(command.id, run);
    return run;
  }

  private async runOnce(command: Command, offer: Command[]): Promise<void> {
    const { ledger, session } = this;
    if (!session.bound) return;
    const record = ledger.find(command.id);
    if (record?.report) return record.reported ? ledger.reopen(command.id) : undefined;

    // Started before, and never finished. The others can carry on without doing anything twice.
    if (command.type === 'ring' && (record || command.state === 'executing'))
      return ledger.finish(
        command,
        failed('The app was stopped while starting to ring, so it may not have rung'),
      );

    // The others go ahead unrecorded: a repeat does no harm, and filling the disk must not protect a thief.
    const needsRecord = command.type === 'ring' || command.type === 'message';
    if (!record && !(await ledger.begin(command)) && needsRecord)
      return ledger.finish(command, failed('The phone could not save this command. Its storage may be full'));

    const outcome = await this.execute(command, offer).catch((error: unknown) => failed(reasonOf(error)));
    if (outcome) await ledger.finish(command, outcome);
  }

  private async execute(command: Command, offer: Command[]): Promise<Outcome | null> {
    const { session } = this;
    const later = offer.slice(offer.indexOf(command) + 1);
    if (command.type === 'lock' && later.some(({ type }) => type === 'unlock')) return failed(LOCK_WITHDRAWN);

    const notified = announce(session.ports, command);
    if (command.type !== 'erase') this.ledger.reportExecuting(command.id);
    switch (command.type) {
      case 'lock':
        return lock(session, command, later);
      case 'unlock':
        return unlock(session, command, later);
      case 'locate':
        return locate(session);
      case 'ring':
        return ring(session);
      case 'message':
        return keepMessage(session, command, notified);
      case 'erase':
        await notified;
        return erase(session, command, this.uploadFixes);
    }
  }
}
