// The specification's acceptance checks. `desk` is the manager's window and `handset` the employee's phone.
import { HOUR_MS, MINUTE_MS, type FixUpload } from '@fdm/contract';
import { expect, test } from './support/index.ts';

const BANNER = 'Location off — device cannot be found if lost';
const COORDINATES = /53\.4\d{4}, -2\.2\d{4}/;

test('1. Unregistered line', async ({ handset, desk, company, records }) => {
  await handset.start('User-owned');
  await handset.signIn();
  await handset.submit('+44 7700 900999', '123456');
  await expect(handset.text('Line not registered — contact your fleet manager')).toBeVisible();

  expect(await records('devices')).toEqual([]);
  await desk.signIn(company);
  await expect(desk.page.getByText('No enrolled devices — create an enrolment code')).toBeVisible();
});

test('2. Valid enrolment', async ({ handset, desk, company, records }) => {
  const line = await company.addLine('Robin Hale');
  await desk.signIn(company);
  const code = await desk.createCode(line);

  await handset.start('User-owned');
  await handset.signIn();
  await handset.submit(line.msisdn, code);
  await handset.followGuide();
  await expect(handset.heading('Compliant')).toBeVisible();

  await desk.page.goto('/console/fleet');
  await expect(desk.row('Robin Hale').getByText('Active', { exact: true })).toBeVisible();
  const { items } = await company.manager.call('listDevices', {});
  expect(items).toMatchObject([{ state: 'active', activationMode: 'admin' }]);
  expect(await records('lines')).toMatchObject([{ deviceId: items[0]!.id }]);
  expect(await records('enrolmentCodes')).toMatchObject([{ usedAt: expect.any(Date) }]);
});

test('3. Expired code', async ({ handset, company, stage, records }) => {
  const line = await company.addLine('Robin Hale');
  const code = await company.codeFor(line);
  stage.time.skipTo(stage.time.now() + 25 * HOUR_MS);

  await handset.start('User-owned');
  await handset.signIn();
  await handset.submit(line.msisdn, code);
  await expect(handset.text('Code expired')).toBeVisible();
  expect(await records('devices')).toEqual([]);
});

test('4. Background location', async ({ handset, desk, company, records }) => {
  const { id } = await handset.enrol(await company.addLine('Robin Hale'), 'User-owned');
  const lastFixAt = async () => (await company.manager.call('getDevice', { id })).lastFixAt;
  await expect.poll(lastFixAt).not.toBeNull();
  await handset.closeApp();
  const before = (await lastFixAt())!;

  await handset.passTime('15 min');
  await expect(handset.layer('Home screen')).toBeVisible();
  const added = (await records('locationFixes')).filter(({ takenAt }) => takenAt > new Date(before));
  expect(added).toHaveLength(1);
  expect(await lastFixAt()).toBe(added[0]!.takenAt.toISOString());

  await desk.signIn(company);
  await desk.row('Robin Hale').click();
  await expect(desk.location).toContainText(`${added[0]!.lat.toFixed(5)}, ${added[0]!.lng.toFixed(5)}`);
});

test('5. Permission denied', async ({ handset, desk, company, records }) => {
  const line = await company.addLine('Robin Hale');
  const { id } = await handset.enrol(line, 'User-owned', { refuse: ['Allow location'] });
  await expect(handset.text(BANNER)).toBeVisible();
  await handset.passTime('15 min');
  expect(await company.manager.call('getDevice', { id })).toMatchObject({ locationGranted: false });
  expect(await records('locationFixes')).toEqual([]);

  await desk.signIn(company);
  await desk.row('Robin Hale').click();
  await expect(desk.location).toContainText('Location disabled by user');
  await expect(desk.location).toContainText('No location yet');
});

test('5, the opposite: a fully managed phone is located without its user’s grant', async ({
  handset,
  desk,
  company,
  stage,
}) => {
  const { id, asked } = await handset.enrol(await company.addLine('Robin Hale'), 'Fully managed');
  expect(asked.join()).not.toMatch(/location/i);
  await expect(handset.text(BANNER)).toBeHidden();
  await handset.closeApp();
  const closedAt = stage.time.now();

  await handset.passTime('15 min');
  const { position, ...device } = await company.manager.call('getDevice', { id });
  expect(device).toMatchObject({ locationGranted: true, locationPolicy: 'enforced' });
  expect(Date.parse(position!.takenAt)).toBeGreaterThan(closedAt);

  await desk.signIn(company);
  await desk.row('Robin Hale').click();
  await expect(desk.location).toContainText(COORDINATES);
  await expect(desk.page.getByText('Location disabled by user')).toHaveCount(0);
});

test('6. Lock', async ({ handset, desk, company }) => {
  const message = 'Lost phone. Please call 0161 496 0000.';
  await handset.enrol(await company.addLine('Robin Hale'), 'Fully managed');
  await desk.signIn(company);
  await desk.row('Robin Hale').click();
  await expect(desk.state('Active')).toBeVisible();

  await desk.lock(message);
  await expect(handset.layer('Lock overlay')).toContainText(message);
  await expect(desk.command('Lock', 'Done')).toBeVisible();
  await expect(desk.state('Locked')).toBeVisible();
});

