import type { PartTotal } from '@core/flow/records';
import { stepsToInspect } from '@core/flow/steps';
import { heldAt, nameOf, uncutTotal, withCut } from '@core/flow/stock';
import type { Part } from '@core/jobs/records';
import { Refusal } from '@core/refusal';
import type { Instant } from '@core/shop/time';
import { idFor, type Commit, type Reader } from '../store';

/** One total for each line, in order. A part that was never cut has an empty one. */
export async function loadTotals(from: Reader, lines: { partId: string }[]): Promise<PartTotal[]> {
  const partIds = lines.map(({ partId }) => partId);
  const totals = await from.getAll('partTotals', partIds);
  return Promise.all(
    totals.map(
      async (total, index) => total ?? uncutTotal(await from.need('parts', partIds[index])),
    ),
  );
}

interface TotalChange {
  before: PartTotal;
  after: PartTotal;
}

/** The one writer of totals and of stock, so that the two always agree. */
export function saveTotals(tx: Commit, changes: TotalChange[], now: Instant): void {
  for (const { before, after } of changes) {
    const stationIds = after.balances.map(({ stationId }) => stationId);
    const awaitsInspection = stepsToInspect(after).length > 0;
    tx.put('partTotals', { ...after, stationIds, awaitsInspection, updatedAt: now });

    for (const stationId of new Set([...before.stationIds, ...stationIds])) {
      const qty = heldAt(after, stationId);
      if (qty === heldAt(before, stationId)) continue;
      tx.put('stock', {
        id: idFor('stock', stationId, after.id),
        ...nameOf(after),
        stationId,
        qty,
        held: qty > 0,
        search: after.search,
        updatedAt: now,
      });
    }
  }
}

interface CutPieces {
  workshopId: string;
  /** Good pieces, each part once. Negative for a report that is reversed. */
  lines: { part: Part; qty: number }[];
  now: Instant;
}

/** Reads and checks what a cut does to stock, and returns the function that writes it. */
export async function prepareCutStock(tx: Commit, { workshopId, lines, now }: CutPieces) {
  const moved = lines.filter(({ qty }) => qty !== 0);
  const [station] = await tx.list({
    from: 'stations',
    where: [
      ['workshopId', '==', workshopId],
      ['kind', '==', 'cutting'],
    ],
    limit: 1,
  });
  if (!station) throw new Refusal('noCuttingStation');

  const partIds = moved.map(({ part }) => part.id);
  const totals = await tx.getAll('partTotals', partIds);
  const changes = moved.map(({ part, qty }, index) => {
    const before = totals[index] ?? uncutTotal(part);
    return { before, after: withCut(before, station.id, qty) };
  });
  return () => saveTotals(tx, changes, now);
}
