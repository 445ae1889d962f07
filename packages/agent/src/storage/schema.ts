import {
  CHECK_IN_INTERVAL_S,
  commandReport,
  commandSchema,
  DEVICE_STATES,
  phoneReportSchema,
} from '@fdm/contract';
import { z } from 'zod';

/** Phones keep these records across app updates: add a field with a default, and never rename one. */
export const FORMAT_VERSION = 1;

export const identitySchema = z.object({
  deviceId: z.string(),
  ownerLabel: z.string(),
  msisdn: z.string(),
  enrolledAt: z.number(),
});
export type Identity = z.infer<typeof identitySchema>;

/** Looser than the API's schema, so that one impossible reading cannot make the buffer unreadable. */
const fixSchema = z.object({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  source: z.literal('fused'),
  takenAt: z.string(),
  mocked: z.boolean().optional(),
});

const bufferedFixSchema = z.object({
  fix: fixSchema,
  /** What the corrected clock read when the fix was stamped. Null once the server's time has vouched for it. */
  stampedAt: z.number().nullable(),
});
export type BufferedFix = z.infer<typeof bufferedFixSchema>;

const queuedCheckInSchema = phoneReportSchema.extend({
  takenAt: z.string(),
  unlockedCommandId: z.string().optional(),
});
export type QueuedCheckIn = z.infer<typeof queuedCheckInSchema>;

const commandRecordSchema = z.object({
  id: z.string(),
  expiresAt: z.number(),
  /** Null from the moment the command starts until it has a result. */
  report: commandReport.nullable(),
  /** The fix that must reach the server before the report may say that the phone was located. */
  fixId: z.string().optional(),
  reported: z.boolean(),
});
export type CommandRecord = z.infer<typeof commandRecordSchema>;

/** By the phone's own clock. `asked` means that the server named the time, with Retry-After. */
const backoffSchema = z.object({
  failures: z.int(),
  from: z.number(),
  until: z.number(),
  asked: z.boolean(),
});
export type Backoff = z.infer<typeof backoffSchema>;

const time = z.number().nullable().default(null);

/** Times are milliseconds since the epoch by the server's clock, unless they say otherwise. */
export const stateRecord = identitySchema.extend({
  version: z.literal(FORMAT_VERSION),
  /** `releasing` is a release whose system calls have not all succeeded yet. */
  standing: z.enum(['managed', 'held', 'releasing', 'released']).default('managed'),
  credentialRefused: z.boolean().default(false),

  deviceState: z.enum(DEVICE_STATES).default('pending'),
  compliant: z.boolean().default(false),
  platformRelease: z.string().nullable().default(null),
  fixIntervalS: z.int().default(CHECK_IN_INTERVAL_S),

  clockOffsetMs: z.number().default(0),
  clockSyncedAt: time,

  checkIns: z.array(queuedCheckInSchema).default([]),
  lastCheckInAt: time,
  offlineSince: time,
  pushTokenSentAt: time,
  checkInBackoff: backoffSchema.nullable().default(null),
  uploadBackoff: backoffSchema.nullable().default(null),

  lastFixAt: time,
  lastSentFix: fixSchema.nullable().default(null),
  droppedFixes: z.int().default(0),
  /** The last readings kept, by the phone's own clock, for telling a repeat from a new one. */
  recentReadings: z
    .array(z.object({ lat: z.number(), lng: z.number(), timestamp: z.number(), usable: z.boolean() }))
    .default([]),
  /** The Android process in which the movement watch was last issued. */
  watchedIn: z.string().nullable().default(null),

  commands: z.array(commandRecordSchema).default([]),
  /** When the newest lock or unlock that this phone acted on was issued. */
  lockChangeIssuedAt: time,
  pendingErase: commandSchema.nullable().default(null),
  messages: z
    .array(z.object({ id: z.string(), text: z.string(), from: z.string(), at: z.number() }))
    .default([]),
  ringingUntil: time,
});

export const fixesRecord = z.object({
  version: z.literal(FORMAT_VERSION),
  deviceId: z.string(),
  fixes: z.array(bufferedFixSchema),
});

export type State = z.infer<typeof stateRecord> & { fixes: BufferedFix[] };

/** Null for a record that is missing or damaged. */
export function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  json: string | null,
): z.output<Schema> | null {
  try {
    return schema.parse(JSON.parse(json ?? 'null'));
  } catch {
    return null;
  }
}
