import type { ActivationMode, DeviceState, LocationOutcome } from '@fdm/contract';
import {
  ArchiveIcon,
  ClockIcon,
  DeviceMobileIcon,
  LockIcon,
  ShieldWarningIcon,
  SirenIcon,
  TrashIcon,
  type Icon,
} from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/palette';

export interface Look {
  label: string;
  icon: Icon;
  tone: Tone;
}

export const STATE_LOOKS: Record<DeviceState, Look> = {
  pending: { label: 'Pending', icon: ClockIcon, tone: 'info' },
  active: { label: 'Active', icon: DeviceMobileIcon, tone: 'good' },
  non_compliant: { label: 'Non-compliant', icon: ShieldWarningIcon, tone: 'warning' },
  lost: { label: 'Lost', icon: SirenIcon, tone: 'danger' },
  locked: { label: 'Locked', icon: LockIcon, tone: 'info' },
  wiping: { label: 'Wiping', icon: TrashIcon, tone: 'danger' },
  wiped: { label: 'Wiped', icon: TrashIcon, tone: 'quiet' },
  retired: { label: 'Retired', icon: ArchiveIcon, tone: 'quiet' },
};

export const MODE_LABELS: Record<ActivationMode, string> = {
  work_profile: 'Work profile',
  fully_managed: 'Fully managed',
  admin: 'User-owned with admin',
};

export const LOCATION_LABELS: Record<LocationOutcome, string> = {
  enforced: 'Enforced by policy',
  granted: 'Granted by the user',
  denied: 'Denied',
  while_in_use: 'Only while the app is open',
  approximate: 'Approximate only',
  switched_off: 'Switched off',
};
