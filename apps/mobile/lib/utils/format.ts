import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { intlFormat } from 'date-fns/intlFormat';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars, getLocales } from 'expo-localization';

/** An ISO 8601 time, or milliseconds since the epoch. */
type Time = string | number;

const CLOCK = { hour: '2-digit', minute: '2-digit' } as const;

function locale(): string {
  return getLocales()[0].languageTag;
}

function format(time: Time, parts: Intl.DateTimeFormatOptions): string {
  const { timeZone, uses24hourClock } = getCalendars()[0];
  const hourCycle = uses24hourClock ? 'h23' : undefined;
  return intlFormat(time, { ...parts, hourCycle, timeZone: timeZone ?? undefined }, { locale: locale() });
}

function dayParts(time: Time, now: number): Intl.DateTimeFormatOptions {
  return { day: 'numeric', month: 'short', year: isSameYear(time, now) ? undefined : 'numeric' };
}

/** "14:02" today, and "14:02 on 5 Jan" on any other day. Both can follow "at". */
export function formatTime(time: Time, now: number): string {
  const clock = format(time, CLOCK);
  return isSameDay(time, now) ? clock : `${clock} on ${format(time, dayParts(time, now))}`;
}

/** "5 Jan, 14:02", whatever the day. */
export function formatDateTime(time: Time, now: number): string {
  return format(time, { ...dayParts(time, now), ...CLOCK });
}

/** "5 Jan, 14:02:31", for steps that are seconds apart. */
export function formatExactTime(time: Time, now: number): string {
  return format(time, { ...dayParts(time, now), ...CLOCK, second: '2-digit' });
}

/** "3 h ago" */
export function formatAgo(time: Time, now: number): string {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = differenceInHours(now, time);
  return hours < 48 ? `${hours} h ago` : `${differenceInDays(now, time)} days ago`;
}

/** "14:02 (3 h ago)" */
export function formatTimeAndAge(time: Time, now: number): string {
  return `${formatTime(time, now)} (${formatAgo(time, now)})`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString(locale());
}

/** "1 phone", "1,200 phones" */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** Joins those that apply, each ending in a full stop. */
export function sentences(...parts: (string | null | false | undefined)[]): string {
  return parts.flatMap((part) => (part ? part.replace(/(?<![.?!])$/, '.') : [])).join(' ');
}

export function formatDistance(metres: number): string {
  return Math.round(metres) < 1000
    ? `${Math.round(metres)} m`
    : `${formatNumber(Math.round(metres / 100) / 10)} km`;
}

/** With points in every locale, since map apps take nothing else. */
export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
