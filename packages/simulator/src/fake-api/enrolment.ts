import {
  ApiError,
  CODE_LIFETIME_MS,
  CODE_MAX_WRONG_TRIES,
  phoneReportSchema,
  type Line,
} from '@fdm/contract';
import { issueTokens } from './accounts.ts';
import { iso, type Call, type DeviceRecord, type Handlers, type Records } from './records.ts';
import { toDevice } from './view.ts';

function spendCode(records: Records, line: Line, typed: string): void {
  const codes = records.codes.get(line.id) ?? [];
  const match = codes.filter(({ code }) => code === typed).at(-1);
  const latest = codes.at(-1);
  if (!match) {
    if (latest) latest.wrongTries++;
    throw new ApiError('code_invalid');
  }
  const usedUp = match.spent || match.wrongTries >= CODE_MAX_WRONG_TRIES;
  if (match !== latest || usedUp || records.clock.now() >= match.expiresAt)
    throw new ApiError('code_expired');
  match.spent = true;
}

function addDevice(
  records: Records,
  line: Line,
  { body, principal }: Call<'enrol'>,
  attempt: string | null,
): DeviceRecord {
  const now = records.clock.now();
  const { model, osVersion, appVersion, activationMode, eraseScope } = body;
  const device: DeviceRecord = {
    id: records.random.uuid(),
    line,
    userId: principal.user.id,
    facts: { ...phoneReportSchema.parse(body), model, osVersion, appVersion, activationMode, eraseScope },
    attempt,
    enrolledAt: now,
    lastCheckInAt: body.adminActive ? now : null,
    lastHeardAt: now,
    droppedFixes: 0,
    lost: null,
    relockDue: false,
    lock: null,
    pinUnlockedAt: null,
    erase: null,
    retiredAt: null,
    held: false,
    commands: [],
    fixes: new Map(),
    inventory: { takenAt: null, apps: [], requestedAt: null },
    access: [],
    waiting: new Set(),
  };
  records.devices.set(device.id, device);
  line.deviceId = device.id;
  return device;
}

export const enrolmentHandlers: Handlers = {
  createCode(records, { body, principal }) {
    const line = records.lines.find(
      ({ id, companyId }) => id === body.lineId && companyId === principal.user.companyId,
    );
    if (!line) throw new ApiError('not_found');
    if (line.deviceId) throw new ApiError('line_bound');
    const code = String(Math.floor(records.random.random() * 1e6)).padStart(6, '0');
    const expiresAt = records.clock.now() + CODE_LIFETIME_MS;
    records.codes.set(line.id, [
      ...(records.codes.get(line.id) ?? []),
      { code, expiresAt, wrongTries: 0, spent: false },
    ]);
    return { code, expiresAt: iso(expiresAt), appUrl: null, setupQr: null };
  },

  enrol(records, call) {
    const { body, principal } = call;
    const { user } = principal;
    const line = records.lines.find(
      ({ msisdn, companyId }) => msisdn === body.msisdn && companyId === user.companyId,
    );
    if (!line) throw new ApiError('line_not_registered');

    const attempt = body.attemptId ? [body.attemptId, user.id, body.code].join() : null;
    let device = records.devices.get(line.deviceId ?? '');
    if (device && (attempt === null || device.attempt !== attempt)) throw new ApiError('line_bound');
    if (!device) {
      spendCode(records, line, body.code);
      device = addDevice(records, line, call, attempt);
    }
    const tokens = issueTokens(records, { caller: 'phone', user, deviceId: device.id });
    return { ...tokens, device: toDevice(device, records.clock.now()) };
  },
};
