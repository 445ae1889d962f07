import {
  ApiError,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  WORDING,
  type CheckInRequest,
  type Command,
  type CommandReport,
  type CommandRequest,
  type EnrolRequest,
} from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { caller, type NewWorld, type TestLine, type World } from '../../agent/test/support/world.ts';

const PHONE = {
  model: 'Pixel 8',
  osVersion: '15',
  appVersion: '1.0.0',
  activationMode: 'fully_managed',
  eraseScope: 'device',
  adminActive: true,
  locationGranted: true,
} as const;

/** The code that a call was refused with. */
async function refusal(call: Promise<unknown>): Promise<string> {
  const error = await call.then(
    () => 'it was accepted',
    (thrown: unknown) => thrown,
  );
  return error instanceof ApiError ? error.code : String(error);
}

/** A phone's credential with no agent behind it, so that each request is the test's own. */
async function enrol(world: World, facts: Partial<EnrolRequest> = {}, givenLine?: TestLine) {
  const line = givenLine ?? (await world.addLine());
  const body = { ...PHONE, msisdn: line.msisdn, code: await world.newCode(line), ...facts };
  const { device, ...tokens } = await world.employee('enrol', { body });
  const [call, { id }] = [caller(world.backend, tokens), device];
  return {
    ...{ id, line, body, tokens, call },
    checkIn: (more: Partial<CheckInRequest> = {}) =>
      call('checkIn', { id, body: { adminActive: true, locationGranted: true, release: '8.6', ...more } }),
    pull: async (wait = 0) => (await call('pullCommands', { id, query: { wait } })).items,
    report: (command: Command, state: CommandReport['state'], error?: string) =>
      call('reportCommand', { id: command.id, body: { state, error } }),
    send: (type: Command['type'], more: Partial<CommandRequest> = {}) =>
      world.manager('sendCommand', { id, body: { type, confirmLabel: line.ownerLabel, ...more } }),
    detail: () => world.manager('getDevice', { id }),
  };
}

