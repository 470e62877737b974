import type { Collection } from '@core/collections';
import type { Commit } from '../store';

/** Takes a collection's next running number. It reads and writes, so call it after all other reads. */
export async function nextNumber(tx: Commit, collection: Collection): Promise<number> {
  const last = ((await tx.get('counters', collection))?.last ?? 0) + 1;
  tx.put('counters', { id: collection, last });
  return last;
}
