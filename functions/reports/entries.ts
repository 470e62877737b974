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

/** The months that a range covers only in part: at most one at each end. */
const getPartialMonths = ({ from, to }: DayRange) => [
  ...(from === monthAround(from).from ? [] : [monthOf(from)]),
  ...(to === monthAround(to).to ? [] : [monthOf(to)]),
];

/**
 * Returns the entries of each range: whole months, and single days only at its ends. Overlapping
 * ranges, such as a range and its to-date range, share their reads.
 */
export async function readRanges<Kind extends RollUpKind>(
  kind: Kind,
  ranges: DayRange[],
  filters: ReportFilters,
) {
  const years = ranges.flatMap(({ from, to }) => [from, to].map(yearPeriod)).sort();
  const partialMonths = new Set(ranges.flatMap(getPartialMonths));
  const [monthEntries, ...dayEntries] = await Promise.all([
    readPeriods(kind, [years[0], years[years.length - 1]], filters),
    ...[...partialMonths].map(month => readDays(kind, monthAround(month), filters)),
  ]);
  return ranges.map(range => {
    const months = { from: monthOf(range.from), to: monthOf(range.to) };
    const endMonths = getPartialMonths(range);
    return [
      ...monthEntries.filter(({ when }) => holds(months, when) && !endMonths.includes(when)),
      ...dayEntries
        .flat()
        .filter(({ when }) => holds(range, when) && endMonths.includes(monthOf(when))),
    ];
  });
}

export const readRange = async <Kind extends RollUpKind>(
  kind: Kind,
  range: DayRange,
  filters: ReportFilters,
) => (await readRanges(kind, [range], filters))[0];
