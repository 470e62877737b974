import { heightOf, widthOf } from '@core/drawing/boxes';
import type { Box } from '@core/drawing/types';
import { InputError } from '../csv';
import { piecesBounds } from '../nest/combine';
import { describeSize, fitsOn, MM_PER_UNIT, sizeOf, type Nest, type PlateSize } from '../nest/nest';

export const scaled = ({ length, width }: PlateSize, by: number): PlateSize => ({
  length: length * by,
  width: width * by,
});

function suggestUnit(nestSize: PlateSize, plate: PlateSize, mmPerUnit = 1): string {
  const isFarTooLarge = !fitsOn(scaled(plate, 2), nestSize, 0);
  if (isFarTooLarge && fitsOn(plate, scaled(nestSize, 1 / mmPerUnit), 1)) {
    return 'Its unit may be wrong: try --units mm.';
  }
  if (isFarTooLarge && fitsOn(scaled(plate, MM_PER_UNIT.inch), nestSize, 1)) {
    return `If the plate is in inches, give --plate ${plate.length}x${plate.width}in.`;
  }
  return 'Check --plate, and the unit (--units).';
}

export function checkFit(nest: Nest, plate: PlateSize, tolerance: number): void {
  if (nest.pieces.length === 0) {
    throw new InputError(['No closed outline was found.', ...nest.warnings].join(' '));
  }
  if (nest.plates.length > 1) {
    throw new InputError(`It shows ${nest.plates.length} plates. Export each as a job of its own.`);
  }
  const nestSize = sizeOf(piecesBounds(nest));
  if (fitsOn(plate, nestSize, tolerance)) return;
  throw new InputError(
    `The nest of ${describeSize(nestSize)} is larger than its plate of ${describeSize(plate)}. ` +
      suggestUnit(nestSize, plate, nest.mmPerUnit),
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
