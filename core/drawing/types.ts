/**
 * A nest as the phone draws it. Lengths are millimetres in the machine's frame: the origin is the
 * machine's, and Y points up.
 */
export interface Drawing {
  /** Absent from a single part's drawing. */
  plate: Box | null;
  /** Spans the plate and all that is drawn. */
  bounds: Box;
  /** In the order of the job's part list, which gives each number its colour. */
  partNos: string[];
  shapes: Shape[];
  pieces: Piece[];
  /** The geometry that strokes place, each path once. */
  paths: Path[];
  marks: Stroke[];
  bends: Stroke[];
  /** Drawn, but part of no piece. */
  strays: Stroke[];
  /** What the torch cuts, in program order. Each starts at a pierce; travel joins one to the next. */
  cuts: Stroke[];
  cutLength: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** `bulge` shapes the way to the next vertex: 0 is straight, else tan(sweep / 4), anticlockwise. */
export interface Vertex extends Point {
  bulge: number;
}

/** A closed path does not repeat its first vertex. A circle is two vertices of bulge 1. */
export interface Path {
  vertices: Vertex[];
  closed: boolean;
}

export interface Shape {
  outline: Path;
  holes: Path[];
  /** The largest circle that fits in the metal, where the label goes. */
  label: Point & { radius: number };
}

/** Applied in this order: mirror (x becomes -x), turn anticlockwise by `angle` radians, move. */
export interface Placement extends Point {
  angle: number;
  mirrored: boolean;
}

export interface Piece extends Placement {
  /** Index into `shapes`. */
  shape: number;
  /** Index into `partNos`, or null for a shape that no part number could be matched to. */
  part: number | null;
}

export interface Stroke extends Placement {
  /** Index into `paths`. */
  path: number;
}
