import { grownBy } from '@core/drawing/boxes';
import {
  arcOf,
  distance,
  distanceToEdge,
  nearestShare,
  pointAlong,
  sideOf,
  type Arc,
} from '@core/drawing/edges';
import type { Point } from '@core/drawing/types';
import { edgeBounds, EdgeIndex, edgesOf, vertexAt, type Contour, type Edge } from './contours';
import { partOfBulge } from './curves';

const ON_EDGE = 1e-6;
const SHORTEST_OVERLAP = 0.5;

const along = (a: Point, b: Point, share: number) => pointAlong(vertexAt(a), b, share);

function lineWithCircle(a: Point, b: Point, circle: Arc): Point[] {
  const length = distance(a, b);
  const foot = ((circle.x - a.x) * (b.x - a.x) + (circle.y - a.y) * (b.y - a.y)) / length;
  const halfChord = Math.sqrt(circle.radius ** 2 - (sideOf(a, b, circle) / length) ** 2);
  return [along(a, b, (foot - halfChord) / length), along(a, b, (foot + halfChord) / length)];
}

function circleWithCircle(a: Arc, b: Arc): Point[] {
  const foot = along(a, b, 0.5 + (a.radius ** 2 - b.radius ** 2) / (2 * distance(a, b) ** 2));
  return lineWithCircle(foot, { x: foot.x - (b.y - a.y), y: foot.y + (b.x - a.x) }, a);
}

/** Where the whole lines or circles of two edges cross. Where they do not, the points are NaN. */
function carrierCrossings(a: Edge, b: Edge): Point[] {
  if (a.from.bulge && b.from.bulge)
    return circleWithCircle(arcOf(a.from, a.to), arcOf(b.from, b.to));
  if (a.from.bulge) return lineWithCircle(b.from, b.to, arcOf(a.from, a.to));
  if (b.from.bulge) return lineWithCircle(a.from, a.to, arcOf(b.from, b.to));
  const side = sideOf(b.from, b.to, a.from);
  return [along(a.from, a.to, side / (side - sideOf(b.from, b.to, a.to)))];
}

const passes = ({ from, to }: Edge, point: Point, reach: number) =>
  distanceToEdge(from, to, point) <= reach;

/** Where another edge crosses this one, or ends on it. */
export function meetings(edge: Edge, other: Edge, reach: number): Point[] {
  const crossings = carrierCrossings(edge, other).filter(
    point => passes(edge, point, ON_EDGE) && passes(other, point, ON_EDGE),
  );
  return crossings.concat([other.from, other.to].filter(end => passes(edge, end, reach)));
}

function splitAt({ from, to, contour }: Edge, points: Point[], reach: number): Edge[] {
  const stops = points
    .filter(point => distance(point, from) > reach && distance(point, to) > reach)
    .map(point => ({ point, share: nearestShare(from, to, point) }))
    .sort((a, b) => a.share - b.share);
  let last: (typeof stops)[number] = { point: from, share: 0 };
  return [...stops, { point: to, share: 1 }].map(stop => {
    const start = vertexAt(last.point, partOfBulge(from.bulge, stop.share - last.share));
    last = stop;
    return { from: start, to: stop.point, contour };
  });
}

/** Where another edge that runs along this one ends. */
export function overlaps(edge: Edge, { from, to }: Edge, reach: number): Point[] {
  const inset = Math.min(0.5, SHORTEST_OVERLAP / distance(from, to));
  return [from, to].filter(
    end =>
      passes(edge, end, reach) &&
      passes(edge, pointAlong(from, to, end === from ? inset : 1 - inset), reach),
  );
}

/** The contours' edges, each split at the points where it meets or overlaps the others. */
export function splitEdges(contours: Contour[], pointsOf: typeof meetings, reach: number): Edge[] {
  const index = new EdgeIndex(contours);
  return edgesOf(contours).flatMap(edge => {
    const points: Point[] = [];
    for (const other of index.overlapping(grownBy(edgeBounds(edge), reach))) {
      if (other.from !== edge.from) points.push(...pointsOf(edge, other, reach));
    }
    return splitAt(edge, points, reach);
  });
}
