import { z } from 'zod';
import { DAY_MS, MAX_FIX_BATCH } from '../constants.ts';
import { FIX_SOURCES } from '../enums.ts';
import { cursorSchema, idSchema, listOf, timeSchema } from './common.ts';

export const fixUploadSchema = z.object({
  id: idSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(40_000_000),
  source: z.enum(FIX_SOURCES),
  takenAt: timeSchema,
  mocked: z.boolean().optional(),
});
export type FixUpload = z.infer<typeof fixUploadSchema>;

export const fixSchema = fixUploadSchema.extend({
  deviceId: idSchema,
  mocked: z.boolean(),
  receivedAt: timeSchema,
});
export type Fix = z.infer<typeof fixSchema>;

/** Items are checked one by one (`sortOutFixes`), so that a bad fix cannot sink its batch. */
export const fixesRequest = z.object({
  fixes: z
    .array(z.unknown().describe('{ id, lat, lng, accuracyM, source, takenAt, mocked? }'))
    .max(MAX_FIX_BATCH),
});
export const fixesReply = z.object({
  accepted: z.int().describe('Fixes now stored, repeats included'),
  rejected: z.array(z.object({ index: z.int(), reason: z.string() })),
});
export type FixesReply = z.infer<typeof fixesReply>;

export const TRAIL_SPANS_MS = { '24h': DAY_MS, '7d': 7 * DAY_MS, '30d': 30 * DAY_MS } as const;
export type TrailSpan = keyof typeof TRAIL_SPANS_MS;
export const trailQuery = z.object({
  since: z.enum(['24h', '7d', '30d']).default('24h'),
  cursor: cursorSchema,
});
export const trailReply = listOf(fixSchema);

export const locationAccessSchema = z.object({
  at: timeSchema,
  managerName: z.string(),
  kind: z.enum(['viewed', 'requested', 'marked_lost']),
});
export type LocationAccess = z.infer<typeof locationAccessSchema>;
