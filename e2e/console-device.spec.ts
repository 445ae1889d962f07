import { DAY_MS, HOUR_MS, MINUTE_MS, WORDING } from '@fdm/contract';
import { expect, test } from './console-support.ts';

test('history and Command detail follow a command by themselves', async ({
  page,
  desk,
  company,
  addPuppet,
  records,
}) => {
  const phone = await addPuppet('Amara Okafor');
  await desk.signIn(company);
  await desk.row('Amara Okafor').click();
  await expect(desk.history).toContainText('No commands yet');

  await desk.button('Ring').dblclick();
  await expect(desk.command('Ring', 'Queued')).toContainText(
    /last seen just now\. Push is not set up.*Expires/,
  );
  const ring = await phone.collect('ring');
  await desk.command('Ring', 'Delivered').click();
  await phone.report(ring, { state: 'executing' });
  await phone.report(ring, { state: 'failed', error: 'The speaker is <b>busy</b>' });
  await expect(page.getByRole('alert')).toHaveText('FailedThe speaker is <b>busy</b>.');
  await expect(page.getByRole('listitem')).toHaveText(
    ['Queued', 'Delivered', 'Executing', 'Failed'].map(
      (state) => new RegExp(`^${state}.*\\d\\d:\\d\\d:\\d\\d$`),
    ),
  );
  await desk.button('Back').click();
  await expect(desk.command('Ring', 'Failed')).toBeVisible();
  expect(await records('commands')).toHaveLength(1);
});

