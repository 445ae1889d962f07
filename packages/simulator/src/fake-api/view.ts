import {
  deviceState,
  eraseStatus,
  isCompliant,
  isPositionFix,
  needsAttention,
  protectionOf,
  type Device,
  type EraseSummary,
  type Fix,
} from '@fdm/contract';
import { progressOf } from './command-rules.ts';
import { iso, isoOrNull, type DeviceRecord } from './records.ts';

export function trailOf(device: DeviceRecord): Fix[] {
  return [...device.fixes.values()].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
}

function eraseOf({ erase, lastHeardAt, facts }: DeviceRecord, now: number): EraseSummary | null {
  if (!erase) return null;
  const status = eraseStatus(progressOf(erase), lastHeardAt, now);
  const began = status === 'started' && erase.timeline.filter(({ state }) => state === 'executing').at(-1);
  const scope = erase.payload.eraseScope ?? facts.eraseScope;
  return { commandId: erase.id, status, at: began ? began.at : erase.updatedAt, scope, error: erase.error };
}

/** A device as the API shows it, derived by the contract's rules. */
export function toDevice(device: DeviceRecord, now: number): Device {
  const { facts, line, enrolledAt, lastCheckInAt, held } = device;
  const trail = trailOf(device);
  const position = trail.filter(isPositionFix).at(-1) ?? null;
  const erase = eraseOf(device, now);
  const shown = {
    ...facts,
    companyOwned: facts.companyOwned ?? null,
    batteryPct: facts.batteryPct ?? null,
    batteryUnrestricted: facts.batteryUnrestricted ?? null,
    locationEnabled: facts.locationEnabled ?? null,
    locationPrecise: facts.locationPrecise ?? null,
    locationPolicy: facts.locationPolicy ?? null,
    policyRefusals: facts.policyRefusals ?? [],
    screenLockSet: facts.screenLockSet ?? null,
    lost: device.lost !== null,
    locked: device.lock !== null,
    held,
  };
  const ruled = {
    ...shown,
    enrolledAt,
    lastCheckInAt,
    retired: device.retiredAt !== null,
    eraseStatus: erase?.status ?? null,
    positionAt: position && Date.parse(position.takenAt),
  };
  const protection = protectionOf(ruled, now);
  return {
    ...shown,
    id: device.id,
    companyId: line.companyId,
    lineId: line.id,
    userId: device.userId,
    ownerLabel: line.ownerLabel,
    msisdn: line.msisdn,
    state: deviceState(ruled, now),
    compliant: isCompliant(ruled, now),
    enrolledAt: iso(enrolledAt),
    lastCheckInAt: isoOrNull(lastCheckInAt),
    lastFixAt: trail.at(-1)?.takenAt ?? null,
    position,
    droppedFixes: device.droppedFixes,
    lostAt: isoOrNull(device.lost?.at),
    pinUnlockedAt: isoOrNull(device.pinUnlockedAt),
    erase,
    retiredAt: isoOrNull(device.retiredAt),
    push: 'not_configured',
    protection,
    needsAttention: needsAttention(ruled, protection),
  };
}
