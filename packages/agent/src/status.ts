import { isNewerRelease, type ProvisioningExtras } from '@fdm/contract';
import { activationMode, eraseScope, isAdminActive, isCompanyOwned } from './phone/mode.ts';
import { heldControls, locationOutcome } from './phone/policy.ts';
import type { PhoneReader } from './phone/reader.ts';
import { missingRights } from './phone/rights.ts';
import type { SystemFacts } from './ports.ts';
import type { Session } from './session.ts';
import type { EnrolmentStatus, PhoneStatus } from './types.ts';

export function standingOf({ state, shared }: Session): EnrolmentStatus['standing'] {
  if (state.standing === 'releasing' || state.standing === 'released') return 'released';
  return state.credentialRefused || shared.vault.lacks(state.deviceId) ? 'no_credential' : state.standing;
}

export function phoneStatus(
  phone: PhoneReader,
  facts: SystemFacts,
  provisioned: ProvisioningExtras,
): PhoneStatus {
  const refused = phone.refused(facts);
  return {
    mode: activationMode(facts),
    apiLevel: facts.apiLevel,
    provisioned,
    companyOwned: isCompanyOwned(facts),
    adminActive: isAdminActive(facts),
    eraseScope: eraseScope(facts),
    canCreateWorkProfile: facts.canCreateWorkProfile,
    location: locationOutcome(facts),
    enforced: heldControls(facts),
    refused,
    missingRights: missingRights(facts, refused),
  };
}

export function enrolmentStatus(session: Session): EnrolmentStatus {
  const { state } = session;
  const { platformRelease, ringingUntil } = state;
  return {
    standing: standingOf(session),
    deviceId: state.deviceId,
    ownerLabel: state.ownerLabel,
    msisdn: state.msisdn,
    state: state.deviceState,
    compliant: state.compliant,
    platformRelease,
    updateNeeded: platformRelease !== null && isNewerRelease(platformRelease, session.ports.app.release),
    lastCheckInAt: state.lastCheckInAt,
    lastFixAt: state.lastFixAt,
    lastSentFix: state.lastSentFix,
    offlineSince: state.offlineSince,
    queuedCheckIns: state.checkIns.length,
    queuedFixes: state.fixes.length,
    messages: state.messages,
    ringingUntil: ringingUntil !== null && ringingUntil > session.now() ? ringingUntil : null,
  };
}