test('the second tap of a double tap does not confirm the dialog that the first opened', async ({
  page,
  desk,
  company,
  addPuppet,
  records,
}) => {
  const { id } = await addPuppet('Amara Okafor');
  await page.clock.install();
  await desk.signIn(company);
  await desk.open(id);

  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await desk.button('Retire').click();
  await desk.dialog.getByRole('button', { name: 'Retire' }).click({ force: true });
  await page.clock.resume();
  await desk.button('Cancel').click();
  expect(await records('devices')).toMatchObject([{ retiredAt: null }]);

  await desk.retire();
  await expect(desk.state('Retired')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Protection' })).toBeHidden();
});

test('a message is checked, survives a closed dialog, and is sent once though its reply is lost', async ({
  page,
  desk,
  company,
  addPuppet,
  records,
}) => {
  const { id } = await addPuppet('Amara Okafor');
  await desk.signIn(company);
  await desk.open(id);
  const message = desk.dialog.getByRole('textbox', { name: 'Message' });

  await desk.button('Message').click();
  await desk.button('Send').click();
  await expect(desk.dialog).toContainText('Enter a message');
  await message.fill('🙂'.repeat(201));
  await expect(desk.dialog).toContainText('At most 200 characters');
  await message.fill('🙂'.repeat(200));
  await desk.button('Cancel').click();
  await desk.button('Message').click();
  await expect(message).toHaveValue('🙂'.repeat(200));

  // The history is held back too, or it would tell the console that the message arrived.
  const isHistory = ({ pathname }: URL) => pathname.endsWith('/commands');
  let posts = 0;
  await page.route(isHistory, async (route) => {
    if (route.request().method() === 'GET') return route.fulfill({ json: { items: [], nextCursor: null } });
    const response = await route.fetch();
    await (posts++ === 0 ? route.abort() : route.fulfill({ response }));
  });
  await desk.button('Send').click();
  await expect(desk.dialog).toContainText('No confirmation: this may or may not have been sent');
  await desk.button('Send').click();
  await expect(desk.dialog).toBeHidden();
  expect(posts).toBe(2);
  expect(await records('commands')).toMatchObject([{ payload: { message: '🙂'.repeat(200) } }]);
});

test('Status never goes on saying Locked once the PIN has cleared a lock', async ({
  desk,
  company,
  addPuppet,
}) => {
  const phone = await addPuppet('Amara Okafor');
  await desk.signIn(company);
  await desk.open(phone.id);
  await desk.lock('Call us');
  const lock = await phone.collect('lock');
  await phone.report(lock, { state: 'done', result: { heldBy: 'pin' } });
  await expect(desk.status).toContainText('Locked, and held by its PIN');

  await phone.checkIn({ unlockedCommandId: lock });
  await expect(desk.status).toContainText('Unlocked on the phone');
  await expect(desk.status).not.toContainText('Locked');
});

test('lost, locked, unlocked by PIN, locked again and found', async ({ page, desk, company, addPuppet }) => {
  const phone = await addPuppet('Amara Okafor');
  await desk.signIn(company);
  await desk.open(phone.id);

  await desk.markLost('Call the depot');
  await expect(desk.status).toContainText(/Marked lost at.*Not locked yet/);
  const lock = await phone.collect('lock');
  await expect(desk.status).toContainText('Lock not confirmed');
  await expect(desk.state('Locked')).toHaveCount(0);
  await phone.report(lock, { state: 'done', result: { heldBy: 'pin', shownAs: ['notification'] } });
  await expect(desk.status).toContainText('Locked, and held by its PIN. Message shown as a notification.');

  await phone.checkIn({ unlockedCommandId: lock });
  await expect(page.getByText('Unlocked on the phone. Has it been found?')).toBeVisible();
  await expect(desk.state('Locked')).toHaveCount(0);
  await desk.lock('Still missing');
  await expect(desk.status).toContainText('Not locked yet');

  await desk.button('Yes, it is found').click();
  await desk.dialog.getByRole('button', { name: 'Mark found' }).click();
  await expect(desk.state('Active')).toBeVisible();
  await expect(desk.command('Lock', 'Failed')).toContainText('Withdrawn before the phone received it');
  await expect(desk.command('Unlock', 'Queued')).toBeVisible();

  await page.goto('/console/activity');
  await expect(desk.row('Lock cleared on the phone')).toContainText('reported by the phone');
  await expect(desk.row('Marked lost')).toContainText('by Morgan Ellis');
});

test('retiring a lost phone offers Erase first, and a failed erase is loud and can be sent again', async ({
  desk,
  company,
  addPuppet,
}) => {
  const phone = await addPuppet('Samuel Adeyemi', {
    activationMode: 'work_profile',
    eraseScope: 'work_profile',
  });
  await company.manager.call('markLost', { id: phone.id, body: {} });
  await desk.signIn(company);
  await desk.open(phone.id);

  await desk.button('Retire').click();
  await expect(desk.dialog).toContainText('This phone is missing, and no erase is on its way');
  await desk.button('Erase first').click();
  await expect(desk.dialog).toContainText(
    /\+44 7700 \d+.*Pixel 8.*Last contact.*Only the work profile will be erased/,
  );
  await desk.dialog.getByRole('textbox').fill('samuel adeyemi');
  await desk.dialog.getByRole('button', { name: 'Erase', exact: true }).click();
  await expect(desk.status).toContainText('Nothing is erased yet');
  for (const name of ['Locate now', 'Erase', 'Mark found']) await expect(desk.button(name)).toBeDisabled();

  await desk.retire();
  await expect(desk.status).toContainText('the phone is not released');
  await phone.report(await phone.collect('erase'), {
    state: 'failed',
    error: 'Android did not erase the phone',
  });
  await expect(desk.status).toContainText(
    'Android did not erase the phone. Assume that its data is still there.',
  );
  await expect(desk.status.getByRole('button')).toHaveText(['Erase', 'Mark found']);
  await expect(desk.button('Erase')).toBeEnabled();

  await desk.markFound();
  await expect(desk.status).toContainText('this history is read-only');
  await expect(desk.status.getByRole('button')).toHaveCount(0);
});

test('an erase can mark the phone lost too, and one that cannot happen is refused with the reason', async ({
  desk,
  stage,
  company,
  addPuppet,
  records,
}) => {
  const unerasable = await addPuppet('Liam Doyle', { activationMode: 'admin', eraseScope: 'none' });
  const [first, second] = [await addPuppet('Van 1'), await addPuppet('Van 2')];
  await stage.database.owner
    .updateTable('companies')
    .set({ eraseCapPerHour: 1 })
    .where('id', '=', company.id)
    .execute();
  await desk.signIn(company);

  await desk.open(unerasable.id);
  await desk.button('Erase').click();
  await expect(desk.dialog).toContainText(WORDING.cannotErase);
  await expect(desk.dialog.getByRole('button')).toHaveText(['Close']);

  for (const { id, line } of [first, second]) {
    await desk.open(id);
    await desk.button('Erase').click();
    if (id === first.id) await desk.dialog.getByRole('checkbox', { name: 'Mark it lost as well' }).click();
    await desk.dialog.getByRole('textbox').fill(line.ownerLabel);
    await desk.dialog.getByRole('button', { name: 'Erase', exact: true }).click();
    if (id === first.id) await expect(desk.status).toContainText(/Wiping.*Lost.*Erase waiting/);
  }
  await expect(desk.dialog).toContainText(/may erase 1 phone an hour\. Try again in \d+ min/);
  const sent = (await records('commands')).map(({ deviceId, type }) => deviceId === first.id && type);
  expect(sent.sort()).toEqual(['erase', 'locate', 'lock']);
});

test('the map follows new fixes, passes over vague and faked ones, and widens to 30 days', async ({
  page,
  desk,
  company,
  addPuppet,
}) => {
  const phone = await addPuppet('Amara Okafor');
  await desk.signIn(company);
  await desk.open(phone.id);
  await expect(desk.location).toContainText('No location yet');
  const drawing = desk.location.getByRole('img', { name: 'Drawing' });

  await phone.sendFixes(
    { agoMs: 20 * DAY_MS, lat: 53.4 },
    { agoMs: 3 * DAY_MS, lat: 53.45 },
    { agoMs: 3 * HOUR_MS, lat: 53.47 },
    { agoMs: 2 * HOUR_MS, lat: 53.48 },
    { agoMs: 9 * MINUTE_MS, lat: 10, accuracyM: 501 },
    { agoMs: 8 * MINUTE_MS, lat: 20, mocked: true },
  );
  await expect(desk.location).toContainText(
    /Stale.*may have moved.*too vague to use, or faked.*53\.48000, -2\.24000/,
  );
  await expect(desk.location).toContainText(
    /2 fixes in this period.*1 more left out as too vague\. 1 more left out as faked/,
  );
  for (const [span, fixes, scale] of [
    ['7 days', 3, /\b1 km/],
    ['30 days', 4, /\b2 km/],
  ] as const) {
    await page.getByRole('radio', { name: span }).click();
    await expect(desk.location).toContainText(`${fixes} fixes in this period`);
    await expect(drawing).toHaveText(scale);
  }

  await phone.sendFixes({ lat: 53.49, accuracyM: 30 });
  await expect(desk.location).toContainText(/53\.49000, -2\.24000.*accurate to 30 m.*5 fixes in this period/);
  await expect(desk.location).not.toContainText(/Stale|may have moved/);
  await page.getByRole('radio', { name: 'Latest' }).click();
  await expect(drawing).toHaveText(/\b50 m/);
});

test('1,000 installed apps are searched, and a new snapshot is asked for', async ({
  page,
  desk,
  stage,
  company,
  addPuppet,
}) => {
  const phone = await addPuppet('Depot scanner');
  const snapshot = (count: number) => {
    const takenAt = new Date(stage.time.now()).toISOString();
    const apps = Array.from({ length: count }, (_, app) => ({
      label: `App ${String(app).padStart(4, '0')}`,
      packageName: `example.tool${app}`,
      versionName: `4.${app}`,
      installedAt: takenAt,
    }));
    return phone.call('uploadInventory', { id: phone.id, body: { takenAt, apps: apps.reverse() } });
  };
  await desk.signIn(company);
  await desk.open(phone.id);
  await page.getByRole('tab', { name: 'Installed apps' }).click();
  await expect(page.getByText('No snapshot yet')).toBeVisible();

  await snapshot(1000);
  await expect(page.getByText(/1,000 apps · Snapshot taken .*\d\d:\d\d/)).toBeVisible();
  const names = page.getByText(/^App \d+$/);
  await expect(names.first()).toHaveText('App 0000');
  expect(await names.count()).toBeLessThan(150);
  await page.getByRole('searchbox').fill('TOOL999');
  await expect(names).toHaveText(['App 0999']);
  await expect(page.getByText('4.999')).toBeVisible();

  await desk.button('Request a snapshot').click();
  await expect(page.getByText('A new one was requested')).toBeVisible();
  await snapshot(3);
  await expect(page.getByText('No apps match')).toBeVisible();
  await expect(page.getByText('A new one was requested')).toBeHidden();
});
