import type { LockPlan, WipePlan } from '@fdm/agent';
import { HOUR_MS, MINUTE_MS, type PolicyControl } from '@fdm/contract';
import { SimClock, SimulatedPhone, type PhoneMode } from '@fdm/simulator';
import { describe, expect, test, vi } from 'vitest';
import { fakeWorld, TICK_MS } from '../../agent/test/support/world.ts';
import { lock, wipe } from '../src/android/admin.ts';
import { setControl } from '../src/android/policy.ts';
import { screenOf } from '../src/android/screen.ts';
import { newPhoneState } from '../src/android/state.ts';

const android = (mode: PhoneMode, apiLevel: number) => newPhoneState({ mode, apiLevel }, false);

describe('Android refuses', () => {
  test.each<[PhoneMode, number, WipePlan['call']]>([
    ['fully_managed', 34, 'wipe_data'],
    ['fully_managed', 33, 'wipe_device'],
    ['company_profile', 34, 'wipe_parent_data'],
    ['personal_profile', 33, 'wipe_parent_data'],
    ['personal_profile', 34, 'wipe_device'],
    ['admin', 34, 'wipe_data'],
    ['admin', 34, 'wipe_device'],
    ['unmanaged', 30, 'wipe_data'],
  ])('%s on API %i the call %s', (mode, apiLevel, call) => {
    const state = android(mode, apiLevel);
    expect(() => wipe(state, { call, notAfter: Infinity })).toThrow();
    expect(state.erased).toBeNull();
  });

  test.each<[PhoneMode, number, PolicyControl]>([
    ['admin', 30, 'fineLocation'],
    ['company_profile', 34, 'locationOn'],
    ['personal_profile', 34, 'locationSwitchFrozen'],
    ['personal_profile', 34, 'pauseLimited'],
    ['fully_managed', 26, 'locationSwitchFrozen'],
  ])('%s on API %i the control %s', (mode, apiLevel, control) => {
    expect(() => setControl(android(mode, apiLevel), control, true)).toThrow('SecurityException');
  });

  test('a work profile’s grant of location from API 31, without a word', () => {
    const state = android('company_profile', 31);
    setControl(state, 'fineLocation', true);
    expect(state.granted.fineLocation).toBe(false);
  });

  test('a lock’s means that the mode lacks, and the whole phone to a profile that skips its parent', () => {
    const means: LockPlan['means'] = ['held_overlay', 'overlay', 'lock_screen_text', 'notification'];
    const plan = { commandId: 'a', message: '', viaParent: false, dismissible: false, means };
    const profile = android('personal_profile', 34);
    expect([lock(profile, plan), profile.keyguardShowing]).toEqual([[], false]);

    const old = android('fully_managed', 26);
    lock(old, plan);
    expect(screenOf(old, null).emergencyCallsReachable).toBe(false);
  });
});

describe('prompts', () => {
  const newPhone = () => new SimulatedPhone({ clock: new SimClock(), serverUrl: null, mode: 'unmanaged' });

  test('stay on the screen until answered, and background location comes after foreground', async () => {
    const phone = newPhone();
    expect(await phone.prompts.request('backgroundLocation')).toBe('blocked');
    const asked = phone.prompts.request('location');
    expect(phone.screen.prompt).toMatchObject({ subject: 'location', kind: 'dialog' });
    phone.answer('approximate');
    await asked;
    expect([phone.screen.prompt, phone.state.granted]).toMatchObject([
      null,
      { coarseLocation: true, fineLocation: false },
    ]);

    void phone.prompts.request('backgroundLocation');
    expect(phone.screen.prompt?.kind).toBe('settings');
  });

  test('are not shown again after two refusals, though Settings still works', async () => {
    const phone = newPhone();
    const refuse = () => {
      const asked = phone.prompts.request('location');
      phone.answer('deny');
      return asked;
    };
    expect([await refuse(), await refuse()]).toEqual(['asked', 'blocked']);
    expect([await phone.prompts.request('location'), phone.screen.prompt]).toEqual(['blocked', null]);

    const opened = phone.prompts.openSettings('location');
    phone.answer('allow');
    await opened;
    expect(phone.state.granted.fineLocation).toBe(true);
  });

  test('a new work profile holds an empty copy of the app, with the extras', async () => {
    const phone = newPhone();
    phone.state.store.left = 'behind';
    const made = phone.prompts.createWorkProfile({ code: '123456' });
    phone.answer('allow');
    expect([await made, phone.state.store]).toEqual([true, {}]);
    expect((await phone.agent.refresh()).phone).toMatchObject({
      mode: 'work_profile',
      provisioned: { code: '123456' },
      canCreateWorkProfile: false,
    });
  });
});

describe('a phone is silent', () => {
  test('after a restart, until its first unlock', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.reboot();
    await world.clock.advance(HOUR_MS);
    await phone.push();
    expect(phone.calls).toEqual([]);
    phone.enterPin('1234');
    await world.clock.settle();
    expect(phone.routesCalled).toContain('checkIn');
  });

  test('while its work profile is paused', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone({ mode: 'personal_profile' });
    phone.settings.setProfilePaused(true);
    await world.clock.advance(HOUR_MS);
    expect([phone.calls, phone.openApp()]).toEqual([[], false]);
  });

  test.each([
    [true, 16],
    [false, 2],
  ])(
    'in Doze, between maintenance windows (battery exemption %s: %i check-ins in 4 h)',
    async (exempt, checkIns) => {
      const world = await fakeWorld();
      const phone = await world.addPhone();
      phone.settings.setBatteryUnrestricted(exempt);
      phone.settings.setDozing(true);
      await world.clock.advance(4 * HOUR_MS);
      expect(phone.routesCalled.filter((route) => route === 'checkIn')).toHaveLength(checkIns);
    },
  );
});

test('a phone carries on from its saved state', async () => {
  const world = await fakeWorld();
  const first = await world.addPhone();
  const saved = JSON.parse(JSON.stringify(first.state));
  first.reboot();
  const second = world.newPhone({ saved });
  await world.clock.advance(TICK_MS);
  expect(second.routesCalled).toEqual(['checkIn', 'uploadFixes']);
});

test('the screens hear of each change through one subscription, across a kill', async () => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  const heard = vi.fn();
  phone.agent.subscribe(heard);
  phone.kill();
  phone.openApp();
  await phone.agent.refresh();
  await phone.command('message', { message: 'Hello' });

  expect(heard).toHaveBeenCalledWith(expect.objectContaining({ syncing: true }));
  expect(heard.mock.lastCall?.[0]).toMatchObject({
    syncing: false,
    enrolment: { messages: [{ text: 'Hello' }] },
  });
});

test('a flowing clock fires its timers by itself, and can still jump', async () => {
  const clock = new SimClock({ start: 0, flowing: true });
  await clock.sleep(5);
  const slept = clock.sleep(HOUR_MS);
  await clock.advance(HOUR_MS + MINUTE_MS);
  await slept;
  expect(clock.now()).toBeGreaterThan(HOUR_MS);
  clock.stop();
});
