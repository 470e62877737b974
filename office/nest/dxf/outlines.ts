import { distance, pointAlong } from '@core/drawing/edges';
import { encloses } from '@core/drawing/paths';
import type { Point } from '@core/drawing/types';
import {
  EdgeIndex,
  endsOf,
  isClosed,
  isOpen,
  LOOSE,
  TIGHT,
  type Contour,
} from '../geometry/contours';
import { join } from '../geometry/join';
import { overlaps, splitEdges } from '../geometry/meetings';
import { closeOnSharedEdges } from '../sharedEdges';

/**
 * Joins a drawing's loose lines and arcs into outlines. What closes nothing stays open, and so does
 * a line across an outline unless `linesDivide`: it is more often a bend than a cut.
 */
export function joinOutlines(drawn: Contour[], linesDivide = false): Contour[] {
  const loose = splitEdges(drawn.filter(isOpen), overlaps, TIGHT);
  const contours = [...drawn.filter(isClosed), ...join(loose, TIGHT)];
  if (contours.every(isClosed)) return contours;

  const index = new EdgeIndex(contours);
  const restsOn = (stroke: Contour, end: Point) =>
    index
      .passing(end, LOOSE)
      .filter(
        ({ contour, from, to }) =>
          contour !== stroke || Math.min(distance(from, end), distance(to, end)) > LOOSE,
      )
      .map(edge => edge.contour);

  function sharesAnEdge(stroke: Contour): boolean {
    const [atStart, atEnd] = endsOf(stroke).map(end => restsOn(stroke, end));
    if (atStart.length === 0 || atEnd.length === 0) return false;
    if (linesDivide) return true;
    const inner = pointAlong(stroke.vertices[0], stroke.vertices[1], 0.5);
    return ![...atStart, ...atEnd].some(host => host.closed && encloses(host, inner));
  }

  const open = contours.filter(isOpen);
  const sharing = new Set(open.filter(sharesAnEdge));
  return [
    ...closeOnSharedEdges(contours.filter(isClosed), [...sharing]),
    ...open.filter(stroke => !sharing.has(stroke)),
  ];
}
