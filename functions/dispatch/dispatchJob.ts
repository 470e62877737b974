import { programFileName } from '@core/dispatch/fileName';
import type { Dispatch, Machine } from '@core/dispatch/records';
import { ACKNOWLEDGE_WITHIN_MS, checkDispatch, filesToConfirm } from '@core/dispatch/rules';
import type { NestingJob } from '@core/jobs/records';
import { operatesIn } from '@core/shop/access';
import { commitOnce, loadJob, type Handler } from '../shared';
import type { Reader } from '../store';
import { enforceDeadline } from './settle';

/** A name stays one job's for good, across the workshop, since machines can share a folder. */
async function distinctFileName(from: Reader, job: NestingJob, machine: Machine) {
  for (let attempt = 0; ; attempt++) {
    const fileName = programFileName(job, machine, attempt);
    const [namesake] = await from.list({
      from: 'dispatches',
      where: [
        ['workshopId', '==', machine.workshopId],
        ['fileName', '==', fileName],
      ],
      limit: 1,
    });
    if (!namesake || namesake.jobId === job.id) return fileName;
  }
}

export const dispatchJob: Handler<'dispatchJob'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const { caller, clock } = context;
    const job = await loadJob(tx, input.jobId, caller, operatesIn);
    const machine = await tx.need('machines', input.machineId);
    const now = clock();
    checkDispatch(job, machine, input.confirmedMachineIds, now);

    const dispatch: Dispatch = {
      id: input.id,
      jobId: job.id,
      jobNo: job.jobNo,
      workshopId: job.assignedWorkshopId,
      machineId: machine.id,
      machineCode: machine.code,
      fileName: await distinctFileName(tx, job, machine),
      programKey: job.programKey,
      programBytes: job.programBytes,
      status: 'queued',
      failure: null,
      error: null,
      claim: null,
      confirmedFiles: filesToConfirm(job, machine.id),
      sentBy: caller.id,
      sentByName: caller.name,
      createdAt: now,
      claimedAt: null,
      deadline: now + ACKNOWLEDGE_WITHIN_MS,
      updatedAt: now,
    };
    if (job.openDispatch)
      enforceDeadline(tx, await tx.need('dispatches', job.openDispatch.id), now);

    const { id, machineCode, sentByName, deadline } = dispatch;
    tx.put('dispatches', dispatch);
    tx.update('nestingJobs', job.id, {
      openDispatch: { id, machineCode, sentByName, deadline },
      updatedAt: now,
    });
    return dispatch;
  });
