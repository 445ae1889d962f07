import { z } from 'zod';
import { ACTIVATION_MODES, ERASE_SCOPES } from '../enums.ts';
import { msisdnSchema } from '../rules/msisdn.ts';
import { tokensSchema } from './auth.ts';
import { idSchema, listOf, pageQuery, text, timeSchema } from './common.ts';
import { deviceSchema, phoneReportSchema } from './devices.ts';

const lineSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  msisdn: z.string(),
  ownerLabel: z.string(),
  deviceId: idSchema.nullable(),
  registeredAt: timeSchema,
});
export type Line = z.infer<typeof lineSchema>;

export const linesQuery = pageQuery.extend({
  q: text(200).optional(),
  enrolled: z.enum(['true', 'false']).optional(),
});
/** `total` counts every match, and comes with the first page only. */
export const linesReply = listOf(lineSchema).extend({ total: z.int().nullable() });

export const codeRequest = z.object({ lineId: idSchema });
export const codeReply = z.object({
  code: z.string(),
  expiresAt: timeSchema,
  appUrl: z.string().nullable().describe('Where the employee gets the app, if the operator set it'),
  setupQr: z
    .string()
    .nullable()
    .describe(
      "The text of the QR code that sets up a reset phone, if the operator set the APK's address and checksum",
    ),
});
export type EnrolmentCode = z.infer<typeof codeReply>;

/** People copy codes as they are shown, in two groups of three. */
export const codeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code from your fleet manager');

export const enrolRequest = phoneReportSchema.extend({
  msisdn: msisdnSchema,
  code: codeSchema,
  attemptId: idSchema.optional(),
  model: text(100).min(1),
  osVersion: text(40).min(1),
  appVersion: text(40).min(1),
  activationMode: z.enum(ACTIVATION_MODES),
  eraseScope: z.enum(ERASE_SCOPES),
});
export type EnrolRequest = z.input<typeof enrolRequest>;

export const enrolReply = tokensSchema.extend({ device: deviceSchema });
export type EnrolReply = z.infer<typeof enrolReply>;

/** The admin extras of a set-up QR code: a flat object of strings, as Android requires. */
export interface ProvisioningExtras {
  serverUrl?: string;
  msisdn?: string;
  code?: string;
}
