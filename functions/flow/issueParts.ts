import type { TransferSlip } from '@core/flow/records';
import { issuesFrom, slipNoFor } from '@core/flow/rules';
import { nameOf, withIssued } from '@core/flow/stock';
import { Refusal } from '@core/refusal';
import { rollUpStock } from '../reports/rollUp';
import { commitOnce, nextNumber, type Handler } from '../shared';
import { loadTotals, saveTotals } from './stock';

export const issueParts: Handler<'issueParts'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const { caller, clock } = context;
    const [from, to] = await tx.needAll('stations', [input.fromStationId, input.toStationId]);
    if (!issuesFrom(caller, from)) throw new Refusal('notYourStation');
    if (from.id === to.id) throw new Refusal('sameStation');

    const totals = await loadTotals(tx, input.lines);
    const changes = totals.map((before, index) => ({
      before,
      after: withIssued(before, from.id, input.lines[index].qty),
    }));

    const slip: TransferSlip = {
      id: input.id,
      slipNo: slipNoFor(await nextNumber(tx, 'transferSlips')),
      fromStationId: from.id,
      fromStationName: from.name,
      toStationId: to.id,
      toStationName: to.name,
      lines: input.lines.map(({ qty }, index) => ({
        ...nameOf(totals[index]),
        qty,
        acceptedQty: null,
      })),
      partIds: input.lines.map(({ partId }) => partId),
      status: 'issued',
      rejectReason: null,
      issuedBy: caller.id,
      issuedByName: caller.name,
      issuedAt: clock(),
      receivedBy: null,
      receivedByName: null,
      settledAt: null,
    };
    await rollUpStock(tx, { changes, at: slip.issuedAt });
    saveTotals(tx, changes, slip.issuedAt);
    tx.put('transferSlips', slip);
    return { id: slip.id, slipNo: slip.slipNo, status: slip.status };
  });
