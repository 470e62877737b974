import { boxHolds, centreOf, heightOf, widthOf } from '@core/drawing/boxes';
import { pathBounds } from '@core/drawing/paths';
import { place } from '@core/drawing/placement';
import type { Box, Drawing, Path, Piece, Placement, Stroke } from '@core/drawing/types';

const ownBoxes = new WeakMap<Path, Box>();
const placedBoxes = new WeakMap<Placement[], Box[]>();

export const boxesMeet = (a: Box, b: Box) =>
  a.minX <= b.maxX && a.maxX >= b.minX && a.minY <= b.maxY && a.maxY >= b.minY;

/** Holds a placed path, loosely where it lies askew. */
export function boxOnPlate(path: Path, placement: Placement): Box {
  const own = ownBoxes.get(path) ?? pathBounds(path);
  ownBoxes.set(path, own);
  const { x, y } = place(centreOf(own), placement);
  const cos = Math.abs(Math.cos(placement.angle));
  const sin = Math.abs(Math.sin(placement.angle));
  const across = (widthOf(own) * cos + heightOf(own) * sin) / 2;
  const up = (widthOf(own) * sin + heightOf(own) * cos) / 2;
  return { minX: x - across, minY: y - up, maxX: x + across, maxY: y + up };
}

/** Boxes are worked out at the first zoom or tap, so that opening a drawing does not pay for them. */
function within<Placed extends Placement>(
  area: Box,
  drawing: Drawing,
  all: Placed[],
  pathOf: (placed: Placed) => Path,
): Placed[] {
  if (boxHolds(area, drawing.bounds)) return all;
  const boxes = placedBoxes.get(all) ?? all.map(placed => boxOnPlate(pathOf(placed), placed));
  placedBoxes.set(all, boxes);
  return all.filter((_, at) => boxesMeet(boxes[at], area));
}

/** The pieces that may reach into an area. */
export const piecesNear = (area: Box, drawing: Drawing, pieces = drawing.pieces): Piece[] =>
  within(area, drawing, pieces, piece => drawing.shapes[piece.shape].outline);

export const strokesNear = (area: Box, drawing: Drawing, strokes: Stroke[]): Stroke[] =>
  within(area, drawing, strokes, stroke => drawing.paths[stroke.path]);
