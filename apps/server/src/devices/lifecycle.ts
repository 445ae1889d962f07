import { ApiError, mustHold } from '@fdm/contract';
import { about, recordEvent } from '../audit/events.ts';
import { issueCommand, issueLostLock } from '../commands/issue.ts';
import { unfinishedCommands } from '../commands/store.ts';
import { withdrawCommands } from '../commands/transitions.ts';
import { wakePhone } from '../commands/wake.ts';
import { refuseOverCap } from './caps.ts';
import { eraseMissed, isErasing, isReleased, updateDevice, type DeviceScope } from './store.ts';

/** Each of these returns its refusal, if any. Repeating one changes nothing. */
export type Refusal = ApiError | null;

export async function markLost(scope: DeviceScope, managerId: string, message?: string): Promise<Refusal> {
  const { device, now } = scope;
  if (device.retiredAt) return new ApiError('device_retired');
  const lostMessage = message || null;
  if (device.lostAt && device.lostMessage === lostMessage) return null;

  // A phone with an erase takes no commands. Should the erase fail, it gets its lock then.
  const relockDue = isErasing(device);
  const lostAt = device.lostAt ?? now;
  await updateDevice(scope, { lostAt, lostBy: managerId, lostMessage, relockDue, pinUnlockedAt: null });
  await recordEvent(scope, { action: 'device.lost', ...about(device) });
  if (relockDue) return null;
  await issueLostLock(scope);
  await issueCommand(scope, { type: 'locate', issuedBy: managerId, cause: 'lost' });
  return null;
}

/** Ends lost mode, lets a held phone go, and puts a failed or expired erase behind it. */
export async function markFound(scope: DeviceScope, managerId: string): Promise<Refusal> {
  const { device } = scope;
  if (isReleased(device)) return null;
  if (isErasing(device) && device.eraseState !== 'done') {
    return new ApiError('device_erasing', 'An erase was sent to this phone, and it cannot be withdrawn');
  }
  const wasLost = device.lostAt !== null;
  if (!wasLost && !device.held && !eraseMissed(device)) return null;

  await updateDevice(scope, {
    ...{ lostAt: null, lostBy: null, lostMessage: null, relockDue: false, pinUnlockedAt: null, held: false },
    ...(eraseMissed(device) && { eraseCommandId: null, eraseState: null }),
  });
  await recordEvent(scope, { action: 'device.found', ...about(device) });
  const locks = (await unfinishedCommands(scope)).filter(({ type }) => type === 'lock');
  await withdrawCommands(scope, locks, 'it was marked found');

  if (isErasing(device)) return null;
  // A retired phone takes no unlock: it lifts its lock when its check-in is told that it is released.
  if (device.retiredAt) await wakePhone(scope);
  else await issueCommand(scope, { type: 'unlock', issuedBy: managerId, cause: 'found' });
  return null;
}

/** Frees the line. A stolen phone is held: it keeps its lock, and can still collect its erase. */
export async function retire(scope: DeviceScope): Promise<Refusal> {
  const { db, companyId, device, now } = scope;
  if (device.retiredAt) return null;
  const refusal = await refuseOverCap(scope, 'retire');
  if (refusal) return refusal;

  const held = mustHold(device.lostAt !== null, device.eraseState);
  await updateDevice(scope, { retiredAt: now, held, attemptId: null, inventoryRequestedAt: null });
  await db
    .updateTable('lines')
    .set({ deviceId: null })
    .where((eb) => eb.and({ companyId, id: device.lineId }))
    .execute();
  await recordEvent(scope, { action: 'device.retired', ...about(device), detail: { held } });

  const unfinished = await unfinishedCommands(scope);
  const pointless = unfinished.filter(({ type }) => !(held && (type === 'lock' || type === 'erase')));
  await withdrawCommands(scope, pointless, 'it was retired');
  await wakePhone(scope);
  return null;
}