test('7. Lock without admin', async ({ handset, desk, company }) => {
  await handset.enrol(await company.addLine('Robin Hale'), 'User-owned');
  await desk.signIn(company);
  await desk.row('Robin Hale').click();
  await expect(desk.state('Active')).toBeVisible();

  // Offline meanwhile, so that the server takes the lock without knowing, and the phone has to refuse it.
  await handset.toggle('Airplane mode', true);
  await handset.toggle('Device admin', false);
  await desk.lock('Call the depot');
  await expect(desk.command('Lock', 'Queued')).toBeVisible();
  await handset.toggle('Airplane mode', false);
  await expect(desk.command('Lock', 'Failed')).toContainText('Device admin not active');
  await expect(desk.state('Non-compliant')).toBeVisible();

  await desk.lock('Call the depot');
  await expect(desk.command('Lock', 'Failed')).toContainText([/admin not active/, /admin not active/]);
  await expect(handset.heading('Not compliant')).toBeVisible();
  await expect(handset.layer('Lock overlay')).toBeHidden();
});

test('8. Erase confirmation', async ({ handset, desk, company, records }) => {
  await handset.enrol(await company.addLine('Robin Hale'), 'Fully managed');
  await handset.toggle('Airplane mode', true);
  await desk.signIn(company);
  await desk.row('Robin Hale').click();

  await desk.button('Erase').click();
  const label = desk.dialog.getByRole('textbox');
  const confirm = desk.dialog.getByRole('button', { name: 'Erase', exact: true });
  await label.fill('Robin Hall');
  await label.press('Enter');
  await expect(confirm).toBeDisabled();
  expect(await records('commands')).toEqual([]);

  await label.fill('Robin Hale');
  await confirm.click();
  await expect(desk.command('Erase', 'Queued')).toBeVisible();
  await expect(desk.state('Wiping')).toBeVisible();
  expect(await records('commands')).toMatchObject([{ type: 'erase', state: 'queued' }]);

  await handset.toggle('Airplane mode', false);
  await expect(handset.layer('Erased')).toContainText('This phone was erased');
});

test('9. Installed apps visibility', async ({ handset, desk, company, records }) => {
  const tab = desk.page.getByRole('tab', { name: 'Installed apps' });
  await handset.enrol(await company.addLine('Robin Hale'), 'Work profile');
  await handset.passTime('15 min');
  await desk.signIn(company);
  await desk.row('Robin Hale').click();
  await expect(desk.location).toContainText(COORDINATES);
  await expect(tab).toHaveCount(0);
  expect(await records('appInventories')).toEqual([]);

  const { id } = await handset.enrol(await company.addLine('Van 14'), 'Fully managed');
  await desk.open(id);
  await tab.click();
  await expect(desk.page.getByText('com.android.chrome')).toBeVisible();
  await expect(desk.page.getByText(/Snapshot taken .*\d\d:\d\d/)).toBeVisible();
  expect(await records('appInventories')).toMatchObject([{ deviceId: id }]);
});

test('10. Company isolation', async ({ desk, company, addCompany, addPhone }) => {
  const { id } = await addPhone('Robin Hale');
  const command = await company.manager.call('sendCommand', { id, body: { type: 'ring' } });
  const other = await addCompany('Southgate Couriers');

  await desk.signIn(other);
  await expect(desk.page.getByText('No enrolled devices — create an enrolment code')).toBeVisible();
  for (const path of [`devices/${id}`, `commands/${command.id}`]) {
    await desk.page.goto(`/console/${path}`);
    await expect(desk.page.getByText('Not available', { exact: true })).toBeVisible();
    await expect(desk.page.getByText('Robin Hale')).toHaveCount(0);
  }
  for (const read of ['getDevice', 'getTrail', 'getInventory', 'listCommands'] as const) {
    await company.manager.call(read, { id });
    await expect(other.manager.call(read, { id })).rejects.toMatchObject({ status: 404 });
  }
});

test('11. Offline queue', async ({ handset, desk, company, records }) => {
  const { id } = await handset.enrol(await company.addLine('Robin Hale'), 'Fully managed');
  await expect.poll(() => records('locationFixes')).toHaveLength(1);
  await expect(handset.text('All sent')).toBeVisible();
  const uploaded: FixUpload[] = [];
  handset.page.on('request', (request) => {
    if (request.url().endsWith('/fixes')) uploaded.push(...request.postDataJSON().fixes);
  });

  await handset.toggle('Airplane mode', true);
  await handset.passTime('1 hour');
  await expect(handset.text(/^Offline since (.+ )?\d\d:\d\d$/)).toBeVisible();
  await expect(handset.text('4 locations')).toBeVisible();
  expect(await records('locationFixes')).toHaveLength(1);

  await handset.toggle('Airplane mode', false);
  await expect(handset.text('All sent')).toBeVisible();
  const times = uploaded.map(({ takenAt }) => Date.parse(takenAt));
  const gaps = times.slice(1).map((time, index) => Math.round((time - times[index]!) / MINUTE_MS));
  expect(gaps).toEqual([15, 15, 15]);
  const { items } = await company.manager.call('getTrail', { id });
  expect(items.slice(1).map((fix) => fix.id)).toEqual(uploaded.map((fix) => fix.id));

  await desk.signIn(company);
  await desk.row('Robin Hale').click();
  await expect(desk.location).toContainText('5 fixes');
});
