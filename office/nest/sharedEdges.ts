import { grownBy } from '@core/drawing/boxes';
import { edgeBounds, EdgeIndex, edgesOf, LOOSE, type Contour } from './geometry/contours';
import { join } from './geometry/join';
import { meetings, splitEdges } from './geometry/meetings';

/** Closes open contours with the edges that they run up against, as in common-line cutting. */
export function closeOnSharedEdges(loops: Contour[], open: Contour[]): Contour[] {
  if (open.length === 0) return loops;
  const index = new EdgeIndex(loops);
  const touched = new Set<Contour>();
  for (const edge of edgesOf(open)) {
    for (const other of index.overlapping(grownBy(edgeBounds(edge), LOOSE))) {
      const points = [...meetings(edge, other, LOOSE), ...meetings(other, edge, LOOSE)];
      if (points.length > 0) touched.add(other.contour);
    }
  }
  return [
    ...loops.filter(loop => !touched.has(loop)),
    ...join(splitEdges([...touched, ...open], meetings, LOOSE), LOOSE),
  ];
}
