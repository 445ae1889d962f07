import { randomUUID } from 'node:crypto';
import type { FixUpload, PhoneReport, RouteInput, RouteName, RouteReply, Routes } from '@fdm/contract';
import { callRoute } from '@fdm/agent';
import { CURRENT_RELEASE, routes } from '@fdm/contract';
import { fetchTransport } from '@fdm/simulator';
import type { Page, Route } from '@playwright/test';
import type { RegisteredLine } from '../apps/server/src/demo/company.ts';
import type { Stage } from '../apps/server/src/demo/stage.ts';
import { test as base } from './support/index.ts';

export { expect, expectAccessible, signIn } from './support/index.ts';

const HEALTHY = {
  model: 'Pixel 8',
  osVersion: '15',
  appVersion: '0.1.0',
  activationMode: 'fully_managed',
  eraseScope: 'device',
  adminActive: true,
  locationGranted: true,
  screenLockSet: true,
  batteryPct: 64,
} as const;

/** A phone with no agent: it says only what a test tells it to, so the console can be seen between any two steps. */
export class Puppet {
  constructor(
    private readonly stage: Stage,
    private readonly token: string,
    readonly id: string,
    readonly line: RegisteredLine,
  ) {}

  call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Routes[Name]>,
  ): Promise<RouteReply<Routes[Name]>> {
    const server = { transport: fetchTransport, serverUrl: this.stage.url };
    return callRoute(server, routes[name], input, { token: this.token });
  }

  checkIn(facts: Partial<RouteInput<Routes['checkIn']>['body']> = {}) {
    return this.call('checkIn', { id: this.id, body: { ...HEALTHY, release: CURRENT_RELEASE, ...facts } });
  }

  sendFixes(...fixes: (Partial<FixUpload> & { agoMs?: number })[]) {
    const body = {
      fixes: fixes.map(({ agoMs = 0, ...fix }) => ({
        ...{ id: randomUUID(), lat: 53.48, lng: -2.24, accuracyM: 12, source: 'fused', ...fix },
        takenAt: new Date(this.stage.time.now() - agoMs).toISOString(),
      })),
    };
    return this.call('uploadFixes', { id: this.id, body });
  }

  /** Collects its commands, and returns the id of the one of this type. */
  async collect(type: string): Promise<string> {
    const { items } = await this.call('pullCommands', { id: this.id });
    return items.find((command) => command.type === type)!.id;
  }

  report(id: string, body: RouteInput<Routes['reportCommand']>['body']) {
    return this.call('reportCommand', { id, body });
  }
}

export const test = base.extend<{ addPuppet(label: string, facts?: Partial<PhoneReport>): Promise<Puppet> }>({
  addPuppet: ({ stage, company }, use) =>
    use(async (label, facts) => {
      const line = await company.addLine(label);
      const body = { ...HEALTHY, ...facts, msisdn: line.msisdn, code: await company.codeFor(line) };
      const { device, accessToken } = await company.employee.call('enrol', { body });
      return new Puppet(stage, accessToken, device.id, line);
    }),
});

/** Puts `handler` between the console and the API, until the returned function is called. */
export async function interceptApi(
  page: Page,
  handler: (route: Route) => unknown,
): Promise<() => Promise<void>> {
  const isApi = ({ pathname }: URL) => !pathname.startsWith('/console');
  await page.route(isApi, handler);
  return () => page.unroute(isApi, handler);
}

/** Everything that the console has stored in this browser. */
export function storedText(page: Page): Promise<string> {
  return page.evaluate('JSON.stringify([{ ...sessionStorage }, { ...localStorage }])');
}
