import { UNCUT } from '../cutting/records';
import { UNDELIVERED } from '../dispatch/records';
import { searchTokens } from '../search';
import type { Instant } from '../shop/time';
import { JOB_STATUSES, type JobPlan, type JobStatus, type NestingJob } from './records';

export const OPEN_STATUSES: JobStatus[] = ['assigned', 'data_confirmed', 'dispatched'];

export const hasReached = (status: JobStatus, step: JobStatus) =>
  JOB_STATUSES.indexOf(status) >= JOB_STATUSES.indexOf(step);

/** A job's status only moves forward. */
export const advance = (status: JobStatus, to: JobStatus) => (hasReached(status, to) ? status : to);

export function assignJob(plan: JobPlan, now: Instant): NestingJob {
  return {
    ...plan,
    ...UNDELIVERED,
    ...UNCUT,
    status: 'assigned',
    plate: null,
    machineFilter: plan.machineType,
    dueOrder: `${plan.dueDay ?? '9999-12-31'} ${plan.jobNo}`,
    search: searchTokens(plan.jobNo),
    importedAt: now,
    updatedAt: now,
  };
}
