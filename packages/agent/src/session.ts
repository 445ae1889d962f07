import { Mutex } from 'async-mutex';
import { PhoneApi } from './api.ts';
import { tolerate } from './async.ts';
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
  /** Tells the screens that something they show has changed. */
  publish(): void;
}

export type Change = (state: State) => Partial<State>;

/** One enrolment's state and API. Work begun for one enrolment can never write into the next. */
export class Session {
  readonly ports: Ports;
  readonly phone: PhoneReader;
  readonly api: PhoneApi;
  readonly deviceId: string;
  private saved: State | null;
  private ended = false;
  private readonly writes = new Mutex();

  constructor(
    readonly shared: Shared,
    private readonly initial: State,
    isSaved: boolean,
  ) {
    this.ports = shared.ports;
    this.phone = shared.phone;
    this.deviceId = initial.deviceId;
    this.saved = isSaved ? initial : null;
    this.api = new PhoneApi(shared.ports, shared.vault, this.deviceId, () => this.now());
  }

  /** Always what storage holds: a change that could not be written never shows here. */
  get state(): State {
    return this.saved ?? this.initial;
  }

  /** Whether the company still controls this phone. */
  get bound(): boolean {
    return !this.ended && (this.state.standing === 'managed' || this.state.standing === 'held');
  }

  get collecting(): boolean {
    return this.bound && this.state.deviceState !== 'retired';
  }

  /** The server's time, as well as the phone can tell. */
  now(): number {
    return this.ports.clock.now() + this.state.clockOffsetMs;
  }

  /** Changes are applied one at a time, each to the result of the last. Rejects when not saved. */
  update(change: Change): Promise<void> {
    return this.writes.runExclusive(async () => {
      if (this.ended) throw new Error('This enrolment has been replaced');
      const next = { ...this.state, ...change(this.state) };
      await saveState(this.ports.store, next, this.saved);
      this.saved = next;
      this.shared.publish();
    });
  }

  /** For where a full disk must not stop the work that follows. Says whether the change was saved. */
  async tryUpdate(change: Change): Promise<boolean> {
    const saved = this.update(change).then(() => true);
    return (await tolerate(this.ports, 'save', saved)) ?? false;
  }

  end(): void {
    this.ended = true;
  }
}
