import { randomUUID } from 'node:crypto';
import { closeSync, fsyncSync, openSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname } from 'node:path';

export function holdsData(file: string): boolean {
  const found = statSync(file, { throwIfNoEntry: false });
  if (found && !found.isFile()) throw new Error(`${file} is not an ordinary file.`);
  return Boolean(found?.size);
}

/** Writes a file that only its owner can read. It takes its name once it is whole and on disk, or never. */
export async function writePrivateFile(
  file: string,
  write: (handle: number) => Promise<void>,
): Promise<void> {
  const folder = openSync(dirname(file), 'r');
  const draft = `${file}.${randomUUID()}.partial`;
  const handle = openSync(draft, 'wx', 0o600);
  const discard = (): void => rmSync(draft, { force: true });
  process.once('exit', discard);
  try {
    await write(handle);
    fsyncSync(handle);
    renameSync(draft, file);
    fsyncSync(folder);
  } finally {
    process.off('exit', discard);
    discard();
    closeSync(handle);
    closeSync(folder);
  }
}
