import { IN_PLACE, place, unplace } from '@core/drawing/placement';
import type { Placement, Point, Vertex } from '@core/drawing/types';
import { vertexAt, type Contour } from '../geometry/contours';
import { tidy } from '../geometry/curves';
import { FARTHEST_MM, MOST_VERTICES } from '../nest';
import { Undrawable } from './Undrawable';

/** How the program's coordinates lie on the table: shifted, then scaled, then placed. */
export interface Frame extends Placement {
  shift: Point;
  scale: number;
}

export type Tool = 'torch' | 'marker';

/** The cutting head, and the paths that it leaves behind. It is moved in the program's frame. */
export class Head {
  readonly paths: Record<Tool, Contour[]> = { torch: [], marker: [] };
  /** NaN after a move to somewhere that only the machine knows. */
  position: Point = { x: 0, y: 0 };
  frame: Frame = { ...IN_PLACE, shift: { x: 0, y: 0 }, scale: 1 };
  hasMoved = false;
  partName?: string;
  tool: Tool | null = null;
  private path: Contour | null = null;
  private isPiercing = false;
  private vertexCount = 0;

  get isCutting(): boolean {
    return this.path !== null;
  }

  switchOn(tool: Tool): void {
    if (tool === this.tool) return;
    this.switchOff();
    this.tool = tool;
    this.isPiercing = true;
  }

  switchOff(): void {
    // On and off with no move between is a pierced hole, or a centre mark.
    if (this.isPiercing) this.feed([vertexAt(this.position)], this.position);
    this.endPath();
    this.tool = null;
  }

  travel(to: Point): void {
    if (to.x !== this.position.x || to.y !== this.position.y) this.endPath();
    this.arrive(to);
  }

  /** `vertices` start at the head's position, and lead to `to`. */
  feed(vertices: Vertex[], to: Point): void {
    if (this.tool) {
      this.path ??= { vertices: [], closed: false, name: this.partName };
      for (const vertex of vertices) this.path.vertices.push(this.onTable(vertex));
    }
    this.arrive(to);
  }

  /** The head stays where it is, under other coordinates. */
  reframe(change: Partial<Frame>): void {
    const onTable = this.toTable(this.position);
    this.frame = { ...this.frame, ...change };
    const { shift, scale } = this.frame;
    const { x, y } = unplace(onTable, this.frame);
    this.position = { x: x / scale - shift.x, y: y / scale - shift.y };
  }

  private arrive(at: Point): void {
    this.position = at;
    this.hasMoved = true;
    this.isPiercing = false;
  }

  private endPath(): void {
    if (!this.path || !this.tool) return;
    const end = this.onTable(vertexAt(this.position));
    this.path.vertices.push(end);
    const { vertices, closed } = tidy(this.path);
    if (closed || vertices.length === 1) vertices.push(vertexAt(end));
    this.paths[this.tool].push({ vertices, closed: false, name: this.path.name });
    this.path = null;
  }

  private toTable({ x, y }: Point): Point {
    const { shift, scale } = this.frame;
    return place({ x: (x + shift.x) * scale, y: (y + shift.y) * scale }, this.frame);
  }

  private onTable(vertex: Vertex): Vertex {
    const point = this.toTable(vertex);
    if (!(Math.abs(point.x) + Math.abs(point.y) + Math.abs(vertex.bulge) < FARTHEST_MM)) {
      throw new Undrawable('it cuts at a place that only the machine knows.');
    }
    if (++this.vertexCount > MOST_VERTICES) {
      throw new Undrawable(`the path has more than ${MOST_VERTICES} moves.`);
    }
    return vertexAt(point, this.frame.mirrored ? -vertex.bulge : vertex.bulge);
  }
}
