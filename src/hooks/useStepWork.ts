import type { Inspection, ProcessReport } from '@core/flow/records';
import type { Query } from '@core/query';
import type { Instant } from '@core/shop/time';
import type { QueueItem } from '@/services/queue';
import { usePaged, type Paged } from './usePaged';
import { useQueued, useUser } from './useSignedIn';

const CALLS = { processReports: 'submitProcessReport', inspections: 'submitInspection' } as const;

export type StepCall = (typeof CALLS)[keyof typeof CALLS];
export type StepWorkQuery = Query<'processReports'> | Query<'inspections'>;

/** A process report or an inspection, whether the server has it yet or not. */
export interface StepWork {
  id: string;
  at: Instant;
  by: string;
  partNo: string;
  revision: string | null;
  input: QueueItem<StepCall>['input'] | ProcessReport | Inspection;
  /** Its item in this user's queue. */
  queued?: QueueItem<StepCall>;
}

const timeOf = (work: StepWork['input']) =>
  'reportedAt' in work ? work.reportedAt : work.inspectedAt;

/** A list of reports or inspections with the user's queued ones, of one part if it is named. Newest first. */
export function useStepWork(
  query: StepWorkQuery,
  partId?: string,
): Paged<StepWork> & { lastLoadedAt?: Instant } {
  const user = useUser();
  const records = usePaged(query as Query<keyof typeof CALLS>);
  const items = useQueued(CALLS[query.from]).filter(
    ({ input }) => !partId || input.partId === partId,
  );

  const work = new Map<string, StepWork>();
  for (const queued of items) {
    const { input, subject } = queued;
    const { id } = input;
    work.set(id, {
      id,
      at: timeOf(input),
      by: user.name,
      partNo: subject,
      revision: null,
      input,
      queued,
    });
  }
  for (const record of records.data ?? []) {
    const { id, partNo, revision } = record;
    const by = 'reportedByName' in record ? record.reportedByName : record.inspectorName;
    work.set(id, { ...work.get(id), id, at: timeOf(record), by, partNo, revision, input: record });
  }

  const known = records.data !== undefined || work.size > 0;
  const last = records.data?.at(-1);
  return {
    ...records,
    data: known ? [...work.values()].sort((one, other) => other.at - one.at) : undefined,
    lastLoadedAt: last && timeOf(last),
  };
}
