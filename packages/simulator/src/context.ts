import { createAgent, type Agent, type Ports } from '@fdm/agent';
import { forever, type Machine } from './android/machine.ts';

/** Told of each call that the agent makes, such as `system.lock`, just before it takes effect. */
export type CallObserver = (name: string, args: unknown[]) => void;

type AsyncCall = (...args: unknown[]) => Promise<unknown>;

/** One JavaScript context. Once it has ended, its code never gets past another `await` on the phone. */
export class JsContext {
  readonly agent: Agent;
  private alive = true;
  private readonly tasks = new Set<() => void>();

  constructor(
    private readonly machine: Machine,
    ports: Ports,
    private readonly observe?: CallObserver,
  ) {
    const guardAll = <Port extends object>(name: string, port: Port): Port =>
      Object.fromEntries(
        Object.entries(port).map(([key, value]) => [key, this.guard(`${name}.${key}`, value as AsyncCall)]),
      ) as Port;
    const { current, lastKnown, watchMovement, stopWatching } = ports.locator;
    this.agent = createAgent({
      ...ports,
      clock: {
        ...ports.clock,
        sleep: (ms, signal) => ports.clock.sleep(ms, signal).then(() => (this.alive ? undefined : forever())),
      },
      transport: this.guard('transport', ports.transport as AsyncCall) as Ports['transport'],
      store: guardAll('store', ports.store),
      secrets: guardAll('secrets', ports.secrets),
      locator: guardAll('locator', { current, lastKnown, watchMovement, stopWatching }),
      notifier: guardAll('notifier', ports.notifier),
      system: guardAll('system', ports.system),
    });
  }

  get idle(): boolean {
    return this.tasks.size === 0;
  }

  /** Rejects if the context ends first, where on a phone the caller would have died with it. */
  async run<T>(task: (agent: Agent) => Promise<T>): Promise<T> {
    let abandon = (): void => undefined;
    const abandoned = new Promise<never>((_, reject) => (abandon = () => reject(new Killed())));
    this.tasks.add(abandon);
    try {
      return await Promise.race([task(this.agent), abandoned]);
    } finally {
      this.tasks.delete(abandon);
    }
  }

  end(): void {
    this.alive = false;
    for (const abandon of this.tasks) abandon();
  }

  private guard(name: string, call: AsyncCall): AsyncCall {
    return async (...args) => {
      if (!this.survivesStep()) return forever();
      this.observe?.(name, args);
      try {
        return await call(...args);
      } finally {
        if (!/read|get|Extras/.test(name)) this.machine.changed();
        if (!this.survivesStep()) await forever();
      }
    };
  }

  private survivesStep(): boolean {
    const { faults } = this.machine;
    if (this.alive && faults.killAfterSteps !== undefined && --faults.killAfterSteps < 0) {
      delete faults.killAfterSteps;
      this.machine.kill();
    }
    return this.alive;
  }
}

export class Killed extends Error {
  constructor() {
    super('The app is not running');
  }
}
