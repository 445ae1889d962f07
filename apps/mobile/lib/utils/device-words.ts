import {
  FIX_RETENTION_MS,
  isEraseUnderWay,
  isFinished,
  isPositionStale,
  UNFINISHED_ERROR,
  type Command,
  type Device,
  type FleetDevice,
} from '@fdm/contract';
import { describeCommand, describeErase, lastSeen, whySilent, type Statement } from './command-words';
import { formatTime, sentences } from './format';

/** The lock may hold: its report did not get through, or the phone cannot tell whether it has a PIN. */
const UNCONFIRMED = 'Lock not confirmed';

/** Whether it has an erase that has not failed or expired, and so takes no commands. */
export function isErasing({ erase }: FleetDevice): boolean {
  return erase !== null && (isEraseUnderWay(erase.status) || erase.status === 'started');
}

/** Erased as far as anyone can tell, or retired and let go. What it last reported no longer holds. */
export function isGone(device: FleetDevice): boolean {
  return device.erase?.status === 'started' || (device.retiredAt !== null && !device.held);
}

/** The first reason why it could not be found, locked or erased today. */
export function mainConcern({ held, protection }: FleetDevice): string | null {
  if (held) return 'Retired while missing, so not released';
  return [protection.locate, protection.lock, protection.erase].find(({ ok }) => !ok)?.reason ?? null;
}

function describeLock(device: FleetDevice, history: Command[], now: number): Statement | null {
  if (isGone(device)) return null;
  const latest = history.find(({ type }) => type === 'lock' || type === 'unlock');
  const lock = latest?.type === 'lock' ? latest : undefined;
  if (device.locked)
    return lock?.state === 'done'
      ? {
          tone: 'info',
          title: `Locked at ${formatTime(lock.updatedAt, now)}`,
          body: describeCommand(lock, device, now),
        }
      : {
          tone: 'info',
          title: 'Locked',
          body: sentences(
            'The phone confirmed a lock, and has not reported an unlock since',
            latest?.type === 'unlock' && !isFinished(latest.state) && 'An unlock is on its way to it',
          ),
        };
  if (lock && !isFinished(lock.state)) {
    const explained = lock.state === 'queued' && device.erase?.status === 'waiting';
    const body = explained ? 'The lock is waiting for the phone too.' : describeCommand(lock, device, now);
    return { tone: 'warning', title: lock.state === 'queued' ? 'Not locked yet' : UNCONFIRMED, body };
  }
  if (!device.lost) return null;
  if (lock && lock.state !== 'done') {
    const next = lock.state === 'expired' && 'While it is lost, it gets a new lock when it next calls.';
    const mayHold =
      lock.error === UNFINISHED_ERROR || (lock.result !== null && device.screenLockSet === null);
    const title = mayHold ? UNCONFIRMED : 'Not locked';
    return { tone: 'danger', title, body: sentences(describeCommand(lock, device, now), next) };
  }
  if (device.pinUnlockedAt) return null;
  return { tone: 'warning', title: 'Not locked', body: 'No lock that the phone has confirmed is in force.' };
}

function describeLoss(device: FleetDevice, now: number): Statement | null {
  const { lostAt, lastCheckInAt } = device;
  if (!lostAt) return null;
  const title = `Marked lost at ${formatTime(lostAt, now)}`;
  if (device.retiredAt || isErasing(device) || !device.protection.locate.ok)
    return { tone: 'danger', title, body: 'Each fix of its trail is kept for 30 days.' };
  const heard = lastCheckInAt !== null && Date.parse(lastCheckInAt) > Date.parse(lostAt);
  const when = heard ? 'While it has a connection' : 'Once it hears of this';
  return {
    tone: 'danger',
    title,
    body: `${when}, it reports its position about every 2 min, and this screen follows it.`,
  };
}

function describeCompliance(device: FleetDevice): Statement | null {
  if (device.state === 'pending')
    return {
      tone: 'info',
      title: 'Set-up is not finished',
      body: 'It enrolled without device admin, and has not checked in since. Ask the employee to open the app.',
    };
  if (device.state !== 'non_compliant') return null;
  // Silence and missing admin rights, the two causes, are also the first reasons why a lock would fail.
  const { reason, advice } = device.protection.lock;
  return { tone: 'warning', title: 'Not compliant', body: sentences(reason, advice) };
}

function describeRetirement(device: FleetDevice, now: number): Statement | null {
  if (!device.retiredAt) return null;
  let body = 'Its line is free, and this history is read-only.';
  if (device.held)
    body = isGone(device)
      ? 'Its line is free. It stays in the fleet list until you mark it found.'
      : 'Its line is free, but the phone is not released: it keeps any lock and restrictions until you mark it found, and can still be erased.';
  return { tone: 'quiet', title: `Retired at ${formatTime(device.retiredAt, now)}`, body };
}

/** What a manager must know before anything else, gravest first. */
export function describeStanding(device: FleetDevice, history: Command[], now: number): Statement[] {
  return [
    device.erase && describeErase(device.erase, device, now),
    describeLoss(device, now),
    describeLock(device, history, now),
    describeCompliance(device),
    describeRetirement(device, now),
  ].filter((statement) => statement !== null);
}

/** Somebody cleared a lost phone's lock. That may be its owner, or a thief who knows the PIN. */
export function describePinUnlock(device: FleetDevice, now: number): Statement | null {
  if (!device.lost || !device.pinUnlockedAt || device.locked || isGone(device)) return null;
  const remedy = device.retiredAt ? 'erase it' : 'lock it again or erase it';
  return {
    tone: 'warning',
    title: 'Unlocked on the phone. Has it been found?',
    body: sentences(
      `At ${formatTime(device.pinUnlockedAt, now)} it reported that the lock was cleared, which takes its PIN if it has one.`,
      !isErasing(device) && `Check with the employee; if it was not them, ${remedy}.`,
    ),
  };
}

export function isStale({ position, lost }: Device, now: number): boolean {
  return position !== null && isPositionStale(Date.parse(position.takenAt), lost, now);
}

/** Why the position shown may not be where the phone is. */
export function doubtPosition(device: Device, now: number): Statement | null {
  const { position, lastFixAt } = device;
  const { ok, reason, advice } = device.protection.locate;
  if (!ok && reason)
    return {
      tone: 'warning',
      title: reason,
      body: sentences(position ? 'This is the last known position. The phone may have moved.' : advice),
    };
  if (!position) return null;
  const passedOver =
    lastFixAt !== null &&
    Date.parse(lastFixAt) > Date.parse(position.takenAt) &&
    `Its newest fix, from ${formatTime(lastFixAt, now)}, was too vague to use, or faked.`;
  if (!passedOver && !isStale(device, now)) return null;
  return {
    tone: 'warning',
    title: 'The phone may have moved',
    body: sentences(passedOver, `It was ${lastSeen(device, now)}.`, whySilent(device, now), reason),
  };
}

export function whyNoPosition({ lastFixAt, retiredAt, protection }: Device, now: number): string {
  if (retiredAt) return 'None is stored, and a retired phone reports no more.';
  if (lastFixAt === null)
    return protection.locate.ok
      ? 'A phone reports about every 15 min. Locate now asks for a fix at once.'
      : 'The phone has never sent a fix.';
  return now - Date.parse(lastFixAt) > FIX_RETENTION_MS
    ? 'Its last fix is over 30 days old, so it was deleted.'
    : `Its fixes, the newest from ${formatTime(lastFixAt, now)}, were too vague to use, or faked.`;
}
