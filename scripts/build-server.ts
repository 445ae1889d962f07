import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './run.ts';

/** What the CommonJS packages in the bundle expect to find. */
const COMMONJS_GLOBALS = `
import { createRequire as fdmCreateRequire } from 'node:module';
import { fileURLToPath as fdmFileURLToPath } from 'node:url';
const require = fdmCreateRequire(import.meta.url);
const __dirname = fdmFileURLToPath(new URL('.', import.meta.url));`;

/**
 * Bundles `fdm` with the locked versions of all that it imports, one chunk for each command.
 * The root package's dependencies are those that cannot be bundled, and all that an install fetches.
 */
export async function buildServer(
  folder = join(ROOT, 'apps/server/dist'),
  entry = 'apps/server/src/cli/fdm.ts',
): Promise<void> {
  rmSync(folder, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: { fdm: entry },
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // cosmiconfig would load TypeScript for a kind of job-queue configuration file that is never read.
    external: [...Object.keys(manifest.dependencies), 'typescript'],
    banner: { js: COMMONJS_GLOBALS },
  });
}
