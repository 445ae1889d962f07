import { HOUR_MS, MSISDN_HINT } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { TICK_MS, type NewWorld } from '../support/world.ts';

export function enrolmentSuite(newWorld: NewWorld): void {
  describe('enrolment', () => {
    test('a new phone is active, located and listed after its first wake', async () => {
      const world = await newWorld();
      const phone = world.newPhone({ allowed: false });
      await phone.enrol(await world.addLine());

      expect(await phone.detail()).toMatchObject({
        state: 'active',
        activationMode: 'fully_managed',
        locationPolicy: 'enforced',
        position: { source: 'fused' },
      });
      expect(await phone.status()).toMatchObject({ standing: 'managed', queuedFixes: 0, offlineSince: null });
      expect((await world.manager('getInventory', { id: phone.id })).apps).toHaveLength(2);
      expect(phone.warnings).toEqual([]);
    });

    test('E1: two phones send one code at the same moment', async () => {
      const world = await newWorld();
      const line = await world.addLine();
      const code = await world.newCode(line);
      const phones = [world.newPhone(), world.newPhone()];
      const results = await Promise.allSettled(phones.map((phone) => phone.enrol(line, { code })));

      const refused = results.filter((result) => result.status === 'rejected');
      expect(refused).toMatchObject([{ reason: { code: 'line_bound' } }]);
      expect((await world.manager('listDevices', {})).items).toHaveLength(1);
    });

    test('E2: the reply is lost, the app is killed, and the retry gets the same device', async () => {
      const world = await newWorld();
      const line = await world.addLine();
      const form = { msisdn: line.msisdn, code: await world.newCode(line) };
      const phone = world.newPhone();
      let firstId = '';
      const lost = phone.agent.enrol(form, async (body) => {
        firstId = (await world.employee('enrol', { body })).device.id;
        throw new Error('Connection reset');
      });
      await expect(lost).rejects.toThrow('Connection reset');
      phone.kill();

      await phone.enrol(line, form);
      expect(phone.id).toBe(firstId);
    });

    test.each(['+44 7400 123456', '0044 7400 123456', '+44 (0)7400 123456'])(
      'E3: %s matches the registered line',
      async (msisdn) => {
        const world = await newWorld();
        const phone = world.newPhone();
        await phone.enrol(await world.addLine('+447400123456'), { msisdn });
        expect((await phone.status()).msisdn).toBe('+447400123456');
      },
    );

    test('E4: a national number gets a hint about the format', async () => {
      const world = await newWorld();
      const line = await world.addLine('+447400123456');
      await expect(world.newPhone().enrol(line, { msisdn: '07400 123456' })).rejects.toThrow(MSISDN_HINT);
    });

    test('E5: a screen and a wake share one refresh; its reply is lost, and the next wake recovers', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      phone.settings.setAirplaneMode(true);
      await world.clock.advance(3 * HOUR_MS);
      // With its clock set back the phone believes in its expired token, so both calls meet a 401.
      phone.settings.setClockError(-3 * HOUR_MS);
      phone.state.airplaneMode = false;

      phone.faults.loseReply = ({ url }) => url.endsWith('/auth/refresh');
      await Promise.allSettled([phone.agent.locationAccess(), phone.agent.wake('tick')]);

      expect(phone.traffic.filter(({ reply }) => reply?.status === 401)).toHaveLength(2);
      expect(phone.routesCalled).toContain('refresh');
      expect(phone.traffic.filter(({ route, overlapped }) => route === 'refresh' && overlapped)).toEqual([]);
      expect((await phone.status()).standing).toBe('managed');

      delete phone.faults.loseReply;
      await world.clock.advance(TICK_MS);
      expect(await phone.status()).toMatchObject({ standing: 'managed', offlineSince: null, queuedFixes: 0 });
    });

    test('E6: retire, then enrol the same line again, and nothing is inherited', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      await phone.command('message', { message: 'For the old enrolment' });
      phone.settings.setAirplaneMode(true);
      await world.clock.advance(HOUR_MS);
      await phone.send('ring');
      await phone.retire();
      await phone.goOnline();
      expect((await phone.status()).standing).toBe('released');

      const [oldId, enrolledAt] = [phone.id, world.clock.now()];
      await phone.enrol(phone.line);
      expect(phone.id).not.toBe(oldId);
      expect(await phone.status()).toMatchObject({ standing: 'managed', messages: [], queuedFixes: 0 });
      expect(await phone.history()).toEqual([]);
      expect(await phone.trail()).toMatchObject([{ takenAt: new Date(enrolledAt).toISOString() }]);
      expect(phone.callsTo('system.ring')).toEqual([]);
      expect((await phone.detail()).locationPolicy).toBe('enforced');
    });

    test('a phone enrolled without admin or location is enrolled all the same', async () => {
      const phone = await (await newWorld()).addPhone({ mode: 'unmanaged', allowed: false });
      expect(await phone.detail()).toMatchObject({
        state: 'non_compliant',
        locationGranted: false,
        locationPolicy: 'denied',
        position: null,
      });
    });
  });
}
