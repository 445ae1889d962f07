import {
  decidesLock,
  mustHold,
  withdrawalError,
  WORDING,
  type AuditAction,
  type CommandResult,
  type CommandState,
} from '@fdm/contract';
import { about, recordEvent, type NewEvent } from '../audit/events.ts';
import type { CommandRow } from '../db/tables.ts';
import { updateDevice, type DeviceScope } from '../devices/store.ts';
import { applyLockOrUnlock, noticeMissedLock } from './locks.ts';

interface Move {
  state: CommandState;
  error?: string | null;
  result?: CommandResult;
}

const ENDINGS: Partial<Record<CommandState, AuditAction>> = {
  done: 'command.done',
  failed: 'command.failed',
  expired: 'command.expired',
};

export function recordCommandEvent(
  scope: DeviceScope,
  action: AuditAction,
  { id, type, error }: CommandRow,
  more: NewEvent['detail'] = {},
): Promise<void> {
  const detail = { type, ...(error && { error }), ...more };
  return recordEvent(scope, { action, ...about(scope.device), targetId: id, detail });
}

/** The one place where a command changes state, with all that follows for its device. Updates `command`. */
export async function moveCommand(scope: DeviceScope, command: CommandRow, move: Move): Promise<void> {
  const { db, companyId, device, now } = scope;
  const { state, error = null, result = command.result } = move;
  // Nodes' clocks differ a little, and a timeline must not run backwards.
  const updatedAt = now > command.updatedAt ? now : command.updatedAt;
  const timeline = [...command.timeline, { state, at: updatedAt.toISOString() }];
  await db
    .updateTable('commands')
    .set({ state, error, result, updatedAt, timeline: JSON.stringify(timeline) })
    .where((eb) => eb.and({ companyId, id: command.id }))
    .execute();
  Object.assign(command, { state, error, result, updatedAt, timeline });

  const ending = ENDINGS[state];
  if (ending) await recordCommandEvent(scope, ending, command);

  if (command.id === device.eraseCommandId) {
    // A retired phone whose erase turns out not to be done must not be released.
    const held = device.held || (device.retiredAt !== null && mustHold(device.lostAt !== null, state));
    await updateDevice(scope, { eraseState: state, held });
  } else if (decidesLock(command)) {
    await applyLockOrUnlock(scope, command);
  } else if (command.type === 'lock' && error === WORDING.adminNotActive) {
    await noticeMissedLock(scope, command);
  }
}

/** Ends commands that must no longer be offered to the phone. */
export async function withdrawCommands(
  scope: DeviceScope,
  commands: CommandRow[],
  why: string,
): Promise<void> {
  for (const command of commands) {
    await moveCommand(scope, command, { state: 'failed', error: withdrawalError(command.state, why) });
  }
}
