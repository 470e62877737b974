import { boxAround, stretchBox } from './boxes';
import {
  arcOf,
  crossesRay,
  distanceToEdge,
  edgeLength,
  forEachEdge,
  pointOnArc,
  shareOfArc,
  sideOf,
  TURN,
} from './edges';
import type { Box, Path, Point } from './types';

const COMPASS = [0, TURN / 4, TURN / 2, -TURN / 4];

export function pathLength(path: Path): number {
  let length = 0;
  forEachEdge(path, (from, to) => (length += edgeLength(from, to)));
  return length;
}

/** The area inside a closed path: positive when it runs anticlockwise. */
export function signedArea(path: Path): number {
  const origin = path.vertices[0];
  let doubled = 0;
  forEachEdge(path, (from, to) => {
    doubled += sideOf(origin, from, to);
    if (from.bulge === 0) return;
    const { radius, sweep } = arcOf(from, to);
    doubled += radius * radius * (sweep - Math.sin(sweep));
  });
  return doubled / 2;
}

export function pathBounds(path: Path): Box {
  const box = boxAround(path.vertices);
  forEachEdge(path, (from, to) => {
    if (from.bulge === 0) return;
    const arc = arcOf(from, to);
    for (const angle of COMPASS) {
      if (shareOfArc(arc, angle) > 1) continue;
      const { x, y } = pointOnArc(arc, angle);
      stretchBox(box, x, y);
    }
  });
  return box;
}

/** Points whose chords stay within `tolerance` of the path. A closed path's first is not repeated. */
export function flatten(path: Path, tolerance: number): Point[] {
  const points: Point[] = [];
  forEachEdge(path, (from, to) => {
    points.push(from);
    if (from.bulge === 0) return;
    const arc = arcOf(from, to);
    const widestStep = Math.min(TURN / 8, Math.sqrt((8 * tolerance) / arc.radius));
    const steps = Math.ceil(Math.abs(arc.sweep) / widestStep);
    for (let step = 1; step < steps; step++) {
      points.push(pointOnArc(arc, arc.start + (arc.sweep * step) / steps));
    }
  });
  if (!path.closed) points.push(path.vertices[path.vertices.length - 1]);
  return points;
}

/** Whether the point is inside a closed path. */
export function encloses(path: Path, point: Point): boolean {
  let inside = false;
  forEachEdge(path, (from, to) => (inside = inside !== crossesRay(from, to, point)));
  return inside;
}

export function distanceToPath(path: Path, point: Point): number {
  let nearest = Infinity;
  forEachEdge(path, (from, to) => (nearest = Math.min(nearest, distanceToEdge(from, to, point))));
  return nearest;
}
