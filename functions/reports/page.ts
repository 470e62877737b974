import type { Collection, Collections } from '@core/collections';
import type { Query } from '@core/query';
import { Refusal } from '@core/refusal';
import { store } from '../store';

const PAGE_SIZE = 30;

interface Listing<C extends Collection> extends Pick<Query<C>, 'from' | 'where'> {
  /** Text fields, of which the last is unique. */
  order: (keyof Collections[C] & string)[];
  direction?: 'asc' | 'desc';
  /** For what the query cannot say. */
  keep?(record: Collections[C]): boolean;
}

/** A page of records, which is empty only at the end of the list. */
export async function readPage<C extends Collection>(
  listing: Listing<C>,
  after?: string[] | null,
): Promise<{ records: Collections[C][]; next: string[] | null }> {
  const { from, where, order, direction = 'asc', keep = () => true } = listing;
  if (after && after.length !== order.length) {
    throw new Refusal('badInput', { problem: 'after: Not a place in this list' });
  }
  const read = await store.list({
    from,
    where,
    orderBy: order.map(field => [field, direction]),
    after: after ?? undefined,
    limit: PAGE_SIZE,
  });
  const last = read[PAGE_SIZE - 1];
  const next = last ? order.map(field => String(last[field])) : null;
  const records = read.filter(keep);
  return records.length === 0 && next ? readPage(listing, next) : { records, next };
}
