import { describe, expect, it } from 'vitest';
import { toSpreadsheetCsv } from '../../src/operator/csv.ts';
import { readLines } from '../../src/operator/line-import.ts';
import { readPeople } from '../../src/operator/user-import.ts';
import { scratchFile } from '../support/operator.ts';

const lines = (content: string | Buffer, addPlus = false): string[][] =>
  readLines(scratchFile('lines.csv', content), { addPlus }).map((line) => [line.msisdn, line.ownerLabel]);

const CLEAN = [
  ['+447400123456', 'Núñez, José'],
  ['+14155550123', 'Van 3'],
];

describe('reading lines', () => {
  it.each(
    Object.entries({
      'a clean file': 'number,label\n+447400123456,"Núñez, José"\n+14155550123,Van 3\n',
      'I1 a byte-order mark, CRLF, semicolons, a title and empty rows':
        '\uFEFFPhones, 2027;\r\n;\r\nNumber;Label\r\n+447400123456;Núñez, José\r\n\r\n;\r\n+14155550123;Van 3\r\n',
      'tabs, other headings, another order and further columns':
        'Name\tTeam\tMobile number (E.164)\rNúñez, José\tSales\t0044 7400 123456\rVan  3 \t\t+1 (415) 555-0123',
      'no header': '+447400123456;Núñez, José\n+14155550123;Van 3',
      'numbers guarded from the spreadsheet': `number;label\n'+447400123456;Núñez, José\n="+14155550123";Van 3`,
      'two exports joined, with a row in both':
        'number;label\n+447400123456;Núñez, José\nnumber;label\n+44 7400 123456;Núñez, José\n+14155550123;"Van\n3"',
    }),
  )('%s', (_, content) => {
    expect(lines(content)).toEqual(CLEAN);
  });

  it('puts back a dropped plus only when asked to', () => {
    const content = 'number;label\n447400123456;Núñez, José\n14155550123;Van 3';
    expect(() => lines(content)).toThrow(/row 2: number "447400123456".*--add-plus/);
    expect(lines(content, true)).toEqual(CLEAN);
  });

  it.each([
    [
      'I2 scientific notation',
      'Title\n\nnumber,label\n+447400123456,A\n4.474E+11,B',
      /row 5: .*scientific notation/,
    ],
    ['a national number', 'number,label\n07400 123456,A', /row 2: .*country code/],
    [
      'one number with two labels',
      'number,label\n+447400123456,A\n+447400123456,B',
      /row 3: .*also in row 2/,
    ],
    ['a comma outside quotes', 'number,label\n+447400123456,Reed, Sam', /row 2: more than 2 cells/],
    ['an empty label', 'number,label\n+447400123456,', /row 2: label "": Cannot be empty/],
    ['a long label', `number,label\n+447400123456,${'x'.repeat(121)}`, /row 2: .*At most 120/],
    ['an open quote', 'number,label\n+447400123456,A\n+447400123457,"B\n', /row 3: a quote is opened/],
    [
      'quotes that swallow a row',
      'number,label\n+447400123456,"A\n+447400123457,B"',
      /row 2: a quote is not closed/,
    ],
    ['data above the header', '+447400123456,A\nnumber,label\n+447400123457,B', /row 1: .*above the header/],
    ['a heading used twice', 'number,label,number\n+447400123456,A,+447400123457', /two columns are headed/],
    ['unknown headings', 'Tel,Who\n+447400123456,A', /no header row names the columns number, label/],
    ['a header alone', 'number,label\n', /no rows/],
    ['another encoding', Buffer.from('number,label\n+447400123456,José', 'latin1'), /CSV UTF-8/],
  ])('refuses %s', (_, content, cause) => {
    expect(() => lines(content)).toThrow(cause);
  });

  it('shows the first faults and counts the rest', () => {
    expect(() => lines(`number,label\n${'x,A\n'.repeat(25)}`)).toThrow(/row 21: .*\n {2}and 5 more$/);
  });
});

describe('reading people', () => {
  const people = (content: string) => readPeople(scratchFile('people.csv', content));

  it('makes a manager only where the file says so', () => {
    expect(people('E-mail;Full name;Role\nSam@Example.com;Sam;\nmo@example.com;Mo;Fleet manager')).toEqual([
      { row: 2, email: 'sam@example.com', displayName: 'Sam', role: 'device_user' },
      { row: 3, email: 'mo@example.com', displayName: 'Mo', role: 'fleet_manager' },
    ]);
    expect(people('name,email\nSam,sam@example.com')).toMatchObject([{ role: 'device_user' }]);
  });

  it('refuses an unknown role, and an address that nobody could sign in with', () => {
    expect(() => people('email,name,role\nsam@example.com,Sam,admin')).toThrow(/row 2: role "admin"/);
    expect(() => people('email,name\n<sam@example.com>,Sam')).toThrow(/row 2: email .*address alone/);
  });
});

it('writes CSV in which no cell is a formula', () => {
  expect(toSpreadsheetCsv([['=1+1', '+x', '-x', '@x', 'a "b", c']])).toBe(
    `\uFEFF"'=1+1","'+x","'-x","'@x","a ""b"", c"\r\n`,
  );
});
