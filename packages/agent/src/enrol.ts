import { ApiError, enrolReply, enrolRequest, type EnrolReply, type EnrolRequest } from '@fdm/contract';
import { z } from 'zod';
import { SYSTEM_CALL_MS, tolerate, within } from './async.ts';
import { ForeignReply, safeServerUrl } from './http.ts';
import type { Ports, SystemFacts } from './ports.ts';
import type { Shared } from './session.ts';
import { parseRecord, type State } from './storage/schema.ts';
import { blankState } from './storage/state.ts';
import { fitText } from './text.ts';

const ATTEMPT_KEY = 'agent/attempt';
const attemptRecord = z.object({ attemptId: z.string(), msisdn: z.string(), code: z.string() });

/** The same number and code are the same attempt, even after a kill, so the server returns the same device. */
async function attemptIdFor({ store, clock }: Ports, { msisdn, code }: EnrolRequest): Promise<string> {
  const last = parseRecord(attemptRecord, await store.get(ATTEMPT_KEY));
  if (last?.msisdn === msisdn && last.code === code) return last.attemptId;
  const attemptId = clock.uuid();
  await store.set({ [ATTEMPT_KEY]: JSON.stringify({ attemptId, msisdn, code }) });
  return attemptId;
}

/** Enrols, saves the credential, and returns the new enrolment's first state, which inherits nothing. */
export async function enrol(
  { ports, phone, vault }: Shared,
  facts: SystemFacts,
  form: { msisdn: string; code: string },
  submit: (request: EnrolRequest) => Promise<EnrolReply>,
): Promise<State> {
  await safeServerUrl(ports);
  const model = fitText(ports.hardware.model, 100) || 'Android phone';
  const { data: request, error } = enrolRequest.safeParse({ ...(await phone.report(facts)), ...form, model });
  if (!request) throw new ApiError('invalid_request', error.issues[0]?.message);

  const attemptId = await attemptIdFor(ports, request);
  const reply = enrolReply.safeParse(await submit({ ...request, attemptId })).data;
  if (!reply) throw new ForeignReply(200);

  const { device, accessToken, refreshToken } = reply;
  const { id: deviceId, ownerLabel, msisdn } = device;
  const identity = { deviceId, ownerLabel, msisdn, enrolledAt: Date.parse(device.enrolledAt) };
  await vault.save({ ...identity, accessToken, refreshToken });
  await tolerate(ports, 'forget the attempt', ports.store.remove([ATTEMPT_KEY]));
  if (facts.lockCommandId)
    await tolerate(
      ports,
      'clear the old lock',
      within(ports.clock, SYSTEM_CALL_MS, ports.system.clearLock()),
    );
  return { ...blankState(identity), deviceState: device.state, compliant: device.compliant };
}
