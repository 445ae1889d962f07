import { passwordRequest } from '@fdm/contract';
import { z } from 'zod';

/** Only the operator can reset a password, so a slip in the new one must not get through. */
export const passwordForm = passwordRequest
  .extend({ repeated: z.string() })
  .refine((form) => form.repeated === form.newPassword, {
    path: ['repeated'],
    error: 'This differs from the new password',
  });
