import { Mutex } from 'async-mutex';
import { Routine } from './routine.ts';
import { Session, type Shared } from './session.ts';
import type { State } from './storage/schema.ts';
import { blankState, loadState } from './storage/state.ts';

/** Which enrolment this phone is under, read from storage once in each JavaScript context. */
export class CurrentEnrolment {
  /** Undefined until storage has answered; null on a phone that was never enrolled. */
  routine: Routine | null | undefined;
  private readonly turns = new Mutex();

  constructor(private readonly shared: Shared) {}

  /** Rejects when storage cannot say: a phone is never taken to be unenrolled by mistake. */
  open(): Promise<Routine | null> {
    return this.turns.runExclusive(async () => {
      if (this.routine === undefined) this.routine = await this.load();
      return this.routine;
    });
  }

  async replace(state: State): Promise<void> {
    await this.turns.runExclusive(() => {
      this.routine?.session.end();
      this.routine = new Routine(new Session(this.shared, state, false));
      return this.routine.session.tryUpdate(() => ({}));
    });
  }

  /** The credential decides. With no state to match it, the phone carries on from a blank one. */
  private async load(): Promise<Routine | null> {
    const { ports, vault } = this.shared;
    const { state: saved, fixesOf } = await loadState(ports.store);
    const credential = await vault.read().catch((error: unknown) => {
      if (saved) return null;
      throw error;
    });
    const state =
      credential && credential.deviceId !== saved?.deviceId
        ? { ...blankState(credential), fixes: fixesOf(credential.deviceId) }
        : saved;
    return state && new Routine(new Session(this.shared, state, state === saved));
  }
}
