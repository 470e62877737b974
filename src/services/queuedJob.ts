import { countReport } from '@core/cutting/rules';
import type { NestingJob, NestingPart } from '@core/jobs/records';
import { advance } from '@core/jobs/rules';
import type { User } from '@core/shop/records';
import { plateFrom } from '@core/transfer/rules';
import { isUnsent, jobOf, type QueueItem } from './queue';

export interface QueuedJob {
  job: NestingJob;
  lines: NestingPart[];
  /** The user's pending and failed work for this job. */
  unsent: QueueItem[];
}

/**
 * Lays the user's queued work over a job as the server last told it. Synced work counts too until
 * the job shows it, and none counts twice: a reply and the job's update come in either order.
 */
export function withQueuedWork(
  job: NestingJob,
  lines: NestingPart[],
  items: QueueItem[],
  user: User,
): QueuedJob {
  const work = items.filter(item => jobOf(item) === job.id);
  for (const item of work) {
    if (item.syncState === 'failed') continue;
    if (item.call === 'submitCutReport') {
      ({ job, lines } = countReport(job, lines, item.input));
    } else if (item.call === 'confirmDataTransfer') {
      if (job.plate && job.plate.id !== item.input.supersedes) continue;
      const plate = plateFrom(item.input, job, user);
      job = { ...job, plate, status: advance(job.status, 'data_confirmed') };
    }
  }
  return { job, lines, unsent: work.filter(isUnsent) };
}
