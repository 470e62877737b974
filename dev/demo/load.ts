import Papa from 'papaparse';
import type { Instant } from '@core/shop/time';
import { importTable } from '@office/tables/importTable';
import type { Kind } from '@office/tables/kinds';

/** Writes rows as a CSV file, with their keys for a header, and imports it as the office would. */
export const load = (kind: Kind, rows: object[], now: Instant) =>
  importTable(kind, Buffer.from(Papa.unparse(rows)), () => now);
