import { toE164 } from '@fdm/contract';
import { sql, type Expression, type SqlBool } from 'kysely';

export type Condition = Expression<SqlBool>;

const MAX_WORDS = 8;

function numberMatches(typed: string): Condition {
  const plain = typed.normalize('NFKC').replace(/\p{Cf}|\(0\)/gu, '');
  const digits = plain.replace(/\D/g, '');
  if (!digits || /[^\d\s+()./\p{Pd}]/u.test(plain)) return sql`false`;
  if (plain.includes('+')) return sql`starts_with(msisdn, ${toE164(typed) ?? `+${digits}`})`;

  const within = sql<SqlBool>`strpos(msisdn, ${digits}) > 0`;
  if (/^00[1-9]/.test(digits))
    return sql`(${within} OR starts_with(msisdn, ${toE164(typed) ?? `+${digits.slice(2)}`}))`;
  if (!/^0[1-9]/.test(digits)) return within;
  // A national number drops its leading 0 after a country code of one to three digits. The first test is for speed.
  const national = digits.slice(1);
  return sql`(msisdn LIKE ${`%${national}%`}
    AND (${within} OR strpos(substr(msisdn, 3), ${national}) BETWEEN 1 AND 3))`;
}

/** For devices and lines alike: every word is in the label, or the text is part of the number. */
export function matchesSearch(typed = ''): Condition {
  if (!typed) return sql`true`;
  const words = typed.split(/\s+/, MAX_WORDS).map((word) => sql`strpos(label_key, search_key(${word})) > 0`);
  return sql`((${sql.join(words, sql` AND `)}) OR ${numberMatches(typed)})`;
}
