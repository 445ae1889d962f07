import { decidesLock } from '@fdm/contract';
import { about, recordEvent } from '../audit/events.ts';
import type { CommandRow } from '../db/tables.ts';
import { updateDevice, type DeviceScope } from '../devices/store.ts';
import { findCommand, selectCommands } from './store.ts';

function laterLocksAndUnlocks(scope: DeviceScope, command: CommandRow): Promise<CommandRow[]> {
  return selectCommands(scope)
    .where('deviceId', '=', command.deviceId)
    .where('seq', '>', command.seq)
    .where('type', 'in', ['lock', 'unlock'])
    .execute();
}

/** Clears `locked` if the phone has said that this lock, or one that replaced it, was cleared by hand. */
export async function noticePinUnlock(scope: DeviceScope): Promise<void> {
  const { device, now } = scope;
  if (!device.lockCommandId || !device.unlockedCommandId) return;
  const lock = await findCommand(scope, device.lockCommandId);
  const since = [lock, ...(await laterLocksAndUnlocks(scope, lock))];
  if (!since.some(({ id, type }) => type === 'lock' && id === device.unlockedCommandId)) return;
  await updateDevice(scope, { lockCommandId: null, pinUnlockedAt: now });
  await recordEvent(scope, { action: 'device.pin_unlocked', ...about(device) });
}

/** Reports can arrive in any order, so a lock or unlock counts only if no later one has. */
export async function applyLockOrUnlock(scope: DeviceScope, command: CommandRow): Promise<void> {
  const later = await laterLocksAndUnlocks(scope, command);
  if (later.some(decidesLock)) return;
  await updateDevice(scope, {
    lockCommandId: command.type === 'lock' ? command.id : null,
    pinUnlockedAt: null,
  });
  // The check-in that told of the PIN may have overtaken this report.
  await noticePinUnlock(scope);
}

/** A lost phone whose last lock ran out of time, or found no admin rights, gets a new one when it can take it. */
export async function noticeMissedLock(scope: DeviceScope, lock: CommandRow): Promise<void> {
  if (!scope.device.lostAt) return;
  const later = await laterLocksAndUnlocks(scope, lock);
  if (later.length === 0) await updateDevice(scope, { relockDue: true });
}
