import { MINUTE_MS, WORDING, type LockMeans } from '@fdm/contract';
import type { PhoneMode } from '@fdm/simulator';
import { describe, expect, test } from 'vitest';
import { fakeWorld } from './support/world.ts';

type Erased = 'device' | 'work_profile' | null;
type Row = [mode: PhoneMode, apiLevel: number, shownAs: LockMeans[], call: string | null, erased: Erased];

const HELD: LockMeans[] = ['held_overlay', 'lock_screen_text', 'notification'];

/** What Android allows each role. The holder has allowed notifications, and has not allowed overlays. */
const ANDROID: Row[] = [
  // Lock task mode keeps the lock screen, and so emergency calls, only from API 28.
  ['fully_managed', 26, ['overlay', 'lock_screen_text', 'notification'], 'wipe_data', 'device'],
  ['fully_managed', 30, HELD, 'wipe_data', 'device'],
  ['fully_managed', 31, HELD, 'wipe_data', 'device'],
  ['fully_managed', 34, HELD, 'wipe_device', 'device'],
  ['fully_managed', 36, HELD, 'wipe_device', 'device'],
  // There is no company-owned profile before API 30.
  ['company_profile', 30, ['lock_screen_text', 'notification'], 'wipe_parent_data', 'device'],
  ['company_profile', 31, ['lock_screen_text', 'notification'], 'wipe_parent_data', 'device'],
  ['company_profile', 34, ['lock_screen_text', 'notification'], 'wipe_device', 'device'],
  ['company_profile', 36, ['lock_screen_text', 'notification'], 'wipe_device', 'device'],
  // Before API 29 any app may open a screen from the background.
  ['personal_profile', 26, ['overlay', 'notification'], 'wipe_data', 'work_profile'],
  ['personal_profile', 30, ['notification'], 'wipe_data', 'work_profile'],
  ['personal_profile', 31, ['notification'], 'wipe_data', 'work_profile'],
  ['personal_profile', 34, ['notification'], 'wipe_data', 'work_profile'],
  ['personal_profile', 36, ['notification'], 'wipe_data', 'work_profile'],
  ['admin', 26, ['overlay', 'notification'], 'wipe_data', 'device'],
  ['admin', 30, ['notification'], 'wipe_data', 'device'],
  ['admin', 31, ['notification'], 'wipe_data', 'device'],
  ['admin', 34, ['notification'], null, null],
  ['admin', 36, ['notification'], null, null],
];

describe.each(ANDROID)('%s on API %i', (mode, apiLevel, shownAs, call, erased) => {
  async function enrolled(pin: string | null) {
    const phone = await (await fakeWorld()).addPhone({ mode, apiLevel, pin });
    phone.settings.setOverlayAllowed(false);
    return phone;
  }

  test('lock, with a PIN', async () => {
    const phone = await enrolled('1234');
    expect(await phone.command('lock', { message: 'Call us' })).toMatchObject({
      state: 'done',
      result: { heldBy: 'pin', shownAs },
    });
    expect(phone.screen).toMatchObject({
      lockScreen: { text: shownAs.includes('lock_screen_text') ? 'Call us' : null },
      emergencyCallsReachable: true,
    });
    expect(phone.screen.notifications[0]?.body).toBe('Call us');
    expect((await phone.detail()).state).toBe('locked');
  });

  test('lock, with no PIN', async () => {
    const phone = await enrolled(null);
    const held = shownAs === HELD;
    expect(await phone.command('lock')).toMatchObject(
      held
        ? { state: 'done', result: { heldBy: 'lock_task', shownAs } }
        : { state: 'failed', error: WORDING.noScreenLock, result: { shownAs } },
    );
    phone.leaveOverlay();
    expect([phone.openApp(), (await phone.detail()).locked]).toEqual([!held, held]);

    await phone.command('unlock');
    expect([phone.state.lock, (await phone.detail()).locked]).toEqual([null, false]);
  });

  test.each(['1234', null])('erase, with PIN %s', async (pin) => {
    const phone = await enrolled(pin);
    expect((await phone.detail()).eraseScope).toBe(erased ?? 'none');
    if (!erased) return expect(phone.send('erase')).rejects.toMatchObject({ code: 'cannot_erase' });

    expect((await phone.command('erase')).state).toBe('executing');
    expect(phone.callsTo('system.wipe')).toMatchObject([[{ call }]]);
    expect(phone.screen.erased).toBe(erased);
    await phone.world.clock.advance(MINUTE_MS);
    expect((await phone.detail()).state).toBe('wiped');
  });
});

test.each(['company_profile', 'personal_profile', 'admin'] as const)(
  'with the user’s grant, %s shows an overlay that can be left while the PIN still holds',
  async (mode) => {
    const phone = await (await fakeWorld()).addPhone({ mode });
    expect((await phone.command('lock')).result?.shownAs?.[0]).toBe('overlay');
    expect([phone.leaveOverlay(), phone.openApp()]).toEqual([true, false]);
  },
);

test('an overlay that its holder may dismiss does not secure a phone with no PIN', async () => {
  const phone = await (await fakeWorld()).addPhone({ pin: null });
  const lock = await phone.command('lock', { lockPinRequired: false });
  expect(lock).toMatchObject({ state: 'failed', error: WORDING.noScreenLock });
  expect(phone.leaveOverlay()).toBe(true);
});

test.each([
  [28, null, /cannot tell/],
  [30, null, /cannot tell/],
  [31, false, /^No screen lock set$/],
])(
  'on API %i a work PIN does not pass for the phone’s screen lock',
  async (apiLevel, screenLockSet, error) => {
    const phone = await (await fakeWorld()).addPhone({ mode: 'personal_profile', apiLevel });
    Object.assign(phone.state, { pin: null, workPin: true });
    expect((await phone.command('lock')).error).toMatch(error);
    expect(await phone.detail()).toMatchObject({ screenLockSet, locked: false });
  },
);

test('a device admin in a secondary user is known to be unable to erase, before an erase is sent', async () => {
  const phone = await (await fakeWorld()).addPhone({ mode: 'admin', apiLevel: 33, secondaryUser: true });
  expect(await phone.detail()).toMatchObject({ eraseScope: 'none', protection: { erase: { ok: false } } });
  await expect(phone.send('erase')).rejects.toMatchObject({ code: 'cannot_erase' });
});

test('a PIN that is set after the lock does not clear it', async () => {
  const phone = await (await fakeWorld()).addPhone({ mode: 'admin', pin: null });
  await phone.command('lock');
  expect([phone.settings.setPin('6666'), phone.enterPin('6666')]).toEqual([true, true]);
  expect(phone.state).toMatchObject({ lock: { pinSet: false }, unlockedCommandId: null });
});

test('a lock whose message could not be shown says so', async () => {
  const phone = await (await fakeWorld()).addPhone({ mode: 'admin', allowed: false });
  expect(await phone.command('lock')).toMatchObject({
    state: 'done',
    result: { heldBy: 'pin', shownAs: [] },
  });
});
