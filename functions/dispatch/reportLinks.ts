import { ACTIVE_STATUSES, sameName } from '@core/dispatch/rules';
import type { Handler } from '../shared';
import { commit, store } from '../store';

export const reportLinks: Handler<'reportLinks'> = async ({ checks }, { caller, clock }) => {
  const now = clock();
  const [machines, active] = await Promise.all([
    store.list({ from: 'machines', where: [['workshopId', '==', caller.workshopId]] }),
    store.list({
      from: 'dispatches',
      where: [
        ['workshopId', '==', caller.workshopId],
        ['status', 'in', ACTIVE_STATUSES],
      ],
    }),
  ]);

  await commit(async tx => {
    for (const { id, code, online } of machines) {
      const check = checks.find(({ machineCode }) => sameName(machineCode, code));
      if (!check) continue;
      if (check.passedMsAgo !== null) {
        tx.update('machines', id, { online: true, lastSeenAt: now - check.passedMsAgo });
      } else if (online) {
        tx.update('machines', id, { online: false });
      }
    }
  });
  return { machineCodes: machines.map(({ code }) => code), active };
};
