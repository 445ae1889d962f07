import type { Agent, AgentStatus, Ports } from '@fdm/agent';
import type { Machine } from './android/machine.ts';
import { canRun } from './android/state.ts';
import { JsContext, Killed, type CallObserver } from './context.ts';

/** The app's process. With the app closed, each task gets a new JavaScript context that remembers nothing. */
export class AppProcess {
  private context: JsContext | null = null;
  private readonly listeners = new Set<(status: AgentStatus) => void>();

  constructor(
    private readonly machine: Machine,
    private readonly ports: () => Ports,
    private readonly observe?: CallObserver,
  ) {}

  /** The agent of whichever context is running, so that screens and tests can hold one reference. */
  readonly agent: Agent = {
    refresh: () => this.run((agent) => agent.refresh()),
    subscribe: (listener) => {
      if (this.listeners.size === 0) this.context?.agent.subscribe(this.forward);
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
    enrol: (form, submit) => {
      // Only the app's own screens enrol, and the first wake outlasts the call.
      this.machine.state.appOpen ||= canRun(this.machine.state);
      return this.run((agent) => agent.enrol(form, submit));
    },
    wake: (reason) => this.runTask((agent) => agent.wake(reason)),
    recordMovement: (readings) => this.runTask((agent) => agent.recordMovement(readings)),
    listen: (signal) => this.runTask((agent) => agent.listen(signal)),
    stopRinging: () => this.run((agent) => agent.stopRinging()),
    locationAccess: (cursor) => this.run((agent) => agent.locationAccess(cursor)),
  };

  /** Resolves when the task ends, is killed, or cannot start. */
  runTask(task: (agent: Agent) => Promise<void>): Promise<void> {
    return this.run(task).catch((error: unknown) => {
      if (!(error instanceof Killed)) throw error;
    });
  }

  endContext(): void {
    this.context?.end();
    this.context = null;
  }

  endContextIfIdle(): void {
    if (this.context?.idle && !this.machine.state.appOpen) this.endContext();
  }

  private async run<T>(task: (agent: Agent) => Promise<T>): Promise<T> {
    if (!canRun(this.machine.state)) throw new Killed();
    if (!this.context) {
      this.context = new JsContext(this.machine, this.ports(), this.observe);
      if (this.listeners.size > 0) this.context.agent.subscribe(this.forward);
    }
    try {
      return await this.context.run(task);
    } finally {
      this.endContextIfIdle();
    }
  }

  private readonly forward = (status: AgentStatus): void => {
    for (const listener of this.listeners) listener(status);
  };
}
