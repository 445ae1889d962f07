import { z } from 'zod';
import { MAX_INVENTORY_APPS } from '../constants.ts';
import { idSchema, text, timeSchema } from './common.ts';

export const APP_TEXT_CHARS = 255;

const installedAppSchema = z.object({
  packageName: text(APP_TEXT_CHARS).min(1),
  label: text(APP_TEXT_CHARS),
  versionName: text(APP_TEXT_CHARS),
  installedAt: timeSchema,
});
export type InstalledApp = z.infer<typeof installedAppSchema>;

export const inventoryRequest = z.object({
  takenAt: timeSchema,
  apps: z.array(installedAppSchema).max(MAX_INVENTORY_APPS),
});

export const inventoryReply = z.object({
  deviceId: idSchema,
  takenAt: timeSchema.nullable().describe('Null until the first snapshot arrives'),
  apps: z.array(installedAppSchema),
  requestedAt: timeSchema.nullable().describe("A manager's request that the phone has not answered yet"),
});
export type Inventory = z.infer<typeof inventoryReply>;
