import pg from 'pg';

/** What may be logged of an error. PostgreSQL quotes the offending values, so its text is left out. */
export function describeFault(error: unknown): Record<string, string | undefined> {
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, constraint } = error;
    return { code, routine, table, constraint, stack: error.stack?.match(/^ {4}at .*/gm)?.join('\n') };
  }
  return { stack: error instanceof Error ? error.stack : String(error) };
}
