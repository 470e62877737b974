import { heightOf, widthOf } from '@core/drawing/boxes';
import type { Box } from '@core/drawing/types';
import { InputError } from '../csv';
import { piecesBounds } from '../nest/combine';
import { describeSize, fitsOn, MM_PER_UNIT, sizeOf, type Nest, type PlateSize } from '../nest/nest';

export const scaled = ({ length, width }: PlateSize, by: number): PlateSize => ({
  length: length * by,
  width: width * by,
});

export function checkFit(nest: Nest, plate: PlateSize, slack: number): void {
  if (nest.pieces.length === 0) {
    throw new InputError(['No closed outline was found.', ...nest.warnings].join(' '));
  }
  if (nest.plates.length > 1) {
    throw new InputError(`It shows ${nest.plates.length} plates. Export each as a job of its own.`);
  }
  const size = sizeOf(piecesBounds(nest));
  if (fitsOn(plate, size, slack)) return;
  const advice =
    fitsOn(plate, scaled(size, 1 / MM_PER_UNIT.inch), slack) && !fitsOn(scaled(plate, 2), size, 0)
      ? 'Its unit may be wrong: try --units mm.'
      : 'Check --plate, and the unit (--units).';
  throw new InputError(
    `The nest of ${describeSize(size)} is larger than its plate of ${describeSize(plate)}. ${advice}`,
  );
}

/** Where the plate starts along one axis: at the origin or ending at it, if that holds the nest. */
function startAlong(min: number, max: number, size: number, slack: number): number {
  const holds = (start: number) => min >= start - slack && max <= start + size + slack;
  return [0, -size].find(holds) ?? (min < 0 ? min : (min + max - size) / 2);
}

/** Where the plate lies on the table: as drawn, or else as near to the origin as the nest allows. */
export function plateBox(nest: Nest, { length, width }: PlateSize, slack: number): Box {
  const cut = piecesBounds(nest);
  const drawn = nest.plates.at(0);
  const ways = [
    [length, width],
    [width, length],
  ]
    .filter(([across, up]) => widthOf(cut) <= across + slack && heightOf(cut) <= up + slack)
    .map(([across, up]) => {
      const [x, y] = drawn ? [drawn.minX, drawn.minY] : [0, 0];
      const minX = x + startAlong(cut.minX - x, cut.maxX - x, across, slack);
      const minY = y + startAlong(cut.minY - y, cut.maxY - y, up, slack);
      return { minX, minY, maxX: minX + across, maxY: minY + up };
    });
  const isAsLaid = (box: Box) =>
    drawn ? Math.abs(widthOf(box) - widthOf(drawn)) < 1 : box.minX === 0 && box.minY === 0;
  return ways.find(isAsLaid) ?? ways[0];
}
