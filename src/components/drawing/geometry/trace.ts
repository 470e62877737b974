import { TURN } from '@core/drawing/edges';
import { flatten } from '@core/drawing/paths';
import type { Drawing, Path, Piece, Placement, Point } from '@core/drawing/types';
import type { Lens } from './lens';

/** Path data is in whole tenths of a point, which are far quicker to write and parse than decimals. */
export const STEPS_PER_POINT = 10;

/** How far, in points, a chord may stray from its arc. */
const SAG = 0.1;
/** Detail under this many points is left out. */
const GRAIN = 0.6;

/**
 * Arcs become chords, as fine as this zoom needs. SVG's own arcs would not do: a rounded radius
 * moves a half circle's centre by several points.
 */
function pointsAtZoom(path: Path, mmPerPoint: number): Point[] {
  const grain = GRAIN * mmPerPoint;
  let last: Point = { x: Infinity, y: Infinity };
  return flatten(path, SAG * mmPerPoint).filter(point => {
    if (Math.abs(point.x - last.x) < grain && Math.abs(point.y - last.y) < grain) return false;
    last = point;
    return true;
  });
}

/** Writes placed paths as SVG path data for one lens. */
export function tracer(lens: Lens) {
  const simplified = new Map<Path, Point[]>();
  const scale = STEPS_PER_POINT / lens.mmPerPoint;
  const turn = lens.turned ? TURN / 4 : 0;

  return (path: Path, placement: Placement): string => {
    let points = simplified.get(path);
    if (!points) simplified.set(path, (points = pointsAtZoom(path, lens.mmPerPoint)));

    // This runs for each point in view, so placing and projecting are folded into one step.
    const origin = lens.project(placement);
    const left = origin.x * STEPS_PER_POINT;
    const top = origin.y * STEPS_PER_POINT;
    const cos = Math.cos(placement.angle + turn) * scale;
    const sin = Math.sin(placement.angle + turn) * scale;
    const side = placement.mirrored ? -1 : 1;
    const steps: number[] = [];
    for (const { x, y } of points) {
      steps.push(Math.round(left + side * x * cos - y * sin));
      steps.push(Math.round(top - side * x * sin - y * cos));
    }
    return `M${steps.join(' ')}${path.closed ? 'Z' : ''}`;
  };
}

/** Writes pieces, each with its holes, for an even-odd fill. */
export function pieceTracer({ shapes }: Drawing, lens: Lens) {
  const trace = tracer(lens);
  return (piece: Piece): string => {
    const { outline, holes } = shapes[piece.shape];
    return holes.reduce((data, hole) => data + trace(hole, piece), trace(outline, piece));
  };
}

const inSteps = ({ x, y }: Point) =>
  `${Math.round(x * STEPS_PER_POINT)} ${Math.round(y * STEPS_PER_POINT)}`;

/** A line through points of the canvas. */
export const lineThrough = (points: Point[]) => `M${points.map(inSteps).join(' ')}`;

/** The shortest of lines, whose round ends make a dot as wide as its pen. */
export const dotAt = (point: Point) => `M${inSteps(point)}h1`;

/** A circle on the canvas, as two arcs. `radius` is a whole number of points. */
export function traceCircle({ x, y }: Point, radius: number): string {
  const steps = radius * STEPS_PER_POINT;
  const arc = `a${steps} ${steps} 0 1 0`;
  return `M${inSteps({ x: x - radius, y })}${arc} ${2 * steps} 0${arc} ${-2 * steps} 0Z`;
}
