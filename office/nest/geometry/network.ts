import { boxAround } from '@core/drawing/boxes';
import { distance } from '@core/drawing/edges';
import type { Point } from '@core/drawing/types';
import { BoxIndex, tooTangled } from './boxIndex';
import { LOOSE, type Edge } from './contours';

const MOST_WAYS_AT_A_JOINT = 1_000;

/** A point where edges end, with the ways that lead from it. */
export interface Joint extends Point {
  ways: Way[];
}

/** An edge, however often it was drawn. */
interface Line {
  name?: string;
  /** Its place in the file. */
  order: number;
  copies: number;
}

/** One direction of a line. */
export class Way {
  readonly back: Way;
  /** The sharpest left turn at its end. */
  next: Way = this;

  constructor(
    public from: Joint,
    to: Joint,
    readonly bulge: number,
    readonly line: Line,
    back?: Way,
  ) {
    this.back = back ?? new Way(to, from, -bulge, line, this);
    from.ways.push(this);
  }

  get to(): Joint {
    return this.back.from;
  }
}

/** One joint for each point. Points within `reach` of each other share theirs. */
function jointsAt(points: Point[], reach: number): Joint[] {
  const index = new BoxIndex([...points.keys()], at => boxAround([points[at]]));
  const joints = new Array<Joint>(points.length);
  points.forEach(({ x, y }, at) => {
    if (joints[at]) return;
    const joint = { x, y, ways: [] };
    for (const near of index.around(joint, reach)) joints[near] ??= joint;
  });
  return joints;
}

/** Joins ends that are still open to each other, the nearest first. */
function closeGaps(joints: Joint[]): void {
  const ends = joints.filter(joint => joint.ways.length === 1);
  if (ends.length < 2) return;
  const index = new BoxIndex(ends, end => boxAround([end]));
  const gaps = ends
    .flatMap(a => index.around(a, LOOSE).map(b => ({ a, b, width: distance(a, b) })))
    .filter(({ a, b, width }) => a !== b && width <= LOOSE)
    .sort((first, second) => first.width - second.width);
  for (const { a, b } of gaps) {
    if (a.ways.length !== 1 || b.ways.length !== 1 || a.ways[0].to === b) continue;
    const [way] = b.ways.splice(0);
    way.from = a;
    a.ways.push(way);
  }
}

/** Connects edges at their ends, in whatever order and direction they come. */
export function connect(edges: Edge[], reach: number): Joint[] {
  const points: Point[] = [];
  for (const { from, to } of edges) points.push(from, to);
  const ends = jointsAt(points, reach);

  edges.forEach(({ from: { bulge }, contour }, order) => {
    const from = ends[2 * order];
    const to = ends[2 * order + 1];
    if (from === to) return;
    if (from.ways.length > MOST_WAYS_AT_A_JOINT) throw tooTangled();
    const isSame = (way: Way) =>
      way.to === to && (Math.abs(way.bulge - bulge) * distance(from, to)) / 2 <= reach;
    const way =
      from.ways.find(isSame) ?? new Way(from, to, bulge, { name: contour.name, order, copies: 0 });
    way.line.copies++;
  });

  const joints = [...new Set(ends)];
  closeGaps(joints);
  return joints;
}
