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

/** With more pierces than this in view, their numbers would hide the nest. */
const MOST_NUMBERED = 150;
const NUMBER_ROOM = { x: 34, y: 22 };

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

/** The pierces that have room for their number, on the canvas. */
export function numberPierces(drawing: Drawing, lens: Lens): (Point & { step: number })[] {
  const inView = drawing.cuts.flatMap((cut, at) => {
    const pierce = pierceOf(cut, drawing);
    return isInView(pierce, lens) ? [{ ...lens.project(pierce), step: at + 1 }] : [];
  });
  if (inView.length > MOST_NUMBERED) return [];

  const numbered: typeof inView = [];
  for (const pierce of inView) {
    const crowded = numbered.some(
      ({ x, y }) =>
        Math.abs(x - pierce.x) < NUMBER_ROOM.x && Math.abs(y - pierce.y) < NUMBER_ROOM.y,
    );
    if (!crowded) numbered.push(pierce);
  }
  return numbered;
}
