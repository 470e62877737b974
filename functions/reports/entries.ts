import { sumBy } from '@core/reports/amounts';
import { holds, monthAround, monthOf, type DayRange } from '@core/reports/range';
import type { ReportFilters } from '@core/reports/results';
import { monthPeriod, yearPeriod } from '@core/reports/rollUps';
import type { Amount, RollUp, RollUpKind, Subject, Sums } from '@core/reports/rollUps';
import { store } from '../store';

/** One subject's sums for one day or one month. */
export interface Entry<Kind extends RollUpKind> {
  subject: Subject<Kind>;
  when: string;
  sums: Sums<Kind>;
}

export const total = <Kind extends RollUpKind>(entries: Entry<Kind>[], amount: Amount<Kind>) =>
  sumBy(entries, entry => entry.sums[amount] ?? 0);

const passes = (subject: Record<string, unknown>, { workshopId, projectId }: ReportFilters) =>
  (!workshopId || subject.workshopId === workshopId) &&
  (!projectId || subject.projectId === projectId);

async function readPeriods<Kind extends RollUpKind>(
  kind: Kind,
  [first, last]: string[],
  filters: ReportFilters,
): Promise<Entry<Kind>[]> {
  const rollUps = await store.list<RollUpKind>({
    from: kind,
    where: [
      ['period', '>=', first],
      ['period', '<=', last],
    ],
  });
  const entries = (rollUps as RollUp<Kind>[])
    .filter(({ subject }) => passes(subject, filters))
    .flatMap(({ subject, sums }) =>
      Object.keys(sums).map(when => ({ subject, when, sums: sums[when] })),
    );
  // What was reversed leaves zeros, which should make no row.
  return entries.filter(({ sums }) => Object.values(sums).some(Boolean));
}

/** The range day by day. */
export async function readDays<Kind extends RollUpKind>(
  kind: Kind,
  range: DayRange,
  filters: ReportFilters,
) {
  const entries = await readPeriods(kind, [range.from, range.to].map(monthPeriod), filters);
  return entries.filter(entry => holds(range, entry.when));
}

/** The parts of a range that are less than a whole month: at most one at each end. */
function raggedEnds({ from, to }: DayRange): DayRange[] {
  const startsLate = !from.endsWith('-01');
  const endsEarly = to !== monthAround(to).to;
  if (monthOf(from) === monthOf(to)) return startsLate || endsEarly ? [{ from, to }] : [];
  return [
    ...(startsLate ? [{ ...monthAround(from), from }] : []),
    ...(endsEarly ? [{ ...monthAround(to), to }] : []),
  ];
}

/** The range in the fewest entries: whole months, and single days only at its ends. */
export async function readRange<Kind extends RollUpKind>(
  kind: Kind,
  range: DayRange,
  filters: ReportFilters,
) {
  const ends = raggedEnds(range);
  const [months, ...days] = await Promise.all([
    readPeriods(kind, [range.from, range.to].map(yearPeriod), filters),
    ...ends.map(end => readDays(kind, end, filters)),
  ]);
  const isWhole = (month: string) =>
    monthOf(range.from) <= month &&
    month <= monthOf(range.to) &&
    !ends.some(end => monthOf(end.from) === month);
  return [...months.filter(entry => isWhole(entry.when)), ...days.flat()];
}
