import { readFileSync, statSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

const MAX_FILE_MB = 50;
const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the header may be, under titles and notes. */
const HEADER_WITHIN_ROWS = 30;
const FAULTS_SHOWN = 20;

interface Column<Value> {
  /** The headings that it may have, best first. */
  headings: string[];
  schema: z.ZodType<Value, string>;
  optional?: boolean;
}

/** A file with no header has its columns in this order. The first identifies a row. */
export type Columns<Row> = { [Field in keyof Row]: Column<Row[Field]> };

/** `row` is the number that a spreadsheet shows. */
export type Numbered<Row> = Row & { row: number };

interface Layout {
  delimiter: string;
  /** Null when the file has none. */
  header: string[] | null;
  skippedRows: number;
  /** Where each column is, or -1. */
  positions: number[];
}

/** The error that refuses a whole file, for faults that each start with their row. */
export function refusal(file: string, faults: string[]): Error {
  const more = faults.length > FAULTS_SHOWN ? [`and ${faults.length - FAULTS_SHOWN} more`] : [];
  return new Error(
    [`Nothing was imported from ${file}:`, ...faults.slice(0, FAULTS_SHOWN), ...more].join('\n  '),
  );
}

/** Reads a CSV file as spreadsheets save it. Returns every row, once, or throws with the rows at fault. */
export function readCsv<Row extends object>(file: string, columns: Columns<Row>): Numbered<Row>[] {
  const fields = Object.entries<Column<unknown>>(columns);
  const wanted = fields.map(([, column]) => column);
  const text = readText(file);
  const layout = findLayout(text, wanted, file);
  const width = layout.header ? layout.header.findLastIndex(Boolean) + 1 : wanted.length;

  const faults: string[] = [];
  const rows = new Map<unknown, Numbered<Row>>();
  records(text, layout.delimiter, file).forEach((cells, index) => {
    const row = index + 1;
    if (row <= layout.skippedRows || !cells.some(Boolean) || cells.join() === layout.header?.join()) return;
    const fault = (cause: string): number => faults.push(`row ${row}: ${cause}`);
    if (cells.slice(width).some(Boolean)) {
      return fault(
        `more than ${width} cells. Put quotes round text that holds ${JSON.stringify(layout.delimiter)}`,
      );
    }

    const faultsBefore = faults.length;
    const values = fields.map(([name, { headings, schema }], place): [string, unknown] => {
      const cell = cells[layout.positions[place] ?? -1] ?? '';
      const checked = schema.safeParse(cell);
      if (swallowedRows(cell, layout.delimiter))
        fault(`a quote in the ${headings[0]} is not closed on its row`);
      else if (!checked.success) fault(`${headings[0]} ${quote(cell)}: ${checked.error.issues[0]?.message}`);
      return [name, checked.data];
    });
    if (faults.length > faultsBefore) return;

    const key = values[0]?.[1];
    const earlier = rows.get(key);
    if (!earlier) rows.set(key, { ...(Object.fromEntries(values) as Row), row });
    else if (values.some(([name, value]) => earlier[name as keyof Row] !== value)) {
      fault(`${key} is also in row ${earlier.row}, with other details`);
    }
  });

  if (faults.length > 0) throw refusal(file, layout.header ? faults : [noHeader(wanted), ...faults]);
  if (rows.size === 0) throw refusal(file, ['it has no rows']);
  return [...rows.values()];
}

function readText(file: string): string {
  if (statSync(file).size > MAX_FILE_MB * 2 ** 20)
    throw refusal(file, [`it is over ${MAX_FILE_MB} MB. Split it`]);
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal(file, ['it is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8"']);
  }
}

function split(text: string, delimiter: string, to?: number): string[][] {
  const rows = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    to,
  });
  return rows.map((cells) => cells.map((cell) => cell.trim()));
}

function records(text: string, delimiter: string, file: string): string[][] {
  try {
    return split(text, delimiter);
  } catch (error) {
    const { records: rowsRead } = error as { records: number };
    throw refusal(file, [`row ${rowsRead + 1}: a quote is opened and never closed`]);
  }
}

function topRows(text: string, delimiter: string): string[][] {
  try {
    return split(text, delimiter, HEADER_WITHIN_ROWS);
  } catch (error) {
    // The wrong delimiter can unbalance quotes. If it is the right one, reading the whole file names the row.
    const { records: rowsRead } = error as { records: number };
    return rowsRead > 0 ? split(text, delimiter, rowsRead) : [];
  }
}

function findLayout(text: string, wanted: Column<unknown>[], file: string): Layout {
  const tops = DELIMITERS.map((delimiter) => ({ delimiter, rows: topRows(text, delimiter) }));
  for (const { delimiter, rows } of tops) {
    for (const [index, header] of rows.entries()) {
      const names = header.map(plain);
      const found = wanted.map(({ headings }) =>
        headings.map(plain).find((heading) => names.includes(heading)),
      );
      if (wanted.some(({ optional }, place) => !optional && !found[place])) continue;
      const twice = found.find((name) => name && names.indexOf(name) !== names.lastIndexOf(name));
      if (twice)
        throw refusal(file, [`row ${index + 1}: two columns are headed ${quote(twice)}. Rename one`]);
      const positions = found.map((name) => (name ? names.indexOf(name) : -1));
      return { delimiter, header, skippedRows: index + 1, positions };
    }
  }
  const fitting = tops.find(({ rows }) => rows.some(([key]) => wanted[0]?.schema.safeParse(key).success));
  return {
    delimiter: fitting?.delimiter ?? ',',
    header: null,
    skippedRows: 0,
    positions: [...wanted.keys()],
  };
}

/** "Phone number", "phone_number" and "Phone Number (E.164)" are one heading. */
function plain(heading: string): string {
  return heading.toLowerCase().replace(/\(.*\)|[^\p{L}\p{N}]/gu, '');
}

/** Two stray quotes make one cell of all the rows between them. */
function swallowedRows(cell: string, delimiter: string): boolean {
  const lineBreak = cell.search(/[\r\n]/);
  return lineBreak >= 0 && cell.includes(delimiter, lineBreak);
}

function quote(cell: string): string {
  return JSON.stringify(cell.length > 60 ? `${cell.slice(0, 60)}…` : cell);
}

function noHeader(wanted: Column<unknown>[]): string {
  return `no header row names the columns ${wanted.map(({ headings }) => headings[0]).join(', ')}; they were read in that order`;
}

/** CSV that a spreadsheet opens as UTF-8, and in which no cell runs as a formula. */
export function toSpreadsheetCsv(rows: string[][]): string {
  const cell = (text: string): string => `"${text.replace(/^[=+\-@\t\r]/, "'$&").replaceAll('"', '""')}"`;
  return `\uFEFF${rows.map((cells) => `${cells.map(cell).join(',')}\r\n`).join('')}`;
}
