import {
  ApiError,
  COMMAND_LIFETIME_MS,
  labelMatches,
  needsAdmin,
  payloadFor,
  WORDING,
  type CommandPayload,
  type CommandRequest,
  type CommandType,
} from '@fdm/contract';
import { refuseOverCap } from '../devices/caps.ts';
import { isErasing, updateDevice, type DeviceScope } from '../devices/store.ts';
import { findCommand, selectCommands, type NamedCommand } from './store.ts';
import { moveCommand, recordCommandEvent } from './transitions.ts';
import { wakePhone } from './wake.ts';

interface Order {
  id?: string;
  type: CommandType;
  payload?: CommandPayload;
  issuedBy: string;
  /** Set when the command is part of a larger action. */
  cause?: 'lost' | 'found';
}

/** Queues a command that the caller has already found to be allowed. */
export async function issueCommand(scope: DeviceScope, order: Order): Promise<NamedCommand> {
  const { db, companyId, device, now } = scope;
  const { type, issuedBy, cause } = order;
  const { id } = await db
    .insertInto('commands')
    .values({
      companyId,
      id: order.id,
      deviceId: device.id,
      type,
      payload: payloadFor(order, device.eraseScope),
      state: 'queued',
      issuedBy,
      issuedAt: now,
      updatedAt: now,
      expiresAt: new Date(now.getTime() + COMMAND_LIFETIME_MS),
      timeline: JSON.stringify([{ state: 'queued', at: now }]),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('id_reused'));
  const command = await findCommand(scope, id);
  await recordCommandEvent(scope, 'command.issued', command, cause && { cause });

  if (type === 'erase') await updateDevice(scope, { eraseCommandId: id, eraseState: 'queued' });
  if (device.relockDue && (type === 'lock' || type === 'unlock'))
    await updateDevice(scope, { relockDue: false });

  if (needsAdmin(type) && !device.adminActive) {
    await moveCommand({ ...scope, actorId: null }, command, {
      state: 'failed',
      error: WORDING.adminNotActive,
    });
  } else {
    await wakePhone(scope);
  }
  return command;
}

async function refuseErase(scope: DeviceScope, request: CommandRequest): Promise<ApiError | null> {
  const { device } = scope;
  if (!labelMatches(request.confirmLabel ?? '', device.ownerLabel)) return new ApiError('label_mismatch');
  // Without admin the erase is recorded as failed, which names the real cause.
  if (device.adminActive && [device.eraseScope, request.payload?.eraseScope].includes('none')) {
    return new ApiError('cannot_erase');
  }
  return refuseOverCap(scope, 'erase');
}

/** A manager's command. A repeat of an earlier request returns the command that it made. */
export async function sendCommand(
  scope: DeviceScope,
  request: CommandRequest,
  issuedBy: string,
): Promise<NamedCommand | ApiError> {
  const { device } = scope;
  const earlier = request.id && (await selectCommands(scope).where('id', '=', request.id).executeTakeFirst());
  if (earlier) {
    const same =
      earlier.deviceId === device.id &&
      earlier.type === request.type &&
      earlier.payload.message === payloadFor(request, device.eraseScope).message;
    return same ? earlier : new ApiError('id_reused');
  }

  if (device.retiredAt && !(device.held && request.type === 'erase')) return new ApiError('device_retired');
  if (isErasing(device)) return new ApiError('device_erasing');
  const refusal = request.type === 'erase' ? await refuseErase(scope, request) : null;
  return refusal ?? issueCommand(scope, { ...request, issuedBy });
}

/** The lock of lost mode, on behalf of the manager who marked the phone lost. */
export async function issueLostLock(scope: DeviceScope): Promise<void> {
  const { lostBy: issuedBy, lostMessage } = scope.device;
  const payload = { message: lostMessage ?? undefined };
  if (issuedBy) await issueCommand(scope, { type: 'lock', payload, issuedBy, cause: 'lost' });
}
