import type { Common } from 'dxf';
import { flatten, pathLength } from '@core/drawing/paths';
import type { Path, Point } from '@core/drawing/types';
import { vertexAt } from '../geometry/contours';

/** How far, in mm, the short lines that stand for a curve may stray from it. */
const CURVE_TOLERANCE = 0.004;

/** An affine map, as SVG writes it: x' = ax + cy + e and y' = bx + dy + f. */
export type Transform = [a: number, b: number, c: number, d: number, e: number, f: number];

export const scaling = (x: number, y = x): Transform => [x, 0, 0, y, 0, 0];
export const moving = (x: number, y: number): Transform => [1, 0, 0, 1, x, y];

export function turning(degrees: number): Transform {
  const angle = (degrees * Math.PI) / 180;
  return [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), 0, 0];
}

export const apply = ([a, b, c, d, e, f]: Transform, { x, y }: Point): Point => ({
  x: a * x + c * y + e,
  y: b * x + d * y + f,
});

/** The last is applied first. */
export const compose = (...transforms: Transform[]) =>
  transforms.reduce(([a, b, c, d, e, f], [g, h, i, j, k, l]) => [
    a * g + c * h,
    b * g + d * h,
    a * i + c * j,
    b * i + d * j,
    a * k + c * l + e,
    b * k + d * l + f,
  ]);

/** Arcs, flat polylines, texts and inserts lie in a plane of their own, which may face down. */
export const inOwnPlane = (transform: Transform, { extrusionZ = 1 }: Common) =>
  extrusionZ < 0 ? compose(transform, scaling(-1, 1)) : transform;

/** The tolerance for curves, in the units that the transform starts from. */
export const toleranceBefore = ([a, b, c, d]: Transform) =>
  CURVE_TOLERANCE / Math.max(Math.hypot(a, b), Math.hypot(c, d));

export function transformPath(path: Path, transform: Transform): Path {
  const [a, b, c, d] = transform;
  const hand = Math.sign(a * d - b * c);
  const keepsArcs =
    Math.abs(a - hand * d) + Math.abs(b + hand * c) < 1e-7 * (Math.abs(a) + Math.abs(b));
  const vertices = keepsArcs
    ? path.vertices.map(vertex => vertexAt(apply(transform, vertex), hand * vertex.bulge))
    : flatten(path, Math.max(toleranceBefore(transform), pathLength(path) * 1e-8)).map(point =>
        vertexAt(apply(transform, point)),
      );
  return { vertices, closed: path.closed };
}
