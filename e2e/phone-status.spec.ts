import { changeCompany } from '../apps/server/src/operator/companies.ts';
import { expect, expectAccessible, test } from './support/index.ts';

test('Status shows messages, stops a ring, and asks for an update', async ({ handset, company, stage }) => {
  const { id } = await handset.enrol(await company.addLine('Robin Hale'), 'Fully managed');
  await expect(handset.text('Installed apps')).toBeVisible();
  await expect(handset.text(/granted by company policy/)).toBeVisible();

  const message = '<b>Bring it</b> to the depot 📦';
  await company.manager.call('sendCommand', { id, body: { type: 'message', payload: { message } } });
  await expect(handset.text(message)).toBeVisible();

  await company.manager.call('sendCommand', { id, body: { type: 'ring' } });
  await expect(handset.page.getByText('Ringing', { exact: true })).toBeVisible();
  await handset.tap('Stop ringing');
  await expect(handset.page.getByText('Ringing', { exact: true })).toBeHidden();

  await expect(handset.text('Update the app')).toBeHidden();
  await changeCompany(stage.database.owner, company.id, { platformRelease: '8.10' });
  await handset.tap('Check in now');
  await expect(handset.text('Update the app')).toBeVisible();
  await expectAccessible(handset.page);
});

test('Privacy details lists who looked, and works after sign-out', async ({ handset, company }) => {
  const { id } = await handset.enrol(await company.addLine('Robin Hale'), 'Work profile', { android: '11' });
  await handset.tab('Settings');
  await handset.tap(/Sign out/);
  await handset.tab('Privacy');
  await expect(handset.text('No fleet manager has asked for or viewed')).toBeVisible();
  await expect(handset.text('Not collected')).toBeVisible();
  await expect(handset.text(/^53\.48\d+, -2\.24\d+$/)).toBeVisible();
  await expect(handset.text('Deletion is requested through your fleet manager')).toBeVisible();
  await expect(handset.app.getByRole('button', { name: /delete/i })).toHaveCount(0);

  await company.manager.call('getDevice', { id });
  await company.manager.call('getTrail', { id });
  await company.manager.call('sendCommand', { id, body: { type: 'locate' } });
  await handset.tab('Status');
  await handset.tap('Privacy details');
  await expect(handset.text('Asked for the location')).toBeVisible();
  await expect(handset.app.getByText('Viewed the location')).toHaveCount(1);
  await expectAccessible(handset.page);

  await handset.toggle('Airplane mode', true);
  await handset.tab('Status');
  await handset.tab('Privacy');
  await expect(handset.text('This list may be out of date')).toBeVisible();
});

test('a retired phone says what remains, and can enrol again', async ({ handset, company }) => {
  const line = await company.addLine('Robin Hale');
  const { id } = await handset.enrol(line, 'Fully managed');
  await company.manager.call('retire', { id });
  await handset.tab('Settings');
  await handset.tap(/Sign out/);
  await handset.passTime('15 min');
  await expect(handset.heading('No longer managed')).toBeVisible();
  await expect(handset.text('until a factory reset')).toBeVisible();

  await handset.tap('Enrol again');
  await handset.tap('Sign in');
  await handset.signIn();
  await handset.submit(line.msisdn, await company.codeFor(line));
  await handset.followGuide();
  await expect(handset.heading('Compliant')).toBeVisible();
  const { items } = await company.manager.call('listDevices', {});
  expect(items.map((device) => [device.id === id, device.state])).toEqual([[false, 'active']]);
});

test('C6: a lock comes back after an offline restart, and the PIN clears it', async ({
  handset,
  company,
}) => {
  const { id } = await handset.enrol(await company.addLine('Robin Hale'), 'Fully managed');
  const device = () => company.manager.call('getDevice', { id });
  await company.manager.call('sendCommand', {
    id,
    body: { type: 'lock', payload: { message: 'Call the depot' } },
  });
  await expect.poll(device).toMatchObject({ locked: true });

  await handset.toggle('Airplane mode', true);
  await handset.control('Restart');
  const overlay = handset.layer('Lock overlay');
  await expect(overlay).toContainText('Call the depot');
  await expectAccessible(handset.page);
  await overlay.getByRole('textbox', { name: 'PIN' }).fill('0000');
  await handset.control('Unlock');
  await expect(overlay).toContainText('Wrong PIN');

  await overlay.getByRole('textbox', { name: 'PIN' }).fill('1234');
  await handset.control('Unlock');
  await handset.toggle('Airplane mode', false);
  await handset.passTime('15 min');
  await expect.poll(device).toMatchObject({ locked: false, state: 'active' });
});

test('a phone that is offline for a day, and then loses its credential, says each', async ({
  handset,
  company,
  stage,
}) => {
  const { id } = await handset.enrol(await company.addLine('ليلى منصور 田中 美咲'), 'Company work profile');
  await handset.toggle('Airplane mode', true);
  await handset.tap('Check in now');
  await expect(handset.text('Check-in queued')).toBeVisible();
  await expect(handset.heading('Compliant')).toBeVisible();
  await handset.passTime('1 day');
  await expect(handset.heading('Not compliant')).toBeVisible();
  await expect(handset.text('has not checked in for 24 hours')).toBeVisible();

  await stage.database.owner
    .updateTable('sessions')
    .set({ ended: true })
    .where('deviceId', '=', id)
    .execute();
  await handset.toggle('Airplane mode', false);
  await expect(handset.heading('Cut off from your company')).toBeVisible();
  await expect(handset.text('Ask your fleet manager to retire it')).toBeVisible();
  await handset.page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(handset.page);
});
