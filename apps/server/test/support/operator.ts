import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import { Fdm } from './fdm.ts';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The bundled `fdm`, for one test file. Whatever is still running at the end is stopped. */
export async function useFdm(): Promise<Fdm> {
  const fdm = await Fdm.build();
  afterAll(() => fdm.close());
  return fdm;
}

/** An empty folder that goes when the run ends. */
export function scratchFolder(): string {
  return mkdtempSync(join(inject('scratch'), 's'));
}

export function scratchFile(name: string, content: string | Buffer): string {
  const file = join(scratchFolder(), name);
  writeFileSync(file, content);
  return file;
}
