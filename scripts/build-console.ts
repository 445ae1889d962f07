import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { lock } from 'proper-lockfile';
import { expoExport, MOBILE, ROOT } from './run.ts';

const EXPORT = join(MOBILE, 'dist');
const CACHE = join(MOBILE, '.cache');
const STAMP = join(EXPORT, '.sources');

const SOURCES = ['apps/mobile', 'packages', 'package-lock.json', 'scripts/build-console.ts'];
/** Tests, native code, and whatever tools write beside the sources. */
const NOT_SOURCE = /^(\..*|node_modules|dist|test|android|.*-env\.d\.ts)$/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf|ico|svg)$/;

function filesUnder(path: string, skip?: RegExp): string[] {
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs
    .readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skip));
}

function hashOfSources(): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source), NOT_SOURCE))) {
    hash.update(`${relative(ROOT, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

async function precompress(file: string): Promise<void> {
  const content = fs.readFileSync(file);
  const [brotli, gzipped] = await Promise.all([
    promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    promisify(gzip)(content, { level: 9 }),
  ]);
  fs.writeFileSync(`${file}.br`, brotli);
  fs.writeFileSync(`${file}.gz`, gzipped);
}

/** Exports the app for the web, unless the export is already that of today's sources. */
export async function buildConsole(): Promise<void> {
  const sources = hashOfSources();
  const current = (): boolean => fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8') === sources;
  if (current()) return;

  console.error(
    'Building the web console. This takes a minute or two, and again only when its sources change.',
  );
  fs.mkdirSync(CACHE, { recursive: true });
  const unlock = await lock(CACHE, {
    lockfilePath: join(CACHE, 'export.lock'),
    retries: { retries: 900, factor: 1, minTimeout: 1000 },
  });
  try {
    if (current()) return;
    // Built aside and moved in whole, so that an interrupted build is never served.
    const draft = join(CACHE, 'export');
    await expoExport('web', draft);
    await Promise.all(
      filesUnder(draft)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(precompress),
    );
    fs.rmSync(EXPORT, { recursive: true, force: true });
    fs.renameSync(draft, EXPORT);
    fs.writeFileSync(STAMP, sources);
  } finally {
    await unlock();
  }
}
