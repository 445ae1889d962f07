import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = join(ROOT, 'apps/mobile');

/** Runs a program of the machine or of node_modules to its end, and throws if it fails. */
export async function run(program: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const env = { ...process.env, PATH, ...options.env };
  const [code, signal] = await once(
    spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options, env }),
    'exit',
  );
  if (code !== 0) throw new Error(`${[program, ...args].join(' ')} ended with ${code ?? signal}`);
}

/** Its progress goes to standard error, which leaves standard output to the command that was asked for. */
export function expoExport(platform: 'web' | 'android', folder: string, flags: string[] = []): Promise<void> {
  return run('expo', ['export', '--platform', platform, '--output-dir', folder, ...flags], {
    cwd: MOBILE,
    stdio: ['ignore', 2, 2],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
}
