import { DAY_MS, MINUTE_MS, SECOND_MS, WORDING, type Command } from '@fdm/contract';
import { describe, expect, test, vi } from 'vitest';
import { timesOf } from '../support/readings.ts';
import { TICK_MS, type NewWorld } from '../support/world.ts';

const steps = ({ timeline }: Command) => timeline.map(({ state }) => state);

export function commandSuite(newWorld: NewWorld): void {
  describe('commands', () => {
    test.each(['locate', 'ring', 'lock', 'unlock', 'message'] as const)(
      '%s goes through its whole lifecycle, and shows a notification',
      async (type) => {
        const phone = await (await newWorld()).addPhone();
        const command = await phone.command(type, { message: 'Hello' });

        expect(steps(command)).toEqual(['queued', 'delivered', 'executing', 'done']);
        expect(phone.screen.notifications.map(({ id }) => id)).toContain(command.id);
        expect(phone.warnings).toEqual([]);
      },
    );

    test('with the app open, the held request brings a command with no push and no tick', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      const closing = new AbortController();
      phone.openApp();
      const listening = phone.agent.listen(closing.signal);
      await world.clock.settle();
      expect(phone.traffic.at(-1)?.request).toMatchObject({ timeoutMs: 60 * SECOND_MS });

      await phone.markLost('Return to reception');
      await vi.waitFor(() => expect(phone.state.tick?.intervalS).toBe(120), { timeout: 30_000 });
      expect(phone.screen.overlay?.message).toBe('Return to reception');
      closing.abort();
      await listening;
      await world.clock.settle();
    });

    test('C1: the pull’s reply is lost, then the result’s: offered again, run once, done', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      phone.loseNextReply('pullCommands');
      const ring = await phone.command('ring');
      expect(ring.state).toBe('delivered');

      // The network goes as the ringing starts, so the result never leaves.
      const stop = phone.subscribe(() => (phone.state.airplaneMode ||= phone.screen.ringing));
      await phone.wakeByPush();
      stop();
      expect((await phone.latest(ring)).state).not.toBe('done');
      phone.kill();
      phone.loseNextReply('reportCommand');
      await phone.goOnline();
      await world.clock.advance(TICK_MS);

      expect((await phone.latest(ring)).state).toBe('done');
      expect(phone.callsTo('system.ring')).toHaveLength(1);
    });

    test('C2: the erase call throws: failed with the reason, out of wiping, and it can be sent again', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      phone.faults.wipe = 'throws';
      const erase = await phone.command('erase');
      expect(erase.state).toBe('failed');
      expect(erase.error).toContain('Factory reset is not allowed');
      expect(await phone.detail()).toMatchObject({ state: 'active', erase: { status: 'failed' } });

      delete phone.faults.wipe;
      phone.reboot();
      phone.enterPin('1234');
      await world.clock.advance(TICK_MS);
      expect(phone.screen.erased).toBeNull();
      await phone.command('erase');
      expect(phone.screen.erased).toBe('device');
    });

    test('C3: an offline phone is sent lock, then erase, and a stuck lock does not hold up the erase', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      phone.settings.setAirplaneMode(true);
      await phone.send('lock');
      await phone.send('erase');
      phone.faults.lockHangs = true;
      await phone.goOnline();

      expect(phone.screen.erased).toBe('device');
      await world.clock.advance(MINUTE_MS);
      expect((await phone.detail()).state).toBe('wiped');
    });

    test('C4: an erased phone is rebuilt and enrolled again, and the old erase does not fire', async () => {
      const world = await newWorld();
      const old = await world.addPhone();
      await old.command('erase');
      await old.retire();
      const rebuilt = await world.addPhone({}, old.line);
      await world.clock.advance(TICK_MS);

      expect(rebuilt.callsTo('system.wipe')).toEqual([]);
      expect((await rebuilt.detail()).state).toBe('active');
    });

    test('C6: a locked phone restarts offline, and after the PIN a check-in clears locked', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      await phone.command('lock', { message: 'Call 555 0100' });
      phone.settings.setAirplaneMode(true);
      phone.reboot();
      phone.forgetCalls();
      await world.clock.advance(TICK_MS);
      expect(phone.screen).toMatchObject({
        overlay: { message: 'Call 555 0100', held: true },
        lockScreen: { text: 'Call 555 0100', afterRestart: true },
      });
      expect(phone.calls).toEqual([]);

      expect([phone.leaveOverlay(), phone.enterPin('0000'), phone.enterPin('1234')]).toEqual([
        false,
        false,
        true,
      ]);
      expect((await phone.detail()).locked).toBe(true);
      await phone.goOnline();
      expect(await phone.detail()).toMatchObject({ locked: false, state: 'active' });
    });

    test('C7: a muted phone rings at full alarm volume for a bounded time, then is muted again', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      phone.settings.setSound({ alarmVolumePct: 0 });
      expect(await phone.command('ring')).toMatchObject({ state: 'done', result: { muted: false } });
      expect([phone.screen.ringing, phone.state.alarmVolumePct]).toEqual([true, 100]);

      await world.clock.advance(2 * MINUTE_MS);
      expect([phone.screen.ringing, phone.state.alarmVolumePct]).toEqual([false, 0]);
      expect((await phone.status()).ringingUntil).toBeNull();
    });

    test('a lock for a phone whose admin went off unseen fails, and the phone is non-compliant', async () => {
      const phone = await (await newWorld()).addPhone({ mode: 'admin' });
      phone.settings.setAirplaneMode(true);
      phone.settings.setAdmin(false);
      const lock = await phone.send('lock');
      await phone.goOnline();

      expect(await phone.latest(lock)).toMatchObject({ state: 'failed', error: WORDING.adminNotActive });
      expect(await phone.detail()).toMatchObject({ state: 'non_compliant', locked: false });
    });
  });

  describe('a lost phone', () => {
    test('is locked and followed every 2 minutes with the app closed, until it is found', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      await world.clock.advance(MINUTE_MS);
      const lostAt = world.clock.now();
      await phone.markLost();
      await phone.wakeByPush();
      await world.clock.advance(6 * MINUTE_MS);
      expect(timesOf(await phone.trail()).slice(1)).toEqual(
        [0, 2, 4, 6].map((min) => lostAt + min * MINUTE_MS),
      );
      expect(await phone.detail()).toMatchObject({ state: 'lost', locked: true });

      await phone.markFound();
      await world.clock.advance(2 * MINUTE_MS);
      expect([phone.screen.overlay, phone.state.tick?.intervalS]).toEqual([null, 900]);
      expect((await phone.detail()).state).toBe('active');
    });

    test('that is found before it hears of it is never locked', async () => {
      const phone = await (await newWorld()).addPhone();
      await phone.markLost();
      await phone.markFound();
      await phone.wakeByPush();
      expect(phone.callsTo('system.lock')).toEqual([]);
    });

    test('is erased when it reconnects, though retired and replaced meanwhile', async () => {
      const world = await newWorld();
      const stolen = await world.addPhone();
      await stolen.markLost();
      await stolen.wakeByPush();
      stolen.settings.setAirplaneMode(true);
      await stolen.send('erase');
      await stolen.retire();
      const replacement = await world.addPhone({}, stolen.line);
      await world.clock.advance(TICK_MS);
      await stolen.goOnline();
      await world.clock.advance(TICK_MS);

      expect([stolen.screen.erased, replacement.screen.erased]).toEqual(['device', null]);
      expect(await stolen.detail()).toMatchObject({ state: 'retired', erase: { status: 'started' } });
    });

    test('that stays away until its erase expires is locked, keeps its restrictions, and collects nothing', async () => {
      const world = await newWorld();
      const phone = await world.addPhone();
      phone.reboot();
      await phone.markLost();
      await phone.send('erase');
      await phone.retire();
      await world.clock.advance(8 * DAY_MS);
      phone.enterPin('1234');
      await world.clock.advance(TICK_MS);

      expect(phone.screen).toMatchObject({ erased: null, overlay: { held: true } });
      expect(await phone.status()).toMatchObject({ standing: 'held', queuedFixes: 0 });
      expect(phone.settings.setLocationSwitch(false)).toBe(false);
      expect(phone.callsTo('locator.current')).toEqual([]);

      await phone.markFound();
      await world.clock.advance(2 * MINUTE_MS);
      expect([(await phone.status()).standing, phone.screen.overlay]).toEqual(['released', null]);
    });
  });
}
