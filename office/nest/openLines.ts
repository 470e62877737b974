import { boxAround } from '@core/drawing/boxes';
import { distance } from '@core/drawing/edges';
import { pathLength } from '@core/drawing/paths';
import type { Path, Point } from '@core/drawing/types';
import { BoxIndex } from './geometry/boxIndex';
import { edgesOf, endsOf, isClosed, isOpen, LOOSE, TIGHT, vertexAt } from './geometry/contours';
import { join } from './geometry/join';
import { describePoint, firstFew, rounded } from './nest';

/** Open endpoints nearer than this were meant to meet. */
const MAX_GAP_MM = 3;

/** Maps each endpoint that has a gap to the nearest endpoint across it. */
function findGaps(openPaths: Path[]): Map<Point, Point> {
  const endpoints = openPaths.flatMap(endsOf);
  const index = new BoxIndex(endpoints, endpoint => boxAround([endpoint]));
  const gaps = new Map<Point, Point>();
  for (const endpoint of endpoints) {
    const [nearest] = index
      .around(endpoint, MAX_GAP_MM)
      .filter(other => distance(endpoint, other) > LOOSE)
      .sort((a, b) => distance(endpoint, a) - distance(endpoint, b));
    if (nearest) gaps.set(endpoint, nearest);
  }
  return gaps;
}

/** The outlines that the open ones among `paths` would form if their gaps were closed. */
export function findOpenOutlines(paths: Path[]): Path[] {
  const openPaths = paths.filter(isOpen);
  const bridges = [...findGaps(openPaths)].map(([from, to]) => ({
    vertices: [vertexAt(from), vertexAt(to)],
    closed: false,
  }));
  if (bridges.length === 0) return [];
  return join(edgesOf([...openPaths, ...bridges]), TIGHT).filter(isClosed);
}

/** Warns of open paths. One whose gap is under half its length is reported as an open outline. */
export function describeOpenPaths(paths: Path[]): string[] {
  const openPaths = paths.filter(isOpen);
  const gaps = findGaps(openPaths);
  const outlineEnds: string[] = [];
  const lineEnds: string[] = [];
  for (const path of openPaths) {
    const [start, end] = endsOf(path);
    const gapWidth = distance(end, gaps.get(end) ?? start);
    if (gapWidth >= pathLength(path) / 2) lineEnds.push(describePoint(end));
    else outlineEnds.push(`${describePoint(end)} (by ${rounded(gapWidth)} mm)`);
  }
  return [
    outlineEnds.length > 0 &&
      `An outline is open at ${firstFew(outlineEnds)}. It is no part, so check the count of pieces.`,
    lineEnds.length > 0 &&
      `Open lines are drawn but not counted. They end at ${firstFew(lineEnds)}.`,
  ].filter(warning => warning !== false);
}
