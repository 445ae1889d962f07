import type { HttpRequest } from '@fdm/agent';
import { checkInRequest, sortOutFixes } from '@fdm/contract';
import { SimClock, SimulatedPhone } from '@fdm/simulator';
import { matchRoute } from '@fdm/simulator/fake-api';
import { expect, test } from 'vitest';
import saved from './fixtures/phone-0.1.0.json' with { type: 'json' };

const asStored = (records: object) =>
  Object.fromEntries(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));

// Real phones hold records like these. If this fails, mend the code and leave the fixture alone.
test('a phone that went offline on release 0.1.0 keeps its enrolment, and sends all that it queued', async () => {
  const clock = new SimClock({ start: saved.savedAt });
  const sent: HttpRequest[] = [];
  const to = (route: string) => sent.filter((request) => matchRoute(request)?.name === route);
  const standing = {
    state: 'active',
    compliant: true,
    platformRelease: '8.6',
    fixIntervalS: 900,
    released: false,
  };
  const serverTime = new Date(clock.now()).toISOString();
  const phone = new SimulatedPhone({
    clock,
    serverUrl: 'https://fleet.invalid',
    mode: 'admin',
    allowed: true,
    async transport(request) {
      sent.push(request);
      const body = {
        ...standing,
        serverTime,
        pendingCommands: 0,
        inventoryWanted: false,
        accepted: 4,
        rejected: [],
      };
      return { status: 200, body };
    },
  });
  Object.assign(phone.state, { store: asStored(saved.store), secrets: asStored(saved.secrets) });

  expect((await phone.agent.refresh()).enrolment).toMatchObject({
    standing: 'managed',
    deviceId: saved.store['agent/state'].deviceId,
    queuedCheckIns: 2,
    queuedFixes: 4,
    messages: [{ text: 'Please call the office' }],
  });

  await phone.agent.wake('tick');
  expect(new Set(sent.map(({ token }) => token))).toEqual(new Set(['fixture-access-token']));
  expect(to('checkIn').map(({ body }) => checkInRequest.parse(body).batteryUnrestricted)).toEqual([
    true,
    false,
    true,
  ]);
  expect(to('reportCommand')[0]?.body).toMatchObject({ state: 'done' });
  const { fixes } = to('uploadFixes')[0]?.body as { fixes: unknown[] };
  expect(sortOutFixes(fixes, clock.now()).good).toEqual(
    saved.store['agent/fixes'].fixes.map(({ fix }) => fix),
  );
});
