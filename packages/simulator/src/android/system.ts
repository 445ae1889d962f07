import type { DeviceSystem, WipePlan } from '@fdm/agent';
import { HOUR_MS, SECOND_MS, type LockMeans } from '@fdm/contract';
import { lock, wipe } from './admin.ts';
import { forever, nativeWake, phoneTime, type Machine } from './machine.ts';
import { readFacts, setControl } from './policy.ts';
import { isProfile, refuse } from './state.ts';

/** Without the battery exemption, a dozing phone's alarms wait for a maintenance window. */
const DOZE_WINDOW_MS = 2 * HOUR_MS;

export interface NativeModule {
  system: DeviceSystem;
  /** What happens at boot with no JavaScript, before the first unlock. */
  boot(): void;
}

/** The native module and the Android calls beneath it. */
export function nativeModule(machine: Machine): NativeModule {
  const { state, faults, clock } = machine;
  let cancelTick = (): void => undefined;
  let cancelRing = (): void => undefined;

  function armTick(): void {
    cancelTick();
    if (!state.tick) return;
    cancelTick = clock.schedule(state.tick.nextAt - clock.now(), () => {
      if (!state.tick) return;
      const intervalMs = state.tick.intervalS * SECOND_MS;
      const deferred =
        state.dozing && !state.batteryUnrestricted && clock.now() % DOZE_WINDOW_MS >= intervalMs;
      state.tick.nextAt = clock.now() + intervalMs;
      armTick();
      if (!deferred) nativeWake(machine);
    });
  }

  function stopRinging(): void {
    cancelRing();
    state.alarmVolumePct = state.ringing?.volumeBeforePct ?? state.alarmVolumePct;
    state.ringing = null;
    machine.changed();
  }

  function erase(plan: WipePlan): void {
    if (faults.wipe === 'throws') refuse('Factory reset is not allowed on this phone');
    wipe(state, plan);
    machine.kill();
  }

  const system: DeviceSystem = {
    readFacts: async () => readFacts(state),
    provisioningExtras: async () => state.extras,

    async setControl(control, on) {
      if (faults.refusedControls?.includes(control))
        refuse(`The maker of this phone does not allow ${control}`);
      setControl(state, control, on);
    },

    async startTicking(intervalS) {
      if (state.tick?.intervalS === intervalS) return;
      state.tick = { intervalS, nextAt: clock.now() + intervalS * SECOND_MS };
      armTick();
    },
    async stopTicking() {
      state.tick = null;
    },

    lock: async (plan) => (faults.lockHangs ? forever<LockMeans[]>() : lock(state, plan)),
    async clearLock() {
      state.lock = null;
    },

    async wipe(plan) {
      if (faults.wipe !== 'interrupted') return erase(plan);
      delete faults.wipe;
      state.pendingWipe = { ...plan, savedAt: phoneTime(machine) };
      machine.kill();
    },

    async ring(seconds) {
      stopRinging();
      state.ringing = { until: clock.now() + seconds * SECOND_MS, volumeBeforePct: state.alarmVolumePct };
      if (!state.alarmsBlocked) state.alarmVolumePct = 100;
      cancelRing = clock.schedule(seconds * SECOND_MS, stopRinging);
      return { muted: state.alarmsBlocked };
    },
    stopRinging: async () => stopRinging(),

    // Android lets a plain admin see every app, and a profile only the apps inside it.
    installedApps: async () => (isProfile(state) ? [] : state.apps),
    async removeAdmin() {
      if (state.mode === 'admin') state.mode = 'unmanaged';
    },
  };

  function boot(): void {
    stopRinging();
    const plan = state.pendingWipe;
    state.pendingWipe = null;
    if (state.lock) state.lock.overlayLeft = false;
    if (state.watch) state.watch.placed = state.locationOn;
    const now = phoneTime(machine);
    if (!plan || now < plan.savedAt || now > plan.notAfter) return;
    try {
      erase(plan);
    } catch {
      // The agent tries again after the first unlock, and reports the refusal.
    }
  }

  armTick();
  if (state.ringing) cancelRing = clock.schedule(state.ringing.until - clock.now(), stopRinging);
  return { system, boot };
}
