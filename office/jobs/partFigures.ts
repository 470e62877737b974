import { TURN } from '@core/drawing/edges';
import type { Part } from '@core/jobs/records';
import { InputError } from '../csv';
import type { Figure } from '../nest/geometry/figure';
import { squareUp } from '../nest/geometry/squareUp';
import { rounded } from '../nest/nest';
import type { JobLine } from './jobLines';
import type { NestPlan } from './planNest';
import { sameThickness, weightOf } from './plateStock';

type Figures = Pick<Part, 'length' | 'width' | 'perimeter' | 'area' | 'netWeight'>;

/** A list may count gross where we count net. Beyond this factor, its unit is wrong. */
const WRONG_UNIT = 9;
const WORTH_A_WARNING = 1.05;

/** Taking a strip off every edge shortens the outline by a circle, and lengthens each hole by one. */
function measure(figure: Figure, { oversize, stock }: NestPlan) {
  const { length, width } = squareUp(figure.outline);
  const perimeter = figure.perimeter - TURN * oversize * (1 - figure.holes.length);
  const area = figure.area - (oversize * (perimeter + figure.perimeter)) / 2;
  if (area <= 0) throw new InputError('That --kerf would leave nothing of the smallest part.');
  const netWeight = weightOf(area, stock);
  return { length: length - 2 * oversize, width: width - 2 * oversize, perimeter, area, netWeight };
}

/** Holds a row of the part list against the plate and the drawn part. Returns its warnings. */
export function checkListed({ partNo, listed, figure }: JobLine, plan: NestPlan): string[] {
  const { thickness } = plan.stock;
  if (listed?.thickness && !sameThickness(listed.thickness, thickness)) {
    throw new InputError(
      `${partNo} is listed at ${listed.thickness} mm, but the plate is ${thickness} mm.`,
    );
  }
  if (!listed || !figure) return [];
  const drawn = measure(figure, plan);
  const units = [
    ['perimeter', 'mm'],
    ['area', 'mm²'],
    ['netWeight', 'kg'],
  ] as const;
  return units.flatMap(([field, unit]) => {
    const given = listed[field] || drawn[field];
    const factor = Math.max(given / drawn[field], drawn[field] / given);
    const fact = `${partNo} is listed with ${given} ${unit}, but drawn with ${rounded(drawn[field], 3)} ${unit}.`;
    if (factor > WRONG_UNIT)
      throw new InputError(`${fact} Give figures for one piece, with the unit in the header.`);
    return factor > WORTH_A_WARNING ? [fact] : [];
  });
}

/** A new part's figures: each from the list where it gives one, and else from the shape. */
export function figuresOf({ partNo, listed, figure }: JobLine, plan: NestPlan): Figures {
  const drawn = figure && measure(figure, plan);
  const area = listed?.area || drawn?.area || (listed?.netWeight ?? 0) / weightOf(1, plan.stock);
  const perimeter = listed?.perimeter || drawn?.perimeter;
  if (!area || !perimeter) {
    throw new InputError(
      `No shape is known for ${partNo}, so the part list must give its perimeter, and its area or weight.`,
    );
  }
  const size = (side: 'length' | 'width') => rounded(listed?.[side] || drawn?.[side] || 0) || null;
  return {
    length: size('length'),
    width: size('width'),
    perimeter: rounded(perimeter),
    area: rounded(area),
    netWeight: rounded(listed?.netWeight || weightOf(area, plan.stock), 6),
  };
}
