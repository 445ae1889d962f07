import type { Agent, Ports, Prompts } from '@fdm/agent';
import { CURRENT_RELEASE, type Point } from '@fdm/contract';
import { clearLockByHand } from './android/admin.ts';
import { LocationService } from './android/location.ts';
import { nativeWake, phoneTime, type Faults, type Machine } from './android/machine.ts';
import { SystemPrompts, type Choice, type Holder } from './android/prompts.ts';
import { Radio } from './android/radio.ts';
import { screenOf, type Screen } from './android/screen.ts';
import { hardware, notifier, secrets, store } from './android/services.ts';
import { Settings } from './android/settings.ts';
import { canRun, newPhoneState, type PhoneSetup, type PhoneState } from './android/state.ts';
import { nativeModule, type NativeModule } from './android/system.ts';
import type { SimClock } from './clock.ts';
import type { CallObserver } from './context.ts';
import { AppProcess } from './process.ts';
import { seededRandom } from './random.ts';
import { fetchTransport, type SimTransport } from './transport.ts';

export interface PhoneOptions extends Partial<PhoneSetup> {
  clock: SimClock;
  serverUrl: string | null;
  /** By default, `fetch`. */
  transport?: SimTransport;
  /** Its holder has already granted every permission, the battery exemption and the overlay. */
  allowed?: boolean;
  /** Without one, each prompt stays on the screen until `answer` is called. */
  holder?: Holder;
  /** An earlier phone's `state`, to carry on from in a new process. */
  saved?: PhoneState;
  app?: Ports['app'];
  seed?: number;
  observe?: CallObserver;
  warn?: Ports['warn'];
}

/** An Android phone, refusals included, running the real agent. It starts unlocked, with the app closed. */
export class SimulatedPhone {
  readonly state: PhoneState;
  readonly faults: Faults = {};
  readonly agent: Agent;
  readonly prompts: Prompts;
  readonly settings: Settings;
  private readonly machine: Machine;
  private readonly process: AppProcess;
  private readonly native: NativeModule;
  private readonly radio: Radio;
  private readonly location: LocationService;
  private readonly systemPrompts: SystemPrompts;
  private readonly listeners = new Set<() => void>();
  private shown: Screen | null = null;

  constructor(options: PhoneOptions) {
    const { clock, saved } = options;
    this.state = saved
      ? { ...saved, processCount: saved.processCount + 1 }
      : newPhoneState(options, options.allowed ?? false);
    const machine: Machine = {
      state: this.state,
      faults: this.faults,
      clock,
      random: seededRandom(options.seed),
      runTask: (task) => this.process.runTask(task),
      kill: () => this.kill(),
      reboot: () => this.reboot(),
      changed: () => this.changed(),
    };
    this.machine = machine;
    this.native = nativeModule(machine);
    this.radio = new Radio(machine, options.transport ?? fetchTransport);
    this.location = new LocationService(machine);
    this.settings = new Settings(machine, this.radio.dropConnections);
    this.prompts = this.systemPrompts = new SystemPrompts(machine, this.settings, options.holder);
    const ports = (): Ports => ({
      serverUrl: async () => this.state.extras.serverUrl ?? options.serverUrl,
      app: options.app ?? { version: '0.1.0', release: CURRENT_RELEASE },
      clock: {
        ...machine.random,
        now: () => phoneTime(machine),
        sleep: (ms, signal) => clock.sleep(ms, signal),
      },
      store: store(machine),
      secrets: secrets(machine),
      transport: this.radio.transport,
      locator: this.location,
      notifier: notifier(machine),
      system: this.native.system,
      hardware: hardware(machine),
      warn: options.warn,
    });
    this.process = new AppProcess(machine, ports, options.observe);
    this.agent = this.process.agent;
  }

  /** The same object until something changes. */
  get screen(): Screen {
    this.shown ??= screenOf(this.state, this.systemPrompts.showing);
    return this.shown;
  }

  /** Calls `listener` when the screen or the state may have changed. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  answer(choice: Choice): void {
    this.systemPrompts.answer(choice);
  }

  /** Brings the app to the front, if the phone allows. Waking the agent and listening are its screens' job. */
  openApp(): boolean {
    const { lockScreen, overlay } = this.screen;
    if (!canRun(this.state) || lockScreen || overlay) return false;
    Object.assign(this.state, { appOpen: true, dozing: false });
    this.changed();
    return true;
  }

  closeApp(): void {
    this.state.appOpen = false;
    this.process.endContextIfIdle();
    this.changed();
  }

  /** Process death. The alarm, the lock and the movement watch outlive it. */
  kill(): void {
    this.process.endContext();
    this.radio.dropConnections();
    this.state.processCount++;
    this.systemPrompts.answer('back');
    this.closeApp();
  }

  /** With a PIN set, nothing but the lock comes back until someone enters it. */
  reboot(): void {
    const { state } = this;
    this.kill();
    state.awaitingFirstUnlock = state.keyguardShowing = state.pin !== null;
    state.notifications = [];
    this.native.boot();
    this.changed();
    nativeWake(this.machine);
  }

  /** Says whether the PIN was right. It clears our lock along with the system's. */
  enterPin(pin: string): boolean {
    const { state } = this;
    if (pin !== state.pin) return false;
    const wakes = state.awaitingFirstUnlock || state.lock !== null;
    state.awaitingFirstUnlock = state.keyguardShowing = false;
    if (state.lock?.pinSet) clearLockByHand(state);
    this.changed();
    if (wakes) nativeWake(this.machine);
    return true;
  }

  /** Tries to get past the overlay without the PIN, and says whether that worked. */
  leaveOverlay(): boolean {
    const { overlay } = this.screen;
    if (!overlay || !this.state.lock || (overlay.held && !overlay.dismissible)) return false;
    this.state.lock.overlayLeft = true;
    if (overlay.dismissible) {
      clearLockByHand(this.state);
      nativeWake(this.machine);
    }
    this.changed();
    return true;
  }

  moveTo(position: Point): void {
    this.location.moveTo(position);
  }

  /** Follows `route` as time passes. */
  travel(route: Point[], speedMps: number): void {
    this.location.travel(route, speedMps);
  }

  /** A high-priority push, which gets through Doze. One sent to an offline phone is lost. */
  async push(): Promise<void> {
    if (!this.state.airplaneMode) await this.agent.wake('push');
  }

  private changed(): void {
    this.shown = null;
    for (const listener of this.listeners) listener();
  }
}
