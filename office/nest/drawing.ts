import polylabel from 'polylabel';
import { unionOf } from '@core/drawing/boxes';
import { flatten, pathLength } from '@core/drawing/paths';
import type { Box, Drawing, Path, Shape } from '@core/drawing/types';
import { boundsOf } from './geometry/contours';
import type { Figure } from './geometry/figure';
import { fitArcs } from './geometry/fitArcs';
import { squareUp } from './geometry/squareUp';
import type { Nest } from './nest';
import type { GroupedPiece } from './shapes';
import { StrokePaths } from './strokes';

/** With sampled curves, shared shapes and rounding, the drawing stays within 0.05 mm. */
const ARC_FIT = 0.012;

/** `part` is an index into the job's part list. */
export type NumberedPiece = GroupedPiece & { part: number | null };

export const NO_STROKES = { paths: [], marks: [], bends: [], strays: [], cuts: [], cutLength: 0 };

function shapeOf({ outline, holes, area, perimeter }: Figure): Shape {
  const precision = Math.max(area / perimeter / 20, perimeter / 50_000);
  const rings = [outline, ...holes].map(path =>
    flatten(path, precision).map(({ x, y }): [number, number] => [x, y]),
  );
  const pole = polylabel(rings, precision);
  return {
    outline: fitArcs(outline, ARC_FIT),
    holes: holes.map(hole => fitArcs(hole, ARC_FIT)),
    label: { x: pole[0], y: pole[1], radius: Math.max(0, pole.distance) },
  };
}

export function nestDrawing(
  nest: Nest,
  pieces: NumberedPiece[],
  partNos: string[],
  plate: Box | null,
): Drawing {
  const shapes = [...new Set(pieces.map(piece => piece.shape))];
  const shapeIndex = new Map(shapes.map((shape, at) => [shape, at]));
  const kept = new StrokePaths();
  const strokes = (paths: Path[]) => paths.map(path => kept.strokeFor(path));
  return {
    plate,
    bounds: unionOf([nest.bounds, boundsOf(nest.marks), plate ?? nest.bounds]),
    partNos,
    shapes: shapes.map(shapeOf),
    pieces: pieces.map(({ placement, shape, part }) => ({
      ...placement,
      shape: shapeIndex.get(shape)!,
      part,
    })),
    marks: strokes(nest.marks),
    bends: strokes(nest.bends),
    strays: strokes(nest.strays),
    cuts: strokes(nest.cuts),
    paths: kept.paths.map(path => fitArcs(path, ARC_FIT)),
    cutLength: nest.cuts.reduce((sum, cut) => sum + pathLength(cut), 0),
  };
}

/** One part by itself, lying square with its long side down. */
export function partDrawing(partNo: string, figure: Figure): Drawing {
  const { placement, length, width } = squareUp(figure.outline);
  return {
    ...NO_STROKES,
    plate: null,
    bounds: { minX: 0, minY: 0, maxX: length, maxY: width },
    partNos: [partNo],
    shapes: [shapeOf(figure)],
    pieces: [{ ...placement, shape: 0, part: 0 }],
  };
}
