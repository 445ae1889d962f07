import { succeeds, SYSTEM_CALL_MS, within } from './async.ts';
import { policySteps } from './phone/policy.ts';
import type { Session } from './session.ts';
import { blankState } from './storage/state.ts';

/** Follows a check-in reply that says `released`, and nothing else. Forgets all that was collected. */
export async function beginRelease(session: Session): Promise<void> {
  await session.save(({ deviceId, ownerLabel, msisdn, enrolledAt, ...kept }) => ({
    ...blankState({ deviceId, ownerLabel, msisdn, enrolledAt }),
    standing: 'releasing',
    deviceState: 'retired',
    lastCheckInAt: kept.lastCheckInAt,
    clockOffsetMs: kept.clockOffsetMs,
  }));
}

/**
 * Hands the phone back to its user. The tick stops last, so that whatever fails is tried again. Once done it
 * is never repeated, or admin rights granted for a new enrolment would be given up again.
 */
export async function finishRelease(session: Session): Promise<void> {
  const { ports, phone, shared } = session;
  const { clock, locator, system } = ports;
  if (!session.releasing) return;
  const attempt = (work: Promise<void>): Promise<boolean> =>
    succeeds(ports, 'release', within(clock, SYSTEM_CALL_MS, work));

  const steps = [
    await attempt(locator.stopWatching()),
    await attempt(system.clearLock()),
    await attempt(system.stopRinging()),
    await attempt(shared.vault.forget(session.deviceId)),
  ];
  const facts = await phone.applyPolicy('lift');
  if (facts.role === 'admin') steps.push(await attempt(system.removeAdmin()));
  await phone.read();
  if (steps.includes(false) || policySteps(facts, 'lift').length > 0) return;

  await within(clock, SYSTEM_CALL_MS, system.stopTicking());
  await session.save(() => ({ standing: 'released' }));
}
