import { HOUR_MS, MINUTE_MS } from '@fdm/contract';
import { expect, test } from 'vitest';
import { north } from './support/readings.ts';
import { fakeWorld, type TestPhone } from './support/world.ts';

type Situation = (phone: TestPhone) => unknown;

// The table in docs/agent.md. Bodies are rounded up to whole kilobytes.
test.each<[string, Situation, { requests: number; kB: number; timedFixes: number }]>([
  ['still', () => undefined, { requests: 8, kB: 4, timedFixes: 4 }],
  ['driving', (phone) => phone.travel([north(100_000)], 14), { requests: 76, kB: 22, timedFixes: 0 }],
  ['lost', (phone) => phone.markLost().then(() => phone.push()), { requests: 60, kB: 24, timedFixes: 30 }],
  [
    'showing the app',
    (phone) => phone.openApp() && void phone.agent.listen(new AbortController().signal),
    { requests: 80, kB: 9, timedFixes: 4 },
  ],
])('the cost of an hour to a phone that is %s', async (_, begin, cost) => {
  const world = await fakeWorld();
  const phone = await world.addPhone();
  await begin(phone);
  await world.clock.advance(5 * MINUTE_MS);
  phone.forgetCalls();
  await world.clock.advance(HOUR_MS);

  const bodies = phone.traffic.flatMap(({ request, reply }) => [request.body, reply?.body]);
  const bytes = bodies.reduce<number>((sum, body) => sum + (JSON.stringify(body)?.length ?? 0), 0);
  expect({
    requests: phone.traffic.length,
    kB: Math.ceil(bytes / 1000),
    timedFixes: phone.callsTo('locator.current').length,
  }).toEqual(cost);
});
