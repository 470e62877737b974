import { scrapStationOf, withInspection } from '@core/flow/steps';
import { nameOf } from '@core/flow/stock';
import { commitOnce, type Handler } from '../shared';
import { loadTotals, saveTotals } from './stock';

export const submitInspection: Handler<'submitInspection'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const { caller, clock } = context;
    const { id, step, passQty, reworkQty, scrapQty, note } = input;
    const [before] = await loadTotals(tx, [input]);
    const now = clock();
    saveTotals(tx, [{ before, after: withInspection(before, input) }], now);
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
      inspectedAt: Math.min(input.inspectedAt, now),
    });
    return { id };
  });
