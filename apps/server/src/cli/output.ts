import { getSystemErrorMap } from 'node:util';

type Cell = string | number | Date | null;

/** Tab-separated, for `cut` and `grep`. Phones supply some of this text, so none of it may steer the terminal. */
export function printTable(headings: string[], rows: Cell[][]): void {
  const show = (cell: Cell): string =>
    cell instanceof Date ? cell.toISOString() : String(cell ?? '-').replace(/\p{Cc}/gu, ' ');
  console.log([headings, ...rows].map((cells) => cells.map(show).join('\t')).join('\n'));
}

/** For people. Standard output is kept for what a script reads. */
export function tell(message: string): void {
  console.error(message);
}

export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  const { errno, path, syscall } = error as NodeJS.ErrnoException;
  if (errno && path) return `${path}: ${getSystemErrorMap().get(errno)?.[1] ?? error.message}`;
  if (syscall === 'connect' || syscall === 'getaddrinfo') {
    return `The database cannot be reached (${error.message}). Check DATABASE_URL.`;
  }
  return error.message;
}
