import { boxAround, heightOf, widthOf } from '@core/drawing/boxes';
import { distance, sideOf, TURN } from '@core/drawing/edges';
import { flatten, pathBounds } from '@core/drawing/paths';
import { IN_PLACE, place, placePath } from '@core/drawing/placement';
import type { Path, Placement, Point } from '@core/drawing/types';
import { LOOSE } from './contours';

const SIDES_TRIED = 64;

function convexHull(points: Point[]): Point[] {
  const half = (sorted: Point[]) => {
    const kept: Point[] = [];
    for (const point of sorted) {
      while (kept.length > 1 && sideOf(kept.at(-2)!, kept.at(-1)!, point) <= 0) kept.pop();
      kept.push(point);
    }
    return kept.slice(1);
  };
  const leftToRight = points.toSorted((a, b) => a.x - b.x || a.y - b.y);
  return [...half(leftToRight), ...half(leftToRight.reverse())];
}

/** Lays an outline in its smallest rectangle, long side down, with a corner at the origin. */
export function squareUp(outline: Path): { placement: Placement; length: number; width: number } {
  const hull = convexHull(flatten(outline, LOOSE / 4));
  const sideAngles = hull
    .map((to, at) => ({ from: hull.at(at - 1)!, to }))
    .sort((a, b) => distance(b.from, b.to) - distance(a.from, a.to))
    .slice(0, SIDES_TRIED)
    .map(({ from, to }) => -Math.atan2(to.y - from.y, to.x - from.x));

  let best = { angle: 0, girth: Infinity };
  for (const angle of [0, ...sideAngles]) {
    const turn = { ...IN_PLACE, angle };
    const box = boxAround(hull.map(point => place(point, turn)));
    const girth = widthOf(box) + heightOf(box);
    const stands = heightOf(box) > widthOf(box) + LOOSE;
    if (girth < best.girth - LOOSE) best = { girth, angle: stands ? angle + TURN / 4 : angle };
  }

  const turn = { ...IN_PLACE, angle: best.angle };
  const box = pathBounds(placePath(outline, turn));
  const placement = { ...turn, x: -box.minX, y: -box.minY };
  return { placement, length: widthOf(box), width: heightOf(box) };
}
