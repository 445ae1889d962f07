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
  /** 0 when the file has none. */
  headerRow: number;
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
  const fields = Object.keys(columns);
  const wanted = Object.values<Column<unknown>>(columns);
  const text = readText(file);
  const layout = findLayout(text, wanted, file);

  const faults: string[] = [];
  const rows = new Map<unknown, { row: number; values: unknown[] }>();
  for (const [index, cells] of records(text, layout.delimiter, file).entries()) {
    if (!cells.some(Boolean) || cells.join() === layout.header?.join()) continue;
    const row = index + 1;
    const { values, causes } = readRow(cells, wanted, layout);
    const earlier = rows.get(values[0]);
    if (row < layout.headerRow) {
      if (causes.length === 0) faults.push(`row ${row}: this looks like data, but it is above the header`);
    } else if (causes.length > 0) {
      faults.push(...causes.map((cause) => `row ${row}: ${cause}`));
    } else if (!earlier) {
      rows.set(values[0], { row, values });
    } else if (earlier.values.some((value, place) => value !== values[place])) {
      faults.push(`row ${row}: ${values[0]} is also in row ${earlier.row}, with other details`);
    }
  }

  if (faults.length > 0) throw refusal(file, layout.header ? faults : [noHeader(wanted), ...faults]);
  if (rows.size === 0) throw refusal(file, ['it has no rows']);
  return [...rows.values()].map(({ row, values }) => ({
    ...(Object.fromEntries(fields.map((field, place) => [field, values[place]])) as Row),
    row,
  }));
}

function readRow(
  cells: string[],
  wanted: Column<unknown>[],
  layout: Layout,
): { values: unknown[]; causes: string[] } {
  const { header, delimiter, positions } = layout;
  const width = header ? header.findLastIndex(Boolean) + 1 : wanted.length;
  if (cells.slice(width).some(Boolean)) {
    return {
      values: [],
      causes: [`more than ${width} cells. Put quotes round text that holds ${quote(delimiter)}`],
    };
  }
  const causes: string[] = [];
  if (cells.some((cell) => swallowedRows(cell, delimiter, width)))
    causes.push('a quote is not closed on its row');
  const values = wanted.map(({ headings, schema }, place) => {
    const cell = cells[positions[place] ?? -1] ?? '';
    const { data, error } = schema.safeParse(cell);
    if (error) causes.push(`${headings[0]} ${quote(cell)}: ${error.issues[0]?.message}`);
    return data;
  });
  return { values, causes };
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
      return { delimiter, header, headerRow: index + 1, positions };
    }
  }
  const fitting = tops.find(({ rows }) => rows.some(([key]) => wanted[0]?.schema.safeParse(key).success));
  return {
    delimiter: fitting?.delimiter ?? ',',
    header: null,
    headerRow: 0,
    positions: [...wanted.keys()],
  };
}

/** "Phone number", "phone_number" and "Phone Number (E.164)" are one heading. */
function plain(heading: string): string {
  return heading.toLowerCase().replace(/\(.*\)|[^\p{L}\p{N}]/gu, '');
}

/** Two stray quotes make one cell of all the rows between them, so one of its later lines is as wide as a row. */
function swallowedRows(cell: string, delimiter: string, width: number): boolean {
  const [, ...laterLines] = cell.split(/[\r\n]/);
  return laterLines.some((line) => line.split(delimiter).length >= width);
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
