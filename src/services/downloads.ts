import { create } from 'zustand';
import { Unanswered } from '@api/unanswered';
import type { NestingJob } from '@core/jobs/records';
import { Refusal } from '@core/refusal';
import type { User } from '@core/shop/records';
import { isOffline } from '@/stores';
import { cacheLimitBytes, drawings, jobDrawingKey } from './drawings';
import { offlineFlowSources } from './flowSources';
import * as jobs from './jobSources';
import { QueueError } from './queue';
import { download, listSource, recordSource, type Source } from './records';
import * as shop from './shopSources';

/** Weeks of one workshop's work. Those due first are taken. */
const MOST_JOBS = 200;

export const useDownloadProgress = create(() => ({ saved: 0, total: 0 }));

const downloadAll = (sources: Source<unknown>[]) => Promise.all(sources.map(download));

async function downloadJob(job: NestingJob) {
  const lines = await download(jobs.jobLinesSource(job.id));
  await Promise.all([
    drawings().download(jobDrawingKey(job)),
    downloadAll([
      jobs.jobSource(job.id),
      jobs.jobPartRecordsSource(job.id, lines),
      jobs.jobTransfersSource(job.id),
      jobs.jobDispatchesSource(job.id, job.assignedWorkshopId),
      jobs.jobReportsSource(job.id),
      recordSource('projects', job.projectId),
    ]),
  ]);
}

/** Selects, in order, the jobs whose drawings fit the cache together, so that none evicts another. */
function selectJobsWithinCacheLimit(openJobs: NestingJob[]): NestingJob[] {
  const selectedKeys = new Set<string>();
  let freeBytes = cacheLimitBytes();
  return openJobs.filter(({ drawingKey, drawingBytes }) => {
    if (selectedKeys.has(drawingKey)) return true;
    if (drawingBytes > freeBytes) return false;
    selectedKeys.add(drawingKey);
    freeBytes -= drawingBytes;
    return true;
  });
}

const isServerError = (error: unknown) => error instanceof Unanswered || error instanceof Refusal;

/** Saves a workshop's open jobs on the device, with all that their screens and forms read. */
export async function downloadJobs(user: User, workshopId: string) {
  useDownloadProgress.setState({ saved: 0, total: 0 });
  try {
    const [openJobs] = await Promise.all([
      download(listSource({ ...jobs.jobsQuery(workshopId, jobs.OPEN_JOBS), limit: MOST_JOBS })),
      downloadAll([
        shop.companySource,
        shop.workshopsSource,
        shop.stationsSource,
        shop.machinesSource(workshopId),
        ...offlineFlowSources(user),
      ]),
    ]);
    const selectedJobs = selectJobsWithinCacheLimit(openJobs);
    useDownloadProgress.setState({ total: selectedJobs.length });

    let savedCount = 0;
    for (const job of selectedJobs) {
      try {
        await downloadJob(job);
        useDownloadProgress.setState({ saved: ++savedCount });
      } catch (error) {
        // One job with a missing drawing must not block the jobs after it.
        if (!isServerError(error) || isOffline()) throw error;
      }
    }
    return {
      savedCount,
      failedCount: selectedJobs.length - savedCount,
      overLimitCount: openJobs.length - selectedJobs.length,
    };
  } catch (error) {
    throw isServerError(error) ? error : new QueueError('notSaved');
  }
}
