import type { DocumentReference, Query as AdminQuery, Transaction } from 'firebase-admin/firestore';
import type { Collection, Collections } from '@core/collections';
import type { Query } from '@core/query';
import { Refusal } from '@core/refusal';
import { firestore } from './admin';

export interface ServerQuery<C extends Collection> extends Query<C> {
  /** The `orderBy` values of the last record on the page before. */
  after?: (string | number)[];
}

export const reference = (from: Collection, id: string): DocumentReference =>
  firestore().collection(from).doc(id);

function compile<C extends Collection>({ from, where, orderBy, after, limit }: ServerQuery<C>) {
  let query: AdminQuery = firestore().collection(from);
  for (const [field, operator, value] of where ?? []) query = query.where(field, operator, value);
  for (const [field, direction] of orderBy ?? []) query = query.orderBy(field, direction);
  if (after) query = query.startAfter(...after);
  return limit ? query.limit(limit) : query;
}

/** Typed reads, inside a transaction or outside any. */
export class Reader {
  constructor(private readonly transaction?: Transaction) {}

  /** One entry for each id, in order; null where there is no such record. */
  async getAll<C extends Collection>(from: C, ids: string[]): Promise<(Collections[C] | null)[]> {
    if (ids.length === 0) return [];
    const references = ids.map(id => reference(from, id));
    const snapshots = await (this.transaction
      ? this.transaction.getAll(...references)
      : firestore().getAll(...references));
    return snapshots.map(snapshot => (snapshot.data() as Collections[C] | undefined) ?? null);
  }

  async get<C extends Collection>(from: C, id: string): Promise<Collections[C] | null> {
    return (await this.getAll(from, [id]))[0];
  }

  /** Like `getAll`, but refuses the call when one is missing. */
  async needAll<C extends Collection>(from: C, ids: string[]): Promise<Collections[C][]> {
    const records = await this.getAll(from, ids);
    if (records.includes(null)) throw new Refusal('notFound');
    return records as Collections[C][];
  }

  async need<C extends Collection>(from: C, id: string): Promise<Collections[C]> {
    return (await this.needAll(from, [id]))[0];
  }

  async list<C extends Collection>(query: ServerQuery<C>): Promise<Collections[C][]> {
    const compiled = compile(query);
    const { docs } = await (this.transaction?.get(compiled) ?? compiled.get());
    return docs.map(snapshot => snapshot.data() as Collections[C]);
  }

  async count<C extends Collection>(query: Query<C>): Promise<number> {
    const counting = compile(query).count();
    return (await (this.transaction?.get(counting) ?? counting.get())).data().count;
  }
}

export const store = new Reader();
