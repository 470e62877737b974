import { FAILURES, type Dispatch, type Failure } from '@core/dispatch/records';
import { isOverdue, withFileOf } from '@core/dispatch/rules';
import { advance } from '@core/jobs/rules';
import { Refusal } from '@core/refusal';
import { seesWorkshop } from '@core/shop/access';
import type { User } from '@core/shop/records';
import type { Instant } from '@core/shop/time';
import type { Commit } from '../store';

export async function loadDispatch(tx: Commit, dispatchId: string, caller: User) {
  const dispatch = await tx.need('dispatches', dispatchId);
  if (!seesWorkshop(caller, dispatch.workshopId)) throw new Refusal('notAllowed');
  return dispatch;
}

export function fail(tx: Commit, active: Dispatch, failure: Failure, at: Instant): Dispatch {
  const error = FAILURES[failure];
  const failed: Dispatch = { ...active, status: 'failed', failure, error, updatedAt: at };
  tx.put('dispatches', failed);
  tx.update('nestingJobs', active.jobId, { openDispatch: null });
  return failed;
}

/** Whoever touches a dispatch past its deadline fails it, as of that deadline. */
export const enforceDeadline = (tx: Commit, dispatch: Dispatch, now: Instant) =>
  isOverdue(dispatch, now) ? fail(tx, dispatch, 'noAnswer', dispatch.deadline) : dispatch;

export async function acknowledge(tx: Commit, sent: Dispatch, now: Instant): Promise<Dispatch> {
  const job = await tx.need('nestingJobs', sent.jobId);
  const acknowledged: Dispatch = { ...sent, status: 'acknowledged', updatedAt: now };
  tx.put('dispatches', acknowledged);
  tx.update('nestingJobs', job.id, {
    status: advance(job.status, 'dispatched'),
    machine: { id: sent.machineId, code: sent.machineCode },
    machineFilter: sent.machineId,
    openDispatch: null,
    heldFiles: withFileOf(acknowledged, job.heldFiles),
    updatedAt: now,
  });
  return acknowledged;
}
