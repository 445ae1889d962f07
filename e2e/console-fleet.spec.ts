import { setupQr } from '../apps/server/src/enrolment/setup-qr.ts';
import { readSettings } from '../apps/server/src/settings.ts';
import { expect, expectAccessible, test } from './console-support.ts';

test('the fleet is searched by label and number, and filtered by state and attention', async ({
  page,
  desk,
  company,
  addPuppet,
}) => {
  const chloe = await addPuppet('Chloé Martin', { activationMode: 'admin', locationGranted: false });
  const amara = await addPuppet('Amara Okafor');
  const oliver = await addPuppet('Oliver Bennett');
  await addPuppet('田中 美咲');
  await company.manager.call('markLost', { id: amara.id, body: {} });
  await company.manager.call('retire', { id: oliver.id });
  await desk.signIn(company);
  const rows = page.getByRole('link');
  const search = page.getByRole('searchbox');
  const filter = (name: string) => page.getByRole('radio', { name });

  await expect(rows).toHaveText([/Amara Okafor/, /Chloé Martin/, /田中 美咲/]);
  await expect(rows.first()).toHaveText(/Pixel 8.*Checked in just now.*64%.*Lost/);
  await expect(page.getByText('Northfield Logistics · 3 phones')).toBeVisible();

  await search.fill('chloe');
  await expect(rows).toHaveText([/Chloé Martin/]);
  await search.fill('美咲');
  await expect(rows).toHaveText([/田中 美咲/]);
  await search.fill(`${chloe.line.msisdn.slice(3, 7)} ${chloe.line.msisdn.slice(7)}`);
  await expect(rows).toHaveText([/Chloé Martin/]);
  await search.fill('%');
  await expect(page.getByText('No phones match')).toBeVisible();
  await desk.button('Show all phones').click();
  await expect(rows).toHaveCount(3);

  await expect(filter('Needs attention')).toHaveText('Needs attention1');
  await filter('Needs attention').click();
  await expect(rows).toHaveText([/Chloé Martin.*Location disabled by user/]);
  await filter('Retired').click();
  await expect(rows).toHaveText([/Oliver Bennett/]);
  await filter('Lost').click();
  await expect(rows).toHaveText([/Amara Okafor/]);

  await test.step('a change made on Device detail shows on the way back, under the same filter', async () => {
    await rows.click();
    await desk.markFound();
    await desk.button('Back').click();
    await expect(filter('Lost')).toHaveText('Lost0');
    await expect(filter('Lost')).toBeChecked();
    await expect(rows).toHaveCount(0);
  });
});

test('a long fleet loads page by page, and draws only the rows near the window', async ({
  page,
  desk,
  stage,
  company,
  addPuppet,
}) => {
  const { id } = await addPuppet('Van 000');
  const db = stage.database.owner;
  const { userId } = await company.manager.call('getDevice', { id });
  for (let van = 1; van <= 160; van++) {
    const { id: lineId, ...line } = await company.addLine(`Van ${String(van).padStart(3, '0')}`);
    const make = { model: 'TC58', osVersion: '13', appVersion: '0.1.0', activationMode: 'admin' } as const;
    const rights = { adminActive: true, locationGranted: true, eraseScope: 'device' } as const;
    await db
      .insertInto('devices')
      .values({ companyId: company.id, lineId, userId, ...line, ...make, ...rights })
      .execute();
  }
  await desk.signIn(company);
  await expect(page.getByText('161 phones')).toBeVisible();

  await desk.row('Van 003').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(desk.row('Van 160')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await expect(desk.button('Show more')).toHaveCount(0);
  await expect(desk.row('Van 020')).toHaveCount(0);
});

test('an empty company is led from the fleet to a code that enrols', async ({
  page,
  context,
  desk,
  company,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => page.evaluate<string>('navigator.clipboard.readText()');
  await desk.signIn(company);
  await expect(page.getByText('No enrolled devices — create an enrolment code')).toBeVisible();
  await desk.button('Create an enrolment code').click();
  await expect(page.getByText('Lines are registered by the platform operator')).toBeVisible();

  const line = await company.addLine('Isla Murray');
  await company.addLine('Wei Zhang');
  await page.reload();
  await expect(page.getByText('2 lines not yet enrolled')).toBeVisible();
  await page.getByRole('searchbox').fill('isla');
  await expect(page.getByText('1 line not yet enrolled')).toBeVisible();
  await page.getByRole('button', { name: 'Isla Murray' }).dblclick({ position: { x: 5, y: 5 } });
  await expect(page.getByText(/Works once, for 24 h\. Expires/)).toBeVisible();
  await expect(page.getByText('There is no set-up QR code')).toBeVisible();

  await desk.button('Copy code').click();
  await expect(desk.button('Copied')).toBeVisible();
  const code = await clipboard();
  await expect(page.getByTestId('enrolment-code')).toHaveText(`${code.slice(0, 3)} ${code.slice(3)}`);
  const phone = { model: 'Pixel 8', osVersion: '15', appVersion: '0.1.0', activationMode: 'admin' } as const;
  const rights = { adminActive: true, locationGranted: true, eraseScope: 'none' } as const;
  await company.employee.call('enrol', { body: { msisdn: line.msisdn, code, ...phone, ...rights } });

  await test.step('Lines shows it enrolled, and the picker no longer offers it', async () => {
    await page.goto('/console/lines');
    await expect(page.getByRole('link')).toHaveText([/Isla MurrayEnrolled/, /Wei ZhangNot enrolled/]);
    await desk.row('Wei Zhang').click();
    await desk.button('Clear search').click();
    await expect(page.getByRole('button', { name: 'Create code' })).toHaveText([/Wei Zhang/]);
  });

  await test.step("with the app's address set, there is a link to share and a QR code", async () => {
    const settings = readSettings({
      FDM_PUBLIC_URL: 'https://fdm.example',
      FDM_APK_URL: 'https://fdm.example/app.apk',
      FDM_APK_CHECKSUM: 'A'.repeat(43),
    });
    await page.route('**/enrolment-codes', async (route) => {
      const made = (await (await route.fetch()).json()) as { code: string };
      const qr = setupQr(settings, line.msisdn, made.code);
      await route.fulfill({ json: { ...made, appUrl: 'https://fdm.example/app', setupQr: qr } });
    });
    await page.getByRole('button', { name: 'Wei Zhang' }).click();
    await expect(page.getByRole('img', { name: 'Set-up QR code' })).toBeVisible();
    await expect(page.getByText('Google must have approved the app first')).toBeVisible();
    await desk.button('Copy invitation').click();
    await expect
      .poll(clipboard)
      .toMatch(/https:\/\/fdm\.example\/app\n.*enrol \+44 7700 \d+ with the code \d{6}/);
    await expectAccessible(page);
  });
});
