import type { Command } from 'commander';
import { restore } from '../operator/backup.ts';
import { tell } from './output.ts';
import { withPostgres } from './shared.ts';

export function define(command: Command): void {
  command
    .argument('<file>', 'a file made by "fdm backup"')
    .option('--replace', 'delete everything that the database holds now')
    .action(async (file: string, options: { replace?: boolean }) => {
      await withPostgres((url) => restore(url, file, options));
      tell(
        `Restored ${file}. Restart any server that is running, so that it takes up the restored signing key.`,
      );
    });
}
