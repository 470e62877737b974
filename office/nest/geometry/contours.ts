import { unionOf } from '@core/drawing/boxes';
import { crossesRay, distanceToEdge, forEachEdge } from '@core/drawing/edges';
import { pathBounds } from '@core/drawing/paths';
import type { Path, Point, Vertex } from '@core/drawing/types';
import { BoxIndex } from './boxIndex';

/** Ends this close, in mm, are one point. */
export const TIGHT = 0.01;
/** Ends that are still open after that are joined across this much. */
export const LOOSE = 0.1;

/** A path, with the name of the block or the program comment that it came under. */
export interface Contour extends Path {
  name?: string;
}

export interface Edge {
  from: Vertex;
  to: Point;
  contour: Contour;
}

export function edgesOf(contours: Contour[]): Edge[] {
  const edges: Edge[] = [];
  for (const contour of contours) {
    forEachEdge(contour, (from, to) => edges.push({ from, to, contour }));
  }
  return edges;
}

export const vertexAt = ({ x, y }: Point, bulge = 0): Vertex => ({ x, y, bulge });
export const endsOf = ({ vertices }: Path) => [vertices[0], vertices[vertices.length - 1]] as const;
export const boundsOf = (paths: Path[]) => unionOf(paths.map(pathBounds));
export const isClosed = (path: Path) => path.closed;
export const isOpen = (path: Path) => !path.closed;

export const edgeBounds = ({ from, to }: Edge) =>
  pathBounds({ vertices: [from, vertexAt(to)], closed: false });

export class EdgeIndex extends BoxIndex<Edge> {
  constructor(contours: Contour[]) {
    super(edgesOf(contours), edgeBounds);
  }

  passing(point: Point, reach: number): Edge[] {
    return this.around(point, reach).filter(
      ({ from, to }) => distanceToEdge(from, to, point) <= reach,
    );
  }

  touches(point: Point, reach: number): boolean {
    return this.passing(point, reach).length > 0;
  }

  /** Whether the point is inside an odd number of the contours, which must be closed. */
  encloses(point: Point): boolean {
    const ray = { minX: point.x, minY: point.y, maxX: Infinity, maxY: point.y };
    const crossed = this.overlapping(ray).filter(({ from, to }) => crossesRay(from, to, point));
    return crossed.length % 2 === 1;
  }
}
