import { boxAround, centreOf, unionOf } from '@core/drawing/boxes';
import { edgeLength, forEachEdge, pointAlong, TURN } from '@core/drawing/edges';
import { pathBounds, pathLength } from '@core/drawing/paths';
import { IN_PLACE, place, placePath } from '@core/drawing/placement';
import type { Box, Path, Placement } from '@core/drawing/types';
import { InputError } from '../csv';
import { boundsOf, EdgeIndex, type Contour } from './geometry/contours';
import { describePoint, describeSize, firstFew, sizeOf, type FoundPiece, type Nest } from './nest';
import type { ProgramNest } from './program/readProgram';

/** The least share of an outline that must be cut. The plate's own edge may serve for the rest. */
const LEAST_CUT = 0.45;
/** The least share of a closed cut that the drawing must show. */
const LEAST_SHOWN = 0.97;

/** The share of a path that runs along others, and the name on most of that stretch. */
function alongside(path: Path, others: EdgeIndex, reach: number) {
  const byName = new Map<Contour['name'], number>();
  let length = 0;
  forEachEdge(path, (from, to) => {
    const half = edgeLength(from, to) / 2;
    for (const share of [0.25, 0.75]) {
      const near = others.passing(pointAlong(from, to, share), reach);
      if (near.length > 0) length += half;
      for (const { contour } of near)
        byName.set(contour.name, (byName.get(contour.name) ?? 0) + half);
    }
  });
  const [name] = [...byName].sort((a, b) => b[1] - a[1]).at(0) ?? [];
  return { share: length / pathLength(path), name };
}

function placeNest(nest: Nest, placement: Placement): Nest {
  if (placement === IN_PLACE) return nest;
  const path = (one: Path) => placePath(one, placement);
  const box = ({ minX, minY, maxX, maxY }: Box) =>
    boxAround([place({ x: minX, y: minY }, placement), place({ x: maxX, y: maxY }, placement)]);
  return {
    ...nest,
    pieces: nest.pieces.map(piece => ({
      ...piece,
      outline: path(piece.outline),
      holes: piece.holes.map(path),
    })),
    plates: nest.plates.map(box),
    marks: nest.marks.map(path),
    bends: nest.bends.map(path),
    strays: nest.strays.map(path),
    bounds: box(nest.bounds),
  };
}

export const piecesBounds = ({ pieces }: Nest) => boundsOf(pieces.map(piece => piece.outline));

/** A drawing need not share the machine's origin, and a table's X may run along its Y. */
function* waysToLay(drawn: Nest, program: Nest): Generator<Placement> {
  yield IN_PLACE;
  const centre = centreOf(piecesBounds(drawn));
  const target = centreOf(program.pieces.length > 0 ? piecesBounds(program) : program.bounds);
  for (const { minX, minY } of drawn.plates) yield { ...IN_PLACE, x: -minX, y: -minY };
  for (const quarters of [0, 1, 2, 3]) {
    const turn = { ...IN_PLACE, angle: (quarters * TURN) / 4 };
    const { x, y } = place(centre, turn);
    yield { ...turn, x: target.x - x, y: target.y - y };
  }
}

const placesOf = (paths: Path[]) =>
  firstFew(paths.map(path => describePoint(centreOf(pathBounds(path)))));

function compare(drawn: Nest, program: ProgramNest, cuts: EdgeIndex, reach: number) {
  const lines = drawn.pieces.flatMap(({ outline, holes }) => [outline, ...holes]);
  const shown = new EdgeIndex([...lines, ...drawn.strays, ...drawn.marks]);
  const unshown = program.separateLoops.filter(
    loop => alongside(loop, shown, reach).share < LEAST_SHOWN,
  );
  const uncut: Path[] = [];
  const pieces = drawn.pieces.map((piece): FoundPiece => {
    const { share, name } = alongside(piece.outline, cuts, reach);
    if (share < LEAST_CUT) uncut.push(piece.outline);
    return { ...piece, name: piece.name ?? name };
  });
  return { nest: { ...drawn, pieces }, uncut, unshown, faults: uncut.length + unshown.length };
}

function anotherNest({ nest, uncut, unshown }: ReturnType<typeof compare>, program: Nest) {
  const facts = [
    'The program cuts another nest than the drawing shows.',
    uncut.length > 0 && `It does not cut the pieces drawn at ${placesOf(uncut)}.`,
    unshown.length > 0 && `The drawing does not show its cuts at ${placesOf(unshown)}.`,
    `The drawn pieces span ${describeSize(sizeOf(piecesBounds(nest)))},`,
    `and the cuts ${describeSize(sizeOf(program.bounds))}.`,
  ];
  return new InputError(facts.filter(Boolean).join(' '));
}

/** A piece that is cut but drawn only as stray lines would be missing from the job's quantities. */
function checkCutPiecesAreClosed(drawn: Nest, program: Nest, tolerance: number): void {
  if (drawn.pieces.length >= program.pieces.length) return;
  const strays = new EdgeIndex(drawn.strays);
  const openOutlines = program.pieces
    .map(piece => piece.outline)
    .filter(outline => alongside(outline, strays, tolerance).share >= LEAST_SHOWN);
  if (openOutlines.length === 0) return;
  const problem = `The program cuts pieces at ${placesOf(openOutlines)} that have no closed outline in the drawing.`;
  throw new InputError([problem, ...drawn.warnings].join(' '));
}

/** An area between shared cuts may be a piece or scrap, so a missing one is only a warning. */
function describeUndrawnAreas(drawn: Nest, program: Nest, tolerance: number): string[] {
  if (drawn.pieces.length >= program.pieces.length) return [];
  const edges = new EdgeIndex(drawn.pieces.flatMap(({ outline, holes }) => [outline, ...holes]));
  const undrawn = program.pieces
    .map(piece => piece.outline)
    .filter(outline => alongside(outline, edges, tolerance).share < LEAST_SHOWN);
  if (undrawn.length === 0) return [];
  return [
    `The program also cuts out areas at ${placesOf(undrawn)}. They are not drawn, so they count as scrap.`,
  ];
}

/**
 * Returns the drawn pieces with the program's cuts, in machine coordinates.
 * Throws an `InputError` if the two differ by more than `tolerance` mm.
 */
export function combineNests(drawn: Nest, program: ProgramNest, tolerance: number): Nest {
  const cuts = new EdgeIndex(program.cuts);
  let bestMatch: ReturnType<typeof compare> | undefined;
  for (const placement of waysToLay(drawn, program)) {
    const match = compare(placeNest(drawn, placement), program, cuts, tolerance);
    if (!bestMatch || match.faults < bestMatch.faults) bestMatch = match;
    if (bestMatch.faults === 0) break;
  }
  const { nest, faults } = bestMatch!;
  if (faults > 0) throw anotherNest(bestMatch!, program);
  checkCutPiecesAreClosed(nest, program, tolerance);

  const holes = nest.pieces.flatMap(piece => piece.holes);
  const uncutHoles = holes.filter(hole => alongside(hole, cuts, tolerance).share < LEAST_CUT);
  const warnings = [...nest.warnings, ...describeUndrawnAreas(nest, program, tolerance)];
  if (uncutHoles.length > 0)
    warnings.push(`The program does not cut the holes at ${placesOf(uncutHoles)}.`);
  return {
    ...nest,
    marks: nest.marks.length > 0 ? nest.marks : program.marks,
    cuts: program.cuts,
    bounds: unionOf([nest.bounds, program.bounds]),
    warnings,
  };
}
