import { POLICY_CONTROLS, type LocationOutcome, type PolicyControl } from '@fdm/contract';
import type { SystemFacts } from '../ports.ts';
import { isCompanyOwned, isOwner } from './mode.ts';

export interface PolicyStep {
  control: PolicyControl;
  on: boolean;
}

/** `lift` is for a released phone, whose controls all go back to its user. */
export type PolicyGoal = 'enforce' | 'lift';

/** Whether Android lets this app set a control on this phone. */
export function canEnforce(control: PolicyControl, facts: SystemFacts): boolean {
  const { apiLevel, role } = facts;
  switch (control) {
    case 'coarseLocation':
    case 'fineLocation':
      return role === 'device_owner' ? facts.canGrantSensors : role === 'profile_owner' && apiLevel <= 30;
    case 'backgroundLocation':
      return apiLevel >= 29 && canEnforce('fineLocation', facts);
    case 'notifications':
      return isOwner(facts) && apiLevel >= 33;
    case 'locationOn':
      return role === 'device_owner';
    case 'locationSwitchFrozen':
      return isCompanyOwned(facts) && apiLevel >= 28;
    case 'uninstallBlocked':
      return isCompanyOwned(facts);
    case 'userControlDisabled':
      return isCompanyOwned(facts) && apiLevel >= (role === 'device_owner' ? 30 : 34);
    case 'pauseLimited':
      return role === 'profile_owner' && facts.companyOwnedProfile;
  }
}

/** The controls that policy holds, as read back from Android. */
export function heldControls(facts: SystemFacts): PolicyControl[] {
  const granted: Partial<Record<PolicyControl, boolean>> = facts.granted;
  return POLICY_CONTROLS.filter((control) =>
    control === 'locationOn'
      ? facts.locationEnabled && canEnforce(control, facts)
      : facts.enforced[control] && granted[control] !== false,
  );
}

/** The work-device location policy: what to change on a phone in this state, in order. */
export function policySteps(facts: SystemFacts, goal: PolicyGoal): PolicyStep[] {
  if (!isOwner(facts)) return [];
  const held = heldControls(facts);
  return POLICY_CONTROLS.flatMap((control): PolicyStep[] => {
    // A switch frozen while off would stop the user too from turning location on.
    const unwanted = goal === 'lift' || (control === 'locationSwitchFrozen' && !facts.locationEnabled);
    if (unwanted) return control !== 'locationOn' && facts.enforced[control] ? [{ control, on: false }] : [];
    return canEnforce(control, facts) && !held.includes(control) ? [{ control, on: true }] : [];
  });
}

export function hasLocationPermission({ granted }: SystemFacts): boolean {
  return granted.coarseLocation || granted.fineLocation;
}

export function canLocateInBackground(facts: SystemFacts): boolean {
  return hasLocationPermission(facts) && facts.granted.backgroundLocation;
}

/** The worst thing that is true of location on this phone. */
export function locationOutcome(facts: SystemFacts): LocationOutcome {
  if (!hasLocationPermission(facts)) return 'denied';
  if (!facts.locationEnabled) return 'switched_off';
  if (!facts.granted.backgroundLocation) return 'while_in_use';
  if (!facts.granted.fineLocation) return 'approximate';
  const { fineLocation, backgroundLocation } = facts.enforced;
  return fineLocation && (backgroundLocation || facts.apiLevel < 29) ? 'enforced' : 'granted';
}
