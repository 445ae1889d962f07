import { z } from 'zod';
import { MIN_PASSWORD_CHARS } from '../constants.ts';
import { ROLES } from '../enums.ts';
import { idSchema, text } from './common.ts';

export const emailSchema = text(254)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, 'Enter an email address, like name@company.com');
const typedPassword = z.string().min(1, 'Enter your password').max(1024);
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_CHARS, `Use at least ${MIN_PASSWORD_CHARS} characters`)
  .max(1024);

export const userSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  companyName: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const loginRequest = z.object({ email: emailSchema, password: typedPassword });
export const refreshRequest = z.object({ refreshToken: text(500).min(1) });
export const passwordRequest = z.object({ currentPassword: typedPassword, newPassword: newPasswordSchema });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;
export const loginReply = tokensSchema.extend({ user: userSchema });
