import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { NestingJob } from '@core/jobs/records';
import { drawings } from '@/services/drawings';
import * as sources from '@/services/jobSources';
import { withQueuedWork } from '@/services/queuedJob';
import { copyName, useCopies } from '@/services/records';
import { usePaged } from './usePaged';
import { useQueueItems, useUser } from './useSignedIn';

/** A workshop's jobs, as they stand with the user's queued work. */
export function useJobs(workshopId: string, filter: sources.JobFilter) {
  const user = useUser();
  const items = useQueueItems();
  const jobs = usePaged(sources.jobsQuery(workshopId, filter));
  return {
    ...jobs,
    data: jobs.data?.map(job => ({ id: job.id, ...withQueuedWork(job, [], items, user) })),
  };
}

/** Whether the job, its part list and its drawing are all on this phone. */
export function useOpensOffline(job: NestingJob): boolean {
  const needed = useMemo(
    () =>
      [
        sources.jobSource(job.id),
        sources.jobLinesSource(job.id),
        sources.jobPartRecordsSource(job.id, []),
      ].map(copyName),
    [job.id],
  );
  const hasRecords = useCopies(({ names }) => needed.every(name => names.has(name)));
  const hasDrawing = useStore(drawings().held, ({ sizes }) => sizes.has(job.drawingKey));
  return hasRecords && hasDrawing;
}
