import {
  FieldValue,
  GrpcStatus,
  type DocumentData,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Collection, Collections } from '@core/collections';
import { firestore } from './admin';
import { Reader, reference } from './reader';

/** The numeric fields of a record, at any depth. */
export type Amounts<Record> = {
  [Key in keyof Record]?: NonNullable<Record[Key]> extends number ? number : Amounts<Record[Key]>;
};

const increments = (amounts: object): DocumentData =>
  Object.fromEntries(
    Object.entries(amounts).flatMap(([field, amount]) => {
      if (typeof amount === 'number') return [[field, FieldValue.increment(amount)]];
      const inner = increments(amount ?? {});
      // Merging an empty map would wipe the one that is stored.
      return Object.keys(inner).length > 0 ? [[field, inner]] : [];
    }),
  );

/** One atomic change. Firestore wants every read before the first write. */
export class Commit extends Reader {
  constructor(private readonly writes: Transaction) {
    super(writes);
  }

  put<C extends Collection>(into: C, record: Collections[C]): void {
    this.writes.set(reference(into, record.id), record);
  }

  update<C extends Collection>(into: C, id: string, fields: Partial<Collections[C]>): void {
    this.writes.update(reference(into, id), fields as DocumentData);
  }

  /** Adds to a record's figures without reading it. `fixed` is written as given. */
  add<C extends Collection>(
    into: C,
    fixed: Partial<Collections[C]> & { id: string },
    amounts: Amounts<Collections[C]>,
  ): void {
    const fields: DocumentData = { ...fixed, ...increments(amounts) };
    this.writes.set(reference(into, fixed.id), fields, { merge: true });
  }

  remove(from: Collection, id: string): void {
    this.writes.delete(reference(from, id));
  }
}

/** The emulator's message for an aborted transaction. The SDK retries only production's message. */
const EMULATOR_ABORT_MESSAGE = 'Transaction is invalid or closed';

/** Runs `work` as a transaction. It is retried on contention, so it must have no side effects. */
export const commit = <Result>(work: (tx: Commit) => Promise<Result>): Promise<Result> =>
  firestore().runTransaction(async transaction => {
    try {
      return await work(new Commit(transaction));
    } catch (error) {
      const wasAborted = error instanceof Error && error.message.includes(EMULATOR_ABORT_MESSAGE);
      throw wasAborted ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
    }
  });

/** The emulator hangs on a commit over 4 MiB. */
const RECORDS_PER_BATCH = 200;

/** Writes any number of records, not atomically. For imports, which can be run again. */
export async function putAll<C extends Collection>(into: C, records: Collections[C][]) {
  for (let start = 0; start < records.length; start += RECORDS_PER_BATCH) {
    const batch = firestore().batch();
    for (const record of records.slice(start, start + RECORDS_PER_BATCH)) {
      batch.set(reference(into, record.id), record);
    }
    await batch.commit();
  }
}
