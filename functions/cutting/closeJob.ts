import { checkClose } from '@core/cutting/closing';
import { loadJob, type Handler } from '../shared';
import { commit } from '../store';

export const closeJob: Handler<'closeJob'> = (input, { caller, clock }) =>
  commit(async tx => {
    const job = await loadJob(tx, input.jobId, caller);
    if (job.closed) return;

    const now = clock();
    checkClose(job, input, now);
    const closed = { by: caller.id, byName: caller.name, at: now, reason: input.reason };
    tx.update('nestingJobs', job.id, { status: 'closed', closed, updatedAt: now });
  });
