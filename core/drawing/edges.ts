import type { Path, Point, Vertex } from './types';

export const TURN = 2 * Math.PI;

/** Its point is the centre. Angles are radians; `sweep` is positive anticlockwise. */
export interface Arc extends Point {
  radius: number;
  start: number;
  sweep: number;
}

export function distance(a: Point, b: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** Positive when the point is left of the line from `from` to `to`. */
export const sideOf = (from: Point, to: Point, point: Point) =>
  (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);

/** An edge is the line or arc from one vertex to the next. */
export function forEachEdge(path: Path, visit: (from: Vertex, to: Vertex) => void): void {
  const { vertices, closed } = path;
  for (let next = 1; next < vertices.length; next++) visit(vertices[next - 1], vertices[next]);
  if (closed) visit(vertices[vertices.length - 1], vertices[0]);
}

/** The arc of an edge whose bulge is not 0. */
export function arcOf(from: Vertex, to: Point): Arc {
  const { bulge } = from;
  const offset = (1 - bulge * bulge) / (4 * bulge);
  const x = (from.x + to.x) / 2 - (to.y - from.y) * offset;
  const y = (from.y + to.y) / 2 + (to.x - from.x) * offset;
  return {
    x,
    y,
    radius: (distance(from, to) * (1 + bulge * bulge)) / (4 * Math.abs(bulge)),
    start: Math.atan2(from.y - y, from.x - x),
    sweep: 4 * Math.atan(bulge),
  };
}

export const pointOnArc = (arc: Arc, angle: number): Point => ({
  x: arc.x + arc.radius * Math.cos(angle),
  y: arc.y + arc.radius * Math.sin(angle),
});

/** How far along the arc an angle lies: 0 at its start, 1 at its end, and more when beyond it. */
export function shareOfArc({ start, sweep }: Arc, angle: number): number {
  const turned = ((angle - start) * Math.sign(sweep)) % TURN;
  return (turned < 0 ? turned + TURN : turned) / Math.abs(sweep);
}

export function edgeLength(from: Vertex, to: Point): number {
  const { bulge } = from;
  const stretch = bulge === 0 ? 1 : (Math.atan(bulge) * (1 + bulge * bulge)) / bulge;
  return distance(from, to) * stretch;
}

/** The point at a share of the edge's length, from 0 to 1. */
export function pointAlong(from: Vertex, to: Point, share: number): Point {
  if (from.bulge === 0) {
    return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
  }
  const arc = arcOf(from, to);
  return pointOnArc(arc, arc.start + arc.sweep * share);
}

/** The share of the edge, from 0 to 1, at which it comes nearest to the point. */
export function nearestShare(from: Vertex, to: Point, point: Point): number {
  if (from.bulge === 0) {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const share = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    return Math.max(0, Math.min(1, share));
  }
  const arc = arcOf(from, to);
  const share = shareOfArc(arc, Math.atan2(point.y - arc.y, point.x - arc.x));
  if (share <= 1) return share;
  return distance(from, point) < distance(to, point) ? 0 : 1;
}

export const distanceToEdge = (from: Vertex, to: Point, point: Point) =>
  distance(point, pointAlong(from, to, nearestShare(from, to, point)));

/** Whether a ray going right from the point crosses the edge an odd number of times. */
export function crossesRay(from: Vertex, to: Point, point: Point): boolean {
  // A point on the chord, such as a circle's centre, counts as a hair to its right and above it.
  const side = sideOf(from, to, point) || from.y - to.y || to.x - from.x;
  const rises = to.y > point.y;
  const crossesChord = from.y > point.y !== rises && side > 0 === rises;
  if (side * from.bulge >= 0) return crossesChord;
  const arc = arcOf(from, to);
  const isUnderArc = distance(arc, point) < arc.radius;
  return crossesChord !== isUnderArc;
}
