import { Mutex } from 'async-mutex';
import { Routine } from './routine.ts';
import { Session, type Origin, type Shared } from './session.ts';
import type { State } from './storage/schema.ts';
import { blankState, loadState, type Stored } from './storage/state.ts';

/** Which enrolment this phone is under, read from storage once in each JavaScript context. */
export class CurrentEnrolment {
  /** Undefined until storage has answered; null on a phone that was never enrolled. */
  routine: Routine | null | undefined;
  private readonly turns = new Mutex();

  constructor(private readonly shared: Shared) {}

  /** Rejects when storage cannot say: a phone is never taken to be unenrolled by mistake. */
  open(): Promise<Routine | null> {
    const { store } = this.shared.ports;
    return this.turns.runExclusive(async () => {
      if (this.routine !== undefined && this.routine?.session.origin !== 'unreadable') return this.routine;
      return loadState(store)
        .catch(() => loadState(store))
        .then(
          (stored) => this.resume(stored),
          (error: unknown) => this.routine ?? this.carryOnWithoutStorage(error),
        );
    });
  }

  async replace(state: State): Promise<void> {
    await this.turns.runExclusive(() => this.begin(state, 'new').session.note(() => ({})));
  }

  /** The credential decides. With no state to match it, the phone carries on from a blank one. */
  private async resume({ state, fixesOf }: Stored): Promise<Routine | null> {
    const credential = await this.shared.vault.read().catch((error: unknown) => {
      if (state) return null;
      throw error;
    });
    if (credential && credential.deviceId !== state?.deviceId)
      return this.begin({ ...blankState(credential), fixes: fixesOf(credential.deviceId) }, 'new');
    return (this.routine = state && this.begin(state, 'stored'));
  }

  /** The credential alone is enough to be found, locked and erased. */
  private async carryOnWithoutStorage(error: unknown): Promise<Routine> {
    const credential = await this.shared.vault.read();
    if (!credential) throw error;
    return this.begin(blankState(credential), 'unreadable');
  }

  private begin(state: State, origin: Origin): Routine {
    this.routine?.session.end();
    return (this.routine = new Routine(new Session(this.shared, state, origin)));
  }
}
