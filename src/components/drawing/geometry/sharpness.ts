import { boxHolds } from '@core/drawing/boxes';
import { viewOf, type Camera, type Range, type Size } from './camera';

/**
 * The cameras for which the two sheets are drawn. `whole` holds all of the drawing, so that a fast
 * pan never meets a blank. `detail` lies over it, sharp, where the user has zoomed in.
 */
export interface Drawn {
  whole: Camera;
  detail: Camera | null;
}

/** Points drawn beyond each edge of the frame. A phone holds a sheet as one bitmap, so this is small. */
const OVERSCAN = 80;
/** How far a sheet can be magnified before it looks soft. */
const MOST_STRETCH = 1.6;

export const detailSize = ({ width, height }: Size): Size => ({
  width: width + 2 * OVERSCAN,
  height: height + 2 * OVERSCAN,
});

/** Bars are translucent, so what lies under them counts as seen. */
const seenBy = (camera: Camera, { frame: { width, height } }: Range) =>
  viewOf(camera, { width, height });

const isSame = (a: Camera, b: Camera) =>
  a.x === b.x && a.y === b.y && a.mmPerPoint === b.mmPerPoint;

/** The sheets that make a view sharp. One that needs no change keeps its camera, and is not redrawn. */
export function redrawn(drawn: Drawn, view: Camera, range: Range): Drawn {
  const { whole, detail } = drawn;
  if (isSame(view, detail ?? whole)) return drawn;
  if (!boxHolds(seenBy(view, range), range.bounds)) return { whole, detail: view };
  return { whole: isSame(view, whole) ? whole : view, detail: null };
}

export function isBlurred({ whole, detail }: Drawn, view: Camera, range: Range): boolean {
  const covers = detail && boxHolds(viewOf(detail, detailSize(range.frame)), seenBy(view, range));
  return (covers ? detail : whole).mmPerPoint > view.mmPerPoint * MOST_STRETCH;
}
