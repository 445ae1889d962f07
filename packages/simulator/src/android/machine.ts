import type { Agent, HttpRequest } from '@fdm/agent';
import type { PolicyControl } from '@fdm/contract';
import type { SimClock } from '../clock.ts';
import type { Random } from '../random.ts';
import type { PhoneState } from './state.ts';

/** Ways to make the phone misbehave. Counts go down as they are used. */
export interface Faults {
  fix?: 'hangs' | 'fails';
  watchRejections?: number;
  /** The watch says that it has started, and delivers nothing. */
  watchSilent?: boolean;
  /** Readings carry the satellites' time, whatever the phone's clock says. */
  satelliteTime?: boolean;
  storageFull?: boolean;
  /** The database will not open, so reads fail as well as writes. */
  storageBroken?: boolean;
  secretReadFailures?: number;
  pushTokenHangs?: boolean;
  lockHangs?: boolean;
  /** The erase call throws, or the power is cut as it begins. */
  wipe?: 'throws' | 'interrupted';
  refusedControls?: PolicyControl[];
  /** The request reaches the server, and its reply does not come back. */
  loseReply?: (request: HttpRequest) => boolean;
  /** Kills the process at this many steps from now. Each call to the phone is two steps: before it and after. */
  killAfterSteps?: number;
}

/** What the parts of one simulated phone share. */
export interface Machine {
  state: PhoneState;
  faults: Faults;
  clock: SimClock;
  random: Random;
  /** Starts the app's JavaScript if it can run, and gives it a task. */
  runTask(task: (agent: Agent) => Promise<void>): Promise<void>;
  kill(): void;
  reboot(): void;
  /** Tells whoever is drawing the screen. */
  changed(): void;
}

export function phoneTime({ clock, state }: Machine): number {
  return clock.now() + state.clockErrorMs;
}

/** What the native side does at boot, when the network returns, and when admin or the lock changes. */
export function nativeWake(machine: Machine): void {
  const { tick, mode } = machine.state;
  if (tick || (mode !== 'admin' && mode !== 'unmanaged')) void machine.runTask((agent) => agent.wake('tick'));
}

export function forever<T>(): Promise<T> {
  return new Promise(() => undefined);
}
