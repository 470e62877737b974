import { Refusal } from '../refusal';
import { DAY, type Day } from '../shop/time';

/** Both days are in it. */
export interface DayRange {
  from: Day;
  to: Day;
}

const LONGEST_RANGE_YEARS = 5;

// A shop's day has no time zone of its own, so its arithmetic is done in UTC.
const dayOf = (utc: number): Day => new Date(utc).toISOString().slice(0, 10);

export const addDays = (day: Day, days: number) => dayOf(Date.parse(day) + days * DAY);

/** As `2027-01`. */
export const monthOf = (day: Day) => day.slice(0, 7);

/** The whole month that a day is in, or the one so many months later. */
export function monthAround(day: Day, later = 0): DayRange {
  const [year, month] = day.split('-').map(Number);
  return {
    from: dayOf(Date.UTC(year, month - 1 + later, 1)),
    to: dayOf(Date.UTC(year, month + later, 0)),
  };
}

export const addMonths = (month: string, months: number) =>
  monthOf(monthAround(month, months).from);

export const yearAround = (day: Day, later = 0): DayRange => {
  const year = Number(day.slice(0, 4)) + later;
  return { from: `${year}-01-01`, to: `${year}-12-31` };
};

/** 0 for a Monday, 6 for a Sunday. */
export const weekdayOf = (day: Day) => (new Date(day).getUTCDay() + 6) % 7;

export function weekAround(day: Day): DayRange {
  const from = addDays(day, -weekdayOf(day));
  return { from, to: addDays(from, 6) };
}

/** Everything up to the range's last day. */
export const toDate = ({ to }: DayRange): DayRange => ({ from: '0000-01-01', to });

/** The range's last day, or today while the range still runs. */
export const endSoFar = ({ to }: DayRange, today: Day) => (to < today ? to : today);

export const isSameRange = (a: DayRange, b: DayRange) => a.from === b.from && a.to === b.to;

export const holds = ({ from, to }: DayRange, day: Day) => from <= day && day <= to;

const lengthOf = ({ from, to }: DayRange) => (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const daysOf = (range: DayRange) =>
  Array.from({ length: lengthOf(range) }, (_, index) => addDays(range.from, index));

export function whyNotRange(range: DayRange): Refusal | null {
  if (range.to < range.from) return new Refusal('rangeBackwards');
  const tooLong = lengthOf(range) > Math.ceil(LONGEST_RANGE_YEARS * 365.25);
  return tooLong ? new Refusal('rangeTooLong', { years: LONGEST_RANGE_YEARS }) : null;
}
