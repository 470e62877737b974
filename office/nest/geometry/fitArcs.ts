import { distance, distanceToEdge, pointAlong, sideOf } from '@core/drawing/edges';
import type { Path, Point, Vertex } from '@core/drawing/types';
import { vertexAt } from './contours';

const STRAIGHT_SHARES = [0, 0.5];
const ARC_SHARES = [0, 0.25, 0.5, 0.75];

function bulgeThrough(from: Point, via: Point, to: Point): number {
  const onward = (via.x - from.x) * (to.x - via.x) + (via.y - from.y) * (to.y - via.y);
  return Math.tan(Math.atan2(sideOf(from, via, to), onward) / 2);
}

/** The one line or arc that can stand for all edges from `first` to `last`, if there is any. */
function oneEdge(vertices: Vertex[], first: number, last: number, tolerance: number) {
  const to = vertices[last];
  if (!to || distance(vertices[first], to) <= tolerance / 10) return undefined;

  function fits(from: Vertex): boolean {
    for (let at = first; at < last; at++) {
      for (const share of vertices[at].bulge ? ARC_SHARES : STRAIGHT_SHARES) {
        const point = pointAlong(vertices[at], vertices[at + 1], share);
        if (distanceToEdge(from, to, point) > tolerance) return false;
      }
    }
    return true;
  }

  return [0, bulgeThrough(vertices[first], vertices[Math.floor((first + last) / 2)], to)]
    .filter(bulge => Math.abs(bulge) <= 1)
    .map(bulge => vertexAt(vertices[first], bulge))
    .find(fits);
}

/** The same path in fewer lines and arcs: CAD writes curves as hundreds of short lines. */
export function fitArcs(path: Path, tolerance: number): Path {
  const vertices = path.closed ? [...path.vertices, path.vertices[0]] : path.vertices;
  const fitted: Vertex[] = [];
  let first = 0;
  while (first < vertices.length - 1) {
    let edge = vertices[first];
    let last = first + 1;
    // The stride doubles until it overshoots, and then halves.
    for (let stride = 1, growing = true; stride >= 1; stride *= growing ? 2 : 0.5) {
      const longer = oneEdge(vertices, first, last + stride, tolerance);
      if (longer) [edge, last] = [longer, last + stride];
      else growing = false;
    }
    fitted.push(edge);
    first = last;
  }
  if (!path.closed) fitted.push(vertices[first]);
  return { vertices: fitted, closed: path.closed };
}
