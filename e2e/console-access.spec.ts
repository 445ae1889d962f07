import { HOUR_MS, MAX_LABEL_CHARS } from '@fdm/contract';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './console-support.ts';

const MARKUP = '<img src=x onerror=alert(1)> &amp; {{7*7}} ليلى ';
const LABEL = MARKUP.padEnd(MAX_LABEL_CHARS, 'W');

/** Text that is cut off by the window's edge. The filters scroll sideways on purpose. */
const OVERFLOWING = `[...document.querySelectorAll('[dir=auto]')]
  .filter((text) => text.checkVisibility() && !text.closest('[aria-label=Filter]'))
  .filter((text) => text.getBoundingClientRect().right > innerWidth || text.scrollWidth > text.clientWidth + 1)
  .map((text) => text.textContent)`;

for (const [colorScheme, width] of [
  ['light', 360],
  ['dark', 1280],
] as const) {
  test.describe(`${colorScheme}, ${width} px`, () => {
    test.use({ colorScheme, viewport: { width, height: 800 } });

    test("every screen and dialog passes axe, fits, and shows users' text as text", async ({
      page,
      desk,
      stage,
      company,
      addPuppet,
    }) => {
      const phone = await addPuppet(LABEL, { screenLockSet: false });
      await company.addLine('Isla Murray');
      await phone.sendFixes({ agoMs: 2 * HOUR_MS });
      const takenAt = new Date(stage.time.now()).toISOString();
      const app = { label: LABEL, packageName: 'a.'.repeat(100), versionName: LABEL, installedAt: takenAt };
      await phone.call('uploadInventory', { id: phone.id, body: { takenAt, apps: [app] } });
      async function check(landmark: Locator) {
        await expect(landmark.filter({ visible: true }).first()).toBeVisible();
        await expectAccessible(page);
        expect(await page.evaluate(OVERFLOWING)).toEqual([]);
        await expect(page.locator('img[src=x]')).toHaveCount(0);
      }
      async function checkDialogs(...names: string[]) {
        for (const name of names) {
          await desk.button(name).click();
          await check(desk.dialog);
          await page.keyboard.press('Escape');
        }
      }
      const label = page.getByText(LABEL, { exact: true });

      await page.goto('/console/');
      await check(page.getByText('Contact your fleet manager first'));
      await signIn(page, company.manager);
      await check(label);
      await desk.button('New enrolment code').click();
      await check(page.getByText('Create code'));
      await page.getByText('Create code').click();
      await check(page.getByTestId('enrolment-code'));
      await desk.button('Back').click();

      await page.getByRole('link').click();
      await checkDialogs('Lock with message', 'Message', 'Erase', 'Mark lost');
      await desk.markLost(LABEL);
      await check(desk.command('Lock', 'Queued'));
      await checkDialogs('Unlock', 'Retire', 'Mark found');
      await desk.command('Lock', 'Queued').click();
      await check(page.getByRole('region', { name: 'Details' }).getByText(LABEL));
      await desk.button('Back').click();
      await page.getByRole('tab', { name: 'Installed apps' }).click();
      await check(page.getByText(app.packageName));
      await desk.button('Back').click();

      for (const name of ['Lines', 'Activity']) {
        await page.getByRole('tab', { name }).click();
        await check(page.getByRole('link', { name: 'ليلى' }));
      }
      await page.getByRole('tab', { name: 'Settings' }).click();
      await check(page.getByText('Morgan Ellis', { exact: true }));
      await checkDialogs('Change password');
    });
  });
}

/** Presses Tab until `target` has the focus, which must never rest on something hidden. */
async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 40; presses++) {
    if ((await target.and(page.locator(':focus')).count()) > 0) return;
    await page.keyboard.press('Tab');
    expect(
      await page.evaluate("document.activeElement.closest('[aria-hidden=true]')?.textContent"),
    ).toBeUndefined();
  }
  await expect(target).toBeFocused();
}

test('a phone is found and erased by keyboard alone', async ({ page, desk, company, addPuppet }) => {
  await addPuppet('Amara Okafor');
  await addPuppet('Ben Whitaker');
  const { keyboard } = page;
  async function press(target: Locator, key = 'Enter') {
    await tabTo(page, target);
    await keyboard.press(key);
  }
  await page.goto('/console/');
  await tabTo(page, page.getByRole('textbox', { name: 'Email' }));
  await keyboard.type(`${company.manager.email}\n`);
  await tabTo(page, page.getByRole('textbox', { name: 'Password' }));
  await keyboard.type(`${company.manager.password}\n`);

  await press(page.getByRole('tab', { name: 'Settings' }));
  await press(page.getByRole('radio', { name: 'Dark' }), 'Space');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 15, 15)');
  await press(page.getByRole('tab', { name: 'Fleet' }), 'Space');
  await tabTo(page, page.getByRole('searchbox'));
  await keyboard.type('ben');
  await expect(page.getByRole('link')).toHaveCount(1);
  await tabTo(page, desk.row('Ben Whitaker'));
  await expect(desk.row('Ben Whitaker')).not.toHaveCSS('outline-style', 'none');
  await keyboard.press('Enter');

  await press(desk.button('Erase'));
  await expect(desk.dialog).toBeVisible();
  await keyboard.press('Escape');
  await expect(desk.button('Erase')).toBeFocused();
  await keyboard.press('Enter');
  await press(desk.dialog.getByRole('checkbox'), 'Space');
  await tabTo(page, desk.dialog.getByRole('textbox'));
  await keyboard.type('Ben Whitaker');
  await press(desk.dialog.getByRole('button', { name: 'Erase', exact: true }));
  await expect(desk.status).toContainText(/Wiping.*Lost/);
});

test.describe('in Kathmandu, in German, on a computer whose clock is wrong', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Asia/Kathmandu' });

  test("times follow the viewer, and ages the server's clock", async ({
    page,
    desk,
    stage,
    company,
    addPuppet,
  }) => {
    const phone = await addPuppet('Amara Okafor');
    await phone.sendFixes({ agoMs: 30.5 * HOUR_MS });
    const { position } = await company.manager.call('getDevice', { id: phone.id });
    const there = new Date(Date.parse(position!.takenAt) + 5.75 * HOUR_MS);
    await page.clock.install({ time: stage.time.now() - 30.5 * HOUR_MS });
    await desk.signIn(company);
    await desk.open(phone.id);
    const clock = there.toISOString().slice(11, 16);
    await expect(desk.location).toContainText(
      new RegExp(`Fix taken ${clock} on ${there.getUTCDate()}\\. .* \\(30 h ago\\)`),
    );
    await expect(desk.location).toContainText(/Stale.*53\.48000, -2\.24000/);
  });
});
