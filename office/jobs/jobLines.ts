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
  revision?: string | null;
  /** Set where `partNo` is this name plus a generated suffix. */
  baseName?: string;
}

export const buildListedLine = (listed: ListedPart): JobLine => ({
  partNo: listed.partNo,
  qty: listed.qty,
  revision: listed.revision,
  listed,
});

function buildDrawnLines(pieces: NamedPiece[], list: ListedPart[]): JobLine[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  return byPartNo(pieces)
    .map(group => {
      const { partNo, shape, baseName } = group[0];
      const revision = list.find(row => row.partNo === baseName)?.revision;
      return { partNo: partNo!, qty: group.length, figure: shape, baseName, revision };
    })
    .sort((a, b) => compare(a.partNo, b.partNo));
}

function plainWarning(plain: NamedPiece[]): string {
  const places = firstFew(plain.map(piece => describePoint(piece.placement)));
  const carried = firstFew([...new Set(plain.flatMap(piece => piece.unmatched))].map(quoted));
  const reading = carried && ` They read ${carried}.`;
  return `No part number could be matched to the pieces at ${places}, so they are drawn plain.${reading}`;
}

/** Quantities come from the nest. The part list supplies them only for unmatched pieces. */
export function buildJobLines(pieces: NamedPiece[], list: ListedPart[] = []) {
  const drawnLines = new Map(buildDrawnLines(pieces, list).map(line => [line.partNo, line]));
  const baseNames = new Set(pieces.map(piece => piece.baseName));
  const rows = list.filter(row => !baseNames.has(row.partNo));
  const unmatched = pieces.filter(piece => !piece.partNo);
  const getDrawnCount = (row: ListedPart) => drawnLines.get(row.partNo)?.qty ?? 0;
  const missingCount = rows.reduce(
    (sum, row) => sum + Math.max(0, row.qty - getDrawnCount(row)),
    0,
  );

  const listedLines = rows.map(row => ({
    ...buildListedLine(row),
    qty:
      missingCount <= unmatched.length ? Math.max(row.qty, getDrawnCount(row)) : getDrawnCount(row),
    figure: drawnLines.get(row.partNo)?.figure,
  }));
  const mismatches = rows.flatMap(({ partNo, qty }, index) =>
    qty === listedLines[index].qty
      ? []
      : `${partNo} (${qty} listed, ${listedLines[index].qty} in the nest)`,
  );
  for (const { partNo } of rows) drawnLines.delete(partNo);

  const warnings = unmatched.length > 0 ? [plainWarning(unmatched)] : [];
  if (mismatches.length > 0) {
    warnings.push(
      `The job takes the nest's count where the list differs: ${firstFew(mismatches)}.`,
    );
  }
  const lines = [...listedLines.filter(line => line.qty > 0), ...drawnLines.values()];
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
