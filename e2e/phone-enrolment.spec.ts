import { expect, expectAccessible, signIn, test } from './support/index.ts';

const BANNER = 'Location off — device cannot be found if lost';

test('a refused enrolment says why, keeps what was typed, and can be put right', async ({
  handset,
  company,
  addPhone,
}) => {
  const taken = await addPhone('Priya Nair');
  const line = await company.addLine('Robin Hale');
  const code = await company.codeFor(line);
  await handset.start('User-owned');
  await handset.signIn();

  await handset.submit('07700 900123', '12');
  await expect(handset.text('Enter the number with its country code')).toBeVisible();
  await expect(handset.text('Enter the 6-digit code')).toBeVisible();

  await handset.submit(taken.line.msisdn, code);
  await expect(handset.text('Line already enrolled on another device')).toBeVisible();

  await handset.submit(line.msisdn, code === '000000' ? '000001' : '000000');
  await expect(handset.text('Wrong code')).toBeVisible();
  await expectAccessible(handset.page);

  await handset.toggle('Airplane mode', true);
  await handset.submit(line.msisdn.replace('+44', '0044 '), `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(handset.text('The server did not answer')).toBeVisible();

  await handset.toggle('Airplane mode', false);
  await handset.tap('Enrol this phone');
  await expect(handset.heading('User-owned with admin')).toBeVisible();
  await expectAccessible(handset.page);
});

test('each right is explained first, and refusals, Settings and a kill lose nothing', async ({
  handset,
  company,
}) => {
  const line = await company.addLine('Robin Hale');
  await handset.start('User-owned');
  await handset.signIn();
  await handset.submit(line.msisdn, await company.codeFor(line));
  await handset.tap('Set up its protection');

  await expect(handset.heading('Turn on device admin')).toBeVisible();
  await expect(handset.android).toBeHidden();
  await handset.tap('Continue');
  await handset.answer('Don’t allow');
  await expect(handset.text('Not allowed yet')).toBeVisible();
  await expectAccessible(handset.page);
  await handset.tap('Try again');
  await handset.answer('Activate');

  await expect(
    handset.text(/collects location data .* even when the app is closed or not in use/),
  ).toBeVisible();
  await handset.tap('Continue');
  await handset.answer('Approximate only');

  await expect(handset.heading('Use precise location')).toBeVisible();
  await handset.tap('Continue');
  await handset.answer('Don’t allow, and don’t ask again');
  await handset.tap('Open Settings');
  await handset.answer('Back');
  await handset.tap('Open Settings');
  await handset.answer('Change to precise location');

  await expect(handset.heading('Allow location all the time')).toBeVisible();
  await handset.control('Close the app');
  await handset.control('Open the app');
  expect(await handset.followGuide()).toEqual([
    'Allow location all the time',
    'Allow notifications',
    'Let the app run in the background',
    'Allow the lock message',
  ]);
  await expect(handset.heading('Compliant')).toBeVisible();
  await expect
    .poll(async () => (await company.manager.call('listDevices', {})).items)
    .toMatchObject([{ state: 'active', locationPolicy: 'granted', needsAttention: false }]);

  await handset.page.reload();
  await expect(handset.heading('Status')).toBeVisible();
});

test('Status offers to mend what was skipped', async ({ handset, company }) => {
  const refuse = ['Turn on device admin', 'Allow location'];
  const { id, asked } = await handset.enrol(await company.addLine('Robin Hale'), 'User-owned', { refuse });
  expect(asked).not.toContain('Allow location all the time');
  await expect(handset.heading('Not compliant')).toBeVisible();
  await expect(handset.text(BANNER)).toBeVisible();
  await expectAccessible(handset.page);

  await handset.tap(/Turn on device admin/);
  await handset.tap('Continue');
  await handset.answer('Activate');
  await expect(handset.heading('Compliant')).toBeVisible();

  await handset.tap('Open Settings');
  await handset.answer('While using the app');
  await expect(handset.text(/allowed only while this app is open/)).toBeVisible();
  await expect(handset.app.getByRole('region', { name: 'What is collected' })).toContainText('Only while');
  await handset.tap('Open Settings');
  await handset.answer('Allow all the time');
  await expect(handset.text(BANNER)).toBeHidden();
  await expect
    .poll(() => company.manager.call('getDevice', { id }))
    .toMatchObject({ state: 'active', locationGranted: true });
});

test('a work profile is offered before sign-in, and the copy inside it enrols', async ({
  handset,
  company,
}) => {
  const line = await company.addLine('Robin Hale');
  await handset.start('User-owned', '14');
  await handset.tap(/Set up a work profile/);
  await handset.tap('Continue');
  await handset.answer('Don’t allow');
  await expect(handset.text('No work profile was made')).toBeVisible();

  await handset.tap(/Set up a work profile/);
  await handset.tap('Continue');
  await handset.answer('Accept and continue');
  await handset.control('Open the app');
  await handset.signIn();
  await expect(handset.text('Erase the work profile, leaving personal data alone')).toBeVisible();
  await handset.submit(line.msisdn, await company.codeFor(line));

  // From Android 12 a work profile cannot grant itself location.
  expect(await handset.followGuide()).toContain('Allow location');
  const { items } = await company.manager.call('listDevices', {});
  expect(items).toMatchObject([
    { activationMode: 'work_profile', eraseScope: 'work_profile', state: 'active' },
  ]);
});

test('a set-up QR code fills in the number and the code', async ({ handset, company }) => {
  const line = await company.addLine('Robin Hale');
  const extras = new URLSearchParams({ msisdn: line.msisdn, code: await company.codeFor(line) });
  await handset.page.goto(`/console/simulator?${extras}`);
  await handset.signIn();
  await handset.tap('Enrol this phone');
  await expect(handset.heading('Fully managed')).toBeVisible();
});

test('an employee in a browser is told to use the Android app', async ({ page, company }) => {
  await page.goto('/console/');
  await signIn(page, company.employee);
  await expect(page.getByRole('heading', { name: 'Use the Android app' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
