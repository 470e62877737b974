import type { Spline } from 'dxf';
import { distance } from '@core/drawing/edges';
import type { Path, Point } from '@core/drawing/types';
import { InputError } from '../../csv';
import { sampleCurve } from '../geometry/curves';

const HIGHEST_DEGREE = 11;

/** Both kinds of curve take their span's number plus a share of that span. */
function spanAt(t: number, spans: number): [span: number, share: number] {
  const span = Math.min(Math.floor(t), spans - 1);
  return [span, t - span];
}

const countTo = (last: number) => Array.from({ length: last + 1 }, (_, at) => at);

/** De Boor's algorithm, with weights. */
function byControlPoints({ controlPoints, knots, weights, degree }: Spline, tolerance: number) {
  const spans = [...controlPoints.keys()].filter(at => at >= degree && knots[at + 1] > knots[at]);
  const hasItsKnots = spans.length > 0 && knots.length === controlPoints.length + degree + 1;
  if (!hasItsKnots || degree < 1 || degree > HIGHEST_DEGREE) {
    throw new InputError('A SPLINE is damaged: its knots do not match its points.');
  }

  function pointAt(t: number): Point {
    const [at, share] = spanAt(t, spans.length);
    const span = spans[at];
    const knot = knots[span] + (knots[span + 1] - knots[span]) * share;
    const first = span - degree;
    const points = controlPoints.slice(first, span + 1).map(({ x, y }, offset) => {
      const weight = weights?.[first + offset] ?? 1;
      return { x: x * weight, y: y * weight, weight };
    });
    for (let level = 1; level <= degree; level++) {
      for (let offset = degree; offset >= level; offset--) {
        const [low, high] = [knots[first + offset], knots[span + 1 + offset - level]];
        const back = (high - knot) / (high - low);
        const [point, before] = [points[offset], points[offset - 1]];
        point.x += (before.x - point.x) * back;
        point.y += (before.y - point.y) * back;
        point.weight += (before.weight - point.weight) * back;
      }
    }
    const { x, y, weight } = points[degree];
    return { x: x / weight, y: y / weight };
  }
  return sampleCurve(pointAt, countTo(spans.length), tolerance);
}

/** The natural cubic spline through values that lie `steps` apart. */
function cubicThrough(values: number[], steps: number[]): (t: number) => number {
  const slope = (at: number) => (values[at + 1] - values[at]) / steps[at];
  const bends = values.map(() => 0);
  const carried = values.map(() => 0);
  for (let at = 1; at < steps.length; at++) {
    const pivot = 2 * (steps[at - 1] + steps[at]) - steps[at - 1] * carried[at - 1];
    carried[at] = steps[at] / pivot;
    bends[at] = (6 * (slope(at) - slope(at - 1)) - steps[at - 1] * bends[at - 1]) / pivot;
  }
  for (let at = steps.length - 1; at > 0; at--) bends[at] -= carried[at] * bends[at + 1];

  return t => {
    const [at, share] = spanAt(t, steps.length);
    const rest = 1 - share;
    const bow = (rest ** 3 - rest) * bends[at] + (share ** 3 - share) * bends[at + 1];
    return rest * values[at] + share * values[at + 1] + (bow * steps[at] ** 2) / 6;
  };
}

/** Spaced by chord length, as CAD draws it. A closed one is the middle of three laps. */
function byFitPoints({ controlPoints, closed }: Spline, tolerance: number): Path | undefined {
  const lap = (closed ? [...controlPoints, ...controlPoints.slice(0, 1)] : controlPoints).filter(
    (point, at, all) => at === 0 || distance(point, all[at - 1]) !== 0,
  );
  if (lap.length < 2) return undefined;
  const points = closed ? [...lap, ...lap.slice(1), ...lap.slice(1)] : lap;
  const steps = points.slice(1).map((point, before) => distance(points[before], point));
  const [x, y] = (['x', 'y'] as const).map(axis =>
    cubicThrough(
      points.map(point => point[axis]),
      steps,
    ),
  );
  const stops = countTo(lap.length - 1).map(at => (closed ? at + lap.length - 1 : at));
  return sampleCurve(t => ({ x: x(t), y: y(t) }), stops, tolerance);
}

/** A spline with no knots holds fit points, which it passes through. */
export const splinePath = (spline: Spline, tolerance: number) =>
  spline.knots.length > 0 ? byControlPoints(spline, tolerance) : byFitPoints(spline, tolerance);
