import { boxAround } from '@core/drawing/boxes';
import { distance } from '@core/drawing/edges';
import { pathLength } from '@core/drawing/paths';
import { BoxIndex } from '../geometry/boxIndex';
import {
  EdgeIndex,
  edgesOf,
  isClosed,
  isOpen,
  LOOSE,
  TIGHT,
  vertexAt,
  type Contour,
} from '../geometry/contours';
import { join } from '../geometry/join';
import { meetings, splitEdges } from '../geometry/meetings';
import { closeOnSharedEdges } from '../sharedEdges';

/** The widest uncut tab, in mm, that may hold a part in the plate. */
const WIDEST_TAB = 6;
/** A lead-in or lead-out is at most a line and an arc. */
const LEAD_EDGES = 2;
/** Around a looped corner or crossed leads, in mm. */
const LONGEST_FLOURISH = 100;

/** What a cut encloses by itself. That leaves out its leads, its overcut and looped corners. */
function loopsOf(cut: Contour): Contour[] {
  const reach = LOOSE / 2;
  const loops = join(splitEdges([cut], meetings, reach), reach).filter(isClosed);
  const least = Math.min(LONGEST_FLOURISH, pathLength(cut) / 5);
  return loops.filter(loop => pathLength(loop) > least);
}

const leadOf = ({ vertices }: Contour) => Math.min(LEAD_EDGES + 1, Math.ceil(vertices.length / 2));

/** Where a cut may reach the part's edge, and where it may leave it. */
const startsOf = (cut: Contour) => cut.vertices.slice(0, leadOf(cut));
const stopsOf = (cut: Contour) => cut.vertices.slice(-leadOf(cut));

/** Lines across the tabs: from where each cut stops to the nearest place where one starts. */
function tabsBetween(cuts: Contour[]): Contour[] {
  const index = new BoxIndex(cuts.flatMap(startsOf), start => boxAround([start]));

  return cuts.flatMap(cut => {
    const widest = Math.min(WIDEST_TAB, pathLength(cut) / 8);
    return stopsOf(cut)
      .flatMap(stop =>
        index.around(stop, widest).map(start => ({ stop, start, width: distance(stop, start) })),
      )
      .filter(({ stop, start, width }) => stop !== start && width <= widest)
      .sort((a, b) => a.width - b.width)
      .slice(0, 1)
      .map(({ stop, start }) => ({ ...cut, vertices: [vertexAt(stop), vertexAt(start)] }));
  });
}

/** `whole` are the outlines that one cut makes. `all` adds those that take several, and open cuts. */
export function outlinesOf(cuts: Contour[]): { whole: Contour[]; all: Contour[] } {
  const loopsByCut = cuts.map(loopsOf);
  const whole = loopsByCut.flat();
  const unclosed = cuts.filter((_, at) => loopsByCut[at].length === 0);
  if (unclosed.length === 0) return { whole, all: whole };

  const index = new EdgeIndex(cuts);
  const stopsShort = (cut: Contour) =>
    stopsOf(cut).every(stop => index.passing(stop, LOOSE).every(edge => edge.contour === cut));
  const tabs = tabsBetween(unclosed.filter(stopsShort));
  const tabbed = join(edgesOf([...unclosed, ...tabs]), TIGHT);
  const all = closeOnSharedEdges([...whole, ...tabbed.filter(isClosed)], tabbed.filter(isOpen));
  return { whole, all };
}
