import { HOUR_MS } from '../constants.ts';
import type { Ability, Device, Protection } from '../schemas/devices.ts';
import { WORDING } from '../wording.ts';
import { isSilent, type StateFacts } from './state.ts';

export type ProtectionFacts = StateFacts &
  Pick<
    Device,
    | 'activationMode'
    | 'locationGranted'
    | 'locationEnabled'
    | 'locationPrecise'
    | 'locationPolicy'
    | 'screenLockSet'
    | 'eraseScope'
    | 'batteryUnrestricted'
    | 'held'
  > & { positionAt: number | null };

/** Check-ins that go on this long with no usable fix mean that location does not work. */
export const NO_FIX_LIMIT_MS = 2 * HOUR_MS;

const works = (reason: string | null = null, advice: string | null = null): Ability => ({
  ok: true,
  reason,
  advice,
});
const fails = (reason: string, advice: string | null = null): Ability => ({ ok: false, reason, advice });

const NO_ADMIN = fails(WORDING.adminNotActive, 'Ask the employee to open the app and turn device admin on.');
const RETIRED = fails('This phone is retired');

/** A cause that stops every command from reaching the phone. */
function unreachable(facts: ProtectionFacts, now: number): Ability | null {
  if (facts.eraseStatus === 'started') return fails('An erase has started on this phone');
  if (facts.retired && !facts.held) return RETIRED;
  if (!isSilent(facts, now)) return null;
  return facts.activationMode === 'work_profile'
    ? fails(
        'No check-in for over 24 h. The work profile may simply be paused',
        'Ask the employee to turn work apps back on and open the app.',
      )
    : fails(
        'No check-in for over 24 h',
        'Ask the employee to connect the phone, unlock it and open the app. A restarted phone is silent until its first unlock.',
      );
}

function canLocate(facts: ProtectionFacts): Ability {
  if (facts.retired) return RETIRED;
  if (facts.locationPolicy === 'while_in_use')
    return fails(
      'Location allowed only while the app is open',
      'Ask the employee to set the location permission to "Allow all the time".',
    );
  if (!facts.locationGranted)
    return fails(
      WORDING.locationDisabled,
      'Ask the employee to open the app and allow location all the time.',
    );
  if (facts.locationEnabled === false)
    return fails(
      WORDING.locationDisabled,
      "The phone's location switch is off. Ask the employee to turn it on.",
    );
  if (facts.locationPrecise === false)
    return fails(
      'Only approximate location is allowed',
      'Ask the employee to turn on "Use precise location" for the app.',
    );
  if ((facts.lastCheckInAt ?? 0) - (facts.positionAt ?? facts.enrolledAt) >= NO_FIX_LIMIT_MS)
    return fails(
      'Checking in, but no usable location for over 2 h',
      'The phone may be deep indoors, or faking its location. Try Locate now.',
    );
  if (facts.batteryUnrestricted === false)
    return works(
      'Battery saving may delay locations',
      'Ask the employee to open the app and allow it to run in the background.',
    );
  return works();
}

function canLock(facts: ProtectionFacts): Ability {
  if (facts.retired) return RETIRED;
  if (!facts.adminActive) return NO_ADMIN;
  if (facts.screenLockSet === false)
    return fails(WORDING.noScreenLock, 'Ask the employee to set a PIN, pattern or password.');
  return facts.screenLockSet ? works() : works('Not known whether the phone has a screen lock');
}

function canErase(facts: ProtectionFacts): Ability {
  // First, since turning device admin on would not help.
  if (facts.eraseScope === 'none')
    return fails(WORDING.cannotErase, 'Enrol it again with a work profile, or as fully managed.');
  if (!facts.adminActive) return NO_ADMIN;
  return works(facts.eraseScope === 'work_profile' ? 'Only the work profile would be erased' : null);
}

/** Would finding, locking and erasing this phone work today? */
export function protectionOf(facts: ProtectionFacts, now: number): Protection {
  const cutOff = unreachable(facts, now);
  if (cutOff) return { locate: cutOff, lock: cutOff, erase: cutOff };
  return { locate: canLocate(facts), lock: canLock(facts), erase: canErase(facts) };
}

export function needsAttention(facts: ProtectionFacts, protection: Protection): boolean {
  if (facts.eraseStatus === 'started' || (facts.retired && !facts.held)) return false;
  const eraseMissed = facts.eraseStatus === 'failed' || facts.eraseStatus === 'expired';
  return eraseMissed || !(protection.locate.ok && protection.lock.ok && protection.erase.ok);
}
