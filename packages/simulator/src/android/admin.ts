import type { LockPlan, WipePlan } from '@fdm/agent';
import type { LockMeans } from '@fdm/contract';
import { freshInstall, isProfile, refuse, type PhoneState } from './state.ts';

function takesEffect(state: PhoneState, means: LockMeans): boolean {
  switch (means) {
    case 'held_overlay':
      return state.mode === 'fully_managed';
    case 'overlay':
      return state.mode === 'fully_managed' || state.apiLevel < 29 || state.overlayAllowed;
    case 'lock_screen_text':
      return state.mode === 'fully_managed' || state.mode === 'company_profile';
    case 'notification':
      return state.granted.notifications;
  }
}

export function lock(state: PhoneState, plan: LockPlan): LockMeans[] {
  if (state.mode === 'unmanaged') refuse('No active admin for policy force-lock');
  if (plan.viaParent && !isProfile(state)) refuse('The current user does not have a parent profile');
  // A profile's own call may lock only the profile, and with no screen lock the screen merely turns off.
  if (state.pin !== null && (plan.viaParent || !isProfile(state))) state.keyguardShowing = true;
  const shownAs = plan.means.filter((means) => takesEffect(state, means));
  state.lock = { plan, shownAs, pinSet: state.pin !== null, overlayLeft: false };
  state.unlockedCommandId = null;
  return shownAs;
}

/** Clears the lock on the phone itself, as against by a command. */
export function clearLockByHand(state: PhoneState): void {
  state.unlockedCommandId = state.lock?.plan.commandId ?? state.unlockedCommandId;
  state.lock = null;
}

function scopeOf(state: PhoneState, call: WipePlan['call']): 'device' | 'work_profile' {
  const { mode, apiLevel } = state;
  if (mode === 'unmanaged') refuse('No active admin for policy wipe-data');
  if (call === 'wipe_device') {
    if (apiLevel < 34) throw new Error('NoSuchMethodError: wipeDevice');
    if (mode !== 'fully_managed' && mode !== 'company_profile') refuse('Caller may not wipe the device');
    return 'device';
  }
  if (call === 'wipe_data' && isProfile(state)) return 'work_profile';
  if (call === 'wipe_parent_data' && mode !== 'company_profile') refuse('Caller may not wipe the parent');
  if (state.secondaryUser) throw new Error("The app is not installed for the phone's main user");
  if (apiLevel >= 34) throw new Error('IllegalStateException: User 0 is a system user and cannot be removed');
  return 'device';
}

export function wipe(state: PhoneState, plan: WipePlan): void {
  state.pendingWipe = null;
  const erased = scopeOf(state, plan.call);
  Object.assign(state, freshInstall(state.apiLevel), { erased, appOpen: false });
  if (erased === 'device')
    Object.assign(state, { pin: null, keyguardShowing: false, awaitingFirstUnlock: false });
}
