import { isFinished, SECOND_MS, type Command, type CommandRequest } from '@fdm/contract';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { KEPT_OFFLINE, refreshScreen } from '@/lib/api/cache';
import { call } from '@/lib/api/call';
import { isOutcomeUnknown } from '@/lib/api/errors';
import type { Reply } from '@/lib/api/request';
import { usePaged, type Paged } from './use-paged';

const DOUBLE_TAP_MS = SECOND_MS;

/** A finished command is still watched: an erase that was presumed done can turn out to have failed. */
function pollEveryMs(commands: Command[]): number {
  return (commands.every(({ state }) => isFinished(state)) ? 5 : 1.5) * SECOND_MS;
}

export function useCommandHistory(deviceId: string): Paged<Reply<'listCommands'>> {
  return usePaged({
    key: ['commands', deviceId],
    fetchPage: (cursor, signal) =>
      call('listCommands', { id: deviceId, query: { cursor, limit: 10 } }, signal),
    everyMs: (first) => pollEveryMs(first?.items ?? []),
  });
}

export function useCommand(id: string): UseQueryResult<Command> {
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['command', id],
    queryFn: ({ signal }) => call('getCommand', { id }, signal),
    refetchInterval: ({ state: { data } }) => pollEveryMs(data ? [data] : []),
    subscribed: useIsFocused(),
  });
}

export type Order = Omit<CommandRequest, 'id'>;

export interface Sender {
  send: (order: Order) => void;
  /** The order that is on its way to the server. */
  pending: Order | undefined;
  error: Error | null;
  /** The last command sent from this screen, as it now stands. */
  sent: Command | undefined;
  reset: () => void;
}

/**
 * An order keeps its id until its fate is known, so that a double tap or a retry makes one command. One whose
 * reply was lost counts as sent as soon as it shows in `history`.
 */
export function useSender(deviceId: string, history: Command[], onSent: () => void): Sender {
  const ids = useRef(new Map<string, string>());
  const { mutate, reset, variables, data, error, isPending } = useMutation({
    mutationFn: ({ id, order }: { id: string; order: Order }) =>
      call('sendCommand', { id: deviceId, body: { ...order, id } }),
    onError: (failure, { order }) => isOutcomeUnknown(failure) || ids.current.delete(JSON.stringify(order)),
    onSettled: refreshScreen,
  });
  const sent = history.find(({ id }) => id === variables?.id) ?? data;

  const confirm = useEffectEvent(onSent);
  const sentId = sent?.id;
  useEffect(() => {
    if (sentId) confirm();
  }, [sentId]);

  // Every order that has arrived, and not only the last: a kept id would turn the next such order into a repeat.
  useEffect(() => {
    const known = ids.current;
    for (const [intent, id] of known) {
      if (id === sentId || history.some((command) => command.id === id))
        setTimeout(() => known.get(intent) === id && known.delete(intent), DOUBLE_TAP_MS);
    }
  }, [history, sentId]);

  function send(order: Order): void {
    const intent = JSON.stringify(order);
    const id = ids.current.get(intent) ?? randomUUID();
    ids.current.set(intent, id);
    mutate({ id, order });
  }

  return { send, reset, sent, pending: isPending ? variables.order : undefined, error: sent ? null : error };
}
