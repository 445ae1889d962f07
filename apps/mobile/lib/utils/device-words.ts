import {
  DAY_MS,
  FIX_RETENTION_MS,
  isEraseUnderWay,
  isFinished,
  isPositionStale,
  UNFINISHED_ERROR,
  WORDING,
  type Ability,
  type Command,
  type Device,
  type FleetDevice,
} from '@fdm/contract';
import type { Tone } from '@/lib/theme/palette';
import {
  describeCommand,
  describeErase,
  isErasable,
  lastSeen,
  whySilent,
  type Statement,
} from './command-words';
import { formatTime, sentences } from './format';

/** The lock may hold: its report did not get through, or the phone cannot tell whether it has a PIN. */
const UNCONFIRMED = 'Lock not confirmed';

/** How long Status tells of a lock that failed or was cleared, on a phone that is not lost. */
const LOCK_NEWS_MS = 3 * DAY_MS;

/** Whether it has an erase that has not failed or expired, and so takes no commands. */
export function isErasing({ erase }: FleetDevice): boolean {
  return erase !== null && (isEraseUnderWay(erase.status) || erase.status === 'started');
}

/** Erased as far as anyone can tell, or retired and let go. What it last reported no longer holds. */
export function isGone(device: FleetDevice): boolean {
  return device.erase?.status === 'started' || (device.retiredAt !== null && !device.held);
}

/** The server's advice is for a phone in its owner's hands. */
export function adviceFor({ lost, erase }: FleetDevice, { advice }: Ability): string | null {
  return lost || erase ? null : advice;
}

/** Whether something would work, claiming no more than the rest of the screen does. */
export function judgeAbility(
  device: FleetDevice,
  ability: Ability,
  now: number,
): { tone: Tone; label: string } {
  if (ability.ok)
    return whySilent(device, now)
      ? { tone: 'warning', label: 'Once it reconnects' }
      : { tone: 'good', label: 'Would work' };
  const overlayHolds =
    ability.reason === WORDING.noScreenLock &&
    device.activationMode === 'fully_managed' &&
    parseInt(device.osVersion) >= 9;
  return { tone: 'warning', label: overlayHolds ? 'By overlay only' : 'Would not work' };
}

function lockCleared(at: string, now: number): string {
  return `At ${formatTime(at, now)} it reported that the lock was cleared, which takes its PIN if it has one.`;
}

/** The first reason why it could not be found, locked or erased today. */
export function mainConcern({ held, protection }: FleetDevice): string | null {
  if (held) return 'Retired while missing, so not released';
  return [protection.locate, protection.lock, protection.erase].find(({ ok }) => !ok)?.reason ?? null;
}

/** What became of the latest lock, on a phone that is not known to be locked. */
function describeUnheldLock(device: FleetDevice, lock: Command | undefined, now: number): Statement | null {
  const { lost, pinUnlockedAt } = device;
  if (lock && !isFinished(lock.state)) {
    const explained = lock.state === 'queued' && device.erase?.status === 'waiting';
    const body = explained ? 'The lock is waiting for the phone too.' : describeCommand(lock, device, now);
    return { tone: 'warning', title: lock.state === 'queued' ? 'Not locked yet' : UNCONFIRMED, body };
  }
  const endedAt = lock?.state === 'done' ? pinUnlockedAt : lock?.updatedAt;
  if (!lost && (!endedAt || now - Date.parse(endedAt) > LOCK_NEWS_MS)) return null;
  if (lock && lock.state !== 'done') {
    const next =
      lock.state === 'expired' && lost && 'While it is lost, it gets a new lock when it next calls.';
    const mayHold =
      lock.error === UNFINISHED_ERROR || (lock.result !== null && device.screenLockSet === null);
    const title = mayHold ? UNCONFIRMED : 'Not locked';
    return { tone: 'danger', title, body: sentences(describeCommand(lock, device, now), next) };
  }
  // A lost phone's PIN unlock is put as a question, by `describePinUnlock`.
  if (pinUnlockedAt)
    return lost
      ? null
      : { tone: 'info', title: 'Unlocked on the phone', body: lockCleared(pinUnlockedAt, now) };
  return lost
    ? { tone: 'warning', title: 'Not locked', body: 'No lock that the phone has confirmed is in force.' }
    : null;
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
  const unheld = describeUnheldLock(device, lock, now);
  if (!unheld || !device.lost) return unheld;
  return { ...unheld, body: sentences(unheld.body, 'Change the passwords of the accounts on it') };
}

function describeLoss(device: FleetDevice, now: number): Statement | null {
  const { lostAt, lastCheckInAt } = device;
  if (!lostAt) return null;
  const title = `Marked lost at ${formatTime(lostAt, now)}`;
  const kept = 'Each fix of its trail is kept for 30 days';
  const { ok, reason } = device.protection.locate;
  if (device.retiredAt || isErasing(device)) return { tone: 'danger', title, body: sentences(kept) };
  if (!ok) return { tone: 'danger', title, body: sentences('It cannot be followed for now', reason, kept) };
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
  const { lock } = device.protection;
  return { tone: 'warning', title: 'Not compliant', body: sentences(lock.reason, adviceFor(device, lock)) };
}

function describeRetirement(device: FleetDevice, now: number): Statement | null {
  if (!device.retiredAt) return null;
  let body = 'Its line is free, and this history is read-only.';
  if (device.held)
    body = isGone(device)
      ? 'Its line is free. It stays in the fleet list until you mark it found.'
      : sentences(
          'Its line is free, but the phone is not released: it keeps any lock and restrictions until you mark it found',
          isErasable(device) && 'It can still be erased',
        );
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
  const remedy =
    [!device.retiredAt && 'lock it again', isErasable(device) && 'erase it'].filter(Boolean).join(' or ') ||
    'change the passwords of the accounts on it';
  return {
    tone: 'warning',
    title: 'Unlocked on the phone. Has it been found?',
    body: sentences(
      lockCleared(device.pinUnlockedAt, now),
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
  const { locate } = device.protection;
  const { ok, reason } = locate;
  if (!ok && reason)
    return {
      tone: 'warning',
      title: reason,
      body: sentences(
        position ? 'This is the last known position. The phone may have moved.' : adviceFor(device, locate),
      ),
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
