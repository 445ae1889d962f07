import type { AuditAction } from '@fdm/contract';
import * as icons from '@/lib/theme/icons';
import type { Look } from './devices';

/** A label that begins with a space follows the name of the command. */
export const ACTION_LOOKS: Record<AuditAction, Look> = {
  'code.created': { label: 'Enrolment code created', icon: icons.KeyIcon, tone: 'brand' },
  'code.refused': { label: 'Enrolment code refused', icon: icons.KeyIcon, tone: 'warning' },
  'device.enrolled': { label: 'Phone enrolled', icon: icons.DeviceMobileIcon, tone: 'good' },
  'device.lost': { label: 'Marked lost', icon: icons.SirenIcon, tone: 'danger' },
  'device.found': { label: 'Marked found', icon: icons.CheckCircleIcon, tone: 'good' },
  'device.retired': { label: 'Phone retired', icon: icons.ArchiveIcon, tone: 'quiet' },
  'device.purged': { label: 'Locations and app list deleted', icon: icons.TrashIcon, tone: 'quiet' },
  'device.pin_unlocked': { label: 'Lock cleared on the phone', icon: icons.LockOpenIcon, tone: 'warning' },
  'device.admin_changed': { label: 'Device admin changed', icon: icons.ShieldWarningIcon, tone: 'warning' },
  'device.location_changed': { label: 'Location setting changed', icon: icons.MapPinIcon, tone: 'warning' },
  'command.issued': { label: ' requested', icon: icons.ClockIcon, tone: 'info' },
  'command.done': { label: ' done', icon: icons.CheckCircleIcon, tone: 'good' },
  'command.failed': { label: ' failed', icon: icons.WarningCircleIcon, tone: 'danger' },
  'command.expired': { label: ' expired', icon: icons.WarningCircleIcon, tone: 'danger' },
  'command.reopened': {
    label: ' not finished: the phone called again',
    icon: icons.WarningCircleIcon,
    tone: 'danger',
  },
  'cap.reached': { label: 'Hourly limit reached', icon: icons.ProhibitIcon, tone: 'danger' },
  'location.viewed': { label: 'Location viewed', icon: icons.EyeIcon, tone: 'quiet' },
  'inventory.requested': { label: 'App list requested', icon: icons.SquaresFourIcon, tone: 'quiet' },
  'user.added': { label: 'User added', icon: icons.UserIcon, tone: 'quiet' },
  'user.changed': { label: 'User changed', icon: icons.UserIcon, tone: 'quiet' },
  'user.disabled': { label: 'User disabled', icon: icons.UserIcon, tone: 'warning' },
  'user.enabled': { label: 'User enabled', icon: icons.UserIcon, tone: 'quiet' },
  'user.password_changed': { label: 'Password changed', icon: icons.KeyIcon, tone: 'quiet' },
  'line.added': { label: 'Line registered', icon: icons.SimCardIcon, tone: 'quiet' },
  'line.changed': { label: 'Line changed', icon: icons.SimCardIcon, tone: 'quiet' },
  'company.changed': { label: 'Company changed', icon: icons.GearSixIcon, tone: 'quiet' },
};
