import { tzOffset } from '@date-fns/tz/tzOffset';
import { TIME_CLOCK_ID } from '@core/people/records';
import { MINUTE, type Instant } from '@core/shop/time';
import { commit, store } from '@functions/store';
import { day, oneOf, optional, readTable, wallTime, type Row, type Table } from '../csv';
import { needCompany } from './company';
import type { Importer } from './kinds';
import { checkLeadingZeros, employeeNoColumn, finder } from './references';

/** A time clock may run a little fast. A punch far ahead would hide the true ones until its time. */
const MOST_AHEAD = 15 * MINUTE;

const columns = {
  employeeNo: employeeNoColumn,
  date: optional(day(['date', '日期', '打卡日期', '考勤日期'])),
  time: wallTime([
    'time',
    'date time',
    'timestamp',
    'punch time',
    '时间',
    '日期时间',
    '打卡时间',
    '考勤时间',
  ]),
  direction: oneOf(
    ['direction', 'in/out', 'state', 'status', 'type', '状态', '打卡类型', '考勤状态'],
    {
      in: [
        'c/in',
        'check in',
        'clock in',
        'break in',
        'overtime in',
        'ot in',
        'i',
        '上班',
        '签到',
        '上班签到',
        '加班签到',
        '外出返回',
      ],
      out: [
        'c/out',
        'check out',
        'clock out',
        'break out',
        'overtime out',
        'ot out',
        'o',
        '下班',
        '签退',
        '下班签退',
        '加班签退',
        '外出',
      ],
    },
  ),
};

function instantOf(
  { error }: Table<typeof columns>,
  row: Row<typeof columns>,
  shopZone: string,
): Instant {
  const { time, zone } = row.time;
  const date = row.time.day ?? row.date;
  if (date === null || time === null) {
    throw error(row, 'time', 'a punch needs a date and a time, such as 2027-01-31 07:55.');
  }
  const wallClock = Date.parse(date) + time;
  const lessOffsetAt = (at: Instant) =>
    wallClock - tzOffset(zone ?? shopZone, new Date(at)) * MINUTE;
  // The first guess may fall on the other side of a change to summer time.
  return lessOffsetAt(lessOffsetAt(wallClock));
}

export const importAttendance: Importer = async (bytes, clock) => {
  const table = readTable(bytes, columns);
  const { timeZone } = await needCompany();
  checkLeadingZeros(table, await store.list({ from: 'employees' }));
  const employeeOf = await finder(table, 'employeeNo', 'employees');

  const latest = new Map<string, { at: Instant; onDuty: boolean }>();
  for (const row of table.rows) {
    const { id } = employeeOf(row);
    const at = instantOf(table, row, timeZone);
    if (at > clock() + MOST_AHEAD)
      throw table.error(row, 'time', `this time has not come yet in ${timeZone}.`);
    if (at >= (latest.get(id)?.at ?? -Infinity))
      latest.set(id, { at, onDuty: row.direction === 'in' });
  }

  return commit(async tx => {
    const lastPunches = (await tx.get('timeClock', TIME_CLOCK_ID))?.lastPunches ?? {};
    const news = [...latest].filter(([id, { at }]) => at > (lastPunches[id] ?? -Infinity));
    for (const [id, { at, onDuty }] of news) {
      lastPunches[id] = at;
      tx.update('employees', id, { onDuty });
    }
    if (news.length > 0) tx.put('timeClock', { id: TIME_CLOCK_ID, syncedAt: clock(), lastPunches });
    return {
      added: 0,
      changed: news.length,
      unchanged: latest.size - news.length,
      ignored: table.ignored,
    };
  });
};
