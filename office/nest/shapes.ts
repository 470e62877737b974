import { IN_PLACE } from '@core/drawing/placement';
import type { Placement } from '@core/drawing/types';
import { LIMITS } from '@core/fields';
import { Figure } from './geometry/figure';
import type { FoundPiece } from './nest';

/** Within this, in mm, two pieces are drawn with one shape. */
export const SAME_SHAPE = 0.015;
/** Within this they are the same part, rounded differently. */
const SAME_PART = 0.2;

/** A piece, as a placed copy of the first piece of its shape. */
export interface GroupedPiece extends FoundPiece {
  shape: Figure;
  placement: Placement;
  /** The first shape that is the same part as this one. */
  kind: Figure;
}

/** A necessary condition for two figures to match, and far cheaper than `placeOver`. */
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

  constructor(private readonly tolerance: number) {}

  findOrAddShape(figure: Figure): { shape: Figure; placement: Placement } {
    // A bucket spans 0.5% + 2 mm of perimeter, which is more than two copies differ by.
    const key = Math.round(Math.log(figure.perimeter + 400) * 200);
    for (const candidateKey of [key, key - 1, key + 1]) {
      for (const shape of this.buckets.get(candidateKey) ?? []) {
        if (!haveSameInvariants(shape, figure, this.tolerance)) continue;
        const placement = shape.placeOver(figure, this.tolerance);
        if (placement) return { shape, placement };
      }
    }
    const bucket = this.buckets.get(key) ?? [];
    if (bucket.length <= LIMITS.partNosPerJob) this.buckets.set(key, [...bucket, figure]);
    return { shape: figure, placement: { ...IN_PLACE, ...figure.centre } };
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

/** Whether no edge of either figure is further than `tolerance` from the other's. */
export function areAlike(a: Figure, b: Figure, tolerance: number): boolean {
  const reach = Math.max(tolerance, SAME_PART);
  return a === b || Boolean(a.placeOver(b, reach) && b.placeOver(a, reach));
}
