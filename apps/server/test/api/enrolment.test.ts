import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, MSISDN_HINT, type EnrolRequest } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { HEALTHY_PHONE, TestPhone } from '../support/callers.ts';
import { auditTrail, outcome, refusal, useServer } from '../support/suite.ts';

const CHECKSUM = 'c'.repeat(43);
const suite = useServer({
  FDM_PUBLIC_URL: 'https://fleet.example.com',
  FDM_APP_URL: 'https://fleet.example.com/app',
  FDM_APK_URL: 'https://fleet.example.com/agent.apk',
  FDM_APK_CHECKSUM: CHECKSUM,
});

const enrol = (body: EnrolRequest) => suite.company.employee.call('enrol', { body });
const newRequest = async (facts?: Partial<EnrolRequest>) =>
  suite.company.enrolment(await suite.company.addLine(), facts);
const fleetSize = async () => (await suite.company.manager.call('listDevices')).total;

function mistyped(request: EnrolRequest): EnrolRequest {
  return { ...request, code: request.code.replace(/^\d/, (digit) => String((Number(digit) + 1) % 10)) };
}

describe('enrolment', () => {
  test('makes an active device, binds the line, uses the code and is audited', async () => {
    const { company, server } = suite;
    const line = await company.addLine();
    const { device } = await enrol(await company.enrolment(line, { batteryPct: 55 }));
    expect(device).toMatchObject({
      ...{ ...HEALTHY_PHONE, state: 'active', batteryPct: 55, lastCheckInAt: server.clock.iso() },
      ...{ companyId: company.id, lineId: line.id, userId: company.employee.id },
      ...{ msisdn: line.msisdn, ownerLabel: line.ownerLabel, lost: false, locked: false, position: null },
    });
    expect((await company.manager.call('listLines')).items).toMatchObject([{ ...line, deviceId: device.id }]);
    expect(await server.sql('SELECT used_at FROM enrolment_codes WHERE line_id = $1', line.id)).toEqual([
      { used_at: server.clock.now() },
    ]);
    expect(await auditTrail(company)).toMatchObject([
      { action: 'code.created', actorId: company.manager.id, targetId: line.id, detail: {} },
      { action: 'device.enrolled', actorId: company.employee.id, targetId: device.id },
    ]);
  });

  test('checks the line, then its binding, then the code', async () => {
    const [request, foreign] = [await newRequest(), await suite.server.addCompany()];
    const elsewhere = await foreign.enrolment(await foreign.addLine());
    expect(await refusal(enrol(elsewhere))).toMatchObject({
      code: 'line_not_registered',
      message: 'Line not registered — contact your fleet manager',
    });
    expect(await outcome(enrol(mistyped(request)))).toBe('code_invalid');
    expect(await fleetSize()).toBe(0);
    await enrol(request);
    expect(await outcome(enrol(mistyped(request)))).toBe('line_bound');
    expect((await refusal(enrol(request))).message).toBe('Line already enrolled on another device');
  });

  test('is not stopped by denied location', async () => {
    const { device } = await enrol(await newRequest({ activationMode: 'admin', locationGranted: false }));
    expect(device).toMatchObject({ state: 'active', locationGranted: false });
  });

  test('E1: of several phones at once with one code makes one device', async () => {
    const request = await newRequest();
    const race = Array.from({ length: 6 }, () => outcome(enrol({ ...request, attemptId: randomUUID() })));
    expect((await Promise.all(race)).sort()).toEqual([...Array(5).fill('line_bound'), 'ok']);
    expect(await fleetSize()).toBe(1);
  });

  test('E2: repeats for the same attempt, user and code, until the first check-in', async () => {
    const { company } = suite;
    const line = await company.addLine();
    const request = await company.enrolment(line, { attemptId: randomUUID() });
    const [first, second] = await Promise.all([enrol(request), enrol(request)]);
    expect(second.device).toEqual(first.device);
    expect(await auditTrail(company, 'device.enrolled')).toHaveLength(1);

    const colleague = await company.addUser('device_user');
    expect(await outcome(colleague.call('enrol', { body: request }))).toBe('line_bound');
    expect(await outcome(enrol(mistyped(request)))).toBe('line_bound');
    expect(await outcome(enrol({ ...request, attemptId: undefined }))).toBe('line_bound');

    const phone = new TestPhone(company, await enrol(request), first.device.id, line);
    expect((await phone.checkIn()).state).toBe('active');
    expect(await outcome(enrol(request))).toBe('line_bound');
  });

  test('does not wait for a device that is being changed, which would deadlock with its retirement', async () => {
    const request = await newRequest({ attemptId: randomUUID() });
    const { device } = await enrol(request);
    const repeat = await suite.server.database.owner.transaction().execute(async (db) => {
      await db.selectFrom('devices').select('id').where('id', '=', device.id).forNoKeyUpdate().execute();
      return enrol(request);
    });
    expect(repeat.device.id).toBe(device.id);
  });

  test.each(['+44 7400 123456', '0044 7400 123456', '+44 (0)7400 123456'])('E3: takes %s', async (typed) => {
    const request = await suite.company.enrolment(await suite.company.addLine({ msisdn: '+447400123456' }));
    const { device } = await enrol({ ...request, msisdn: typed, code: request.code.replace(/.../, '$& ') });
    expect(device.msisdn).toBe('+447400123456');
  });

  test('E4: meets a national number with a hint', async () => {
    expect((await refusal(enrol(await newRequest({ msisdn: '07400 123456' })))).message).toContain(
      MSISDN_HINT,
    );
  });

  test('E6, C4: after retirement makes a new device that inherits nothing', async () => {
    const { company, server } = suite;
    const line = await company.addLine({ ownerLabel: 'First owner' });
    const request = await company.enrolment(line, { attemptId: randomUUID() });
    const { device, ...tokens } = await enrol(request);
    const old = new TestPhone(company, tokens, device.id, line);
    await old.upload(old.fix());
    await old.markLost('Stolen');
    const erase = await old.send('erase');
    await old.retire();
    expect(await outcome(enrol(request))).toBe('code_expired');

    await server.sql(`UPDATE lines SET owner_label = 'Next owner' WHERE id = $1`, line.id);
    const next = await company.addPhone({}, line);
    expect(next.id).not.toBe(old.id);
    expect(await next.detail()).toMatchObject({ ownerLabel: 'Next owner', state: 'active', position: null });
    expect(await next.pull()).toEqual([]);
    expect(await outcome(next.report(erase, 'executing'))).toBe('not_found');
    expect(await old.detail()).toMatchObject({ ownerLabel: 'First owner', erase: { status: 'waiting' } });
  });

  test('is refused on a line that was unbound by hand while its phone is still enrolled', async () => {
    const { line } = await suite.company.addPhone();
    await suite.server.sql('UPDATE lines SET device_id = NULL WHERE id = $1', line.id);
    expect(await outcome(suite.company.addPhone({}, line))).toBe('line_bound');
  });
});

