import { TZDate } from '@date-fns/tz';
import { DAY, HOUR, shopDay, type Calendar, type Day, type Instant } from '@core/shop/time';

/** The demo shop stands in this computer's time zone, so that its shifts fall in the daytime. */
export const CALENDAR: Calendar = {
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  dayStartHour: 6,
};

const SHIFT = 11 * HOUR;

export type DemoCalendar = ReturnType<typeof demoCalendar>;

/** Everything in the demo is dated from today. */
export function demoCalendar(now: Instant) {
  const today = Date.parse(shopDay(now, CALENDAR));
  const day = (fromToday: number): Day =>
    new Date(today + fromToday * DAY).toISOString().slice(0, 10);

  /** `share` runs from 0 to 1 through a day's shift. Today's shift is as long as it has lasted. */
  function during(fromToday: number, share: number): Instant {
    const [year, month, date] = day(fromToday).split('-').map(Number);
    const start = new TZDate(
      year,
      month - 1,
      date,
      CALENDAR.dayStartHour,
      CALENDAR.timeZone,
    ).getTime();
    return Math.round(start + share * Math.min(SHIFT, now - start));
  }

  return { now, day, during };
}
