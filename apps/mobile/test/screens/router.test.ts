import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { enrolledPhone, heading, newPhone, openApp, press, signIn, type } from './android';

test('an employee goes from sign-in to Status and its tabs, with nothing to go back to', async () => {
  const phone = newPhone({ mode: 'fully_managed', allowed: true });
  const line = await phone.world.addLine();
  openApp();
  await signIn('device_user');
  await type('Mobile number', line.msisdn);
  await type('Enrolment code', await phone.world.newCode(line));
  expect(screen.getByLabelText('Mobile number').props.inputMode).toBe('tel');
  expect(screen.getByLabelText('Enrolment code').props.inputMode).toBe('numeric');
  await press('Enrol this phone');
  await heading('Fully managed');
  await press('Finish');
  await heading('Compliant');
  expect(router.canGoBack()).toBe(false);

  await press('Privacy', 'tab');
  await heading('Privacy details');
  await press('Settings', 'tab');
  await press(/Sign out/);
  await screen.findByText('Nobody is signed in');
  await act(async () => router.back());
  await heading('Compliant');
});

test('a manager reaches every tab, and neither the employee’s screens nor the simulator', async () => {
  newPhone({ mode: 'unmanaged' });
  openApp();
  await signIn('fleet_manager');
  await heading('Fleet');
  for (const tab of ['Lines', 'Activity', 'Settings']) {
    await press(tab, 'tab');
    await heading(tab);
  }
  await act(async () => router.push('/enrol'));
  expect(screen.queryByLabelText('Enrolment code')).toBeNull();
  await act(async () => router.push('/simulator'));
  await screen.findByText('Not available');
});

test('enrolling again after retirement leaves one Status, not two', async () => {
  const phone = await enrolledPhone({ mode: 'fully_managed', allowed: true });
  await phone.retire();
  openApp();
  await press('Enrol again');
  await press('Sign in');
  await signIn('device_user');
  await type('Enrolment code', await phone.world.newCode(phone.line));
  await press('Enrol this phone');
  await press('Finish');
  await heading('Compliant');
  expect(router.canGoBack()).toBe(false);
});

test('a phone that cannot be read says so, and is not offered enrolment', async () => {
  const phone = await enrolledPhone({ mode: 'fully_managed', allowed: true });
  jest.spyOn(phone.agent, 'refresh').mockRejectedValueOnce(new Error('The disk is busy'));
  openApp();
  await screen.findByText("This phone's status could not be read");
  await press('Try again');
  await waitFor(() => expect(screen.getByText('This phone is enrolled')).toBeVisible());
});
