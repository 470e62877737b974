import { scrapStationOf, withInspection } from '@core/flow/steps';
import { nameOf } from '@core/flow/stock';
import { rollUpStock } from '../reports/rollUp';
import { commitOnce, type Handler } from '../shared';
import { loadTotals, saveTotals } from './stock';

export const submitInspection: Handler<'submitInspection'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const { caller, clock } = context;
    const { id, step, passQty, reworkQty, scrapQty, note } = input;
    const [before] = await loadTotals(tx, [input]);
    const changes = [{ before, after: withInspection(before, input) }];
    const now = clock();
    const inspectedAt = Math.min(input.inspectedAt, now);

    if (scrapQty > 0) await rollUpStock(tx, { changes, at: inspectedAt });
    saveTotals(tx, changes, now);
    tx.put('inspections', {
      id,
      ...nameOf(before),
      step,
      passQty,
      reworkQty,
      scrapQty,
      scrapStationId: scrapStationOf(before, input),
      note,
      // The photo follows in a call of its own.
      photoKey: null,
      inspectorId: caller.id,
      inspectorName: caller.name,
      inspectedAt,
    });
    return { id };
  });
