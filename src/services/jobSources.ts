import { jobParts } from '@core/collections';
import type { Machine } from '@core/dispatch/records';
import { LIMITS } from '@core/fields';
import type { JobStatus, NestingPart } from '@core/jobs/records';
import { OPEN_STATUSES } from '@core/jobs/rules';
import type { Condition, Query } from '@core/query';
import { searchToken } from '@core/search';
import { listSource, recordSource, recordsSource } from './records';

const HISTORY_LIMIT = 100;

export interface JobFilter {
  status: 'open' | JobStatus;
  machine: Machine | null;
  search: string;
}

export const OPEN_JOBS: JobFilter = { status: 'open', machine: null, search: '' };

export function jobsQuery(workshopId: string, filter: JobFilter): Query<'nestingJobs'> {
  const from = 'nestingJobs';
  const where: Condition<'nestingJobs'>[] = [['assignedWorkshopId', '==', workshopId]];

  // Someone who types a number wants that job, whatever the chips say.
  const token = searchToken(filter.search);
  if (token) {
    where.push(['search', 'array-contains', token]);
    return { from, where, orderBy: [['updatedAt', 'desc']] };
  }

  const statuses = filter.status === 'open' ? OPEN_STATUSES : [filter.status];
  where.push(['status', 'in', statuses]);
  if (filter.machine) where.push(['machineFilter', 'in', [filter.machine.type, filter.machine.id]]);
  const stillToCut = OPEN_STATUSES.includes(statuses[0]);
  return { from, where, orderBy: [stillToCut ? ['dueOrder', 'asc'] : ['updatedAt', 'desc']] };
}

export const jobSource = (jobId: string) => recordSource('nestingJobs', jobId);

export const jobLinesSource = (jobId: string) =>
  listSource({ from: jobParts(jobId), orderBy: [['order', 'asc']], limit: LIMITS.partNosPerJob });

export const jobPartRecordsSource = (jobId: string, lines: NestingPart[]) =>
  recordsSource(
    'parts',
    lines.map(line => line.partId),
    { key: `parts of ${jobId}` },
  );

export const jobTransfersSource = (jobId: string) =>
  listSource({
    from: 'dataTransfers',
    where: [['jobId', '==', jobId]],
    orderBy: [['confirmedAt', 'desc']],
    limit: HISTORY_LIMIT,
  });

/** The rules grant dispatches by workshop, so the query must name it. */
export const jobDispatchesSource = (jobId: string, workshopId: string) =>
  listSource({
    from: 'dispatches',
    where: [
      ['workshopId', '==', workshopId],
      ['jobId', '==', jobId],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: HISTORY_LIMIT,
  });

export const jobReportsSource = (jobId: string) =>
  listSource({
    from: 'cutReports',
    where: [['jobId', '==', jobId]],
    orderBy: [['endedAt', 'desc']],
    limit: HISTORY_LIMIT,
  });
