import { isActive } from '@core/dispatch/rules';
import { Refusal } from '@core/refusal';
import type { Handler } from '../shared';
import { commit } from '../store';
import { acknowledge, enforceDeadline, fail, loadDispatch } from './settle';

export const answerDispatch: Handler<'answerDispatch'> = (input, { caller, clock }) =>
  commit(async tx => {
    const { dispatchId, claim, outcome } = input;
    const stored = await loadDispatch(tx, dispatchId, caller);
    if (stored.claim?.runId !== claim.runId) throw new Refusal('notAllowed');

    const now = clock();
    const dispatch = enforceDeadline(tx, stored, now);
    // A late answer changes nothing: the operator may have sent the job elsewhere by now.
    if (!isActive(dispatch)) return dispatch;
    return outcome === 'acknowledged'
      ? acknowledge(tx, dispatch, now)
      : fail(tx, dispatch, outcome, now);
  });
