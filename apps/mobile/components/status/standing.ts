import type { AgentStatus, EnrolmentStatus } from '@fdm/agent';
import { SILENCE_LIMIT_MS, WORDING, type ActivationMode, type DeviceState } from '@fdm/contract';
import { STATE_LOOKS, type Look } from '@/lib/constants/devices';
import {
  ArchiveIcon,
  ClockIcon,
  KeyIcon,
  LockIcon,
  ShieldCheckIcon,
  ShieldWarningIcon,
} from '@/lib/theme/icons';

export interface Verdict extends Look {
  detail: string;
}

/** An app cannot give up being an owner without a reset, so retiring leaves something behind. */
const AFTER_RETIREMENT: Record<ActivationMode, string> = {
  admin: 'You can uninstall this app.',
  work_profile: 'The work profile stays until it is removed in Settings or the phone is reset.',
  fully_managed: 'This app stays the owner of the phone until a factory reset.',
};

const STATE_DETAILS: Partial<Record<DeviceState, string>> = {
  lost: 'Your fleet manager marked this phone lost, and is following its location. If you have it, tell them.',
  locked: 'Your fleet manager locked this phone. Contact them if you do not know why.',
  wiping: 'Your fleet manager sent an erase to this phone. It cannot be withdrawn.',
};

/** The headline of Status: how this phone stands with the company, and what to do about it. */
export function verdictOf(enrolment: EnrolmentStatus, status: AgentStatus): Verdict {
  switch (enrolment.standing) {
    case 'released':
      return {
        label: 'No longer managed',
        icon: ArchiveIcon,
        tone: 'quiet',
        detail: `Your fleet manager retired this phone. Nothing more is collected. ${AFTER_RETIREMENT[status.phone.mode]}`,
      };
    case 'held':
      return {
        label: 'Retired while missing',
        icon: LockIcon,
        tone: 'danger',
        detail: `This phone keeps its lock and restrictions${status.phone.eraseScope === 'none' ? '' : ', and can still be erased,'} until the fleet manager marks it found. If you have it, tell them.`,
      };
    case 'no_credential':
      return {
        label: 'Cut off from your company',
        icon: KeyIcon,
        tone: 'danger',
        detail:
          'This phone has lost its credential, so it cannot check in or be found. Ask your fleet manager to retire it and give you a new code, then enrol again.',
      };
    case 'managed':
      return complianceOf(enrolment, status);
  }
}

function complianceOf(enrolment: EnrolmentStatus, { phone, now }: AgentStatus): Verdict {
  const failing = { label: 'Not compliant', icon: ShieldWarningIcon, tone: 'warning' } as const;
  // The phone knows this before the server does.
  if (!phone.adminActive) return { ...failing, detail: `${WORDING.adminNotActive}. Turn it on below.` };
  if (enrolment.lastCheckInAt === null)
    return {
      label: 'Waiting for the first check-in',
      icon: ClockIcon,
      tone: 'info',
      detail: 'Connect to the internet to finish.',
    };
  if (now - enrolment.lastCheckInAt >= SILENCE_LIMIT_MS)
    return {
      ...failing,
      detail: 'It has not checked in for 24 hours. Connect to the internet to put this right.',
    };
  if (!enrolment.compliant)
    return { ...failing, detail: 'Connect to the internet and check in to put this right.' };
  return {
    label: 'Compliant',
    icon: ShieldCheckIcon,
    tone: 'good',
    detail: 'This phone is managed by your company.',
  };
}

/** A state that compliance alone would hide. */
export function stateNotice({ standing, state }: EnrolmentStatus): Verdict | null {
  const detail = STATE_DETAILS[state];
  return standing === 'managed' && detail ? { ...STATE_LOOKS[state], detail } : null;
}
