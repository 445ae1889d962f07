import { expect, type Locator, type Page } from '@playwright/test';
import type { DemoCompany, RegisteredLine } from '../../apps/server/src/demo/company.ts';
import { signIn } from './pages.ts';

/** The console, worked as a fleet manager would. */
export class Desk {
  readonly dialog: Locator;
  readonly status: Locator;
  readonly location: Locator;
  readonly history: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog');
    this.status = page.getByRole('region', { name: 'Status', exact: true });
    this.location = page.getByRole('region', { name: 'Location', exact: true });
    this.history = page.getByRole('region', { name: 'Command history' });
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A phone's row in the fleet list. */
  row(label: string): Locator {
    return this.page.getByRole('link', { name: label });
  }

  /** A state's pill on Device detail. */
  state(name: string): Locator {
    return this.status.getByText(name, { exact: true }).first();
  }

  /** A row of the command history, by its type and state. */
  command(type: string, state: string): Locator {
    return this.history.getByRole('button', { name: new RegExp(`^${type}\\s*${state}\\b`) });
  }

  async signIn({ manager }: DemoCompany) {
    await this.page.goto('/console/');
    await signIn(this.page, manager);
  }

  async open(deviceId: string) {
    await this.page.goto(`/console/devices/${deviceId}`);
    await expect(this.status).toBeVisible();
  }

  async createCode(line: RegisteredLine): Promise<string> {
    await this.page.goto('/console/fleet');
    await this.button('New enrolment code').click();
    await this.page.getByRole('button', { name: line.ownerLabel }).click();
    return this.page.getByText(/^\d{3} \d{3}$/).innerText();
  }

  async lock(message: string) {
    await this.act('Lock with message', 'Lock', message);
  }

  async markLost(message: string) {
    await this.act('Mark lost', 'Mark lost', message);
  }

  async erase(label: string) {
    await this.act('Erase', 'Erase', label);
  }

  async retire() {
    await this.act('Retire', 'Retire');
  }

  async markFound() {
    await this.act('Mark found', 'Mark found');
  }

  private async act(action: string, confirm: string, typed?: string) {
    await this.button(action).click();
    if (typed) await this.dialog.getByRole('textbox').fill(typed);
    await this.dialog.getByRole('button', { name: confirm, exact: true }).click();
    await expect(this.dialog).toBeHidden();
  }
}
