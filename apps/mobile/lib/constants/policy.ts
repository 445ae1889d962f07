import type { PhoneStatus } from '@fdm/agent';
import type { ActivationMode, EraseScope, LocationOutcome, PolicyControl } from '@fdm/contract';
import { BriefcaseIcon, BuildingsIcon, UserIcon, type Icon } from '@/lib/theme/icons';

export const MODE_MEANINGS: Record<ActivationMode, { icon: Icon; summary: string }> = {
  fully_managed: { icon: BuildingsIcon, summary: 'Your company manages the whole phone.' },
  work_profile: {
    icon: BriefcaseIcon,
    summary: 'Your company manages a separate profile for work apps, and cannot see your personal ones.',
  },
  admin: { icon: UserIcon, summary: 'The phone is yours. Your company gets only the rights that you grant.' },
};

const ERASE_POWERS: Record<EraseScope, string | null> = {
  device: 'Erase the whole phone, personal data included',
  work_profile: 'Erase the work profile, leaving personal data alone',
  none: null,
};

/** What a fleet manager can and cannot do to this phone, once it has the rights that its mode asks for. */
export function companyPowers({ mode, eraseScope }: PhoneStatus): { can: string[]; cannot: string[] } {
  const seesApps = mode === 'fully_managed';
  const apps = 'See which apps are installed';
  const erase = ERASE_POWERS[eraseScope];
  return {
    can: [
      mode === 'admin'
        ? 'See where the phone is at all times, if you allow it'
        : 'See where the phone is at all times, as far as Android allows',
      'Ring it, lock it and send it messages',
      ...(erase ? [erase] : []),
      ...(seesApps ? [apps] : []),
    ],
    cannot: [
      ...(erase ? [] : ['Erase the phone']),
      ...(seesApps ? [] : [apps]),
      'See messages, calls, photos or browsing',
    ],
  };
}

export const LOCATION_POLICIES: Record<LocationOutcome, string> = {
  enforced:
    'Location is granted by company policy. It works without your permission, also with the app closed.',
  granted:
    'You allowed location all the time. You can change that in Settings, and your fleet manager will see that you did.',
  denied:
    'Location is not allowed, so none is collected. Your fleet manager sees “Location disabled by user”.',
  while_in_use: 'Location is allowed only while this app is open, so a lost phone cannot be found.',
  approximate: 'Only approximate location is allowed, which is too rough to find a lost phone.',
  switched_off: 'Location is switched off on this phone, so none is collected.',
};

/** The restrictions that an employee would notice. Location grants are covered by `LOCATION_POLICIES`. */
export const RESTRICTIONS: Partial<Record<PolicyControl, string>> = {
  locationSwitchFrozen: 'The location switch cannot be changed.',
  notifications: 'Notifications from this app stay on.',
  uninstallBlocked: 'This app cannot be uninstalled.',
  userControlDisabled: 'This app cannot be force-stopped or have its data cleared.',
  pauseLimited: 'If work apps stay paused for days, Android suspends personal apps until they are back on.',
};
