import { ApiError, isEraseVerdict, movesForward, WORDING, type CommandReport } from '@fdm/contract';
import type { Scope } from '../db/database.ts';
import { applyFacts } from '../devices/check-in.ts';
import { noticeCall } from './contact.ts';
import { openDevice } from './settle.ts';
import { findCommand, type NamedCommand } from './store.ts';
import { moveCommand } from './transitions.ts';

/** A phone's word on one of its own commands. A repeated or overtaken report changes nothing. */
export async function reportCommand(
  scope: Scope,
  deviceId: string,
  commandId: string,
  { state, error, result }: CommandReport,
): Promise<NamedCommand> {
  const opened = await openDevice(scope, deviceId);
  const before = await findCommand(scope, commandId);
  if (before.deviceId !== deviceId) throw new ApiError('not_found');

  const verdict = isEraseVerdict(before, state);
  if (!verdict) await noticeCall(opened);

  const command = await findCommand(scope, commandId);
  if (verdict ? state === 'failed' : movesForward(command.state, state)) {
    await moveCommand(opened, command, {
      state,
      result,
      error: state === 'failed' ? error || WORDING.noReason : null,
    });
    if (command.error === WORDING.adminNotActive) await applyFacts(opened, { adminActive: false });
  }
  return command;
}
