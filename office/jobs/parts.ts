import { decodeDrawing, encodeDrawing } from '@core/drawing/codec';
import type { Part } from '@core/jobs/records';
import { plain, searchTokens } from '@core/search';
import { idFor, readMedia, sha256, store } from '@functions/store';
import { InputError } from '../csv';
import { partDrawing } from '../nest/drawing';
import { Figure } from '../nest/geometry/figure';
import { firstFew } from '../nest/nest';
import { areAlike } from '../nest/shapes';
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

function newPart(id: string, projectId: string, line: JobLine, plan: NestPlan): JobPart {
  const { partNo, qty, figure, listed } = line;
  const drawing = figure && encodeDrawing(partDrawing(partNo, figure));
  const part = {
    id,
    partNo,
    revision: listed?.revision ?? null,
    projectId,
    material: plan.stock.material,
    thickness: plan.stock.thickness,
    ...figuresOf(line, plan),
    drawingKey: drawing ? sha256(drawing) : null,
    search: searchTokens(partNo),
  };
  return { part, qty, isNew: true, drawing };
}

async function hasItsShape(part: Part, { figure, listed }: JobLine, kerf: number) {
  if (figure && part.drawingKey) {
    const [recorded] = decodeDrawing(await readMedia(part.drawingKey)).shapes;
    return areAlike(new Figure(recorded), figure, kerf);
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
  return (await hasItsShape(part, line, kerf)) ? null : `${partNo} has another shape`;
}

/** The record of each line's part: the one that the project has, or a new one. Writes nothing. */
export async function findParts(plan: NestPlan, projectId: string) {
  const { lines, stock } = plan;
  const warnings = lines.flatMap(line => checkListed(line, plan));
  const ids = lines.map(line =>
    idFor('parts', projectId, line.partNo, line.listed?.revision ?? ''),
  );
  const recorded = await store.getAll('parts', ids);

  const changes = await Promise.all(
    recorded.map((part, at) => part && changeTo(part, lines[at], plan)),
  );
  const changed = firstFew(changes.filter(change => change !== null));
  if (changed) {
    throw new InputError(
      `On record, ${changed}. A changed part needs a new revision: ` +
        'give one in the Revision column of a part list (--parts).',
    );
  }

  const parts = lines.map((line, at): JobPart => {
    const part = recorded[at];
    return part ? { part, qty: line.qty, isNew: false } : newPart(ids[at], projectId, line, plan);
  });
  const regraded = parts
    .filter(({ part }) => plain(part.material) !== plain(stock.material))
    .map(({ part }) => `${part.partNo} is made of ${part.material}`);
  if (regraded.length > 0) warnings.push(`On record, ${firstFew(regraded)}.`);
  return { parts, warnings };
}
