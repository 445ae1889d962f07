import type { Command } from 'commander';
import { backUp } from '../operator/backup.ts';
import { tell } from './output.ts';
import { withPostgres } from './shared.ts';

export function define(command: Command): void {
  command
    .argument('<file>', 'the file to write')
    .option('--overwrite', 'replace the file if it exists, once the new backup is whole')
    .action(async (file: string, options: { overwrite?: boolean }) => {
      await withPostgres((url) => backUp(url, file, options));
      tell(`Backed up to ${file}. It holds positions and the signing key, so keep it private.`);
    });
}
