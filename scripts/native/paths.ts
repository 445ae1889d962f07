import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE, ROOT } from '../run.ts';

export const CACHE = join(ROOT, '.cache');
export const MODULE = join(MOBILE, 'modules/device-control');
export const MAIN = join(MODULE, 'android/src/main');
export const KOTLIN_PACKAGE = 'app.fleetdevice.control';
export const KOTLIN = join(MAIN, 'java', ...KOTLIN_PACKAGE.split('.'));

export function read(...path: string[]): string {
  return readFileSync(join(...path), 'utf8');
}

export function filesIn(folder: string, extension: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => join(folder, file));
}

/** The first group of each match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}
