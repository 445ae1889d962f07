import type { PolicyControl } from '@fdm/contract';
import type { Right, SystemFacts } from '../ports.ts';
import { isAdminActive } from './mode.ts';
import { canEnforce, hasLocationPermission } from './policy.ts';

/** From Android 10 only a device owner may open a screen from the background without the user's grant. */
export function canShowOverlay(facts: SystemFacts): boolean {
  return facts.role === 'device_owner' || facts.apiLevel < 29 || facts.overlayAllowed;
}

/** What to ask the user for: all that is missing, less what policy will grant unless Android `refused` it. */
export function missingRights(facts: SystemFacts, refused: PolicyControl[]): Right[] {
  const { granted } = facts;
  const upToUser = (control: PolicyControl): boolean =>
    !canEnforce(control, facts) || refused.includes(control);
  const missing: Record<Right, boolean> = {
    admin: !isAdminActive(facts),
    location: !hasLocationPermission(facts) && upToUser('fineLocation'),
    preciseLocation: granted.coarseLocation && !granted.fineLocation && upToUser('fineLocation'),
    backgroundLocation: facts.apiLevel >= 29 && !granted.backgroundLocation && upToUser('backgroundLocation'),
    locationSwitch: !facts.locationEnabled && upToUser('locationOn'),
    notifications: !granted.notifications && upToUser('notifications'),
    battery: !facts.batteryUnrestricted,
    overlay: !canShowOverlay(facts),
    screenLock: facts.screenLockSet === false,
  };
  return (Object.keys(missing) as Right[]).filter((right) => missing[right]);
}
