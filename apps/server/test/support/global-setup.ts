import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { acquirePostgres } from '../../src/cluster/index.ts';

declare module 'vitest' {
  interface ProvidedContext {
    clusterUrl: string;
    scratch: string;
  }
}

/** One throw-away cluster, and one folder for scratch files, for the whole run. */
export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  const dataDir = mkdtempSync(join(tmpdir(), 'fdm-test-'));
  const postgres = await acquirePostgres({ databaseUrl: null, dataDir });
  project.provide('clusterUrl', postgres.url);
  project.provide('scratch', dataDir);
  return async () => {
    await postgres.release();
    rmSync(dataDir, { recursive: true, force: true });
  };
}
