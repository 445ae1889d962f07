import type { Permission } from '@fdm/agent';
import { nativeWake, type Machine } from './machine.ts';
import { upgradeAndroid } from './policy.ts';
import { isProfile, type PhoneState } from './state.ts';

export const LOCATION_ACCESS = ['always', 'while_in_use', 'approximate', 'denied'] as const;
export type LocationAccess = (typeof LOCATION_ACCESS)[number];

/** What the holder can change. Each says whether Android allowed it. */
export class Settings {
  constructor(
    private readonly machine: Machine,
    private readonly dropConnections: () => void,
  ) {}

  /** `approximate` is allowed all the time. */
  setLocationAccess(access: LocationAccess): boolean {
    const { apiLevel } = this.machine.state;
    if ((access === 'approximate' && apiLevel < 31) || (access === 'while_in_use' && apiLevel < 29))
      return false;
    return this.setPermissions({
      coarseLocation: access !== 'denied',
      fineLocation: access === 'always' || access === 'while_in_use',
      backgroundLocation: access === 'always' || access === 'approximate',
    });
  }

  setPermissions(wanted: Partial<Record<Permission, boolean>>): boolean {
    const { granted, enforced } = this.machine.state;
    const names = Object.keys(wanted) as Permission[];
    if (names.some((name) => enforced[name] && granted[name] !== wanted[name])) return false;
    return this.change({ granted: { ...granted, ...wanted } });
  }

  setLocationSwitch(locationOn: boolean): boolean {
    return !this.machine.state.enforced.locationSwitchFrozen && this.change({ locationOn });
  }

  /** Only plain device admin has a switch. */
  setAdmin(on: boolean): boolean {
    const { mode } = this.machine.state;
    if (mode !== 'admin' && mode !== 'unmanaged') return false;
    this.change({ mode: on ? 'admin' : 'unmanaged' });
    nativeWake(this.machine);
    return true;
  }

  setPin(pin: string | null): boolean {
    const { keyguardShowing, lock } = this.machine.state;
    return !keyguardShowing && !lock?.shownAs.includes('held_overlay') && this.change({ pin });
  }

  setBatteryUnrestricted(batteryUnrestricted: boolean): boolean {
    return this.change({ batteryUnrestricted });
  }

  setOverlayAllowed(overlayAllowed: boolean): boolean {
    return this.change({ overlayAllowed });
  }

  setAirplaneMode(airplaneMode: boolean): boolean {
    if (airplaneMode === this.machine.state.airplaneMode) return true;
    this.change({ airplaneMode });
    if (airplaneMode) this.dropConnections();
    else nativeWake(this.machine);
    return true;
  }

  setProfilePaused(profilePaused: boolean): boolean {
    if (!isProfile(this.machine.state)) return false;
    if (profilePaused) this.machine.kill();
    this.change({ profilePaused });
    nativeWake(this.machine);
    return true;
  }

  /** Leaves the phone still, with its screen off, or picks it up again. */
  setDozing(dozing: boolean): boolean {
    return this.change({ dozing });
  }

  /** How far the phone's clock is ahead of the true time. */
  setClockError(clockErrorMs: number): boolean {
    return this.change({ clockErrorMs });
  }

  setMockLocation(mockLocation: boolean): boolean {
    return this.change({ mockLocation });
  }

  /** `alarmsBlocked` is Do Not Disturb with alarms left out of its exceptions. */
  setSound(sound: Partial<Pick<PhoneState, 'alarmVolumePct' | 'alarmsBlocked'>>): boolean {
    return this.change(sound);
  }

  /** Ends with a restart, as an update does. */
  upgradeAndroid(apiLevel: number): boolean {
    if (apiLevel <= this.machine.state.apiLevel) return false;
    upgradeAndroid(this.machine.state, apiLevel);
    this.machine.reboot();
    return true;
  }

  private change(change: Partial<PhoneState>): true {
    const { machine } = this;
    Object.assign(machine.state, change);
    machine.changed();
    // An open app reads the phone again when its user comes back from Settings.
    if (machine.state.appOpen)
      void machine.runTask((agent) =>
        agent.refresh().then(
          () => undefined,
          () => undefined,
        ),
      );
    return true;
  }
}
