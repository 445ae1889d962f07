import { Mutex } from 'async-mutex';
import { PhoneApi } from './api.ts';
import { succeeds } from './async.ts';
import type { PhoneReader } from './phone/reader.ts';
import type { Ports } from './ports.ts';
import type { State } from './storage/schema.ts';
import { saveState } from './storage/state.ts';
import type { Vault } from './storage/vault.ts';

/** What lasts as long as the JavaScript context, whichever enrolment is current. */
export interface Shared {
  ports: Ports;
  vault: Vault;
  phone: PhoneReader;
  /** Enrolling and releasing take turns, or a late release would undo the enrolment that followed it. */
  handover: Mutex;
  /** Tells the screens that something they show has changed. */
  publish(): void;
}

export type Change = (state: State) => Partial<State>;

/** Where a session's first state came from. Storage that could not be read is never written over. */
export type Origin = 'stored' | 'new' | 'unreadable';

/** One enrolment's state and API. Work begun for one enrolment can never write into the next. */
export class Session {
  readonly ports: Ports;
  readonly phone: PhoneReader;
  readonly api: PhoneApi;
  readonly deviceId: string;
  /** What the next JavaScript context would start from. It trails `state` only while writes fail. */
  stored: State | null;
  private ended = false;
  private readonly writes = new Mutex();

  constructor(
    readonly shared: Shared,
    public state: State,
    readonly origin: Origin,
  ) {
    this.ports = shared.ports;
    this.phone = shared.phone;
    this.deviceId = state.deviceId;
    this.stored = origin === 'stored' ? state : null;
    this.api = new PhoneApi(shared.ports, shared.vault, this.deviceId, () => this.now());
  }

  /** Whether the company still controls this phone. */
  get bound(): boolean {
    return !this.ended && (this.state.standing === 'managed' || this.state.standing === 'held');
  }

  get releasing(): boolean {
    return !this.ended && this.state.standing === 'releasing';
  }

  /** With its credential gone a phone could send nothing, and would never hear that it was retired. */
  get collecting(): boolean {
    return this.bound && this.state.deviceState !== 'retired' && !this.shared.vault.lacks(this.deviceId);
  }

  /** The server's time, as well as the phone can tell. */
  now(): number {
    return this.ports.clock.now() + this.state.clockOffsetMs;
  }

  /** Changes are applied one at a time, each to the result of the last. Rejects, unapplied, when not stored. */
  save(change: Change): Promise<void> {
    return this.writes.runExclusive(async () => {
      const next = { ...this.state, ...change(this.state) };
      await this.write(next);
      this.adopt(next);
    });
  }

  /**
   * For work that a full disk must not stop. Says whether the change was stored; if not, it holds in memory
   * until a later write takes it along or the JavaScript context ends.
   */
  note(change: Change): Promise<boolean> {
    return this.writes.runExclusive(async () => {
      if (this.ended) return false;
      const next = { ...this.state, ...change(this.state) };
      const stored = await succeeds(this.ports, 'save', this.write(next));
      this.adopt(next);
      return stored;
    });
  }

  end(): void {
    this.ended = true;
  }

  private async write(next: State): Promise<void> {
    if (this.ended) throw new Error('This enrolment has been replaced');
    if (this.origin === 'unreadable') throw new Error("The phone's storage could not be read");
    await saveState(this.ports.store, next, this.stored);
    this.stored = next;
  }

  private adopt(next: State): void {
    this.state = next;
    this.shared.publish();
  }
}
