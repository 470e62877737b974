import { isDeepStrictEqual } from 'node:util';
import type { Collection, Collections } from '@core/collections';
import { idFor, putAll, store } from '@functions/store';
import { quoted, type Columns, type Row, type Table } from '../csv';
import type { Imported } from './kinds';

interface Mapping<C extends Columns, Into extends Collection> {
  into: Into;
  /** The collection whose ids the records share, if not their own. */
  idOf?: Collection;
  /** The column that tells rows apart. */
  key: keyof C;
  /** What the key is unique within, such as a machine's workshop. */
  within?: (row: Row<C>) => string;
  record: (row: Row<C>, stored: Collections[Into] | null) => Omit<Collections[Into], 'id'>;
}

interface Saving<Record> {
  /** In place of a plain write, for records that feed roll-ups. */
  write?: (records: Record[]) => Promise<unknown>;
  /** Rows that changed something outside their own record. */
  alsoChanged?: { id: string }[];
}

function uniqueIds<C extends Columns>(
  table: Table<C>,
  { into, idOf = into, key, within }: Omit<Mapping<C, Collection>, 'record'>,
) {
  const lines = new Map<string, number>();
  for (const row of table.rows) {
    const name = String(row[key]);
    const id = within ? idFor(idOf, within(row), name) : idFor(idOf, name);
    if (lines.has(id))
      throw table.error(row, key, `${quoted(name)} is also on line ${lines.get(id)}.`);
    lines.set(id, row.line);
  }
  return [...lines.keys()];
}

/** Firestore limits a request to 10 MiB, which the ids of a large file would exceed. */
const IDS_PER_READ = 1000;

async function readInBatches<From extends Collection>(from: From, ids: string[]) {
  const records: (Collections[From] | null)[] = [];
  for (let start = 0; start < ids.length; start += IDS_PER_READ) {
    records.push(...(await store.getAll(from, ids.slice(start, start + IDS_PER_READ))));
  }
  return records;
}

/** Builds each row's record and compares it with the stored one. Only `save` writes. */
export async function planImport<C extends Columns, Into extends Collection>(
  table: Table<C>,
  mapping: Mapping<C, Into>,
) {
  const ids = uniqueIds(table, mapping);
  const allStored = await readInBatches(mapping.into, ids);
  const entries = table.rows.map((row, index) => {
    const stored = allStored[index];
    return {
      row,
      stored,
      record: { ...mapping.record(row, stored), id: ids[index] } as Collections[Into],
    };
  });

  async function save({
    write = records => putAll(mapping.into, records),
    alsoChanged = [],
  }: Saving<Collections[Into]> = {}): Promise<Imported> {
    const changedIds = new Set(alsoChanged.map(({ id }) => id));
    const differing = entries.filter(
      ({ record, stored }) => changedIds.has(record.id) || !isDeepStrictEqual(record, stored),
    );
    await write(differing.map(({ record }) => record));
    const added = differing.filter(({ stored }) => !stored).length;
    return {
      added,
      changed: differing.length - added,
      unchanged: entries.length - differing.length,
      ignored: table.ignored,
    };
  }
  return { entries, save };
}
