import type { NestingJob } from '@core/jobs/records';
import { advance } from '@core/jobs/rules';
import { Refusal } from '@core/refusal';
import { plain } from '@core/search';
import { operatesIn } from '@core/shop/access';
import type { ConfirmedPlate, DataTransfer } from '@core/transfer/records';
import {
  checkAccepted,
  checkCorrection,
  kindOfEntry,
  plateFrom,
  unfinishedWithPlate,
} from '@core/transfer/rules';
import { commitOnce, loadJob, type Handler } from '../shared';
import type { Commit, Reader } from '../store';

/** It looks in every workshop, where a phone sees only its own. */
async function otherJobWithPlate(from: Reader, plateId: string, job: NestingJob) {
  const where = unfinishedWithPlate(plateId);
  const jobs = await from.list({ from: 'nestingJobs', where, limit: 2 });
  return jobs.find(other => other.id !== job.id)?.jobNo ?? null;
}

/** A part is traced to its heat through its cut report, so a wrong heat must not stay there. */
function restampReports(tx: Commit, job: NestingJob, { plateId, heatNo }: ConfirmedPlate) {
  const stamp = { plateId, heatNo, heatKey: plain(heatNo) };
  for (const reportId of job.reportIds) tx.update('cutReports', reportId, stamp);
}

export const confirmDataTransfer: Handler<'confirmDataTransfer'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const { caller, clock } = context;
    const job = await loadJob(tx, input.jobId, caller);
    const corrected = input.supersedes ? await tx.get('dataTransfers', input.supersedes) : null;

    const kind = kindOfEntry(input, job.plate, corrected);
    if (kind === 'correction') checkCorrection(input, job, caller);
    else if (!operatesIn(caller, job.assignedWorkshopId)) throw new Refusal('notAllowed');

    // An agreement does not put the plate on this job, so it need not answer for another.
    const agreedWith = kind === 'agreement' ? job.plate : null;
    const otherJobNo = agreedWith ? null : await otherJobWithPlate(tx, input.plateId, job);
    checkAccepted(input, job, otherJobNo);

    const now = clock();
    const confirmedAt = Math.min(input.confirmedAt, now);
    const plate = plateFrom({ ...input, confirmedAt }, job, caller, otherJobNo);
    const transfer: DataTransfer = {
      ...plate,
      jobId: job.id,
      kind,
      supersedes: agreedWith ? null : (job.plate?.id ?? null),
      reason: input.reason,
      late: job.status === 'closed',
    };

    tx.put('dataTransfers', transfer);
    tx.update('nestingJobs', job.id, {
      plate: agreedWith
        ? { ...agreedWith, overrides: [...agreedWith.overrides, ...plate.overrides] }
        : plate,
      status: advance(job.status, 'data_confirmed'),
      updatedAt: now,
    });
    if (kind === 'correction') restampReports(tx, job, plate);
    return transfer;
  });
