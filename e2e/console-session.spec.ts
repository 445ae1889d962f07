import { randomUUID } from 'node:crypto';
import { expect, interceptApi, signIn, storedText, test } from './console-support.ts';

const ACTIONS = [
  'Locate now',
  'Ring',
  'Lock with message',
  'Unlock',
  'Message',
  'Erase',
  'Mark lost',
  'Retire',
];

test('offline, the console shows what it saved, takes no action, and sends nothing later', async ({
  page,
  desk,
  company,
  addPuppet,
  records,
}) => {
  const phone = await addPuppet('Amara Okafor');
  await addPuppet('Ben Whitaker');
  await phone.sendFixes({});
  await desk.signIn(company);
  await desk.row('Amara Okafor').click();
  await expect.poll(() => storedText(page)).toContain('startedAt');
  const banner = page.getByRole('alert').filter({ hasText: 'Offline.' });

  // The connection goes just as Erase is pressed.
  await desk.button('Erase').click();
  await desk.dialog.getByRole('textbox').fill('Amara Okafor');
  let down = false;
  const reconnect = await interceptApi(page, (route) =>
    (down ||= route.request().method() === 'POST') ? route.abort() : route.fallback(),
  );
  await desk.dialog.getByRole('button', { name: 'Erase', exact: true }).click();
  await expect(desk.dialog).toContainText('No confirmation');
  await expect(desk.dialog.getByRole('button', { name: 'Erase', exact: true })).toBeDisabled();
  await desk.button('Close').click();

  await page.reload();
  await expect(banner).toContainText(/Showing data from .*\d\d:\d\d/);
  await expect(desk.location).toContainText(/53\.48000, -2\.24000.*1 fix in this period/);
  for (const name of ACTIONS) await expect(desk.button(name)).toBeDisabled();
  await desk.button('Back').click();
  await expect(desk.button('New enrolment code')).toBeDisabled();
  await desk.row('Ben Whitaker').click();
  await expect(page.getByText('No saved copy to show')).toBeVisible();

  await reconnect();
  await expect(desk.button('Erase')).toBeEnabled();
  await expect(banner).toHaveCount(0);
  expect(await records('commands')).toEqual([]);

  await test.step('lists that came from the saved copy are brought up to date', async () => {
    await company.manager.call('markLost', { id: phone.id, body: {} });
    await desk.button('Back').click();
    await expect(desk.row('Amara Okafor')).toContainText('Lost');
    await desk.row('Amara Okafor').click();
    await expect(desk.command('Lock', 'Queued')).toBeVisible();
  });
});

test('a server that takes over 10 s, or reports a fault, turns the actions off', async ({
  page,
  desk,
  company,
  addPuppet,
}) => {
  const { id } = await addPuppet('Amara Okafor');
  await desk.signIn(company);
  await desk.open(id);

  let failing = false;
  const mend = await interceptApi(
    page,
    (route) => failing && route.fulfill({ status: 500, json: { error: 'internal', message: 'It broke' } }),
  );
  await expect(page.getByRole('alert')).toContainText('Offline. Showing data from', { timeout: 40_000 });
  await expect(desk.button('Erase')).toBeDisabled();

  failing = true;
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('The server reports a fault. Showing data from');
  await expect(desk.button('Erase')).toBeDisabled();
  await mend();
  await expect(desk.button('Erase')).toBeEnabled();
});

test('nothing of one account outlasts its sign-out or its tab, or is shown to the next', async ({
  page,
  context,
  desk,
  company,
  addCompany,
  addPuppet,
}) => {
  const { id } = await addPuppet('Amara Okafor');
  const other = await addCompany('Southgate Foods');
  await desk.signIn(company);
  await expect.poll(() => storedText(page)).toContain('Amara Okafor');
  const cache = await page.evaluate<string>("sessionStorage.getItem('console-cache')");

  const tab = await context.newPage();
  await tab.goto('/console/fleet');
  await expect(tab.getByRole('textbox', { name: 'Email' })).toBeVisible();
  expect(await storedText(tab)).not.toMatch(/Amara|refreshToken/);
  await tab.close();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  expect(await storedText(page)).not.toMatch(/Amara|refreshToken/);

  // As if the app had died before it could remove its cache.
  await page.evaluate(`sessionStorage.setItem('console-cache', ${JSON.stringify(cache)})`);
  const isFleet = ({ pathname }: URL) => pathname === '/devices';
  await page.route(isFleet, (route) => route.abort());
  await signIn(page, other.manager);
  await expect(page.getByText('No saved copy to show')).toBeVisible();
  expect(await storedText(page)).not.toContain('Amara');
  await page.unroute(isFleet);

  for (const path of [`devices/${id}`, `commands/${randomUUID()}`, 'devices/not-an-id', 'nowhere']) {
    await page.goto(`/console/${path}`);
    await expect(page.getByText('Not available', { exact: true })).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
});

test('a 401 gets one refresh; a refused refresh leads to sign-in, and a lost one does not', async ({
  page,
  desk,
  stage,
  company,
  addPuppet,
}) => {
  const { id } = await addPuppet('Amara Okafor');
  await desk.signIn(company);
  await desk.open(id);

  let [refreshes, renewed] = [0, false];
  const stop = await interceptApi(page, (route) => {
    if (route.request().url().endsWith('/auth/refresh')) {
      renewed = ++refreshes > 1;
      return renewed ? route.fallback() : route.abort();
    }
    const headers = { ...route.request().headers(), authorization: 'Bearer expired' };
    return route.fallback(renewed ? {} : { headers });
  });
  await expect.poll(() => refreshes).toBe(2);
  await desk.button('Ring').click();
  await expect(desk.command('Ring', 'Queued')).toBeVisible();
  expect(refreshes).toBe(2);
  await stop();

  await stage.database.owner
    .updateTable('sessions')
    .set({ ended: true })
    .where('companyId', '=', company.id)
    .execute();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  expect(await storedText(page)).not.toMatch(/Amara|refreshToken/);
});

test('a password is changed, with each mistake named beside its field', async ({ page, desk, company }) => {
  const { email, password } = company.manager;
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  async function change(current: string, next: string, repeated = next) {
    await field('Current password').fill(current);
    await field('New password').fill(next);
    await field('Repeat the new password').fill(repeated);
    await page.keyboard.press('Enter');
  }
  await desk.signIn(company);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await desk.button('Change password').click();

  await change(password, 'short');
  await expect(field('New password')).toHaveAccessibleDescription('Use at least 10 characters');
  await change(password, 'a much longer one', 'a much longer onf');
  await expect(field('Repeat the new password')).toHaveAccessibleDescription(
    'This differs from the new password',
  );
  await change('not the password', 'a much longer one');
  await expect(desk.dialog).toContainText('The current password is wrong');
  await change(password, 'a much longer one');
  await expect(page.getByText('Password changed')).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await field('Email').fill(email);
  await field('Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  await signIn(page, { email, password: 'a much longer one' });
  await expect(page.getByRole('heading', { name: 'Fleet', exact: true })).toBeVisible();
});
