import { randomUUID } from 'node:crypto';
import type { SimulatedPhone } from '@fdm/simulator';
import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { Selectable } from 'kysely';
import type { Tables } from '../../apps/server/src/db/tables.ts';
import {
  DemoCompany,
  type EnrolledPhone,
  type PhoneMake,
  type RegisteredLine,
} from '../../apps/server/src/demo/company.ts';
import { openStage, type Stage } from '../../apps/server/src/demo/stage.ts';
import { Desk } from './desk.ts';
import { Handset } from './handset.ts';
import { watchForFaults } from './pages.ts';

export { expectAccessible, signIn } from './pages.ts';
export { expect };

type Table = 'devices' | 'lines' | 'enrolmentCodes' | 'locationFixes' | 'appInventories' | 'commands';

interface Fixtures {
  addCompany(name: string): Promise<DemoCompany>;
  /** Empty, and this test's own. */
  company: DemoCompany;
  /** The company's rows in a table, straight from the database. */
  records<Name extends Table>(table: Name): Promise<Selectable<Tables[Name]>[]>;
  /** Enrols a simulated phone that runs in this process, and waits for its first check-in and fix. */
  addPhone(labelOrLine: string | RegisteredLine, make?: PhoneMake): Promise<EnrolledPhone>;
  /** The simulated phone with the real screens, in a browser window of its own. */
  addHandset(): Promise<Handset>;
  handset: Handset;
  /** The manager's console, in `page`. */
  desk: Desk;
}

export const test = base.extend<Fixtures, { stage: Stage }>({
  /** The real server and database, one for each worker. */
  stage: [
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
    await use(async (line, make) => {
      const enrolled = await company.enrol(
        typeof line === 'string' ? await company.addLine(line) : line,
        make,
      );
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

  records: ({ stage, company }, use) =>
    use((table) => {
      const rows = stage.database.owner.selectFrom(table as Table).selectAll();
      return rows.where('companyId', '=', company.id).execute() as never;
    }),

  addHandset: async ({ browser, company }, use) => {
    const windows: { context: BrowserContext; faults: string[] }[] = [];
    await use(async () => {
      const context = await browser.newContext({ viewport: { width: 1280, height: 900 } });
      windows.push({ context, faults: await watchForFaults(context) });
      return new Handset(await context.newPage(), company);
    });
    await Promise.all(windows.map(({ context }) => context.close()));
    expect(windows.flatMap(({ faults }) => faults)).toEqual([]);
  },

  handset: async ({ addHandset }, use) => use(await addHandset()),

  desk: ({ page }, use) => use(new Desk(page)),
});
