import type { ActivationMode, EraseScope } from '@fdm/contract';
import type { SystemFacts, WipePlan } from '../ports.ts';

export function activationMode({ role }: SystemFacts): ActivationMode {
  if (role === 'device_owner') return 'fully_managed';
  return role === 'profile_owner' ? 'work_profile' : 'admin';
}

export function isAdminActive(facts: SystemFacts): boolean {
  return facts.role !== 'none';
}

export function isOwner({ role }: SystemFacts): boolean {
  return role === 'device_owner' || role === 'profile_owner';
}

/** Whether Android gives the company powers over the whole phone. */
export function isCompanyOwned(facts: SystemFacts): boolean {
  return facts.role === 'device_owner' || (facts.role === 'profile_owner' && facts.companyOwnedProfile);
}

/** From Android 14 `wipeData` no longer resets a phone, and only a company-owned one has `wipeDevice`. */
export function wipeCall(facts: SystemFacts): WipePlan['call'] | null {
  const { apiLevel, role } = facts;
  if (isCompanyOwned(facts) && apiLevel >= 34) return 'wipe_device';
  if (role === 'profile_owner') return facts.companyOwnedProfile ? 'wipe_parent_data' : 'wipe_data';
  // From any other user the call would remove that user alone.
  return apiLevel < 34 && facts.mainUser ? 'wipe_data' : null;
}

/** What an erase would remove, given admin rights. */
export function eraseScope(facts: SystemFacts): EraseScope {
  if (!wipeCall(facts)) return 'none';
  return facts.role === 'profile_owner' && !facts.companyOwnedProfile ? 'work_profile' : 'device';
}
