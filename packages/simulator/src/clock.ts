import { DAY_MS } from '@fdm/contract';

interface Timer {
  at: number;
  fire(): void;
}

export interface ClockOptions {
  /** By default, the real time. */
  start?: number;
  /** Follow real time as well as jumping. Otherwise time stands still between jumps. */
  flowing?: boolean;
  /** Awaited before each jump, to keep a server's clock in step. */
  onJump?(to: number): void | Promise<void>;
}

/** Lets every promise that can settle do so. Browsers slow `setTimeout` down, and lack `setImmediate`. */
function nextTurn(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof setImmediate === 'function') return void setImmediate(resolve);
    const { port1, port2 } = new MessageChannel();
    port1.addEventListener('message', () => {
      port1.close();
      resolve();
    });
    port1.start();
    port2.postMessage(null);
  });
}

/** True time for any number of simulated phones. It never jumps while a real request is on its way. */
export class SimClock {
  private time: number;
  private flowingSince: number | null = null;
  private alarm: ReturnType<typeof setTimeout> | undefined;
  private timers: Timer[] = [];
  private readonly requests = new Set<Promise<unknown>>();

  constructor(private readonly options: ClockOptions = {}) {
    this.time = options.start ?? Date.now();
    if (options.flowing) this.flow();
  }

  readonly now = (): number => this.time + (this.flowingSince === null ? 0 : Date.now() - this.flowingSince);

  /** Follows real time from here on. */
  flow(): void {
    this.flowingSince ??= Date.now();
    this.arm();
  }

  /** Drops every timer, so that nothing on this clock runs again or keeps the process alive. */
  stop(): void {
    this.time = this.now();
    this.flowingSince = null;
    this.timers = [];
    clearTimeout(this.alarm);
  }

  /** Returns a function that cancels the timer. */
  schedule(ms: number, fire: () => void): () => void {
    const timer = { at: this.now() + ms, fire };
    const later = this.timers.findIndex(({ at }) => at > timer.at);
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer);
    this.arm();
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  sleep(ms: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      if (signal?.aborted) return resolve();
      const finish = (): void => {
        cancel();
        signal?.removeEventListener('abort', finish);
        resolve();
      };
      const cancel = this.schedule(ms, finish);
      signal?.addEventListener('abort', finish);
    });
  }

  /** Holds back jumps until work that takes real time has ended. */
  waitFor<T>(request: Promise<T>): Promise<T> {
    this.requests.add(request);
    return request.finally(() => this.requests.delete(request));
  }

  /** Resolves when nothing more can happen without time passing. */
  async settle(): Promise<void> {
    await nextTurn();
    while (this.requests.size > 0) {
      await Promise.allSettled(this.requests);
      await nextTurn();
    }
  }

  /** Jumps ahead, stopping at each timer until the work that it starts has settled. */
  async advance(ms: number): Promise<void> {
    const target = this.now() + ms;
    await this.settle();
    while (this.timers[0] && this.timers[0].at <= target) await this.jumpTo(this.timers[0].at);
    await this.jumpTo(target);
  }

  /** Lets as much time pass as `work` needs. */
  async run<T>(work: Promise<T>): Promise<T> {
    const limit = this.now() + DAY_MS;
    let ended = false;
    const end = (): boolean => (ended = true);
    work.then(end, end);
    await this.settle();
    while (!ended && this.timers[0]) {
      if (this.timers[0].at > limit) throw new Error('The work has not ended after a simulated day');
      await this.jumpTo(this.timers[0].at);
    }
    return work;
  }

  private async jumpTo(to: number): Promise<void> {
    if (to > this.now()) await this.options.onJump?.(to);
    this.time += Math.max(0, to - this.now());
    this.fireDue();
    await this.settle();
  }

  private fireDue(): void {
    while (this.timers[0] && this.timers[0].at <= this.now()) this.timers.shift()?.fire();
    this.arm();
  }

  private arm(): void {
    if (this.flowingSince === null) return;
    clearTimeout(this.alarm);
    const next = this.timers[0];
    if (next) this.alarm = setTimeout(() => this.fireDue(), Math.min(next.at - this.now(), DAY_MS));
  }
}
