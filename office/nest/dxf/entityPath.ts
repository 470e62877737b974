import type { Ellipse, Entity, Polyline, Round } from 'dxf';
import { pointOnArc, TURN } from '@core/drawing/edges';
import type { Path } from '@core/drawing/types';
import { InputError } from '../../csv';
import { vertexAt } from '../geometry/contours';
import { arcVertices, sampleCurve } from '../geometry/curves';
import { splinePath } from './splines';
import { inOwnPlane, toleranceBefore, transformPath, type Transform } from './transform';

/** Files round a full turn to as few as four decimals, up or down. */
const ROUNDING = 1e-4;
/** The sine of the largest angle between an entity's plane and the XY plane. */
const MAX_TILT = 1e-3;

function sweepOf({ startAngle = 0, endAngle = TURN }: Round | Ellipse): number {
  const turned = endAngle - startAngle;
  if (Math.abs(Math.abs(turned) - TURN) < ROUNDING) return TURN;
  return turned - Math.floor(turned / TURN) * TURN;
}

function roundPath(round: Round): Path {
  const { x, y, r: radius, startAngle: start = 0 } = round;
  const arc = { x, y, radius, start, sweep: sweepOf(round) };
  const end = vertexAt(pointOnArc(arc, start + arc.sweep));
  return { vertices: [...arcVertices(arc), end], closed: false };
}

function ellipsePath(ellipse: Ellipse, tolerance: number): Path {
  const { x, y, majorX, majorY, startAngle = 0, extrusionZ = 1 } = ellipse;
  const ratio = extrusionZ < 0 ? -ellipse.axisRatio : ellipse.axisRatio;
  const pointAt = (angle: number) => ({
    x: x + majorX * Math.cos(angle) - majorY * ratio * Math.sin(angle),
    y: y + majorY * Math.cos(angle) + majorX * ratio * Math.sin(angle),
  });
  const sweep = sweepOf(ellipse) || TURN;
  const stops = [0, 0.25, 0.5, 0.75, 1].map(share => startAngle + sweep * share);
  return sampleCurve(pointAt, stops, tolerance);
}

const polylinePath = ({ vertices, closed = false }: Polyline): Path => ({
  vertices: vertices.map(vertex => vertexAt(vertex, vertex.bulge)),
  closed,
});

/** A tilted entity's coordinates are in its own plane, so reading them as X and Y would misplace it. */
function transformPlanarPath(path: Path, entity: Round | Polyline, transform: Transform): Path {
  const { type, extrusionX = 0, extrusionY = 0 } = entity;
  if (Math.hypot(extrusionX, extrusionY) > MAX_TILT) {
    throw new InputError(`A ${type} does not lie flat. Export the drawing in 2D, from above.`);
  }
  return transformPath(path, inOwnPlane(transform, entity));
}

/** Returns undefined for an entity that draws no curve. */
export function getEntityPath(entity: Entity, transform: Transform): Path | undefined {
  switch (entity.type) {
    case 'LINE': {
      const vertices = [vertexAt(entity.start), vertexAt(entity.end)];
      return transformPath({ vertices, closed: false }, transform);
    }
    case 'ARC':
    case 'CIRCLE':
      return transformPlanarPath(roundPath(entity), entity, transform);
    case 'LWPOLYLINE':
    case 'POLYLINE':
      if (entity.polygonMesh || entity.polyfaceMesh || entity.vertices.length < 2) return undefined;
      return transformPlanarPath(polylinePath(entity), entity, transform);
    case 'ELLIPSE':
      return transformPath(ellipsePath(entity, toleranceBefore(transform)), transform);
    case 'SPLINE': {
      const path = splinePath(entity, toleranceBefore(transform));
      return path && transformPath(path, transform);
    }
    default:
      return undefined;
  }
}
