import { performanceOf } from '@core/reports/performance';
import { addMonths } from '@core/reports/range';
import { monthPeriod, rollUpId } from '@core/reports/rollUps';
import type { Handler } from '../shared';
import { store } from '../store';

export const myPerformance: Handler<'myPerformance'> = async ({ month }, { caller }) => {
  const [idBefore, id] = [-1, 0].map(later =>
    rollUpId(monthPeriod(addMonths(month, later)), { userId: caller.id }),
  );
  const [work, [spansBefore, spans]] = await Promise.all([
    store.get('personRollUps', id),
    store.getAll('spanRollUps', [idBefore, id]),
  ]);
  return performanceOf(work?.sums ?? {}, { ...spansBefore?.sums, ...spans?.sums });
};
