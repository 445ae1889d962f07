import { HOUR_MS, MINUTE_MS, SECOND_MS, WORDING } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { fakeWorld, TICK_MS } from './support/world.ts';

describe('lock', () => {
  test('a pull that was overtaken by Found cannot lock the phone', async () => {
    const world = await fakeWorld();
    let slowPulls = 1;
    const phone = await world.addPhone({
      async transport(request) {
        const reply = await world.api.transport(request);
        if (request.url.includes('/pending') && slowPulls-- > 0) await world.clock.sleep(8 * SECOND_MS);
        return reply;
      },
    });
    await phone.markLost();
    void phone.push();
    await world.clock.advance(SECOND_MS);
    await phone.markFound();
    void phone.push();
    await world.clock.advance(MINUTE_MS);
    expect(phone.callsTo('system.lock')).toEqual([]);
  });

  test('a lock with an unlock already behind it is skipped, and the other order is not', async () => {
    const phone = await (await fakeWorld()).addPhone();
    const skipped = await phone.send('lock');
    await phone.send('unlock');
    const last = await phone.command('lock');

    expect([(await phone.latest(skipped)).state, last.state]).toEqual(['failed', 'done']);
    expect(phone.callsTo('system.lock')).toMatchObject([[{ commandId: last.id }]]);
    expect([phone.state.lock?.plan.commandId, (await phone.detail()).locked]).toEqual([last.id, true]);
  });

  test('a lock cleared by the PIN before it could be recorded does not come back', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone({
      observe: (name) => name === 'system.lock' && (phone.faults.killAfterSteps = 0),
    });
    const lock = await phone.command('lock');
    phone.enterPin('1234');
    await world.clock.settle();

    expect(phone.callsTo('system.lock')).toHaveLength(1);
    expect([(await phone.latest(lock)).state, (await phone.detail()).locked]).toEqual(['done', false]);
  });

  test('a lock that hangs fails, and the phone is not shown as locked', async () => {
    const phone = await (await fakeWorld()).addPhone();
    phone.faults.lockHangs = true;
    expect([(await phone.command('lock')).state, (await phone.detail()).locked]).toEqual(['failed', false]);
  });
});

describe('locate', () => {
  test('is done only once its fix has reached the server', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    await world.clock.advance(10 * MINUTE_MS);
    world.api.misbehave({ route: 'uploadFixes', refuse: 'internal' });
    const locate = await phone.command('locate');
    expect(locate.state).toBe('executing');

    world.api.recover();
    await world.clock.advance(TICK_MS);
    const { state, result } = await phone.latest(locate);
    expect([state, result?.fixTakenAt]).toEqual(['done', locate.issuedAt]);
    expect((await phone.trail()).map(({ takenAt }) => takenAt)).toContain(locate.issuedAt);
  });

  test.each([
    ['denied', WORDING.locationDisabled],
    ['while_in_use', 'Location allowed only while the app is open'],
    ['approximate', 'The phone could get only a rough location, too vague to show'],
  ] as const)('with location %s, fails and says why', async (access, error) => {
    const phone = await (await fakeWorld()).addPhone({ mode: 'admin' });
    phone.settings.setLocationAccess(access);
    expect(await phone.command('locate')).toMatchObject({ state: 'failed', error });
  });
});

describe('ring and message', () => {
  test('ringing can be stopped on the phone, and a known mute is reported', async () => {
    const phone = await (await fakeWorld()).addPhone();
    await phone.command('ring');
    expect((await phone.status()).ringingUntil).not.toBeNull();
    await phone.agent.stopRinging();
    expect([phone.screen.ringing, (await phone.status()).ringingUntil]).toEqual([false, null]);

    phone.settings.setSound({ alarmsBlocked: true });
    expect((await phone.command('ring')).result).toEqual({ muted: true });
  });

  test('a message is kept for Status, and the result says whether a notification showed it', async () => {
    const phone = await (await fakeWorld()).addPhone({ mode: 'admin' });
    expect((await phone.command('message', { message: 'First' })).result?.shownAs).toEqual(['notification']);
    phone.settings.setPermissions({ notifications: false });
    expect((await phone.command('message', { message: '第二 🙂' })).result?.shownAs).toEqual([]);
    phone.kill();
    expect((await phone.status()).messages).toMatchObject([
      { text: '第二 🙂', from: 'Morgan Lee' },
      { text: 'First' },
    ]);
  });
});

describe('installed apps', () => {
  test('are sent daily and on request, with odd names made to fit', async () => {
    const world = await fakeWorld();
    const odd = {
      packageName: 'odd',
      label: `\0\ud83d${'x'.repeat(300)}`,
      versionName: '',
      installedAt: NaN,
    };
    const phone = await world.addPhone({ apps: [odd] });
    const uploads = () => phone.routesCalled.filter((route) => route === 'uploadInventory').length;
    expect((await world.manager('getInventory', { id: phone.id })).apps[0]?.label).toBe('x'.repeat(255));

    await world.clock.advance(25 * HOUR_MS);
    expect(uploads()).toBe(1);
    await world.manager('requestInventory', { id: phone.id });
    await phone.wakeByPush();
    expect(uploads()).toBe(2);
  });

  test.each(['admin', 'company_profile'] as const)(
    'are not read in %s mode, even if the server asks',
    async (mode) => {
      const world = await fakeWorld();
      const phone = await world.addPhone({
        mode,
        async transport(request) {
          const reply = await world.api.transport(request);
          return { ...reply, body: { ...(reply.body as object), inventoryWanted: true } };
        },
      });
      await world.clock.advance(TICK_MS);
      expect(phone.routesCalled).toContain('checkIn');
      expect(phone.callsTo('system.installedApps')).toEqual([]);
    },
  );
});
