import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import {
  android,
  background,
  enrolledPhone,
  foreground,
  heading,
  notifications,
  openApp,
  press,
  visitSettings,
} from './android';

const BANNER = 'Location off — device cannot be found if lost';

type Prompt = { mockClear(): unknown; mockImplementationOnce(answer: () => Promise<never>): unknown };

/** The user's answer to the next prompt, and what it does to the phone. */
function answer(prompt: Prompt, reply?: object, effect?: () => unknown): void {
  prompt.mockImplementationOnce(async () => {
    effect?.();
    return reply as never;
  });
}

test('each right is explained, and only then asked for through its own prompt', async () => {
  const phone = await enrolledPhone({ mode: 'unmanaged' });
  const { state } = phone;
  const grant = (granted: object) => () => Object.assign(state.granted, granted);
  const steps: [title: string, prompt: Prompt, effect: () => unknown][] = [
    ['Turn on device admin', android.showPrompt, () => (state.mode = 'admin')],
    ['Allow location', foreground, grant({ coarseLocation: true, fineLocation: true })],
    ['Allow location all the time', background, grant({ backgroundLocation: true })],
    ['Allow notifications', notifications, grant({ notifications: true })],
    ['Let the app run in the background', android.showPrompt, () => (state.batteryUnrestricted = true)],
    ['Allow the lock message', android.showPrompt, () => (state.overlayAllowed = true)],
  ];
  openApp();
  await press('Set up its protection');
  for (const [title, prompt, effect] of steps) {
    await heading(title);
    expect(prompt).not.toHaveBeenCalled();
    answer(prompt, { granted: true }, effect);
    await press('Continue');
    expect(prompt).toHaveBeenCalledTimes(1);
    prompt.mockClear();
  }
  await heading('Compliant');
  await waitFor(async () =>
    expect(await phone.detail()).toMatchObject({ state: 'active', locationPolicy: 'granted' }),
  );
});

test('a fully managed phone is shown no location prompt and no banner', async () => {
  await enrolledPhone({ mode: 'fully_managed' });
  openApp();
  await press('Set up its protection');
  await heading('Let the app run in the background');
  await press('Not now');
  await screen.findByText(/granted by company policy/);
  expect(screen.queryByText(BANNER)).toBeNull();
  expect(foreground).not.toHaveBeenCalled();
});

test('a refusal can be tried again, and “don’t ask again” leads to Settings and back', async () => {
  const { state } = await enrolledPhone({ mode: 'admin' });
  openApp();
  await press('Set up its protection');
  answer(foreground, { granted: false, canAskAgain: true });
  await press('Continue');
  await screen.findByText('Not allowed yet');

  answer(foreground, { granted: false, canAskAgain: false });
  await press('Try again');
  await press('Open Settings');
  expect(android.openSettings.mock.calls).toEqual([['location']]);
  await visitSettings(() => undefined);
  await heading('Allow location');
  await visitSettings(() => Object.assign(state.granted, { coarseLocation: true, fineLocation: true }));
  await heading('Allow location all the time');
});

test('approximate location adds a step for precise', async () => {
  const { state } = await enrolledPhone({ mode: 'admin' });
  const approximate = { granted: true, canAskAgain: true, android: { accuracy: 'coarse' } };
  openApp();
  await press('Set up its protection');
  answer(foreground, approximate, () => (state.granted.coarseLocation = true));
  await press('Continue');
  await heading('Use precise location');
  answer(foreground, approximate);
  await press('Continue');
  await press('Open Settings');
  expect(android.openSettings.mock.calls).toEqual([['preciseLocation']]);
});

test('a prompt that Android cannot show gives the reason, and the way through Settings', async () => {
  await enrolledPhone({ mode: 'unmanaged' });
  openApp();
  await press('Set up its protection');
  android.showPrompt.mockRejectedValueOnce(new Error('No screen can do that'));
  await press('Continue');
  await screen.findByText('No screen can do that');
  await press('Open Settings');
  expect(android.openSettings.mock.calls).toEqual([['admin']]);
});

describe.each(['admin', 'personal_profile'] as const)('the location banner in %s mode', (mode) => {
  test.each([
    ['location', { coarseLocation: false, fineLocation: false, backgroundLocation: false }, true],
    ['backgroundLocation', { backgroundLocation: false }, true],
    ['locationSwitch', {}, false],
  ])('links to the Settings page for %s, and goes once that is mended', async (right, taken, locationOn) => {
    const phone = await enrolledPhone({ mode, allowed: true });
    const healthy = { granted: phone.state.granted, locationOn: true };
    openApp();
    await press('Finish');
    await heading('Compliant');
    expect(screen.queryByText(BANNER)).toBeNull();

    await visitSettings(() =>
      Object.assign(phone.state, { granted: { ...healthy.granted, ...taken }, locationOn }),
    );
    await screen.findByText(BANNER);
    await waitFor(async () => expect((await phone.detail()).protection.locate.ok).toBe(false));
    await press('Open Settings');
    expect(android.openSettings.mock.calls).toEqual([[right]]);

    await visitSettings(() => Object.assign(phone.state, healthy));
    await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
    await waitFor(async () => expect((await phone.detail()).protection.locate.ok).toBe(true));
  });
});

test('the back button leaves a step that Status opened', async () => {
  const { state } = await enrolledPhone({ mode: 'admin', allowed: true });
  openApp();
  await press('Finish');
  await visitSettings(() => (state.batteryUnrestricted = false));
  await press(/Let the app run in the background/);
  await heading('Let the app run in the background');
  await act(async () => router.back());
  await heading('Status');
  expect(router.canGoBack()).toBe(false);
});
