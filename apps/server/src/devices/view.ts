import {
  deviceState,
  eraseStatus,
  isCompliant,
  needsAttention,
  protectionOf,
  type Device,
  type EraseSummary,
  type FleetDevice,
  type ProtectionFacts,
} from '@fdm/contract';
import { findCommand, progressOf } from '../commands/store.ts';
import type { Scope } from '../db/database.ts';
import type { CommandRow, DeviceRow } from '../db/tables.ts';
import { findPosition } from '../locations/fixes.ts';

const iso = (time: Date | null): string | null => time?.toISOString() ?? null;

export function summariseErase(erase: CommandRow, device: DeviceRow, now: Date): EraseSummary {
  const status = eraseStatus(progressOf(erase), device.lastHeardAt?.getTime() ?? 0, now.getTime());
  const began = erase.timeline.findLast(({ state }) => state === 'executing');
  return {
    commandId: erase.id,
    status,
    at: status === 'started' && began ? began.at : erase.updatedAt.toISOString(),
    scope: erase.payload.eraseScope ?? device.eraseScope,
    error: erase.error,
  };
}

export async function eraseOf(scope: Scope, device: DeviceRow): Promise<EraseSummary | null> {
  if (!device.eraseCommandId) return null;
  return summariseErase(await findCommand(scope, device.eraseCommandId), device, scope.now);
}

export function factsOf(device: DeviceRow, erase: EraseSummary | null): ProtectionFacts {
  return {
    ...device,
    retired: device.retiredAt !== null,
    lost: device.lostAt !== null,
    locked: device.lockCommandId !== null,
    eraseStatus: erase?.status ?? null,
    enrolledAt: device.enrolledAt.getTime(),
    lastCheckInAt: device.lastCheckInAt?.getTime() ?? null,
    positionAt: device.positionAt?.getTime() ?? null,
  };
}

/** The reply's schema drops the columns that are the server's own business. */
export function toFleetDevice(
  device: DeviceRow,
  erase: EraseSummary | null,
  pushEnabled: boolean,
  now: Date,
): FleetDevice {
  const facts = factsOf(device, erase);
  const protection = protectionOf(facts, now.getTime());
  const tokenState = device.pushToken ? 'ready' : 'no_token';
  return {
    ...device,
    state: deviceState(facts, now.getTime()),
    compliant: isCompliant(facts, now.getTime()),
    lost: facts.lost,
    locked: facts.locked,
    erase,
    push: pushEnabled ? tokenState : 'not_configured',
    protection,
    needsAttention: needsAttention(facts, protection),
    enrolledAt: device.enrolledAt.toISOString(),
    lastCheckInAt: iso(device.lastCheckInAt),
    lastFixAt: iso(device.lastFixAt),
    lostAt: iso(device.lostAt),
    pinUnlockedAt: iso(device.pinUnlockedAt),
    retiredAt: iso(device.retiredAt),
  };
}

export async function toDevice(scope: Scope, device: DeviceRow, pushEnabled: boolean): Promise<Device> {
  const erase = await eraseOf(scope, device);
  return {
    ...toFleetDevice(device, erase, pushEnabled, scope.now),
    position: await findPosition(scope, device),
  };
}
