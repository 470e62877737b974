import { boxAround, grownBy } from '@core/drawing/boxes';
import { pointAlong } from '@core/drawing/edges';
import { distanceToPath, encloses } from '@core/drawing/paths';
import { place, unplace } from '@core/drawing/placement';
import type { Drawing, Piece, Point, Shape, Stroke } from '@core/drawing/types';
import { boxOnPlate, piecesNear, strokesNear } from './nearby';

/** A place on the plate, and by how many millimetres the finger may have missed what it meant. */
export interface Tap extends Point {
  reach: number;
}

export const areaOf = (tap: Tap) => grownBy(boxAround([tap]), tap.reach);

/** Those within the tap's reach, nearest first. */
export const reachable = <Found extends { gap: number }>(found: Found[], tap: Tap) =>
  found.filter(({ gap }) => gap <= tap.reach).sort((a, b) => a.gap - b.gap);

/** How far a point in the shape's own frame is from the nearest cut edge. */
export const distanceToEdges = ({ outline, holes }: Shape, point: Point) =>
  holes.reduce(
    (least, hole) => Math.min(least, distanceToPath(hole, point)),
    distanceToPath(outline, point),
  );

/** The piece under a tap, else the nearest in reach. A piece inside a hole goes before its host. */
export function pieceAt(tap: Tap, drawing: Drawing): Piece | null {
  const candidates = piecesNear(areaOf(tap), drawing).map(piece => {
    const shape = drawing.shapes[piece.shape];
    const point = unplace(tap, piece);
    const hole = shape.holes.find(path => encloses(path, point));
    const onMetal = !hole && encloses(shape.outline, point);
    return { piece, shape, hole, gap: onMetal ? 0 : distanceToEdges(shape, point) };
  });
  const [nearest, ...others] = reachable(candidates, tap);
  if (!nearest) return null;

  const { hole, piece: host } = nearest;
  const guest = others.find(
    ({ piece, shape }) => hole && encloses(hole, unplace(place(shape.label, piece), host)),
  );
  return guest?.piece ?? host;
}

/** The nearest cut's place in the program, from 1. */
export function cutAt(tap: Tap, drawing: Drawing): number | null {
  const candidates = strokesNear(areaOf(tap), drawing, drawing.cuts).map(cut => ({
    cut,
    gap: distanceToPath(drawing.paths[cut.path], unplace(tap, cut)),
  }));
  const [nearest] = reachable(candidates, tap);
  return nearest ? drawing.cuts.indexOf(nearest.cut) + 1 : null;
}

/** The `strokes` that lie on the metal of `piece`. */
export function findStrokesOnPiece(piece: Piece, drawing: Drawing, strokes: Stroke[]): Stroke[] {
  const { outline, holes } = drawing.shapes[piece.shape];
  return strokesNear(boxOnPlate(outline, piece), drawing, strokes).filter(stroke => {
    // A bend line starts on the outline, so test the midpoint of the first edge.
    const [start, end = start] = drawing.paths[stroke.path].vertices;
    const point = unplace(place(pointAlong(start, end, 0.5), stroke), piece);
    return encloses(outline, point) && !holes.some(hole => encloses(hole, point));
  });
}
