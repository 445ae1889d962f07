import {
  COMMAND_LIFETIME_MS,
  decidesLock,
  isFinished,
  mustHold,
  needsAdmin,
  payloadFor,
  settleCommand,
  withdrawalError,
  WORDING,
  type Command,
  type CommandProgress,
  type CommandRequest,
  type User,
} from '@fdm/contract';
import { findDevice, iso, type DeviceRecord, type Principal, type Records } from './records.ts';

export function progressOf({ type, state, error, updatedAt, expiresAt }: Command): CommandProgress {
  return { type, state, error, updatedAt: Date.parse(updatedAt), expiresAt: Date.parse(expiresAt) };
}

export function unfinished(device: DeviceRecord): Command[] {
  return device.commands.filter(({ state }) => !isFinished(state));
}

export function isErasing({ erase }: DeviceRecord): boolean {
  return erase !== null && erase.state !== 'failed' && erase.state !== 'expired';
}

export function isReleased(device: DeviceRecord): boolean {
  return device.retiredAt !== null && !device.held;
}

function laterLockChanges(device: DeviceRecord, command: Command): Command[] {
  return device.commands
    .slice(device.commands.indexOf(command) + 1)
    .filter(({ type }) => type === 'lock' || type === 'unlock');
}

export function noticePinUnlock(device: DeviceRecord, now: number): void {
  const since = device.lock ? [device.lock, ...laterLockChanges(device, device.lock)] : [];
  if (since.some(({ id }) => id === device.unlockedCommandId))
    Object.assign(device, { lock: null, pinUnlockedAt: now });
}

/** Reports can arrive in any order, so a lock or unlock counts only if no later one has. */
function applyLockChange(device: DeviceRecord, command: Command, now: number): void {
  if (laterLockChanges(device, command).some(decidesLock)) return;
  Object.assign(device, { lock: command.type === 'lock' ? command : null, pinUnlockedAt: null });
  noticePinUnlock(device, now);
}

function noticeMissedLock(device: DeviceRecord, lock: Command): void {
  if (device.lost && laterLockChanges(device, lock).length === 0) device.relockDue = true;
}

export function move(
  device: DeviceRecord,
  command: Command,
  change: Pick<Command, 'state'> & Partial<Pick<Command, 'error' | 'result'>>,
  now: number,
): void {
  const { state, error = null, result = command.result } = change;
  Object.assign(command, { state, error, result, updatedAt: iso(now) });
  command.timeline.push({ state, at: iso(now) });

  if (command === device.erase)
    device.held ||= device.retiredAt !== null && mustHold(device.lost !== null, state);
  if (command.type === 'lock' && error === WORDING.adminNotActive) noticeMissedLock(device, command);
  if (decidesLock(command)) applyLockChange(device, command, now);
}

export function withdraw(device: DeviceRecord, commands: Command[], now: number, why: string): void {
  for (const command of commands)
    move(device, command, { state: 'failed', error: withdrawalError(command.state, why) }, now);
}

export function issue(records: Records, device: DeviceRecord, by: User, request: CommandRequest): Command {
  const now = records.clock.now();
  const { type } = request;
  const command: Command = {
    id: request.id ?? records.random.uuid(),
    deviceId: device.id,
    type,
    payload: payloadFor(request, device.facts.eraseScope),
    state: 'queued',
    issuedBy: by.id,
    issuedByName: by.displayName,
    issuedAt: iso(now),
    updatedAt: iso(now),
    expiresAt: iso(now + COMMAND_LIFETIME_MS),
    error: null,
    result: null,
    timeline: [{ state: 'queued', at: iso(now) }],
  };
  device.commands.push(command);
  if (type === 'erase') device.erase = command;
  if (type === 'lock' || type === 'unlock') device.relockDue = false;
  if (needsAdmin(type) && !device.facts.adminActive)
    move(device, command, { state: 'failed', error: WORDING.adminNotActive }, now);
  else for (const request of device.waiting) request.abort();
  return command;
}

export function issueLostLock(records: Records, device: DeviceRecord): void {
  if (device.lost)
    issue(records, device, device.lost.by, { type: 'lock', payload: { message: device.lost.message } });
}

/** Records what time alone has done to a device's commands. */
export function settle(device: DeviceRecord, now: number): DeviceRecord {
  for (const command of unfinished(device)) {
    const settled = settleCommand(progressOf(command), device.lastHeardAt, now);
    if (settled.state === command.state) continue;
    move(device, command, settled, settled.updatedAt);
    if (command.type === 'lock') noticeMissedLock(device, command);
  }
  return device;
}

/** A phone that calls has not been erased, and a lost one needs a lock that is still in date. */
export function noticeCall(records: Records, device: DeviceRecord): void {
  const now = records.clock.now();
  const { erase } = device;
  device.lastHeardAt = now;
  if (erase?.state === 'done') {
    const tooLate = { state: 'failed', error: 'The phone called again after this erase expired' } as const;
    move(device, erase, now >= Date.parse(erase.expiresAt) ? tooLate : { state: 'delivered' }, now);
  }
  if (device.relockDue && device.facts.adminActive && !isErasing(device)) issueLostLock(records, device);
}

export function openDevice(
  records: Records,
  { principal, id }: { principal: Principal; id: string },
): DeviceRecord {
  const device = settle(findDevice(records, principal, id), records.clock.now());
  if (principal.caller === 'phone') noticeCall(records, device);
  return device;
}
