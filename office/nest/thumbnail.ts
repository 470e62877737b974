import { heightOf, widthOf } from '@core/drawing/boxes';
import { encodeDrawing } from '@core/drawing/codec';
import { TURN } from '@core/drawing/edges';
import { pathBounds, pathLength } from '@core/drawing/paths';
import { IN_PLACE, placePath } from '@core/drawing/placement';
import type { Drawing, Path, Piece, Point } from '@core/drawing/types';
import { NO_STROKES } from './drawing';
import { BoxIndex } from './geometry/boxIndex';
import { fitArcs } from './geometry/fitArcs';

/** It sits on the job's record, which every list reads. */
const MOST_BYTES = 3_000;
/** Along the longer side. */
const PIXELS = 600;
const TILES = 48;
const SMALLEST_HOLE_PIXELS = 12;
const ANGLE_STEP = TURN / 720;

const NO_LABEL = { x: 0, y: 0, radius: 0 };

const snap = (value: number, step: number) => Math.round(value / step) * step;

function simplified({ shapes, pieces }: Drawing, pixel: number) {
  // Round numbers repeat, and so compress.
  const step = 10 ** Math.floor(Math.log10(pixel / 2));
  const snapped = <P extends Point>(point: P) => ({
    ...point,
    x: snap(point.x, step),
    y: snap(point.y, step),
  });
  const coarse = (path: Path) => ({
    ...path,
    vertices: fitArcs(path, pixel / 2).vertices.map(snapped),
  });
  return {
    shapes: shapes.map(({ outline, holes }) => ({
      outline: coarse(outline),
      holes: holes.filter(hole => pathLength(hole) > SMALLEST_HOLE_PIXELS * pixel).map(coarse),
      label: NO_LABEL,
    })),
    pieces: pieces.map(piece => ({ ...snapped(piece), angle: snap(piece.angle, ANGLE_STEP) })),
  };
}

/** Squares in the colour of the piece that lies there, for a nest with too much to draw small. */
function tiled({ shapes, pieces, bounds }: Drawing, pitch: number) {
  const index = new BoxIndex(pieces, piece =>
    pathBounds(placePath(shapes[piece.shape].outline, piece)),
  );
  const half = pitch * 0.4;
  const tiles: Piece[] = [];
  for (let x = bounds.minX + pitch / 2; x + half < bounds.maxX; x += pitch) {
    for (let y = bounds.minY + pitch / 2; y + half < bounds.maxY; y += pitch) {
      const [piece] = index.around({ x, y }, half);
      if (piece) tiles.push({ ...IN_PLACE, x, y, shape: 0, part: piece.part });
    }
  }
  const vertices = [
    { x: -half, y: -half, bulge: 0 },
    { x: half, y: -half, bulge: 0 },
    { x: half, y: half, bulge: 0 },
    { x: -half, y: half, bulge: 0 },
  ];
  return {
    shapes: [{ outline: { vertices, closed: true }, holes: [], label: NO_LABEL }],
    pieces: tiles,
  };
}

/** A coarse copy of a drawing, in base64. */
export function thumbnailOf(drawing: Drawing): string {
  const size = Math.max(widthOf(drawing.bounds), heightOf(drawing.bounds));
  const bare = { ...drawing, ...NO_STROKES, partNos: [] };
  let bytes = encodeDrawing({ ...bare, ...simplified(drawing, size / PIXELS) });
  if (bytes.length > MOST_BYTES)
    bytes = encodeDrawing({ ...bare, ...tiled(drawing, size / TILES) });
  return Buffer.from(bytes).toString('base64');
}
