import { ACTIVE_STATUSES, isOverdue } from '@core/dispatch/rules';
import type { Clock } from '@core/shop/time';
import { commit, store } from '../store';
import { enforceDeadline } from './settle';

/** Runs on a schedule, for the dispatches that no phone is watching. */
export async function failOverdueDispatches(clock: Clock): Promise<void> {
  const active = await store.list({
    from: 'dispatches',
    where: [['status', 'in', ACTIVE_STATUSES]],
  });
  const overdue = active.filter(dispatch => isOverdue(dispatch, clock()));
  await Promise.all(
    overdue.map(({ id }) =>
      commit(async tx => enforceDeadline(tx, await tx.need('dispatches', id), clock())),
    ),
  );
}
