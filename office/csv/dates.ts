import { isExists } from 'date-fns/isExists';
import { HOUR, MINUTE, type Day } from '@core/shop/time';
import { spellingsInUse, type Column } from './column';
import { InputError, quoted } from './InputError';

const ORDERS = ['ymd', 'dmy', 'mdy'] as const;
type Order = (typeof ORDERS)[number];

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  new Date(2000, month).toLocaleString('en', { month: 'long' }).toLowerCase(),
);
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(星期|周)./;
const TIME =
  /t?(?<half>上午|下午)? ?(?<hour>\d\d?):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.\d+)?)? ?(?<amPm>[ap]m)? ?(?<zone>z|utc|[+-]\d\d:?\d\d)?$/;
const LONGEST_DATE = 60;

/** A date, a time of day or both, as a clock on the wall shows them. */
export interface WallTime {
  day: Day | null;
  /** Milliseconds since midnight. */
  time: number | null;
  /** The offset from UTC that the cell gives, as `+08:00`. */
  zone: string | null;
}

function takeApart(cell: string) {
  const written = cell.slice(0, LONGEST_DATE).normalize('NFKC').toLowerCase();
  return {
    date: written.replace(TIME, '').replace(WEEKDAY, '').trim(),
    time: TIME.exec(written)?.groups,
  };
}

/** As spreadsheets read two digits, but with room for due dates: 1950 to 2049. */
const fullYear = (year: string) =>
  Number(year.length === 4 ? year : `${year < '50' ? 20 : 19}${year}`);

function dayOf(date: string, order: Order): Day | null {
  // No country writes 31.01.2027 or 31-Jan-27 any other way round.
  if (/^\d\d?(\. ?\d\d?\. ?\d{4}|-[a-z]+-\d\d)$/.test(date) && order !== 'dmy') return null;
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1) ??
    date.split(/(?<=\d)(?:st|nd|rd|th)|[-/., 年月日]/).filter(Boolean);
  if (parts.length !== 3) return null;

  const [year, month, day] = [...'ymd'].map(letter => parts[order.indexOf(letter)]);
  if (!/^(\d\d){1,2} (\d\d?|[a-z]{3,}) \d\d?$/.test(`${year} ${month} ${day}`)) return null;
  const monthIndex = Number(month)
    ? Number(month) - 1
    : MONTHS.findIndex(name => name.startsWith(month));
  const numbers = [fullYear(year), monthIndex, Number(day)] as const;
  if (numbers[0] < 1900 || numbers[0] >= 2200 || !isExists(...numbers)) return null;
  return new Date(Date.UTC(...numbers)).toISOString().slice(0, 10);
}

function timeOf({ half, hour, minute, second = '0', amPm = half }: Record<string, string>) {
  if (Number(hour) > (amPm ? 12 : 23))
    throw new InputError(`there is no hour ${hour}${amPm ?? ''}.`);
  const afternoon = amPm === 'pm' || amPm === '下午';
  const hours = amPm ? (Number(hour) % 12) + (afternoon ? 12 : 0) : Number(hour);
  return hours * HOUR + Number(minute) * MINUTE + Number(second) * 1000;
}

function notADate(cell: string) {
  // Spreadsheets count their days from 1900 or from 1904, and a CSV file does not say which.
  const isDayCount = /^\d{5}([.,]\d+)?$/.test(cell);
  const advice = isDayCount ? 'Format the column as dates.' : 'Write it as 2027-01-31.';
  return new InputError(`${quoted(cell)} is not a date. ${advice}`);
}

export const wallTime = (headers: string[]): Column<WallTime> => ({
  headers,
  reader: ({ cells }) => {
    const dates = [...new Set(cells.map(cell => takeApart(cell).date))];
    const fits = (date: string, order: Order) => dayOf(date, order) !== null;
    const { spellings: orders } = spellingsInUse(ORDERS, dates, fits);
    const readings = new Map(
      dates.map(date => [date, [...new Set(orders.flatMap(order => dayOf(date, order) ?? []))]]),
    );

    return cell => {
      const { date, time } = takeApart(cell);
      const days = readings.get(date) ?? [];
      if (days.length === 0 && (date || !time)) throw notADate(cell);
      if (days.length > 1) {
        throw new InputError(
          `${quoted(cell)} could be ${days.join(' or ')}. Write the one that you mean.`,
        );
      }
      return {
        day: days.at(0) ?? null,
        time: time ? timeOf(time) : null,
        zone: time?.zone?.replace(/z|utc/, '+00:00') ?? null,
      };
    };
  },
});

/** A day of the calendar. A time of day beside it is left aside. */
export const day = (headers: string[]): Column<Day> => ({
  headers,
  reader: file => {
    const read = wallTime(headers).reader(file);
    return cell => {
      const { day: written } = read(cell);
      if (!written) throw notADate(cell);
      return written;
    };
  },
});
