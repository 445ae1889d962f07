import { DAY_MS, routes, type Command, type CommandReport } from '@fdm/contract';
import { coalesce, tolerate } from '../async.ts';
import { isRefusal } from '../http.ts';
import type { Session } from '../session.ts';
import type { CommandRecord } from '../storage/schema.ts';
import type { Outcome } from './outcome.ts';

/** The server stops offering a command when it expires; a result that it has not heard is kept longer. */
function isForgettable({ expiresAt, reported }: CommandRecord, serverTime: number): boolean {
  return serverTime > expiresAt + (reported ? DAY_MS : 30 * DAY_MS);
}

/** The durable record of which commands have run, and the outbox of their results. */
export class Ledger {
  private readonly starting = new Map<string, Promise<unknown>>();

  constructor(private readonly session: Session) {}

  find(id: string): CommandRecord | undefined {
    return this.session.state.commands.find((record) => record.id === id);
  }

  /** Records that a command is about to run, and says whether that was saved. */
  begin({ id, expiresAt }: Command): Promise<boolean> {
    const record = { id, expiresAt: Date.parse(expiresAt), report: null, reported: false };
    return this.session.note(({ commands, clockSyncedAt }) => ({
      commands: [
        ...commands.filter((other) => other.id !== id && !isForgettable(other, clockSyncedAt ?? 0)),
        record,
      ],
    }));
  }

  /** Not waited for: a lock takes hold at once, even if the network has just gone. */
  reportExecuting(id: string): void {
    const sent = tolerate(this.session.ports, 'report', this.send(id, { state: 'executing' }));
    this.starting.set(
      id,
      sent.finally(() => this.starting.delete(id)),
    );
  }

  /** Records the result, and forgets a failed erase in the same write. */
  async finish({ id, expiresAt }: Command, outcome: Outcome): Promise<void> {
    const record = { id, expiresAt: Date.parse(expiresAt), ...outcome, reported: false };
    await this.session.note(({ commands, pendingErase }) => ({
      commands: [...commands.filter((other) => other.id !== id), record],
      pendingErase: pendingErase?.id === id ? null : pendingErase,
    }));
  }

  /** The server is still offering a command whose result it seemed to have taken. */
  async reopen(id: string): Promise<void> {
    await this.mark(id, false);
  }

  /** In the order in which they happened, so that an old unlock's result cannot follow a newer lock's. */
  readonly sendResults = coalesce(async (): Promise<void> => {
    const { commands, fixes } = this.session.state;
    for (const { id, report, reported, fixId } of commands) {
      if (!report || reported || (fixId && fixes.some(({ fix }) => fix.id === fixId))) continue;
      // An erase that is still in storage will be resumed, so the manager must not be told that it failed.
      if (this.session.stored?.pendingErase?.id === id) continue;
      await this.starting.get(id);
      await this.send(id, report).catch((error: unknown) => {
        // The server will ask again if it wants it. Meanwhile one refusal must not block the results behind it.
        if (!isRefusal(error, 'not_found') && !isRefusal(error, 'invalid_request')) throw error;
      });
      await this.mark(id, true);
    }
  });

  private async send(id: string, body: CommandReport): Promise<void> {
    await this.session.api.call(routes.reportCommand, { id, body });
  }

  private mark(id: string, reported: boolean): Promise<boolean> {
    return this.session.note(({ commands }) => ({
      commands: commands.map((record) => (record.id === id ? { ...record, reported } : record)),
    }));
  }
}
