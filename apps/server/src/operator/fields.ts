import { stripVTControlCharacters } from 'node:util';
import { emailSchema, MAX_LABEL_CHARS, ROLES, text } from '@fdm/contract';
import { z } from 'zod';

/** A name or label, on one line. */
export const nameSchema = text(MAX_LABEL_CHARS)
  .overwrite((name) =>
    stripVTControlCharacters(name)
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .normalize('NFC'),
  )
  .min(1, 'Cannot be empty');

/** Sign-in accepts any address, but one that is stored must not carry a slip that nobody would type again. */
export const newEmailSchema = emailSchema.regex(
  /^[^\p{C}<>,;:"]*$/u,
  'Give the address alone, like name@company.com',
);

export const roleSchema = z
  .string()
  .overwrite((role) => role.toLowerCase().replace(/[\s-]+/g, '_'))
  .pipe(z.enum(ROLES, `A role is ${ROLES.join(' or ')}`));
