// Filters and counts of the fleet. The columns `standing` and `impaired` restate `deviceState` and `needsAttention`
// but for silence, which is added here. A property test holds the two halves to the contract's rules.
import {
  DEVICE_STATES,
  SILENCE_LIMIT_MS,
  type DeviceState,
  type RouteReply,
  type Routes,
} from '@fdm/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Condition } from './search.ts';

type Figures = Pick<RouteReply<Routes['listDevices']>, 'counts' | 'total' | 'attentionCount'>;

interface Tally {
  /** One for each phone. Joining them is cheaper than grouping by them. */
  letters: string;
  attentionCount: number;
}

const RELEASED = 'r';
const LETTERS: Record<DeviceState, string[]> = {
  pending: ['p'],
  active: ['a'],
  non_compliant: ['n'],
  lost: ['l'],
  locked: ['k'],
  wiping: ['e'],
  wiped: ['w'],
  retired: [RELEASED, 'h'],
};

function silentSql(now: Date): Condition {
  return sql`coalesce(last_check_in_at, enrolled_at) <= ${new Date(now.getTime() - SILENCE_LIMIT_MS)}`;
}

function letterSql(now: Date): RawBuilder<string> {
  return sql`CASE WHEN ${silentSql(now)} AND standing IN ('a', 'p') THEN 'n' ELSE standing END`;
}

export const listedSql: Condition = sql`standing <> ${RELEASED}`;

export function inStateSql(state: DeviceState, now: Date): Condition {
  const followsSilence = state === 'pending' || state === 'active' || state === 'non_compliant';
  return sql`${followsSilence ? letterSql(now) : sql`standing`} IN (${sql.join(LETTERS[state])})`;
}

export function attentionSql(now: Date): Condition {
  return sql`(impaired OR (${silentSql(now)} AND NOT impaired))`;
}

export function tallySql(now: Date): RawBuilder<Tally> {
  return sql`json_build_object(
    'letters', coalesce(string_agg(${letterSql(now)}, ''), ''),
    'attentionCount', count(*) FILTER (WHERE ${attentionSql(now)}))`;
}

export function toFigures(tally: Tally | null): Figures {
  if (!tally) return { counts: null, total: null, attentionCount: null };
  const { letters, attentionCount } = tally;
  const countOf = (wanted: string[]): number =>
    letters.replace(RegExp(`[^${wanted.join('')}]+`, 'g'), '').length;
  const counts = Object.fromEntries(DEVICE_STATES.map((state) => [state, countOf(LETTERS[state])]));
  return { counts: counts as Figures['counts'], total: letters.length - countOf([RELEASED]), attentionCount };
}
