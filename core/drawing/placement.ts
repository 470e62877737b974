import type { Path, Placement, Point } from './types';

export const IN_PLACE: Placement = { x: 0, y: 0, angle: 0, mirrored: false };

/** From a shape's own frame to the plate's. */
export function place(point: Point, { x, y, angle, mirrored }: Placement): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const across = mirrored ? -point.x : point.x;
  return { x: x + across * cos - point.y * sin, y: y + across * sin + point.y * cos };
}

/** From the plate's frame to a shape's own. */
export function unplace(point: Point, { x, y, angle, mirrored }: Placement): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const dx = point.x - x;
  const dy = point.y - y;
  const across = dx * cos + dy * sin;
  return { x: mirrored ? -across : across, y: dy * cos - dx * sin };
}

export function placePath({ vertices, closed }: Path, placement: Placement): Path {
  return {
    closed,
    vertices: vertices.map(vertex => {
      const { x, y } = place(vertex, placement);
      return { x, y, bulge: placement.mirrored ? -vertex.bulge : vertex.bulge };
    }),
  };
}