/** What the agent's tests rely on. It runs against the fake and the real server, so that they cannot drift. */
export function conformanceSuite(newWorld: NewWorld): void {
  describe('access', () => {
    test('needs a live token of the right kind, company and device', async () => {
      const world = await newWorld();
      const [phone, other] = [await enrol(world), await enrol(world)];
      const outsider = caller(world.backend, (await world.backend.addCompany()).manager);
      const target = { id: phone.id };
      expect([
        await refusal(caller(world.backend)('getDevice', target)),
        await refusal(world.employee('getDevice', target)),
        await refusal(phone.call('retire', target)),
        await refusal(outsider('getDevice', target)),
        await refusal(other.call('pullCommands', target)),
        await refusal(other.report(await phone.send('ring'), 'done')),
        await refusal(world.manager('getDevice', { id: 'not-an-id' })),
      ]).toEqual([
        'unauthorized',
        'forbidden',
        'forbidden',
        'not_found',
        'not_found',
        'not_found',
        'invalid_request',
      ]);
    });

    test('a phone’s access token lasts over an hour, and its refresh token for good', async () => {
      const world = await newWorld();
      const { id, tokens } = await enrol(world);
      const url = `${world.backend.serverUrl}/devices/${id}`;
      const status = async () =>
        (await world.backend.transport({ method: 'GET', url, token: tokens.accessToken, timeoutMs: 10_000 }))
          .status;
      await world.clock.advance(HOUR_MS + 5 * MINUTE_MS);
      expect(await status()).toBe(200);
      await world.clock.advance(20 * DAY_MS);
      expect(await status()).toBe(401);

      const anyone = caller(world.backend);
      await anyone('logout', { body: tokens });
      expect((await anyone('refresh', { body: tokens })).refreshToken).toBe(tokens.refreshToken);
      expect(await refusal(anyone('refresh', { body: { refreshToken: 'unknown' } }))).toBe('unauthorized');
    });
  });

  describe('enrolment', () => {
    test('checks the line, then its binding, then the code', async () => {
      const world = await newWorld();
      const { body: bound } = await enrol(world);
      const line = await world.addLine();
      const code = await world.newCode(line);
      const attempt = (msisdn: string, typed: string) =>
        refusal(world.employee('enrol', { body: { ...PHONE, msisdn, code: typed } }));

      expect(await attempt('+447400999999', code)).toBe('line_not_registered');
      expect(await attempt(bound.msisdn, bound.code)).toBe('line_bound');
      expect(await attempt(line.msisdn, code === '000000' ? '000001' : '000000')).toBe('code_invalid');
      await world.clock.advance(25 * HOUR_MS);
      expect(await attempt(line.msisdn, code)).toBe('code_expired');
    });

    test('repeats an attempt until the first check-in', async () => {
      const world = await newWorld();
      const phone = await enrol(world, { attemptId: crypto.randomUUID(), adminActive: false });
      const { device } = await world.employee('enrol', { body: phone.body });
      expect([device.id, device.state]).toEqual([phone.id, 'pending']);
      await phone.checkIn();
      expect(await refusal(world.employee('enrol', { body: phone.body }))).toBe('line_bound');
    });
  });

  describe('uploads', () => {
    test('a check-in gives the server’s time, and silence makes a phone non-compliant', async () => {
      const world = await newWorld();
      const phone = await enrol(world);
      expect(await phone.checkIn({ batteryPct: 41, state: 'wiped' })).toEqual({
        state: 'active',
        compliant: true,
        platformRelease: '8.6',
        serverTime: new Date(world.clock.now()).toISOString(),
        fixIntervalS: 900,
        pendingCommands: 0,
        inventoryWanted: true,
        released: false,
      });
      await world.clock.advance(DAY_MS);
      expect(await phone.detail()).toMatchObject({ state: 'non_compliant', batteryPct: 41 });
    });

    test('a screen lock that has become unknown is not kept as set', async () => {
      const phone = await enrol(await newWorld(), { screenLockSet: true });
      await phone.checkIn();
      expect((await phone.detail()).screenLockSet).toBe(true);
      await phone.checkIn({ screenLockSet: null });
      expect((await phone.detail()).screenLockSet).toBeNull();
    });

    test('fixes are idempotent, judged one by one, and a vague one is not the position', async () => {
      const world = await newWorld();
      const { id, call, detail } = await enrol(world);
      const fix = (ageMs: number, more: object = {}) => ({
        ...{ id: crypto.randomUUID(), lat: 51.5, lng: -0.12, accuracyM: 10, source: 'fused' },
        ...{ takenAt: new Date(world.clock.now() - ageMs).toISOString(), ...more },
      });
      const fixes = [
        fix(0, { accuracyM: 900 }),
        fix(MINUTE_MS),
        fix(-HOUR_MS),
        fix(31 * DAY_MS),
        fix(0, { lat: 999 }),
      ];
      await call('uploadFixes', { id, body: { fixes } });
      const again = await call('uploadFixes', { id, body: { fixes } });

      expect(again).toMatchObject({ accepted: 2, rejected: [{ index: 2 }, { index: 3 }, { index: 4 }] });
      expect((await world.manager('getTrail', { id })).items).toMatchObject([fixes[1], fixes[0]]);
      expect(await detail()).toMatchObject({ position: fixes[1], lastFixAt: fixes[0]!.takenAt });
      const tooMany = call('uploadFixes', { id, body: { fixes: Array(501).fill(fixes[0]) } });
      expect(await refusal(tooMany)).toBe('invalid_request');
    });

    test('apps are taken from fully managed phones only, daily and on request', async () => {
      const world = await newWorld();
      const body = { takenAt: new Date(world.clock.now()).toISOString(), apps: [] };
      const profile = await enrol(world, { activationMode: 'work_profile' });
      expect(await refusal(profile.call('uploadInventory', { id: profile.id, body }))).toBe(
        'not_fully_managed',
      );

      const { id, call, checkIn } = await enrol(world);
      await call('uploadInventory', { id, body });
      expect((await checkIn()).inventoryWanted).toBe(false);
      await world.manager('requestInventory', { id });
      expect((await checkIn()).inventoryWanted).toBe(true);
    });
  });

  describe('commands', () => {
    test('are made once, offered until finished, and only move forward', async () => {
      const phone = await enrol(await newWorld());
      const id = crypto.randomUUID();
      const ring = await phone.send('ring', { id });
      await phone.send('ring', { id });
      expect(await refusal(phone.send('locate', { id }))).toBe('id_reused');
      await phone.pull();
      await phone.report(ring, 'executing');
      expect([await phone.pull(50), (await phone.checkIn()).pendingCommands]).toMatchObject([[{ id }], 1]);

      await phone.report(ring, 'done');
      const { timeline } = await phone.report(ring, 'failed');
      expect(timeline.map(({ state }) => state)).toEqual(['queued', 'delivered', 'executing', 'done']);
      expect(await phone.pull()).toEqual([]);
    });

    test('expire if never delivered, and fail if never finished', async () => {
      const world = await newWorld();
      const phone = await enrol(world);
      await phone.send('ring');
      await phone.pull();
      await phone.send('locate');
      await world.clock.advance(7 * DAY_MS);
      const { items } = await world.manager('listCommands', { id: phone.id });
      expect(items.map(({ state }) => state)).toEqual(['expired', 'failed']);
    });

    test('a lock needs admin, and is cleared by a check-in that names it', async () => {
      const phone = await enrol(await newWorld());
      const lock = await phone.send('lock');
      expect(lock.payload).toEqual({ lockPinRequired: true });
      await phone.report(lock, 'done');
      expect((await phone.checkIn({ unlockedCommandId: crypto.randomUUID() })).state).toBe('locked');
      expect((await phone.checkIn({ unlockedCommandId: lock.id, adminActive: false })).state).toBe(
        'non_compliant',
      );
      expect(await phone.send('lock')).toMatchObject({ state: 'failed', error: WORDING.adminNotActive });
    });

    test('an erase is confirmed, final, presumed done by silence, and undone by a call', async () => {
      const world = await newWorld();
      const phone = await enrol(world);
      expect(await refusal(phone.send('erase', { confirmLabel: 'Someone else' }))).toBe('label_mismatch');
      expect(await refusal((await enrol(world, { eraseScope: 'none' })).send('erase'))).toBe('cannot_erase');
      const erase = await phone.send('erase');
      expect(erase.payload).toEqual({ eraseScope: 'device' });
      expect(await refusal(phone.send('ring'))).toBe('device_erasing');

      await phone.report(erase, 'executing');
      await world.clock.advance(59 * SECOND_MS);
      expect((await phone.detail()).state).toBe('wiping');
      await world.clock.advance(SECOND_MS);
      expect((await phone.detail()).state).toBe('wiped');
      expect(await phone.checkIn()).toMatchObject({ state: 'wiping', pendingCommands: 1 });
      await phone.report(erase, 'failed', 'Refused');
      expect(await phone.detail()).toMatchObject({
        state: 'active',
        erase: { status: 'failed', error: 'Refused' },
      });
    });

    test('lost locks and locates, and found withdraws the lock', async () => {
      const world = await newWorld();
      const { id, pull, checkIn } = await enrol(world);
      await world.manager('markLost', { id, body: { message: 'Call us' } });
      expect(await checkIn()).toMatchObject({ state: 'lost', fixIntervalS: 120 });
      expect(await pull()).toMatchObject([
        { type: 'lock', payload: { message: 'Call us' } },
        { type: 'locate' },
      ]);
      await world.manager('markFound', { id });
      expect(await pull()).toMatchObject([{ type: 'locate' }, { type: 'unlock' }]);
    });

    test('a lost phone whose lock found no admin rights gets another when they are back', async () => {
      const world = await newWorld();
      const { id, pull, checkIn } = await enrol(world, { adminActive: false });
      await world.manager('markLost', { id, body: {} });
      expect(await pull()).toMatchObject([{ type: 'locate' }]);
      await checkIn();
      expect(await pull()).toMatchObject([{ type: 'locate' }, { type: 'lock' }]);
    });

    test('an unlock that may have run before it was withdrawn leaves the phone shown as unlocked', async () => {
      const world = await newWorld();
      const { id, pull, report, send, detail } = await enrol(world);
      await world.manager('markLost', { id, body: {} });
      await report((await pull())[0]!, 'done');
      await send('unlock');
      await pull();
      await world.manager('retire', { id });
      expect(await detail()).toMatchObject({ held: true, locked: false });
    });

    test('retiring releases a phone unless it is lost', async () => {
      const world = await newWorld();
      const [plain, lost] = [await enrol(world), await enrol(world)];
      await world.manager('markLost', { id: lost.id, body: {} });
      for (const { id, call, send } of [plain, lost]) {
        await world.manager('retire', { id });
        expect(await refusal(send('ring'))).toBe('device_retired');
        expect(await refusal(call('uploadFixes', { id, body: { fixes: [] } }))).toBe('device_retired');
      }
      expect(await plain.checkIn()).toMatchObject({ state: 'retired', released: true });
      expect(await lost.checkIn()).toMatchObject({ state: 'retired', released: false, pendingCommands: 1 });
      expect((await world.manager('listDevices', {})).items).toMatchObject([{ id: lost.id, held: true }]);

      await world.manager('markFound', { id: lost.id });
      expect(await lost.checkIn()).toMatchObject({ released: true, pendingCommands: 0 });
    });
  });
}
