import type {
  ActivationMode,
  DeviceState,
  EnrolReply,
  EnrolRequest,
  EraseScope,
  FixUpload,
  LocationAccess,
  LocationOutcome,
  Page,
  PolicyControl,
  ProvisioningExtras,
} from '@fdm/contract';
import type { Reading, Right } from './ports.ts';

/** `tick` is any native wake: the timer, boot, an app update, the network's return, a change of admin or lock. */
export type WakeReason = 'tick' | 'push' | 'network' | 'foreground' | 'manual';

/** The phone as last read. */
export interface PhoneStatus {
  mode: ActivationMode;
  apiLevel: number;
  /** What the set-up QR code, or the app that made this work profile, passed in. */
  provisioned: ProvisioningExtras;
  companyOwned: boolean;
  adminActive: boolean;
  eraseScope: EraseScope;
  canCreateWorkProfile: boolean;
  location: LocationOutcome;
  /** Controls that policy holds now, and those that Android refused. */
  enforced: PolicyControl[];
  refused: PolicyControl[];
  /** Rights to ask the user for. Leaves out what policy grants in this mode. */
  missingRights: Right[];
}

/** Times are milliseconds since the epoch, by the server's clock: compare them with `AgentStatus.now`. */
export interface EnrolmentStatus {
  /**
   * `held`: retired while stolen, so it keeps its lock. `released`: retired, and free to enrol again.
   * `no_credential`: it cannot call the server until the manager retires it and it enrols again.
   */
  standing: 'managed' | 'held' | 'released' | 'no_credential';
  deviceId: string;
  ownerLabel: string;
  msisdn: string;
  state: DeviceState;
  compliant: boolean;
  platformRelease: string | null;
  updateNeeded: boolean;
  lastCheckInAt: number | null;
  lastFixAt: number | null;
  lastSentFix: FixUpload | null;
  offlineSince: number | null;
  queuedCheckIns: number;
  queuedFixes: number;
  /** Newest first. */
  messages: { id: string; text: string; from: string; at: number }[];
  ringingUntil: number | null;
}

export interface AgentStatus {
  phone: PhoneStatus;
  enrolment: EnrolmentStatus | null;
  syncing: boolean;
  /** When this was read, by the phone's clock as the server last corrected it. */
  now: number;
}

export interface Agent {
  /** Reads storage and the phone again, without the network, and tells subscribers. */
  refresh(): Promise<AgentStatus>;
  subscribe(listener: (status: AgentStatus) => void): () => void;
  /**
   * `submit` sends the request on the signed-in person's session, and its rejection is passed on. A retry
   * after a lost reply or a kill repeats the same attempt. Starts the first wake without waiting for it.
   */
  enrol(
    form: { msisdn: string; code: string },
    submit: (request: EnrolRequest) => Promise<EnrolReply>,
  ): Promise<void>;
  /** Policy, check-in, commands, fix and uploads. Overlapping calls share the work. Never rejects. */
  wake(reason: WakeReason): Promise<void>;
  /** Buffers readings from `Locator.watchMovement`, then uploads them. Never rejects. */
  recordMovement(readings: Reading[]): Promise<void>;
  /** Holds a request open for commands, again and again, until `signal` aborts. For while the app is open. */
  listen(signal: AbortSignal): Promise<void>;
  stopRinging(): Promise<void>;
  /** Rejects when offline. */
  locationAccess(cursor?: string): Promise<Page<LocationAccess>>;
}
