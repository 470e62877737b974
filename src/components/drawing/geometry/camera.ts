import type { Box, Point } from '@core/drawing/types';

/**
 * The place at the middle of the frame, with Y down, and how near it is seen. Moving all three
 * numbers evenly from one camera to another zooms about a fixed point, which a scale would not do.
 */
export interface Camera extends Point {
  mmPerPoint: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Where a drawing is shown. Bars and cards cover `top` and `bottom` points of it. */
export interface Frame extends Size {
  top: number;
  bottom: number;
}

/** All that limits a camera. */
export interface Range {
  bounds: Box;
  frame: Frame;
  fitted: Camera;
  /** The least `mmPerPoint`. */
  nearest: number;
}

/** A 5 mm hole is then 200 points wide. */
const NEAREST = 1 / 40;
const LEAST_ZOOM = 4;
/** A pinch may go this far beyond the fitted view, and springs back. */
const GIVE = 1.4;

/** Shows the whole box in the uncovered part of the frame, with a margin in points. */
export function cameraOn(box: Box, frame: Frame, margin: number): Camera {
  const width = Math.max(1, frame.width - 2 * margin);
  const height = Math.max(1, frame.height - frame.top - frame.bottom - 2 * margin);
  const mmPerPoint = Math.max((box.maxX - box.minX) / width, (box.maxY - box.minY) / height);
  return centredOn(box, frame, mmPerPoint || NEAREST);
}

export const centredOn = (box: Box, frame: Frame, mmPerPoint: number): Camera => ({
  x: (box.minX + box.maxX) / 2,
  y: (box.minY + box.maxY + (frame.bottom - frame.top) * mmPerPoint) / 2,
  mmPerPoint,
});

export function rangeOf(bounds: Box, frame: Frame, margin: number): Range {
  const fitted = cameraOn(bounds, frame, margin);
  return { bounds, frame, fitted, nearest: Math.min(NEAREST, fitted.mmPerPoint / LEAST_ZOOM) };
}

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

/** What a camera shows in the uncovered part of a frame. */
export function viewOf(camera: Camera, frame: Size & Partial<Frame>): Box {
  const { width, height, top = 0, bottom = 0 } = frame;
  const first = placeAt({ x: 0, y: top }, camera, frame);
  const last = placeAt({ x: width, y: height - bottom }, camera, frame);
  return { minX: first.x, minY: first.y, maxX: last.x, maxY: last.y };
}

/** Shows a piece with enough of its neighbours to find it on the real plate. */
export function cameraNear(box: Box, { frame, nearest }: Range): Camera {
  return centredOn(box, frame, Math.max(nearest, cameraOn(box, frame, 0).mmPerPoint * 2.4));
}

/** A value that is out of range already may stay there: a card that opens must not jolt the view. */
function stopAt(wanted: number, now: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(wanted, Math.min(least, now)), Math.max(most, now));
}

/** Drags the drawing by so many points. The middle of the frame stays over it. */
export function dragged(camera: Camera, by: Point, { bounds }: Range): Camera {
  'worklet';
  const { x, y, mmPerPoint } = camera;
  return {
    x: stopAt(x - by.x * mmPerPoint, x, bounds.minX, bounds.maxX),
    y: stopAt(y - by.y * mmPerPoint, y, bounds.minY, bounds.maxY),
    mmPerPoint,
  };
}

/** Magnifies by a factor, while a place keeps its point on the screen. */
export function zoomed(camera: Camera, factor: number, about: Point, range: Range): Camera {
  'worklet';
  const before = camera.mmPerPoint;
  const mmPerPoint = stopAt(before / factor, before, range.nearest, range.fitted.mmPerPoint * GIVE);
  const drift = 1 / mmPerPoint - 1 / before;
  const back = { x: (camera.x - about.x) * drift, y: (camera.y - about.y) * drift };
  return dragged({ x: camera.x, y: camera.y, mmPerPoint }, back, range);
}
