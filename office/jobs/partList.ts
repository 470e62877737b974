import { LIMITS } from '@core/fields';
import { decimal, optional, quoted, readTable, text, wholeNumber, type Row } from '../csv';
import { LONGEST_PART_NO, partKey } from './partNumbers';

export const LENGTHS = { mm: 1, cm: 10, m: 1000, in: 25.4, inch: 25.4 };
const AREAS = { mm2: 1, cm2: 100, dm2: 1e4, m2: 1e6, in2: 645.16 };
const WEIGHTS = { kg: 1, g: 0.001, t: 1000, lb: 0.45359237 };
const PIECES = { pcs: 1, pc: 1, ea: 1, x: 1, 件: 1 };

const length = (headers: string[]) => optional(decimal(headers, { units: LENGTHS }));

const COLUMNS = {
  partNo: text(
    ['part no', 'part number', 'part', 'part name', 'mark', '零件号', '零件编号', '件号', '图号'],
    LONGEST_PART_NO,
  ),
  revision: optional(text(['revision', 'rev', '版本', '版次'], 20)),
  qty: wholeNumber(['quantity', 'qty', 'pieces', 'count', '数量', '件数'], {
    min: 1,
    max: LIMITS.quantity,
    units: PIECES,
  }),
  thickness: length(['thickness', '厚度', '板厚']),
  length: length(['length', '长度', '长']),
  width: length(['width', '宽度', '宽']),
  perimeter: length(['perimeter', '周长']),
  area: optional(decimal(['area', 'net area', '面积'], { units: AREAS })),
  netWeight: optional(
    decimal(['net weight', 'weight', 'unit weight', '净重', '单重'], { units: WEIGHTS }),
  ),
};

/** Its figures are for one piece, and its quantity for one plate. */
export type ListedPart = Row<typeof COLUMNS>;

/** No shape is rounder than a circle, and no part is a hair's breadth wide. */
const isPossible = (area: number, perimeter: number) =>
  perimeter ** 2 > 12 * area && area > perimeter / 10;

export function readPartList(bytes: Uint8Array): { rows: ListedPart[]; warnings: string[] } {
  const { rows, ignored, error } = readTable(bytes, COLUMNS);
  const seen = new Set<string>();
  for (const row of rows) {
    if (seen.has(partKey(row.partNo))) throw error(row, 'partNo', `${row.partNo} is listed twice.`);
    seen.add(partKey(row.partNo));
    if (row.area && row.perimeter && !isPossible(row.area, row.perimeter)) {
      const figures = `${row.area} mm² and a perimeter of ${row.perimeter} mm`;
      throw error(row, 'area', `no part has ${figures}. Name the units, as in "Area (m2)".`);
    }
  }
  const ignoredHeaders = ignored.map(quoted).join(', ');
  return { rows, warnings: ignoredHeaders ? [`Columns not read: ${ignoredHeaders}.`] : [] };
}
