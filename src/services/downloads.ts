import { create } from 'zustand';
import { Unanswered } from '@api/unanswered';
import type { NestingJob } from '@core/jobs/records';
import { Refusal } from '@core/refusal';
import type { User } from '@core/shop/records';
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

/** As many jobs as the cache can hold together, in order: one more would push out the first. */
function fitting(open: NestingJob[]): NestingJob[] {
  const counted = new Set<string>();
  let room = cacheLimitBytes();
  return open.filter(({ drawingKey, drawingBytes }) => {
    if (counted.has(drawingKey)) return true;
    if (drawingBytes > room) return false;
    counted.add(drawingKey);
    room -= drawingBytes;
    return true;
  });
}

/** Saves a workshop's open jobs on the device, with all that their screens and forms read. */
export async function downloadJobs(user: User, workshopId: string) {
  useDownloadProgress.setState({ saved: 0, total: 0 });
  try {
    const [open] = await Promise.all([
      download(listSource({ ...jobs.jobsQuery(workshopId, jobs.OPEN_JOBS), limit: MOST_JOBS })),
      downloadAll([
        shop.companySource,
        shop.workshopsSource,
        shop.stationsSource,
        shop.machinesSource(workshopId),
        ...offlineFlowSources(user),
      ]),
    ]);
    const chosen = fitting(open);
    useDownloadProgress.setState({ total: chosen.length });
    for (const job of chosen) {
      await downloadJob(job);
      useDownloadProgress.setState(({ saved }) => ({ saved: saved + 1 }));
    }
    return { saved: chosen.length, leftOut: open.length - chosen.length };
  } catch (error) {
    throw error instanceof Unanswered || error instanceof Refusal
      ? error
      : new QueueError('notSaved');
  }
}
