import { expect, test } from 'vitest';
import { useServer } from '../support/suite.ts';

const suite = useServer();

// Matches lie at the start, spread thinly, and bunched far beyond the rows that a page first looks through.
test.each([
  { q: 'line_00', found: (n: number) => n < 100 },
  { q: 'rare', found: (n: number) => n % 40 === 0 },
  { q: 'late', found: (n: number) => n >= 2900 },
  { q: 'absent', found: () => false },
])('every page of a search for "$q" in a long list is full and in order', async ({ q, found }) => {
  const { server, company } = suite;
  await server.sql(
    `INSERT INTO lines (company_id, msisdn, owner_label)
     SELECT $1, '+1555999' || to_char(n, 'FM0000'),
       concat('Line_', to_char(n, 'FM0000'), CASE WHEN n % 40 = 0 THEN ' rare' END, CASE WHEN n >= 2900 THEN ' late' END)
     FROM generate_series(0, 2999) n ORDER BY md5(n::text)`,
    company.id,
  );
  const expected = Array.from({ length: 3000 }, (_, n) => n).filter(found);

  const seen: number[] = [];
  let cursor: string | undefined;
  do {
    const page = await company.manager.call('listLines', { query: { q, cursor, limit: 30 } });
    expect(page.total).toBe(cursor ? null : expected.length);
    expect(page.items).toHaveLength(Math.min(30, expected.length - seen.length));
    seen.push(...page.items.map(({ msisdn }) => Number(msisdn.slice(-4))));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(seen).toEqual(expected);
});
