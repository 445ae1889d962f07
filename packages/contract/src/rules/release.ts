import { z } from 'zod';

/** The newest platform release that this version of the app and server supports. */
export const CURRENT_RELEASE = '8.6';

export const releaseSchema = z
  .string()
  .regex(/^\d{1,6}(\.\d{1,6}){0,3}$/, 'A release is numbers and dots, like 8.6');

/** Compares part by part, so 8.10 is newer than 8.6, and 8.6.0 is not. */
export function isNewerRelease(release: string, than: string): boolean {
  const [left, right] = [release.split('.').map(Number), than.split('.').map(Number)];
  for (let part = 0; part < Math.max(left.length, right.length); part++) {
    const difference = (left[part] ?? 0) - (right[part] ?? 0);
    if (difference !== 0) return difference > 0;
  }
  return false;
}
