import type { CommandReport, CommandResult } from '@fdm/contract';
import { fitText } from '../text.ts';
import type { CommandRecord } from '../storage/schema.ts';

export type Outcome = Pick<CommandRecord, 'fixId'> & { report: CommandReport };

export function done(result?: CommandResult): Outcome {
  return { report: { state: 'done', result } };
}

export function failed(error: string, result?: CommandResult): Outcome {
  return { report: { state: 'failed', error: fitText(error, 500), result } };
}
