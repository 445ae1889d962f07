import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import type { DemoCompany, RegisteredLine } from '../../apps/server/src/demo/company.ts';
import { signIn } from './pages.ts';

export type Mode = 'User-owned' | 'Work profile' | 'Company work profile' | 'Fully managed';

/** The demo's simulated phone, worked through its page as a person would. */
export class Handset {
  readonly app: FrameLocator;
  /** Android's prompt or Settings page. */
  readonly android: Locator;

  constructor(
    readonly page: Page,
    private readonly company: DemoCompany,
  ) {
    this.app = page.frameLocator('iframe');
    this.android = page.getByRole('dialog', { name: 'Android' });
  }

  /** What covers the app: "Lock overlay", "Lock screen", "Home screen" or "Erased". */
  layer(name: string): Locator {
    return this.page.getByRole('region', { name, exact: true });
  }

  heading(name: string): Locator {
    return this.app.getByRole('heading', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.app.getByText(text).filter({ visible: true }).first();
  }

  async tap(name: string | RegExp) {
    await this.app.getByRole('button', { name }).first().click();
  }

  async tab(name: string) {
    await this.app.getByRole('tab', { name }).click();
  }

  async answer(name: string) {
    await this.android.getByRole('button', { name, exact: true }).click();
  }

  async control(name: string) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async closeApp() {
    await this.control('Close the app');
    await expect(this.layer('Home screen')).toBeVisible();
  }

  async toggle(name: string, on: boolean) {
    const box = this.page.getByRole('checkbox', { name });
    await box.click();
    await expect(box).toBeChecked({ checked: on });
  }

  async passTime(span: '2 min' | '15 min' | '1 hour' | '1 day' | '8 days') {
    const button = this.page.getByRole('button', { name: `+${span}` });
    const done = this.page.waitForResponse(
      (reply) => reply.url().endsWith('/demo/clock') && reply.request().method() === 'POST',
      { timeout: 90_000 },
    );
    await button.click();
    await done;
    await expect(button).toBeEnabled({ timeout: 90_000 });
  }

  /** A phone out of the box, at the sign-in screen. */
  async start(mode: Mode, android = '13') {
    await this.page.goto('/console/simulator');
    await this.page.getByRole('radio', { name: mode, exact: true }).click();
    await this.page.getByRole('radio', { name: android, exact: true }).click();
    const old = await this.page.locator('iframe').elementHandles();
    await this.control('Start a new phone');
    await old[0]?.waitForElementState('hidden');
  }

  async signIn() {
    await signIn(this.app, this.company.employee);
  }

  async submit(number: string, code: string) {
    await this.app.getByRole('textbox', { name: 'Mobile number' }).fill(number);
    await this.app.getByRole('textbox', { name: 'Enrolment code' }).fill(code);
    await this.tap('Enrol this phone');
  }

  /** Grants every right that the guide asks for, but those whose step has a title in `refuse`. */
  async followGuide(refuse: string[] = []): Promise<string[]> {
    await this.tap(/^(Set up its protection|Finish)$/);
    const title = this.app.getByRole('heading', { level: 1 });
    const asked: string[] = [];
    for (let last = /^(Work profile|Fully managed|User-owned with admin)$/ as RegExp | string; ;) {
      await expect(title).not.toHaveText(last);
      last = await title.innerText();
      if (last === 'Status') return asked;
      asked.push(last);
      await this.tap('Continue');
      if (refuse.includes(last)) {
        await this.android.getByRole('button').last().click();
        await this.tap('Go on without it');
      } else await this.android.getByRole('button').first().click();
    }
  }

  /** From the box to Status. Returns the device's id, and the titles of the rights that were asked for. */
  async enrol(line: RegisteredLine, mode: Mode, { android = '13', refuse = [] as string[] } = {}) {
    await this.start(mode, android);
    await this.signIn();
    await this.submit(line.msisdn, await this.company.codeFor(line));
    const asked = await this.followGuide(refuse);
    const { items } = await this.company.manager.call('listLines', { query: { q: line.msisdn } });
    return { id: items[0]!.deviceId!, asked };
  }
}
