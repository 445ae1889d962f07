import { randomUUID } from 'node:crypto';
import type { SimulatedPhone } from '@fdm/simulator';
import { test as base, expect } from '@playwright/test';
import { DemoCompany, type EnrolledPhone, type PhoneMake } from '../../apps/server/src/demo/company.ts';
import { openStage, type Stage } from '../../apps/server/src/demo/stage.ts';
import { Handset } from './handset.ts';
import { watchForFaults } from './pages.ts';

export { expectAccessible, signIn } from './pages.ts';
export { expect };

interface Fixtures {
  addCompany(name: string): Promise<DemoCompany>;
  /** Empty, and this test's own. */
  company: DemoCompany;
  /** Enrols a simulated phone that runs in this process, and waits for its first check-in and fix. */
  addPhone(label: string, make?: PhoneMake): Promise<EnrolledPhone>;
  /** The simulated phone with the real screens, in a browser window of its own. `page` is the manager's. */
  handset: Handset;
}

export const test = base.extend<Fixtures, { stage: Stage }>({
  /** The real server and database, one for each worker. */
  stage: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const stage = await openStage({ PORT: '0', FDM_CONSOLE_DIR: process.env.FDM_CONSOLE_DIR }, Date.now());
      stage.time.clock.flow();
      await use(stage);
      await stage.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stage }, use) => use(stage.url),

  context: async ({ context }, use) => {
    const faults = await watchForFaults(context);
    await use(context);
    expect(faults).toEqual([]);
  },

  addCompany: ({ stage }, use) =>
    use((name) => DemoCompany.create(stage, name, `${randomUUID().slice(0, 8)}.example`)),

  company: async ({ addCompany }, use) => use(await addCompany('Northfield Logistics')),

  addPhone: async ({ stage, company }, use) => {
    const phones: SimulatedPhone[] = [];
    await use(async (label, make) => {
      const enrolled = await company.enrol(await company.addLine(label), make);
      phones.push(enrolled.phone);
      await stage.time.clock.run(enrolled.phone.agent.wake('manual'));
      return enrolled;
    });
    // The worker's clock goes on, and must not wake them during later tests.
    for (const phone of phones) {
      phone.kill();
      phone.state.tick = null;
    }
  },

  handset: async ({ browser, company }, use) => {
    const context = await browser.newContext({ viewport: { width: 1280, height: 900 } });
    const faults = await watchForFaults(context);
    await use(new Handset(await context.newPage(), company));
    await context.close();
    expect(faults).toEqual([]);
  },
});
