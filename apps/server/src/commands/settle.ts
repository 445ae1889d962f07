import { settleCommand } from '@fdm/contract';
import type { Scope } from '../db/database.ts';
import { findDevice, type DeviceScope } from '../devices/store.ts';
import { noticeMissedLock } from './locks.ts';
import { progressOf, unfinishedCommands } from './store.ts';
import { moveCommand } from './transitions.ts';

/** Locks a device and records what time alone has done to its commands. Every change starts here. */
export async function openDevice(scope: Scope, id: string): Promise<DeviceScope> {
  const opened = { ...scope, device: await findDevice(scope, id, true) };
  const lastHeardAt = opened.device.lastHeardAt?.getTime() ?? 0;
  for (const command of await unfinishedCommands(opened)) {
    const { state, error, updatedAt } = settleCommand(progressOf(command), lastHeardAt, scope.now.getTime());
    if (state === command.state) continue;
    const then = { ...opened, actorId: null, now: new Date(updatedAt) };
    await moveCommand(then, command, { state, error });
    if (command.type === 'lock') await noticeMissedLock(then, command);
  }
  return opened;
}

/** Comes before each read, so that what is shown never depends on whether a job has run. */
export async function settleDue(scope: Scope, deviceId?: string): Promise<void> {
  const due = await scope.db
    .selectFrom('commands')
    .select('deviceId')
    .distinct()
    .where((eb) => eb.and({ companyId: scope.companyId, deviceId }))
    .where('reviewAt', '<=', scope.now)
    // Transactions that lock several devices do so in one order.
    .orderBy('deviceId')
    .execute();
  for (const command of due) await openDevice(scope, command.deviceId);
}
