import { tzOffset } from '@date-fns/tz/tzOffset';
import type { Company } from './records';

/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A day in the shop's calendar, as `2027-01-31`. */
export type Day = string;
export type Clock = () => Instant;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Calendar = Pick<Company, 'timeZone' | 'dayStartHour'>;

/** The day that work ending at this instant counts on, whatever the phone's time zone. */
export function shopDay(at: Instant, { timeZone, dayStartHour }: Calendar): Day {
  const wallClock = at + tzOffset(timeZone, new Date(at)) * MINUTE;
  return new Date(wallClock - dayStartHour * HOUR).toISOString().slice(0, 10);
}
