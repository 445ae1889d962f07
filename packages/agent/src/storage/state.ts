import type { Store } from '../ports.ts';
import {
  fixesRecord,
  FORMAT_VERSION,
  parseRecord,
  stateRecord,
  type BufferedFix,
  type Identity,
  type State,
} from './schema.ts';

const STATE_KEY = 'agent/state';
const FIXES_KEY = 'agent/fixes';

export function blankState(identity: Identity): State {
  return { ...stateRecord.parse({ ...identity, version: FORMAT_VERSION }), fixes: [] };
}

export interface Stored {
  state: State | null;
  /** The buffer is a record of its own, so it outlives a damaged state. */
  fixesOf(deviceId: string): BufferedFix[];
}

export async function loadState(store: Store): Promise<Stored> {
  const [stateJson, fixesJson] = await Promise.all([store.get(STATE_KEY), store.get(FIXES_KEY)]);
  const state = parseRecord(stateRecord, stateJson);
  const buffer = parseRecord(fixesRecord, fixesJson);
  const fixesOf = (deviceId: string): BufferedFix[] => (buffer?.deviceId === deviceId ? buffer.fixes : []);
  return { state: state && { ...state, fixes: fixesOf(state.deviceId) }, fixesOf };
}

/** One atomic write. The fixes are most of the bytes, so they are left out when `saved` already has them. */
export function saveState(store: Store, { fixes, ...state }: State, saved: State | null): Promise<void> {
  const buffer = { version: FORMAT_VERSION, deviceId: state.deviceId, fixes };
  return store.set({
    [STATE_KEY]: JSON.stringify(state),
    ...(fixes !== saved?.fixes && { [FIXES_KEY]: JSON.stringify(buffer) }),
  });
}
