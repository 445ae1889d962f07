import {
  CHECK_IN_INTERVAL_S,
  COMMAND_LIFETIME_MS,
  POSITION_ACCURACY_M,
  SECOND_MS,
  WORDING,
  type Command,
  type EraseSummary,
  type FleetDevice,
} from '@fdm/contract';
import { MEANS_LABELS } from '@/lib/constants/commands';
import type { Tone } from '@/lib/theme/palette';
import { formatAgo, formatDateTime, formatDistance, formatTime, sentences } from './format';

export interface Statement {
  tone: Tone;
  title: string;
  body: string;
}

const OVERDUE_MS = 2 * CHECK_IN_INTERVAL_S * SECOND_MS;

const PUSH_LIMITS: Record<FleetDevice['push'], string> = {
  ready: '',
  no_token: 'This phone takes no push, so it collects commands about every 15 min.',
  not_configured: 'Push is not set up, so it collects commands about every 15 min.',
};

export function lastSeen({ lastCheckInAt }: FleetDevice, now: number): string {
  return lastCheckInAt ? `last seen ${formatAgo(lastCheckInAt, now)}` : 'not seen since it enrolled';
}

/** What can be guessed of a phone that has missed two check-ins. */
export function whySilent(device: FleetDevice, now: number): string | null {
  if (now - Date.parse(device.lastCheckInAt ?? device.enrolledAt) <= OVERDUE_MS) return null;
  return sentences(
    'It may be off, offline, or restarted and not yet unlocked',
    device.activationMode === 'work_profile' && 'Its work profile may simply be paused',
  );
}

function whyWaiting(device: FleetDevice | undefined, now: number): string {
  if (!device) return 'Waiting for the phone.';
  // Push would not reach a phone that has stopped calling, either.
  const cause = whySilent(device, now) ?? PUSH_LIMITS[device.push];
  return sentences(`Waiting for the phone, ${lastSeen(device, now)}`, cause);
}

function howShown({ payload, result }: Command): string | null {
  if (!result?.shownAs) return null;
  const what = payload.message ? 'Message' : 'Standard notice';
  const means = result.shownAs.map((shown) => MEANS_LABELS[shown]);
  const last = means.pop();
  if (!last) return `The ${what.toLowerCase()} could not be shown`;
  return `${what} shown as ${means.length > 0 ? `${means.join(', ')} and ${last}` : last}`;
}

function eraseStarted(at: string, now: number): string {
  return `Erase started on the phone at ${formatTime(at, now)}; silent since`;
}

function describeDone(command: Command, now: number): string {
  const { result } = command;
  switch (command.type) {
    case 'locate': {
      if (!result?.fixTakenAt) return 'The phone answered.';
      const taken = `Answered with a fix taken at ${formatTime(result.fixTakenAt, now)}`;
      if (!result.accuracyM) return `${taken}, of unknown accuracy, so it is not shown as the position.`;
      const vague = result.accuracyM > POSITION_ACCURACY_M ? ': too vague to show as the position' : '';
      return `${taken}, accurate to ${formatDistance(result.accuracyM)}${vague}.`;
    }
    case 'ring':
      return result?.muted
        ? 'Started, but the phone reports that it made no sound.'
        : 'Ringing started on the phone.';
    case 'lock': {
      const holder = result?.heldBy === 'lock_task' ? 'an overlay that only Unlock removes' : 'its PIN';
      const held = result?.heldBy ? `Locked, and held by ${holder}` : 'The phone reported the lock done';
      return sentences(held, howShown(command));
    }
    case 'unlock':
      return "Our overlay and message were removed. The phone's own PIN is unchanged.";
    case 'message':
      return result?.shownAs?.length === 0
        ? "No notification could be shown. The message is on the app's Status screen."
        : 'It reached the phone. Whether it was read is not known.';
    case 'erase': {
      const started = command.timeline.findLast(({ state }) => state === 'executing');
      return `${eraseStarted(started?.at ?? command.updatedAt, now)}.`;
    }
  }
}

/** Where a command stands, and why, in words that claim no more than the phone has reported. */
export function describeCommand(command: Command, device: FleetDevice | undefined, now: number): string {
  const expiry = `Expires ${formatDateTime(command.expiresAt, now)}.`;
  switch (command.state) {
    case 'queued':
      return `${whyWaiting(device, now)} ${expiry}`;
    case 'delivered':
      return device?.erase?.commandId === command.id && device.erase.status === 'maybe_erased'
        ? 'May have been erased: the phone received this and has been silent since.'
        : `The phone has received this, and has not yet reported on it. ${expiry}`;
    case 'executing':
      return `The phone has started, and has not yet reported the result. ${expiry}`;
    case 'done':
      return describeDone(command, now);
    case 'failed':
      return sentences(command.error ?? WORDING.noReason, howShown(command));
    case 'expired':
      return 'The phone did not collect this within 7 days, so it will never run.';
  }
}

export const ERASE_PILLS: Record<EraseSummary['status'], string> = {
  waiting: 'Erase waiting',
  delivered: 'Erase delivered',
  maybe_erased: 'May have been erased',
  starting: 'Erase starting',
  started: 'Erase started',
  failed: 'Erase failed',
  expired: 'Erase expired',
};

/** Whether an erase would work, once the phone has collected it. */
export function isErasable({ adminActive, eraseScope }: FleetDevice): boolean {
  return adminActive && eraseScope !== 'none';
}

function afterMissedErase(device: FleetDevice): string {
  return isErasable(device) ? 'You can send the erase again' : 'Another erase would fail too';
}

export function describeErase(erase: EraseSummary, device: FleetDevice, now: number): Statement {
  const title = ERASE_PILLS[erase.status];
  const at = formatTime(erase.at, now);
  const scope = erase.scope === 'work_profile' ? ' It covers only the work profile.' : '';
  switch (erase.status) {
    case 'waiting':
      return {
        tone: 'warning',
        title,
        body: `Nothing is erased yet. ${whyWaiting(device, now)}${scope} Expires ${formatDateTime(Date.parse(erase.at) + COMMAND_LIFETIME_MS, now)}.`,
      };
    case 'delivered':
      return {
        tone: 'warning',
        title,
        body: `The phone received it at ${at}, and has not yet said that it started.`,
      };
    case 'maybe_erased':
      return {
        tone: 'warning',
        title,
        body: `The phone received the erase at ${at} and has been silent since. If it calls again, it gets the erase again.`,
      };
    case 'starting':
      return { tone: 'warning', title, body: `The phone said at ${at} that it was about to erase.${scope}` };
    case 'started':
      return {
        tone: 'info',
        title: eraseStarted(erase.at, now),
        body: `An erased phone cannot report, so silence is the expected sign. If it calls again, it gets the erase again.${scope}`,
      };
    case 'failed':
      return {
        tone: 'danger',
        title,
        body: sentences(
          erase.error ?? WORDING.noReason,
          'Assume that its data is still there',
          afterMissedErase(device),
        ),
      };
    case 'expired':
      return {
        tone: 'danger',
        title,
        body: sentences(
          'The phone did not collect it within 7 days, so nothing was erased',
          afterMissedErase(device),
        ),
      };
  }
}
