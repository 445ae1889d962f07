import { CHECK_IN_INTERVAL_S, LOST_FIX_INTERVAL_S, SILENCE_LIMIT_MS } from '../constants.ts';
import type { DeviceState, EraseStatus } from '../enums.ts';

/** Times are milliseconds since the epoch, by the server's clock. */
export interface StateFacts {
  retired: boolean;
  eraseStatus: EraseStatus | null;
  lost: boolean;
  locked: boolean;
  adminActive: boolean;
  enrolledAt: number;
  lastCheckInAt: number | null;
}

export function isSilent(facts: Pick<StateFacts, 'enrolledAt' | 'lastCheckInAt'>, now: number): boolean {
  return now - (facts.lastCheckInAt ?? facts.enrolledAt) >= SILENCE_LIMIT_MS;
}

export function isCompliant(facts: StateFacts, now: number): boolean {
  return facts.adminActive && !isSilent(facts, now);
}

export function isEraseUnderWay(status: EraseStatus | null): boolean {
  return status === 'waiting' || status === 'delivered' || status === 'maybe_erased' || status === 'starting';
}

export function deviceState(facts: StateFacts, now: number): DeviceState {
  if (facts.retired) return 'retired';
  if (facts.eraseStatus === 'started') return 'wiped';
  if (isEraseUnderWay(facts.eraseStatus)) return 'wiping';
  if (facts.lost) return 'lost';
  if (facts.locked) return 'locked';
  if (facts.lastCheckInAt === null && !isSilent(facts, now)) return 'pending';
  return isCompliant(facts, now) ? 'active' : 'non_compliant';
}

export function fixIntervalS(lost: boolean): number {
  return lost ? LOST_FIX_INTERVAL_S : CHECK_IN_INTERVAL_S;
}
