import { boxHolds } from '@core/drawing/boxes';
import { getVisibleBox, isSameCamera, type Camera, type Range, type Size } from './camera';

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
/** Past this, a sheet has under one pixel per point, which justifies a redraw during a gesture. */
const MAX_MAGNIFICATION = 3;

export const detailSize = ({ width, height }: Size): Size => ({
  width: width + 2 * OVERSCAN,
  height: height + 2 * OVERSCAN,
});

/** The whole stage in drawing coordinates. Insets are ignored, because the bars are translucent. */
const getStageBox = (camera: Camera, { frame: { width, height } }: Range) =>
  getVisibleBox(camera, { width, height });

/** The sheets that render `camera` sharply. A sheet that is still valid keeps its camera object. */
export function updateSheets(drawn: Drawn, camera: Camera, range: Range): Drawn {
  const showsAll = (candidate: Camera) => boxHolds(getStageBox(candidate, range), range.bounds);
  const reuseCamera = (previous: Camera | null) =>
    previous && isSameCamera(previous, camera) ? previous : camera;

  const next = showsAll(camera)
    ? { whole: reuseCamera(drawn.whole), detail: null }
    : {
        whole: showsAll(drawn.whole) ? drawn.whole : range.fitted,
        detail: reuseCamera(drawn.detail),
      };
  return next.whole === drawn.whole && next.detail === drawn.detail ? drawn : next;
}

export function isBlurred({ whole, detail }: Drawn, camera: Camera, range: Range): boolean {
  const isCovered =
    detail && boxHolds(getVisibleBox(detail, detailSize(range.frame)), getStageBox(camera, range));
  return (isCovered ? detail : whole).mmPerPoint > camera.mmPerPoint * MAX_MAGNIFICATION;
}
