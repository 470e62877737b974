import { centreOf, heightOf, widthOf } from '@core/drawing/boxes';
import type { Box, Point } from '@core/drawing/types';

/**
 * The drawing coordinates at the centre of the frame, with Y down, and the inverse scale. Linear
 * interpolation of these three values zooms about a fixed point; interpolating the scale would not.
 */
export interface Camera extends Point {
  mmPerPoint: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The stage's size, and the insets that bars and cards cover, in points. The rest is the viewport. */
export interface Frame extends Size {
  top: number;
  right: number;
  bottom: number;
}

/** The constraints on a camera. */
export interface Range {
  bounds: Box;
  frame: Frame;
  fitted: Camera;
  minMmPerPoint: number;
}

export const NO_INSETS = { top: 0, right: 0, bottom: 0 };

/** At this scale a 5 mm hole is 200 points wide. */
const DETAIL_MM_PER_POINT = 1 / 40;
/** Even the smallest part can be magnified by this factor from its fitted view. */
const MIN_ZOOM_RANGE = 4;
/** A pinch can zoom out past the fitted view by this factor, and returns on release. */
const MAX_OVERSHOOT = 1.4;
/** A focused piece spans this fraction of the viewport, which leaves its neighbours visible. */
const FOCUS_FRACTION = 0.4;
/** The fraction of the viewport that may then lie beyond an edge of the plate. */
const FOCUS_MARGIN = 0.15;

export const getViewportSize = ({ width, height, top, right, bottom }: Frame): Size => ({
  width: width - right,
  height: height - top - bottom,
});

export const isSameCamera = (a: Camera, b: Camera) =>
  a.x === b.x && a.y === b.y && a.mmPerPoint === b.mmPerPoint;

export function isFitted(camera: Camera, { fitted }: Range): boolean {
  'worklet';
  return camera.mmPerPoint > fitted.mmPerPoint * 0.98;
}

/** The place that is shown at a point of the frame. */
export function placeAt(point: Point, camera: Camera, frame: Size): Point {
  'worklet';
  return {
    x: camera.x + (point.x - frame.width / 2) * camera.mmPerPoint,
    y: camera.y + (point.y - frame.height / 2) * camera.mmPerPoint,
  };
}

/** The viewport in drawing coordinates. A `frame` with no insets gives the whole stage. */
export function getVisibleBox(camera: Camera, frame: Size & Partial<Frame>): Box {
  'worklet';
  const { width, height, top = 0, right = 0, bottom = 0 } = frame;
  const min = placeAt({ x: 0, y: top }, camera, frame);
  const max = placeAt({ x: width - right, y: height - bottom }, camera, frame);
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

function getViewportCentre(camera: Camera, frame: Frame): Point {
  'worklet';
  const { minX, minY, maxX, maxY } = getVisibleBox(camera, frame);
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** The camera that has `point` at the centre of the viewport. */
export function centreCamera(point: Point, frame: Frame, mmPerPoint: number): Camera {
  'worklet';
  return {
    x: point.x + (frame.right / 2) * mmPerPoint,
    y: point.y + ((frame.bottom - frame.top) / 2) * mmPerPoint,
    mmPerPoint,
  };
}

/** The camera that shows all of `box` in the viewport, with `margin` points around it. */
export function fitCamera(box: Box, frame: Frame, margin: number): Camera {
  const { width, height } = getViewportSize(frame);
  const mmPerPoint = Math.max(
    widthOf(box) / Math.max(1, width - 2 * margin),
    heightOf(box) / Math.max(1, height - 2 * margin),
    // Keeps a sheet's scale above 0.0032, below which Android discards the transform as singular.
    DETAIL_MM_PER_POINT,
  );
  return centreCamera(centreOf(box), frame, mmPerPoint);
}

export function createRange(bounds: Box, frame: Frame, margin: number): Range {
  const fitted = fitCamera(bounds, frame, margin);
  const minMmPerPoint = Math.min(DETAIL_MM_PER_POINT, fitted.mmPerPoint / MIN_ZOOM_RANGE);
  return { bounds, frame, fitted, minMmPerPoint };
}

/** The camera that shows `box` among its neighbours, shifted so that the plate fills the viewport. */
export function focusCamera(box: Box, { bounds, frame }: Range): Camera {
  const mmPerPoint = fitCamera(box, frame, 0).mmPerPoint / FOCUS_FRACTION;
  const viewport = getViewportSize(frame);
  function clampCentre(centre: number, min: number, max: number, viewportLength: number) {
    const inset = Math.min(viewportLength * (0.5 - FOCUS_MARGIN) * mmPerPoint, (max - min) / 2);
    return Math.min(Math.max(centre, min + inset), max - inset);
  }
  const { x, y } = centreOf(box);
  const centre = {
    x: clampCentre(x, bounds.minX, bounds.maxX, viewport.width),
    y: clampCentre(y, bounds.minY, bounds.maxY, viewport.height),
  };
  return centreCamera(centre, frame, mmPerPoint);
}

/**
 * Limits a move so that the viewport's centre stays over the drawing. Opening a card can leave that
 * centre outside the bounds; it then moves no further out, and does not jump back in.
 */
function constrainMove(from: Camera, to: Camera, { bounds, frame }: Range): Camera {
  'worklet';
  const start = getViewportCentre(from, frame);
  const end = getViewportCentre(to, frame);
  const centre = {
    x: Math.min(Math.max(end.x, Math.min(bounds.minX, start.x)), Math.max(bounds.maxX, start.x)),
    y: Math.min(Math.max(end.y, Math.min(bounds.minY, start.y)), Math.max(bounds.maxY, start.y)),
  };
  return centreCamera(centre, frame, to.mmPerPoint);
}

/** Moves the drawing by `offset` points on the screen. */
export function panCamera(camera: Camera, offset: Point, range: Range): Camera {
  'worklet';
  const { x, y, mmPerPoint } = camera;
  const target = { x: x - offset.x * mmPerPoint, y: y - offset.y * mmPerPoint, mmPerPoint };
  return constrainMove(camera, target, range);
}

/** Magnifies by `factor`. `anchor`, in drawing coordinates, keeps its position on the screen. */
export function zoomCamera(camera: Camera, factor: number, anchor: Point, range: Range): Camera {
  'worklet';
  const maxMmPerPoint = Math.max(range.fitted.mmPerPoint * MAX_OVERSHOOT, camera.mmPerPoint);
  const mmPerPoint = Math.min(
    Math.max(camera.mmPerPoint / factor, range.minMmPerPoint),
    maxMmPerPoint,
  );
  const ratio = mmPerPoint / camera.mmPerPoint;
  const target = {
    x: anchor.x + (camera.x - anchor.x) * ratio,
    y: anchor.y + (camera.y - anchor.y) * ratio,
    mmPerPoint,
  };
  return constrainMove(camera, target, range);
}
