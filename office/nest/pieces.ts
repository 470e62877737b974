import { boxAround, boxHolds, grownBy } from '@core/drawing/boxes';
import { pointAlong } from '@core/drawing/edges';
import { pathBounds, pathLength, signedArea } from '@core/drawing/paths';
import type { Box, Path, Point } from '@core/drawing/types';
import { LIMITS } from '@core/fields';
import { InputError } from '../csv';
import { BoxIndex } from './geometry/boxIndex';
import { EdgeIndex, LOOSE, TIGHT, type Contour } from './geometry/contours';
import { reversed } from './geometry/curves';
import { describePoint, firstFew, type FoundPiece, type Nest } from './nest';
import { findOpenOutlines } from './openLines';

const PROBES = 8;

/** A text, with the points that may tell whose it is, the likeliest first. */
export interface Label {
  lines: string[];
  points: Point[];
}

class Loop {
  readonly box: Box;
  readonly area: number;
  readonly anticlockwise: Path;
  /** The piece that it is the outline or a hole of. */
  piece!: FoundPiece;
  private index?: EdgeIndex;

  constructor(readonly contour: Contour) {
    const area = signedArea(contour);
    this.box = pathBounds(contour);
    this.area = Math.abs(area);
    this.anticlockwise = area > 0 ? contour : reversed(contour);
  }

  get edges(): EdgeIndex {
    return (this.index ??= new EdgeIndex([this.contour]));
  }

  get isOutline(): boolean {
    return this.piece.outline === this.anticlockwise;
  }

  encloses(point: Point): boolean {
    return boxHolds(this.box, boxAround([point])) && this.edges.encloses(point);
  }
}

function probesOn({ vertices }: Path): Point[] {
  return Array.from({ length: PROBES }, (_, probe) => {
    const place = ((probe + 0.5) * vertices.length) / PROBES;
    const at = Math.floor(place);
    return pointAlong(vertices[at], vertices[(at + 1) % vertices.length], place - at);
  });
}

/** How a loop lies to a larger one. Parts may touch, so a point on the edge tells nothing. */
function relation(loop: Loop, probes: Point[], larger: Loop) {
  const isInBox = boxHolds(grownBy(larger.box, LOOSE), loop.box);
  if (!isInBox && !probes.some(point => larger.encloses(point))) return 'apart';
  const clear = probes.filter(point => !larger.edges.touches(point, LOOSE / 2));
  if (clear.length === 0) return 'same';
  const inside = clear.filter(point => larger.encloses(point));
  if (inside.length === 0) return 'apart';
  return isInBox && inside.length === clear.length ? 'inside' : 'crossing';
}

/** A text belongs to the metal under it, or else to the piece in whose hole it stands. */
function attach({ lines, points }: Label, index: BoxIndex<Loop>): void {
  const innermost = points.flatMap(point =>
    index
      .around(point)
      .filter(loop => loop.piece && loop.encloses(point))
      .sort((a, b) => a.area - b.area)
      .slice(0, 1),
  );
  const owner = innermost.find(loop => loop.isOutline) ?? innermost.at(0);
  owner?.piece.texts.push(...lines);
}

const hasArea = (contour: Contour) =>
  contour.closed && Math.abs(signedArea(contour)) > TIGHT * pathLength(contour);

/** A closed contour inside an open outline is a stray too: counted, that hole would be a false part. */
function partitionContours(contours: Contour[]): { loops: Loop[]; strays: Path[] } {
  const openOutlines = new BoxIndex(
    findOpenOutlines(contours).map(outline => new Loop(outline)),
    outline => outline.box,
  );
  const isInOpenOutline = (loop: Loop) =>
    openOutlines
      .overlapping(loop.box)
      .some(outline => relation(loop, probesOn(loop.contour), outline) === 'inside');

  const loops: Loop[] = [];
  const strays: Path[] = [];
  for (const contour of contours) {
    const loop = hasArea(contour) ? new Loop(contour) : undefined;
    if (loop && !isInOpenOutline(loop)) loops.push(loop);
    else strays.push(contour);
  }
  return { loops, strays };
}

/** Classifies loops as outlines or holes by containment. A loop inside a hole is a piece again. */
export function findPieces(
  contours: Contour[],
  labels: Label[] = [],
): Pick<Nest, 'pieces' | 'strays' | 'warnings'> {
  const { loops, strays } = partitionContours(contours);
  const index = new BoxIndex(loops, loop => loop.box);
  const crossings: Point[] = [];
  let pieceCount = 0;

  for (const loop of loops.toSorted((a, b) => b.area - a.area)) {
    const probes = probesOn(loop.contour);
    const largerLoops = index
      .overlapping(loop.box)
      .filter(other => other.piece)
      .sort((a, b) => a.area - b.area);
    const relations = largerLoops.map(other => relation(loop, probes, other));
    if (relations.includes('same')) continue;
    const isCrossing = relations.includes('crossing');
    if (isCrossing) crossings.push(probes[0]);

    const parent: Loop | undefined = largerLoops[relations.indexOf('inside')];
    if (!parent?.isOutline) {
      loop.piece = { outline: loop.anticlockwise, holes: [], texts: [], name: loop.contour.name };
      pieceCount++;
    } else if (isCrossing) {
      // As a hole, its overlap with the larger hole would be subtracted twice.
      strays.push(loop.contour);
    } else {
      loop.piece = parent.piece;
      parent.piece.holes.push(reversed(loop.anticlockwise));
    }
    if (pieceCount > LIMITS.piecesPerJob) {
      throw new InputError(`A job holds at most ${LIMITS.piecesPerJob} pieces. This has more.`);
    }
  }

  for (const label of labels) attach(label, index);
  const positions = firstFew(crossings.map(describePoint));
  return {
    pieces: loops.filter(loop => loop.piece && loop.isOutline).map(loop => loop.piece),
    strays,
    warnings: positions ? [`Outlines cross each other near ${positions}.`] : [],
  };
}
