import type { Inspection, ProcessReport } from '@core/flow/records';
import type { Query } from '@core/query';
import type { Instant } from '@core/shop/time';
import { isUnsent, type QueueItem } from '@/services/queue';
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
  /** True if `input` is the server's record. Its photo may still be in the queue. */
  isRecorded: boolean;
  /** The item in this user's queue, while it is pending or failed. */
  unsentItem?: QueueItem<StepCall>;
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

  const workById = new Map<string, StepWork>();
  for (const item of items) {
    const { input, subject } = item;
    workById.set(input.id, {
      id: input.id,
      at: timeOf(input),
      by: user.name,
      partNo: subject,
      revision: null,
      input,
      isRecorded: false,
      unsentItem: isUnsent(item) ? item : undefined,
    });
  }
  for (const record of records.data ?? []) {
    const { id, partNo, revision } = record;
    workById.set(id, {
      id,
      at: timeOf(record),
      by: 'reportedByName' in record ? record.reportedByName : record.inspectorName,
      partNo,
      revision,
      input: record,
      isRecorded: true,
      unsentItem: workById.get(id)?.unsentItem,
    });
  }

  const hasData = records.data !== undefined || workById.size > 0;
  const lastRecord = records.data?.at(-1);
  return {
    ...records,
    data: hasData ? [...workById.values()].sort((a, b) => b.at - a.at) : undefined,
    lastLoadedAt: lastRecord && timeOf(lastRecord),
  };
}
