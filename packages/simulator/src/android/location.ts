import type { Locator, Reading } from '@fdm/agent';
import { distanceM, EARTH_RADIUS_M, MINUTE_MS, SECOND_MS, type Point } from '@fdm/contract';
import { forever, phoneTime, type Machine } from './machine.ts';
import { hasBackgroundLocation } from './policy.ts';
import { canRun, refuse } from './state.ts';

const DEGREES_PER_M = 180 / (Math.PI * EARTH_RADIUS_M);
const ACCURACY_M = { high: 8, balanced: 25, approximate: 2000 };

/** Where the phone really is, and what its fused provider makes of that. */
export class LocationService implements Locator {
  private cancelTravel = (): void => undefined;
  private cancelRecheck = (): void => undefined;

  constructor(private readonly machine: Machine) {}

  readonly current = async (accuracy: 'balanced' | 'high'): Promise<Reading> => {
    const { state, faults } = this.machine;
    if (!state.granted.coarseLocation) refuse('Not authorized to use location services');
    if (faults.fix === 'hangs') return forever();
    if (faults.fix === 'fails' || !this.isAvailable()) throw new Error('Current location is unavailable');
    return this.sense(accuracy);
  };

  readonly lastKnown = async (maxAgeMs: number): Promise<Reading | null> => {
    const { lastReading } = this.machine.state;
    if (!lastReading || !this.isAvailable()) return null;
    return phoneTime(this.machine) - lastReading.timestamp <= maxAgeMs ? lastReading : null;
  };

  readonly watchMovement = async (distance: number): Promise<void> => {
    const { state, faults } = this.machine;
    if (faults.watchRejections) {
      faults.watchRejections--;
      throw new Error('NullPointerException');
    }
    if (!hasBackgroundLocation(state)) refuse('Not authorized to use background location services');
    state.watch = { distanceM: distance, placed: state.locationOn, last: state.watch?.last ?? null };
  };

  readonly stopWatching = async (): Promise<void> => {
    this.machine.state.watch = null;
  };

  moveTo(position: Point): void {
    this.cancelTravel();
    this.place(position);
  }

  /** Sets off along `route` as time passes, in steps of a minute. */
  travel(route: Point[], speedMps: number): void {
    this.cancelTravel();
    this.cancelTravel = this.machine.clock.schedule(MINUTE_MS, () => {
      let here = this.machine.state.position;
      let leftM = speedMps * (MINUTE_MS / SECOND_MS);
      const ahead = [...route];
      for (let next = ahead[0]; next && leftM > 0; next = ahead[0]) {
        const legM = distanceM(here, next);
        const share = legM > leftM ? leftM / legM : 1;
        here = {
          lat: here.lat + (next.lat - here.lat) * share,
          lng: here.lng + (next.lng - here.lng) * share,
        };
        leftM -= legM;
        if (share === 1) ahead.shift();
      }
      this.place(here);
      if (ahead.length > 0) this.travel(ahead, speedMps);
    });
  }

  private place(position: Point): void {
    Object.assign(this.machine.state, { position, dozing: false });
    this.machine.changed();
    this.reportMovement();
  }

  /** Android wants both the distance and a minute since its last report. */
  private reportMovement(): void {
    const { machine } = this;
    const { watch, position, lastReading } = machine.state;
    this.cancelRecheck();
    if (!watch?.placed || machine.faults.watchSilent || !this.isAvailable() || !canRun(machine.state)) return;
    const from = watch.last ?? lastReading;
    if (from && distanceM(from, position) < watch.distanceM) {
      watch.last = from;
      return;
    }
    const sinceMs = watch.last ? this.readingTime() - watch.last.timestamp : Infinity;
    if (sinceMs >= 0 && sinceMs < MINUTE_MS) {
      this.cancelRecheck = machine.clock.schedule(MINUTE_MS - sinceMs, () => this.reportMovement());
      return;
    }
    const reading = this.sense('balanced');
    watch.last = reading;
    void machine.runTask((agent) => agent.recordMovement([reading]));
  }

  private isAvailable(): boolean {
    const { state } = this.machine;
    return (
      state.locationOn && state.granted.coarseLocation && (state.appOpen || hasBackgroundLocation(state))
    );
  }

  private readingTime(): number {
    return this.machine.faults.satelliteTime ? this.machine.clock.now() : phoneTime(this.machine);
  }

  private sense(accuracy: 'balanced' | 'high'): Reading {
    const { state, random } = this.machine;
    const accuracyM = ACCURACY_M[state.granted.fineLocation ? accuracy : 'approximate'];
    const noise = (): number => (random.random() - 0.5) * accuracyM * DEGREES_PER_M * 0.5;
    state.lastReading = {
      lat: state.position.lat + noise(),
      lng: state.position.lng + noise(),
      accuracyM,
      timestamp: this.readingTime(),
      mocked: state.mockLocation,
    };
    return state.lastReading;
  }
}
