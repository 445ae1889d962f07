import type { DeviceSystem, LockPlan, Permission, Reading, WipePlan } from '@fdm/agent';
import type { LockMeans, Point, PolicyControl, ProvisioningExtras } from '@fdm/contract';

/** `admin` is a user's own phone with device admin on; `unmanaged` is the same phone with it off. */
export const PHONE_MODES = [
  'fully_managed',
  'company_profile',
  'personal_profile',
  'admin',
  'unmanaged',
] as const;
export type PhoneMode = (typeof PHONE_MODES)[number];

export const ANDROID_VERSIONS: Record<number, string> = {
  26: '8.0',
  27: '8.1',
  28: '9',
  29: '10',
  30: '11',
  31: '12',
  32: '12L',
  33: '13',
  34: '14',
  35: '15',
  36: '16',
};

export type App = Awaited<ReturnType<DeviceSystem['installedApps']>>[number];

export interface Notice {
  id: string;
  title: string;
  body: string;
}

/** What a phone is given when it is made. */
export interface PhoneSetup {
  mode: PhoneMode;
  apiLevel: number;
  model: string;
  /** Null for a phone with no screen lock. */
  pin: string | null;
  /** A work profile with a PIN of its own, apart from the phone's. */
  workPin: boolean;
  /** The app is installed for a second user or a guest. */
  secondaryUser: boolean;
  position: Point;
  batteryPct: number;
  apps: App[];
  extras: ProvisioningExtras;
  /** Provisioning gave up the power to grant location, which matters from Android 12. */
  sensorOptOut: boolean;
  locationOn: boolean;
  /** Null for a build with no push. */
  pushToken: string | null;
}

/** Everything that outlasts the app's process. Plain JSON, so it can be saved and restored. */
export interface PhoneState extends PhoneSetup {
  granted: Record<Permission, boolean>;
  /** Two refusals stand for "don't ask again". */
  refusals: Record<Permission, number>;
  enforced: Record<Exclude<PolicyControl, 'locationOn'>, boolean>;
  batteryUnrestricted: boolean;
  overlayAllowed: boolean;

  airplaneMode: boolean;
  dozing: boolean;
  profilePaused: boolean;
  clockErrorMs: number;
  mockLocation: boolean;
  alarmVolumePct: number;
  alarmsBlocked: boolean;

  appOpen: boolean;
  keyguardShowing: boolean;
  awaitingFirstUnlock: boolean;
  processCount: number;
  notifications: Notice[];
  ringing: { until: number; volumeBeforePct: number } | null;

  /** `pinSet` is as it was when the lock came: a PIN that a thief sets afterwards proves nothing. */
  lock: { plan: LockPlan; shownAs: LockMeans[]; pinSet: boolean; overlayLeft: boolean } | null;
  unlockedCommandId: string | null;
  pendingWipe: (WipePlan & { savedAt: number }) | null;
  erased: 'device' | 'work_profile' | null;

  tick: { intervalS: number; nextAt: number } | null;
  /** `placed` is false when location was off at the moment of asking: Android then silently does nothing. */
  watch: { distanceM: number; placed: boolean; last: Reading | null } | null;
  lastReading: Reading | null;

  store: Record<string, string>;
  secrets: Record<string, string>;
}

const DEFAULT_SETUP: PhoneSetup = {
  mode: 'fully_managed',
  apiLevel: 34,
  model: 'Pixel 8',
  pin: '1234',
  workPin: false,
  secondaryUser: false,
  position: { lat: 51.5074, lng: -0.1278 },
  batteryPct: 80,
  apps: [
    { packageName: 'com.android.chrome', label: 'Chrome', versionName: '141.0', installedAt: 1.7e12 },
    { packageName: 'com.google.android.apps.maps', label: 'Maps', versionName: '25.40', installedAt: 1.7e12 },
  ],
  extras: {},
  sensorOptOut: false,
  locationOn: true,
  pushToken: null,
};

/** What belongs to one installed copy of the app, as it is before its first start. */
export function freshInstall(
  apiLevel: number,
  allowed = false,
): Pick<
  PhoneState,
  | 'granted'
  | 'refusals'
  | 'enforced'
  | 'batteryUnrestricted'
  | 'overlayAllowed'
  | 'notifications'
  | 'ringing'
  | 'lock'
  | 'unlockedCommandId'
  | 'pendingWipe'
  | 'tick'
  | 'watch'
  | 'store'
  | 'secrets'
> {
  const each = <Value>(value: Value): Record<Permission, Value> => ({
    coarseLocation: value,
    fineLocation: value,
    backgroundLocation: value,
    notifications: value,
  });
  return {
    granted: { ...each(allowed), notifications: allowed || apiLevel < 33 },
    refusals: each(0),
    enforced: {
      ...each(false),
      locationSwitchFrozen: false,
      uninstallBlocked: false,
      userControlDisabled: false,
      pauseLimited: false,
    },
    batteryUnrestricted: allowed,
    overlayAllowed: allowed,
    notifications: [],
    ringing: null,
    lock: null,
    unlockedCommandId: null,
    pendingWipe: null,
    tick: null,
    watch: null,
    store: {},
    secrets: {},
  };
}

export function newPhoneState(given: Partial<PhoneSetup>, allowed: boolean): PhoneState {
  const setup = { ...DEFAULT_SETUP };
  for (const key of Object.keys(setup) as (keyof PhoneSetup)[])
    if (given[key] !== undefined) Object.assign(setup, { [key]: given[key] });
  if (setup.mode === 'company_profile' && setup.apiLevel < 30)
    throw new Error('Company-owned work profiles begin with Android 11');
  return {
    ...setup,
    ...freshInstall(setup.apiLevel, allowed),
    airplaneMode: false,
    dozing: false,
    profilePaused: false,
    clockErrorMs: 0,
    mockLocation: false,
    alarmVolumePct: 50,
    alarmsBlocked: false,
    appOpen: false,
    keyguardShowing: false,
    awaitingFirstUnlock: false,
    processCount: 1,
    erased: null,
    lastReading: null,
  };
}

export function isProfile({ mode }: PhoneState): boolean {
  return mode === 'company_profile' || mode === 'personal_profile';
}

/** Whether any of the app's JavaScript can run. */
export function canRun(state: PhoneState): boolean {
  return !state.erased && !state.awaitingFirstUnlock && !state.profilePaused;
}

/** How Android words a call that the app's role does not allow. */
export function refuse(reason: string): never {
  throw new Error(`SecurityException: ${reason}`);
}
