import type { Part } from '../jobs/records';
import { Refusal } from '../refusal';
import type { PartName, PartTotal } from './records';

export const nameOf = ({ partId, partNo, revision, projectId }: PartName): PartName => ({
  partId,
  partNo,
  revision,
  projectId,
});

export const uncutTotal = (part: Part): PartTotal => ({
  id: part.id,
  ...nameOf({ ...part, partId: part.id }),
  netWeight: part.netWeight,
  search: part.search,
  goodQty: 0,
  balances: [],
  inTransitQty: 0,
  scrappedQty: 0,
  steps: [],
  latestWorkIds: [],
  stationIds: [],
  awaitsInspection: false,
  updatedAt: 0,
});

export const heldAt = ({ balances }: PartTotal, stationId: string | null) =>
  balances.find(balance => balance.stationId === stationId)?.qty ?? 0;

export function balancesWith(total: PartTotal, stationId: string, change: number) {
  const qty = heldAt(total, stationId) + change;
  const others = total.balances.filter(balance => balance.stationId !== stationId);
  return qty === 0 ? others : [...others, { stationId, qty }];
}

/** Lands good pieces at the cutting station. A negative quantity takes a mistaken report back. */
export function withCut(total: PartTotal, stationId: string, qty: number): PartTotal {
  const { partNo } = total;
  const goodQty = total.goodQty + qty;
  const held = heldAt(total, stationId);
  if (held + qty < 0) throw new Refusal('cutAlreadyIssued', { partNo, qty: -qty, left: held });
  for (const { step, reportedQty: reported } of total.steps) {
    if (reported > goodQty) {
      throw new Refusal('cutAlreadyWorked', { partNo, step, reported, left: goodQty });
    }
  }
  return { ...total, goodQty, balances: balancesWith(total, stationId, qty) };
}

export const whyNotIssue = (partNo: string, held: number, qty: number) =>
  qty > held ? new Refusal('tooManyToIssue', { partNo, left: held }) : null;

export function withIssued(total: PartTotal, stationId: string, qty: number): PartTotal {
  const obstacle = whyNotIssue(total.partNo, heldAt(total, stationId), qty);
  if (obstacle) throw obstacle;
  return withArrived(total, stationId, -qty);
}

/** Pieces in transit reach a station: the one addressed, or the sender again. */
export const withArrived = (total: PartTotal, stationId: string, qty: number): PartTotal => ({
  ...total,
  balances: balancesWith(total, stationId, qty),
  inTransitQty: total.inTransitQty - qty,
});
