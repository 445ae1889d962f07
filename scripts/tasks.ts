import { join } from 'node:path';
import { runCli } from '../apps/server/src/cli/main.ts';
import { describeError } from '../apps/server/src/cli/output.ts';
import { postgresProgram } from '../apps/server/src/cluster/binaries.ts';
import { buildConsole } from './build-console.ts';
import { chromiumPath } from './chromium.ts';
import { MOBILE, ROOT, run } from './run.ts';

/** Runs in this process, so that signals reach the server. */
async function fdm(args: string[]): Promise<void> {
  const serves = args.length === 1 && (args[0] === 'serve' || args[0] === 'demo');
  if (serves && !process.env.FDM_CONSOLE_DIR) await buildConsole();
  process.env.FDM_DATA_DIR ||= join(ROOT, '.fdm');
  // npm moved to the root, but file arguments are relative to where the command was typed.
  process.chdir(process.env.INIT_CWD ?? ROOT);
  await runCli(args, 'npm run -s fdm --');
}

/** Gets what the browser tests and the benchmark need, and returns the variables that point them to it. */
async function setUpForBrowser(): Promise<NodeJS.ProcessEnv> {
  postgresProgram('postgres');
  const CHROMIUM_PATH = chromiumPath();
  await buildConsole();
  return { CHROMIUM_PATH };
}

/** Runs every suite even when one fails, so that one run shows all that is wrong. */
async function test(args: string[]): Promise<void> {
  if (args.length > 0)
    throw new Error('To pick tests, run "npx vitest run", "npx jest" or "npx playwright test".');
  const env = await setUpForBrowser();
  const failures: string[] = [];
  const note = (error: Error): number => failures.push(error.message);
  await run('vitest', ['run']).catch(note);
  await run('jest', [], { cwd: MOBILE }).catch(note);
  await run('playwright', ['test'], { env }).catch(note);
  if (failures.length > 0) throw new Error(failures.join('; '));
}

async function build(): Promise<void> {
  await buildConsole();
  await (await import('./build-server.ts')).buildServer();
}

const TASKS = {
  fdm,
  test,
  'test:quick': (args: string[]) => run('vitest', ['run', '--project', 'unit', ...args]),
  bench: async (args: string[]) => run('tsx', ['bench/main.ts', ...args], { env: await setUpForBrowser() }),
  build,
  prepare: build,
};

export async function runTask(name: keyof typeof TASKS, args: string[]): Promise<void> {
  try {
    await TASKS[name](args);
  } catch (error) {
    console.error(`error: ${describeError(error)}`);
    process.exitCode = 1;
  }
}
