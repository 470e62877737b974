import type { Collections } from '@core/collections';
import { LIMITS } from '@core/fields';
import { store } from '@functions/store';
import type { Column, Table } from '../csv';

type Directory = 'workshops' | 'stations' | 'machines' | 'projects';

interface DirectoryRule<Record> {
  /** Names the counted records in the error message. */
  label: string;
  /** Identifies the list that the record appears in. Null excludes it from the count. */
  getListKey(record: Record): string | null;
}

const RULES: { [From in Directory]: DirectoryRule<Collections[From]> } = {
  workshops: { label: 'workshops', getListKey: () => 'all' },
  stations: { label: 'stations', getListKey: () => 'all' },
  machines: { label: 'machines in a workshop', getListKey: machine => machine.workshopId },
  projects: { label: 'active projects', getListKey: project => (project.active ? 'all' : null) },
};

/** Phones load these lists up to `LIMITS.directoryRecords`, so a record beyond it would be hidden. */
export async function checkDirectoryLimit<From extends Directory>(
  table: Pick<Table<{ code: Column<string> }>, 'error'>,
  from: From,
  entries: { row: { line: number }; record: Collections[From] }[],
) {
  const { label, getListKey } = RULES[from];
  const importedIds = new Set(entries.map(({ record }) => record.id));
  const counts = new Map<string, number>();

  function incrementCount(record: Collections[From]) {
    const key = getListKey(record);
    if (key === null) return 0;
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  }

  for (const record of await store.list({ from })) {
    if (!importedIds.has(record.id)) incrementCount(record);
  }
  for (const { row, record } of entries) {
    if (incrementCount(record) > LIMITS.directoryRecords) {
      throw table.error(row, 'code', `there can be at most ${LIMITS.directoryRecords} ${label}.`);
    }
  }
}
