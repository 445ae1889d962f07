import {
  deviceState,
  fixIntervalS,
  isCompliant,
  isInventoryWanted,
  type ActivationMode,
  type CheckInReply,
  type CheckInRequest,
  type LocationOutcome,
  type StateFacts,
} from '@fdm/contract';
import { about, recordEvent } from '../audit/events.ts';
import { noticeCall } from '../commands/contact.ts';
import { noticePinUnlock } from '../commands/locks.ts';
import { openDevice } from '../commands/settle.ts';
import { unfinishedCommands } from '../commands/store.ts';
import type { Database } from '../db/database.ts';
import type { DeviceRow } from '../db/tables.ts';
import type { SignedIn } from '../http/api.ts';
import { isErasing, isReleased, updateDevice, type DeviceChanges, type DeviceScope } from './store.ts';
import { eraseOf, factsOf } from './view.ts';

/** What the reply is made from. `routine_check_in` returns the same. */
interface Standing {
  platformRelease: string;
  pendingCommands: number;
  lost: boolean;
  locked: boolean;
  activationMode: ActivationMode;
  inventoryAt: number | null;
  inventoryRequested: boolean;
}

type Outcome = Standing & Pick<StateFacts, 'retired' | 'eraseStatus'> & { released: boolean };

/** The reported facts and their columns. Time, battery and dropped fixes are left out: they change with no news. */
const FACT_COLUMNS = Object.entries({
  adminActive: 'admin_active',
  locationGranted: 'location_granted',
  activationMode: 'activation_mode',
  companyOwned: 'company_owned',
  osVersion: 'os_version',
  appVersion: 'app_version',
  eraseScope: 'erase_scope',
  screenLockSet: 'screen_lock_set',
  locationEnabled: 'location_enabled',
  locationPrecise: 'location_precise',
  locationPolicy: 'location_policy',
  policyRefusals: 'policy_refusals',
  batteryUnrestricted: 'battery_unrestricted',
  release: 'release',
  pushToken: 'push_token',
  unlockedCommandId: 'unlocked_command_id',
} satisfies Record<Fact, string>) as [Fact, string][];

type Fact = Exclude<keyof CheckInRequest, 'batteryPct' | 'droppedFixes' | 'state' | 'takenAt'>;

function locationOutcome({ locationPolicy, locationGranted }: DeviceRow): LocationOutcome {
  const outcome = locationPolicy ?? 'granted';
  return !locationGranted && (outcome === 'granted' || outcome === 'enforced') ? 'denied' : outcome;
}

/** Stores what the phone says of itself, and audits the changes that bear on finding or locking it. */
export async function applyFacts(scope: DeviceScope, facts: DeviceChanges): Promise<void> {
  const { device } = scope;
  const before = { ...device };
  await updateDevice(scope, facts);
  const audited = [
    ['device.admin_changed', before.adminActive, device.adminActive],
    ['device.location_changed', locationOutcome(before), locationOutcome(device)],
  ] as const;
  for (const [action, from, to] of audited) {
    if (from !== to) await recordEvent(scope, { action, ...about(device), detail: { from, to } });
  }
}

async function checkInFully(scope: DeviceScope, report: CheckInRequest): Promise<Outcome> {
  const { db, companyId, device, now } = scope;
  // One retired as wiped is about to be held again, so its news counts.
  if (!isReleased(device) || isErasing(device)) {
    const facts = Object.fromEntries(FACT_COLUMNS.map(([fact]) => [fact, report[fact]]));
    const gauges = { batteryPct: report.batteryPct ?? undefined, droppedFixes: report.droppedFixes };
    await applyFacts(scope, { ...facts, ...gauges, lastCheckInAt: now, attemptId: null });
    await noticePinUnlock(scope);
  }
  await noticeCall(scope);
  const released = isReleased(device);
  // This reply is what makes the phone lift its lock.
  if (released && device.lockCommandId) await updateDevice(scope, { lockCommandId: null });

  const { platformRelease } = await db
    .selectFrom('companies')
    .select('platformRelease')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return {
    ...factsOf(device, await eraseOf(scope, device)),
    released,
    platformRelease,
    pendingCommands: (await unfinishedCommands(scope)).length,
    inventoryAt: device.inventoryAt?.getTime() ?? null,
    inventoryRequested: device.inventoryRequestedAt !== null,
  };
}

function replyFor(outcome: Outcome, adminActive: boolean, now: Date): CheckInReply {
  const { platformRelease, pendingCommands, released, lost } = outcome;
  const time = now.getTime();
  const facts = { ...outcome, adminActive, enrolledAt: time, lastCheckInAt: time };
  return {
    state: deviceState(facts, time),
    compliant: isCompliant(facts, time),
    platformRelease,
    serverTime: now.toISOString(),
    fixIntervalS: fixIntervalS(lost),
    pendingCommands,
    inventoryWanted: isInventoryWanted(outcome, time),
    released,
  };
}

/** What `routine_check_in` takes after the company and the device. */
export function routineArguments(now: Date, report: CheckInRequest): unknown[] {
  const columns = Object.fromEntries(FACT_COLUMNS.map(([fact, column]) => [column, report[fact]]));
  return [now, { ...columns, attempt_id: null }, report.batteryPct, report.droppedFixes];
}

/** Applied as it arrives, at the server's time. One that brings no news takes one round trip. */
export async function checkIn(
  database: Database,
  { principal, now, transact }: SignedIn,
  deviceId: string,
  report: CheckInRequest,
): Promise<CheckInReply> {
  const values = routineArguments(now, report);
  const routine = await database.call<Standing | null>(
    'routine_check_in',
    principal.companyId,
    deviceId,
    ...values,
  );
  const outcome = routine
    ? { ...routine, retired: false, released: false, eraseStatus: null }
    : await transact(async (scope) => checkInFully(await openDevice(scope, deviceId), report), 'slow');
  return replyFor(outcome, report.adminActive, now);
}
