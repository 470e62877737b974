import type { PartTotal } from '../flow/records';
import { heldAt } from '../flow/stock';
import type { Station } from '../shop/records';
import type { Day } from '../shop/time';
import type { FinishedAway } from './records';
import type { Posting } from './rollUps';
import { milligrams } from './amounts';

const isStore = (station: Station) => station.kind === 'store';

interface Delivery {
  from: Station;
  to: Station;
  acceptedQty: number;
}

/**
 * A piece is finished when a store first accepts it. Pieces have no identity, so those that leave
 * the stores are followed by count, and are taken to be the first that their station sends on.
 * `away` is null when none of those moved.
 */
export function followFinished(before: FinishedAway, { from, to, acceptedQty }: Delivery) {
  const awayAt = (station: Station) => before.byStation[station.id] ?? 0;
  const finishedBefore = isStore(from) ? acceptedQty : Math.min(acceptedQty, awayAt(from));

  const byStation = { ...before.byStation };
  if (!isStore(from)) byStation[from.id] = awayAt(from) - finishedBefore;
  if (!isStore(to)) byStation[to.id] = awayAt(to) + finishedBefore;
  return {
    finishedQty: isStore(to) ? acceptedQty - finishedBefore : 0,
    away: finishedBefore > 0 ? { ...before, byStation } : null,
  };
}

export interface StockChange {
  before: PartTotal;
  after: PartTotal;
  /** The pieces that a store accepted for the first time. */
  finished?: { stationId: string; qty: number };
}

export function stockPostings(change: StockChange, stations: Station[], day: Day): Posting[] {
  const { before, after, finished } = change;
  const { projectId, netWeight } = after;
  const lostWeight = milligrams(netWeight, after.scrappedQty - before.scrappedQty);

  const inStores = stations.filter(isStore).map<Posting>(({ id: stationId }) => {
    const heldQty = heldAt(after, stationId) - heldAt(before, stationId);
    const finishedQty = finished?.stationId === stationId ? finished.qty : 0;
    return {
      kind: 'storeRollUps',
      subject: { projectId, stationId },
      day,
      sums: {
        finishedQty,
        finishedWeight: milligrams(netWeight, finishedQty),
        heldQty,
        heldWeight: milligrams(netWeight, heldQty),
        lostWeight: heldQty < 0 ? lostWeight : 0,
      },
    };
  });
  return [
    { kind: 'projectRollUps', subject: { projectId }, day, sums: { lostWeight } },
    ...inStores,
  ];
}
