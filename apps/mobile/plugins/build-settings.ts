import { ANDROID_PACKAGE_PATTERN, DEFAULT_ANDROID_PACKAGE, isSafeServerUrl } from '@fdm/contract';
import { z } from 'zod';

const schema = z
  .object({
    FDM_SERVER_URL: z
      .string()
      .refine(isSafeServerUrl, 'Must be an https:// address, or http:// on loopback')
      .optional(),
    FDM_ANDROID_PACKAGE: z
      .string()
      .regex(ANDROID_PACKAGE_PATTERN, 'Must be a package id like com.example.fleet')
      .default(DEFAULT_ANDROID_PACKAGE),
    FDM_ANDROID_MAPS_KEY: z
      .string()
      .regex(/^[\w-]+$/, 'Must be a Google Maps API key')
      .optional(),
    FDM_GOOGLE_SERVICES_FILE: z
      .string()
      .endsWith('.json', "Must be the path of Firebase's JSON file")
      .optional(),
    FDM_EXPO_PROJECT_ID: z.guid('Must be the UUID of an Expo project').optional(),
  })
  .refine((given) => !given.FDM_GOOGLE_SERVICES_FILE === !given.FDM_EXPO_PROJECT_ID, {
    error: 'Push needs both FDM_GOOGLE_SERVICES_FILE and FDM_EXPO_PROJECT_ID: set both or neither',
  });

/** An empty variable counts as unset. */
export function readBuildSettings(env: Record<string, string | undefined>): z.infer<typeof schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = schema.safeParse(given);
  if (!parsed.success) throw new Error(`Bad build settings:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

/** Android installs an update only if this number rises: 1.2.3 is 1002003. */
export function versionCodeOf(version: string): number {
  return version.split('.', 3).reduce((code, part) => code * 1000 + parseInt(part, 10), 0);
}
