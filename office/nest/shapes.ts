import { pathLength, signedArea } from '@core/drawing/paths';
import { IN_PLACE } from '@core/drawing/placement';
import type { Placement } from '@core/drawing/types';
import { LIMITS } from '@core/fields';
import { InputError } from '../csv';
import { Figure } from './geometry/figure';
import { squareUp } from './geometry/squareUp';
import type { FoundPiece } from './nest';

/** Within this, in mm, two pieces are drawn with one shape. */
export const SAME_SHAPE = 0.015;
/** Within this they are the same part, rounded differently. */
const SAME_PART = 0.2;
/** A polygon that approximates a circle has thousands of candidate rotations per comparison. */
const MAX_FAILED_SAMPLES = 20_000_000;
/** The accuracy of a stored drawing. */
const DRAWING_TOLERANCE_MM = 0.05;

/** A piece, as a placed copy of the first piece of its shape. */
export interface GroupedPiece extends FoundPiece {
  shape: Figure;
  placement: Placement;
  /** The first shape that is the same part as this one. */
  kind: Figure;
}

/** A necessary condition for two figures to match, and far cheaper than `findPlacement`. */
function haveSameInvariants(a: Figure, b: Figure, tolerance: number): boolean {
  return (
    a.holes.length === b.holes.length &&
    Math.abs(a.area - b.area) <= b.perimeter * tolerance &&
    Math.abs(a.perimeter - b.perimeter) <= b.perimeter / 1000 + 8 * tolerance &&
    a.radii.every((radius, index) => Math.abs(radius - b.radii[index]) <= 2 * tolerance)
  );
}

/** Holds each distinct shape once, up to translation, rotation and reflection. */
class ShapeIndex {
  private readonly buckets = new Map<number, Figure[]>();
  private failedSampleCount = 0;

  constructor(private readonly tolerance: number) {}

  findOrAddShape(figure: Figure): { shape: Figure; placement: Placement } {
    // A bucket spans 0.5% + 2 mm of perimeter, which is more than two copies differ by.
    const key = Math.round(Math.log(figure.perimeter + 400) * 200);
    for (const candidateKey of [key, key - 1, key + 1]) {
      for (const shape of this.buckets.get(candidateKey) ?? []) {
        if (!haveSameInvariants(shape, figure, this.tolerance)) continue;
        const placement = shape.findPlacement(figure, this.tolerance, count =>
          this.addFailedSamples(count),
        );
        if (placement) return { shape, placement };
      }
    }
    const bucket = this.buckets.get(key) ?? [];
    if (bucket.length <= LIMITS.partNosPerJob) this.buckets.set(key, [...bucket, figure]);
    return { shape: figure, placement: { ...IN_PLACE, ...figure.centre } };
  }

  private addFailedSamples(count: number): void {
    this.failedSampleCount += count;
    if (this.failedSampleCount <= MAX_FAILED_SAMPLES) return;
    throw new InputError(
      'Too many near-round shapes are almost equal to tell them apart. Export their curves as arcs.',
    );
  }
}

export function groupShapes(pieces: FoundPiece[]): GroupedPiece[] {
  const shapes = new ShapeIndex(SAME_SHAPE);
  const kinds = new ShapeIndex(SAME_PART);
  const kindByShape = new Map<Figure, Figure>();
  return pieces.map(piece => {
    const { shape, placement } = shapes.findOrAddShape(new Figure(piece));
    const kind = kindByShape.get(shape) ?? kinds.findOrAddShape(shape).shape;
    kindByShape.set(shape, kind);
    return { ...piece, shape, placement, kind };
  });
}

const sortHolesByArea = ({ holes }: Figure) =>
  holes.toSorted((a, b) => signedArea(a) - signedArea(b));

/** For a round hole, twice the area difference over the perimeter is the difference in diameter. */
function haveSameHoleSizes(a: Figure, b: Figure, tolerance: number): boolean {
  const otherHoles = sortHolesByArea(b);
  return sortHolesByArea(a).every((hole, index) => {
    const areaDifference = Math.abs(signedArea(hole) - signedArea(otherHoles[index]));
    const meanPerimeter = (pathLength(hole) + pathLength(otherHoles[index])) / 2;
    return (2 * areaDifference) / meanPerimeter <= tolerance;
  });
}

/** Whether edge positions, overall size and hole sizes all differ by at most `kerf`. */
export function matchesWithinKerf(a: Figure, b: Figure, kerf: number): boolean {
  const matchesWithin = (maxDistance: number) =>
    Boolean(a.findPlacement(b, maxDistance) && b.findPlacement(a, maxDistance));
  if (matchesWithin(SAME_PART)) return true;

  // Opposite edges may each be off by `tolerance`, so the sizes need a check of their own.
  const tolerance = kerf + DRAWING_TOLERANCE_MM;
  const [sizeA, sizeB] = [squareUp(a.outline), squareUp(b.outline)];
  return (
    matchesWithin(tolerance) &&
    Math.abs(sizeA.length - sizeB.length) <= tolerance &&
    Math.abs(sizeA.width - sizeB.width) <= tolerance &&
    haveSameHoleSizes(a, b, tolerance)
  );
}
