import { z } from 'zod';
import { AUDIT_ACTIONS } from '../enums.ts';
import { idSchema, timeSchema } from './common.ts';

export const auditEventSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  actorId: idSchema
    .nullable()
    .describe('A user or a phone; null for the operator and for the passing of time'),
  actorName: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  targetId: idSchema,
  targetLabel: z.string().nullable(),
  deviceId: idSchema.nullable(),
  detail: z
    .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]))
    .describe('Command events carry `type` and any `error`; changes carry `from` and `to`'),
  at: timeSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
