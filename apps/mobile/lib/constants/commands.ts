import type { CommandState, CommandType, EraseScope, LockMeans } from '@fdm/contract';
import {
  BellRingingIcon,
  ChatTextIcon,
  CrosshairIcon,
  LockIcon,
  LockOpenIcon,
  TrashIcon,
} from '@/lib/theme/icons';
import type { Look } from './devices';

export const COMMAND_LOOKS: Record<CommandType, Look> = {
  locate: { label: 'Locate', icon: CrosshairIcon, tone: 'brand' },
  ring: { label: 'Ring', icon: BellRingingIcon, tone: 'brand' },
  lock: { label: 'Lock', icon: LockIcon, tone: 'info' },
  unlock: { label: 'Unlock', icon: LockOpenIcon, tone: 'info' },
  erase: { label: 'Erase', icon: TrashIcon, tone: 'danger' },
  message: { label: 'Message', icon: ChatTextIcon, tone: 'brand' },
};

export const PROGRESS_LOOKS: Record<CommandState, Omit<Look, 'icon'>> = {
  queued: { label: 'Queued', tone: 'warning' },
  delivered: { label: 'Delivered', tone: 'info' },
  executing: { label: 'Executing', tone: 'info' },
  done: { label: 'Done', tone: 'good' },
  failed: { label: 'Failed', tone: 'danger' },
  expired: { label: 'Expired', tone: 'danger' },
};

export const MEANS_LABELS: Record<LockMeans, string> = {
  held_overlay: 'an overlay that cannot be left',
  overlay: 'an overlay that can be left',
  lock_screen_text: 'lock-screen text',
  notification: 'a notification',
};

export const SCOPE_LABELS: Record<EraseScope, string> = {
  device: 'The whole phone',
  work_profile: 'Only the work profile',
  none: 'Not possible',
};
