import type { Scope } from '../db/database.ts';
import { isErasing, updateDevice, type DeviceScope } from '../devices/store.ts';
import { issueLostLock } from './issue.ts';
import { openDevice } from './settle.ts';
import { findCommand } from './store.ts';
import { moveCommand, recordCommandEvent } from './transitions.ts';
import { wakePhone } from './wake.ts';

const CALLED_TOO_LATE = 'The phone called again after this erase expired, so it was not erased';

/** A phone that calls has not been erased, whatever its silence suggested. */
async function reopenErase(scope: DeviceScope, commandId: string): Promise<void> {
  const erase = await findCommand(scope, commandId);
  if (scope.now >= erase.expiresAt)
    return moveCommand(scope, erase, { state: 'failed', error: CALLED_TOO_LATE });
  await moveCommand(scope, erase, { state: 'delivered' });
  await recordCommandEvent(scope, 'command.reopened', erase);
  await wakePhone(scope);
}

/** What follows from the phone having called at all. */
export async function noticeCall(scope: DeviceScope): Promise<void> {
  const { device, now } = scope;
  if (isErasing(device)) await updateDevice(scope, { lastHeardAt: now });
  if (device.eraseCommandId && device.eraseState === 'done') await reopenErase(scope, device.eraseCommandId);
  if (device.relockDue && device.adminActive && !isErasing(device))
    await issueLostLock({ ...scope, actorId: null });
}

/** `openDevice`, for a request that the phone itself made. */
export async function openCallingDevice(scope: Scope, id: string): Promise<DeviceScope> {
  const opened = await openDevice(scope, id);
  await noticeCall(opened);
  return opened;
}
