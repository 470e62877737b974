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
  type Edge,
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

/** Whether `cut` ends on another cut or just past one. If so, it leaves no tab. */
function endsAtOtherCut(cut: Contour, index: EdgeIndex): boolean {
  const isOther = (edge: Edge) => edge.contour !== cut;
  if (stopsOf(cut).some(stop => index.passing(stop, LOOSE).some(isOther))) return true;
  const [from, to] = cut.vertices.slice(-2);
  return index
    .passing(to, WIDEST_TAB)
    .filter(isOther)
    .some(other => meetings({ from, to, contour: cut }, other, LOOSE).length > 0);
}

/**
 * `whole` holds the outlines that a single cut closes, and `tabbed` those closed across tabs.
 * `all` adds the outlines that share an edge, and the cuts that stay open.
 */
export function findOutlines(cuts: Contour[]): Record<'whole' | 'tabbed' | 'all', Contour[]> {
  const loopsByCut = cuts.map(loopsOf);
  const whole = loopsByCut.flat();
  const openCuts = cuts.filter((_, cutIndex) => loopsByCut[cutIndex].length === 0);
  if (openCuts.length === 0) return { whole, tabbed: [], all: whole };

  const index = new EdgeIndex(cuts);
  const tabs = tabsBetween(openCuts.filter(cut => !endsAtOtherCut(cut, index)));
  const joined = join(edgesOf([...openCuts, ...tabs]), TIGHT);
  const tabbed = joined.filter(isClosed);
  return { whole, tabbed, all: closeOnSharedEdges([...whole, ...tabbed], joined.filter(isOpen)) };
}
