import { settleDue } from '../commands/settle.ts';
import type { Api } from '../http/api.ts';
import { readEvents } from './log.ts';

export function auditRoutes(api: Api): void {
  api.route('listAuditEvents', ({ query, transact }) =>
    transact(async (scope) => {
      await settleDue(scope);
      return readEvents(scope, query);
    }),
  );
}
