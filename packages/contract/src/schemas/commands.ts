import { z } from 'zod';
import { MAX_LABEL_CHARS, MAX_MESSAGE_CHARS, MAX_WAIT_S } from '../constants.ts';
import { COMMAND_STATES, COMMAND_TYPES, ERASE_SCOPES, LOCK_MEANS } from '../enums.ts';
import { idSchema, listOf, text, timeSchema } from './common.ts';

export const messageSchema = text(MAX_MESSAGE_CHARS);

const payloadSchema = z.object({
  message: messageSchema.optional(),
  lockPinRequired: z.boolean().optional(),
  eraseScope: z
    .enum(ERASE_SCOPES)
    .optional()
    .describe("What the manager confirmed; by default the phone's last reported scope"),
});
export type CommandPayload = z.infer<typeof payloadSchema>;

const resultSchema = z.object({
  heldBy: z.enum(['pin', 'lock_task']).optional().describe('Lock: what holds the phone'),
  shownAs: z
    .array(z.enum(LOCK_MEANS))
    .max(LOCK_MEANS.length)
    .optional()
    .describe('How the message was shown; empty if it could not be'),
  muted: z.boolean().optional().describe('Ring: the phone knows that it made no sound'),
  fixTakenAt: timeSchema.optional().describe('Locate: the time of the fix that answered'),
  accuracyM: z.number().min(0).optional().describe('Locate: its accuracy'),
});
export type CommandResult = z.infer<typeof resultSchema>;

export const commandSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  type: z.enum(COMMAND_TYPES),
  payload: payloadSchema,
  state: z.enum(COMMAND_STATES),
  issuedBy: idSchema,
  issuedByName: z.string(),
  issuedAt: timeSchema,
  updatedAt: timeSchema,
  expiresAt: timeSchema,
  error: z.string().nullable(),
  result: resultSchema.nullable(),
  timeline: z.array(z.object({ state: z.enum(COMMAND_STATES), at: timeSchema })),
});
export type Command = z.infer<typeof commandSchema>;

export const commandRequest = z
  .object({
    id: idSchema.optional().describe('Chosen by the caller, so that a repeat makes no second command'),
    type: z.enum(COMMAND_TYPES),
    payload: payloadSchema.optional(),
    confirmLabel: text(MAX_LABEL_CHARS * 2).optional(),
  })
  .refine((request) => request.type !== 'message' || Boolean(request.payload?.message), {
    path: ['payload', 'message'],
    error: 'Enter a message',
  });
export type CommandRequest = z.infer<typeof commandRequest>;

export const pendingQuery = z.object({
  wait: z.coerce.number<number>().int().min(0).max(MAX_WAIT_S).default(0),
});
/** Oldest first. `serverTime` lets the phone judge `expiresAt` whatever its own clock says. */
export const pendingReply = listOf(commandSchema).extend({ serverTime: timeSchema });

export const commandReport = z.object({
  state: z.enum(['executing', 'done', 'failed']),
  error: text(500).optional(),
  result: resultSchema.optional(),
});
export type CommandReport = z.infer<typeof commandReport>;
