import { TIME_CLOCK_ID, type Employee } from '@core/people/records';
import type { Condition } from '@core/query';
import { figures } from '@core/reports/figures';
import { endSoFar } from '@core/reports/range';
import type { ReportRow } from '@core/reports/results';
import { searchToken } from '@core/search';
import type { Day } from '@core/shop/time';
import { store } from '../../store';
import type { Definition, Question } from '../definition';
import { readPage } from '../page';

const count = (...where: Condition<'employees'>[]) => store.count({ from: 'employees', where });

/** `leftAt` is the last day at work, on which a person still counts. */
async function readSummary({ range, today }: Question) {
  const end = endSoFar(range, today);
  const [hired, gone, clockedIn, goneButClockedIn, joined, left] = await Promise.all([
    count(['hiredAt', '<=', end]),
    count(['leftAt', '<', end]),
    count(['onDuty', '==', true]),
    count(['onDuty', '==', true], ['leftAt', '<', today]),
    count(['hiredAt', '>=', range.from], ['hiredAt', '<=', end]),
    count(['leftAt', '>=', range.from], ['leftAt', '<=', end]),
  ]);
  return figures({ headcount: hired - gone, onDuty: clockedIn - goneButClockedIn, joined, left });
}

/** Those who were employed on some day of the range. */
function readEmployees({ range, filters, today, after }: Question) {
  const token = searchToken(filters.search ?? '');
  const where: Condition<'employees'>[] = token ? [['search', 'array-contains', token]] : [];
  const keep = ({ hiredAt, leftAt }: Employee) =>
    hiredAt <= endSoFar(range, today) && (leftAt === null || leftAt >= range.from);
  return readPage({ from: 'employees', where, order: ['employeeNo'], keep }, after);
}

function rowOf(employee: Employee, today: Day): ReportRow {
  const { id, name, employeeNo, department, position, hiredAt, leftAt, onDuty } = employee;
  const details = [employeeNo, department, position];
  const row: ReportRow = { tab: 'employee', id, name, details, figures: [] };
  return leftAt !== null && leftAt < today
    ? { ...row, status: 'left', date: { label: 'left', day: leftAt } }
    : { ...row, status: onDuty ? 'onDuty' : 'offDuty', date: { label: 'joined', day: hiredAt } };
}

export const workforce: Definition = async question => {
  const [summary, employees, timeClock] = await Promise.all([
    readSummary(question),
    readEmployees(question),
    store.get('timeClock', TIME_CLOCK_ID),
  ]);
  return {
    summary,
    rows: employees.records.map(employee => rowOf(employee, question.today)),
    next: employees.next,
    clockSyncAt: timeClock?.syncedAt ?? null,
  };
};
