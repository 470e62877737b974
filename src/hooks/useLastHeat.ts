import { useQuery } from '@tanstack/react-query';
import type { NestingJob } from '@core/jobs/records';
import { lastConfirmedSource, lastQueuedHeat } from '@/services/transferSources';
import { useQueued } from './useSignedIn';
import { useSource } from './useSource';

/** The heat that the workshop last used for this job's material. A stack often shares one. */
export function useLastHeat(job: NestingJob): string | undefined {
  const queued = useQueued('confirmDataTransfer');
  const confirmed = useSource(lastConfirmedSource(job));
  const unsent = useQuery({
    queryKey: ['last queued heat', job.plateMaterial, queued],
    queryFn: () => lastQueuedHeat(job.plateMaterial, queued),
  });
  return unsent.data ?? confirmed.data?.[0]?.plate?.heatNo;
}
