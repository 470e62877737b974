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

/** Tells outlines from holes by what lies inside what. A loop inside a hole is a piece again. */
export function findPieces(
  contours: Contour[],
  labels: Label[] = [],
): Pick<Nest, 'pieces' | 'strays' | 'warnings'> {
  const loops: Loop[] = [];
  const strays: Path[] = [];
  for (const contour of contours) {
    if (hasArea(contour)) loops.push(new Loop(contour));
    else strays.push(contour);
  }
  const index = new BoxIndex(loops, loop => loop.box);
  const overlaps: Point[] = [];
  let count = 0;

  for (const loop of loops.toSorted((a, b) => b.area - a.area)) {
    const probes = probesOn(loop.contour);
    const larger = index
      .overlapping(loop.box)
      .filter(other => other.piece)
      .sort((a, b) => a.area - b.area);
    const relations = larger.map(other => relation(loop, probes, other));
    if (relations.includes('same')) continue;
    if (relations.includes('crossing')) overlaps.push(probes[0]);

    const host: Loop | undefined = larger[relations.indexOf('inside')];
    if (host?.isOutline) {
      loop.piece = host.piece;
      host.piece.holes.push(reversed(loop.anticlockwise));
    } else if (++count <= LIMITS.piecesPerJob) {
      loop.piece = { outline: loop.anticlockwise, holes: [], texts: [], name: loop.contour.name };
    } else
      throw new InputError(`A job holds at most ${LIMITS.piecesPerJob} pieces. This has more.`);
  }

  for (const label of labels) attach(label, index);
  const places = firstFew(overlaps.map(describePoint));
  return {
    pieces: loops.filter(loop => loop.piece && loop.isOutline).map(loop => loop.piece),
    strays,
    warnings: places ? [`Outlines cross each other near ${places}.`] : [],
  };
}
