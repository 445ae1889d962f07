import type { InstalledApp, LockMeans, PolicyControl, ProvisioningExtras } from '@fdm/contract';

/** Everything the agent knows of the phone. The app supplies the real ones; the simulator its own. */
export interface Ports {
  /** From the build or from provisioning, never from the user. */
  serverUrl(): Promise<string | null>;
  /** The app's version, and the newest platform release that it supports. */
  app: { version: string; release: string };
  clock: Clock;
  store: Store;
  secrets: Secrets;
  transport: Transport;
  locator: Locator;
  notifier: Notifier;
  system: DeviceSystem;
  hardware: Hardware;
  /** Told of each step that failed and was left for a later wake. Never given a token or a position. */
  warn?(step: string, reason: string): void;
}

export interface Clock {
  /** The phone's wall clock, which its holder can change. */
  now(): number;
  /** Resolves after `ms`, or at once when `signal` aborts. */
  sleep(ms: number, signal?: AbortSignal): Promise<void>;
  random(): number;
  uuid(): string;
}

export interface Store {
  get(key: string): Promise<string | null>;
  /** All the entries or none. Rejects when they were not saved. */
  set(entries: Record<string, string>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface Secrets {
  /** Null means that the secret is gone; a rejection means try later. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  token?: string;
  body?: unknown;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpReply {
  status: number;
  /** Parsed if it was JSON. A captive portal can answer 200 with anything. */
  body: unknown;
  retryAfterS?: number;
}

/** Resolves for any status, and rejects when no reply came in time. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

export interface Reading {
  lat: number;
  lng: number;
  /** Null or 0 when unknown. */
  accuracyM: number | null;
  /** By the phone's clock or the satellites': Android does not say which. */
  timestamp: number;
  mocked: boolean;
}

export interface Locator {
  /** A reading at most seconds old. May reject, and may never settle. */
  current(accuracy: 'balanced' | 'high'): Promise<Reading>;
  lastKnown(maxAgeMs: number): Promise<Reading | null>;
  /** Has Android pass a reading to `Agent.recordMovement` each time the phone moves this far. */
  watchMovement(distanceM: number): Promise<void>;
  stopWatching(): Promise<void>;
}

export interface Notifier {
  /** The same `id` replaces the earlier notification. */
  show(notice: { id: string; title: string; body: string }): Promise<void>;
  /** Null when the build has no push. May reject, and may never settle. */
  pushToken(): Promise<string | null>;
}

export interface Hardware {
  model: string;
  osVersion: string;
  batteryPct(): Promise<number | null>;
}

export type Permission = 'coarseLocation' | 'fineLocation' | 'backgroundLocation' | 'notifications';

/** Read from Android afresh on each call. */
export interface SystemFacts {
  apiLevel: number;
  role: 'device_owner' | 'profile_owner' | 'admin' | 'none';
  /** A work profile that the setup wizard made, on API 30+. */
  companyOwnedProfile: boolean;
  /** Whether the app runs as the phone's first user, and not a secondary user, a guest or a work profile. */
  mainUser: boolean;
  canCreateWorkProfile: boolean;
  /** `canAdminGrantSensorsPermissions` on API 31+; before that, true for any owner. */
  canGrantSensors: boolean;
  /** Whether each is in effect. Before API 29, background location follows the foreground grant. */
  granted: Record<Permission, boolean>;
  /** Whether policy holds each control. `locationOn` has no such state: read `locationEnabled`. */
  enforced: Record<Exclude<PolicyControl, 'locationOn'>, boolean>;
  locationEnabled: boolean;
  /** Null in a work profile that has a PIN of its own and cannot see the phone's. */
  screenLockSet: boolean | null;
  batteryUnrestricted: boolean;
  overlayAllowed: boolean;
  /** Differs in each Android process, and outlasts the JavaScript contexts inside one. */
  processId: string;
  /** The lock in force, if any. */
  lockCommandId: string | null;
  /** The last lock cleared on the phone itself, kept until the next lock. */
  unlockedCommandId: string | null;
}

/** Saved natively before it is applied, so that it returns after a restart without JavaScript. */
export interface LockPlan {
  commandId: string;
  message: string;
  /** Lock through the parent profile, as a work profile must to lock the whole phone. */
  viaParent: boolean;
  /** Each is tried, and one that fails does not stop the others. */
  means: LockMeans[];
  /** On a phone with no PIN, whether the holder may close the overlay. */
  dismissible: boolean;
}

export interface WipePlan {
  call: 'wipe_data' | 'wipe_parent_data' | 'wipe_device';
  /** By the phone's clock. A restart resumes an interrupted wipe, but not after this. */
  notAfter: number;
}

/** The Kotlin module: system calls, with no decisions. A call that Android refuses rejects with its reason. */
export interface DeviceSystem {
  readFacts(): Promise<SystemFacts>;
  provisioningExtras(): Promise<ProvisioningExtras>;
  /** Turning a control off hands it back to the user. Success proves nothing: read the facts again. */
  setControl(control: PolicyControl, on: boolean): Promise<void>;
  /** Starts or keeps the foreground service and its tick. Survives restarts and updates. */
  startTicking(intervalS: number): Promise<void>;
  stopTicking(): Promise<void>;
  /** Calls `lockNow`, and resolves with the means that really took effect. */
  lock(plan: LockPlan): Promise<LockMeans[]>;
  clearLock(): Promise<void>;
  /** Success ends the process. On failure the saved plan is forgotten before this rejects. */
  wipe(plan: WipePlan): Promise<void>;
  /** Resolves once playback starts. The volume is restored when it ends or is stopped. */
  ring(seconds: number): Promise<{ muted: boolean }>;
  stopRinging(): Promise<void>;
  installedApps(): Promise<(Omit<InstalledApp, 'installedAt'> & { installedAt: number })[]>;
  /** Gives up plain device-admin rights. An owner stays the owner. */
  removeAdmin(): Promise<void>;
}

/** What only the person holding the phone can grant, in the order in which it is asked for. */
export type Right =
  | 'admin'
  | 'location'
  | 'preciseLocation'
  | 'backgroundLocation'
  | 'locationSwitch'
  | 'notifications'
  | 'battery'
  | 'overlay'
  | 'screenLock';

/** System prompts. They need a visible screen, so the screens call them and the agent never does. */
export interface Prompts {
  /**
   * Shows Android's prompt, or its Settings page where there is no prompt. `blocked` means that Android
   * will not ask again. Whether the right was granted is read from the facts.
   */
  request(right: Right): Promise<'asked' | 'blocked'>;
  openSettings(right: Right): Promise<void>;
  /** Whether Android made the profile. The copy of the app inside it does the enrolling. */
  createWorkProfile(extras: ProvisioningExtras): Promise<boolean>;
}
