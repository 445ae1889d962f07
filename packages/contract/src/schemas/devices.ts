import { z } from 'zod';
import {
  ACTIVATION_MODES,
  DEVICE_STATES,
  ERASE_SCOPES,
  ERASE_STATUSES,
  LOCATION_OUTCOMES,
  POLICY_CONTROLS,
} from '../enums.ts';
import { releaseSchema } from '../rules/release.ts';
import { messageSchema } from './commands.ts';
import { idSchema, listOf, pageQuery, text, timeSchema } from './common.ts';
import { fixSchema } from './locations.ts';

const abilitySchema = z.object({
  ok: z.boolean(),
  reason: z.string().nullable().describe('Why it would not work or, when it would, its limit'),
  advice: z.string().nullable().describe('What the manager can do about it'),
});
export type Ability = z.infer<typeof abilitySchema>;

const protectionSchema = z.object({ locate: abilitySchema, lock: abilitySchema, erase: abilitySchema });
export type Protection = z.infer<typeof protectionSchema>;

const eraseSummarySchema = z.object({
  commandId: idSchema,
  status: z.enum(ERASE_STATUSES),
  at: timeSchema.describe('When the status began; for `started`, when the phone began erasing'),
  scope: z.enum(ERASE_SCOPES),
  error: z.string().nullable(),
});
export type EraseSummary = z.infer<typeof eraseSummarySchema>;

/** A null fact is one that the phone has not reported. */
export const deviceSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  lineId: idSchema,
  userId: idSchema,
  ownerLabel: z.string(),
  msisdn: z.string(),
  model: z.string(),
  osVersion: z.string(),
  appVersion: z.string(),
  activationMode: z.enum(ACTIVATION_MODES),
  companyOwned: z.boolean().nullable(),
  adminActive: z.boolean(),
  state: z.enum(DEVICE_STATES),
  compliant: z.boolean(),
  batteryPct: z.int().nullable(),
  batteryUnrestricted: z.boolean().nullable(),
  enrolledAt: timeSchema,
  lastCheckInAt: timeSchema.nullable(),
  lastFixAt: timeSchema.nullable(),
  position: fixSchema.nullable(),
  droppedFixes: z.int(),
  locationGranted: z.boolean(),
  locationEnabled: z.boolean().nullable(),
  locationPrecise: z.boolean().nullable(),
  locationPolicy: z.enum(LOCATION_OUTCOMES).nullable(),
  policyRefusals: z.array(z.enum(POLICY_CONTROLS)),
  screenLockSet: z.boolean().nullable(),
  eraseScope: z.enum(ERASE_SCOPES),
  lost: z.boolean(),
  lostAt: timeSchema.nullable(),
  locked: z.boolean(),
  pinUnlockedAt: timeSchema
    .nullable()
    .describe('When the server learnt that the latest lock was cleared on the phone'),
  erase: eraseSummarySchema.nullable().describe('The latest erase'),
  retiredAt: timeSchema.nullable(),
  held: z.boolean().describe('Retired while stolen: it keeps its lock and restrictions until marked found'),
  push: z.enum(['ready', 'no_token', 'not_configured']),
  protection: protectionSchema,
  needsAttention: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

/** The list leaves out `position`: every reply that shows one is recorded as a view. */
const fleetDeviceSchema = deviceSchema.omit({ position: true });
export type FleetDevice = z.infer<typeof fleetDeviceSchema>;

export const devicesQuery = pageQuery.extend({
  state: z.enum(DEVICE_STATES).optional(),
  attention: z.enum(['true']).optional(),
  q: text(200).optional(),
});
/** The figures follow `q`, ignore the other filters, and come with the first page only. */
export const devicesReply = listOf(fleetDeviceSchema).extend({
  counts: z.record(z.enum(DEVICE_STATES), z.int()).nullable(),
  total: z.int().nullable().describe('Phones in the default list, which leaves out released ones'),
  attentionCount: z.int().nullable(),
});

/** What a phone says of itself, at enrolment and at each check-in. An omitted fact stays as it was. */
export const phoneReportSchema = z.object({
  adminActive: z.boolean(),
  locationGranted: z.boolean(),
  batteryPct: z.int().min(0).max(100).nullish(),
  activationMode: z.enum(ACTIVATION_MODES).optional(),
  companyOwned: z.boolean().optional(),
  osVersion: text(40).min(1).optional(),
  appVersion: text(40).min(1).optional(),
  eraseScope: z.enum(ERASE_SCOPES).optional(),
  screenLockSet: z
    .boolean()
    .nullish()
    .describe("Null from a work profile that cannot see the phone's own lock"),
  locationEnabled: z.boolean().optional(),
  locationPrecise: z.boolean().optional(),
  locationPolicy: z.enum(LOCATION_OUTCOMES).optional(),
  policyRefusals: z.array(z.enum(POLICY_CONTROLS)).max(POLICY_CONTROLS.length).optional(),
  batteryUnrestricted: z.boolean().optional(),
});
export type PhoneReport = z.infer<typeof phoneReportSchema>;

export const checkInRequest = phoneReportSchema.extend({
  release: releaseSchema.describe('The newest platform release that the app supports'),
  state: z.enum(DEVICE_STATES).optional().describe("The phone's belief; never taken as fact"),
  takenAt: timeSchema.optional(),
  pushToken: text(200).min(1).optional(),
  unlockedCommandId: idSchema.optional(),
  droppedFixes: z
    .int32()
    .min(0)
    .optional()
    .describe('Fixes that the full buffer has dropped since enrolment'),
});
export type CheckInRequest = z.infer<typeof checkInRequest>;

export const checkInReply = z.object({
  state: z.enum(DEVICE_STATES),
  compliant: z.boolean(),
  platformRelease: z.string(),
  serverTime: timeSchema,
  fixIntervalS: z.int(),
  pendingCommands: z.int(),
  inventoryWanted: z.boolean(),
  released: z.boolean().describe('Retired and not stolen. Nothing else ever releases a phone'),
});
export type CheckInReply = z.infer<typeof checkInReply>;

export const lostRequest = z.object({ message: messageSchema.optional() });
