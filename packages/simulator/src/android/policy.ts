import type { Permission, SystemFacts } from '@fdm/agent';
import type { PolicyControl } from '@fdm/contract';
import { isProfile, refuse, type PhoneMode, type PhoneState } from './state.ts';

const OWNERS: PhoneMode[] = ['fully_managed', 'company_profile', 'personal_profile'];

/** For each call that an owner can make, the first API level at which each mode may make it. */
const FROM_API: Record<PolicyControl, Partial<Record<PhoneMode, number>>> = {
  coarseLocation: { fully_managed: 23, company_profile: 23, personal_profile: 23 },
  fineLocation: { fully_managed: 23, company_profile: 23, personal_profile: 23 },
  backgroundLocation: { fully_managed: 29, company_profile: 29, personal_profile: 29 },
  notifications: { fully_managed: 33, company_profile: 33, personal_profile: 33 },
  locationOn: { fully_managed: 23 },
  locationSwitchFrozen: { fully_managed: 28, company_profile: 30 },
  uninstallBlocked: { fully_managed: 23, company_profile: 23, personal_profile: 23 },
  userControlDisabled: { fully_managed: 30, company_profile: 34, personal_profile: 34 },
  pauseLimited: { company_profile: 30 },
};

export const LOCATION_PERMISSIONS = ['coarseLocation', 'fineLocation', 'backgroundLocation'] as const;

function canGrantSensors({ mode, apiLevel, sensorOptOut }: PhoneState): boolean {
  return apiLevel < 31 ? OWNERS.includes(mode) : mode === 'fully_managed' && !sensorOptOut;
}

function isPermission(state: PhoneState, control: PolicyControl): control is Permission {
  return control in state.granted;
}

export function setControl(state: PhoneState, control: PolicyControl, on: boolean): void {
  if (state.apiLevel < (FROM_API[control][state.mode] ?? Infinity))
    refuse(`${control} is not available to this admin`);
  if (control === 'locationOn') {
    state.locationOn = on;
    return;
  }
  // A refused grant throws nothing: it just does not happen.
  if (on && LOCATION_PERMISSIONS.some((name) => name === control) && !canGrantSensors(state)) return;
  state.enforced[control] = on;
  if (on && isPermission(state, control)) state.granted[control] = true;
}

export function hasBackgroundLocation({ granted, apiLevel }: PhoneState): boolean {
  return granted.coarseLocation && (apiLevel < 29 || granted.backgroundLocation);
}

/** A work PIN hides the phone's until Android 12, and Android 8 does not even say that it is one. */
function screenLockSet(state: PhoneState): boolean | null {
  if (!isProfile(state) || !state.workPin || state.apiLevel >= 31) return state.pin !== null;
  return state.apiLevel < 28 ? true : null;
}

export function readFacts(state: PhoneState): SystemFacts {
  const roles = { fully_managed: 'device_owner', admin: 'admin', unmanaged: 'none' } as const;
  return {
    apiLevel: state.apiLevel,
    role: isProfile(state) ? 'profile_owner' : roles[state.mode as keyof typeof roles],
    companyOwnedProfile: state.mode === 'company_profile',
    mainUser: !isProfile(state) && !state.secondaryUser,
    canCreateWorkProfile: !OWNERS.includes(state.mode),
    canGrantSensors: canGrantSensors(state),
    granted: { ...state.granted, backgroundLocation: hasBackgroundLocation(state) },
    enforced: { ...state.enforced },
    locationEnabled: state.locationOn,
    screenLockSet: screenLockSet(state),
    batteryUnrestricted: state.batteryUnrestricted,
    overlayAllowed: state.overlayAllowed,
    processId: String(state.processCount),
    lockCommandId: state.lock?.plan.commandId ?? null,
    unlockedCommandId: state.unlockedCommandId,
  };
}

/** Takes the worst case for a profile that reaches Android 12: the grants that policy made go with the power. */
export function upgradeAndroid(state: PhoneState, apiLevel: number): void {
  if (state.apiLevel < 29 && apiLevel >= 29) state.granted.backgroundLocation = state.granted.coarseLocation;
  state.apiLevel = apiLevel;
  if (canGrantSensors(state)) return;
  for (const permission of LOCATION_PERMISSIONS) {
    if (state.enforced[permission]) state.granted[permission] = false;
    state.enforced[permission] = false;
  }
}
