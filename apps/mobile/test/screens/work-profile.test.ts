import type { AgentStatus } from '@fdm/agent';
import { screen } from 'expo-router/testing-library';
import { android, heading, newPhone, openApp, press, signIn, visitSettings } from './android';

const OFFER = /Set up a work profile/;
const READY = 'Your work profile is ready';
const { createWorkProfile } = android;

/** An employee's own phone, seen from the personal side, where Android allows one work profile. */
function personalSide(): { exists: boolean } {
  const { agent } = newPhone({ mode: 'unmanaged', extras: { msisdn: '+447400123456' } });
  const profile = { exists: false };
  const { refresh, subscribe } = agent;
  const seen = (status: AgentStatus): AgentStatus => ({
    ...status,
    phone: { ...status.phone, canCreateWorkProfile: !profile.exists },
  });
  agent.refresh = () => refresh().then(seen);
  agent.subscribe = (listener) => subscribe((status) => listener(seen(status)));
  createWorkProfile.mockImplementation(async () => (profile.exists = true));
  return profile;
}

test('it is explained before sign-in, and the new copy is handed the server and the number', async () => {
  personalSide();
  openApp();
  await press(OFFER);
  await screen.findByText(/can erase only the work profile/);
  expect(createWorkProfile).not.toHaveBeenCalled();
  await press('Continue');
  await screen.findByText(READY);
  expect(createWorkProfile.mock.calls).toEqual([
    [{ msisdn: '+447400123456', serverUrl: 'https://fake-api.invalid' }],
  ]);
});

test('the personal copy does not enrol, even after a restart, until the profile is removed', async () => {
  const profile = personalSide();
  openApp();
  await press(OFFER);
  await press('Continue');
  await screen.findByText(READY);

  screen.unmount();
  openApp();
  await signIn('device_user');
  await heading('Enrolment');
  await screen.findByText(READY);
  expect(screen.queryByLabelText('Enrolment code')).toBeNull();

  await visitSettings(() => (profile.exists = false));
  await screen.findByLabelText('Enrolment code');
});

test('a profile that was not made leaves the way to enrol without one', async () => {
  personalSide();
  createWorkProfile.mockResolvedValueOnce(false);
  openApp();
  await press(OFFER);
  await press('Continue');
  await screen.findByText('No work profile was made');
  await signIn('device_user');
  await screen.findByLabelText('Enrolment code');
});

test.each(['fully_managed', 'personal_profile'] as const)('it is not offered in %s mode', async (mode) => {
  newPhone({ mode });
  openApp();
  await screen.findByLabelText('Email');
  expect(screen.queryByText(OFFER)).toBeNull();
});
