import { boxAround } from '@core/drawing/boxes';
import { place } from '@core/drawing/placement';
import type { Drawing, Point, Stroke } from '@core/drawing/types';
import { isInView, type Lens } from './lens';
import { boxesMeet, strokesNear } from './nearby';
import { dotAt, lineThrough, tracer } from './trace';

/** One step of a program as path data: empty for what is out of view. */
export interface TracedStep {
  travel: string;
  pierce: string;
  cut: string;
}

export const ORIGIN: Point = { x: 0, y: 0 };

const MAX_NUMBERED_PIERCES = 150;
/** Unless this fraction of the visible pierces can be numbered, the numbers only hide the nest. */
const MIN_NUMBERED_FRACTION = 0.7;
/** In points. */
const NUMBER_SIZE = { width: 34, height: 22 };

export const pierceOf = (cut: Stroke, { paths }: Drawing) =>
  place(paths[cut.path].vertices[0], cut);

/** Every step of the program in order: the travel to its pierce, the pierce, and the cut. */
export function traceSteps(drawing: Drawing, lens: Lens): TracedStep[] {
  const trace = tracer(lens);
  const inView = new Set(strokesNear(lens.seen, drawing, drawing.cuts));
  let torch = ORIGIN;
  return drawing.cuts.map(cut => {
    const path = drawing.paths[cut.path];
    const pierce = pierceOf(cut, drawing);
    const travel = [torch, pierce];
    torch = place(path.vertices[path.vertices.length - 1], cut);
    return {
      travel: boxesMeet(boxAround(travel), lens.seen) ? lineThrough(travel.map(lens.project)) : '',
      pierce: isInView(pierce, lens) ? dotAt(lens.project(pierce)) : '',
      cut: inView.has(cut) ? trace(path, cut) : '',
    };
  });
}

/** The canvas positions of the pierces whose step numbers can be shown without overlap. */
export function numberPierces(drawing: Drawing, lens: Lens): (Point & { step: number })[] {
  const visible = drawing.cuts.flatMap((cut, index) => {
    const pierce = pierceOf(cut, drawing);
    return isInView(pierce, lens) ? [{ ...lens.project(pierce), step: index + 1 }] : [];
  });
  if (visible.length > MAX_NUMBERED_PIERCES) return [];

  const numbered: typeof visible = [];
  for (const pierce of visible) {
    const overlaps = numbered.some(
      ({ x, y }) =>
        Math.abs(x - pierce.x) < NUMBER_SIZE.width && Math.abs(y - pierce.y) < NUMBER_SIZE.height,
    );
    if (!overlaps) numbered.push(pierce);
  }
  return numbered.length >= visible.length * MIN_NUMBERED_FRACTION ? numbered : [];
}
