import { MSISDN_HINT, toE164 } from '@fdm/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { recordEvent } from '../audit/events.ts';
import type { Db } from '../db/database.ts';
import { readCsv, type Numbered } from './csv.ts';
import { nameSchema } from './fields.ts';
import { asOperator } from './scope.ts';

type NewLine = Numbered<{ msisdn: string; ownerLabel: string }>;

export interface ImportResult {
  added: number;
  /** Rows that were there already with other details, which an import never changes. */
  differingRows: number[];
}

const NUMBER_HEADINGS = [
  'msisdn',
  'mobile number',
  'mobile',
  'mobile phone',
  'phone number',
  'phone',
  'telephone',
];
const SCIENTIFIC = /^\+?\d([.,]\d+)?E\+?\d+$/i;
const BARE_DIGITS = /^[1-9]\d+$/;

function whyNotANumber(cell: string): string {
  if (SCIENTIFIC.test(cell)) {
    return 'The spreadsheet turned it into scientific notation, which loses digits. Format the column as text and enter the numbers again';
  }
  if (BARE_DIGITS.test(cell)) {
    return `${MSISDN_HINT}. If every such number starts with its country code and only lost the +, pass --add-plus`;
  }
  return MSISDN_HINT;
}

function numberCell(addPlus: boolean): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    // '+44… and ="+44…" are how people make a spreadsheet keep the plus.
    const cell = typed.replace(/^'|^="?|"$/g, '');
    const msisdn = toE164(addPlus && BARE_DIGITS.test(cell) ? `+${cell}` : cell);
    if (!msisdn) context.addIssue(whyNotANumber(cell));
    return msisdn ?? z.NEVER;
  });
}

export function readLines(file: string, { addPlus = false } = {}): NewLine[] {
  return readCsv(file, {
    msisdn: { headings: ['number', ...NUMBER_HEADINGS], schema: numberCell(addPlus) },
    ownerLabel: {
      headings: ['label', 'owner label', 'owner', 'name', 'full name', 'employee'],
      schema: nameSchema,
    },
  });
}

/** One statement and one audit event, however many lines. */
export function importLines(db: Db, companyId: string, lines: NewLine[]): Promise<ImportResult> {
  return asOperator(db, companyId, async (scope) => {
    const { rows } = await sql<ImportResult>`
      WITH given AS (
        SELECT * FROM json_to_recordset(${JSON.stringify(lines)}) AS line ("row" int, msisdn text, "ownerLabel" text)
      ), added AS (
        INSERT INTO lines (company_id, msisdn, owner_label)
        SELECT ${companyId}, msisdn, "ownerLabel" FROM given
        ON CONFLICT (company_id, msisdn) DO NOTHING RETURNING id
      )
      SELECT (SELECT count(*)::int FROM added) AS added, array(
        SELECT "row" FROM given JOIN lines USING (msisdn)
        WHERE company_id = ${companyId} AND owner_label <> "ownerLabel" ORDER BY "row"
      ) AS differing_rows`.execute(scope.db);
    const [result] = rows as [ImportResult];
    if (result.added > 0) {
      await recordEvent(scope, {
        action: 'line.added',
        targetId: companyId,
        targetLabel: `${result.added} from a file`,
        detail: { count: result.added },
      });
    }
    return result;
  });
}
