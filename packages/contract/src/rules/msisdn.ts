import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

export const MSISDN_HINT = 'Enter the number with its country code, like +44 7400 123456';

/** E.164 for a number typed in any international form, or null. A national number is never guessed at. */
export function toE164(typed: string): string | null {
  // Contact apps wrap copied numbers in invisible direction marks.
  const international = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^00/, '+')
    .replace(/^\(\+/, '+(');
  const number = parsePhoneNumberFromString(international, { extract: false });
  // "Possible", not "valid": a number range newer than the library's tables must still enrol.
  return number?.isPossible() && !number.ext ? number.number : null;
}

export function formatMsisdn(msisdn: string): string {
  return parsePhoneNumberFromString(msisdn)?.formatInternational() ?? msisdn;
}

export const msisdnSchema = z
  .string()
  .max(60, { error: MSISDN_HINT, abort: true })
  .refine((typed) => toE164(typed) !== null, { error: MSISDN_HINT, abort: true })
  .overwrite((typed) => toE164(typed) ?? typed);
