import { TURN } from './edges';
import { seal, unseal } from './envelope';
import type { Box, Drawing, Path, Piece, Placement, Point, Shape, Stroke } from './types';
import { VarintReader, VarintWriter } from './varints';

const STEPS_PER_MM = 100;
const STEPS_PER_RADIAN = 36_000_000 / TURN;

const steps = (mm: number) => Math.round(mm * STEPS_PER_MM);

/** docs/nests.md describes the format. Stored drawings depend on it: a change is a new version. */
export function encodeDrawing(drawing: Drawing): Uint8Array {
  const out = new VarintWriter();
  out.list(drawing.plate ? [drawing.plate] : [], plate => writeBox(out, plate));
  writeBox(out, drawing.bounds);
  out.list(drawing.partNos, partNo => {
    out.list(partNo.split(''), unit => out.unsigned(unit.charCodeAt(0)));
  });
  out.list(drawing.shapes, shape => writeShape(out, shape));
  out.list(drawing.pieces, ({ shape, part }) => {
    out.unsigned(shape);
    out.unsigned(part === null ? 0 : part + 1);
  });
  writePlacements(out, drawing.pieces);
  out.list(drawing.paths, path => writePath(out, path));
  for (const strokes of [drawing.marks, drawing.bends, drawing.strays, drawing.cuts]) {
    out.list(strokes, ({ path }) => out.unsigned(path));
    writePlacements(out, strokes);
  }
  out.signed(steps(drawing.cutLength));
  return seal(out.bytes);
}

/** Throws when the bytes are damaged, or of a later format. */
export function decodeDrawing(bytes: Uint8Array): Drawing {
  const input = new VarintReader(unseal(bytes));
  return {
    plate: input.list(() => readBox(input))[0] ?? null,
    bounds: readBox(input),
    partNos: input.list(() => String.fromCharCode(...input.list(() => input.unsigned()))),
    shapes: input.list(() => readShape(input)),
    pieces: readPieces(input),
    paths: input.list(() => readPath(input)),
    marks: readStrokes(input),
    bends: readStrokes(input),
    strays: readStrokes(input),
    cuts: readStrokes(input),
    cutLength: readMm(input),
  };
}

const readMm = (input: VarintReader) => input.signed() / STEPS_PER_MM;

function writeBox(out: VarintWriter, { minX, minY, maxX, maxY }: Box): void {
  for (const mm of [minX, minY, maxX, maxY]) out.signed(steps(mm));
}

function readBox(input: VarintReader): Box {
  return { minX: readMm(input), minY: readMm(input), maxX: readMm(input), maxY: readMm(input) };
}

/** Each point is the step from the one before, so rows of pieces and of holes repeat for gzip. */
function writePoints(out: VarintWriter, points: Point[]): void {
  let before: Point = { x: 0, y: 0 };
  for (const point of points) {
    out.signed(steps(point.x) - steps(before.x));
    out.signed(steps(point.y) - steps(before.y));
    before = point;
  }
}

function readPointsInto(input: VarintReader, points: Point[]): void {
  let x = 0;
  let y = 0;
  points.forEach(point => {
    x += input.signed();
    y += input.signed();
    point.x = x / STEPS_PER_MM;
    point.y = y / STEPS_PER_MM;
  });
}

/** The steps in a bulge of 1: one for each step of the arc's height, so a half circle is exact. */
function bulgeSteps(points: Point[], at: number): number {
  const from = points[at];
  const to = points[(at + 1) % points.length];
  const dx = steps(to.x) - steps(from.x);
  const dy = steps(to.y) - steps(from.y);
  return Math.ceil(Math.sqrt(dx * dx + dy * dy) / 2) || 1;
}

function writePath(out: VarintWriter, { vertices, closed }: Path): void {
  out.unsigned(Number(closed));
  out.unsigned(vertices.length);
  writePoints(out, vertices);
  vertices.forEach(({ bulge }, at) => out.signed(Math.round(bulge * bulgeSteps(vertices, at))));
}

function readPath(input: VarintReader): Path {
  const closed = input.unsigned() === 1;
  const vertices = input.list(() => ({ x: 0, y: 0, bulge: 0 }));
  readPointsInto(input, vertices);
  vertices.forEach((vertex, at) => {
    const height = input.signed();
    if (height !== 0) vertex.bulge = height / bulgeSteps(vertices, at);
  });
  return { vertices, closed };
}

function writeShape(out: VarintWriter, { outline, holes, label }: Shape): void {
  writePath(out, outline);
  out.list(holes, hole => writePath(out, hole));
  for (const mm of [label.x, label.y, label.radius]) out.signed(steps(mm));
}

function readShape(input: VarintReader): Shape {
  return {
    outline: readPath(input),
    holes: input.list(() => readPath(input)),
    label: { x: readMm(input), y: readMm(input), radius: readMm(input) },
  };
}

function writePlacements(out: VarintWriter, placements: Placement[]): void {
  writePoints(out, placements);
  for (const { angle, mirrored } of placements) {
    out.signed(Math.round(angle * STEPS_PER_RADIAN));
    out.unsigned(Number(mirrored));
  }
}

function readPlacementsInto<Placed extends Placement>(input: VarintReader, placed: Placed[]) {
  readPointsInto(input, placed);
  placed.forEach(placement => {
    placement.angle = input.signed() / STEPS_PER_RADIAN;
    placement.mirrored = input.unsigned() === 1;
  });
  return placed;
}

function readPieces(input: VarintReader): Piece[] {
  const pieces = input.list((): Piece => {
    const shape = input.unsigned();
    const part = input.unsigned() - 1;
    return { shape, part: part < 0 ? null : part, x: 0, y: 0, angle: 0, mirrored: false };
  });
  return readPlacementsInto(input, pieces);
}

function readStrokes(input: VarintReader): Stroke[] {
  const strokes = input.list((): Stroke => ({
    path: input.unsigned(),
    x: 0,
    y: 0,
    angle: 0,
    mirrored: false,
  }));
  return readPlacementsInto(input, strokes);
}
