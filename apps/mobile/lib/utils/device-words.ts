import { isEraseUnderWay, isFinished, type Command, type FleetDevice } from '@fdm/contract';
import { describeCommand, describeErase, type Statement } from './command-words';
import { formatTime } from './format';

/** Whether it has an erase that has not failed or expired, and so takes no commands. */
export function isErasing({ erase }: FleetDevice): boolean {
  return erase !== null && (isEraseUnderWay(erase.status) || erase.status === 'started');
}

/** The first reason why it could not be found, locked or erased today. */
export function mainConcern({ protection }: FleetDevice): string | null {
  return [protection.locate, protection.lock, protection.erase].find(({ ok }) => !ok)?.reason ?? null;
}

function describeLock(device: FleetDevice, history: Command[], now: number): Statement | null {
  if (device.erase?.status === 'started' || (device.retiredAt && !device.held)) return null;
  const latest = history.find(({ type }) => type === 'lock' || type === 'unlock');
  const lock = latest?.type === 'lock' ? latest : undefined;
  const story = lock && describeCommand(lock, device, now);
  if (device.locked) {
    const done = lock?.state === 'done';
    return {
      tone: 'info',
      title: done ? `Locked at ${formatTime(lock.updatedAt, now)}` : 'Locked',
      body: (done && story) || 'The phone confirmed a lock, and has not reported an unlock since.',
    };
  }
  if (!device.lost || device.pinUnlockedAt) return null;
  if (lock && story && lock.state !== 'done')
    return isFinished(lock.state)
      ? { tone: 'danger', title: 'Not locked', body: story }
      : { tone: 'warning', title: 'Not locked yet', body: story };
  return { tone: 'warning', title: 'Not locked', body: 'No lock that the phone has confirmed is in force.' };
}

function describeLoss(device: FleetDevice, now: number): Statement | null {
  if (!device.lostAt) return null;
  const following = !device.retiredAt && !isErasing(device) && device.protection.locate.ok;
  return {
    tone: 'danger',
    title: `Marked lost at ${formatTime(device.lostAt, now)}`,
    body: following
      ? 'Once it hears of this, it reports its position about every 2 min, and this screen follows it.'
      : 'The trail from before the loss stays for 30 days.',
  };
}

function describeRetirement({ retiredAt, held }: FleetDevice, now: number): Statement | null {
  if (!retiredAt) return null;
  return {
    tone: 'quiet',
    title: `Retired at ${formatTime(retiredAt, now)}`,
    body: held
      ? 'Its line is free, but the phone is not released: it keeps any lock and restrictions until you mark it found, and can still be erased.'
      : 'Its line is free, and this history is read-only.',
  };
}

/** What a manager must know before anything else, gravest first. */
export function describeStanding(device: FleetDevice, history: Command[], now: number): Statement[] {
  return [
    device.erase && describeErase(device.erase, device, now),
    describeLoss(device, now),
    describeLock(device, history, now),
    describeRetirement(device, now),
  ].filter((statement) => statement !== null);
}
