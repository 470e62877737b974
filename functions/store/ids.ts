import { createHash } from 'node:crypto';
import { v5 as nameBasedUuid } from 'uuid';
import type { Collection } from '@core/collections';

/** Stored ids depend on this value, so it never changes. */
const NAMESPACE = '6f1d3c0a-52b7-4a8e-9c41-7be0d2a9f315';

export const sha256 = (content: Uint8Array | string) =>
  createHash('sha256').update(content).digest('hex');

/**
 * The id of a record that the shop knows by a code or number, whatever its letter case. Importing
 * it again then finds the same record.
 */
export function idFor(collection: Collection, ...names: string[]): string {
  const key = names.map(name => name.normalize('NFKC').trim().toUpperCase());
  return nameBasedUuid(JSON.stringify([collection, ...key]), NAMESPACE);
}
