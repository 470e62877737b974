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

/** Finds the earlier figure that a new one is a moved, turned or flipped copy of. */
class Originals {
  private readonly shelves = new Map<number, Figure[]>();

  constructor(private readonly tolerance: number) {}

  of(figure: Figure): { shape: Figure; placement: Placement } {
    const { perimeter, area } = figure;
    // Each shelf holds perimeters within 0.5% and 2 mm, which is more than copies differ by.
    const shelf = Math.round(Math.log(perimeter + 400) * 200);
    for (const near of [shelf, shelf - 1, shelf + 1]) {
      for (const shape of this.shelves.get(near) ?? []) {
        if (Math.abs(shape.area - area) > perimeter * this.tolerance) continue;
        if (Math.abs(shape.perimeter - perimeter) > perimeter / 1000 + 8 * this.tolerance) continue;
        const placement = shape.placeOver(figure, this.tolerance);
        if (placement) return { shape, placement };
      }
    }
    const others = this.shelves.get(shelf) ?? [];
    if (others.length <= LIMITS.partNosPerJob) this.shelves.set(shelf, [...others, figure]);
    return { shape: figure, placement: { ...IN_PLACE, ...figure.centre } };
  }
}

export function groupShapes(pieces: FoundPiece[]): GroupedPiece[] {
  const shapes = new Originals(SAME_SHAPE);
  const kinds = new Originals(SAME_PART);
  const kindOf = new Map<Figure, Figure>();
  return pieces.map(piece => {
    const { shape, placement } = shapes.of(new Figure(piece));
    const kind = kindOf.get(shape) ?? kinds.of(shape).shape;
    kindOf.set(shape, kind);
    return { ...piece, shape, placement, kind };
  });
}

/** Whether no edge of either figure is further than `tolerance` from the other's. */
export function areAlike(a: Figure, b: Figure, tolerance: number): boolean {
  const reach = Math.max(tolerance, SAME_PART);
  return a === b || Boolean(a.placeOver(b, reach) && b.placeOver(a, reach));
}
