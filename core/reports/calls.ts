import { z } from 'zod';
import { returns, type CallTable } from '../callTable';
import { recordId } from '../fields';
import { REPORT_TYPES } from './records';
import { COST_STATUSES, REPORT_FILTERS, type Performance, type ReportResult } from './results';

const day = z.iso.date().regex(/^2/, 'The year is out of range');

const filters = z.object({
  workshopId: recordId.nullish(),
  projectId: recordId.nullish(),
  costStatuses: z.array(z.enum(COST_STATUSES)).max(COST_STATUSES.length).nullish(),
  search: z.string().max(100).nullish(),
});

const question = z.object({
  reportType: z.enum(REPORT_TYPES),
  /** The shop's current month, if left out. */
  range: z.object({ from: day, to: day }).nullish(),
  filters: filters.nullish(),
  /** The `next` of the result before. */
  after: z.array(z.string().max(200)).min(1).max(2).nullish(),
});

/** A filter that was passed over in silence would give figures that look filtered and are not. */
const takesItsFilters = (asked: z.output<typeof question>) =>
  filters
    .keyof()
    .options.every(
      name => !asked.filters?.[name] || REPORT_FILTERS[asked.reportType].includes(name),
    );

export const reportCalls = {
  buildReport: {
    callers: ['supervisor'],
    input: question.refine(takesItsFilters, 'This report has no such filter'),
    result: returns<ReportResult>(),
  },
  myPerformance: {
    callers: ['everyone'],
    input: z.object({
      month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Not a month, such as 2027-01'),
    }),
    result: returns<Performance>(),
  },
} satisfies CallTable;
