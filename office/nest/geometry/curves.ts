import {
  distance,
  distanceToEdge,
  forEachEdge,
  pointAlong,
  pointOnArc,
  TURN,
  type Arc,
} from '@core/drawing/edges';
import { pathLength } from '@core/drawing/paths';
import type { Path, Point, Vertex } from '@core/drawing/types';
import { InputError } from '../../csv';
import { MOST_VERTICES } from '../nest';
import { endsOf, TIGHT, vertexAt } from './contours';

/** Lengths below this, in mm, are the noise of rounded numbers. */
const NOISE = 1e-5;
const MOST_HALVINGS = 10;

/** The bulge of a share of an arc. */
export const partOfBulge = (bulge: number, share: number) => Math.tan(Math.atan(bulge) * share);

/** The vertices of an arc, without its end. No edge spans over a half turn. */
export function arcVertices(arc: Arc): Vertex[] {
  const shares = Math.abs(arc.sweep) > TURN / 2 + NOISE ? [0, 0.5] : [0];
  const bulge = Math.tan(arc.sweep / shares.length / 4);
  return shares.map(share => vertexAt(pointOnArc(arc, arc.start + arc.sweep * share), bulge));
}

/** Approximates a parametric curve with line segments, from the first of `stops` to the last. */
export function sampleCurve(
  getPoint: (parameter: number) => Point,
  stops: number[],
  tolerance: number,
): Path {
  const vertices = [vertexAt(getPoint(stops[0]))];

  function sampleInterval(start: number, end: number, to: Point, depth: number): void {
    const from = vertices[vertices.length - 1];
    const half = (start + end) / 2;
    const middle = getPoint(half);
    // The second bound keeps the area of a very small hole accurate.
    const maxDeviation = Math.min(tolerance, distance(from, to) / 100 + tolerance / 20);
    const isOffChord = (point: Point) => distanceToEdge(from, to, point) > maxDeviation;
    // An S-curve passes through the midpoint of its chord, so a second point is tested too.
    if (depth < MOST_HALVINGS && (isOffChord(middle) || isOffChord(getPoint((start + half) / 2)))) {
      sampleInterval(start, half, middle, depth + 1);
      sampleInterval(half, end, to, depth + 1);
    } else vertices.push(vertexAt(to));
  }

  for (let index = 1; index < stops.length; index++) {
    sampleInterval(stops[index - 1], stops[index], getPoint(stops[index]), 0);
    if (vertices.length > MOST_VERTICES) {
      throw new InputError(`One of its curves has more than ${MOST_VERTICES} points.`);
    }
  }
  return { vertices, closed: false };
}

/** Drops edges of no length, halves arcs of over a half turn, and closes a path whose ends meet. */
export function tidy(path: Path): Path {
  const vertices: Vertex[] = [];
  forEachEdge(path, (from, to) => {
    const chord = distance(from, to);
    const height = (Math.abs(from.bulge) * chord) / 2;
    if (chord < NOISE && height < NOISE) return;
    if (height < NOISE) vertices.push(vertexAt(from));
    else if (Math.abs(from.bulge) <= 1 + NOISE) vertices.push(from);
    else {
      const bulge = partOfBulge(from.bulge, 0.5);
      vertices.push(vertexAt(from, bulge), vertexAt(pointAlong(from, to, 0.5), bulge));
    }
  });
  const [start, end] = endsOf(path);
  const closed = path.closed || (distance(start, end) <= TIGHT && pathLength(path) > 4 * TIGHT);
  if (!closed) vertices.push(vertexAt(end));
  return { vertices, closed };
}

/** A closed path, run the other way round. */
export const reversed = ({ vertices }: Path): Path => ({
  vertices: vertices.map((vertex, at) => vertexAt(vertex, -vertices.at(at - 1)!.bulge)).reverse(),
  closed: true,
});
