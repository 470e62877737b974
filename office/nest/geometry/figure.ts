import {
  arcOf,
  distance,
  edgeLength,
  forEachEdge,
  pointAlong,
  pointOnArc,
  shareOfArc,
} from '@core/drawing/edges';
import { pathLength, signedArea } from '@core/drawing/paths';
import { IN_PLACE, placePath, unplace } from '@core/drawing/placement';
import type { Path, Placement, Point } from '@core/drawing/types';
import { EdgeIndex, LOOSE } from './contours';

const ORIGIN = { x: 0, y: 0 };
/** More than one, since a copy may have a vertex that another lacks, where its lead-in was. */
const CORNERS_TRIED = 3;
const MOST_TURNS_TRIED = 720;

interface Landmark {
  radius: number;
  angle: number;
}

/** The centre of gravity of a path bent from wire, which no choice of vertices changes. */
function centroid(path: Path): Point {
  const sum = { x: 0, y: 0, length: 0 };
  forEachEdge(path, (from, to) => {
    const length = edgeLength(from, to);
    const arc = from.bulge === 0 ? null : arcOf(from, to);
    if (arc) arc.radius *= distance(from, to) / length;
    const { x, y } = arc ? pointOnArc(arc, arc.start + arc.sweep / 2) : pointAlong(from, to, 0.5);
    sum.x += x * length;
    sum.y += y * length;
    sum.length += length;
  });
  return { x: sum.x / sum.length, y: sum.y / sum.length };
}

/** A closed path's vertices, but for those that only split an arc. */
const cornersOf = ({ vertices }: Path) =>
  vertices.filter((vertex, at) => {
    const before = vertices.at(at - 1)!;
    const after = vertices[(at + 1) % vertices.length];
    if (before.bulge * vertex.bulge <= 0) return true;
    return distance(arcOf(before, vertex), arcOf(vertex, after)) > LOOSE;
  });

const outermostFirst = (points: Point[]): Landmark[] =>
  points
    .map(point => ({ radius: distance(ORIGIN, point), angle: Math.atan2(point.y, point.x) }))
    .sort((a, b) => b.radius - a.radius);

/** The distance from the origin to the farthest point of `path`, which may lie inside an arc. */
function computeMaxRadius(path: Path): number {
  let maxRadius = 0;
  forEachEdge(path, (from, to) => {
    maxRadius = Math.max(maxRadius, distance(ORIGIN, from));
    if (from.bulge === 0) return;
    const arc = arcOf(from, to);
    if (shareOfArc(arc, Math.atan2(arc.y, arc.x)) > 1) return;
    maxRadius = Math.max(maxRadius, distance(ORIGIN, arc) + arc.radius);
  });
  return maxRadius;
}

/** Each vertex, and the midpoint of each edge. */
function samplePath(path: Path): Point[] {
  const samples: Point[] = [];
  forEachEdge(path, (from, to) => samples.push(from, pointAlong(from, to, 0.5)));
  return samples;
}

/** An outline with its holes, moved to its own centre so that it can be laid over another. */
export class Figure {
  /** Where its centre was. */
  readonly centre: Point;
  readonly outline: Path;
  readonly holes: Path[];
  /** Of the outline and the holes together. */
  readonly perimeter: number;
  readonly area: number;
  /**
   * Distances from the centre: to the outline's farthest point, then to each hole in ascending
   * order. They are invariant under rotation and reflection, so they rule out look-alikes cheaply.
   */
  readonly radii: number[];
  private index?: EdgeIndex;
  private landmarks?: { holes: Landmark[]; corners: Landmark[] };

  constructor({ outline, holes }: { outline: Path; holes: Path[] }) {
    this.centre = centroid(outline);
    const toOrigin = { ...IN_PLACE, x: -this.centre.x, y: -this.centre.y };
    this.outline = placePath(outline, toOrigin);
    this.holes = holes.map(hole => placePath(hole, toOrigin));
    this.perimeter = this.paths.reduce((sum, path) => sum + pathLength(path), 0);
    this.area = this.paths.reduce((sum, path) => sum + signedArea(path), 0);
    const holeRadii = this.holes.map(hole => distance(ORIGIN, centroid(hole)));
    this.radii = [computeMaxRadius(this.outline), ...holeRadii.sort((a, b) => a - b)];
  }

  /**
   * Returns a placement of this figure that brings all of `other` within `tolerance` of its edges.
   * `onMismatch` gets the sample count of each failed rotation, so that the caller can bound the work.
   */
  findPlacement(
    other: Figure,
    tolerance: number,
    onMismatch?: (sampleCount: number) => void,
  ): Placement | undefined {
    if (this.holes.length !== other.holes.length) return undefined;
    const index = (this.index ??= new EdgeIndex(this.paths));
    const samples = other.paths.flatMap(samplePath);
    // It resumes at the last mismatch: on a near-round shape, one point rules out most rotations.
    let cursor = 0;
    for (const turn of this.turnsOnto(other, tolerance)) {
      let matchCount = 0;
      while (index.touches(unplace(samples[cursor], turn), tolerance)) {
        if (++matchCount === samples.length) return { ...turn, ...other.centre };
        cursor = (cursor + 1) % samples.length;
      }
      onMismatch?.(matchCount + 1);
    }
    return undefined;
  }

  /** Holes come first, since that is where look-alikes differ. */
  private get paths(): Path[] {
    return [...this.holes, this.outline];
  }

  private findLandmarks() {
    return (this.landmarks ??= {
      holes: outermostFirst(this.holes.map(centroid)),
      corners: outermostFirst(this.paths.flatMap(cornersOf)),
    });
  }

  /** Each turn that brings one of this figure's outermost holes or corners onto the other's. */
  private *turnsOnto(other: Figure, tolerance: number): Generator<Placement> {
    yield IN_PLACE;
    const [ours, theirs] = [this.findLandmarks(), other.findLandmarks()];
    const anchors = [
      ...ours.corners.slice(0, CORNERS_TRIED).map(anchor => ({ anchor, among: theirs.corners })),
      ...ours.holes.slice(0, 1).map(anchor => ({ anchor, among: theirs.holes })),
    ];
    for (const mirrored of [false, true]) {
      for (const { anchor, among } of anchors) {
        const from = mirrored ? Math.PI - anchor.angle : anchor.angle;
        const misfit = ({ radius }: Landmark) => Math.abs(radius - anchor.radius);
        const matches = among
          .filter(landmark => misfit(landmark) <= 2 * tolerance)
          .sort((a, b) => misfit(a) - misfit(b));
        for (const { angle } of matches.slice(0, MOST_TURNS_TRIED)) {
          yield { x: 0, y: 0, angle: angle - from, mirrored };
        }
      }
    }
  }
}
