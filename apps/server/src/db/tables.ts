import type {
  ActivationMode,
  AuditAction,
  AuditEvent,
  Command,
  CommandPayload,
  CommandResult,
  CommandState,
  CommandType,
  EraseScope,
  Fix,
  InstalledApp,
  LocationOutcome,
  PolicyControl,
  Role,
} from '@fdm/contract';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

interface CompanyRecord {
  companyId: string;
  id: Generated<string>;
}

interface Companies {
  id: Generated<string>;
  name: string;
  platformRelease: Generated<string>;
  eraseCapPerHour: Generated<number>;
  retireCapPerHour: Generated<number>;
  createdAt: Generated<Date>;
}

interface Users extends CompanyRecord {
  email: string;
  displayName: string;
  role: Role;
  /** Null until the operator sets a password. */
  passwordHash: string | null;
  disabledAt: Date | null;
  createdAt: Generated<Date>;
}

interface Lines extends CompanyRecord {
  msisdn: string;
  ownerLabel: string;
  labelKey: GeneratedAlways<string>;
  deviceId: string | null;
  registeredAt: Generated<Date>;
}

interface EnrolmentCodes extends CompanyRecord {
  lineId: string;
  code: string;
  createdBy: string;
  expiresAt: Generated<Date>;
  usedAt: Date | null;
  deviceId: string | null;
  voided: Generated<boolean>;
  wrongTries: Generated<number>;
}

interface Sessions extends CompanyRecord {
  userId: string;
  deviceId: string | null;
  tokenHash: Buffer;
  addressHash: Buffer | null;
  expiresAt: Date | null;
  ended: Generated<boolean>;
}

interface Devices extends CompanyRecord {
  lineId: string;
  userId: string;
  msisdn: string;
  ownerLabel: string;
  labelKey: GeneratedAlways<string>;
  standing: GeneratedAlways<string>;
  impaired: GeneratedAlways<boolean | null>;
  enrolledAt: Generated<Date>;
  /** Lets a repeated enrolment find this device, until its first check-in. */
  attemptId: string | null;

  model: string;
  osVersion: string;
  appVersion: string;
  release: string | null;
  activationMode: ActivationMode;
  companyOwned: boolean | null;
  adminActive: boolean;
  eraseScope: EraseScope;
  screenLockSet: boolean | null;
  batteryPct: number | null;
  batteryUnrestricted: boolean | null;
  locationGranted: boolean;
  locationEnabled: boolean | null;
  locationPrecise: boolean | null;
  locationPolicy: LocationOutcome | null;
  policyRefusals: Generated<PolicyControl[]>;
  droppedFixes: Generated<number>;
  pushToken: string | null;
  unlockedCommandId: string | null;

  lastCheckInAt: Date | null;
  /** Kept only while there is an erase, whose status depends on the phone's silence. */
  lastHeardAt: Date | null;
  lastFixAt: Date | null;
  /** The key of the fix that is the position, whose coordinates go when that fix does. */
  positionAt: Date | null;
  positionId: string | null;
  inventoryAt: Date | null;
  inventoryRequestedAt: Date | null;

  lostAt: Date | null;
  lostBy: string | null;
  lostMessage: string | null;
  /** Lost, with no lock on its way: it gets one when it next calls. */
  relockDue: Generated<boolean>;
  /** The lock that holds the phone. */
  lockCommandId: string | null;
  pinUnlockedAt: Date | null;
  eraseCommandId: string | null;
  eraseState: CommandState | null;
  retiredAt: Date | null;
  held: Generated<boolean>;
}

interface LocationFixes
  extends CompanyRecord, Pick<Fix, 'deviceId' | 'lat' | 'lng' | 'accuracyM' | 'source'> {
  takenAt: Date;
  receivedAt: Generated<Date>;
  mocked: Generated<boolean>;
}

interface AppInventories {
  companyId: string;
  deviceId: string;
  takenAt: Date;
  apps: JSONColumnType<InstalledApp[]>;
}

interface Commands extends CompanyRecord {
  seq: GeneratedAlways<string>;
  deviceId: string;
  type: CommandType;
  payload: CommandPayload;
  state: CommandState;
  issuedBy: string;
  issuedAt: Date;
  updatedAt: Date;
  expiresAt: Date;
  reviewAt: GeneratedAlways<Date | null>;
  error: string | null;
  result: CommandResult | null;
  timeline: JSONColumnType<Command['timeline']>;
}

interface AuditEvents extends CompanyRecord {
  seq: GeneratedAlways<string>;
  actorId: string | null;
  action: AuditAction;
  targetId: string;
  targetLabel: string | null;
  deviceId: string | null;
  detail: Generated<AuditEvent['detail']>;
  at: Generated<Date>;
}

/** Names are in snake case in the database. */
export interface Tables {
  companies: Companies;
  users: Users;
  lines: Lines;
  enrolmentCodes: EnrolmentCodes;
  sessions: Sessions;
  devices: Devices;
  locationFixes: LocationFixes;
  appInventories: AppInventories;
  commands: Commands;
  auditEvents: AuditEvents;
  throttles: { key: Buffer; failures: number; endsAt: Date };
  signingKey: { secret: Buffer };
}

export type DeviceRow = Selectable<Devices>;
export type CommandRow = Selectable<Commands>;
export type FixRow = Selectable<LocationFixes>;
