export const ROLES = ['device_user', 'fleet_manager'] as const;
export type Role = (typeof ROLES)[number];

export const ACTIVATION_MODES = ['work_profile', 'fully_managed', 'admin'] as const;
export type ActivationMode = (typeof ACTIVATION_MODES)[number];

export const DEVICE_STATES = [
  'pending',
  'active',
  'non_compliant',
  'lost',
  'locked',
  'wiping',
  'wiped',
  'retired',
] as const;
export type DeviceState = (typeof DEVICE_STATES)[number];

export const ERASE_SCOPES = ['device', 'work_profile', 'none'] as const;
export type EraseScope = (typeof ERASE_SCOPES)[number];

/** What the phone read back after applying the location policy. */
export const LOCATION_OUTCOMES = [
  'enforced',
  'granted',
  'denied',
  'while_in_use',
  'approximate',
  'switched_off',
] as const;
export type LocationOutcome = (typeof LOCATION_OUTCOMES)[number];

/** What an owner app can enforce. The first four are runtime permissions. */
export const POLICY_CONTROLS = [
  'coarseLocation',
  'fineLocation',
  'backgroundLocation',
  'notifications',
  'locationOn',
  'locationSwitchFrozen',
  'uninstallBlocked',
  'userControlDisabled',
  'pauseLimited',
] as const;
export type PolicyControl = (typeof POLICY_CONTROLS)[number];

export const FIX_SOURCES = ['gps', 'network', 'fused'] as const;

export const COMMAND_TYPES = ['locate', 'ring', 'lock', 'unlock', 'erase', 'message'] as const;
export type CommandType = (typeof COMMAND_TYPES)[number];

export const COMMAND_STATES = ['queued', 'delivered', 'executing', 'done', 'failed', 'expired'] as const;
export type CommandState = (typeof COMMAND_STATES)[number];

/** Ways to show a lock's message, strongest first. */
export const LOCK_MEANS = ['held_overlay', 'overlay', 'lock_screen_text', 'notification'] as const;
export type LockMeans = (typeof LOCK_MEANS)[number];

export const ERASE_STATUSES = [
  'waiting',
  'delivered',
  'maybe_erased',
  'starting',
  'started',
  'failed',
  'expired',
] as const;
export type EraseStatus = (typeof ERASE_STATUSES)[number];

export const AUDIT_ACTIONS = [
  'code.created',
  'code.refused',
  'device.enrolled',
  'device.lost',
  'device.found',
  'device.retired',
  'device.purged',
  'device.pin_unlocked',
  'device.admin_changed',
  'device.location_changed',
  'command.issued',
  'command.done',
  'command.failed',
  'command.expired',
  'command.reopened',
  'cap.reached',
  'location.viewed',
  'inventory.requested',
  'user.added',
  'user.changed',
  'user.disabled',
  'user.enabled',
  'user.password_changed',
  'line.added',
  'line.changed',
  'company.changed',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];
