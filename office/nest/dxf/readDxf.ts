import { boxHolds, grownBy, heightOf, widthOf } from '@core/drawing/boxes';
import { pathBounds, signedArea } from '@core/drawing/paths';
import { InputError } from '../../csv';
import { boundsOf, isClosed, type Contour } from '../geometry/contours';
import { MM_PER_UNIT, sameSize, sizeOf, type Nest, type PlateSize, type Units } from '../nest';
import { describeOpenPaths } from '../openLines';
import { findPieces } from '../pieces';
import { expand, type Sketch } from './expand';
import { joinOutlines } from './outlines';
import { parseDxf } from './parse';

/** By the value of $INSUNITS: inch, foot, mm, cm, m, mil, yard, micron and dm. */
const MM_PER_STATED_UNIT: Record<number, number | undefined> = {
  1: 25.4,
  2: 304.8,
  4: 1,
  5: 10,
  6: 1000,
  9: 0.0254,
  10: 914.4,
  13: 0.001,
  14: 100,
};
const MOST_PLATES = 100;

interface DxfOptions {
  /** In place of the unit that the file states. */
  units?: Units;
  plate?: PlateSize;
  /** Whether a line across an outline is a cut that two pieces share. */
  linesDivide?: boolean;
}

/** A layer called PLATE may as well hold the parts. It shows the plate if it lies around the rest. */
function platesByLayer({ plate, cut }: Sketch): Contour[] {
  const loops = joinOutlines(plate).filter(isClosed);
  if (loops.length === 0 || loops.length > MOST_PLATES) return [];
  const rooms = loops.map(loop => grownBy(pathBounds(loop), 1));
  const within = cut.map(pathBounds).filter(box => rooms.some(room => boxHolds(room, box)));
  return within.length > cut.length / 2 ? loops : [];
}

/** A rectangle of the plate's size, unless it is all that there is. */
function platesBySize(contours: Contour[], plate?: PlateSize): Contour[] {
  const loops = contours.filter(isClosed);
  if (!plate || loops.length < 2) return [];
  return loops.filter(loop => {
    const box = pathBounds(loop);
    const fills = Math.abs(signedArea(loop)) / (widthOf(box) * heightOf(box));
    return sameSize(sizeOf(box), plate) && fills > 0.999;
  });
}

function setPlatesAside(sketch: Sketch, { plate, linesDivide }: DxfOptions) {
  const byLayer = platesByLayer(sketch);
  if (byLayer.length > 0)
    return { plates: byLayer, contours: joinOutlines(sketch.cut, linesDivide) };
  const contours = joinOutlines([...sketch.cut, ...sketch.plate], linesDivide);
  const bySize = new Set(platesBySize(contours, plate));
  return { plates: [...bySize], contours: contours.filter(contour => !bySize.has(contour)) };
}

export function readDxf(bytes: Uint8Array, options: DxfOptions): Nest {
  const file = parseDxf(bytes);
  const stated = MM_PER_STATED_UNIT[file.header.insUnits ?? 0];
  const mmPerUnit = options.units ? MM_PER_UNIT[options.units] : stated;
  const sketch = expand(file, mmPerUnit ?? 1);
  const curves = [sketch.cut, sketch.plate, sketch.mark, sketch.bend, sketch.guide].flat();
  const unread = file.unread.map(type => `${type} entities are not read. Explode them in CAD.`);
  if (curves.length === 0) {
    throw new InputError(
      ['The drawing has no lines or curves in its model space.', ...unread].join(' '),
    );
  }

  const { plates, contours } = setPlatesAside(sketch, options);
  const { pieces, strays, warnings } = findPieces(contours, sketch.labels);
  if (!mmPerUnit) warnings.push('The drawing states no unit, and was read in millimetres.');
  return {
    pieces,
    plates: plates.map(pathBounds),
    marks: sketch.mark,
    bends: sketch.bend,
    strays: [...strays, ...sketch.guide],
    cuts: [],
    bounds: boundsOf(curves),
    warnings: [...unread, ...describeOpenPaths(strays), ...warnings],
    mmPerUnit,
  };
}
