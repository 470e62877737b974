import { LIMITS } from '@core/fields';
import { InputError, quoted } from '../csv';
import type { Figure } from '../nest/geometry/figure';
import { describePoint, firstFew } from '../nest/nest';
import { byPartNo, type NamedPiece } from './numbering';
import type { ListedPart } from './partList';

/** A line of the job's part list, with all that is known of its part. */
export interface JobLine {
  partNo: string;
  qty: number;
  figure?: Figure;
  listed?: ListedPart;
}

export const listedLine = (listed: ListedPart): JobLine => ({
  partNo: listed.partNo,
  qty: listed.qty,
  listed,
});

function drawnLines(pieces: NamedPiece[]): JobLine[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  return byPartNo(pieces)
    .map(same => ({ partNo: same[0].partNo!, qty: same.length, figure: same[0].shape }))
    .sort((a, b) => compare(a.partNo, b.partNo));
}

function plainWarning(plain: NamedPiece[]): string {
  const places = firstFew(plain.map(piece => describePoint(piece.placement)));
  const carried = firstFew([...new Set(plain.flatMap(piece => piece.unmatched))].map(quoted));
  const reading = carried && ` They read ${carried}.`;
  return `No part number could be matched to the pieces at ${places}, so they are drawn plain.${reading}`;
}

/** The nest says how many of each part are cut. The list fills in for pieces that went unmatched. */
export function linesOfNest(pieces: NamedPiece[], list: ListedPart[] = []) {
  const drawn = new Map(drawnLines(pieces).map(line => [line.partNo, line]));
  const plain = pieces.filter(piece => !piece.partNo);
  const countOf = (row: ListedPart) => drawn.get(row.partNo)?.qty ?? 0;
  const missing = list.reduce((sum, row) => sum + Math.max(0, row.qty - countOf(row)), 0);

  const listed = list.map(row => ({
    ...listedLine(row),
    qty: missing <= plain.length ? Math.max(row.qty, countOf(row)) : countOf(row),
    figure: drawn.get(row.partNo)?.figure,
  }));
  const recounted = list.flatMap(({ partNo, qty }, at) =>
    qty === listed[at].qty ? [] : `${partNo} (${qty} listed, ${listed[at].qty} in the nest)`,
  );
  for (const { partNo } of list) drawn.delete(partNo);

  const warnings = plain.length > 0 ? [plainWarning(plain)] : [];
  if (recounted.length > 0) {
    warnings.push(`The job takes the nest's count where the list differs: ${firstFew(recounted)}.`);
  }
  const lines = [...listed.filter(line => line.qty > 0), ...drawn.values()];
  if (lines.length === 0) {
    throw new InputError(`The part list matches nothing in the nest. ${warnings[0]}`);
  }
  return { lines, warnings };
}

export function checkLimits(lines: JobLine[]): void {
  const counts = [
    [lines.length, LIMITS.partNosPerJob, 'part numbers'],
    [lines.reduce((sum, line) => sum + line.qty, 0), LIMITS.piecesPerJob, 'pieces'],
  ] as const;
  for (const [count, most, what] of counts) {
    if (count > most)
      throw new InputError(`A job holds at most ${most} ${what}. This has ${count}.`);
  }
}
