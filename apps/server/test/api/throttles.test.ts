import { MINUTE_MS } from '@fdm/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { networkOf } from '../../src/auth/throttle.ts';
import { digest } from '../../src/auth/tokens.ts';
import { PASSWORD } from '../support/installation.ts';
import { useServer } from '../support/suite.ts';

// The test stands as the declared proxy, so that it can name each caller's address.
const suite = useServer({ FDM_TLS_PROXY: '127.0.0.1' });
beforeEach(() => suite.server.clock.advance(15 * MINUTE_MS));

const [OFFICE, HOME, HOTEL] = ['192.0.2.1', '198.51.100.1', '203.0.113.1'];

function logIn(address: string, email: string, password = PASSWORD): Promise<Response> {
  const headers = { 'x-forwarded-for': address };
  return suite.server.fetch('/auth/login', { method: 'POST', headers, body: { email, password } });
}

const status = async (...attempt: Parameters<typeof logIn>) => (await logIn(...attempt)).status;

async function guess(times: number, address: string, email: string): Promise<number[]> {
  const statuses = [];
  while (statuses.length < times) statuses.push(await status(address, email, 'a guess'));
  return statuses;
}

/** Stands for that many more failures, each of which would cost a password hash. */
async function addFailures(key: string, more: number): Promise<void> {
  const statement = 'UPDATE throttles SET failures = failures + $1 WHERE key = $2 RETURNING key';
  expect(await suite.server.sql(statement, more, digest(key))).toHaveLength(1);
}

describe('sign-in', () => {
  test('stops for 15 min after 10 wrong passwords, for that account at that address alone', async () => {
    const { manager, employee } = suite.company;
    expect(await guess(11, OFFICE, manager.email)).toEqual([...Array(10).fill(401), 429]);
    suite.server.clock.advance(5 * MINUTE_MS);
    const refused = await logIn(OFFICE, manager.email);
    expect(refused.headers.get('retry-after')).toBe('600');
    expect(await refused.json()).toEqual({
      error: 'rate_limited',
      message: 'Too many attempts. Try again in 10 min',
    });
    expect(await status(OFFICE, employee.email)).toBe(200);
    expect(await status(HOME, manager.email)).toBe(200);
    suite.server.clock.advance(10 * MINUTE_MS);
    expect(await guess(1, OFFICE, manager.email)).toEqual([401]);
    expect(await status(OFFICE, manager.email)).toBe(200);
  });

  test('stops alike for an account that does not exist', async () => {
    expect(await guess(11, OFFICE, 'nobody@example.com')).toEqual([...Array(10).fill(401), 429]);
  });

  test('answers only 10 of the guesses that are sent all at once', async () => {
    const burst = Array.from({ length: 40 }, () => status(OFFICE, suite.company.manager.email, 'a guess'));
    expect((await Promise.all(burst)).sort()).toEqual([...Array(10).fill(401), ...Array(30).fill(429)]);
  });

  test('lets a whole office in at once, slips and all', async () => {
    const people = await Promise.all(Array.from({ length: 15 }, () => suite.company.addUser('device_user')));
    const arrivals = people.map(async ({ email }) => [
      ...(await guess(1, OFFICE, email)),
      await status(OFFICE, email),
    ]);
    expect(await Promise.all(arrivals)).toEqual(people.map(() => [401, 200]));
  });

  test('never counts a right password', async () => {
    const burst = Array.from({ length: 15 }, () => status(OFFICE, suite.company.manager.email));
    expect(await Promise.all(burst)).toEqual(Array(15).fill(200));
  });

  test('stops 100 guesses at one account from anywhere, but not its owner in a usual place', async () => {
    const { email } = suite.company.manager;
    await logIn(OFFICE, email);
    await guess(1, HOME, email);
    await addFailures(`account ${email}`, 98);
    expect(await guess(2, HOTEL, email)).toEqual([401, 429]);
    expect(await status(HOME, email)).toBe(429);
    expect(await status(OFFICE, email)).toBe(200);
  });

  test('stops 500 guesses from one address, but not those who have signed in there', async () => {
    const { manager, employee } = suite.company;
    await logIn(OFFICE, manager.email);
    await guess(1, OFFICE, 'first@example.com');
    await addFailures(`network ${OFFICE}`, 498);
    expect(await guess(2, OFFICE, 'last@example.com')).toEqual([401, 429]);
    expect(await status(OFFICE, employee.email)).toBe(429);
    expect(await status(HOME, employee.email)).toBe(200);
    expect(await status(OFFICE, manager.email)).toBe(200);
  });
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:0:7:a:b:c:d', '2001:db8:0:7'],
  ['2001:0DB8:0000:0007::1', '2001:db8:0:7'],
  ['2001:db8::7:a:b:c:d', '2001:db8:0:7'],
  ['::1', '0:0:0:0'],
  // Some proxies add the caller's port, which is new with each connection.
  ['192.0.2.1:51234', '192.0.2.1'],
  ['[2001:db8:0:7::1]:51234', '2001:db8:0:7'],
])('the address %s counts as %s', (address, network) => {
  expect(networkOf(address)).toBe(network);
});
