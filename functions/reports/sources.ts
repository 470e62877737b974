import type { Collection, Collections } from '@core/collections';
import { moneyPostings } from '@core/reports/postings';
import type { MoneyEntry, RequiredPart } from '@core/reports/records';
import { reversed } from '@core/reports/rollUps';
import { milligrams, sumBy } from '@core/reports/amounts';
import { commit, type Commit } from '../store';
import { post } from './rollUp';

const RECORDS_PER_COMMIT = 200;

/** Each commit holds some records and their sums, so an import that breaks can be run again. */
async function replaceAll<C extends Collection>(
  into: C,
  records: Collections[C][],
  recount: (tx: Commit, added: Collections[C][], replaced: Collections[C][]) => void,
): Promise<void> {
  for (let start = 0; start < records.length; start += RECORDS_PER_COMMIT) {
    const added = records.slice(start, start + RECORDS_PER_COMMIT);
    const ids = added.map(record => record.id);
    await commit(async tx => {
      const replaced = (await tx.getAll(into, ids)).filter(stored => stored !== null);
      added.forEach(record => tx.put(into, record));
      recount(tx, added, replaced);
    });
  }
}

export const saveMoneyEntries = (entries: MoneyEntry[]) =>
  replaceAll('moneyEntries', entries, (tx, added, replaced) =>
    post(tx, [...added.flatMap(moneyPostings), ...reversed(replaced.flatMap(moneyPostings))]),
  );

const weightFor = (projectId: string, parts: RequiredPart[]) =>
  sumBy(parts, part => (part.projectId === projectId ? milligrams(part.netWeight, part.qty) : 0));

export const saveRequiredParts = (parts: RequiredPart[]) =>
  replaceAll('requiredParts', parts, (tx, added, replaced) => {
    for (const id of new Set([...added, ...replaced].map(part => part.projectId))) {
      tx.add('requiredWeights', { id }, { weight: weightFor(id, added) - weightFor(id, replaced) });
    }
  });