describe('a code', () => {
  test('comes with the link and the set-up QR, and only for a free line', async () => {
    const { company, server } = suite;
    const line = await company.addLine();
    const create = () => company.manager.call('createCode', { body: { lineId: line.id } });
    const { code, setupQr, ...rest } = await create();
    expect(code).toMatch(/^\d{6}$/);
    expect(rest).toEqual({ expiresAt: server.clock.iso(DAY_MS), appUrl: 'https://fleet.example.com/app' });
    const extra = 'android.app.extra.PROVISIONING';
    expect(JSON.parse(setupQr!)).toEqual({
      [`${extra}_DEVICE_ADMIN_COMPONENT_NAME`]: 'app.fleetdevice.agent/app.fleetdevice.control.AdminReceiver',
      [`${extra}_DEVICE_ADMIN_PACKAGE_DOWNLOAD_LOCATION`]: 'https://fleet.example.com/agent.apk',
      [`${extra}_DEVICE_ADMIN_SIGNATURE_CHECKSUM`]: CHECKSUM,
      [`${extra}_LEAVE_ALL_SYSTEM_APPS_ENABLED`]: true,
      [`${extra}_ADMIN_EXTRAS_BUNDLE`]: { serverUrl: 'https://fleet.example.com', msisdn: line.msisdn, code },
    });
    await company.addPhone({}, line);
    expect(await outcome(create())).toBe('line_bound');
  });

  test('lasts 24 h', async () => {
    const [inTime, late] = [await newRequest(), await newRequest()];
    suite.server.clock.advance(DAY_MS - 1);
    expect(await outcome(enrol(inTime))).toBe('ok');
    suite.server.clock.advance(1);
    expect(await refusal(enrol(late))).toMatchObject({ code: 'code_expired', message: 'Code expired' });
  });

  test('is replaced by a newer one, even when both are made at once', async () => {
    const line = await suite.company.addLine();
    const first = await suite.company.enrolment(line);
    await Promise.all([suite.company.enrolment(line), suite.company.enrolment(line)]);
    expect(await outcome(enrol(first))).toBe('code_expired');
    const live = 'SELECT FROM enrolment_codes WHERE line_id = $1 AND NOT voided';
    expect(await suite.server.sql(live, line.id)).toHaveLength(1);
  });

  test('survives four wrong tries and not five, however fast they come', async () => {
    const after = async (tries: number) => {
      const request = await newRequest();
      await Promise.all(Array.from({ length: tries }, () => refusal(enrol(mistyped(request)))));
      return outcome(enrol(request));
    };
    expect([await after(4), await after(5)]).toEqual(['ok', 'code_expired']);
    expect(await auditTrail(suite.company, 'code.refused')).toHaveLength(10);
  });

  test('cannot be hunted for line after line: 30 refusals stop that account for 15 min', async () => {
    const request = await newRequest();
    for (let tries = 0; tries < 30; tries++) {
      expect(await outcome(enrol({ ...request, msisdn: '+33612345678' }))).toBe('line_not_registered');
    }
    expect(await refusal(enrol(request))).toMatchObject({ code: 'rate_limited', retryAfterS: 900 });
    const colleague = await suite.company.addUser('device_user');
    expect(await outcome(colleague.call('enrol', { body: await newRequest() }))).toBe('ok');
    suite.server.clock.advance(15 * MINUTE_MS);
    expect(await outcome(enrol(request))).toBe('ok');
  });
});

test('lines page by label, and can be narrowed to the free or the enrolled', async () => {
  const { company } = suite;
  const [cleo, abe, bo] = await Promise.all(
    ['Cleo', 'Abe', 'bo'].map((ownerLabel) => company.addLine({ ownerLabel })),
  );
  await company.addPhone({}, bo);
  const list = (enrolled: 'true' | 'false', cursor?: string) =>
    company.manager.call('listLines', { query: { enrolled, limit: 1, cursor } });
  const first = await list('false');
  expect(first).toMatchObject({ items: [{ ...abe, deviceId: null }], total: 2 });
  expect(await list('false', first.nextCursor!)).toMatchObject({ items: [cleo], nextCursor: null });
  expect(await list('true')).toMatchObject({ items: [bo], total: 1 });
});
