import { decodeDrawing, encodeDrawing } from '@core/drawing/codec';
import type { Part } from '@core/jobs/records';
import { plain, searchTokens } from '@core/search';
import { idFor, readMedia, sha256, store } from '@functions/store';
import { InputError } from '../csv';
import { partDrawing } from '../nest/drawing';
import { Figure } from '../nest/geometry/figure';
import { firstFew } from '../nest/nest';
import { matchesWithinKerf } from '../nest/shapes';
import type { JobLine } from './jobLines';
import { checkListed, figuresOf } from './partFigures';
import type { NestPlan } from './planNest';
import { densityOf, sameThickness } from './plateStock';

/** In kg/m³. Within this, one grade may stand in for another, and the recorded weight holds. */
const SAME_METAL = 200;

export interface JobPart {
  part: Part;
  qty: number;
  isNew: boolean;
  /** The drawing of a new part. */
  drawing?: Uint8Array;
}

function createPart(id: string, projectId: string, line: JobLine, plan: NestPlan): JobPart {
  const { partNo, qty, figure, revision } = line;
  const drawing = figure && encodeDrawing(partDrawing(partNo, figure));
  const part = {
    id,
    partNo,
    revision: revision ?? null,
    projectId,
    material: plan.stock.material,
    thickness: plan.stock.thickness,
    ...figuresOf(line, plan),
    drawingKey: drawing ? sha256(drawing) : null,
    search: searchTokens(partNo),
  };
  return { part, qty, isNew: true, drawing };
}

/** Compares areas where either the record or the line has no drawing. */
async function matchesRecordedShape(part: Part, { figure, listed }: JobLine, kerf: number) {
  const drawing = figure && part.drawingKey ? await readMedia(part.drawingKey) : null;
  if (figure && drawing) {
    const [recordedShape] = decodeDrawing(drawing).shapes;
    return matchesWithinKerf(new Figure(recordedShape), figure, kerf);
  }
  const area = listed?.area || figure?.area || part.area;
  return Math.abs(area - part.area) <= part.perimeter * kerf + part.area / 100;
}

async function changeTo(part: Part, line: JobLine, { stock, kerf }: NestPlan) {
  const { partNo, thickness, material } = part;
  if (!sameThickness(thickness, stock.thickness))
    return `${partNo} has a thickness of ${thickness} mm`;
  if (Math.abs((densityOf(material) ?? NaN) - (densityOf(stock.material) ?? NaN)) > SAME_METAL) {
    return `${partNo} is made of ${material}`;
  }
  return (await matchesRecordedShape(part, line, kerf)) ? null : `${partNo} has another shape`;
}

function describeChanges(changes: string[], changedLines: JobLine[]): string {
  const baseNames = firstFew([...new Set(changedLines.flatMap(line => line.baseName ?? []))]);
  return (
    `On record, ${firstFew(changes)}. A changed part needs a new revision: ` +
    "give one in the Revision column of a list of the nest's parts (--parts)." +
    (baseNames && ` List ${baseNames} once, without a suffix.`)
  );
}

/** Returns each line's part: the project's existing record, or a new one. Writes nothing. */
export async function findParts(plan: NestPlan, projectId: string) {
  const { lines, stock } = plan;
  const warnings = lines.flatMap(line => checkListed(line, plan));
  const ids = lines.map(line => idFor('parts', projectId, line.partNo, line.revision ?? ''));
  const records = await store.getAll('parts', ids);

  const changes = await Promise.all(
    records.map((part, index) => part && changeTo(part, lines[index], plan)),
  );
  const changedLines = lines.filter((_, index) => changes[index]);
  if (changedLines.length > 0) {
    throw new InputError(
      describeChanges(
        changes.filter(change => change !== null),
        changedLines,
      ),
    );
  }

  const parts = lines.map((line, index): JobPart => {
    const part = records[index];
    return part
      ? { part, qty: line.qty, isNew: false }
      : createPart(ids[index], projectId, line, plan);
  });
  const otherGrades = parts
    .filter(({ part }) => plain(part.material) !== plain(stock.material))
    .map(({ part }) => `${part.partNo} is made of ${part.material}`);
  if (otherGrades.length > 0) warnings.push(`On record, ${firstFew(otherGrades)}.`);
  return { parts, warnings };
}
