import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  codeSchema,
  formatMsisdn,
  isNewerRelease,
  isSafeServerUrl,
  releaseSchema,
  routes,
  routeUrl,
  text,
  toE164,
} from '../src/index.ts';

const RUNS = { seed: 2027, numRuns: 500 };

describe('a number', () => {
  test.each([
    '+447400123456',
    ' +44 7400 123456 ',
    '0044 7400 123456',
    '+44 (0)7400 123456',
    '(+44) 7400-123.456',
    '\u202a+44\u00a07400\u2011123456\u202c',
    '＋４４ ７４００ １２３４５６',
    '+٤٤٧٤٠٠١٢٣٤٥٦',
  ])('E3: typed as %s is the one line', (typed) => expect(toE164(typed)).toBe('+447400123456'));

  test.each([
    '',
    '07400 123456',
    '447400123456',
    '4.474E+11',
    '+44 7400',
    '+44 7400 123456 x12',
    'call +447400123456',
  ])('E4: typed as "%s" is not guessed at', (typed) => expect(toE164(typed)).toBeNull());

  test('keeps the zero that an Italian number needs', () => {
    expect(toE164('+39 06 1234 5678')).toBe('+390612345678');
  });

  test('once read is E.164, and reads back from the way that it is shown', () => {
    const property = fc.property(
      fc.stringMatching(/^(\+|00)(44|49|33|1|91|86)[2-9][0-9]{8,10}$/),
      (typed) => {
        const number = toE164(typed);
        fc.pre(number !== null);
        expect(number).toMatch(/^\+[1-9]\d{4,16}$/);
        expect(toE164(formatMsisdn(number))).toBe(number);
      },
    );
    fc.assert(property, RUNS);
  });
});

test('a code is six digits, however it was copied', () => {
  for (const typed of ['012345', '012 345', '012-345\n', '０１２３４５'])
    expect(codeSchema.parse(typed)).toBe('012345');
  for (const typed of ['12345', '0123456', 'O12345']) expect(codeSchema.safeParse(typed).success).toBe(false);
});

test('text is trimmed, counts an emoji as one, and holds nothing that PostgreSQL refuses', () => {
  expect(text(2).parse(' 😀😀\n')).toBe('😀😀');
  for (const typed of ['abc', '😀😀a', '\0', '\ud83d']) expect(text(2).safeParse(typed).success).toBe(false);
});

describe('releases', () => {
  test('compare part by part', () => {
    expect(
      ['8.5', '8', '8.6', '8.6.0', '8.6.1', '8.10', '10'].filter((one) => isNewerRelease(one, '8.6')),
    ).toEqual(['8.6.1', '8.10', '10']);
  });

  test('are in one order', () => {
    const release = fc
      .array(fc.constantFrom(0, 2, 10), { minLength: 1, maxLength: 4 })
      .map((parts) => releaseSchema.parse(parts.join('.')));
    const property = fc.property(release, release, release, (a, b, c) => {
      expect(isNewerRelease(a, b) && isNewerRelease(b, a)).toBe(false);
      if (isNewerRelease(a, b) && !isNewerRelease(c, b)) expect(isNewerRelease(a, c)).toBe(true);
    });
    fc.assert(property, RUNS);
  });
});

test.each([
  ['https://fleet.example.com', true],
  ['http://localhost:8080', true],
  ['http://127.0.0.1', true],
  ['http://[::1]:8080', true],
  ['http://fleet.example.com', false],
  ['http://192.168.1.5', false],
  ['http://localhost.example.com', false],
  ['http://127.0.0.1.example.com', false],
  ['http://localhost@example.com', false],
  ['ftp://localhost', false],
  ['fleet.example.com', false],
])('the server address %s is safe: %s', (url, safe) => expect(isSafeServerUrl(url)).toBe(safe));

test("what people type stays text in a route's URL", () => {
  expect(routeUrl(routes.listDevices, { query: { q: '+44 &#', state: undefined } })).toBe(
    '/devices?q=%2B44+%26%23',
  );
  expect(routeUrl(routes.getDevice, { id: '../$&' })).toBe('/devices/..%2F%24%26');
});
