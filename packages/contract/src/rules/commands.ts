import { ERASE_SILENCE_MS } from '../constants.ts';
import type { CommandState, CommandType, EraseStatus } from '../enums.ts';

const STEP: Record<CommandState, number> = {
  queued: 0,
  delivered: 1,
  executing: 2,
  done: 3,
  failed: 3,
  expired: 3,
};

export function isFinished(state: CommandState): boolean {
  return STEP[state] === STEP.done;
}

export function movesForward(from: CommandState, to: CommandState): boolean {
  return STEP[to] > STEP[from];
}

export function needsAdmin(type: CommandType): boolean {
  return type === 'lock' || type === 'erase';
}

/** Times are milliseconds since the epoch, by the server's clock. */
export interface CommandProgress {
  type: CommandType;
  state: CommandState;
  updatedAt: number;
  expiresAt: number;
  error: string | null;
}

export const UNFINISHED_ERROR = 'The phone received this but never reported the result';
const UNFINISHED_ERASE_ERROR = `${UNFINISHED_ERROR}. It may have been erased`;

const WITHDRAWN_UNFINISHED = 'Withdrawn before the phone reported a result';

/** The error of a command that the server ends while it is in `state`. */
export function withdrawalError(state: CommandState, why: string): string {
  return `${state === 'queued' ? 'Withdrawn before the phone received it' : WITHDRAWN_UNFINISHED}: ${why}`;
}

/**
 * Whether this command settles `locked`. An unlock that was received and never reported may have
 * run, and a phone is not shown as locked when it may not be.
 */
export function decidesLock({
  type,
  state,
  error,
}: Pick<CommandProgress, 'type' | 'state' | 'error'>): boolean {
  if (type === 'lock') return state === 'done';
  const unreported = error === UNFINISHED_ERROR || Boolean(error?.startsWith(WITHDRAWN_UNFINISHED));
  return type === 'unlock' && (state === 'done' || unreported);
}

/** The command as time alone has left it. `lastHeardAt` is the phone's latest call. */
export function settleCommand(command: CommandProgress, lastHeardAt: number, now: number): CommandProgress {
  if (isFinished(command.state)) return command;
  const erase = command.type === 'erase';
  if (erase && command.state === 'executing') {
    const silentSince = Math.max(command.updatedAt, lastHeardAt);
    // An erase begun just before it expires still gets its minute.
    if (silentSince < command.expiresAt) {
      const doneAt = silentSince + ERASE_SILENCE_MS;
      return now >= doneAt ? { ...command, state: 'done', updatedAt: doneAt } : command;
    }
  }
  if (now < command.expiresAt) return command;
  if (command.state === 'queued') return { ...command, state: 'expired', updatedAt: command.expiresAt };
  const error = erase ? UNFINISHED_ERASE_ERROR : UNFINISHED_ERROR;
  return { ...command, state: 'failed', updatedAt: command.expiresAt, error };
}

/** What can honestly be said of a settled erase. */
export function eraseStatus(erase: CommandProgress, lastHeardAt: number, now: number): EraseStatus {
  switch (erase.state) {
    case 'queued':
      return 'waiting';
    case 'delivered':
      return now - Math.max(erase.updatedAt, lastHeardAt) >= ERASE_SILENCE_MS ? 'maybe_erased' : 'delivered';
    case 'executing':
      return 'starting';
    case 'done':
      return 'started';
    default:
      return erase.state;
  }
}

/** Keyboards vary case, spacing, accents' encoding and apostrophes; none of that makes it another label. */
export function labelMatches(typed: string, label: string): boolean {
  const fold = (value: string): string =>
    value
      .normalize('NFKC')
      .replace(/\p{Cf}|[\ufe0e-\ufe0f]/gu, '')
      .replace(/[‘’ʼ]/g, "'")
      .replace(/\p{Pd}/gu, '-')
      .replace(/\s+/g, ' ')
      .trim()
      // Upper case has one form of the Greek sigma and, with this, one of the Turkish i.
      .toUpperCase()
      .replaceAll('İ', 'I');
  return fold(typed) !== '' && fold(typed) === fold(label);
}
