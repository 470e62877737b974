import { plain } from '../../search';
import { LONGEST_GRADE } from '../grade';
import { mark, sameMark, type MarkName } from '../marks';
import type { LabelClaims } from '../records';
import { readMillimetres, thickness } from '../thickness';
import { jsonFields, namedFields, type Field } from './fields';
import { gs1Fields } from './gs1';

/** More than a QR code holds of any text but bare digits. */
const LONGEST_LABEL = 5_000;

export type PlateLabel = LabelClaims & Record<MarkName, string | null>;

export const NO_LABEL: PlateLabel = { plateId: null, heatNo: null, grade: null, thickness: null };

// The surer names come first. A mill's batch or lot (批号) is not its heat, so neither is here.
const NAMES = {
  plateId: [
    'plate',
    '钢板号',
    '钢板编号',
    '子板号',
    '板号',
    '钢板',
    'serial',
    'sn',
    '序列号',
    'id',
  ],
  heatNo: ['heat', 'cast', 'melt', '炉号', '熔炼号', '炉批号'],
  grade: ['grade', 'steelgrade', '牌号', '钢号', '材质', '钢种', 'quality', 'material', '材料'],
  thickness: ['thickness', 'nominalthickness', 'thick', 'thk', '厚度', '板厚', 't'],
  size: ['size', 'dimensions', 'dimension', 'dim', 'spec', '规格', '尺寸'],
};

/** `Heat No.`, `heat_number` and `heatId` are all `heat`. */
const bareName = (name: string) => plain(name).replace(/(.)(?:number|num|no|nr|id|mm)$/, '$1');

/** What a label gives under the first of these names that it uses. */
function valuesOf(fields: Field[], names: string[]): string[] {
  const filled = fields.filter(([, value]) => plain(value) !== '');
  const used = names.find(wanted => filled.some(([name]) => name === wanted));
  return filled.filter(([name]) => name === used).map(([, value]) => value.trim());
}

/** Of `10×1500×3000`, in any order, the least. */
function thicknessInSize(size: string): number | null {
  const sides = size.split(/[x×*]/i).map(readMillimetres);
  if (sides.length === 1) return sides[0];
  return sides.length === 3 && sides.every(side => side !== null) ? Math.min(...sides) : null;
}

const asMark = (text: string | undefined) => mark.safeParse(text).data ?? null;

function labelOf(asNamed: Field[]): PlateLabel | null {
  const fields = asNamed.map(([name, value]): Field => [bareName(name), value]);
  const plateIds = valuesOf(fields, NAMES.plateId);
  const heatNos = valuesOf(fields, NAMES.heatNo);
  // A bundle's label lists several plates, and cannot say which of them is on the table.
  const differ = (marks: string[]) => marks.some(other => !sameMark(other, marks[0]));
  if (differ(plateIds) || differ(heatNos)) return null;

  const [grade] = valuesOf(fields, NAMES.grade);
  const [size = ''] = valuesOf(fields, [...NAMES.thickness, ...NAMES.size]);
  const label = {
    plateId: asMark(plateIds[0]),
    heatNo: asMark(heatNos[0]),
    grade: grade?.slice(0, LONGEST_GRADE) ?? null,
    thickness: thickness.safeParse(thicknessInSize(size)).data ?? null,
  };
  return Object.values(label).some(Boolean) ? label : null;
}

/** Drops what a reader adds: the symbology's identifier, and Code 39's stars. */
const contentOf = (text: string) => text.replace(/^\][A-Za-z]\d/, '').replace(/^\*(.+)\*$/, '$1');

/** Not an address, a sentence, or a row of values with no names. */
function isOneMark(text: string): boolean {
  if (/\p{Cc}|\.[a-z]{2,}(?:\/|$)/iu.test(text)) return false;
  const words = text.split(' ');
  const longWords = words.filter(word => word.length > 3);
  return words.length === 1 || (longWords.length === 1 && /\d/.test(longWords[0]));
}

interface Origin {
  /** What a code is taken for when it holds one mark and no name. */
  field?: MarkName;
  /** It came as keystrokes, from fingers or a scanner gun. */
  typed?: boolean;
}

/** Parses a plate label. Returns null if `code` does not identify which value is which. */
export function readLabel(code: string, origin: Origin = {}): PlateLabel | null {
  const { field = 'plateId', typed = false } = origin;
  if (code.length > LONGEST_LABEL) return null;
  const text = contentOf(code.trim());

  const structured = gs1Fields(code.trim(), typed) ?? jsonFields(text);
  if (structured) return labelOf(structured);

  const namedLabel = labelOf(namedFields(text));
  const singleMark = asMark(text);
  const bareLabel = singleMark === null ? null : { ...NO_LABEL, [field]: singleMark };
  // One typed line such as `PLATE 12` is a complete mark, not a name and a value.
  if (typed && !text.includes('\n')) {
    return namedLabel?.plateId && namedLabel.heatNo ? namedLabel : (bareLabel ?? namedLabel);
  }
  return namedLabel ?? (isOneMark(text) ? bareLabel : null);
}

/** Whether a label was read from the plate with this id, as far as can be told. */
export const isLabelOf = (label: PlateLabel, plateId: string | null) =>
  label.plateId === null || plateId === null || sameMark(label.plateId, plateId);

/** One plate's label may take several scans. Of another plate's label, nothing is kept. */
export function withReading(before: PlateLabel, read: PlateLabel): PlateLabel {
  if (!isLabelOf(before, read.plateId)) return read;
  const found = Object.entries(read).filter(([, value]) => value !== null);
  return { ...before, ...Object.fromEntries(found) };
}

/** A label's grade and thickness count only while the plate id is the one that it gave. */
export function claimsAbout(plateId: string, label: PlateLabel): LabelClaims | null {
  const claims = { grade: label.grade, thickness: label.thickness };
  return (claims.grade || claims.thickness) && isLabelOf(label, plateId) ? claims : null;
}
