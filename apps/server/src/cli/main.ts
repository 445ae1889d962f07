import { Command } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { describeError } from './output.ts';

interface CommandModule {
  /** `invocation` is what the operator types to run this program. */
  define(command: Command, invocation: string): void;
}

/** Only the command that is asked for is loaded, so that each starts quickly. */
const COMMANDS: [name: string, summary: string, load: () => Promise<CommandModule>][] = [
  ['serve', 'serve the API and the web console', () => import('./serve.ts')],
  ['demo', 'serve throw-away data with a fleet of simulated phones', () => import('./demo.ts')],
  ['company', 'add, list and change companies', () => import('./company.ts')],
  ['user', 'add, list, change, disable and import managers and employees', () => import('./user.ts')],
  ['line', 'register, list, relabel and import mobile lines', () => import('./line.ts')],
  ['device', "list phones, and delete a retired phone's data", () => import('./device.ts')],
  ['release', "record a company's platform release", () => import('./release.ts')],
  ['sql', 'open the database console (psql)', () => import('./sql.ts')],
  ['backup', 'write everything needed to carry on to one private file', () => import('./backup.ts')],
  ['restore', 'load a backup', () => import('./restore.ts')],
];

export async function runCli(args: string[], invocation = 'fdm'): Promise<void> {
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  const program = new Command('fdm')
    .description(manifest.description)
    .version(manifest.version)
    .enablePositionalOptions()
    .addHelpText(
      'after',
      '\nSettings are environment variables, such as PORT, HOST, FDM_DATA_DIR and DATABASE_URL: see docs/deploy.md.',
    );
  try {
    const asked = args[0] === 'help' ? args[1] : args[0];
    for (const [name, summary, load] of COMMANDS) {
      const command = program.command(name).description(summary);
      if (name === asked) (await load()).define(command, invocation);
    }
    await program.parseAsync(args, { from: 'user' });
  } catch (error) {
    console.error(`error: ${describeError(error)}`);
    process.exitCode = 1;
  }
}
