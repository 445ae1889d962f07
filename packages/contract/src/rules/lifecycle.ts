import { DAY_MS } from '../constants.ts';
import type { ActivationMode, CommandState, CommandType, EraseScope } from '../enums.ts';
import type { CommandPayload } from '../schemas/commands.ts';

/** Only what this type of command uses, with its defaults filled in. `eraseScope` is the phone's own. */
export function payloadFor(
  { type, payload = {} }: { type: CommandType; payload?: CommandPayload },
  eraseScope: EraseScope,
): CommandPayload {
  const message = payload.message || undefined;
  if (type === 'lock') return { message, lockPinRequired: payload.lockPinRequired ?? true };
  if (type === 'erase') return { eraseScope: payload.eraseScope ?? eraseScope };
  return type === 'message' ? { message } : {};
}

/** Whether a retired phone counts as stolen, given the state of its latest erase. */
export function mustHold(lost: boolean, eraseState: CommandState | null): boolean {
  return lost || (eraseState !== null && eraseState !== 'done');
}

/** The phone's own verdict on an erase presumed done replaces the presumption; it does not reopen it. */
export function isEraseVerdict(
  command: { type: CommandType; state: CommandState },
  reported: CommandState,
): boolean {
  return command.type === 'erase' && command.state === 'done' && reported !== 'executing';
}

export interface InventoryFacts {
  activationMode: ActivationMode;
  retired: boolean;
  inventoryAt: number | null;
  inventoryRequested: boolean;
}

/** Daily and on request, from fully managed phones only. */
export function isInventoryWanted(facts: InventoryFacts, now: number): boolean {
  const due = facts.inventoryRequested || facts.inventoryAt === null || now - facts.inventoryAt >= DAY_MS;
  return due && facts.activationMode === 'fully_managed' && !facts.retired;
}
