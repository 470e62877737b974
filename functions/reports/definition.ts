import { groupByName } from '@core/reports/amounts';
import type { Figure } from '@core/reports/figures';
import type { DayRange } from '@core/reports/range';
import type { Findings, ReportFilters, ReportRow, ReportTab } from '@core/reports/results';
import type { Day } from '@core/shop/time';

export interface Question {
  range: DayRange;
  filters: ReportFilters;
  today: Day;
  /** Where the page before ended. */
  after?: string[] | null;
}

export type Definition = (question: Question) => Promise<Findings>;

const { compare } = new Intl.Collator('zh', { numeric: true });

type Named = Pick<ReportRow, 'name'>;

/** Numbers go by value and Chinese by pinyin. The row with no name comes last. */
export const byName = (a: Named, b: Named) =>
  a.name === null || b.name === null ? Number(!a.name) - Number(!b.name) : compare(a.name, b.name);

/** One row for each name, in the order of the names. */
export const rowsBy = <Item>(
  tab: ReportTab,
  items: Item[],
  nameOf: (item: Item) => string | null,
  figuresOf: (members: Item[]) => Figure[],
): ReportRow[] =>
  groupByName(items, nameOf)
    .map(({ id, name, members }) => ({ tab, id, name, figures: figuresOf(members) }))
    .sort(byName);
