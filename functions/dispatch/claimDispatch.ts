import type { Claim, Dispatch } from '@core/dispatch/records';
import { isActive, withFileOf } from '@core/dispatch/rules';
import type { Handler } from '../shared';
import { commit } from '../store';
import { enforceDeadline, loadDispatch } from './settle';

/** The run that holds a claim may ask again, since the first answer can be lost. */
const yieldsTo = (held: Claim, claim: Claim, recovering: boolean) =>
  held.instanceId === claim.instanceId && (held.runId === claim.runId || recovering);

export const claimDispatch: Handler<'claimDispatch'> = (input, { caller, clock }) =>
  commit(async tx => {
    const { dispatchId, claim, recovering } = input;
    const stored = await loadDispatch(tx, dispatchId, caller);
    const now = clock();
    const dispatch = enforceDeadline(tx, stored, now);
    const free = !dispatch.claim || yieldsTo(dispatch.claim, claim, recovering);
    if (!isActive(dispatch) || !free) return { granted: false, msLeft: 0 };

    const job = await tx.need('nestingJobs', dispatch.jobId);
    const claimedAt = dispatch.claimedAt ?? now;
    const sent: Dispatch = { ...dispatch, status: 'sent', claim, claimedAt, updatedAt: now };
    tx.put('dispatches', sent);
    tx.update('nestingJobs', job.id, {
      heldFiles: withFileOf(sent, job.heldFiles),
      updatedAt: now,
    });
    return { granted: true, msLeft: dispatch.deadline - now };
  });
