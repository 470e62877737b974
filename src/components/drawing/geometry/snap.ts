import { boxAround, centreOf } from '@core/drawing/boxes';
import {
  arcOf,
  distance,
  forEachEdge,
  nearestShare,
  pointAlong,
  TURN,
  type Arc,
} from '@core/drawing/edges';
import { placePath } from '@core/drawing/placement';
import type { Drawing, Path, Point, Stroke, Vertex } from '@core/drawing/types';
import { cornersOf } from './lens';
import { piecesNear, strokesNear } from './nearby';
import { areaOf, reachable, type Tap } from './pick';

export interface Snap extends Point {
  kind: 'corner' | 'centre' | 'edge' | 'free';
  /** Set on the centre of a full circle. */
  diameter?: number;
}

/** A gentler change of direction is one of the chords that stand for a curve. */
const LEAST_CORNER = TURN / 20;
/** The centre of a flatter arc is nowhere that anyone measures to. */
const MIN_ARC_SWEEP = TURN / 8;
const MIN_POLYGON_VERTICES = 12;
/** In mm: the precision of the drawing format. */
const CONCENTRIC_TOLERANCE = 0.05;

const snapOf = (kind: Snap['kind'], { x, y }: Point): Snap => ({ kind, x, y });
const heading = (from: Point, to: Point) => Math.atan2(to.y - from.y, to.x - from.x);

function isCorner(before: Vertex, vertex: Vertex, after: Vertex): boolean {
  const arriving = heading(before, vertex) + 2 * Math.atan(before.bulge);
  const leaving = heading(vertex, after) - 2 * Math.atan(vertex.bulge);
  return Math.cos(leaving - arriving) < Math.cos(LEAST_CORNER);
}

function cornersOn({ vertices, closed }: Path): Snap[] {
  const last = vertices.length - 1;
  const corners = vertices.filter((vertex, at) => {
    if (!closed && (at === 0 || at === last)) return true;
    return isCorner(vertices[at - 1] ?? vertices[last], vertex, vertices[at + 1] ?? vertices[0]);
  });
  return corners.map(corner => snapOf('corner', corner));
}

function findCentres(path: Path): Snap[] {
  const { vertices, closed } = path;
  const arcs: Arc[] = [];
  forEachEdge(path, (from, to) => {
    if (from.bulge !== 0) arcs.push(arcOf(from, to));
  });

  const isCircle =
    closed &&
    arcs.length === vertices.length &&
    arcs.every(arc => distance(arc, arcs[0]) < CONCENTRIC_TOLERANCE);
  if (isCircle) return [{ ...snapOf('centre', arcs[0]), diameter: 2 * arcs[0].radius }];

  const centres: Point[] = arcs.filter(({ sweep }) => Math.abs(sweep) >= MIN_ARC_SWEEP);
  // Some CAM systems export a round hole as a polygon. It has a centre, but no exact diameter.
  if (closed && vertices.length >= MIN_POLYGON_VERTICES) {
    const centre = centreOf(boxAround(vertices));
    const radius = distance(centre, vertices[0]);
    const isRound = vertices.every(
      vertex => Math.abs(distance(centre, vertex) / radius - 1) < 0.03,
    );
    if (isRound) centres.push(centre);
  }
  return centres.map(centre => snapOf('centre', centre));
}

function nearestOnEdges(path: Path, point: Point): Snap[] {
  const nearest: Snap[] = [];
  forEachEdge(path, (from, to) => {
    nearest.push(snapOf('edge', pointAlong(from, to, nearestShare(from, to, point))));
  });
  return nearest;
}

function pathsNear(tap: Tap, drawing: Drawing, lines: Stroke[][]): Path[] {
  const { plate, shapes, paths } = drawing;
  const area = areaOf(tap);
  const near = [
    ...piecesNear(area, drawing).flatMap(piece => {
      const { outline, holes } = shapes[piece.shape];
      return [outline, ...holes].map(path => placePath(path, piece));
    }),
    ...lines
      .flatMap(strokes => strokesNear(area, drawing, strokes))
      .map(stroke => placePath(paths[stroke.path], stroke)),
  ];
  if (!plate) return near;
  const vertices = cornersOf(plate).map(corner => ({ ...corner, bulge: 0 }));
  return [...near, { vertices, closed: true }];
}

/**
 * The nearest corner or centre in reach, else the nearest point of an edge, else the tapped place.
 * `lines` are the layers of strokes that are on show.
 */
export function snapAt(tap: Tap, drawing: Drawing, lines: Stroke[][]): Snap {
  const paths = pathsNear(tap, drawing, lines);
  function nearestOf(snaps: Snap[]): Snap | undefined {
    const candidates = snaps.map(snap => ({ snap, gap: distance(snap, tap) }));
    return reachable(candidates, tap)[0]?.snap;
  }
  return (
    nearestOf([...paths.flatMap(cornersOn), ...paths.flatMap(findCentres)]) ??
    nearestOf(paths.flatMap(path => nearestOnEdges(path, tap))) ??
    snapOf('free', tap)
  );
}
