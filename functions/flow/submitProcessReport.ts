import { withReport } from '@core/flow/steps';
import { nameOf } from '@core/flow/stock';
import { Refusal } from '@core/refusal';
import { commitOnce, loadCompany, type Handler } from '../shared';
import { loadTotals, saveTotals } from './stock';

export const submitProcessReport: Handler<'submitProcessReport'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const { caller, clock } = context;
    const { id, step, qty } = input;
    const { processSteps } = await loadCompany(tx);
    if (!processSteps.includes(step)) throw new Refusal('unknownStep', { step });

    const [before] = await loadTotals(tx, [input]);
    const now = clock();
    saveTotals(tx, [{ before, after: withReport(before, input) }], now);
    tx.put('processReports', {
      id,
      ...nameOf(before),
      step,
      qty,
      reportedBy: caller.id,
      reportedByName: caller.name,
      reportedAt: Math.min(input.reportedAt, now),
    });
    return { id };
  });
