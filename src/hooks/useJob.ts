import { useMemo } from 'react';
import type { NestingPart, Part } from '@core/jobs/records';
import { Refusal } from '@core/refusal';
import { jobLinesSource, jobPartRecordsSource, jobSource } from '@/services/jobSources';
import { withQueuedWork, type QueuedJob } from '@/services/queuedJob';
import { useQueueItems, useUser } from './useSignedIn';
import { useSource, type Loadable } from './useSource';

export interface JobLine extends NestingPart {
  part: Part;
}

export interface JobView extends QueuedJob {
  lines: JobLine[];
}

/** A job with its part list, as it stands with the user's queued work, `without` one item's. */
export function useJob(jobId: string, { without }: { without?: string } = {}): Loadable<JobView> {
  const user = useUser();
  const items = useQueueItems();
  const job = useSource(jobSource(jobId));
  const lines = useSource(jobLinesSource(jobId));
  const parts = useSource(lines.data ? jobPartRecordsSource(jobId, lines.data) : null);

  const data = useMemo(() => {
    if (!job.data || !lines.data || !parts.data) return undefined;
    const work = items.filter(item => item.input.id !== without);
    const view = withQueuedWork(job.data, lines.data, work, user);
    const records = new Map(parts.data.map(part => [part.id, part]));
    return { ...view, lines: view.lines.map(line => ({ ...line, part: records.get(line.id)! })) };
  }, [job.data, lines.data, parts.data, items, without, user]);

  return {
    data,
    error: job.data === null ? new Refusal('notFound') : (job.error ?? lines.error ?? parts.error),
    refetch: () => [job, lines, parts].forEach(query => query.error && query.refetch()),
  };
}
