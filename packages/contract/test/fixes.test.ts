import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, distanceM, isPositionFix, isPositionStale, MINUTE_MS, sortOutFixes } from '../src/index.ts';

const NOW = Date.UTC(2027, 0, 6);
const RUNS = { seed: 2027, numRuns: 500 };

const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const goodFix = fc
  .tuple(point, fc.uuid(), fc.integer({ min: -30 * DAY_MS, max: 5 * MINUTE_MS }))
  .filter(([{ lat, lng }]) => lat !== 0 || lng !== 0)
  .map(([place, id, offset]) => ({
    ...{ ...place, id, accuracyM: 10, source: 'gps' },
    takenAt: new Date(NOW + offset).toISOString(),
  }));
const flaw = fc.constantFrom<object>(
  { lat: 90.1 },
  { lng: NaN },
  { lat: 0, lng: -0 },
  { accuracyM: null },
  { takenAt: '2027-01-06T00:00:00' },
  { takenAt: new Date(NOW + 5 * MINUTE_MS + 1).toISOString() },
  { takenAt: new Date(NOW - 30 * DAY_MS - 1).toISOString() },
);

test('a batch keeps its good fixes in order, and each bad one is named by its index', () => {
  const property = fc.property(fc.array(fc.tuple(goodFix, fc.option(flaw, { freq: 2 }))), (items) => {
    const { good, rejected } = sortOutFixes(
      items.map(([fix, change]) => ({ ...fix, ...change })),
      NOW,
    );
    expect(good).toEqual(items.flatMap(([fix, change]) => (change ? [] : [fix])));
    expect(rejected).toEqual(
      items.flatMap(([, change], index) =>
        change ? [{ index, reason: expect.stringContaining(Object.keys(change)[0]!) }] : [],
      ),
    );
  });
  fc.assert(property, RUNS);
});

test('anything that is no fix is rejected, never thrown on', () => {
  const property = fc.property(fc.array(fc.jsonValue()), (junk) => {
    expect(sortOutFixes(junk, NOW).rejected).toHaveLength(junk.length);
  });
  fc.assert(property, RUNS);
});

test('a position is unmocked, with a known accuracy of 500 m or better', () => {
  expect([0, 0.5, 500, 500.5].map((accuracyM) => isPositionFix({ accuracyM }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(isPositionFix({ accuracyM: 5, mocked: true })).toBe(false);
});

test.each([
  [false, 45],
  [true, 6],
])('with lost %s, a position is stale after %i min', (lost, minutes) => {
  expect(isPositionStale(NOW, lost, NOW + minutes * MINUTE_MS)).toBe(false);
  expect(isPositionStale(NOW, lost, NOW + minutes * MINUTE_MS + 1)).toBe(true);
});

test('a degree is 111.195 km, also across the date line and the pole', () => {
  for (const [from, to] of [
    [
      { lat: 51, lng: 4 },
      { lat: 52, lng: 4 },
    ],
    [
      { lat: 0, lng: 179.5 },
      { lat: 0, lng: -179.5 },
    ],
    [
      { lat: 89.5, lng: 0 },
      { lat: 89.5, lng: 180 },
    ],
  ] as const) {
    expect(distanceM(from, to)).toBeCloseTo(111_195, 0);
  }
});

test('distance is symmetric, and no detour is shorter', () => {
  const property = fc.property(point, point, point, (a, b, c) => {
    expect(distanceM(a, a)).toBe(0);
    expect(distanceM(a, b)).toBeCloseTo(distanceM(b, a), 0);
    expect(distanceM(a, c)).toBeLessThanOrEqual(distanceM(a, b) + distanceM(b, c) + 1);
  });
  fc.assert(property, RUNS);
});
