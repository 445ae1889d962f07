import {
  isPositionFix,
  SECOND_MS,
  type Device,
  type DeviceState,
  type Point,
  type TrailSpan,
} from '@fdm/contract';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { KEPT_OFFLINE, queryClient, refreshScreen } from '@/lib/api/cache';
import { call } from '@/lib/api/call';
import type { Reply } from '@/lib/api/request';
import { usePaged, type Paged } from './use-paged';

export type FleetFilter = 'all' | 'attention' | DeviceState;

const WATCH_EVERY_MS = 3 * SECOND_MS;

export function useFleet(filter: FleetFilter, q: string | undefined): Paged<Reply<'listDevices'>> {
  const attention = filter === 'attention' ? 'true' : undefined;
  const state = filter === 'all' || filter === 'attention' ? undefined : filter;
  return usePaged({
    key: ['fleet', filter, q],
    fetchPage: (cursor, signal) => call('listDevices', { query: { state, attention, q, cursor } }, signal),
    searching: q !== undefined,
  });
}

/** Polls only while its screen is in front: the employee is told of each view of their position. */
export function useDevice(id: string): UseQueryResult<Device> {
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['device', id],
    queryFn: ({ signal }) => call('getDevice', { id }, signal),
    refetchInterval: WATCH_EVERY_MS,
    subscribed: useIsFocused(),
  });
}

export interface Trail {
  points: Point[];
  startedAt?: string;
  /** Fixes too vague to draw, and those that the phone marked as faked. */
  vague: number;
  mocked: number;
}

async function fetchTrail(id: string, since: TrailSpan, signal: AbortSignal): Promise<Trail> {
  const trail: Trail = { points: [], vague: 0, mocked: 0 };
  let cursor: string | undefined;
  do {
    const page = await call('getTrail', { id, query: { since, cursor } }, signal);
    for (const fix of page.items) {
      if (isPositionFix(fix)) {
        trail.points.push({ lat: fix.lat, lng: fix.lng });
        trail.startedAt ??= fix.takenAt;
      } else trail[fix.mocked ? 'mocked' : 'vague']++;
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return trail;
}

/** Fetched again whenever the device reports a newer fix. */
export function useTrail({ id, lastFixAt }: Device, span: TrailSpan | 'none'): UseQueryResult<Trail> {
  useEffect(() => void queryClient.invalidateQueries({ queryKey: ['trail', id] }), [id, lastFixAt]);
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['trail', id, span],
    queryFn: span === 'none' ? skipToken : ({ signal }) => fetchTrail(id, span, signal),
    // A buffer that is uploaded late fills in the trail without moving `lastFixAt`.
    refetchInterval: 60 * SECOND_MS,
    subscribed: useIsFocused(),
  });
}

export function useInventory(id: string, enabled: boolean): UseQueryResult<Reply<'getInventory'>> {
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['inventory', id],
    queryFn: ({ signal }) => call('getInventory', { id }, signal),
    refetchInterval: ({ state: { data } }) => Boolean(data?.requestedAt || !data?.takenAt) && WATCH_EVERY_MS,
    enabled,
    subscribed: useIsFocused(),
  });
}

export function useInventoryRequest(id: string): UseMutationResult<undefined, Error, void> {
  return useMutation({ mutationFn: () => call('requestInventory', { id }), onSettled: refreshScreen });
}

type Change = { name: 'markLost'; message?: string } | { name: 'markFound' | 'retire' };

/** The server makes a repeat of any of these a no-op, so trying again is always safe. */
export function useDeviceChange(id: string): UseMutationResult<Device, Error, Change> {
  return useMutation({
    mutationFn: (change) =>
      change.name === 'markLost'
        ? call('markLost', { id, body: { message: change.message } })
        : call(change.name, { id }),
    onSuccess: (device) => queryClient.setQueryData(['device', id], device),
    onSettled: refreshScreen,
  });
}
