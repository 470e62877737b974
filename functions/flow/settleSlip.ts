import type { TransferSlip } from '@core/flow/records';
import { signSlip, whyNotWithdraw } from '@core/flow/rules';
import { withArrived } from '@core/flow/stock';
import type { Instant } from '@core/shop/time';
import { rollUpStock } from '../reports/rollUp';
import { commitOnce, type Handler } from '../shared';
import type { Commit } from '../store';
import { loadTotals, saveTotals } from './stock';

/** Ends a slip's transit: accepted pieces reach its station, and the rest return to the sender. */
async function settle(tx: Commit, slip: TransferSlip, now: Instant) {
  const totals = await loadTotals(tx, slip.lines);
  const changes = totals.map((before, index) => {
    const { qty, acceptedQty } = slip.lines[index];
    const accepted = acceptedQty ?? 0;
    const delivered = withArrived(before, slip.toStationId, accepted);
    return { before, after: withArrived(delivered, slip.fromStationId, qty - accepted) };
  });

  await rollUpStock(tx, { changes, at: now, slip });
  saveTotals(tx, changes, now);
  tx.put('transferSlips', { ...slip, settledAt: now });
  return { id: slip.id, slipNo: slip.slipNo, status: slip.status };
}

export const receiveParts: Handler<'receiveParts'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const slip = await tx.need('transferSlips', input.slipId);
    return settle(tx, signSlip(slip, input, context.caller), context.clock());
  });

export const withdrawSlip: Handler<'withdrawSlip'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const slip = await tx.need('transferSlips', input.slipId);
    const obstacle = whyNotWithdraw(slip, context.caller);
    if (obstacle) throw obstacle;
    return settle(tx, { ...slip, status: 'withdrawn' }, context.clock());
  });
